import * as domain from "../../functions/domain/index.js";

const NOW = Date.parse("2027-01-12T15:00Z");
const START = NOW + domain.HOUR;

// External checks import these names and call them with these parameters.
// prettier-ignore
const PUBLIC_CALLS = [
  ["parseDollars", "$125,000", 125_000],
  ["summarizeReport", [{ cost: 900, rating: 3 }], { items: [{ cost: 900, rating: 3, bigTicket: false }], totalRepairs: 900 }],
  ["spread", { arv: 205_000, askingPrice: 135_000, repairs: 44_000 }, 26_000],
  ["calculatePriceCeiling", { arv: 205_000, repairs: 44_000, percent: 75 }, 109_750],
  ["buildAddressKey", { address: "1 Elm Street", zip: "02108" }, "02108|1 elm st"],
  ["monthlyPayment", { principal: 300_000, annualRatePercent: 6.5, years: 30 }, 1_896],
  ["flipProfit", { arv: 200_000, price: 100_000, repairs: 30_000, buyingCosts: 2_000, holdingCosts: 3_000, financingCosts: 4_000, sellingPercent: 8 }, 45_000],
  ["listBookableStarts", { occupancy: "vacant", windows: [{ start: START, end: START + domain.SLOT, fixedSlot: false }], takenStarts: [], now: NOW }, [START]],
];

test.each(PUBLIC_CALLS)("%s keeps its signature", (name, input, expected) => {
  const exportedFunction = Reflect.get(domain, name);
  expect(exportedFunction(input)).toEqual(expected);
});
