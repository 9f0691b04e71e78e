import { ANSWER_WITHIN, DAY, STATS_DAYS, utcDay } from "@gablemark/domain";

const QUEUE_FILTERS = {
  all: () => [],
  overdue: ({ now }) => [["submittedAt", "<", new Date(now - ANSWER_WITHIN)]],
  resubmitted: () => [["resubmitted", "==", true]],
  mine: ({ uid }) => [["claimedBy", "==", uid]],
};

export const buildQueueQuery = (filter, who) => ({
  collection: "reviews",
  where: [["status", "==", "submitted"], ...QUEUE_FILTERS[filter](who)],
  orderBy: ["submittedAt", "asc"],
});

/** Changes whenever any deal moves, even one beyond the page on screen. */
export const buildLatestTransitionQuery = () => ({
  collection: "reviews",
  orderBy: ["movedAt", "desc"],
  limit: 1,
});

export const buildReviewQuery = (dealId) => ({ doc: `reviews/${dealId}` });

export const buildNotesQuery = (dealId) => ({
  collection: `reviews/${dealId}/notes`,
  orderBy: ["at", "asc"],
});

export const buildReviewPolicyQuery = () => ({ doc: "settings/review" });

export const buildReviewCountersQuery = (now) => ({
  collection: "reviewTallies",
  where: [["day", ">", utcDay(now - STATS_DAYS * DAY)]],
});
