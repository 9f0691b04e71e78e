import {
  compSelectionSchema,
  formatDollars,
  joinSentences,
  listReportChanges,
  MOVES,
  throwIf,
  reportSchema,
  reportToForm,
  spread,
  summarizeReport,
  verdictsSchema,
  versionField,
} from "@gablemark/domain";
import { getLatestToday } from "../deals/datedRules.js";
import { notifyDealOwner, notifyOfDeal } from "../deals/notifications.js";
import {
  dealInput,
  transitionDeal,
  recordChange,
  requireVisible,
} from "../deals/transitionDeal.js";
import { readPendingOffers } from "../offers/offerStore.js";
import { readFutureShowings } from "../showings/cancelShowing.js";
import {
  freezeValuation,
  publishValuation,
  getEstimateReads,
} from "../valuation/freezing.js";
import { NO_CLAIM } from "./claims.js";
import {
  buildDecisionFields,
  getDealAndReviewReads,
  requireUndecided,
  requireUsablePhotos,
  sharePhotos,
} from "./decisions.js";
import { countDecision } from "./counters.js";

const getPublicationReads = (input) => ({
  ...getDealAndReviewReads(input),
  publishedReport: `damageReports/${input.dealId}`,
});

/** Validates the input's report. Returns the fields that it sets on the deal, its event and its queue row. */
function assessReport(context, { deal, review }) {
  const { report } = context.input;
  throwIf(report.assessedOn > getLatestToday(context.now), "invalid_input", {
    field: "report.assessedOn",
  });
  requireUsablePhotos(context, review, report.items);
  const { items, totalRepairs } = summarizeReport(report.items);
  const { assessedArv, asIsValue } = report;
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
      reportVersion: deal.reportVersion + 1,
      bigTicketCount: items.filter(({ bigTicket }) => bigTicket).length,
    },
    event: { ...figures, reviewerId: context.uid },
    review: {
      ...sharePhotos(items),
      startedReports: { ...review.startedReports, [context.uid]: 0 },
      carriedReport: reportToForm(report),
      carriedFigures: { arv: assessedArv, repairs: totalRepairs },
    },
  };
}

/** Writes the input's report, and moves the version that it replaces to where only reviewers read. */
function publishReport({ db, tx, uid, now, input }, { deal, publishedReport }) {
  const path = `damageReports/${deal.id}`;
  if (publishedReport) {
    const { id, publishedAt, ...fields } = publishedReport;
    tx.set(db.doc(`${path}/earlierVersions/${fields.version}`), {
      ...fields,
      publishedAt: new Date(publishedAt),
    });
  }
  tx.set(db.doc(path), {
    ...input.report,
    ...summarizeReport(input.report.items),
    dealId: deal.id,
    version: deal.reportVersion + 1,
    reviewerId: uid,
    publishedAt: new Date(now),
  });
}

export const accept = {
  allowedRoles: [MOVES.accept.actor],
  input: dealInput({
    version: versionField,
    report: reportSchema,
    verdicts: verdictsSchema,
    compSelection: compSelectionSchema,
  }),
  reads: (input) => ({
    ...getPublicationReads(input),
    ...getEstimateReads(input),
  }),
  async change(context, docs) {
    requireUndecided(context, docs);
    const { deal } = docs;
    const { changes, event, review } = assessReport(context, docs);
    const valuation = freezeValuation(context, docs);
    const result = await transitionDeal(context, deal, "accept", {
      changes: {
        ...changes,
        ...buildDecisionFields(context),
        liveAt: new Date(context.now),
      },
      event: { ...event, valuation, verdicts: context.input.verdicts },
      review: {
        ...review,
        ...NO_CLAIM,
        reasonsRaisedOn: {},
        startedReports: {},
        carriedCompSelection: context.input.compSelection,
      },
    });
    publishReport(context, docs);
    publishValuation(context, deal.id, valuation);
    countDecision(context, docs, { accepted: true });
    notifyDealOwner(context, deal, {
      kind: "deal_accepted",
      body: `${deal.address} is in front of our buyers at ${formatDollars(deal.askingPrice)}.`,
    });
    return result;
  },
};

function describeCorrection(deal, reportChanges, totalRepairs) {
  return joinSentences(
    `We corrected the report on ${deal.address}.`,
    ...reportChanges.map(({ label, text }) => `${label}: ${text}.`),
    totalRepairs !== deal.totalRepairs &&
      `Repairs now total ${formatDollars(totalRepairs)}.`,
  );
}

export const correctReport = {
  allowedRoles: ["reviewer"],
  input: dealInput({ reportVersion: versionField, report: reportSchema }),
  reads: getPublicationReads,
  async change(context, docs) {
    requireVisible(docs);
    const { deal, publishedReport } = docs;
    const { report, reportVersion } = context.input;
    throwIf(deal.status !== "live", "wrong_status");
    throwIf(deal.reportVersion !== reportVersion, "report_changed");
    const assessment = assessReport(context, docs);
    const reportChanges = listReportChanges(
      reportToForm(publishedReport),
      reportToForm(report),
    );
    throwIf(reportChanges.length === 0, "report_unchanged");
    const showingsAndOffers = await Promise.all([
      readFutureShowings(context, deal.id),
      readPendingOffers(context, "dealId", deal.id),
    ]);

    publishReport(context, docs);
    const { totalRepairs, assessedArv, asIsValue } = assessment.changes;
    const buyerIds = showingsAndOffers.flat().map(({ buyerId }) => buyerId);
    const recipientIds = new Set([deal.wholesalerId, ...buyerIds]);
    notifyOfDeal(context, recipientIds, deal, {
      kind: "report_corrected",
      figures: { totalRepairs, assessedArv, asIsValue },
      body: describeCorrection(deal, reportChanges, totalRepairs),
    });
    return recordChange(context, deal, "correctReport", assessment);
  },
};
