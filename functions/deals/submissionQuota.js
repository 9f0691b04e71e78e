import { FieldValue } from "firebase-admin/firestore";
import { MAX_WAITING_SUBMISSIONS, throwIf } from "@gablemark/domain";

/** Holds the ids of a wholesaler's waiting first submissions, so that the limit takes one read. */
export const getSubmissionQuotaPath = (uid) => `submissionQuotas/${uid}`;

export function requireSubmissionQuota(quota) {
  const waitingCount = Object.keys(quota?.dealIds ?? {}).length;
  throwIf(waitingCount >= MAX_WAITING_SUBMISSIONS, "submission_limit");
}

/** `deal` is as it was before `action`. */
export function updateSubmissionQuota({ db, tx }, deal, action) {
  const startsWaiting = action === "submit";
  const stopsWaiting = deal.status === "submitted" && deal.round === 1;
  if (!startsWaiting && !stopsWaiting) return;
  tx.set(
    db.doc(getSubmissionQuotaPath(deal.wholesalerId)),
    { dealIds: { [deal.id]: startsWaiting ? true : FieldValue.delete() } },
    { merge: true },
  );
}
