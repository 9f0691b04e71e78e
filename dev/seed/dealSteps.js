import {
  dealToForm,
  findMissingShots,
  reportToForm,
  utcDay,
} from "@gablemark/domain";
import { followUpDealEvent } from "../../functions/deals/followUp.js";
import { storeContract, storePhotos } from "./dealContent.js";
import { buildReport, getTotalRepairs } from "./report.js";
import { chooseComps } from "./sales.js";

// Each step takes the `replay` of one deal, which tracks its current content and version.

/** Triggers are off while seeding, so this runs the event's follow-up itself. */
async function transitionDeal(replay, { actor, hoursAgo }, name, input) {
  const { dealId, userIds, db } = replay;
  const { version } = await replay.callAction(
    { uid: userIds[actor], hoursAgo },
    name,
    { dealId, ...input },
  );
  replay.version = version;
  const event = await db.doc(`deals/${dealId}/events/${version}`).get();
  await followUpDealEvent(replay.getContext(hoursAgo), dealId, event.data());
}

export async function saveDraft(
  { db, deal, dealId, content, userIds, getTime },
  { hoursAgo },
) {
  const values = dealToForm({
    ...content,
    arvEstimate: null,
    repairEstimate: null,
    comps: [],
  });
  await db.doc(`users/${userIds[deal.owner]}/dealDrafts/${dealId}`).set({
    values: JSON.stringify({ deal: values, step: "numbers" }),
    round: 0,
    savedAt: getTime(hoursAgo),
  });
}

export const submitDeal = (replay, { hoursAgo }) =>
  transitionDeal(
    replay,
    { actor: replay.deal.owner, hoursAgo },
    "deals.submit",
    {
      content: replay.content,
    },
  );

/** Adds whatever the first submission omitted, and applies `changes`. */
export async function resubmitDeal(replay, { hoursAgo, changes, replies }) {
  const { deal, content, version } = replay;
  replay.content = {
    ...content,
    ...changes,
    photos: [
      ...content.photos,
      ...(await storePhotos(replay, deal, deal.omittedShots)),
    ],
    documents: deal.hasContract
      ? content.documents
      : [await storeContract(replay, { ...deal, ...changes })],
  };
  await transitionDeal(
    replay,
    { actor: deal.owner, hoursAgo },
    "deals.resubmit",
    {
      version,
      content: replay.content,
      replies,
    },
  );
}

export async function rejectDeal(
  replay,
  { hoursAgo, reasons, suggestions = [], praise = "" },
) {
  const { deal, dealId, content, version, userIds } = replay;
  const today = utcDay(replay.getTime(hoursAgo));
  // Stores the round's demand, which the advice quotes.
  await replay.callAction(
    { uid: userIds[deal.reviewer], hoursAgo },
    "reviews.evidence",
    { dealId },
  );
  const items = [...reasons, ...suggestions].map((reason) => ({
    reason,
    mustFix: reasons.includes(reason),
    shots: reason === "photos" ? findMissingShots(content) : [],
  }));
  await transitionDeal(
    replay,
    { actor: deal.reviewer, hoursAgo },
    "reviews.reject",
    {
      version,
      figures: { arv: deal.arv, repairs: getTotalRepairs(deal.repairs) },
      advice: { items, praise },
      compSelection: await chooseComps(replay, hoursAgo),
      reportDraft: reportToForm(buildReport(deal, content, today)),
    },
  );
}

export async function acceptDeal(replay, { hoursAgo }) {
  const { deal, content, version } = replay;
  const report = buildReport(
    deal,
    content,
    utcDay(replay.getTime(hoursAgo + 12)),
  );
  return transitionDeal(
    replay,
    { actor: deal.reviewer, hoursAgo },
    "reviews.accept",
    { version, report, compSelection: await chooseComps(replay, hoursAgo) },
  );
}

export const addNote = (
  { callAction, deal, dealId, userIds },
  { hoursAgo, text },
) =>
  callAction({ uid: userIds[deal.reviewer], hoursAgo }, "reviews.addNote", {
    dealId,
    text,
  });

export const withdrawDeal = (replay, { hoursAgo }) =>
  transitionDeal(
    replay,
    { actor: replay.deal.owner, hoursAgo },
    "deals.withdraw",
  );

export const markUnderContract = (replay, { hoursAgo }) =>
  transitionDeal(
    replay,
    { actor: replay.deal.reviewer, hoursAgo },
    "deals.markUnderContract",
  );

export const markSold = (replay, { hoursAgo }) =>
  transitionDeal(
    replay,
    { actor: replay.deal.reviewer, hoursAgo },
    "deals.markSold",
  );
