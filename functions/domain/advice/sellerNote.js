import { formatDollars, sum } from "../money.js";
import { planForTarget } from "../pricing.js";
import { SYSTEMS } from "../vocabulary.js";

/** The reviewer's repair figure as labeled lines that add up to it. Empty when `repairList` exceeds it. */
export function buildRepairLines({ repairList, figures }) {
  const lines = repairList.map(({ system, cost }) => ({
    label: SYSTEMS[system].label,
    cost,
  }));
  const rest = figures.repairs - sum(lines.map(({ cost }) => cost));
  if (rest < 0) return [];
  return lines.length > 0 && rest > 0
    ? [...lines, { label: "Not itemized", cost: rest }]
    : lines;
}

const getTarget = (advice, reason) =>
  advice.items.find((item) => item.reason === reason)?.target ?? null;

/** The price to ask the seller for, or null when there is none below `deal.contractPrice`. */
function getSellerOffer({ advice, deal: { contractPrice } }) {
  const target = getTarget(advice, "price");
  if (target === null) return null;
  const { standard } = advice;
  const { sellerPrice } = planForTarget({ target, contractPrice, standard });
  return contractPrice === null || sellerPrice < contractPrice
    ? sellerPrice
    : null;
}

/** A message for the seller. It holds no fee, asking price, resale value or buyer count. */
export function buildSellerNote({ advice, deal }) {
  const repairs = getTarget(advice, "repairs") ?? advice.figures.repairs;
  const offer = getSellerOffer({ advice, deal });
  const hasRepairs = repairs > 0;
  return [
    hasRepairs
      ? `A review of ${deal.address} put the repairs it needs at ${formatDollars(repairs)}.`
      : `I’ve had ${deal.address} reviewed.`,
    buildRepairLines({ repairList: advice.repairList, figures: { repairs } })
      .map(({ label, cost }) => `• ${label}: ${formatDollars(cost)}`)
      .join("\n"),
    offer !== null &&
      `${hasRepairs ? "With that work to do" : "Based on that"}, the price I can offer is ${formatDollars(offer)}. Can we talk it through?`,
    hasRepairs && "These are estimates, not a licensed inspection.",
  ]
    .filter(Boolean)
    .join("\n\n");
}
