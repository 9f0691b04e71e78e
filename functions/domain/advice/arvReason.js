import { dequal } from "dequal";
import { assessComps, listCompErrors, MIN_USABLE_COMPS } from "../comps.js";
import { formatDollars } from "../money.js";
import { formatCount, formatList, joinSentences } from "../words.js";

const isWithinTenPercent = (arvEstimate, value) =>
  arvEstimate * 100 <= value * 110;

/** @param {import("./reasons.js").ItemChange} change */
export function checkComps({ before, after, today }) {
  if (dequal(before.comps, after.comps) || after.arvEstimate === null)
    return null;
  const { usableComps, value } = assessComps(after, today);
  if (value === null)
    return {
      shortfall: `${usableComps.size} of ${MIN_USABLE_COMPS} usable sales.`,
    };
  const earlierComps = assessComps(before, today).usableComps;
  if ([...usableComps.keys()].every((key) => earlierComps.has(key)))
    return { shortfall: "None of the usable sales is new." };
  if (value * 100 < after.arvEstimate * 90)
    return {
      shortfall: `These sales point to ${formatDollars(value)}, over 10% under the ${formatDollars(after.arvEstimate)} ARV.`,
    };
  return { state: "added" };
}

/** Findings where the ARV in use is over 10% above our estimate's range or the wholesaler's own comps. */
export function listArvDoubts({ deal, figures, estimate, today }) {
  const arvInUse = figures.arv ?? deal.arvEstimate;
  const limits = [
    [estimate?.high, "the top of our range"],
    [assessComps(deal, today).value, "what its own comps point to"],
  ];
  return limits
    .filter(([limit]) => limit && !isWithinTenPercent(arvInUse, limit))
    .map(
      ([limit, name]) =>
        `After-repair value is ${formatDollars(arvInUse - limit)} above ${name}`,
    );
}

function describeWhyOursDiffer(value, { deal, valuation }) {
  const opening = `Your comps give ${formatDollars(value)} by price per square foot alone`;
  const doOurCompsDisagree =
    valuation && !isWithinTenPercent(deal.arvEstimate, valuation.value);
  return doOurCompsDisagree
    ? `${opening}, while we compared ${formatCount(valuation.comps.length, "nearby sale")} and adjusted for size, rooms, age, lot and date.`
    : `${opening}, which doesn’t allow for condition, age or lot.`;
}

function draftCompsAdvice(target, context) {
  const { deal, today } = context;
  const { usableComps, value } = assessComps(deal, today);
  const opening =
    target === null ? "Back it up" : "Use our figure, or back up yours";
  if (value !== null) {
    const supportsClaim = isWithinTenPercent(deal.arvEstimate, value);
    return joinSentences(
      supportsClaim
        ? describeWhyOursDiffer(value, context)
        : `Your own comps point to ${formatDollars(value)}.`,
      `${opening} with ${supportsClaim ? "a sale that is" : "sales that are"} a closer match.`,
    );
  }
  const exclusions = deal.comps.map((comp) => {
    const errors = listCompErrors(comp, { sqft: deal.sqft, today });
    return (
      errors.length > 0 &&
      `We can’t use the comp at ${comp.address}: it ${formatList(errors)}.`
    );
  });
  const sales = ["three sales", "two more sales", "one more sale"][
    usableComps.size
  ];
  return joinSentences(
    ...exclusions,
    context.valuation &&
      exclusions.some(Boolean) &&
      "Ours can be older or farther away, because we adjust each one.",
    `${opening} with ${sales} that closed in the last six months, within a mile and within 20% of this property’s size.`,
  );
}

/** @type {import("./reasons.js").Reason} */
export const arv = {
  label: "ARV unsupported",
  field: "arvEstimate",
  severity: 3,
  evidence: { label: "Add comps", field: "comps" },

  getFlag(context) {
    const { deal, figures, today } = context;
    if (figures.arv !== null)
      return arv.meetsTarget(deal.arvEstimate, figures.arv)
        ? null
        : `After-repair value is ${formatDollars(deal.arvEstimate - figures.arv)} above ours`;
    const [doubt] = listArvDoubts(context);
    if (doubt) return doubt;
    const { usableComps, value } = assessComps(deal, today);
    const unusableCount = deal.comps.length - usableComps.size;
    return unusableCount > 0 && value === null
      ? `${unusableCount} of ${formatCount(deal.comps.length, "comp")} can’t be used`
      : null;
  },

  deriveFields: (request, { figures }) => ({ target: figures.arv }),

  findError: ({ target }, { deal }) =>
    target !== null && arv.meetsTarget(deal.arvEstimate, target)
      ? `Their ${formatDollars(deal.arvEstimate)} is not over 10% above yours. Change your figure or remove this item.`
      : null,

  getTitle: ({ target }) =>
    target === null
      ? "Support your after-repair value"
      : `Bring the ARV near ${formatDollars(target)}`,

  draftText({ target }, context) {
    const claimedArv = formatDollars(context.deal.arvEstimate);
    return joinSentences(
      target === null
        ? `We can’t yet confirm your after-repair value of ${claimedArv}.`
        : `We put the after-repair value at ${formatDollars(target)}; you have ${claimedArv}.`,
      draftCompsAdvice(target, context),
    );
  },

  meetsTarget: isWithinTenPercent,

  checkEvidence: checkComps,
};
