import {
  adviceAsText,
  adviceSchema,
  counted,
  figuresSchema,
  formatDollars,
  freezeAdvice,
  findItemProblem,
  itemTitle,
  judgingContext,
  mediaOwner,
  MOVES,
  readReportForm,
  Refusal,
  refuseIf,
  reportDraftSchema,
  reportSchema,
  reportToForm,
  sentences,
  spread,
  standardFrom,
  summarizeReport,
  verdictsSchema,
  versionField,
} from "@gablemark/domain";
import { getLatestToday } from "../deals/datedRules.js";
import {
  dealInput,
  moveDeal,
  readsDeal,
  recordChange,
  requireVisible,
} from "../deals/moveDeal.js";
import { getZonedDay } from "../lib/propertyTime.js";
import { notify } from "../notifications/notify.js";
import { readsReview } from "./claims.js";
import { readStoredAppetite } from "./evidence.js";
import { noteReasons, tallyDecision } from "./tally.js";

const readsCase = (input) => ({ ...readsDeal(input), ...readsReview(input) });

/** A decision names the version it saw, so nobody decides a round they haven't read. */
function requireUndecided({ input }, docs) {
  requireVisible(docs);
  const { status, version, reviewerId } = docs.deal;
  refuseIf(status === "withdrawn", "deal_withdrawn");
  if (status !== "submitted") {
    throw new Refusal(
      status === "rejected" ? "already_rejected" : "already_accepted",
      { reviewerId },
    );
  }
  refuseIf(version !== input.version, "deal_changed");
}

/** A report may show the reviewer's own photos, the deal's, and those a colleague's report handed on. */
function requireUsablePhotos({ uid }, review, systems) {
  const carried = Object.values(review.carriedReport?.systems ?? {});
  const handedOn = [
    ...review.photoKeysSeen,
    ...carried.flatMap(({ photoKeys }) => photoKeys),
  ];
  const isUsable = (key) => mediaOwner(key) === uid || handedOn.includes(key);
  refuseIf(
    !systems.every(({ photoKeys }) => photoKeys.every(isUsable)),
    "foreign_file",
  );
}

/** Works out a report's totals. Returns what it changes on the deal, and the write that publishes it. */
function assessReport(call, { deal, review }) {
  const { report } = call.input;
  refuseIf(report.assessedOn > getLatestToday(call.now), "invalid_input", {
    field: "report.assessedOn",
  });
  requireUsablePhotos(call, review, report.items);
  const { items, totalRepairs } = summarizeReport(report.items);
  const { assessedArv, asIsValue } = report;
  const reportVersion = deal.reportVersion + 1;
  const figures = {
    assessedArv,
    totalRepairs,
    spread: spread({
      arv: assessedArv,
      askingPrice: deal.askingPrice,
      repairs: totalRepairs,
    }),
  };
  return {
    changes: {
      ...figures,
      asIsValue,
      reportVersion,
      bigTicketCount: items.filter(({ bigTicket }) => bigTicket).length,
    },
    event: figures,
    review: {
      carriedReport: reportToForm(report),
      carriedFigures: { arv: assessedArv, repairs: totalRepairs },
    },
    publish: () =>
      call.tx.set(call.db.doc(`damageReports/${deal.id}`), {
        ...report,
        dealId: deal.id,
        items,
        totalRepairs,
        version: reportVersion,
        publishedAt: new Date(call.now),
      }),
  };
}

const decidedBy = ({ uid, now }) => ({
  reviewerId: uid,
  decidedAt: new Date(now),
});

const aboutDeal = (deal) => ({
  userId: deal.wholesalerId,
  dealId: deal.id,
  address: deal.address,
});

export const accept = {
  who: [MOVES.accept.actor],
  input: dealInput({
    version: versionField,
    report: reportSchema,
    verdicts: verdictsSchema,
  }),
  reads: readsCase,
  async change(call, docs) {
    requireUndecided(call, docs);
    const { deal } = docs;
    const { changes, event, review, publish } = assessReport(call, docs);
    const result = await moveDeal(call, deal, "accept", {
      changes: { ...changes, ...decidedBy(call), liveAt: new Date(call.now) },
      event: { ...event, verdicts: call.input.verdicts },
      review: { ...review, claimedUntil: null, reasonsRaisedOn: {} },
    });
    publish();
    tallyDecision(call, docs, { accepted: true });
    notify(call, {
      ...aboutDeal(deal),
      kind: "deal_accepted",
      body: `${deal.address} is in front of our buyers at ${formatDollars(deal.askingPrice)}.`,
    });
    return result;
  },
};

export const correctReport = {
  who: ["reviewer"],
  input: dealInput({ reportVersion: versionField, report: reportSchema }),
  reads: readsCase,
  change(call, docs) {
    requireVisible(docs);
    refuseIf(docs.deal.status !== "live", "wrong_status");
    refuseIf(
      docs.deal.reportVersion !== call.input.reportVersion,
      "report_changed",
    );
    const { publish, ...change } = assessReport(call, docs);
    publish();
    return recordChange(call, docs.deal, "correctReport", change);
  },
};

function adviceAsGiven(
  { input, now },
  { deal, review, submission, settings, demand },
) {
  const { advice, figures, reportDraft } = input;
  for (const item of advice.items) {
    const pointsElsewhere = item.photoKeys.some(
      (key) => !deal.photoKeys.includes(key),
    );
    refuseIf(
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
    appetite: readStoredAppetite(demand, deal),
  });
  return freezeAdvice(advice, context, {
    round: deal.round,
    raisedBefore: Object.keys(review.reasonsRaisedOn),
  });
}

export const reject = {
  who: [MOVES.reject.actor],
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
      body: sentences(
        `We can’t list ${deal.address} yet.`,
        mustFix > 0 &&
          `There ${mustFix === 1 ? "is" : "are"} ${counted(mustFix, "thing")} to fix.`,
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
