import {
  mediaKey,
  mediaKeyField,
  mediaKeysIn,
  mediaKind,
  mediaOwner,
  mediaType,
  storedKeys,
} from "../../functions/domain/index.js";

const PHOTO_KEY = "photo/owner-1/abcd1234.jpg";
const FUNDS_KEY = "funds/owner-1/abcd1234.pdf";

test("a key encodes its kind, owner and type", () => {
  const key = mediaKey({
    kind: "funds",
    ownerId: "owner-1",
    random: "abcd1234",
    extension: "pdf",
  });
  expect([mediaKind(key), mediaOwner(key), mediaType(key)]).toEqual([
    "funds",
    "owner-1",
    "application/pdf",
  ]);
});

test.each([
  [PHOTO_KEY, true],
  ["funds/owner-1/abcd1234.jpg", false],
  ["photo/owner-1/abcd1234.pdf", false],
  ["photo/owner-1/abcd1234.thumb.jpg", false],
  [`${PHOTO_KEY}\n`, false],
])("%j is a valid photo key: %p", (key, expected) => {
  expect(mediaKeyField("photo").safeParse(key).success).toBe(expected);
});

test.each([
  [PHOTO_KEY, ["photo/owner-1/abcd1234.thumb.jpg", PHOTO_KEY]],
  [FUNDS_KEY, [FUNDS_KEY]],
])("%s is stored as %j", (key, expected) => {
  expect(storedKeys(key)).toEqual(expected);
});

test("mediaKeysIn finds nested keys", () => {
  expect(
    mediaKeysIn({
      photos: [{ key: PHOTO_KEY }],
      proof: FUNDS_KEY,
      name: "a.jpg",
    }),
  ).toEqual([PHOTO_KEY, FUNDS_KEY]);
});
