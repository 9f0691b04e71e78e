import {
  createTimesSchema,
  listDaysUntilClosing,
  plusDays,
  TIMES_FORM_SCHEMAS,
} from "../../functions/domain/index.js";
import { getErrors, TODAY } from "./fixtures.js";

describe("the Add times form", () => {
  const values = { days: [TODAY], from: 540, to: 720, starts: [600] };

  test.each([
    ["vacant", { from: 540, to: 720 }],
    ["occupied", { from: 600, to: 630 }],
  ])("%s gives the server the range %j", (occupancy, range) => {
    const times = TIMES_FORM_SCHEMAS[occupancy].parse(values);
    expect(createTimesSchema().parse(times)).toEqual({
      days: [TODAY],
      ranges: [range],
    });
  });

  test.each([
    ["vacant", "to", 540],
    ["vacant", "from", 555],
    ["vacant", "from", 120],
    ["vacant", "days", []],
    ["occupied", "starts", []],
  ])("%s refuses %s %j", (occupancy, field, value) => {
    expect(
      getErrors(TIMES_FORM_SCHEMAS[occupancy], { ...values, [field]: value }),
    ).toHaveProperty(field);
  });

  test("refuses more than 450 times, and names the limit", () => {
    const days = Array.from({ length: 57 }, (_, index) =>
      plusDays(TODAY, index),
    );
    const starts = Array.from({ length: 8 }, (_, index) => 600 + index * 30);
    expect(getErrors(TIMES_FORM_SCHEMAS.occupied, { days, starts })).toEqual({
      days: "Open up to 450 times at once. Choose fewer days or slots.",
    });
  });
});

test.each([
  ["vacant", "2027-01-20", "2027-01-13", "2027-01-20"],
  ["occupied", "2027-01-20", "2027-01-14", "2027-01-20"],
  ["vacant", null, "2027-01-13", "2027-01-26"],
  ["vacant", "2027-06-01", "2027-01-13", "2027-03-12"],
  ["vacant", "2027-01-10", undefined, undefined],
])(
  "on January 12, every day of a %s deal closing %s runs from %s to %s",
  (occupancy, closingDate, firstDay, lastDay) => {
    const days = listDaysUntilClosing({ occupancy, closingDate }, "2027-01-12");
    expect([days[0], days.at(-1)]).toEqual([firstDay, lastDay]);
  },
);
