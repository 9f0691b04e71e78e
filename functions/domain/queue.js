import { z } from "zod/v3";
import { paragraphsField } from "./fields.js";
import { HOUR, MINUTE } from "./time.js";

export const ANSWER_WITHIN = 24 * HOUR;
export const REMIND_REVIEWERS_AFTER = 20 * HOUR;
export const CLAIM_LASTS = 5 * MINUTE;

export const isOverdue = (submittedAt, now) =>
  now - submittedAt > ANSWER_WITHIN;

/** The reviewer who has the deal open, or null. `claimedBy` alone is who had it last. */
export const claimHolder = (review, now) =>
  review.claimedUntil > now ? review.claimedBy : null;

export const reviewNoteSchema = z.strictObject({
  text: paragraphsField(1000, "Write the note first."),
});

export const accessSchema = z.strictObject({
  instructions: paragraphsField(1000),
});
