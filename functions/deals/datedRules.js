import { DATED_RULES, HOUR, throwIf, utcDay } from "@gablemark/domain";

/** Today's date in the time zone that is furthest ahead. */
export const getLatestToday = (now) => utcDay(now + 14 * HOUR);

/** The form checked these against the device's date, so refuse only what is wrong in every time zone. */
export function requireTimely({ now }, fields) {
  const possibleTodays = [utcDay(now - 12 * HOUR), getLatestToday(now)];
  for (const [field, rule] of Object.entries(DATED_RULES)) {
    const isWrong =
      field in fields &&
      possibleTodays.every((today) => rule(fields[field], today));
    throwIf(
      isWrong,
      field === "closingDate" ? "closing_passed" : "invalid_input",
      { field },
    );
  }
}
