import * as fc from "fast-check";
import { plusDays, SHOTS, SYSTEMS } from "../../../functions/domain/index.js";
import {
  buildBuyer,
  buildComp,
  buildContext,
  buildPhoto,
  LAND,
  STANDARD,
  TODAY,
} from "../fixtures.js";

const integer = (min, max) => fc.integer({ min, max });

/** Mostly up to `typicalMax`, sometimes up to the schema's `max`. */
const dollars = (min, typicalMax, max) =>
  fc.oneof(
    { weight: 4, arbitrary: integer(min, typicalMax) },
    { weight: 1, arbitrary: integer(min, max) },
  );

const day = (minOffset, maxOffset) =>
  integer(minOffset, maxOffset).map((offset) => plusDays(TODAY, offset));

const arv = dollars(1_000, 500_000, 100_000_000);
const repairs = dollars(0, 90_000, 50_000_000);
const price = dollars(1_000, 400_000, 50_000_000);
const sqft = integer(100, 100_000);

const houseFacts = fc.record({
  propertyType: fc.constantFrom(
    "single_family",
    "multi_2_4",
    "condo",
    "townhouse",
  ),
  beds: integer(0, 50),
  baths: integer(0, 100).map((halves) => halves / 2),
  yearBuilt: integer(1800, 2027),
});

const comp = fc
  .record({
    price,
    sqft,
    miles: integer(0, 30).map((tenths) => tenths / 10),
    soldOn: day(-400, 0),
  })
  .map(buildComp);

const terms = fc.record({
  sqft,
  occupancy: fc.constantFrom("vacant", "occupied"),
  askingPrice: price,
  contractPrice: fc.option(dollars(1, 400_000, 50_000_000)),
  arvEstimate: arv,
  repairEstimate: repairs,
  closingDate: fc.option(day(-5, 60)),
  comps: fc.array(comp, { maxLength: 5 }),
  photos: fc
    .array(fc.option(fc.constantFrom(...Object.keys(SHOTS))), {
      minLength: 3,
      maxLength: 30,
    })
    .map((shots) => shots.map((shot, index) => buildPhoto(index, shot))),
});

const standard = fc.record({
  ceilingPercent: integer(1, 100),
  leastSpread: integer(0, 100_000),
  feeToKeep: integer(1, 50_000),
  leastDaysVacant: integer(0, 90),
  leastDaysOccupied: integer(0, 90),
});

const reportItem = fc.record({
  system: fc.constantFrom(...Object.keys(SYSTEMS)),
  cost: integer(0, 15_000),
  unseen: fc.boolean(),
});

const buyer = fc
  .record({ maxPrice: fc.option(price), maxRepairs: fc.option(repairs) })
  .map(buildBuyer);

/** A judging context for any valid deal, figures and standard. */
export const anyContext = fc
  .record({
    deal: fc
      .tuple(terms, fc.oneof(houseFacts, fc.constant(LAND)))
      .map(([dealTerms, facts]) => ({ ...dealTerms, ...facts })),
    figures: fc.record({ arv: fc.option(arv), repairs: fc.option(repairs) }),
    standard: fc.oneof(fc.constant(STANDARD), standard),
    reportItems: fc.uniqueArray(reportItem, {
      selector: ({ system }) => system,
    }),
    appetite: fc.option(fc.array(buyer)),
    isDuplicate: fc.boolean(),
  })
  .map(buildContext);
