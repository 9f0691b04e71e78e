import { z } from "zod/v3";
import {
  fellThroughSchema,
  formatDollars,
  hasStandingContract,
  idField,
  MOVES,
  throwIf,
  versionField,
} from "@gablemark/domain";
import { readPath, transact } from "../lib/store.js";
import { getOfferPath } from "../offers/offerStore.js";
import { readAffectedOffers, transitionOffers } from "../offers/transitions.js";
import { notifyDealOwner } from "./notifications.js";
import {
  dealInput,
  transitionDeal,
  readsDeal,
  recordChange,
  requireMove,
  requireVisible,
} from "./transitionDeal.js";

const notifyOfStatusChange = (context, deal, title, body) =>
  notifyDealOwner(context, deal, { kind: "deal_status_changed", title, body });

const describeSalePrice = (salePrice) =>
  salePrice === null ? "" : ` at ${formatDollars(salePrice)}`;

function requireStandingContract(docs) {
  requireVisible(docs);
  throwIf(!hasStandingContract(docs.deal), "wrong_status");
}

export const withdraw = {
  allowedRoles: [MOVES.withdraw.actor],
  input: dealInput(),
  reads: readsDeal,
  change(context, docs) {
    requireVisible(docs);
    return transitionDeal(context, docs.deal, "withdraw");
  },
};

/** Withdraws any wholesaler's deal and tells them why. Resolves to the deal as it was. */
export const withdrawDealAsOperator = (server, dealId, explanation) =>
  transact(server, async (context) => {
    const deal = await readPath(context, `deals/${dealId}`);
    if (!deal) throw new Error(`No deal has the id ${dealId}.`);
    if (!MOVES.withdraw.from.includes(deal.status))
      throw new Error(
        `Deal ${dealId} has the status ${deal.status}. Only a submitted or live deal can be withdrawn.`,
      );
    await transitionDeal(context, deal, "withdraw", { event: { explanation } });
    notifyOfStatusChange(
      context,
      deal,
      "We withdrew your deal",
      `${deal.address}. ${explanation}`,
    );
    return deal;
  });

/** `offer` names the revision that the reviewer saw. Null is a buyer who made no offer here. */
export const markUnderContract = {
  allowedRoles: [MOVES.markUnderContract.actor],
  input: dealInput({
    offer: z
      .strictObject({ buyerId: idField, revision: versionField })
      .nullable()
      .default(null),
  }),
  reads: (input) => ({
    ...readsDeal(input),
    ...(input.offer && {
      offer: getOfferPath(input.dealId, input.offer.buyerId),
    }),
  }),
  async change(context, docs) {
    const { deal, offer } = docs;
    const expectedOffer = context.input.offer;
    requireVisible(docs);
    requireMove(deal, "markUnderContract");
    if (expectedOffer) {
      throwIf(offer?.status !== "open", "offer_not_pending");
      throwIf(offer.revision !== expectedOffer.revision, "offer_changed");
    }
    const salePrice = offer?.amount ?? null;
    const result = await transitionDeal(context, deal, "markUnderContract", {
      changes: { salePrice, fellThrough: false },
      event: { salePrice, reviewerId: context.uid },
    });
    notifyOfStatusChange(
      context,
      deal,
      "Your deal is under contract",
      `A buyer has signed for ${deal.address}${describeSalePrice(salePrice)}.`,
    );
    return result;
  },
};

export const markSold = {
  allowedRoles: [MOVES.markSold.actor],
  input: dealInput(),
  reads: readsDeal,
  async change(context, docs) {
    const { deal } = docs;
    requireStandingContract(docs);
    const result = await transitionDeal(context, deal, "markSold", {
      event: { salePrice: deal.salePrice, reviewerId: context.uid },
    });
    notifyOfStatusChange(
      context,
      deal,
      "Your deal is sold",
      `${deal.address} has closed${describeSalePrice(deal.salePrice)}. Congratulations.`,
    );
    return result;
  },
};

/** An event and not a transition: the status stays under_contract. */
export const markFellThrough = {
  allowedRoles: ["reviewer"],
  input: dealInput(fellThroughSchema.shape),
  reads: readsDeal,
  async change(context, docs) {
    const { deal } = docs;
    const action = "markFellThrough";
    requireStandingContract(docs);
    const offers = await readAffectedOffers(context, deal, action);
    transitionOffers(context, offers, action, deal);
    notifyOfStatusChange(
      context,
      deal,
      "The contract fell through",
      `The sale of ${deal.address} is off. You can send it again as a new deal.`,
    );
    return recordChange(context, deal, action, {
      changes: { fellThrough: true },
      event: {
        explanation: context.input.explanation,
        reviewerId: context.uid,
      },
      review: { fellThrough: true },
    });
  },
};
