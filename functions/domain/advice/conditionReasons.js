import { formatDollars, sum } from "../money.js";
import { SYSTEMS } from "../vocabulary.js";
import { formatList, joinSentences } from "../words.js";
import { hasDocument } from "./documents.js";

const MIN_FLAGGED_SHORTFALL = 5_000;

function describeRepairList(repairList, total) {
  if (repairList.length === 0) return null;
  const isPartial = sum(repairList.map(({ cost }) => cost)) < total;
  const costs = repairList.map(
    ({ system, cost }) => `${SYSTEMS[system].noun} ${formatDollars(cost)}`,
  );
  return `Our figure ${isPartial ? "includes" : "is made up of"} ${formatList(costs)}.`;
}

/** @type {import("./reasons.js").Reason} */
export const repairs = {
  label: "Repairs understated",
  field: "repairEstimate",
  severity: 2,
  evidence: { label: "Attach a bid", field: "documents" },
  documentKind: "bid",

  getFlag({ deal: { repairEstimate }, figures }) {
    if (figures.repairs === null) return null;
    const shortfall = figures.repairs - repairEstimate;
    const isUnderstated =
      shortfall > MIN_FLAGGED_SHORTFALL &&
      !repairs.meetsTarget(repairEstimate, figures.repairs);
    return isUnderstated
      ? `Repairs are ${formatDollars(shortfall)} under ours`
      : null;
  },

  deriveFields: (request, { figures }) => ({ target: figures.repairs }),

  findError({ target }, { deal }) {
    if (target === null)
      return deal.propertyType === "land"
        ? "Enter your own figure. Land isn’t asked for a repair bid."
        : null;
    return repairs.meetsTarget(deal.repairEstimate, target)
      ? `Their ${formatDollars(deal.repairEstimate)} is not over 20% under yours. Change your figure or remove this item.`
      : null;
  },

  getTitle: ({ target }) =>
    target === null
      ? "Support your repair estimate"
      : `Allow about ${formatDollars(target)} for repairs`,

  draftText({ target }, { deal, repairList }) {
    const claimedRepairs = formatDollars(deal.repairEstimate);
    const bid = hasDocument(deal, "bid")
      ? "a second contractor’s written bid"
      : "a contractor’s written bid";
    if (target === null)
      return `We can’t yet confirm your repair estimate of ${claimedRepairs}. Attach ${bid} for all of the work.`;
    return joinSentences(
      `We estimate repairs at ${formatDollars(target)}; you have ${claimedRepairs}.`,
      describeRepairList(repairList, target),
      deal.propertyType === "land"
        ? "Use our figure for the work on the site."
        : `Use our figure, or attach ${bid} that supports yours.`,
    );
  },

  meetsTarget: (estimate, target) => estimate * 100 >= target * 80,
};

const MAJOR_RISKS = {
  foundation: { name: "foundation", proof: "a structural engineer’s letter" },
  roof: { name: "roof", proof: "a roofer’s written inspection" },
  plumbing: { name: "sewer line", proof: "a plumber’s sewer-camera report" },
};

const listUnseenRisks = ({ unseenSystems }) =>
  unseenSystems.flatMap((system) => MAJOR_RISKS[system] ?? []);

const formatRiskNames = (risks) =>
  formatList(
    risks.map(({ name }) => name),
    "or",
  );

function describeRisk(context) {
  const unseenRisks = listUnseenRisks(context);
  const { propertyType } = context.deal;
  if (unseenRisks.length === 0 && propertyType === "land")
    return {
      unknown: "confirm that this lot can be built on",
      request: "Attach a survey and a zoning letter from the city or county.",
    };
  if (unseenRisks.length === 0 && propertyType === "condo")
    return {
      unknown: "judge the building’s structure",
      request:
        "Ask the condo association for its latest inspection or reserve study and any planned assessments, and attach them.",
    };
  const risks = unseenRisks.length > 0 ? unseenRisks : [MAJOR_RISKS.foundation];
  return {
    unknown: `judge the ${formatRiskNames(risks)}`,
    request: `Attach ${formatList(risks.map(({ proof }) => proof))}, with the cost of any work needed.`,
  };
}

/** @type {import("./reasons.js").Reason} */
export const risk = {
  label: "Major risk unknown",
  field: "documents",
  severity: 2,
  evidence: { label: "Attach the report", field: "documents" },
  documentKind: "inspection",

  getFlag(context) {
    const risks = listUnseenRisks(context);
    return risks.length > 0
      ? `Nobody has seen the ${formatRiskNames(risks)}`
      : null;
  },

  getTitle: () => "Get a specialist’s report",

  draftText(item, context) {
    const { unknown, request } = describeRisk(context);
    const source = hasDocument(context.deal, "inspection")
      ? " from the report you attached"
      : "";
    return `We couldn’t ${unknown}${source}, and buyers price an unknown at its worst. ${request}`;
  },
};
