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

const integer = (min, max) => fc.noBias(fc.integer({ min, max }));
const keyIn = (table) => fc.constantFrom(...Object.keys(table));

/** Mostly up to `typicalMax`, sometimes up to the schema's `max`. */
const dollars = (min, typicalMax, max) =>
  fc.oneof(
    { weight: 9, arbitrary: integer(min, typicalMax) },
    { weight: 1, arbitrary: fc.integer({ min, max }) },
  );

const arv = dollars(1_000, 500_000, 100_000_000);
const repairs = dollars(0, 70_000, 50_000_000);
const price = dollars(1_000, 300_000, 50_000_000);

const houseFacts = fc.record({
  propertyType: fc.constantFrom("single_family", "multi_2_4", "condo"),
  beds: integer(0, 8),
  baths: integer(0, 12).map((halves) => halves / 2),
  yearBuilt: integer(1800, 2027),
});

const comp = fc
  .record({
    address: integer(1, 6).map((number) => `${number} Birch St`),
    price: arv,
    miles: integer(0, 13).map((tenths) => tenths / 10),
  })
  .map(buildComp);

const terms = fc
  .record({
    sqft: fc.oneof(fc.constant(1_400), integer(100, 12_000)),
    occupancy: fc.constantFrom("vacant", "occupied"),
    askingPrice: price,
    contractPercent: fc.option(integer(50, 100)),
    arvEstimate: arv,
    repairEstimate: repairs,
    closingDate: fc.option(
      integer(-5, 60).map((offset) => plusDays(TODAY, offset)),
    ),
    comps: fc.array(comp, { maxLength: 5 }),
    photos: fc
      .array(fc.option(keyIn(SHOTS)), { minLength: 3, maxLength: 8 })
      .map((shots) => shots.map((shot, index) => buildPhoto(index, shot))),
  })
  .map(({ contractPercent, ...fields }) => ({
    ...fields,
    contractPrice:
      contractPercent &&
      Math.floor((fields.askingPrice * contractPercent) / 100),
  }));

const reviewPolicy = fc.record({
  ceilingPercent: integer(50, 100),
  leastSpread: integer(0, 60_000),
  feeToKeep: integer(1, 20_000),
  leastDaysVacant: integer(0, 90),
  leastDaysOccupied: integer(0, 90),
});

const reason = fc.oneof(fc.constant("price"), keyIn(REASONS));

const edit = (type, fields, weight = 1) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

const reviewerEdit = fc.oneof(
  edit("setArv", { amount: fc.option(arv) }),
  edit("setArvInReport", { amount: fc.option(arv) }),
  edit("setRepairs", { amount: fc.option(repairs) }),
  edit("setSystemCost", { system: keyIn(SYSTEMS), amount: integer(0, 30_000) }),
  edit("finishReport", {}),
  edit("includeItem", { reason, mustFix: fc.boolean() }, 5),
  edit("resolveItem", {
    reason: fc.oneof(reason, fc.constant(GENERAL_REASON)),
  }),
  edit("writeNote", { reason }),
  edit("typePriceTarget", { percent: integer(60, 110) }),
  edit("chooseDate", { dayOffset: integer(0, 100) }),
  edit("chooseFact", { field: keyIn(FACTS) }),
  edit("choosePhotos", {
    shots: fc.uniqueArray(keyIn(SHOTS), { maxLength: 3 }),
    markedCount: integer(0, 2),
  }),
  edit("chooseOutlook", { outlook: keyIn(OUTLOOKS) }),
);

const reviewerEdits = fc.array(reviewerEdit, { maxLength: 14, size: "max" });

const round = fc.record({
  editsByReviewer: fc.tuple(reviewerEdits, reviewerEdits),
  deciderIndex: integer(0, 1),
  followedReasons: fc.subarray(Object.keys(REASONS)),
  undoesFixes: fc.boolean(),
  ownArv: fc.option(arv, { freq: 2 }),
  daysToResubmit: integer(0, 12),
});

/** A deal, a standard, and up to four rounds of edits by two reviewers and the wholesaler. */
export const anyScenario = fc.record({
  deal: fc
    .tuple(terms, fc.oneof(houseFacts, houseFacts, fc.constant(LAND)))
    .map(([dealTerms, facts]) => ({ ...dealTerms, ...facts })),
  reviewPolicy: fc.oneof(fc.constant(STANDARD), reviewPolicy),
  rounds: fc.array(round, { minLength: 2, maxLength: 4 }),
});
