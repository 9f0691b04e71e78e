import { z } from "zod/v3";
import { ROLES } from "@gablemark/domain";
import { readQuery, transact } from "../lib/store.js";

const pushTokenField = z.string().regex(/^[!-~]{1,1024}$/);

async function clearPushToken(context, pushToken) {
  const { db, tx } = context;
  const holders = await readQuery(
    context,
    db.collection("users").where("pushToken", "==", pushToken),
  );
  for (const { id } of holders) {
    tx.update(db.doc(`users/${id}`), { pushToken: null });
  }
}

/** A token belongs to a device, so it moves to whoever signs in there. */
export const attachPushToken = {
  allowedRoles: Object.keys(ROLES),
  input: z.strictObject({ pushToken: pushTokenField }),
  async change(context, { user }) {
    const { db, tx, input } = context;
    if (user.pushToken === input.pushToken) return;
    await clearPushToken(context, input.pushToken);
    tx.update(db.doc(`users/${user.id}`), input);
  },
};

export const signOut = {
  allowedRoles: "signedIn",
  input: z.strictObject({ pushToken: pushTokenField.nullable() }),
  change({ db, tx, input }, { user }) {
    // Another device's token stays, so that device keeps its pushes.
    if (user?.pushToken === input.pushToken)
      tx.update(db.doc(`users/${user.id}`), { pushToken: null });
  },
};

/** Completes a sign-out that was made offline. The device has no session left, so the token is its credential. */
export const detachPushToken = {
  allowedRoles: "anyone",
  input: z.strictObject({ pushToken: pushTokenField }),
  run: (context) =>
    transact(context, (transactionContext) =>
      clearPushToken(transactionContext, context.input.pushToken),
    ),
};

/** Lets a device correct its clock. */
export const getTime = {
  allowedRoles: "anyone",
  input: z.strictObject({}),
  run: ({ now }) => ({ now }),
};
