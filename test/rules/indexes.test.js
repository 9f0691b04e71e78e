import fs from "node:fs";
import { findMissingIndexes } from "../support/stack/missingIndexes.js";

const { indexes: declared } = JSON.parse(
  fs.readFileSync("firestore.indexes.json", "utf8"),
);

/** An index as the emulator reports it. `orders` maps field paths to directions. */
const buildUsedIndex = (collection, orders) => ({
  name: `projects/demo/databases/(default)/collectionGroups/${collection}/indexes/_`,
  queryScope: "COLLECTION",
  fields: Object.entries({ ...orders, __name__: "ASCENDING" }).map(
    ([fieldPath, order]) => ({ fieldPath, order }),
  ),
});

const findMissing = (orders) =>
  findMissingIndexes({
    used: [buildUsedIndex("notifications", orders)],
    declared,
  }).map((json) => JSON.parse(json));

test("a declared index is not reported", () => {
  expect(findMissing({ userId: "ASCENDING", sentAt: "DESCENDING" })).toEqual(
    [],
  );
});

test("a query with only equality filters is not reported", () => {
  expect(findMissing({ kind: "ASCENDING", userId: "ASCENDING" })).toEqual([]);
});

test("an index declared in the other direction is reported in the file's format", () => {
  expect(findMissing({ userId: "ASCENDING", sentAt: "ASCENDING" })).toEqual([
    {
      collectionGroup: "notifications",
      queryScope: "COLLECTION",
      fields: [
        { fieldPath: "userId", order: "ASCENDING" },
        { fieldPath: "sentAt", order: "ASCENDING" },
      ],
    },
  ]);
});
