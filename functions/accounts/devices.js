import { z } from "zod/v3";
import { ROLES } from "@gablemark/domain";
import { readQuery } from "../lib/store.js";

const pushToken = z.string().regex(/^[!-~]{1,1024}$/);

/** A token belongs to a device, so it moves to whoever signs in there. */
export const attachPushToken = {
  allowedRoles: Object.keys(ROLES),
  input: z.strictObject({ pushToken }),
  async change(call, { user }) {
    const { db, tx, input } = call;
    if (user.pushToken === input.pushToken) return;
    const holders = await readQuery(
      call,
      db.collection("users").where("pushToken", "==", input.pushToken),
    );
    for (const { id } of holders) {
      tx.update(db.doc(`users/${id}`), { pushToken: null });
    }
    tx.update(db.doc(`users/${user.id}`), input);
  },
};

export const signOut = {
  allowedRoles: "signedIn",
  input: z.strictObject({ pushToken: pushToken.nullable() }),
  change({ db, tx, input }, { user }) {
    // Another device's token stays, so that device keeps its pushes.
    if (user?.pushToken === input.pushToken)
      tx.update(db.doc(`users/${user.id}`), { pushToken: null });
  },
};
