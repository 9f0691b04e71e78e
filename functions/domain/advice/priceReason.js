import { formatDollars } from "../money.js";
import { planForTarget } from "../pricing.js";
import { sentences } from "../words.js";

function basis({ figures, pricing }) {
  const numbers = `the after-repair value at ${formatDollars(pricing.arv)} and repairs at ${formatDollars(pricing.repairs)}`;
  return figures.arv === null && figures.repairs === null
    ? `You put ${numbers}`
    : `We put ${numbers}`;
}

function nextStep(target, { deal, standard }) {
  const { fee, alone, needsSeller, sellerPrice } = planForTarget({
    target,
    contractPrice: deal.contractPrice,
    standard,
  });
  const usualFee = formatDollars(standard.feeToKeep);
  if (alone)
    return `Lower your asking price to that and you still keep ${formatDollars(fee)}.`;
  if (sellerPrice === null) {
    return "That leaves little room for a fee, so lower your price only if the seller comes under it.";
  }
  return needsSeller
    ? `That leaves nothing over your contract price, so ask the seller to come to ${formatDollars(sellerPrice)}, which keeps you ${usualFee}. Then lower your asking price.`
    : `Lower your asking price to that. To keep a ${usualFee} fee, your contract has to be at ${formatDollars(sellerPrice)} or less.`;
}

export const price = {
  label: "Price too high",
  field: "askingPrice",
  targetKind: "dollars",
  targetLabel: "Target asking price",

  flag({ pricing }) {
    if (pricing.target === null)
      return "No asking price works on these figures";
    return (
      pricing.gap > 0 &&
      `Asking is ${formatDollars(pricing.gap)} over what buyers can pay`
    );
  },

  target: ({ pricing }) => pricing.target,

  title: ({ target }) =>
    target === null
      ? "No price works on these figures"
      : `Ask ${formatDollars(target)} or less`,

  draft({ target }, context) {
    if (target === null) {
      return `${basis(context)}, which leaves buyers no room at any price. If you have recent sales or a contractor’s bid that show otherwise, add them and resubmit. If not, your time is better spent on the next house.`;
    }
    return sentences(
      target === context.pricing.target
        ? `${basis(context)}, so buyers can pay up to ${formatDollars(target)}.`
        : `${basis(context)}, and we think buyers will pay up to ${formatDollars(target)}.`,
      nextStep(target, context),
    );
  },

  outlook({ target }, { deal, standard }) {
    if (target === null) return "unlikely";
    const plan = planForTarget({
      target,
      contractPrice: deal.contractPrice,
      standard,
    });
    // Without a contract price, a cut bigger than a usual fee probably involves the seller.
    const likelyAlone =
      plan.fee === null && deal.askingPrice - target <= standard.feeToKeep;
    return plan.alone || likelyAlone ? "quick_fix" : "needs_seller";
  },

  meets: (askingPrice, target) => askingPrice <= target,
};
