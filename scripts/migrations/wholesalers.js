import { getSubmissionQuotaPath } from "../../functions/deals/submissionQuota.js";
import { readQuery } from "../../functions/lib/store.js";

async function listWrites(context, user, path) {
  if (user.role !== "wholesaler") return [];
  // Housekeeping then repeats the erasure, which format 1 did not apply to photos.
  if (user.deletedAt) return [[path, { closing: true }]];

  const submittedDeals = await readQuery(
    context,
    context.db
      .collection("deals")
      .where("wholesalerId", "==", user.id)
      .where("status", "==", "submitted"),
  );
  const entries = submittedDeals
    .filter(({ round }) => round === 1)
    .map(({ id }) => [id, true]);
  if (entries.length === 0) return [];
  return [
    [getSubmissionQuotaPath(user.id), { dealIds: Object.fromEntries(entries) }],
  ];
}

export const wholesalersMigration = {
  description: "submission quotas and deleted wholesalers' photos",
  collectionId: "users",
  listWrites,
};
