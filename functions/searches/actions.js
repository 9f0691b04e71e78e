import {
  idField,
  MOST_SAVED_SEARCHES,
  throwIf,
  savedSearchSchema,
  searchBox,
} from "@gablemark/domain";
import { readQuery } from "../lib/store.js";

/** Creates or replaces a saved search. The server writes it so that its box and the limit can be trusted. */
export const save = {
  allowedRoles: ["approvedBuyer"],
  input: savedSearchSchema.extend({
    searchId: idField.nullable().default(null),
  }),
  async change(context) {
    const { db, tx, uid, now } = context;
    const { searchId, criteria, ...naming } = context.input;
    const searches = db.collection("savedCriteria");
    const own = await readQuery(context, searches.where("buyerId", "==", uid));
    const replaced = own.find(({ id }) => id === searchId);
    throwIf(searchId && !replaced, "not_found");
    throwIf(!searchId && own.length >= MOST_SAVED_SEARCHES, "search_limit");
    const ref = searchId ? searches.doc(searchId) : searches.doc();
    tx.set(ref, {
      ...criteria,
      ...naming,
      ...searchBox(criteria),
      buyerId: uid,
      createdAt: new Date(replaced?.createdAt ?? now),
    });
    return { searchId: ref.id };
  },
};
