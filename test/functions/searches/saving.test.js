import {
  buildCriteria,
  buildStoredSearch,
  createApprovedBuyer,
  getDocument,
  listDocuments,
  saveSearch,
  writeDocuments,
} from "../../support/server/index.js";
import {
  expectActionError,
  getOutcomes,
  NOW,
  startServer,
} from "../helpers.js";

let server, buyer;

beforeEach(async () => {
  server = startServer();
  buyer = await createApprovedBuyer(server);
});

const seedSearches = (count) =>
  writeDocuments(
    server,
    Array.from({ length: count }, (_, index) => [
      `savedCriteria/search-${index}`,
      buildStoredSearch(buyer.uid, buildCriteria()),
    ]),
  );

const editSearch = (user, searchId) =>
  server.callAction(user, "searches.save", {
    searchId,
    label: "Wider",
    notify: false,
    criteria: buildCriteria({ radiusMiles: 50 }),
  });

test("a search is stored with its owner and bounding box", async () => {
  const id = await saveSearch(server, buyer, { label: "Downtown" });

  expect(await getDocument(server, `savedCriteria/${id}`)).toEqual({
    ...buildStoredSearch(buyer.uid, buildCriteria()),
    id,
    label: "Downtown",
    createdAt: NOW,
    south: expect.closeTo(39.816),
    north: expect.closeTo(40.106),
    west: expect.closeTo(-83.188),
    east: expect.closeTo(-82.81),
  });
});

test("a 21st search is refused", async () => {
  await seedSearches(20);

  await expectActionError(saveSearch(server, buyer), "search_limit");
});

test("of two saves racing to be the 20th, one is refused", async () => {
  await seedSearches(19);

  const outcomes = await getOutcomes([
    saveSearch(server, buyer),
    saveSearch(server, buyer),
  ]);

  expect(outcomes.sort()).toEqual(["ok", "search_limit"]);
});

test("a search can be edited at the limit", async () => {
  await seedSearches(20);

  await editSearch(buyer, "search-0");

  expect(
    await listDocuments(server, "savedCriteria", { label: "Wider" }),
  ).toMatchObject([{ id: "search-0", radiusMiles: 50, notify: false }]);
});

test("another buyer's search can't be edited", async () => {
  await seedSearches(1);

  await expectActionError(
    editSearch(await createApprovedBuyer(server), "search-0"),
    "not_found",
  );
});
