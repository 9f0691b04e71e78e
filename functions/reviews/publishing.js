import {
  formatDollars,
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
import {
  dealInput,
  moveDeal,
  recordChange,
  requireVisible,
} from "../deals/moveDeal.js";
import { notify } from "../notifications/notify.js";
import {
  aboutDeal,
  decidedBy,
  readsCase,
  requireUndecided,
  requireUsablePhotos,
} from "./decisions.js";
import { tallyDecision } from "./tally.js";

/** Works out a report's totals. Returns what it changes on the deal, and the write that publishes it. */
function assessReport(call, { deal, review }) {
  const { report } = call.input;
  throwIf(report.assessedOn > getLatestToday(call.now), "invalid_input", {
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

export const accept = {
  allowedRoles: [MOVES.accept.actor],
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
  allowedRoles: ["reviewer"],
  input: dealInput({ reportVersion: versionField, report: reportSchema }),
  reads: readsCase,
  change(call, docs) {
    requireVisible(docs);
    throwIf(docs.deal.status !== "live", "wrong_status");
    throwIf(
      docs.deal.reportVersion !== call.input.reportVersion,
      "report_changed",
    );
    const { publish, ...change } = assessReport(call, docs);
    publish();
    return recordChange(call, docs.deal, "correctReport", change);
  },
};
