import { hasNewComp, hasNewDocument } from "../changes.js";
import { formatDollars } from "../money.js";
import { planForTarget } from "../pricing.js";
import { joinSentences } from "../words.js";

/** Attributes each figure to whoever supplied it. */
function describeFigures({ figures, pricing }) {
  const arv = `the after-repair value at ${formatDollars(pricing.arv)}`;
  const repairs = `repairs at ${formatDollars(pricing.repairs)}`;
  const hasReviewerRepairs = figures.repairs !== null;
  if (figures.arv === null) {
    return hasReviewerRepairs
      ? `You put ${arv} and we put ${repairs}`
      : `You put ${arv} and ${repairs}`;
  }
  return hasReviewerRepairs
    ? `We put ${arv} and ${repairs}`
    : `We put ${arv} and you put ${repairs}`;
}

const describeCalculation = ({ pricing, standard }) =>
  pricing.spreadLimit < pricing.ceiling
    ? `Buyers need a spread of at least ${formatDollars(standard.leastSpread)}`
    : `Buyers stop at ${standard.ceilingPercent}% of that value, less repairs`;

function describeNextStep(target, { deal, standard }) {
  const { contractPrice } = deal;
  const { fee, alone, needsSeller, sellerPrice } = planForTarget({
    target,
    contractPrice,
    standard,
  });
  const targetText = formatDollars(target);
  const usualFee = formatDollars(standard.feeToKeep);
  if (alone) {
    return joinSentences(
      `You can fix this alone: lower your asking price to ${targetText} and keep ${formatDollars(fee)}.`,
      fee < standard.feeToKeep &&
        sellerPrice !== null &&
        `To keep ${usualFee} instead, ask the seller to come to ${formatDollars(sellerPrice)}.`,
    );
  }
  if (sellerPrice === null) {
    return `That leaves little room for a fee. Agree on a price under ${targetText} with the seller before you lower your asking price.`;
  }
  return needsSeller
    ? `That leaves no fee on your ${formatDollars(contractPrice)} contract, so ask the seller to come to ${formatDollars(sellerPrice)}, which keeps you ${usualFee}. Then lower your asking price to ${targetText}.`
    : `Lower your asking price to ${targetText}. To keep a ${usualFee} fee, your contract has to be at ${formatDollars(sellerPrice)} or less, so talk to the seller first if it’s higher.`;
}

export const price = {
  label: "Price too high",
  field: "askingPrice",
  targetKind: "dollars",
  targetLabel: "Target asking price",
  targetPhrases: ["pay up to", "asking price to"],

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
    const figures = describeFigures(context);
    if (target === null) {
      return `${figures}. ${describeCalculation(context)}, so no asking price works. If recent sales or a contractor’s bid show better figures, add them and resubmit. If not, we’d be glad to see your next deal.`;
    }
    return joinSentences(
      `${figures}.`,
      target === context.pricing.target
        ? `${describeCalculation(context)}, so they can pay up to ${formatDollars(target)}.`
        : `We think buyers will pay up to ${formatDollars(target)}.`,
      describeNextStep(target, context),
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

  // With a null target, the drafted text asks for comps or a bid instead.
  supplied: (change) =>
    change.item.target === null &&
    (hasNewComp(change) || hasNewDocument(change, ["bid"])),
};
