import { formatDollars } from "../money.js";
import { buildPricePlan, priceDeal } from "../pricing.js";
import { checkComps } from "./arvReason.js";
import { hasNewDocument } from "./documents.js";

/** "our", "your", or "your earlier" for an estimate that the wholesaler has since improved. */
function getFigureOwner(reviewerFigure, usedFigure, currentEstimate) {
  if (reviewerFigure !== null) return "our";
  return usedFigure === currentEstimate ? "your" : "your earlier";
}

function describeFigures({ deal, figures, pricing: { arv, repairs } }) {
  const arvOwner = getFigureOwner(figures.arv, arv, deal.arvEstimate);
  const repairsOwner = getFigureOwner(
    figures.repairs,
    repairs,
    deal.repairEstimate,
  );
  const repairsPrefix = repairsOwner === arvOwner ? "" : `${repairsOwner} `;
  return `On ${arvOwner} after-repair value of ${formatDollars(arv)} and ${repairsPrefix}repairs of ${formatDollars(repairs)}`;
}

/** @type {import("./reasons.js").Reason} */
export const price = {
  label: "Price too high",
  field: "askingPrice",
  severity: 3,

  getFlag({ pricing }) {
    if (pricing.target === null)
      return "No asking price works on these figures";
    return pricing.gap > 0
      ? `Asking is ${formatDollars(pricing.gap)} over what buyers can pay`
      : null;
  },

  /** A target typed in an earlier round lasts while the figures give the same standard target. */
  getDefaults({ deal, pricing }, earlierItem) {
    if (!earlierItem || earlierItem.target === null) return {};
    const { figures, standard } = earlierItem.advice;
    const { askingPrice } = deal;
    const earlierPricing = priceDeal({ ...figures, askingPrice, standard });
    const isCarried =
      earlierPricing.target === pricing.target &&
      earlierItem.target < pricing.target;
    return isCarried ? { target: earlierItem.target } : {};
  },

  deriveFields(request, { deal, pricing, reviewPolicy }) {
    const target = request.target ?? pricing.target;
    return { target, plan: buildPricePlan({ target, deal, reviewPolicy }) };
  },

  findError({ target }, { deal, pricing }) {
    if (target === null) return null;
    if (pricing.target === null)
      return "No price works on your figures. Clear this target, or change them.";
    if (target > pricing.target)
      return `On your figures, buyers can pay up to ${formatDollars(pricing.target)}. A target can only be lower.`;
    return price.meetsTarget(deal.askingPrice, target)
      ? `Their ${formatDollars(deal.askingPrice)} already meets this target. Lower it, change your figures or remove this item.`
      : null;
  },

  getTitle({ target, plan }) {
    if (target === null) return "No price works on these figures";
    return plan?.outlook === "unlikely"
      ? `Buyers can pay only ${formatDollars(target)}`
      : `Ask ${formatDollars(target)} or less`;
  },

  draftText({ target, plan }, context) {
    const figures = describeFigures(context);
    if (plan.outlook === "quick_fix")
      return `${figures}, your asking price has to come down, which takes only part of your fee.`;
    if (plan.outlook === "needs_seller")
      return `${figures}, your asking price has to come down, so agree on a lower price with the seller first.`;
    const evidence =
      context.deal.propertyType === "land"
        ? "recent sales"
        : "recent sales or a contractor’s bid";
    const finding =
      target === null
        ? "no asking price works"
        : "the gap is more than a seller is likely to give up";
    return `${figures}, ${finding}, unless ${evidence} can show better figures.`;
  },

  getOutlook: ({ plan }) => plan.outlook,

  meetsTarget: (askingPrice, target) => askingPrice <= target,

  checkEvidence(change) {
    if (!needsBetterFigures(change.item)) return null;
    return hasNewDocument(change, "bid")
      ? { state: "added" }
      : checkComps(change);
  },
};

/** True for a price item that asks for comps or a bid, because no realistic price works. */
export const needsBetterFigures = ({ reason, target, plan }) =>
  reason === "price" && (target === null || plan?.outlook === "unlikely");
