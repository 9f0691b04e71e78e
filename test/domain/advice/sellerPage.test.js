import {
  buildSellerPage,
  canShareWithSeller,
  formatSellerPage,
  getOfferTerms,
  readSellerOffer,
} from "@gablemark/domain";
import {
  buildAdviceForm,
  buildContext,
  buildReportForm,
  HOUSE,
  LAND,
  sendAdvice,
} from "../fixtures.js";

const ROOF_PHOTO_KEY = "photo/reviewer/roof-0001.jpg";

const report = buildReportForm({
  systems: {
    roof: { cost: "10,500", photoKeys: [ROOF_PHOTO_KEY] },
    interior: { cost: "24,500" },
  },
});

function sendPriceAdvice(overrides) {
  const context = buildContext(overrides);
  const { advice } = sendAdvice(buildAdviceForm({ price: {} }), context);
  return { advice, deal: context.deal };
}

const buildPage = ({ advice, deal }) =>
  buildSellerPage({
    advice,
    deal,
    offer: getOfferTerms(advice, deal).advisedOffer,
  });

test("the worked deal's page has only the repairs and the offer of $104,750", () => {
  const page = buildPage(sendPriceAdvice({ report }));

  expect(formatSellerPage(page).split("\n\n")).toEqual([
    "A Gablemark review of 412 Alder Row put the repairs it needs at $44,000.",
    "• Interior: $24,500\n• Roof: $10,500\n• Not itemized: $9,000",
    "With that work to do, the price I can offer is $104,750. Can we talk it through?",
    "These are estimates, not a licensed inspection.",
  ]);
});

test("a line shows the report's photo, or else the deal's photo of that system", () => {
  const kitchen = HOUSE.photos.find(({ shot }) => shot === "kitchen");

  const { lines } = buildPage(sendPriceAdvice({ report }));

  expect(lines.map(({ photoKey }) => photoKey)).toEqual([
    kitchen.key,
    ROOF_PHOTO_KEY,
    null,
  ]);
});

describe("the wholesaler's own estimate", () => {
  const { advice, deal } = sendPriceAdvice({
    figures: { arv: 205_000, repairs: null },
  });

  test.each([
    ["new advice", advice],
    ["format 1 advice", { ...advice, reviewerFigures: undefined }],
  ])("is not credited to our review in %s", (_, storedAdvice) => {
    expect(buildPage({ advice: storedAdvice, deal }).repairSummary).toBe(
      "I estimate the repairs that 412 Alder Row needs at $25,000.",
    );
  });
});

test("a quick fix suggests no offer", () => {
  const page = buildPage(sendPriceAdvice({ deal: { contractPrice: 104_750 } }));

  expect(page.offerText).toBeNull();
});

test("cites no repairs when there are none", () => {
  const page = buildPage(
    sendPriceAdvice({ deal: LAND, figures: { arv: 140_000, repairs: 0 } }),
  );

  expect(formatSellerPage(page)).toBe(
    "The price I can offer for 412 Alder Row is $100,000. Can we talk it through?",
  );
});

test("an unlikely price has no page", () => {
  const { advice } = sendPriceAdvice({
    deal: { askingPrice: 30_000, contractPrice: 25_000 },
    figures: { arv: 65_000, repairs: 39_750 },
  });

  expect(canShareWithSeller(advice)).toBe(false);
});

test.each([
  ["offer", "$100,000", { offer: 100_000, fee: 9_750, error: null }],
  ["fee", "8k", { offer: 101_750, fee: 8_000, error: null }],
  ["offer", " ", { offer: null, error: null }],
  ["fee", "0", { offer: null, error: expect.stringContaining("no fee") }],
  ["offer", "120k", { offer: null, error: expect.stringContaining("no fee") }],
  ["fee", "200k", { offer: null, error: expect.stringContaining("nothing") }],
  ["offer", "108k", { offer: null, error: expect.stringContaining("already") }],
  ["offer", "lots", { offer: null, error: expect.stringContaining("number") }],
])("readSellerOffer reads the %s %j", (name, text, expected) => {
  const terms = { salePrice: 109_750, contractPrice: 108_000 };

  expect(readSellerOffer({ name, text }, terms)).toMatchObject(expected);
});

test("the fee rests on an asking price that is already under the target", () => {
  const { advice, deal } = sendPriceAdvice();

  expect(
    getOfferTerms(advice, { ...deal, askingPrice: 105_000 }).salePrice,
  ).toBe(105_000);
});
