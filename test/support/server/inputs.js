import { mediaKey, NO_CRITERIA, SYSTEMS } from "@gablemark/domain";
import { createId } from "./testServer.js";

/** The position of the default deal: Columbus, Ohio, in America/New_York. */
export const DEAL_POSITION = { lat: 39.9612, lng: -82.9988 };

/** The totals of the default report. They give a price ceiling of $109,750. */
export const REVIEWER_FIGURES = { arv: 205_000, repairs: 44_000 };

const REPORT_ITEMS = [
  { system: "roof", rating: 2, cost: 12_000 },
  { system: "foundation", rating: 4, cost: 0 },
  { system: "hvac", rating: 1, cost: 9_000 },
  { system: "electrical", rating: 3, cost: 3_000 },
  { system: "plumbing", rating: 3, cost: 2_000 },
  { system: "water_heater", rating: 2, cost: 1_500 },
  { system: "windows", rating: 4, cost: 0 },
  { system: "interior", rating: 3, cost: 14_000 },
  { system: "exterior", rating: 3, cost: 2_500 },
];

/** `kind` is "photo", "paper" or "funds". No file is stored under the key. */
export const buildMediaKey = (owner, kind = "photo") =>
  mediaKey({
    kind,
    ownerId: owner.uid,
    random: createId("file"),
    extension: kind === "photo" ? "jpg" : "pdf",
  });

export const buildDealContent = (wholesaler, overrides = {}) => ({
  address: "418 Alder Street",
  city: "Columbus",
  state: "OH",
  zip: "43215",
  ...DEAL_POSITION,
  propertyType: "single_family",
  ...(overrides.propertyType !== "land" && {
    beds: 3,
    baths: 1.5,
    yearBuilt: 1962,
  }),
  sqft: 1_420,
  occupancy: "vacant",
  contractPrice: 125_000,
  askingPrice: 135_000,
  arvEstimate: 230_000,
  repairEstimate: 25_000,
  photos: ["front", "kitchen", "bathroom"].map((shot) => ({
    key: buildMediaKey(wholesaler),
    shot,
  })),
  ...overrides,
});

/** Every system that `items` leaves out is marked not applicable. */
export const buildReport = ({ items = REPORT_ITEMS, ...overrides } = {}) => ({
  items,
  notApplicable: Object.keys(SYSTEMS).filter(
    (system) => !items.some((item) => item.system === system),
  ),
  summary: "Sound structure. Needs a roof, a furnace and a full interior.",
  asIsValue: 140_000,
  assessedArv: REVIEWER_FIGURES.arv,
  basis: "visit",
  assessedOn: "2026-01-05",
  ...overrides,
});

export const buildAdvice = (overrides = {}) => ({
  text: "Please add photos of the roof and the electrical panel.",
  ...overrides,
});

/** Ten miles around the default deal, with no other limit. */
export const buildCriteria = (overrides = {}) => ({
  ...NO_CRITERIA,
  placeName: "Columbus, OH",
  centerLat: DEAL_POSITION.lat,
  centerLng: DEAL_POSITION.lng,
  radiusMiles: 10,
  ...overrides,
});

export const buildApplication = (buyer, overrides = {}) => ({
  fundsType: "cash",
  maxPurchase: 250_000,
  markets: [{ name: "Columbus, OH", ...DEAL_POSITION }],
  documents: [{ key: buildMediaKey(buyer, "funds"), name: "statement.pdf" }],
  ...overrides,
});

export const buildErrorReport = (overrides = {}) => ({
  operation: "render",
  name: "TypeError",
  code: null,
  frames: ["DealRow:1:52310"],
  platform: "ios",
  appVersion: "2.0.0",
  ...overrides,
});
