import { z } from "zod/v3";
import { dayField, throwIf } from "@gablemark/domain";
import { countOf } from "../lib/store.js";
import { futureShowings } from "../showings/cancelShowing.js";
import { requireTimely } from "./datedRules.js";
import {
  dealInput,
  readsDeal,
  recordChange,
  requireVisible,
} from "./moveDeal.js";

export const moveClosingDate = {
  allowedRoles: ["wholesaler"],
  input: dealInput({ closingDate: dayField }),
  reads: readsDeal,
  change(call, docs) {
    const moved = { closingDate: call.input.closingDate };
    requireVisible(docs);
    throwIf(docs.deal.status !== "live", "wrong_status");
    requireTimely(call, moved);
    return recordChange(call, docs.deal, "moveClosingDate", {
      changes: moved,
      event: moved,
      review: moved,
    });
  },
};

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

/** Counts only: a wholesaler may not read who viewed or booked. */
export const activity = {
  allowedRoles: ["wholesaler", "reviewer"],
  input: dealInput(),
  reads: readsDeal,
  async run(call, docs) {
    requireVisible(docs);
    const about = (collection) =>
      call.db.collection(collection).where("dealId", "==", docs.deal.id);
    const [reportViews, bookings, upcoming] = await Promise.all(
      [
        about("reportViews"),
        about("showings").where("status", "in", [
          "booked",
          "completed",
          "no_show",
        ]),
        futureShowings(call, docs.deal.id),
      ].map(countOf),
    );
    return { reportViews, bookings, upcoming };
  },
};
