import { leastDaysToClosing } from "../pricing.js";
import { daysBetween, formatDay, plusDays } from "../time.js";
import { formatCount, joinSentences } from "../words.js";

// Time to get the extension signed, so that the next round isn't short again.
const DAYS_TO_RESUBMIT = 7;

/** "Closes in 5 days" */
export function describeClosing(closingDate, today) {
  const days = daysBetween(today, closingDate);
  if (days < 0) return "Closing date has passed";
  return days === 0 ? "Closes today" : `Closes in ${formatCount(days, "day")}`;
}

export const getMinClosingDate = ({ deal, reviewPolicy, today }) =>
  plusDays(today, leastDaysToClosing(reviewPolicy, deal.occupancy));

const isClosingTooSoon = (context) =>
  context.deal.closingDate !== null &&
  context.deal.closingDate < getMinClosingDate(context);

function suggestClosingDate(context) {
  const { closingDate } = context.deal;
  const minDate = getMinClosingDate(context);
  return plusDays(
    closingDate > minDate ? closingDate : minDate,
    DAYS_TO_RESUBMIT,
  );
}

function describeTimeShortage(context) {
  const { deal, reviewPolicy, today } = context;
  const requiredDays = leastDaysToClosing(reviewPolicy, deal.occupancy);
  const requirement = `buyers need at least ${formatCount(requiredDays, "day")} to see the property and fund it`;
  if (deal.closingDate === null)
    return `We don’t have your closing date, and ${requirement}.`;
  const closingDay = formatDay(deal.closingDate);
  if (deal.closingDate < today)
    return `Your closing date, ${closingDay}, has passed, and ${requirement}.`;
  return isClosingTooSoon(context)
    ? `Your contract closes on ${closingDay}, and ${requirement}.`
    : `Your contract closes on ${closingDay}, and we expect buyers to need longer to see this property and fund it.`;
}

/** @type {import("./reasons.js").Reason} */
export const time = {
  label: "Too little time",
  field: "closingDate",
  severity: 2,

  getFlag: (context) =>
    isClosingTooSoon(context)
      ? describeClosing(context.deal.closingDate, context.today)
      : null,

  /** An earlier date stands while it is allowed, since the seller may already be signing it. */
  getDefaults: (context, earlierItem) =>
    earlierItem && !time.findError(earlierItem, context)
      ? { target: earlierItem.target }
      : {},

  deriveFields: (request, context) => ({
    target: request.target ?? suggestClosingDate(context),
  }),

  findError({ target }, context) {
    const { closingDate } = context.deal;
    const minDate = getMinClosingDate(context);
    if (target < minDate)
      return `That leaves buyers too little time. Choose ${formatDay(minDate)} or later.`;
    return closingDate !== null && time.meetsTarget(closingDate, target)
      ? `They already close on ${formatDay(closingDate)}. Choose a later date.`
      : null;
  },

  getTitle: ({ target, currentTarget = target }) =>
    `Extend closing to ${formatDay(currentTarget)}`,

  draftText: ({ target }, context) =>
    joinSentences(
      describeTimeShortage(context),
      `Get the seller’s written agreement to close on ${formatDay(target)} or later, then enter the new date.`,
    ),

  getOutlook: () => "needs_seller",

  meetsTarget: (closingDate, target) => closingDate >= target,

  getCurrentTarget({ item: { target }, after, reviewPolicy, today }) {
    const context = { deal: after, reviewPolicy, today };
    const minDate = getMinClosingDate(context);
    const isFarEnough = target >= minDate || after.closingDate >= minDate;
    return isFarEnough ? target : suggestClosingDate(context);
  },

  checkEvidence(change) {
    const { item, after, reviewPolicy, today } = change;
    const target = time.getCurrentTarget(change);
    const hasTargetMoved = target !== item.target;

    // A format 1 item has no `note`, because the reviewer's own words are in its `text`.
    const isTextDrafted = "note" in item;
    return {
      text: isTextDrafted
        ? time.draftText({ target }, { deal: after, reviewPolicy, today })
        : item.text,
      shortfall: hasTargetMoved
        ? `${formatDay(item.target)} no longer leaves enough time.`
        : null,
    };
  },
};
