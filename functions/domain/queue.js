import { z } from "zod/v3";
import { paragraphsField } from "./fields.js";
import { priceDeal } from "./pricing.js";
import { HOUR, MINUTE, plusDays } from "./time.js";

export const ANSWER_WITHIN = 24 * HOUR;
export const REMIND_REVIEWERS_AFTER = 20 * HOUR;
export const CLAIM_DURATION = 5 * MINUTE;
export const CLOSING_SOON_DAYS = 14;

export const isOverdue = (submittedAt, now) =>
  now - submittedAt > ANSWER_WITHIN;

/** The last closing date that counts as soon. */
export const getClosingSoonLimit = (today) =>
  plusDays(today, CLOSING_SOON_DAYS);

/** A kept deal returns to the team when every reviewer is reminded of it. */
export const getKeepDeadline = (review) =>
  review.submittedAt + REMIND_REVIEWERS_AFTER;

export const isKept = (review, now) =>
  review.status === "submitted" && review.keptUntil > now;

/** The reviewer who has the deal open or keeps it, or null. `claimedBy` alone is who had it last. */
export const getClaimHolder = (review, now) =>
  review.claimedUntil > now || isKept(review, now) ? review.claimedBy : null;

/** The round's started reports as { reviewerId, systemsDone }, the furthest first. */
export const listStartedReports = (review) =>
  Object.entries(review.startedReports)
    .map(([reviewerId, systemsDone]) => ({ reviewerId, systemsDone }))
    .filter(({ systemsDone }) => systemsDone > 0)
    .sort((a, b) => b.systemsDone - a.systemsDone);

/** A row's pricing on the latest decision's figures, or on the wholesaler's where it left none. */
export function getQueueRowPricing(review, reviewPolicy) {
  const { arv = null, repairs = null } = review.carriedFigures ?? {};
  return {
    ...priceDeal({
      askingPrice: review.askingPrice,
      arv: arv ?? review.arvEstimate,
      repairs: repairs ?? review.repairEstimate,
      standard: reviewPolicy,
    }),
    isOnOurFigures: arv !== null && repairs !== null,
  };
}

/** A row shows its price gap and closing date anyway, and on today's standard. */
const REASONS_SHOWN_SEPARATELY = ["price", "time"];

/** The most serious other flag of a row, as a key of REASONS, or undefined. */
export function getTopFlagReason({ isDuplicate, flagReasons }) {
  if (isDuplicate) return "duplicate";
  return flagReasons.find(
    (reason) => !REASONS_SHOWN_SEPARATELY.includes(reason),
  );
}

export const reviewNoteSchema = z.strictObject({
  text: paragraphsField(1000, "Write the note first."),
});

export const accessSchema = z.strictObject({
  instructions: paragraphsField(1000),
});
