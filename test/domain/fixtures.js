import {
  BLANK_ADVICE_FORM,
  BLANK_REPORT_FORM,
  buildAdviceFormSchema,
  buildReviewContext,
  composeAdvice,
  dealContentSchema,
  editAdviceItems,
  readAdviceForm,
  standardFrom,
} from "../../functions/domain/index.js";

export const TODAY = "2027-01-12";
export const STANDARD = standardFrom(null);
export const REVIEWER_FIGURES = { arv: 205_000, repairs: 44_000 };
export const NO_FIGURES = { arv: null, repairs: null };

export const buildPhoto = (index, shot = null) => ({
  key: `photo/owner/photo-000${index}.jpg`,
  shot,
});

export const buildPhotos = (count) =>
  Array.from({ length: count }, (_, index) => buildPhoto(index));

export const buildDocument = (kind, index = 0) => ({
  key: `paper/owner/${kind}-0000${index}.pdf`,
  name: `${kind}.pdf`,
  kind,
});

export const buildComp = (overrides) => ({
  address: "88 Birch St",
  price: 210_000,
  sqft: 1_400,
  miles: 0.4,
  soldOn: "2026-11-20",
  ...overrides,
});

const KEY_SHOTS = ["front", "kitchen", "bathroom", "panel", "furnace", "roof"];

/** Raises no flag on its own figures, and is $25,250 over on REVIEWER_FIGURES. */
export const HOUSE = {
  address: "412 Alder Row",
  city: "Columbus",
  state: "OH",
  zip: "43211",
  lat: 40.01,
  lng: -82.97,
  propertyType: "single_family",
  beds: 3,
  baths: 1.5,
  sqft: 1_400,
  yearBuilt: 2001,
  occupancy: "vacant",
  askingPrice: 135_000,
  contractPrice: 125_000,
  arvEstimate: 230_000,
  repairEstimate: 25_000,
  closingDate: "2027-02-12",
  photos: KEY_SHOTS.map((shot, index) => buildPhoto(index, shot)),
  documents: [buildDocument("contract")],
};

export const LAND = {
  propertyType: "land",
  beds: 0,
  baths: 0,
  yearBuilt: null,
};

export const buildDeal = (overrides) =>
  dealContentSchema.parse({ ...HOUSE, ...overrides });

/** A ReviewContext. `deal` holds overrides for HOUSE. */
export const buildContext = ({ deal, ...overrides } = {}) =>
  buildReviewContext({
    deal: buildDeal(deal),
    reviewPolicy: STANDARD,
    today: TODAY,
    figures: REVIEWER_FIGURES,
    ...overrides,
  });

/** `systems` maps a system to the values that differ from `defaults`. */
export const buildReportForm = ({ systems = {}, defaults, ...fields }) => ({
  ...BLANK_REPORT_FORM,
  ...fields,
  systems: Object.fromEntries(
    Object.entries(BLANK_REPORT_FORM.systems).map(([system, blankValues]) => [
      system,
      { ...blankValues, ...defaults, ...systems[system] },
    ]),
  ),
});

/** An advice form that includes each reason of `editsByReason`, unless its edits say otherwise. */
export const buildAdviceForm = (editsByReason, fields) =>
  editAdviceItems(
    { ...BLANK_ADVICE_FORM, ...fields },
    Object.fromEntries(
      Object.entries(editsByReason).map(([reason, edits]) => [
        reason,
        { isIncluded: true, ...edits },
      ]),
    ),
  );

/** Returns { item, error } for `reason` with the reviewer's `edits`. */
export const draftReason = (reason, context, edits) =>
  readAdviceForm(buildAdviceForm({ [reason]: edits }), context).drafts.find(
    ({ item }) => item.reason === reason,
  );

/** Parses and freezes `form` into { advice, verdicts }, as the app and then the server do. */
export const sendAdvice = (form, context) =>
  composeAdvice(buildAdviceFormSchema(context).parse(form), context);

/** The timeline after the round of `context` is decided. `decision` has `advice` for a rejection. */
export function appendRound(context, decision) {
  const { earlierEvents, deal, today } = context;
  const round = earlierEvents.length / 2 + 1;
  const at = Date.parse(today);
  const action = decision.advice ? "reject" : "accept";
  return [
    { action, round, version: round * 2, at, ...decision },
    { action: "submit", round, version: round * 2 - 1, at, content: deal },
    ...earlierEvents,
  ];
}

/** One buyer's price limits, with a single saved search. */
export const buildBuyer = (limits) => [
  {
    minPrice: null,
    maxPrice: null,
    maxRepairs: null,
    minSpread: null,
    ...limits,
  },
];

/** The first error message at each dotted path, as a form shows them. Empty for valid `input`. */
export function getErrors(schema, input) {
  const errors = {};
  for (const { path, message } of schema.safeParse(input).error?.issues ?? []) {
    errors[path.join(".")] ??= message;
  }
  return errors;
}

export const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 300 };

/** Completes one system of a report form. */
export const SOUND_SYSTEM = { rating: 4, cost: "0" };
