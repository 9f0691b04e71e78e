import {
  canChangeShowing,
  DAY,
  isAccessReleased,
  isHeld,
  SLOT,
} from "../../functions/domain/index.js";

const NOW = Date.parse("2027-01-12T15:00Z");
const START = NOW + 3 * DAY;

describe("a showing", () => {
  const showing = { status: "booked", start: START, end: START + SLOT };

  test("can be changed until its start", () => {
    expect(canChangeShowing(showing, START - 1)).toBe(true);
    expect(canChangeShowing(showing, START)).toBe(false);
  });

  test("counts against the limit until its end", () => {
    expect(isHeld(showing, showing.end - 1)).toBe(true);
    expect(isHeld(showing, showing.end)).toBe(false);
  });

  test("releases its access instructions 24 hours before the start", () => {
    expect(isAccessReleased(showing, START - DAY - 1)).toBe(false);
    expect(isAccessReleased(showing, START - DAY)).toBe(true);
  });

  test("stops counting once cancelled", () => {
    expect(isHeld({ ...showing, status: "cancelled" }, NOW)).toBe(false);
  });
});
