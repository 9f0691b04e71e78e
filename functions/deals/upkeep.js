import { z } from "zod/v3";
import { rankOffers, throwIf } from "@gablemark/domain";
import { countOf } from "../lib/store.js";
import { readPendingOffers } from "../offers/offerStore.js";
import { buildFutureShowingsQuery } from "../showings/cancelShowing.js";
import { dealInput, readsDeal, requireVisible } from "./transitionDeal.js";

export const archive = {
  allowedRoles: ["wholesaler"],
  input: dealInput({ archived: z.boolean() }),
  reads: readsDeal,
  change({ db, tx, input }, docs) {
    requireVisible(docs);
    throwIf(docs.deal.status !== "rejected", "wrong_status");
    tx.update(db.doc(`deals/${input.dealId}`), { archived: input.archived });
  },
};

/** Counts and amounts only: a wholesaler may not read who viewed, booked or offered. */
export const activity = {
  allowedRoles: ["wholesaler", "reviewer"],
  input: dealInput(),
  reads: readsDeal,
  async run(context, docs) {
    requireVisible(docs);
    const dealId = docs.deal.id;
    const queryByDeal = (collection) =>
      context.db.collection(collection).where("dealId", "==", dealId);
    const [reportViews, bookings, upcoming, offers] = await Promise.all([
      countOf(queryByDeal("reportViews")),
      countOf(
        queryByDeal("showings").where("status", "in", [
          "booked",
          "completed",
          "no_show",
        ]),
      ),
      countOf(buildFutureShowingsQuery(context, dealId)),
      readPendingOffers(context, "dealId", dealId),
    ]);
    return {
      reportViews,
      bookings,
      upcoming,
      offers: rankOffers(offers).map(({ amount, closingDate }) => ({
        amount,
        closingDate,
      })),
    };
  },
};
