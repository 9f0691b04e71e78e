import { plusDays, utcDay } from "@gablemark/domain";
import { getOfferPath } from "../../functions/offers/offerStore.js";
import { recordReportView } from "./reportViews.js";

export async function makeOffer(
  replay,
  { hoursAgo, buyer, amount, closesInDays, note },
) {
  const { dealId, userIds, callAction, getTime } = replay;
  const buyerId = userIds[buyer];
  await recordReportView(replay, { buyerId, hoursAgo });
  await callAction({ uid: buyerId, hoursAgo }, "deals.makeOffer", {
    dealId,
    amount,
    closingDate: plusDays(utcDay(getTime(hoursAgo)), closesInDays),
    note,
  });
}

export async function chooseOffer(
  { db, deal, dealId, userIds, callAction },
  { hoursAgo, buyer },
) {
  const buyerId = userIds[buyer];
  const offer = await db.doc(getOfferPath(dealId, buyerId)).get();
  await callAction(
    { uid: userIds[deal.reviewer], hoursAgo },
    "deals.markUnderContract",
    { dealId, offer: { buyerId, revision: offer.get("revision") } },
  );
}

export const markFellThrough = (
  { deal, dealId, userIds, callAction },
  { hoursAgo, explanation },
) =>
  callAction(
    { uid: userIds[deal.reviewer], hoursAgo },
    "deals.markFellThrough",
    { dealId, explanation },
  );

export const fileComplaint = (
  { dealId, userIds, callAction },
  { hoursAgo, buyer, reason, text },
) =>
  callAction({ uid: userIds[buyer], hoursAgo }, "deals.fileComplaint", {
    dealId,
    reason,
    text,
  });
