import { z } from "zod/v3";
import {
  CLOSING_REMINDER_DAYS,
  dayField,
  formatDay,
  isAfterClosing,
  isDayAfterClosing,
  plusDays,
  throwIf,
} from "@gablemark/domain";
import { getZonedInstant } from "../lib/propertyTime.js";
import { readPath, readPaths, readQuery, transact } from "../lib/store.js";
import { readAffectedOffers, transitionOffers } from "../offers/transitions.js";
import { applyClosingDateToShowings } from "../showings/closingDate.js";
import { requireTimely } from "./datedRules.js";
import { notifyDealOwner } from "./notifications.js";
import {
  dealInput,
  readsDeal,
  recordChange,
  requireVisible,
} from "./transitionDeal.js";

const REMINDER_MINUTE_OF_DAY = 9 * 60;
const MAX_REMINDERS_PER_RUN = 200;

/** The value of a review row's `closingReminderAt`. */
export function getClosingReminderTime({ closingDate, timeZone }) {
  if (closingDate === null) return null;
  const day = plusDays(closingDate, -CLOSING_REMINDER_DAYS);
  return new Date(getZonedInstant(timeZone, day, REMINDER_MINUTE_OF_DAY));
}

/** `bookings` is the number of bookings after the new date that the wholesaler was warned of. */
export const moveClosingDate = {
  allowedRoles: ["wholesaler"],
  input: dealInput({
    closingDate: dayField,
    bookings: z.number().int().min(0).max(10_000).default(0),
  }),
  reads: readsDeal,
  async change(context, docs) {
    const { closingDate, bookings } = context.input;
    const { deal } = docs;
    requireVisible(docs);
    throwIf(deal.status !== "live", "wrong_status");
    requireTimely(context, { closingDate });
    if (closingDate === deal.closingDate)
      return { status: deal.status, round: deal.round, version: deal.version };

    const changedDeal = { ...deal, closingDate };
    const isExtension = isDayAfterClosing(deal, closingDate);
    const [offers] = await Promise.all([
      isExtension ? [] : readAffectedOffers(context, deal, "moveClosingDate"),
      applyClosingDateToShowings(context, changedDeal, bookings),
    ]);
    const lateOffers = offers.filter((offer) =>
      isDayAfterClosing(changedDeal, offer.closingDate),
    );
    transitionOffers(context, lateOffers, "moveClosingDate", changedDeal);
    return recordChange(context, deal, "moveClosingDate", {
      changes: { closingDate },
      event: { closingDate, wasExpired: isAfterClosing(deal, context.now) },
      review: {
        closingDate,
        closingReminderAt: getClosingReminderTime(changedDeal),
      },
    });
  },
};

function buildClosingReminder(deal, now) {
  const date = formatDay(deal.closingDate);
  if (isAfterClosing(deal, now))
    return {
      title: "Your closing date has passed",
      body: `${deal.address} was due to close on ${date}, so buyers can’t book it or make offers. Move the date or withdraw the deal.`,
    };
  return {
    body: `${deal.address} closes on ${date}. After that, buyers can’t book it or make offers. If the seller extends, move the date.`,
  };
}

async function sendClosingReminder(context, dealId) {
  const [deal, review] = await readPaths(context, [
    `deals/${dealId}`,
    `reviews/${dealId}`,
  ]);
  const isDue =
    deal.status === "live" &&
    review.closingReminderAt !== null &&
    review.closingReminderAt <= context.now;
  if (!isDue) return;
  context.tx.update(context.db.doc(`reviews/${dealId}`), {
    closingReminderAt: null,
  });
  notifyDealOwner(context, deal, {
    ...buildClosingReminder(deal, context.now),
    kind: "closing_reminder",
    closingDate: deal.closingDate,
  });
}

/** Reminds each live deal's wholesaler once for each closing date. */
export async function remindOfClosingDates(server) {
  const dueReviews = await readQuery(
    server,
    server.db
      .collection("reviews")
      .where("status", "==", "live")
      .where("closingReminderAt", "<=", new Date(server.now))
      .limit(MAX_REMINDERS_PER_RUN),
  );
  for (const { id } of dueReviews) {
    await transact(server, (context) => sendClosingReminder(context, id));
  }
}

export async function isClosingReminderCurrent(server, notification) {
  const deal = await readPath(server, `deals/${notification.dealId}`);
  return (
    deal.status === "live" && deal.closingDate === notification.closingDate
  );
}
