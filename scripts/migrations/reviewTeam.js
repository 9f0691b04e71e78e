import { FieldValue } from "firebase-admin/firestore";
import {
  buildPersonSearchTerms,
  DECISION_ACTIONS,
  utcDay,
} from "@gablemark/domain";
import { readPaths } from "../../functions/lib/store.js";
import { summarizeSubmission } from "../../functions/reviews/queueRow.js";
import { buildSearchEntry } from "../../functions/reviews/search.js";

/** Only what format 1's row lacks: its closing date can be later than the submission's. */
async function listQueueRowWrites(context, deal) {
  const [review, submission, settings] = await readPaths(context, [
    `reviews/${deal.id}`,
    `deals/${deal.id}/events/${deal.submissionVersion}`,
    "settings/review",
  ]);
  if (review.wholesalerId) return [];
  const { arvEstimate, repairEstimate, isRevision, flagReasons } =
    summarizeSubmission(
      { ...submission, submittedAt: submission.at },
      { settings, timeZone: deal.timeZone },
    );
  const { wholesalerId, timeZone } = deal;
  return [
    [
      `reviews/${deal.id}`,
      {
        wholesalerId,
        timeZone,
        arvEstimate,
        repairEstimate,
        isRevision,
        flagReasons,
      },
    ],
  ];
}

export const indexDeals = {
  description: "deal search and queue rows",
  collectionId: "deals",
  listWrites: async (context, deal) => [
    buildSearchEntry(deal),
    ...(await listQueueRowWrites(context, deal)),
  ],
};

export const indexUsers = {
  description: "search by name and phone",
  collectionId: "users",
  listWrites: (context, user, path) =>
    user.deletedAt
      ? []
      : [[path, { searchTerms: buildPersonSearchTerms(user) }]],
};

/**
 * Format 1 named only a deal's latest reviewer, and counted a decision on a live
 * deal's new price as one on a rejected deal's next try.
 */
export const attributeDecisions = {
  description: "decisions by reviewer and kind",
  collectionId: "events",
  async listWrites(context, event, path) {
    const isDecision = DECISION_ACTIONS.includes(event.action);
    if (!isDecision || "reviewerId" in event) return [];
    const [dealPath] = path.split("/events/");
    const [deal, submission] = await readPaths(context, [
      dealPath,
      `${dealPath}/events/${event.version - 1}`,
    ]);
    const reviewerId = deal.round === event.round ? deal.reviewerId : null;
    if (submission.action !== "revise") return [[path, { reviewerId }]];
    const counts = {
      revisions: FieldValue.increment(1),
      revisionsAccepted: FieldValue.increment(
        event.action === "accept" ? 1 : 0,
      ),
    };
    return [
      [path, { reviewerId }],
      [`reviewTallies/${utcDay(event.at)}`, counts],
    ];
  },
};
