import { diffContent } from "../../functions/domain/index.js";
import { buildComp, buildDeal, buildDocument, buildPhoto } from "./fixtures.js";

const before = buildDeal();
const getChanges = (overrides) =>
  diffContent(before, { ...buildDeal(), ...overrides });

test("equal content has no changes", () => {
  expect(getChanges({})).toMatchObject({ any: false, fields: [] });
});

test.each([
  [{ askingPrice: 109_750 }, "Asking price", "$135,000", "$109,750"],
  [{ repairEstimate: 0 }, "Repairs", "$25,000", "$0"],
  [{ contractPrice: null }, "Contract price", "$125,000", "None"],
  [
    { closingDate: "2027-03-01" },
    "Closing date",
    "Feb 12, 2027",
    "Mar 1, 2027",
  ],
  [{ occupancy: "occupied" }, "Occupancy", "Vacant", "Occupied"],
  [{ lat: null, lng: null }, "Pin", "40.01000, -82.97000", "None"],
])("%j shows its old and new values", (overrides, label, from, to) => {
  expect(getChanges(overrides).fields).toEqual([{ label, from, to }]);
});

test.each(
  Object.entries({
    address: "414 Alder Row",
    city: "Bexley",
    state: "IN",
    zip: "43212",
    lat: 40.02,
    lng: -82.9,
    propertyType: "condo",
    beds: 4,
    baths: 2,
    sqft: 1_500,
    yearBuilt: 1999,
    arvEstimate: 205_000,
    monthlyRent: 1_200,
    notes: "New roof.",
    accessNote: "Lockbox.",
    comps: [buildComp()],
  }),
)("editing %s alone is a change", (field, value) => {
  expect(getChanges({ [field]: value }).any).toBe(true);
});

describe("files", () => {
  const [cover, ...otherPhotos] = before.photos;

  test("a replaced photo is one added and one removed", () => {
    expect(
      getChanges({ photos: [buildPhoto(9), ...otherPhotos] }),
    ).toMatchObject({
      photosAdded: [buildPhoto(9)],
      photosRemoved: [cover],
      photosReordered: false,
      any: true,
    });
  });

  test("moving a photo is a reordering", () => {
    expect(getChanges({ photos: [...otherPhotos, cover] })).toMatchObject({
      photosRelabeled: [],
      photosReordered: true,
      any: true,
    });
  });

  test("a relabeled photo is listed with its new label", () => {
    const relabeled = { ...cover, shot: "back" };
    expect(getChanges({ photos: [relabeled, ...otherPhotos] })).toMatchObject({
      photosRelabeled: [relabeled],
      photosReordered: false,
      any: true,
    });
  });

  test("a replaced document is one added and one removed", () => {
    const documents = [buildDocument("bid")];
    expect(getChanges({ documents })).toMatchObject({
      documentsAdded: documents,
      documentsRemoved: before.documents,
      any: true,
    });
  });
});
