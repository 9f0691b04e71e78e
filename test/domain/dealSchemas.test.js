import {
  BLANK_DEAL_FORM,
  compFormSchema,
  dealContentSchema,
  dealFormSchema,
  dealToForm,
  photosOf,
  getPublicFields,
  readDealForm,
  repricingFormSchema,
  revisionFormSchema,
} from "../../functions/domain/index.js";
import {
  buildComp,
  buildDeal,
  buildDocument,
  buildPhoto,
  buildPhotos,
  getErrors,
  HOUSE,
  LAND,
  TODAY,
} from "./fixtures.js";

const buildForm = (overrides) => ({ ...dealToForm(buildDeal()), ...overrides });
const parseForm = (values) =>
  dealFormSchema(values, TODAY).parse(values).content;

function getFormErrors(overrides) {
  const values = buildForm(overrides);
  return getErrors(dealFormSchema(values, TODAY), values);
}

const isValidContent = (overrides) =>
  dealContentSchema.safeParse({ ...HOUSE, ...overrides }).success;

describe.each([
  ["askingPrice", [1_000, 50_000_000], [999, 50_000_001, 1_000.5]],
  ["beds", [0, 50], [-1, 51, 2.5]],
  ["baths", [0, 0.5, 50], [-0.5, 50.5, 2.25]],
  ["sqft", [100, 100_000], [99, 100_001, 1_400.5]],
  ["yearBuilt", [1800, 2027], [1799, 68, 1968.5]],
  ["arvEstimate", [1_000, 100_000_000], [999, 100_000_001]],
  ["repairEstimate", [0, 50_000_000], [-1, 50_000_001]],
  ["contractPrice", [1, 50_000_000], [0, 50_000_001]],
  ["monthlyRent", [1, 1_000_000], [0, 1_000_001]],
])("bounds of %s", (field, validValues, invalidValues) => {
  test.each(validValues)("the server and form accept %p", (value) => {
    expect(isValidContent({ [field]: value })).toBe(true);
    expect(parseForm(buildForm({ [field]: String(value) }))[field]).toBe(value);
  });

  test.each(invalidValues)("the server and form refuse %p", (value) => {
    expect(isValidContent({ [field]: value })).toBe(false);
    expect(Object.keys(getFormErrors({ [field]: String(value) }))).toEqual([
      field,
    ]);
  });
});

describe("dealContentSchema", () => {
  test.each([
    [2, false],
    [3, true],
    [30, true],
    [31, false],
  ])("%i photos are valid: %p", (count, expected) => {
    expect(isValidContent({ photos: buildPhotos(count) })).toBe(expected);
  });

  test.each([
    [5, true],
    [6, false],
  ])("%i comps are valid: %p", (count, expected) => {
    expect(isValidContent({ comps: Array(count).fill(buildComp()) })).toBe(
      expected,
    );
  });

  test.each([
    [5, true],
    [6, false],
  ])("%i documents are valid: %p", (length, expected) => {
    const documents = Array.from({ length }, (_, index) =>
      buildDocument("bid", index),
    );
    expect(isValidContent({ documents })).toBe(expected);
  });

  test.each([
    ["an unknown key", { status: "live" }],
    ["a numeric string", { askingPrice: "135000" }],
    ["NaN", { lat: NaN }],
    ["a latitude above 90", { lat: 91 }],
    ["an unknown property type", { propertyType: "castle" }],
    ["a nonexistent date", { closingDate: "2027-02-30" }],
    ["a house without a year built", { yearBuilt: null }],
    ["a repeated photo", { photos: [...buildPhotos(2), buildPhoto(0)] }],
    [
      "a document as a photo",
      { photos: [...buildPhotos(2), { key: buildDocument("bid").key }] },
    ],
    [
      "a relative path as a key",
      { photos: [...buildPhotos(2), { key: "photo/../12345678.jpg" }] },
    ],
  ])("refuses %s", (_, overrides) => {
    expect(isValidContent(overrides)).toBe(false);
  });

  test("the optional fields can be omitted", () => {
    const { contractPrice, closingDate, documents, ...required } = HOUSE;
    expect(dealContentSchema.parse(required)).toMatchObject({
      contractPrice: null,
      closingDate: null,
      documents: [],
      comps: [],
    });
  });

  test("an address is stored on one line", () => {
    expect(buildDeal({ address: " 412\r\nAlder\u0000 Row " }).address).toBe(
      "412 Alder Row",
    );
  });
});

describe("dealFormSchema", () => {
  test.each([
    ["a house", {}],
    ["land", LAND],
  ])("%s round-trips through the form", (_, overrides) => {
    const deal = buildDeal({ ...overrides, comps: [buildComp()] });
    expect(parseForm(dealToForm(deal))).toEqual(deal);
  });

  test("informally typed values give the same content", () => {
    const values = buildForm({
      askingPrice: "$135k",
      sqft: "1,400 sq ft",
      beds: "3 bd",
      baths: "1½",
      state: " oh",
      zip: "43211-0412",
    });
    expect(parseForm(values)).toEqual(buildDeal());
  });

  test.each([
    ["photos", "Add at least 3 photos.", buildPhotos(2)],
    ["baths", "Baths go in steps of 0.5. Enter 2 or 2.5.", "2.25"],
    ["askingPrice", "Use whole dollars, without cents.", "135,000.50"],
    ["yearBuilt", "The year built can’t be in the future.", "2028"],
    [
      "closingDate",
      "This closing date has passed. Choose today or later.",
      "2027-01-11",
    ],
    [
      "comps",
      "A comp can’t have sold in the future.",
      [buildComp({ soldOn: "2027-01-13" })],
    ],
    ["notes", "Keep this to 2,000 characters or fewer.", "a".repeat(2_001)],
  ])("%s can fail with %j", (field, expected, value) => {
    expect(getFormErrors({ [field]: value })).toEqual({ [field]: expected });
  });

  test("a deal may close today", () => {
    expect(getFormErrors({ closingDate: TODAY })).toEqual({});
  });

  test("a blank form has an instruction for each required field", () => {
    const requiredFields =
      "address city state zip lat lng propertyType beds baths sqft yearBuilt occupancy askingPrice arvEstimate repairEstimate photos".split(
        " ",
      );
    const instruction = expect.stringMatching(/^(Enter|Choose|Use|Add) /);
    expect(getFormErrors(BLANK_DEAL_FORM)).toEqual(
      Object.fromEntries(requiredFields.map((field) => [field, instruction])),
    );
  });

  test("readDealForm returns null only for blank and invalid fields", () => {
    const values = buildForm({
      askingPrice: "12,50",
      sqft: "",
      repairEstimate: "0",
    });
    expect(readDealForm(values)).toEqual({
      ...buildDeal(),
      askingPrice: null,
      sqft: null,
      repairEstimate: 0,
    });
  });
});

describe("land", () => {
  test("the form ignores what was typed for a house", () => {
    const values = buildForm({
      propertyType: "land",
      baths: "2.25",
      monthlyRent: "900",
    });
    expect(parseForm(values)).toEqual(buildDeal(LAND));
  });

  test("the server stores omitted beds as 0", () => {
    const { beds, baths, yearBuilt, ...lot } = HOUSE;
    expect(
      dealContentSchema.parse({ ...lot, propertyType: "land" }),
    ).toMatchObject(LAND);
  });

  test.each([{ beds: 1 }, { baths: 1 }, { yearBuilt: 1990 }])(
    "the server refuses %j",
    (overrides) => {
      expect(isValidContent({ ...LAND, ...overrides })).toBe(false);
    },
  );
});

describe("getPublicFields", () => {
  test.each(["contractPrice", "accessNote", "comps", "documents"])(
    "omits %s",
    (field) => {
      expect(getPublicFields(buildDeal())).not.toHaveProperty(field);
    },
  );

  test("keeps the photos' order and labels", () => {
    expect(photosOf(getPublicFields(buildDeal()))).toEqual(HOUSE.photos);
  });
});

test("compFormSchema reads typed values", () => {
  const values = buildComp({ price: "210k", sqft: "1,400 sf", miles: ".4 mi" });
  expect(compFormSchema.parse(values)).toEqual(buildComp());
});

test.each([
  ["135k", "vacant", false],
  ["130k", "vacant", true],
  ["135k", "occupied", true],
])(
  "revising a live deal to %s and %s is valid: %p",
  (askingPrice, occupancy, expected) => {
    expect(
      revisionFormSchema(HOUSE).safeParse({ askingPrice, occupancy }).success,
    ).toBe(expected);
  },
);

describe("repricingFormSchema", () => {
  const getRepricingErrors = (needsSeller, contractPrice) =>
    getErrors(repricingFormSchema(needsSeller), {
      askingPrice: "109,750",
      contractPrice,
    });

  test.each([
    ["", /seller has agreed/],
    ["109,750", /no fee/],
    ["125k", /no fee/],
    ["104.750", /period/],
  ])("refuses the seller's price %j", (contractPrice, cause) => {
    expect(getRepricingErrors(true, contractPrice).contractPrice).toMatch(
      cause,
    );
  });

  test.each([
    [true, "104,750"],
    [false, ""],
  ])("with needsSeller %p accepts %j", (needsSeller, contractPrice) => {
    expect(getRepricingErrors(needsSeller, contractPrice)).toEqual({});
  });
});
