import { Query } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import { storedKeys } from "@gablemark/domain";
import {
  removeScheduledFiles,
  scheduleFileRemoval,
} from "../../../functions/accounts/fileRemoval.js";
import { followUpDealEvent } from "../../../functions/deals/followUp.js";
import { runScheduledJobs } from "../../../functions/housekeeping.js";
import {
  buildMediaKey,
  createLiveDeal,
  createPendingBuyer,
  createUser,
  getDeal,
  getDocument,
  getReviewer,
  submitDeal,
  writeDocuments,
} from "../../support/server/index.js";
import { getLastEvent, startServer } from "../helpers.js";

jest.mock("firebase-functions/logger");

let server, wholesaler;

beforeEach(async () => {
  logError.mockClear();
  server = startServer();
  wholesaler = await createUser(server, "wholesaler");
});

afterEach(() => jest.restoreAllMocks());

const deleteAccount = (user) =>
  server.callAction(user, "accounts.deleteAccount", {
    confirmsLastReviewer: true,
  });

const listRemovedKeys = () => server.mediaStore.calls.toSorted();

const listStoredKeys = (keys) => keys.flatMap(storedKeys).sort();

/** Saves `count` drafts with one document each. Returns the documents' keys. */
async function saveDrafts(count) {
  const keys = Array.from({ length: count }, () =>
    buildMediaKey(wholesaler, "paper"),
  );
  await writeDocuments(
    server,
    keys.map((key, index) => [
      `users/${wholesaler.uid}/dealDrafts/draft-${index}`,
      { values: JSON.stringify({ key }) },
    ]),
  );
  return keys;
}

describe("a deletion on a server without a MediaStore", () => {
  let mediaStore, documentKeys;

  beforeEach(async () => {
    const buyer = await createPendingBuyer(server);
    const path = `buyerQualifications/${buyer.uid}`;
    ({ documentKeys } = await getDocument(server, path));
    ({ mediaStore } = server);
    server.mediaStore = null;
    await deleteAccount(buyer);
    logError.mockClear();
  });

  test("logs an error at each housekeeping run", async () => {
    await runScheduledJobs(server);

    expect(logError.mock.calls).toMatchObject([
      ["Files of deleted accounts remain", { fileCount: 1 }],
    ]);
  });

  test("removes the funds documents once there is one", async () => {
    server.mediaStore = mediaStore;

    await runScheduledJobs(server);

    expect(listRemovedKeys()).toEqual(documentKeys);
    expect(logError).not.toHaveBeenCalled();
  });
});

test("three runs that each fail after 20 files remove all 60, once each", async () => {
  const keys = await saveDrafts(60);
  const { calls } = server.mediaStore;
  let maxRemovalCount = 20;
  server.mediaStore.remove = async (key) => {
    if (calls.length === maxRemovalCount) throw new Error("Unavailable");
    calls.push(key);
  };

  await deleteAccount(wholesaler);
  for (maxRemovalCount of [40, 60]) await runScheduledJobs(server);

  expect(listRemovedKeys()).toEqual(listStoredKeys(keys));
});

test("a removal that never settles does not block the others", async () => {
  const keys = Array.from({ length: 25 }, () =>
    buildMediaKey(wholesaler, "paper"),
  );
  const [stalledKey, ...otherKeys] = keys.sort();
  server.mediaStore.remove = async (key) => {
    if (key === stalledKey) await new Promise(() => {});
    server.mediaStore.calls.push(key);
  };
  await scheduleFileRemoval(server, keys);

  await removeScheduledFiles(server, { timeoutMs: 50 });

  expect(listRemovedKeys()).toEqual(otherKeys);
});

test("400 drafts are erased with at most 20 documents in memory", async () => {
  const keys = await saveDrafts(400);
  const getQuery = jest.spyOn(Query.prototype, "get");

  await deleteAccount(wholesaler);

  const pages = await Promise.all(
    getQuery.mock.results.map(({ value }) => value),
  );
  expect(Math.max(...pages.map(({ size }) => size))).toBe(20);
  expect(listRemovedKeys()).toEqual(listStoredKeys(keys));
});

describe("a wholesaler's photos", () => {
  async function createDealAfter(actions) {
    const deal = await createLiveDeal(server, { wholesaler });
    for (const action of actions) {
      await server.callAction(getReviewer(deal), `deals.${action}`, {
        dealId: deal.id,
      });
    }
    return deal;
  }

  test("are removed from a live deal", async () => {
    const deal = await createDealAfter([]);

    await deleteAccount(wholesaler);

    expect(listRemovedKeys()).toEqual(listStoredKeys(deal.photoKeys));
    expect((await getDeal(server, deal)).photoKeys).toEqual([]);
  });

  test.each([[["markUnderContract"]], [["markUnderContract", "markSold"]]])(
    "stay on a deal after %j",
    async (moves) => {
      const deal = await createDealAfter(moves);

      await deleteAccount(wholesaler);

      expect(listRemovedKeys()).toEqual([]);
      expect((await getDeal(server, deal)).photoKeys).toEqual(deal.photoKeys);
    },
  );

  test("are removed when the contract later falls through", async () => {
    const deal = await createDealAfter(["markUnderContract"]);
    await deleteAccount(wholesaler);

    await server.callAction(getReviewer(deal), "deals.markFellThrough", {
      dealId: deal.id,
      explanation: "The lender pulled out.",
    });
    await followUpDealEvent(server, deal.id, await getLastEvent(server, deal));
    await runScheduledJobs(server);

    expect(listRemovedKeys()).toEqual(listStoredKeys(deal.photoKeys));
  });

  test("stay when a copy of a sold deal uses them too", async () => {
    const deal = await createDealAfter(["markUnderContract", "markSold"]);
    const photos = deal.photoKeys.map((key) => ({ key }));
    await submitDeal(server, { wholesaler, content: { photos } });

    await deleteAccount(wholesaler);

    expect(listRemovedKeys()).toEqual([]);
  });
});

test("a reviewer's unpublished photo is removed, unless a colleague copied it", async () => {
  const reviewer = await createUser(server, "reviewer");
  const [ownKey, sharedKey] = [1, 2].map(() => buildMediaKey(reviewer));
  await writeDocuments(server, [
    [
      `users/${reviewer.uid}/reviewDrafts/deal-1`,
      { values: JSON.stringify([ownKey, sharedKey]) },
    ],
    ["reviews/deal-2", { photoKeysSeen: [sharedKey] }],
  ]);

  await deleteAccount(reviewer);

  expect(listRemovedKeys()).toEqual(listStoredKeys([ownKey]));
});
