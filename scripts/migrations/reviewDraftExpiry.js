import { REVIEW_DRAFT_TTL_MS } from "@gablemark/domain";

/** Counts from the migration, so that no draft expires at the upgrade. */
export const reviewDraftExpiryMigration = {
  description: "give review drafts an expiry",
  collectionId: "reviewDrafts",
  listWrites: ({ now }, draft, path) =>
    draft.expiresAt
      ? []
      : [[path, { expiresAt: new Date(now + REVIEW_DRAFT_TTL_MS) }]],
};
