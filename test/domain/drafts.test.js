import {
  BLANK_DEAL_FORM,
  buildUnsentEditMessages,
  describeUnsentEdits,
  messageFormSchema,
} from "@gablemark/domain";

const PHOTO = { key: "photo/wes/12345678.jpg", shot: null };
const SUBMITTED = {
  ...BLANK_DEAL_FORM,
  askingPrice: "135,000",
  photos: [PHOTO],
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
  [{ photos: [] }, "Removed 1 photo"],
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
