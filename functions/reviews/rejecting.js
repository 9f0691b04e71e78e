import {
  adviceAsText,
  adviceSchema,
  formatCount,
  figuresSchema,
  freezeAdvice,
  findItemProblem,
  itemTitle,
  judgingContext,
  MOVES,
  readReportForm,
  throwIf,
  reportDraftSchema,
  joinSentences,
  standardFrom,
  verdictsSchema,
  versionField,
} from "@gablemark/domain";
import { dealInput, moveDeal } from "../deals/moveDeal.js";
import { getZonedDay } from "../lib/propertyTime.js";
import { notify } from "../notifications/notify.js";
import {
  aboutDeal,
  decidedBy,
  readsCase,
  requireUndecided,
  requireUsablePhotos,
} from "./decisions.js";
import { readStoredAppetite } from "./evidence.js";
import { noteReasons, tallyDecision } from "./tally.js";

function adviceAsGiven(
  { input, now },
  { deal, review, submission, settings, demand },
) {
  const { advice, figures, reportDraft } = input;
  for (const item of advice.items) {
    const pointsElsewhere = item.photoKeys.some(
      (key) => !deal.photoKeys.includes(key),
    );
    throwIf(
      pointsElsewhere || findItemProblem(item, submission.content),
      "invalid_input",
      { field: `advice.${item.reason}` },
    );
  }
  const context = judgingContext({
    deal: submission.content,
    standard: standardFrom(settings),
    today: getZonedDay(deal.timeZone, now),
    figures,
    reportItems: reportDraft ? readReportForm(reportDraft).report.items : [],
    // Free text alone never quotes the demand, which is costly to decompress.
    appetite: advice.items.length > 0 ? readStoredAppetite(demand, deal) : null,
  });
  return freezeAdvice(advice, context, {
    round: deal.round,
    raisedBefore: Object.keys(review.reasonsRaisedOn),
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
  }),
  reads: (input) => ({
    ...readsCase(input),
    submission: `deals/${input.dealId}/events/${input.version}`,
    settings: "settings/review",
    demand: `demand/${input.dealId}`,
  }),
  async change(call, docs) {
    requireUndecided(call, docs);
    const { deal, review } = docs;
    const { figures, reportDraft, verdicts } = call.input;
    requireUsablePhotos(
      call,
      review,
      Object.values(reportDraft?.systems ?? {}),
    );
    const advice = adviceAsGiven(call, docs);
    const reasons = advice.items.map(({ reason }) => reason);
    const mustFix = advice.items.filter((item) => item.mustFix).length;
    const result = await moveDeal(call, deal, "reject", {
      changes: {
        ...decidedBy(call),
        advice: adviceAsText(advice),
        adviceSummary: { outlook: advice.outlook, mustFix },
      },
      event: { advice, verdicts },
      review: {
        claimedUntil: null,
        carriedFigures: figures,
        carriedReport: reportDraft ?? review.carriedReport,
        reasonsRaisedOn: noteReasons(call, review, reasons),
      },
    });
    tallyDecision(call, docs, { accepted: false, reasons });
    notify(call, {
      ...aboutDeal(deal),
      kind: "deal_rejected",
      adviceVersion: result.version,
      body: joinSentences(
        `We can’t list ${deal.address} yet.`,
        mustFix > 0 &&
          `There ${mustFix === 1 ? "is" : "are"} ${formatCount(mustFix, "thing")} to fix.`,
      ),
      excerpt: [
        ...advice.items.map((item) => `${itemTitle(item)}.`),
        advice.text,
      ]
        .join(" ")
        .trim(),
    });
    return result;
  },
};
