import { HOUR, SLOT } from "@gablemark/domain";
import { buildCalendarFile } from "../../../utils/calendarFile";

const NOW = Date.parse("2027-03-02T15:00:00Z");
const START = Date.parse("2027-03-05T14:30:00Z");
const SHOWING = {
  id: "showing-1",
  address: "412 Alder Row",
  city: "Columbus",
  state: "OH",
  zip: "43211",
  start: START,
  end: START + SLOT,
  createdAt: NOW,
};

const buildText = (overrides, now = NOW) =>
  buildCalendarFile({ ...SHOWING, ...overrides }, now).text;
const unfoldLines = (text) => text.replaceAll("\r\n ", "").split("\r\n");

test("the event has the showing's times in UTC and its full address", () => {
  expect(unfoldLines(buildText())).toEqual(
    expect.arrayContaining([
      "DTSTART:20270305T143000Z",
      "DTEND:20270305T150000Z",
      "LOCATION:412 Alder Row\\, Columbus\\, OH 43211",
    ]),
  );
});

test("separators and line breaks in an address stay inside its property", () => {
  expect(
    unfoldLines(buildText({ address: "1 A\\B; rear, up\r\nEND:VEVENT" })),
  ).toContain("SUMMARY:Showing: 1 A\\\\B\\; rear\\, up\\nEND:VEVENT");
});

test.each(["a", "ñ", "家", "🏠"])(
  "a long run of %s folds at 75 bytes between characters",
  (character) => {
    const address = character.repeat(120);
    // A split surrogate pair would not survive this round trip.
    const text = Buffer.from(buildText({ address })).toString();
    const byteCounts = text
      .split("\r\n")
      .map((line) => Buffer.byteLength(line));

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(75);
    expect(unfoldLines(text)).toContain(`SUMMARY:Showing: ${address}`);
  },
);

test.each([
  [NOW - HOUR, "SEQUENCE:0"],
  [NOW + HOUR, "SEQUENCE:3600"],
])("an export at %d keeps the UID and has %s", (now, expected) => {
  expect(unfoldLines(buildText({}, now))).toEqual(
    expect.arrayContaining(["UID:gablemark-showing-1", expected]),
  );
});
