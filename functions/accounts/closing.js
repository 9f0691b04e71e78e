import { z } from "zod/v3";
import {
  canChangeShowing,
  idField,
  MAX_ACCOUNTS_PER_LOOKUP,
  MOVES,
  throwIf,
} from "@gablemark/domain";
import { transitionDeal } from "../deals/transitionDeal.js";
import { settleAll } from "../lib/settleAll.js";
import { readPath, readPaths, readQuery, transact } from "../lib/store.js";
import { lapseOffersOfAccount } from "../offers/accounts.js";
import { releaseReviewerClaims } from "../reviews/claims.js";
import { cancelShowing } from "../showings/cancelShowing.js";
import {
  deleteAuthUser,
  ignoreMissingUser,
  revokeSessions,
} from "./authUsers.js";
import { erasePersonalData } from "./erasure.js";
import { removeScheduledFiles } from "./fileRemoval.js";
import { listActiveReviewerIds } from "./reviewers.js";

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
      if (from.includes(deal.status))
        await transitionDeal(call, deal, "withdraw");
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

async function finishClosing(server, user) {
  const { id: uid, deletedAt } = user;
  await revokeSessions(server, uid);
  if (deletedAt) await deleteAuthUser(server, uid);
  await withdrawDeals(server, uid);
  await cancelShowings(server, uid);
  await lapseOffersOfAccount(server, uid);
  await releaseReviewerClaims(server, uid);
  if (deletedAt) await erasePersonalData(server, user);
  await server.db.doc(`users/${uid}`).update({ closing: false });
}

async function closeAccount(server, uid, fields) {
  const path = `users/${uid}`;
  await server.db
    .doc(path)
    .set({ ...fields, pushToken: null, closing: true }, { merge: true });
  await finishClosing(server, await readPath(server, path));
}

export async function deleteUser(server, uid) {
  await closeAccount(server, uid, {
    deletedAt: new Date(server.now),
    name: "",
    phone: "",
    email: "",
    searchTerms: null,
  });
  await removeScheduledFiles(server, uid);
}

export const suspendUser = (server, uid) =>
  closeAccount(server, uid, { suspendedAt: new Date(server.now) });

export async function reinstateUser(server, uid) {
  const path = `users/${uid}`;
  const { role } = await readPath(server, path);
  await server.auth.setCustomUserClaims(uid, { role }).catch(ignoreMissingUser);
  await server.db.doc(path).update({ suspendedAt: null, closing: false });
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
  input: z.strictObject({ confirmsLastReviewer: z.boolean().default(false) }),
  async run(context, { user }) {
    if (user?.role === "reviewer" && !context.input.confirmsLastReviewer) {
      const reviewerIds = await listActiveReviewerIds(context);
      throwIf(reviewerIds.length === 1, "last_reviewer");
    }
    await deleteUser(context, context.uid);
  },
};

/** Lets a signed-out device learn which of the accounts whose drafts it holds were deleted. */
export const listDeleted = {
  allowedRoles: "anyone",
  input: z.strictObject({
    uids: z.array(idField).max(MAX_ACCOUNTS_PER_LOOKUP),
  }),
  async run(context) {
    const paths = context.input.uids.map((uid) => `users/${uid}`);
    const users = await readPaths(context, paths);
    return {
      uids: users.filter((user) => user?.deletedAt).map(({ id }) => id),
    };
  },
};
