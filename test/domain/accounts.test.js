import {
  applicationFormSchema,
  codeSchema,
  emailSchema,
  isApprovedBuyer,
  readPhone,
  registrationSchema,
  wantsNotice,
} from "../../functions/domain/index.js";
import { getErrors } from "./fixtures.js";

describe("readPhone", () => {
  test.each([
    "6145550142",
    "(614) 555-0142",
    "614.555.0142",
    "1-614-555-0142",
    "+1 (614) 555‑0142",
    "614–555–0142",
    "tel:+16145550142",
    "\u202a+1 614 555 0142\u202c",
  ])("normalizes %j", (text) => {
    expect(readPhone(text)).toEqual({ value: "+16145550142" });
  });

  test.each([
    ["555-0142", /10-digit/],
    ["614 555 01423", /10-digit/],
    ["+44 20 7946 0958", /US phone/],
    ["+61 4555 0142", /US phone/],
    ["614-055-0142", /first six digits/],
    ["614-155-0142", /first six digits/],
    ["999-555-0142", /first six digits/],
    ["614-555-0142 x12", /extension/],
    ["614-555-0142, ext. 12", /extension/],
    ["614-555-0142 extension 12", /extension/],
  ])("%j gives a message matching %p", (text, cause) => {
    expect(readPhone(text)).toEqual({
      validationError: expect.stringMatching(cause),
    });
  });
});

describe("emailSchema", () => {
  test.each([
    " Pat@Example.COM\n",
    "pat@example.com\u00a0",
    "\u202apat@example.com\u202c",
    "pat@example.com\u200b",
  ])("normalizes %j", (email) => {
    expect(emailSchema.parse({ email })).toEqual({ email: "pat@example.com" });
  });

  test.each([
    "o'neil+deals@example.com",
    "j&m.homes@example.com",
    "deals=ohio@example.com",
    "cash$buyer#1@example.com",
  ])("accepts %j", (email) => {
    expect(emailSchema.parse({ email })).toEqual({ email });
  });

  test("straightens a curly apostrophe", () => {
    expect(emailSchema.parse({ email: "O’Neil@example.com" })).toEqual({
      email: "o'neil@example.com",
    });
  });

  test.each([
    ["blank text", ""],
    ["no top-level domain", "pat@example"],
    ["an inner space", "pat lee@example.com"],
    ["a quoted name", '"pat,sam"@example.com'],
    ["two periods in a row", "pat..lee@example.com"],
    ["two addresses", "pat@example.com, sam@example.com"],
    ["a line break", "pat@example.com\r\nBcc: sam@example.com"],
    ["255 characters", `${"a".repeat(243)}@example.com`],
  ])("refuses %s", (_, email) => {
    expect(getErrors(emailSchema, { email }).email).toMatch(
      /one email address/,
    );
  });
});

test.each([
  ["012345", true],
  ["12345", false],
  ["1234567", false],
  ["12345a", false],
  [123456, false],
])("the sign-in code %p is valid: %p", (code, expected) => {
  expect(codeSchema.safeParse({ email: "pat@example.com", code }).success).toBe(
    expected,
  );
});

describe("registrationSchema", () => {
  const registration = {
    name: " Pat\n Lee ",
    phone: "614 555 0142",
    role: "buyer",
  };

  test("normalizes the name and phone", () => {
    expect(registrationSchema.parse(registration)).toEqual({
      name: "Pat Lee",
      phone: "+16145550142",
      role: "buyer",
    });
  });

  test.each([
    ["role", "reviewer"],
    ["name", " "],
    ["name", "\u200d"],
    ["name", "\u3164"],
    ["name", "\u2800"],
    ["name", "."],
    ["phone", ""],
  ])("refuses %s %j", (field, value) => {
    expect(
      getErrors(registrationSchema, { ...registration, [field]: value }),
    ).toHaveProperty(field);
  });
});

test("a blank application names every missing field", () => {
  expect(
    getErrors(applicationFormSchema, {
      fundsType: null,
      maxPurchase: "",
      markets: [],
      documents: [],
    }),
  ).toEqual({
    fundsType: "Choose how you’ll pay.",
    maxPurchase: "Enter the most you can spend.",
    markets: "Add at least one market.",
    documents: "Add your proof of funds.",
  });
});

test.each([
  [{}, true],
  [{ buyerStatus: "pending" }, false],
  [{ buyerStatus: "denied" }, false],
  [{ role: "wholesaler" }, false],
  [{ deletedAt: 1 }, false],
  [{ suspendedAt: 1 }, false],
])("isApprovedBuyer with %j is %p", (overrides, expected) => {
  expect(
    isApprovedBuyer({ role: "buyer", buyerStatus: "approved", ...overrides }),
  ).toBe(expected);
});

test.each([
  ["push", "new_match", false],
  ["email", "new_match", true],
  ["push", "showing_booked", true],
])(
  "with new_match pushes muted, %s for %s is %p",
  (channel, kind, expected) => {
    const user = {
      notificationSettings: { muted: { push: ["new_match"], email: [] } },
    };
    expect(wantsNotice(user, channel, kind)).toBe(expected);
  },
);
