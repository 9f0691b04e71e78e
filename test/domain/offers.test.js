import {
  buildOfferFormSchema,
  calculateFee,
  describeOfferCount,
  findOfferErrorReason,
  getDisplayStatus,
  listOfferWarnings,
  needsNewClosingDate,
  rankOffers,
} from "@gablemark/domain";

const TODAY = "2027-01-11";

const DEAL = {
  status: "live",
  askingPrice: 135_000,
  closingDate: "2027-01-25",
  timeZone: "America/Phoenix",
  reportVersion: 2,
};

const OFFER = {
  status: "open",
  amount: 120_000,
  closingDate: "2027-01-20",
  reportVersion: 2,
};

describe("the offer form", () => {
  const parseForm = (values, deal = DEAL) =>
    buildOfferFormSchema(deal, TODAY).safeParse({
      amount: "120,000",
      closingDate: TODAY,
      note: "",
      ...values,
    });

  test.each(["$125,000", "125k", " 125000 "])("reads %j", (amount) => {
    expect(parseForm({ amount }).data.amount).toBe(125_000);
  });

  test.each([
    [null, "Choose a date."],
    ["2027-01-10", "Choose today or later."],
    ["2027-01-26", "Choose a date on or before the contract’s closing date."],
  ])("refuses the closing date %s", (closingDate, expected) => {
    expect(parseForm({ closingDate }).error.issues[0].message).toBe(expected);
  });

  test("takes any later date when the deal has no closing date", () => {
    const deal = { ...DEAL, closingDate: null };
    expect(parseForm({ closingDate: "2027-06-01" }, deal).success).toBe(true);
  });
});

test.each([
  ["2027-01-26T06:59Z", null],
  ["2027-01-26T07:00Z", "offers_closed"],
])(
  "offers close at midnight at the property: %s gives %s",
  (time, expected) => {
    expect(
      findOfferErrorReason({
        deal: DEAL,
        reportView: { reportVersion: 2 },
        now: Date.parse(time),
      }),
    ).toBe(expected);
  },
);

test.each([
  [{}, []],
  [{ amount: 160_000 }, ["$10,000 over their proof of funds."]],
  [{ amount: 13_100 }, ["Less than half the asking price."]],
  [{ reportVersion: 1 }, ["Made on an earlier Damage Report."]],
  [
    { closingDate: "2027-01-10" },
    ["The date they offered to close by has passed."],
  ],
  [
    { closingDate: "2027-01-26" },
    ["They would close after the contract’s closing date."],
  ],
  [{ amount: 160_000, status: "lapsed" }, []],
])("an offer with %j warns of %j", (overrides, expected) => {
  expect(
    listOfferWarnings({
      offer: { ...OFFER, ...overrides },
      deal: DEAL,
      qualification: { maxPurchase: 150_000 },
      today: TODAY,
    }),
  ).toEqual(expected);
});

test("offers rank by amount, then by the sooner closing date", () => {
  const sooner = { ...OFFER, closingDate: "2027-01-15" };
  const higher = { ...OFFER, amount: 121_000 };
  expect(rankOffers([OFFER, sooner, higher])).toEqual([higher, sooner, OFFER]);
});

test.each([
  [131_000, 125_000, 6_000],
  [120_000, 125_000, -5_000],
  [131_000, null, null],
])("a sale at %d on a contract at %s leaves %s", (amount, price, expected) => {
  expect(calculateFee(amount, price)).toBe(expected);
});

test.each([
  [["open", "open", "withdrawn"], "2 open offers"],
  [["paused", "lapsed"], "1 paused offer"],
  [["chosen"], "No open offers"],
])("%j reads %s", (statuses, expected) => {
  expect(describeOfferCount(statuses.map((status) => ({ status })))).toBe(
    expected,
  );
});

test.each([
  ["2027-01-21", false],
  ["2027-01-22", true],
  ["2027-01-28", true],
])("on %s, needsNewClosingDate is %s", (day, expected) => {
  expect(needsNewClosingDate(DEAL, Date.parse(`${day}T18:00Z`))).toBe(expected);
});

test("a contract that fell through has its own display status", () => {
  const deal = { status: "under_contract", fellThrough: true };
  expect(getDisplayStatus(deal)).toBe("fell_through");
});
