/** The app writes a report view directly, so there is no action to call. */
export async function recordReportView(
  { db, dealId, getTime },
  { buyerId, hoursAgo },
) {
  const deal = await db.doc(`deals/${dealId}`).get();
  await db.doc(`reportViews/${dealId}_${buyerId}`).set({
    dealId,
    buyerId,
    reportVersion: deal.get("reportVersion"),
    viewedAt: new Date(getTime(hoursAgo)),
  });
}
