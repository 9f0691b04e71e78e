import {
  ANSWER_WITHIN,
  DAY,
  getClosingSoonLimit,
  STATS_DAYS,
  utcDay,
} from "@gablemark/domain";

const QUEUE_FILTERS = {
  all: () => [],
  overdue: ({ now }) => [["submittedAt", "<", new Date(now - ANSWER_WITHIN)]],
  closingSoon: ({ today }) => [
    ["closingDate", "<=", getClosingSoonLimit(today)],
  ],
  resubmitted: () => [["resubmitted", "==", true]],
  mine: ({ uid }) => [["claimedBy", "==", uid]],
};

export const buildQueueQuery = (filter, params) => ({
  collection: "reviews",
  where: [["status", "==", "submitted"], ...QUEUE_FILTERS[filter](params)],
  orderBy: ["submittedAt", "asc"],
});

/** Deals of any status whose last message is the wholesaler's. */
export const buildUnansweredQuery = () => ({
  collection: "reviews",
  where: [["waitingOn", "==", "reviewer"]],
  orderBy: ["lastMessageAt", "asc"],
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

export const buildEarlierReportsQuery = (dealId) => ({
  collection: `damageReports/${dealId}/earlierVersions`,
  orderBy: ["version", "desc"],
});

export const buildReviewPolicyQuery = () => ({ doc: "settings/review" });

export const buildReviewCountersQuery = (now) => ({
  collection: "reviewTallies",
  where: [["day", ">", utcDay(now - STATS_DAYS * DAY)]],
});
