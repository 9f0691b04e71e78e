import * as fc from "fast-check";
import {
  listBookableStarts,
  DAY,
  HOUR,
  MINUTE,
  listOfferedSlots,
  overlaps,
  ACTION_ERRORS,
  SLOT,
  findSlotError,
  getBookingDeadline,
  isAfterClosing,
  subtractSlot,
} from "../../functions/domain/index.js";
import { PROPERTY_OPTIONS } from "./fixtures.js";

const NOW = Date.parse("2027-01-12T15:00Z");
const START = NOW + 3 * DAY;

const buildWindow = (start, duration) => ({
  start,
  end: start + duration,
  fixedSlot: false,
});
const buildFixedSlot = (start) => ({
  start,
  end: start + SLOT,
  fixedSlot: true,
});

const getStarts = (windows, overrides) =>
  listBookableStarts({
    occupancy: "vacant",
    windows,
    takenStarts: [],
    now: NOW,
    ...overrides,
  });

describe("a vacant property", () => {
  test("offers each half hour, with the end exclusive", () => {
    expect(getStarts([buildWindow(START, HOUR)])).toEqual([
      START,
      START + SLOT,
    ]);
  });

  test("an off-grid window offers only whole slots on the grid", () => {
    expect(getStarts([buildWindow(START + 10 * MINUTE, HOUR)])).toEqual([
      START + SLOT,
    ]);
  });

  test("a window under 30 minutes offers nothing", () => {
    expect(getStarts([buildWindow(START, 29 * MINUTE)])).toEqual([]);
  });

  test("the slots directly before and after a booking stay free", () => {
    expect(
      getStarts([buildWindow(START, 3 * SLOT)], {
        takenStarts: [START + SLOT],
      }),
    ).toEqual([START, START + 2 * SLOT]);
  });

  test("unsorted, overlapping windows give ascending, distinct starts", () => {
    expect(
      getStarts([buildWindow(START + SLOT, HOUR), buildWindow(START, HOUR)]),
    ).toEqual([START, START + SLOT, START + 2 * SLOT]);
  });

  test("a slot that starts now is past", () => {
    expect(getStarts([buildWindow(NOW - HOUR, 2 * HOUR)])).toEqual([
      NOW + SLOT,
    ]);
  });

  test("the last start is exactly 14 days away", () => {
    expect(getStarts([buildWindow(NOW + 14 * DAY, 2 * HOUR)])).toEqual([
      NOW + 14 * DAY,
    ]);
  });
});

describe("an occupied property", () => {
  const occupancy = "occupied";
  const windows = [{ ...buildFixedSlot(START), id: "window-1" }];

  test("ignores open windows", () => {
    expect(getStarts([buildWindow(START, HOUR)], { occupancy })).toEqual([]);
  });

  test("exactly 48 hours of notice is enough", () => {
    expect(getStarts(windows, { occupancy, now: START - 48 * HOUR })).toEqual([
      START,
    ]);
  });

  test("one millisecond less is not", () => {
    expect(
      getStarts(windows, { occupancy, now: START - 48 * HOUR + 1 }),
    ).toEqual([]);
  });

  test("check 9: a slot 24 hours away is shown with the notice", () => {
    expect(
      listOfferedSlots({
        occupancy,
        windows,
        takenStarts: [],
        now: START - DAY,
      }),
    ).toEqual([
      { start: START, windowId: "window-1", errorReason: "slot_needs_notice" },
    ]);
  });
});

describe("the closing date", () => {
  const terms = { closingDate: "2027-01-15", timeZone: "America/Phoenix" };

  test("lasts until midnight at the property", () => {
    const midnight = Date.parse("2027-01-16T00:00-07:00");
    expect(isAfterClosing(terms, midnight - 1)).toBe(false);
    expect(isAfterClosing(terms, midnight)).toBe(true);
  });

  test("limits nothing when the deal has none", () => {
    expect(isAfterClosing({ ...terms, closingDate: null }, START + DAY)).toBe(
      false,
    );
  });

  test("leaves later windows unoffered", () => {
    const windows = [buildWindow(START, SLOT), buildWindow(START + DAY, SLOT)];
    expect(getStarts(windows, terms)).toEqual([START]);
  });
});

test.each([
  [
    "a vacant window's last start",
    { occupancy: "vacant" },
    buildWindow(START, HOUR),
    START + SLOT,
  ],
  [
    "48 hours before a fixed slot",
    { occupancy: "occupied" },
    buildFixedSlot(START),
    START - 48 * HOUR,
  ],
  [
    "0 when every window is after closing",
    {
      occupancy: "vacant",
      closingDate: "2027-01-14",
      timeZone: "America/New_York",
    },
    buildWindow(START, HOUR),
    0,
  ],
])("the booking deadline is %s", (_, terms, window, expected) => {
  expect(getBookingDeadline(terms, [window])).toBe(expected);
});

test.each([
  [0, [[1, 3]]],
  [
    1,
    [
      [0, 1],
      [2, 3],
    ],
  ],
  [2, [[0, 2]]],
])(
  "subtracting slot %i of three leaves the slot ranges %j",
  (index, expected) => {
    const ranges = subtractSlot(buildWindow(0, 3 * SLOT), index * SLOT);
    expect(ranges.map(({ start, end }) => [start / SLOT, end / SLOT])).toEqual(
      expected,
    );
  },
);

describe("daylight saving", () => {
  const formatTime = (time, timeZone) =>
    new Date(time).toLocaleTimeString("en-GB", {
      timeZone,
      timeStyle: "short",
    });

  test.each([
    {
      name: "New York skips an hour in March",
      timeZone: "America/New_York",
      from: "2027-03-14T01:00-05:00",
      to: "2027-03-14T04:00-04:00",
      expected: "01:00 01:30 03:00 03:30",
    },
    {
      name: "New York repeats an hour in November",
      timeZone: "America/New_York",
      from: "2027-11-07T01:00-04:00",
      to: "2027-11-07T03:00-05:00",
      expected: "01:00 01:30 01:00 01:30 02:00 02:30",
    },
    {
      name: "Arizona is unchanged in March",
      timeZone: "America/Phoenix",
      from: "2027-03-14T01:00-07:00",
      to: "2027-03-14T04:00-07:00",
      expected: "01:00 01:30 02:00 02:30 03:00 03:30",
    },
    {
      name: "Arizona is unchanged in November",
      timeZone: "America/Phoenix",
      from: "2027-11-07T01:00-07:00",
      to: "2027-11-07T03:00-07:00",
      expected: "01:00 01:30 02:00 02:30",
    },
  ])("$name", ({ timeZone, from, to, expected }) => {
    const window = {
      start: Date.parse(from),
      end: Date.parse(to),
      fixedSlot: false,
    };
    const starts = getStarts([window], { now: window.start - DAY });
    expect(starts.map((start) => formatTime(start, timeZone)).join(" ")).toBe(
      expected,
    );
  });

  test.each([
    [
      "47 hours in March",
      "2027-03-12T10:00-05:00",
      "2027-03-14T10:00-04:00",
      "slot_needs_notice",
    ],
    [
      "48 hours in November",
      "2027-11-05T10:00-04:00",
      "2027-11-07T09:00-05:00",
      null,
    ],
    [
      "48 hours in Arizona",
      "2027-03-12T10:00-07:00",
      "2027-03-14T10:00-07:00",
      null,
    ],
  ])("notice counts elapsed time: %s", (_, nowText, startText, expected) => {
    const start = Date.parse(startText);
    expect(
      findSlotError({
        start,
        window: buildFixedSlot(start),
        occupancy: "occupied",
        now: Date.parse(nowText),
      }),
    ).toBe(expected);
  });
});

describe("findSlotError", () => {
  test.each([
    ["slot_off_grid", START + 15 * MINUTE, buildWindow(START, HOUR)],
    ["slot_off_grid", START + 1, buildWindow(START, HOUR)],
    ["slot_outside_window", START + HOUR, buildWindow(START, HOUR)],
    ["slot_outside_window", START, null],
    ["slot_past", NOW, buildWindow(NOW, HOUR)],
    ["slot_too_far", NOW + 14 * DAY + SLOT, buildWindow(NOW + 14 * DAY, HOUR)],
  ])("gives %s, which has wording", (expected, start, window) => {
    expect(
      findSlotError({ start, window, occupancy: "vacant", now: NOW }),
    ).toBe(expected);
    expect(ACTION_ERRORS).toHaveProperty(expected);
  });

  test("accepts exactly the starts that listBookableStarts offers", () => {
    const quarterHour = 15 * MINUTE;
    const scenario = fc.record({
      occupancy: fc.constantFrom("vacant", "occupied"),
      fixedSlot: fc.boolean(),
      offset: fc.integer({ min: -20, max: 15 * 96 }),
      length: fc.integer({ min: 1, max: 16 }),
    });
    fc.assert(
      fc.property(scenario, ({ occupancy, fixedSlot, offset, length }) => {
        const window = {
          ...buildWindow(NOW + offset * quarterHour, length * quarterHour),
          fixedSlot,
        };
        const candidates = Array.from(
          { length: 24 },
          (_, index) => window.start + (index - 4) * quarterHour,
        );
        const accepted = candidates.filter(
          (start) => !findSlotError({ start, window, occupancy, now: NOW }),
        );
        expect(getStarts([window], { occupancy })).toEqual(accepted);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  [-HOUR, false],
  [-HOUR + 1, true],
  [0, true],
  [HOUR - 1, true],
  [HOUR, false],
])("two one-hour windows %i ms apart overlap: %p", (offset, expected) => {
  expect(
    overlaps(buildWindow(START, HOUR), buildWindow(START + offset, HOUR)),
  ).toBe(expected);
});
