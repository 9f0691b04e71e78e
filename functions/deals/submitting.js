import {
  buildAddressKey,
  DEAL_FIELDS,
  dealContentSchema,
  dealSpread,
  diffContent,
  getPublicFields,
  isAssessed,
  isSameAddress,
  mediaOwner,
  MOVES,
  repliesSchema,
  throwIf,
  versionField,
} from "@gablemark/domain";
import {
  draftRevisionField,
  requireCurrentDraft,
} from "../lib/draftRevision.js";
import { readPath } from "../lib/store.js";
import { timeZoneAt } from "../places/timeZone.js";
import { buildQueueRow } from "../reviews/queueRow.js";
import { indexDealForSearch } from "../reviews/search.js";
import { planTimesForRound } from "../showings/newRound.js";
import { getClosingReminderTime } from "./closingDate.js";
import { requireTimely } from "./datedRules.js";
import {
  dealInput,
  transitionDeal,
  readsDeal,
  requireMove,
  requireVisible,
} from "./transitionDeal.js";
import {
  getSubmissionQuotaPath,
  requireSubmissionQuota,
} from "./submissionQuota.js";

const readsForRound = (input) => ({
  ...readsDeal(input),
  settings: "settings/review",
});

const NO_ASSESSMENT = {
  assessedArv: null,
  asIsValue: null,
  totalRepairs: null,
  bigTicketCount: null,
};

/** Puts content in front of the reviewers, whichever transition led there. */
async function openRound(
  context,
  { deal, settings },
  action,
  { content, replies = {} },
) {
  const { db, tx, uid, now } = context;
  throwIf(
    [...content.photos, ...content.documents].some(
      ({ key }) => mediaOwner(key) !== uid,
    ),
    "foreign_file",
  );
  const round = deal.round + 1;
  const timeZone = await timeZoneAt(content);
  const { reviewFields, staleWindows } = await planTimesForRound(
    context,
    deal,
    { ...content, timeZone },
  );
  const isAnotherHouse = isAssessed(deal) && !isSameAddress(deal, content);
  const assessmentReset = isAnotherHouse ? NO_ASSESSMENT : {};

  const result = await transitionDeal(context, deal, action, {
    changes: {
      ...getPublicFields(content),
      ...assessmentReset,
      wholesalerId: uid,
      round,
      timeZone,
      addressKey: buildAddressKey(content),
      spread: dealSpread({ ...deal, ...content, ...assessmentReset }),
      submissionVersion: deal.version + 1,
      reportVersion: deal.reportVersion,
      submittedAt: new Date(now),
      decidedAt: null,
      reviewerId: null,
      advice: null,
      adviceSummary: null,
      archived: false,
    },
    event: { content, replies },
    review: {
      ...buildQueueRow(context, { deal, content, action, timeZone, settings }),
      ...reviewFields,
      // A revision keeps the closing date, whose reminder may have been sent.
      ...(action !== "revise" && {
        closingReminderAt: getClosingReminderTime({ ...content, timeZone }),
      }),
    },
  });
  indexDealForSearch(context, deal, content);
  staleWindows.forEach(({ id }) =>
    tx.delete(db.doc(`availabilityWindows/${id}`)),
  );
  tx.delete(db.doc(`users/${uid}/dealDrafts/${deal.id}`));
  return result;
}

const getDraftReads = ({ dealId, draftRevision }, uid) =>
  draftRevision ? { draft: `users/${uid}/dealDrafts/${dealId}` } : {};

export const submit = {
  allowedRoles: [MOVES.submit.actor],
  input: dealInput({
    content: dealContentSchema,
    draftRevision: draftRevisionField,
  }),
  reads: (input, uid) => ({
    ...readsForRound(input),
    ...getDraftReads(input, uid),
    quota: getSubmissionQuotaPath(uid),
  }),
  change(context, docs) {
    const { dealId, content } = context.input;
    // A draft lives under its owner until now, so there is no deal document yet.
    const deal = docs.deal ?? {
      id: dealId,
      wholesalerId: context.uid,
      status: "draft",
      round: 0,
      version: 0,
      reportVersion: 0,
    };
    requireVisible({ ...docs, deal });
    requireMove(deal, "submit");
    requireCurrentDraft(context, docs);
    requireSubmissionQuota(docs.quota);
    requireTimely(context, content);
    return openRound(context, { ...docs, deal }, "submit", { content });
  },
};

export const resubmit = {
  allowedRoles: [MOVES.resubmit.actor],
  input: dealInput({
    version: versionField,
    content: dealContentSchema,
    replies: repliesSchema,
    draftRevision: draftRevisionField,
  }),
  // A rejected deal's last two events are always the submission and its rejection.
  reads: (input, uid) => ({
    ...readsForRound(input),
    ...getDraftReads(input, uid),
    submission: `deals/${input.dealId}/events/${input.version - 1}`,
  }),
  change(context, docs) {
    const { version, content, replies } = context.input;
    requireVisible(docs);
    requireMove(docs.deal, "resubmit");
    throwIf(docs.deal.version !== version, "deal_changed");
    requireCurrentDraft(context, docs);
    requireTimely(context, content);
    const before = docs.submission.content;
    throwIf(
      !diffContent(before, content).any && Object.keys(replies).length === 0,
      "nothing_changed",
    );
    return openRound(context, docs, "resubmit", { content, replies });
  },
};

export const revise = {
  allowedRoles: [MOVES.revise.actor],
  input: dealInput({
    askingPrice: DEAL_FIELDS.askingPrice,
    occupancy: DEAL_FIELDS.occupancy,
  }),
  reads: readsForRound,
  async change(context, docs) {
    const { dealId, askingPrice, occupancy } = context.input;
    const { deal } = docs;
    requireVisible(docs);
    requireMove(deal, "revise");
    throwIf(
      askingPrice === deal.askingPrice && occupancy === deal.occupancy,
      "nothing_changed",
    );
    const { content: before } = await readPath(
      context,
      `deals/${dealId}/events/${deal.submissionVersion}`,
    );
    const content = {
      ...before,
      askingPrice,
      occupancy,
      closingDate: deal.closingDate,
    };
    return openRound(context, docs, "revise", { content });
  },
};
