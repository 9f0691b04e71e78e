import { z } from "zod/v3";
import { rankOffers, throwIf } from "@gablemark/domain";
import { countOf } from "../lib/store.js";
import { readPendingOffers } from "../offers/offerStore.js";
import { readAffectedOffers, transitionOffers } from "../offers/transitions.js";
import { buildFutureShowingsQuery } from "../showings/cancelShowing.js";
import { dealInput, readsDeal, requireVisible } from "./transitionDeal.js";

export const archive = {
  allowedRoles: ["wholesaler"],
  input: dealInput({ archived: z.boolean() }),
  reads: readsDeal,
  async change(context, docs) {
    const { db, tx, input } = context;
    const { deal } = docs;
    requireVisible(docs);
    throwIf(deal.status !== "rejected", "wrong_status");
    if (input.archived) {
      const offers = await readAffectedOffers(context, deal, "archive");
      transitionOffers(context, offers, "archive", deal);
    }
    tx.update(db.doc(`deals/${deal.id}`), { archived: input.archived });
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
