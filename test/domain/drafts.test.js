import { BLANK_DEAL_FORM, describeUnsentEdits } from "@gablemark/domain";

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
