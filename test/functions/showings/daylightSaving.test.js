import { listBookableStarts, DAY, HOUR } from "@gablemark/domain";
import {
  addWindow,
  bookShowing,
  createApprovedBuyer,
  createLiveDeal,
  DEAL_POSITION,
} from "../../support/server/index.js";
import { expectActionError, startServer } from "../helpers.js";

const PHOENIX = { lat: 33.4484, lng: -112.074 };
const WINDOW_ROCK = { lat: 35.6806, lng: -109.0526 };
const LOS_ANGELES = { lat: 34.05, lng: -118.24 };
const SPRING_FORWARD = "2027-03-14";
const FALL_BACK = "2027-11-07";

let server;

beforeEach(() => {
  server = startServer();
});

function createDealBefore(day, content) {
  server.setClock(Date.parse(day) - 5 * DAY);
  return createLiveDeal(server, { content });
}

/** Opens a window at a local `hour` and returns its start in UTC, as "HH:MM". */
async function getUtcStart(deal, day, hour) {
  const { start } = await addWindow(server, deal, { day, from: hour * 60 });
  return new Date(start).toISOString().slice(11, 16);
}

test.each([
  ["Columbus", "2027-03-13", SPRING_FORWARD, DEAL_POSITION, ["15:00", "14:00"]],
  ["Columbus", "2027-11-06", FALL_BACK, DEAL_POSITION, ["14:00", "15:00"]],
  [
    "Los Angeles",
    "2027-03-13",
    SPRING_FORWARD,
    LOS_ANGELES,
    ["18:00", "17:00"],
  ],
  ["Phoenix", "2027-03-13", SPRING_FORWARD, PHOENIX, ["17:00", "17:00"]],
  ["Phoenix", "2027-11-06", FALL_BACK, PHOENIX, ["17:00", "17:00"]],
  [
    "Arizona's Navajo Nation",
    "2027-03-13",
    SPRING_FORWARD,
    WINDOW_ROCK,
    ["17:00", "16:00"],
  ],
])(
  "10:00 in %s is local time on %s and on %s",
  async (_, dayBefore, day, position, expected) => {
    const deal = await createDealBefore(day, position);

    const starts = [
      await getUtcStart(deal, dayBefore, 10),
      await getUtcStart(deal, day, 10),
    ];

    expect(starts).toEqual(expected);
  },
);

test.each([
  [SPRING_FORWARD, 6],
  [FALL_BACK, 10],
])("midnight to 4:00 on %s holds %i slots", async (day, slotCount) => {
  const window = await addWindow(server, await createDealBefore(day), {
    day,
    from: 0,
    to: 4 * 60,
  });

  const starts = listBookableStarts({
    occupancy: "vacant",
    windows: [window],
    takenStarts: [],
    now: server.now,
  });

  expect(starts).toHaveLength(slotCount);
});

test("2:30 is refused where the clocks skip it", async () => {
  const deal = await createDealBefore(SPRING_FORWARD);

  await expectActionError(
    getUtcStart(deal, SPRING_FORWARD, 2.5),
    "time_skipped",
  );
});

test("2:30 exists on that day in Phoenix", async () => {
  const deal = await createDealBefore(SPRING_FORWARD, PHOENIX);

  expect(await getUtcStart(deal, SPRING_FORWARD, 2.5)).toBe("09:30");
});

test("1:30 means its first occurrence where the clocks repeat it", async () => {
  const deal = await createDealBefore(FALL_BACK);

  expect(await getUtcStart(deal, FALL_BACK, 1.5)).toBe("05:30");
});

describe("an occupied home's notice", () => {
  async function bookTenOClock(day, now) {
    const deal = await createDealBefore(day, { occupancy: "occupied" });
    const slot = await addWindow(server, deal, { day, from: 10 * 60 });
    server.setClock(Date.parse(now));
    return bookShowing(server, await createApprovedBuyer(server), slot);
  }

  test("isn't met by 48 clock hours when the clocks spring forward", async () => {
    await expectActionError(
      bookTenOClock(SPRING_FORWARD, "2027-03-12T10:00:00-05:00"),
      "slot_needs_notice",
    );
  });

  test("is met by 47 clock hours when the clocks fall back", async () => {
    const showing = await bookTenOClock(FALL_BACK, "2027-11-05T11:00:00-04:00");

    expect(showing.start).toBe(server.now + 48 * HOUR);
  });
});
