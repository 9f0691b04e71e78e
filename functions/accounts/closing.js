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
import {
  cancelShowing,
  readBuyerFutureShowings,
} from "../showings/cancelShowing.js";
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

const MAX_CLOSINGS_PER_RUN = 20;

async function withdrawDeals(server, uid) {
  const { from: statuses } = MOVES.withdraw;
  const query = server.db
    .collection("deals")
    .where("wholesalerId", "==", uid)
    .where("status", "in", statuses);
  for (const { id } of await readQuery(server, query)) {
    await transact(server, async (context) => {
      const deal = await readPath(context, `deals/${id}`);
      if (statuses.includes(deal.status))
        await transitionDeal(context, deal, "withdraw");
    });
  }
}

async function cancelShowings(server, uid) {
  for (const { id } of await readBuyerFutureShowings(server, uid)) {
    await transact(server, async (context) => {
      const showing = await readPath(context, `showings/${id}`);
      if (canChangeShowing(showing, context.now))
        cancelShowing(context, showing, "The buyer’s account was closed.");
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
  await removeScheduledFiles(server, { ownerId: uid });
}

export const suspendUser = (server, uid) =>
  closeAccount(server, uid, { suspendedAt: new Date(server.now) });

export async function reinstateUser(server, uid) {
  const path = `users/${uid}`;
  const { role } = await readPath(server, path);
  await server.auth.setCustomUserClaims(uid, { role }).catch(ignoreMissingUser);
  await server.db.doc(path).update({ suspendedAt: null, closing: false });
}

/** Has housekeeping erase what a deal's contract had kept of a deleted wholesaler. */
export async function resumeOwnerErasure(server, dealId) {
  const deal = await readPath(server, `deals/${dealId}`);
  const owner = deal && (await readPath(server, `users/${deal.wholesalerId}`));
  if (owner?.deletedAt)
    await server.db.doc(`users/${owner.id}`).update({ closing: true });
}

export async function finishInterruptedClosings(server) {
  const users = await readQuery(
    server,
    server.db
      .collection("users")
      .where("closing", "==", true)
      .limit(MAX_CLOSINGS_PER_RUN),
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
