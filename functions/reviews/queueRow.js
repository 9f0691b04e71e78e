import { FieldValue } from "firebase-admin/firestore";
import {
  buildReviewContext,
  getZonedDay,
  isSameAddress,
  listSuggestedReasons,
  standardFrom,
} from "@gablemark/domain";
import { NO_CLAIM } from "./claims.js";

/** The reasons that `content` suggests on the wholesaler's own figures, the most serious first. */
function listFlagReasons(content, { settings, today }) {
  const context = buildReviewContext({
    deal: content,
    reviewPolicy: standardFrom(settings),
    today,
  });
  return listSuggestedReasons(context);
}

/** What a row shows of a submission. `action` is the transition that sent it. */
export function summarizeSubmission(
  { content, action, submittedAt },
  { settings, timeZone },
) {
  return {
    address: content.address,
    city: content.city,
    state: content.state,
    askingPrice: content.askingPrice,
    arvEstimate: content.arvEstimate,
    repairEstimate: content.repairEstimate,
    closingDate: content.closingDate,
    occupancy: content.occupancy,
    // A migration can meet a deleted wholesaler's submission, which has no photos.
    coverKey: content.photos[0]?.key ?? null,
    isRevision: action === "revise",
    flagReasons: listFlagReasons(content, {
      settings,
      today: getZonedDay(timeZone, submittedAt),
    }),
  };
}

/** The fields of reviews/{id} for a new round. `deal` is the stored deal before the transition. */
export function buildQueueRow(
  { uid, now },
  { deal, content, action, timeZone, settings },
) {
  const round = deal.round + 1;
  const isNewAddress = round === 1 || !isSameAddress(deal, content);
  return {
    ...summarizeSubmission(
      { content, action, submittedAt: now },
      { settings, timeZone },
    ),
    ...NO_CLAIM,
    wholesalerId: uid,
    timeZone,
    photoKeysSeen: FieldValue.arrayUnion(
      ...content.photos.map(({ key }) => key),
    ),
    submittedAt: new Date(now),
    resubmitted: round > 1,
    advisedBy: action === "resubmit" ? deal.reviewerId : null,
    isDuplicate: false,
    wasSubmittedBefore: false,
    reminded: false,
    ...(round === 1 && { claimedBy: null, reasonsRaisedOn: {} }),
    // A correction in progress carries into the round that a price change opens.
    ...(action !== "revise" && { startedReports: {} }),
    // Figures and a report describe one house.
    ...(isNewAddress && {
      addressRound: round,
      carriedFigures: null,
      carriedReport: null,
      carriedCompSelection: null,
    }),
  };
}
