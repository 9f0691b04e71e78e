import {
  buildRoundEstimate,
  buildSubject,
  DAY,
  getZonedDay,
  throwIf,
  valuationPinField,
  versionField,
} from "@gablemark/domain";
import { dealInput, readsDeal } from "../deals/transitionDeal.js";
import { readNearbySales } from "./nearbySales.js";

const ESTIMATE_TTL_MS = 30 * DAY;

/** One document for each round and pin, so a colleague's pin never replaces the sales that a reviewer saw. */
export function getEstimatePath({ dealId, version, pin }) {
  const position = pin ? `${pin.lat}_${pin.lng}` : "submitted";
  return `estimates/${dealId}_${version}_${position}`;
}

/** Returns the RoundEstimate of the submission with `version`. Only the first call reads the sales. */
export const estimate = {
  allowedRoles: ["reviewer"],
  input: dealInput({
    version: versionField,
    pin: valuationPinField.default(null),
  }),
  reads: (input) => ({
    ...readsDeal(input),
    review: `reviews/${input.dealId}`,
    submission: `deals/${input.dealId}/events/${input.version}`,
    storedEstimate: getEstimatePath(input),
  }),
  async run(context, { deal, review, submission, storedEstimate }) {
    const { db, now, input } = context;
    throwIf(!submission?.content, "not_found");
    if (storedEstimate && !storedEstimate.isStale) {
      const { id, importIds, expiresAt, ...roundEstimate } = storedEstimate;
      return roundEstimate;
    }

    const subject = buildSubject(submission.content, input.pin);
    const today = getZonedDay(deal.timeZone, now);
    const { sales, importIds } = await readNearbySales(context, subject, today);
    const roundEstimate = buildRoundEstimate({
      subject,
      today,
      sales,
      retainedIds: review.carriedCompSelection?.saleIds ?? [],
    });
    // A reviewer may already have chosen any sale of a stale estimate.
    for (const sale of storedEstimate?.candidates ?? []) {
      if (!roundEstimate.candidates.some(({ id }) => id === sale.id))
        roundEstimate.candidates.push(sale);
    }
    await db.doc(getEstimatePath(input)).set({
      ...roundEstimate,
      importIds: [
        ...new Set([...importIds, ...(storedEstimate?.importIds ?? [])]),
      ],
      expiresAt: new Date(now + ESTIMATE_TTL_MS),
    });
    return roundEstimate;
  },
};
