import {
  BLANK_DEAL_FORM,
  buildUnsentEditMessages,
  describeUnsentEdits,
  messageFormSchema,
} from "@gablemark/domain";

const PHOTO = { key: "photo/wes/12345678.jpg", shot: null };
const SECOND_PHOTO = { key: "photo/wes/23456789.jpg", shot: null };
const COMP = {
  address: "9 Birch St",
  price: 210_000,
  sqft: 1400,
  miles: 0.4,
  soldOn: "2026-12-01",
};
const SUBMITTED = {
  ...BLANK_DEAL_FORM,
  askingPrice: "135,000",
  photos: [PHOTO, SECOND_PHOTO],
  comps: [COMP],
};

const describeEdits = (fields) =>
  describeUnsentEdits(SUBMITTED, { ...SUBMITTED, ...fields });

test("another spelling of the submitted value is no edit", () => {
  expect(describeEdits({ askingPrice: "135k" })).toBeNull();
});

test("a pin that only follows the ZIP code is no edit", () => {
  expect(describeEdits({ lat: 40, lng: -83 })).toBeNull();
});

test.each([
  [{ askingPrice: "129k" }, "Asking price: $129,000"],
  [{ askingPrice: "ask the seller" }, "Asking price: ask the seller"],
  [{ photos: [PHOTO] }, "Removed 1 photo"],
  [{ photos: [SECOND_PHOTO, PHOTO] }, "Reordered the photos"],
  [{ photos: [{ ...PHOTO, shot: "roof" }, SECOND_PHOTO] }, "Relabeled 1 photo"],
  [
    { comps: [] },
    "Removed comp: 9 Birch St ($210,000, 1,400 sq ft, 0.4 mi, Dec 1, 2026)",
  ],
  [
    { comps: [COMP, { ...COMP, address: "4 Ash St" }] },
    "Added comp: 4 Ash St ($210,000, 1,400 sq ft, 0.4 mi, Dec 1, 2026)",
  ],
  [
    { replies: { price: { text: "The seller won’t move." } } },
    "Reply to the advice: The seller won’t move.",
  ],
])("%j is described as %j", (fields, line) => {
  expect(describeEdits(fields).lines).toEqual([line]);
});

test("only added photos are listed", () => {
  const addedPhoto = { key: "photo/wes/87654321.jpg", shot: null };
  expect(describeEdits({ photos: [PHOTO, addedPhoto] }).photos).toEqual([
    addedPhoto,
  ]);
});

describe("edits that exceed one message", () => {
  const lines = [`Notes: ${"new roof ".repeat(300)}`, "x".repeat(2500)];
  const photos = Array.from({ length: 30 }, (_, index) => ({
    key: `photo/wes/1234567-${index}.jpg`,
  }));
  const messages = buildUnsentEditMessages({ lines, photos, documents: [] });

  test("are split into valid messages", () => {
    const isInvalid = (message) =>
      !messageFormSchema.safeParse(message).success;
    expect(messages.filter(isInvalid)).toEqual([]);
  });

  test("keep all of their text", () => {
    const joinWithoutSpaces = (texts) => texts.join("").replace(/\s/g, "");
    expect(joinWithoutSpaces(messages.map(({ text }) => text))).toBe(
      joinWithoutSpaces(lines),
    );
  });

  test("keep all of their photos", () => {
    expect(messages.flatMap(({ photoKeys }) => photoKeys)).toHaveLength(30);
  });
});
