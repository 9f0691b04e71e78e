import { runMigrations } from "../../../scripts/migrations/runMigrations.js";
import { readFormat1Documents } from "../../support/format1.js";
import {
  createLiveDeal,
  createUser,
  getDocument,
  listDocuments,
  rejectDeal,
  resubmitDeal,
  submitDeal,
  writeDocuments,
} from "../../support/server/index.js";
import { createMany, startServer } from "../helpers.js";

let server, reviewer;

beforeEach(async () => {
  server = startServer();
  reviewer = await createUser(server, "reviewer");
});

const search = (text, after) =>
  server.callAction(reviewer, "reviews.search", { text, after });

const findAddresses = async (text) =>
  (await search(text)).deals.map(({ address }) => address);

function submitAt(address, overrides) {
  server.advanceClock(1_000);
  return submitDeal(server, { content: { address, ...overrides } });
}

describe("deals", () => {
  test("of any status match, the latest submission first", async () => {
    await createLiveDeal(server, { content: { address: "1 Elm St" } });
    await rejectDeal(server, await submitAt("2 Elmwood Ave"));
    await submitAt("3 Oak St");
    await submitAt("4 Old Elm Rd");

    expect(await findAddresses("ELM")).toEqual([
      "4 Old Elm Rd",
      "2 Elmwood Ave",
      "1 Elm St",
    ]);
  });

  test("must match every word", async () => {
    await submitAt("1 Elm St", { city: "Dayton", zip: "45402" });
    await submitAt("2 Elm St");

    expect(await findAddresses("elm, day 454")).toEqual(["1 Elm St"]);
  });

  test("match only their latest address", async () => {
    const rejected = await rejectDeal(server, await submitAt("1 Elm St"));
    server.advanceClock(1_000);
    await resubmitDeal(server, rejected, { content: { address: "1 Oak St" } });

    expect(await findAddresses("elm")).toEqual([]);
    expect(await findAddresses("columbus")).toEqual(["1 Oak St"]);
  });

  test("come in pages without gaps or repeats", async () => {
    const deals = await createMany(13, () => submitDeal(server));

    const firstPage = await search("alder");
    const secondPage = await search("alder", firstPage.next);

    const listIds = (list) => list.map(({ id }) => id).sort();
    expect(listIds([...firstPage.deals, ...secondPage.deals])).toEqual(
      listIds(deals),
    );
    expect(secondPage.next).toBeNull();
  });

  test("don't match punctuation alone", async () => {
    await submitDeal(server);

    expect(await findAddresses("#.")).toEqual([]);
  });
});

describe("wholesalers", () => {
  let wholesaler;
  const findIds = async (text) =>
    (await search(text)).wholesalers.map(({ id }) => id);

  beforeEach(async () => {
    wholesaler = await createUser(server, "wholesaler", { name: "Ana Ruiz" });
    await createUser(server, "buyer", { name: "Bo Ruiz" });
  });

  test.each(["rui", "(614) 555-0142"])(
    "match %j, and no other role does",
    async (text) => {
      expect(await findIds(text)).toEqual([wholesaler.uid]);
    },
  );

  test("leave no search terms after deletion", async () => {
    await server.callAction(wholesaler, "accounts.deleteAccount");

    const profile = await getDocument(server, `users/${wholesaler.uid}`);
    expect(JSON.stringify(profile)).not.toMatch(/ruiz|6145550142/i);
  });
});

describe("after migrating format 1", () => {
  beforeEach(async () => {
    await writeDocuments(server, readFormat1Documents());
    await runMigrations(server);
  });

  test("its deals and wholesalers are found", async () => {
    const deal = await getDocument(server, "deals/live");
    const owner = await getDocument(server, `users/${deal.wholesalerId}`);

    expect(await findAddresses(deal.address)).toEqual([deal.address]);
    expect((await search(owner.name)).wholesalers).toMatchObject([
      { id: owner.id },
    ]);
  });

  test("the queue row of a repriced live deal is a revision", async () => {
    expect(
      await listDocuments(server, "reviews", { isRevision: true }),
    ).toMatchObject([{ id: "revised", wholesalerId: "wes" }]);
  });
});
