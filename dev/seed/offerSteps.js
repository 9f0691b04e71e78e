import { plusDays, utcDay } from "@gablemark/domain";
import { getOfferPath } from "../../functions/offers/offerStore.js";

export async function makeOffer(
  { db, dealId, userIds, callAction, getTime },
  { hoursAgo, buyer, amount, closesInDays, note },
) {
  const buyerId = userIds[buyer];
  const deal = await db.doc(`deals/${dealId}`).get();
  await db.doc(`reportViews/${dealId}_${buyerId}`).set({
    dealId,
    buyerId,
    reportVersion: deal.get("reportVersion"),
    viewedAt: new Date(getTime(hoursAgo)),
  });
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
