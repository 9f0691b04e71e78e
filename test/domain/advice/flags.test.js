import { listFlags } from "../../../functions/domain/index.js";
import {
  buildComp,
  buildContext,
  buildDocument,
  buildPhotos,
  buildReportForm,
  HOUSE,
  LAND,
  NO_FIGURES,
  REVIEWER_FIGURES,
} from "../fixtures.js";

const getFlags = (overrides) =>
  listFlags(buildContext({ figures: NO_FIGURES, ...overrides }));
const getFlagText = (reason, overrides) =>
  getFlags(overrides).find((flag) => flag.reason === reason)?.text;

const compareArv = (arvEstimate, arv) => ({
  deal: { arvEstimate },
  figures: { arv, repairs: null },
});
const compareRepairs = (repairEstimate, repairs) => ({
  deal: { repairEstimate },
  figures: { arv: null, repairs },
});
const markUnseen = (...systems) => ({
  report: buildReportForm({
    systems: Object.fromEntries(
      systems.map((system) => [system, { unseen: true }]),
    ),
  }),
});
const setClosing = (closingDate, occupancy = "vacant") => ({
  deal: { closingDate, occupancy },
});

const USABLE_COMPS = [1, 2, 3].map((number) =>
  buildComp({ address: `${number} Birch St` }),
);
const DISTANT_COMP = buildComp({ miles: 3 });

test("a sound deal has no flags", () => {
  expect(getFlags()).toEqual([]);
});

test.each([
  [
    "price",
    "Asking is $25,250 over what buyers can pay",
    { figures: REVIEWER_FIGURES },
  ],
  [
    "price",
    "Asking is $1 over what buyers can pay",
    { deal: { askingPrice: 147_501 } },
  ],
  [
    "price",
    "No asking price works on these figures",
    { deal: { repairEstimate: 200_000 } },
  ],
  [
    "arv",
    "After-repair value is $20,001 above ours",
    compareArv(220_001, 200_000),
  ],
  [
    "arv",
    "1 of 2 comps can’t be used",
    { deal: { comps: [buildComp(), DISTANT_COMP] } },
  ],
  [
    "arv",
    "After-repair value is $296,000 above what its own comps point to",
    { deal: { arvEstimate: 506_000, comps: USABLE_COMPS } },
  ],
  [
    "arv",
    "After-repair value is $21,000 above the top of our range",
    { estimate: { high: 209_000 } },
  ],
  [
    null,
    "After-repair value is $21,000 above the top of our range",
    { estimate: { high: 209_000 }, figures: { arv: 230_000, repairs: null } },
  ],
  [
    null,
    "Asking $135,000 on a $140,000 contract loses $5,000",
    { deal: { contractPrice: 140_000 } },
  ],
  ["repairs", "Repairs are $10,001 under ours", compareRepairs(39_999, 50_000)],
  ["repairs", "Repairs are $5,001 under ours", compareRepairs(0, 5_001)],
  [
    "photos",
    "No photo of the furnace or roof",
    { deal: { photos: HOUSE.photos.slice(0, 4) } },
  ],
  [
    "photos",
    "No photo is labeled front",
    { deal: { ...LAND, photos: buildPhotos(3) } },
  ],
  [
    "risk",
    "Nobody has seen the roof, foundation or sewer line",
    markUnseen("foundation", "roof", "plumbing"),
  ],
  ["facts", "140 sq ft is small for 3 bedrooms", { deal: { sqft: 140 } }],
  ["facts", "14,000 sq ft is large for 3 bedrooms", { deal: { sqft: 14_000 } }],
  ["facts", "No bedrooms are listed", { deal: { beds: 0 } }],
  ["facts", "No bathrooms are listed", { deal: { baths: 0 } }],
  ["facts", "15 bathrooms is a lot for 3 bedrooms", { deal: { baths: 15 } }],
  ["facts", "Few homes date from 1801", { deal: { yearBuilt: 1801 } }],
  [
    "contract",
    "No purchase contract is attached",
    { deal: { documents: [buildDocument("bid")] } },
  ],
  ["duplicate", "Another active deal has this address", { isDuplicate: true }],
  ["time", "Closes in 6 days", setClosing("2027-01-18")],
  ["time", "Closes in 9 days", setClosing("2027-01-21", "occupied")],
  ["time", "Closes today", setClosing("2027-01-12")],
  ["time", "Closing date has passed", setClosing("2027-01-11")],
  [
    "access",
    "Occupied, with no note on access",
    { deal: { occupancy: "occupied" } },
  ],
  [
    "market",
    "No buyer is looking for this at any price",
    { demand: { existsAtAnyPrice: false } },
  ],
])("%s is suggested with %j", (reason, expected, overrides) => {
  expect(getFlagText(reason, overrides)).toBe(expected);
});

test.each([
  ["price", "at the target", { deal: { askingPrice: 147_500 } }],
  ["arv", "exactly 10% above", compareArv(220_000, 200_000)],
  ["arv", "below the reviewer's", compareArv(150_000, 200_000)],
  [
    "arv",
    "with three usable comps",
    { deal: { comps: [...USABLE_COMPS, DISTANT_COMP] } },
  ],
  ["arv", "within 10% of our range", { estimate: { high: 210_000 } }],
  ["repairs", "exactly 20% short", compareRepairs(40_000, 50_000)],
  ["repairs", "exactly $5,000 short", compareRepairs(0, 5_000)],
  [
    "photos",
    "for a condo's roof",
    { deal: { propertyType: "condo", photos: HOUSE.photos.slice(0, 5) } },
  ],
  ["risk", "for unseen windows", markUnseen("windows")],
  ["facts", "for land", { deal: LAND }],
  [
    "facts",
    "for a studio condo",
    { deal: { propertyType: "condo", beds: 0, sqft: 450 } },
  ],
  ["time", "with 7 days when vacant", setClosing("2027-01-19")],
  ["time", "with 10 days when occupied", setClosing("2027-01-22", "occupied")],
  ["time", "without a closing date", setClosing(null)],
  [
    "access",
    "with a note",
    { deal: { occupancy: "occupied", accessNote: "Saturdays." } },
  ],
  ["market", "with too few saved searches", { demand: null }],
  [
    "market",
    "with demand at a lower price",
    { demand: { existsAtAnyPrice: true } },
  ],
])("%s is not suggested %s", (reason, _, overrides) => {
  expect(getFlagText(reason, overrides)).toBeUndefined();
});

test.each([
  [1949, ["lead paint", "knob-and-tube wiring"]],
  [1950, ["lead paint"]],
  [1963, ["lead paint"]],
  [1964, ["lead paint", "aluminum wiring"]],
  [1976, ["lead paint", "aluminum wiring"]],
  [1977, ["lead paint"]],
  [1978, ["polybutylene pipe"]],
  [1997, ["polybutylene pipe"]],
  [1998, []],
])("a house built in %i prompts for %j", (yearBuilt, hazards) => {
  expect(getFlags({ deal: { yearBuilt } })).toEqual(
    hazards.map((hazard) => ({
      reason: null,
      severity: 0,
      text: `Built ${yearBuilt}: ask about ${hazard}`,
    })),
  );
});

test("the most serious flag comes first", () => {
  const flags = getFlags({
    deal: { documents: [], yearBuilt: 1960 },
    isDuplicate: true,
  });

  expect(flags.map(({ reason }) => reason)).toEqual([
    "duplicate",
    "contract",
    null,
  ]);
});

test("land has no year-built prompts", () => {
  expect(getFlags({ deal: LAND })).toEqual([]);
});
