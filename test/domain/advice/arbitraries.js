import * as fc from "fast-check";
import {
  FACTS,
  GENERAL_REASON,
  OUTLOOKS,
  plusDays,
  REASONS,
  SHOTS,
  SYSTEMS,
} from "@gablemark/domain";
import { buildComp, buildPhoto, LAND, STANDARD, TODAY } from "../fixtures.js";

const generateInteger = (min, max) => fc.noBias(fc.integer({ min, max }));
const generateKeyOf = (table) => fc.constantFrom(...Object.keys(table));

/** Mostly up to `typicalMax`, sometimes up to the schema's `max`. */
const generateDollars = (min, typicalMax, max) =>
  fc.oneof(
    { weight: 9, arbitrary: generateInteger(min, typicalMax) },
    { weight: 1, arbitrary: fc.integer({ min, max }) },
  );

const arv = generateDollars(1_000, 500_000, 100_000_000);
const repairs = generateDollars(0, 70_000, 50_000_000);
const price = generateDollars(1_000, 300_000, 50_000_000);

const houseFacts = fc.record({
  propertyType: fc.constantFrom("single_family", "multi_2_4", "condo"),
  beds: generateInteger(0, 8),
  baths: generateInteger(0, 12).map((halves) => halves / 2),
  yearBuilt: generateInteger(1800, 2027),
});

const comp = fc
  .record({
    address: generateInteger(1, 6).map((number) => `${number} Birch St`),
    price: arv,
    miles: generateInteger(0, 13).map((tenths) => tenths / 10),
  })
  .map(buildComp);

const terms = fc
  .record({
    sqft: fc.oneof(fc.constant(1_400), generateInteger(100, 12_000)),
    occupancy: fc.constantFrom("vacant", "occupied"),
    askingPrice: price,
    contractPercent: fc.option(generateInteger(50, 100)),
    arvEstimate: arv,
    repairEstimate: repairs,
    closingDate: fc.option(
      generateInteger(-5, 60).map((offset) => plusDays(TODAY, offset)),
    ),
    comps: fc.array(comp, { maxLength: 5 }),
    photos: fc
      .array(fc.option(generateKeyOf(SHOTS)), { minLength: 3, maxLength: 8 })
      .map((shots) => shots.map((shot, index) => buildPhoto(index, shot))),
  })
  .map(({ contractPercent, ...fields }) => ({
    ...fields,
    contractPrice:
      contractPercent &&
      Math.floor((fields.askingPrice * contractPercent) / 100),
  }));

const reviewPolicy = fc.record({
  ceilingPercent: generateInteger(50, 100),
  leastSpread: generateInteger(0, 60_000),
  feeToKeep: generateInteger(1, 20_000),
  leastDaysVacant: generateInteger(0, 90),
  leastDaysOccupied: generateInteger(0, 90),
});

const reason = fc.oneof(fc.constant("price"), generateKeyOf(REASONS));

const edit = (type, fields, weight = 1) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

const reviewerEdit = fc.oneof(
  edit("setArv", { amount: fc.option(arv) }),
  edit("setArvInReport", { amount: fc.option(arv) }),
  edit("setRepairs", { amount: fc.option(repairs) }),
  edit("setSystemCost", {
    system: generateKeyOf(SYSTEMS),
    amount: generateInteger(0, 30_000),
  }),
  edit("finishReport", {}),
  edit("includeItem", { reason, mustFix: fc.boolean() }, 5),
  edit("resolveItem", {
    reason: fc.oneof(reason, fc.constant(GENERAL_REASON)),
  }),
  edit("writeNote", { reason }),
  edit("typePriceTarget", { percent: generateInteger(60, 110) }),
  edit("chooseDate", { dayOffset: generateInteger(0, 100) }),
  edit("chooseFact", { field: generateKeyOf(FACTS) }),
  edit("choosePhotos", {
    shots: fc.uniqueArray(generateKeyOf(SHOTS), { maxLength: 3 }),
    markedCount: generateInteger(0, 2),
  }),
  edit("chooseOutlook", { outlook: generateKeyOf(OUTLOOKS) }),
);

const reviewerEdits = fc.array(reviewerEdit, { maxLength: 14, size: "max" });

const round = fc.record({
  editsByReviewer: fc.tuple(reviewerEdits, reviewerEdits),
  deciderIndex: generateInteger(0, 1),
  followedReasons: fc.subarray(Object.keys(REASONS)),
  undoesFixes: fc.boolean(),
  ownArv: fc.option(arv, { freq: 2 }),
  daysToResubmit: generateInteger(0, 12),
});

/** A deal, a standard, and up to four rounds of edits by two reviewers and the wholesaler. */
export const anyScenario = fc.record({
  deal: fc
    .tuple(terms, fc.oneof(houseFacts, houseFacts, fc.constant(LAND)))
    .map(([dealTerms, facts]) => ({ ...dealTerms, ...facts })),
  reviewPolicy: fc.oneof(fc.constant(STANDARD), reviewPolicy),
  rounds: fc.array(round, { minLength: 2, maxLength: 4 }),
});
