import { FieldValue } from "firebase-admin/firestore";
import { mediaOwner, ActionError, throwIf } from "@gablemark/domain";
import { readsDeal, requireVisible } from "../deals/transitionDeal.js";
import { readsReview } from "./claims.js";

export const getDealAndReviewReads = (input) => ({
  ...readsDeal(input),
  ...readsReview(input),
});

/** A decision names the version it saw, so nobody decides a round they haven't read. */
export function requireUndecided({ input }, docs) {
  requireVisible(docs);
  const { status, version, reviewerId } = docs.deal;
  throwIf(status === "withdrawn", "deal_withdrawn");
  if (status !== "submitted") {
    throw new ActionError(
      status === "rejected" ? "already_rejected" : "already_accepted",
      { reviewerId },
    );
  }
  throwIf(version !== input.version, "deal_changed");
}

/** A report may show the reviewer's own photos, the deal's, and those a colleague's report handed on. */
export function requireUsablePhotos({ uid }, review, systems) {
  const carried = Object.values(review.carriedReport?.systems ?? {});
  const handedOn = [
    ...review.photoKeysSeen,
    ...carried.flatMap(({ photoKeys }) => photoKeys),
  ];
  const isUsable = (key) => mediaOwner(key) === uid || handedOn.includes(key);
  throwIf(
    !systems.every(({ photoKeys }) => photoKeys.every(isUsable)),
    "foreign_file",
  );
}

/** The queue row's fields that let any reviewer use the photos of `systems` on this deal. */
export function sharePhotos(systems) {
  const keys = systems.flatMap(({ photoKeys }) => photoKeys);
  if (keys.length === 0) return {};
  return { photoKeysSeen: FieldValue.arrayUnion(...keys) };
}

export const buildDecisionFields = ({ uid, now }) => ({
  reviewerId: uid,
  decidedAt: new Date(now),
});
