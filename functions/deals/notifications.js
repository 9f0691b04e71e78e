import { notify } from "../notifications/notify.js";

/** `message` holds the notification's `kind`, `body` and any other fields. */
export function notifyOfDeal(context, userIds, deal, message) {
  const { id: dealId, address } = deal;
  for (const userId of userIds)
    notify(context, { ...message, userId, dealId, address });
}

export const notifyDealOwner = (context, deal, message) =>
  notifyOfDeal(context, [deal.wholesalerId], deal, message);
