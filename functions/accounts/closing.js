import { z } from "zod/v3";
import { canChangeShowing, MOVES } from "@gablemark/domain";
import { moveDeal } from "../deals/moveDeal.js";
import { settleAll } from "../lib/settleAll.js";
import { readPath, readQuery, transact } from "../lib/store.js";
import { lapseOffersOfAccount } from "../offers/accounts.js";
import { releaseReviewerClaims } from "../reviews/claims.js";
import { cancelShowing } from "../showings/cancelShowing.js";
import { deleteAuthUser, nullOn } from "./authUsers.js";
import { erasePersonalData } from "./erasure.js";

// Closing marks the user first, which shuts them out at once. Every later step
// can be repeated, and housekeeping repeats them while `closing` is set.

async function withdrawDeals(server, uid) {
  const { from } = MOVES.withdraw;
  const open = server.db
    .collection("deals")
    .where("wholesalerId", "==", uid)
    .where("status", "in", from);
  for (const { id } of await readQuery(server, open)) {
    await transact(server, async (call) => {
      const deal = await readPath(call, `deals/${id}`);
      if (from.includes(deal.status)) await moveDeal(call, deal, "withdraw");
    });
  }
}

async function cancelShowings(server, uid) {
  const booked = server.db
    .collection("showings")
    .where("buyerId", "==", uid)
    .where("status", "==", "booked");
  for (const { id } of await readQuery(server, booked)) {
    await transact(server, async (call) => {
      const showing = await readPath(call, `showings/${id}`);
      if (canChangeShowing(showing, call.now)) {
        cancelShowing(call, showing, "The buyer’s account was closed.");
      }
    });
  }
}

async function finishClosing(server, { id, deletedAt }) {
  if (deletedAt) await deleteAuthUser(server, id);
  await withdrawDeals(server, id);
  await cancelShowings(server, id);
  await lapseOffersOfAccount(server, id);
  await releaseReviewerClaims(server, id);
  if (deletedAt) await erasePersonalData(server, id);
  await server.db.doc(`users/${id}`).update({ closing: false });
}

async function close(server, id, fields) {
  await server.db
    .doc(`users/${id}`)
    .set({ ...fields, pushToken: null, closing: true }, { merge: true });
  await finishClosing(server, { id, ...fields });
}

export const deleteUser = (server, id) =>
  close(server, id, {
    deletedAt: new Date(server.now),
    name: "",
    phone: "",
    email: "",
    searchTerms: null,
  });

const setClaims = ({ auth }, id, claims) =>
  auth.setCustomUserClaims(id, claims).catch(nullOn("user-not-found"));

export async function suspendUser(server, id) {
  // A MediaStore may check only the token, which a suspended user can still refresh.
  await setClaims(server, id, null);
  await close(server, id, { suspendedAt: new Date(server.now) });
}

export async function reinstateUser(server, id) {
  const { role } = await readPath(server, `users/${id}`);
  await setClaims(server, id, { role });
  await server.db
    .doc(`users/${id}`)
    .update({ suspendedAt: null, closing: false });
}

export async function finishInterruptedClosings(server) {
  const users = await readQuery(
    server,
    server.db.collection("users").where("closing", "==", true),
  );
  await settleAll(users.map((user) => finishClosing(server, user)));
}

export const deleteAccount = {
  allowedRoles: "signedIn",
  input: z.strictObject({}),
  run: (call) => deleteUser(call, call.uid),
};
