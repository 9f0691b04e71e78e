import { DAY, HOUR, MINUTE, SLOT } from "@gablemark/domain";
import {
  displayAgo,
  displayMinuteOfDay,
  displayNotificationBody,
  displayRelativeDate,
  displayZone,
  displayZonedMoment,
  displayZonedRange,
  displayZoneOnDay,
} from "../../../utils/times";

// Times are built in the machine's zone, so the tests hold in any zone.
const { timeZone: DEVICE_ZONE } = Intl.DateTimeFormat().resolvedOptions();
const toLocalTime = (text) => new Date(text).getTime();

test.each([
  ["2027-01-09T10:00", "10:00 to 10:30 AM"],
  ["2027-01-09T11:30", "11:30 AM to 12:00 PM"],
  ["2027-01-09T23:30", "11:30 PM to 12:00 AM"],
])("a slot at %s reads %s", (text, expected) => {
  const start = toLocalTime(text);
  expect(displayZonedRange({ start, end: start + SLOT }, DEVICE_ZONE)).toBe(
    `${expected} ${displayZone(start)}`,
  );
});

test.each([
  ["2027-03-12T23:59", "Yesterday"],
  ["2027-03-13T00:00", "Today"],
  ["2027-03-14T00:00", "Tomorrow"],
  ["2027-03-15T00:00", "Mon, Mar 15"],
])("late on the eve of daylight saving, %s is %s", (text, expected) => {
  expect(
    displayRelativeDate(toLocalTime(text), toLocalTime("2027-03-13T23:45")),
  ).toBe(expected);
});

test.each([
  [-HOUR, "just now"],
  [MINUTE - 1, "just now"],
  [HOUR - 1, "59 min ago"],
  [2 * DAY - 1, "47 h ago"],
  [2 * DAY, "2 days ago"],
])("%d ms in the past reads %s", (elapsed, expected) => {
  expect(displayAgo(0, elapsed)).toBe(expected);
});

test.each([
  [570, "9:30 AM"],
  [720, "12:00 PM"],
])("minute %d of the day reads %s", (minutes, expected) => {
  expect(displayMinuteOfDay(minutes)).toBe(expected);
});

test.each([
  ["2027-01-15", "America/Denver", "MST"],
  ["2027-07-15", "America/Denver", "MDT"],
  ["2027-07-15", "America/Phoenix", "MST"],
])("on %s, %s is %s", (day, timeZone, expected) => {
  expect(displayZone(Date.parse(day), timeZone)).toBe(expected);
});

test.each([
  ["2027-03-13", "EST"],
  ["2027-03-14", "EDT"],
])("showings on %s in New York are in %s", (day, expected) => {
  expect(displayZoneOnDay(day, "America/New_York")).toBe(expected);
});

test("the property's clock names its weekday when that differs from the device's", () => {
  expect(
    displayZonedMoment(toLocalTime("2027-01-09T00:00"), "Pacific/Pago_Pago"),
  ).toMatch(
    /^Sat, Jan 9, 12:00 AM \S+ \(Fri \d+:\d\d [AP]M \S+ at the property\)$/,
  );
});

test("a notification from format 1 shows its stored body", () => {
  const body = "418 Alder Street, Thu, Jan 14, 10:00 AM EST.";
  expect(displayNotificationBody({ kind: "showing_booked", body })).toBe(body);
});
