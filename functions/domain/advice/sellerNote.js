import { formatDollars, sum } from "../money.js";
import { planForTarget } from "../pricing.js";
import { SYSTEMS } from "../vocabulary.js";

/** The reviewer's repair figure as labeled lines that add up to it. */
export function repairLines({ repairList, figures }) {
  const lines = repairList.map(({ system, cost }) => ({
    label: SYSTEMS[system].label,
    cost,
  }));
  const rest = figures.repairs - sum(lines.map(({ cost }) => cost));
  return lines.length > 0 && rest > 0
    ? [...lines, { label: "Not itemized", cost: rest }]
    : lines;
}

/** A message for the seller. It holds no fee, asking price, resale value or buyer count. */
export function sellerNote({ advice, deal }) {
  const target = advice.items.find(({ reason }) => reason === "price")?.target;
  const offer =
    target &&
    planForTarget({
      target,
      contractPrice: deal.contractPrice,
      standard: advice.standard,
    }).sellerPrice;
  const asksForLess =
    Boolean(offer) && offer < (deal.contractPrice ?? Infinity);
  return [
    `A review of ${deal.address} put the repairs it needs at ${formatDollars(advice.figures.repairs)}.`,
    repairLines(advice)
      .map(({ label, cost }) => `• ${label}: ${formatDollars(cost)}`)
      .join("\n"),
    asksForLess &&
      `With that work to do, the price I can offer is ${formatDollars(offer)}. Can we talk it through?`,
    "These are estimates, not a licensed inspection.",
  ]
    .filter(Boolean)
    .join("\n\n");
}
