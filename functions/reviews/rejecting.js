import {
  adviceSchema,
  buildReviewContext,
  composeAdvice,
  compSelectionSchema,
  figuresSchema,
  formatAdvice,
  formatCount,
  getItemTitle,
  getPriceTarget,
  getZonedDay,
  joinSentences,
  MOVES,
  reportDraftSchema,
  standardFrom,
  throwIf,
  verdictsSchema,
  versionField,
} from "@gablemark/domain";
import { notifyDealOwner } from "../deals/notifications.js";
import { dealInput, transitionDeal } from "../deals/transitionDeal.js";
import { readQuery } from "../lib/store.js";
import { freezeValuation, getEstimateReads } from "../valuation/freezing.js";
import {
  buildDecisionFields,
  getDealAndReviewReads,
  requireUndecided,
  requireUsablePhotos,
} from "./decisions.js";
import { countStoredDemand, getDemandReads } from "./demand.js";
import { addRaisedReasons, countDecision } from "./counters.js";

async function readEarlierEvents(context, deal) {
  if (deal.round === 1) return [];
  const events = context.db.collection(`deals/${deal.id}/events`);
  return readQuery(context, events.where("round", "<", deal.round));
}

async function loadReviewContext(context, docs) {
  const { deal, submission, settings } = docs;
  const { advice, figures, reportDraft } = context.input;
  const reviewContext = buildReviewContext({
    deal: submission.content,
    reviewPolicy: standardFrom(settings),
    today: getZonedDay(deal.timeZone, context.now),
    figures,
    report: reportDraft ?? undefined,
    earlierEvents: await readEarlierEvents(context, deal),
    replies: submission.replies,
    valuation: freezeValuation(context, docs),
  });
  // Free text alone never quotes the demand, which is costly to decompress.
  if (advice.items.length + reviewContext.earlierItems.length === 0)
    return reviewContext;
  const demand = countStoredDemand(docs, {
    ...reviewContext.pricing,
    target: getPriceTarget(advice.items, reviewContext),
  });
  return { ...reviewContext, demand };
}

function notifyOfRejection(context, { deal, advice, mustFixCount, version }) {
  notifyDealOwner(context, deal, {
    kind: "deal_rejected",
    adviceVersion: version,
    body: joinSentences(
      `We can’t list ${deal.address} yet.`,
      mustFixCount > 0 &&
        `There ${mustFixCount === 1 ? "is" : "are"} ${formatCount(mustFixCount, "thing")} to fix.`,
    ),
    excerpt: joinSentences(
      ...advice.items.map((item) => `${getItemTitle(item)}.`),
      advice.text,
    ),
  });
}

export const reject = {
  allowedRoles: [MOVES.reject.actor],
  input: dealInput({
    version: versionField,
    advice: adviceSchema,
    figures: figuresSchema.default({ arv: null, repairs: null }),
    reportDraft: reportDraftSchema.nullable().default(null),
    verdicts: verdictsSchema,
    compSelection: compSelectionSchema,
  }),
  reads: (input) => ({
    ...getDealAndReviewReads(input),
    ...getDemandReads(input),
    ...getEstimateReads(input),
    submission: `deals/${input.dealId}/events/${input.version}`,
    settings: "settings/review",
  }),
  async change(context, docs) {
    requireUndecided(context, docs);
    const { deal, review } = docs;
    const { reportDraft } = context.input;
    requireUsablePhotos(
      context,
      review,
      Object.values(reportDraft?.systems ?? {}),
    );
    const reviewContext = await loadReviewContext(context, docs);
    const { advice, verdicts, invalidReason } = composeAdvice(
      context.input,
      reviewContext,
    );
    throwIf(invalidReason, "invalid_input", {
      field: `advice.${invalidReason}`,
    });

    const reasons = advice.items.map(({ reason }) => reason);
    const mustFixCount = advice.items.filter(({ mustFix }) => mustFix).length;
    const result = await transitionDeal(context, deal, "reject", {
      changes: {
        ...buildDecisionFields(context),
        advice: formatAdvice(advice),
        adviceSummary: { outlook: advice.outlook, mustFix: mustFixCount },
      },
      event: { advice, verdicts, reviewerId: context.uid },
      review: {
        claimedUntil: null,
        carriedCompSelection: context.input.compSelection,
        carriedFigures: reviewContext.figures,
        carriedReport: reportDraft ?? review.carriedReport,
        reasonsRaisedOn: addRaisedReasons(context, review, reasons),
      },
    });
    countDecision(context, docs, { accepted: false, reasons });
    notifyOfRejection(context, { ...result, deal, advice, mustFixCount });
    return result;
  },
};
