import { formatDollars } from "../money.js";
import { formatDay, MONTHS } from "../time.js";
import { parseDollars } from "../typing.js";
import { tidyLine } from "../words.js";
import { REASONS } from "./reasons.js";

const AMOUNT = [
  /\$ ?\d(?:[\d,.]*\d)?(?: ?(?:k|thousand|m|million)\b)?/,
  /\b\d{1,4}(?:\.\d{1,6})?(?:k|m| thousand| million)\b/,
  /\b(?:\d{1,3}(?:,\d{3})+|\d{5,8})\b(?! ?sq)/,
]
  .map(({ source }) => source)
  .join("|");

const MONTH_NAME =
  "(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\b\\.?";
const DAY_OF_MONTH = "(\\d{1,2})(?:st|nd|rd|th)?\\b";
const OPTIONAL_YEAR = "(?:,? (20\\d\\d)\\b)?";

/** `parts` names the capture groups of `pattern`, in order. */
const DATE_FORMATS = [
  {
    pattern: `\\b${MONTH_NAME} ${DAY_OF_MONTH}${OPTIONAL_YEAR}`,
    parts: ["month", "date", "year"],
  },
  {
    pattern: `\\b${DAY_OF_MONTH} (?:of )?${MONTH_NAME}${OPTIONAL_YEAR}`,
    parts: ["date", "month", "year"],
  },
  {
    pattern: "\\b(\\d{1,2})/(\\d{1,2})(?:/(\\d{4}|\\d{2}))?\\b",
    parts: ["month", "date", "year"],
  },
  {
    pattern: "\\b(\\d{4})-(\\d{2})-(\\d{2})\\b",
    parts: ["year", "month", "date"],
  },
];

const findMatches = (text, pattern) => [
  ...text.matchAll(new RegExp(pattern, "gi")),
];

const findAmounts = (text, prefix = "") =>
  findMatches(text, `${prefix}(${AMOUNT})`).map(([, amount]) => amount);

const findDates = (text) =>
  DATE_FORMATS.flatMap(({ pattern, parts }) =>
    findMatches(text, pattern).map(([, ...groups]) =>
      Object.fromEntries(parts.map((part, index) => [part, groups[index]])),
    ),
  );

function isSameDay(mention, day) {
  const [year, month, date] = day.split("-");
  const monthName = MONTHS[month - 1].toLowerCase();
  return (
    Number(mention.date) === Number(date) &&
    (Number(mention.month) === Number(month) ||
      mention.month.toLowerCase().startsWith(monthName)) &&
    year.endsWith(mention.year ?? "")
  );
}

const describeMissingTarget = (targetText) =>
  `Your text doesn’t mention the target, ${targetText}. Update one of them.`;

function findDayConflict(text, target) {
  const dates = findDates(text);
  return dates.length === 0 || dates.some((date) => isSameDay(date, target))
    ? null
    : describeMissingTarget(formatDay(target));
}

function findDollarsConflict(text, { reason, target }, deal) {
  const isTarget = (amount) => parseDollars(amount) === target;
  const addressNumbers = [deal.zip, ...deal.address.split(" ")];
  const amounts = findAmounts(text).filter(
    (amount) => !addressNumbers.includes(amount),
  );
  if (target !== null && amounts.length > 0 && !amounts.some(isTarget))
    return describeMissingTarget(formatDollars(target));

  // A new target can equal another amount in the text, such as the seller's price.
  const staleAmount = REASONS[reason].targetPhrases
    .flatMap((phrase) => findAmounts(text, `${phrase} `))
    .find((amount) => !isTarget(amount));
  if (!staleAmount) return null;
  return target === null
    ? `Your text gives ${staleAmount} as the target, but your figures now give none. Update one of them.`
    : `Your text gives ${staleAmount} as the target, but it is ${formatDollars(target)}. Update one of them.`;
}

/** Returns a message when `item.text` disagrees with `item.target`, and null otherwise. */
export function findTextConflict(item, deal) {
  const { targetKind } = REASONS[item.reason];
  if (!targetKind) return null;
  const text = tidyLine(item.text);
  return targetKind === "day"
    ? findDayConflict(text, item.target)
    : findDollarsConflict(text, item, deal);
}
