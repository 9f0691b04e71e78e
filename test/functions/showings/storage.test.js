import fs from "node:fs";
import { FieldValue } from "firebase-admin/firestore";
import { DAY, HOUR } from "@gablemark/domain";
import { runMigrations } from "../../../scripts/migrations/runMigrations.js";
import {
  addWindow,
  bookShowing,
  createApprovedBuyer,
  createLiveDeal,
  getReviewer,
  listDocuments,
} from "../../support/server/index.js";
import {
  expectActionError,
  getReview,
  listRecipients,
  startServer,
} from "../helpers.js";

const { fieldOverrides } = JSON.parse(
  fs.readFileSync("firestore.indexes.json", "utf8"),
);

let server, buyer, deal, showing;

beforeEach(async () => {
  server = startServer();
  deal = await createLiveDeal(server, { content: { occupancy: "occupied" } });
  buyer = await createApprovedBuyer(server, { reviewer: getReviewer(deal) });
  showing = await bookShowing(server, buyer, await addWindow(server, deal));
});

/** When the TTL policy of `collectionId` lets Firestore delete each of its documents. */
async function listExpiryTimes(collectionId) {
  const { fieldPath } = fieldOverrides.find(
    ({ collectionGroup, ttl }) => ttl && collectionGroup === collectionId,
  );
  const { docs } = await server.db.collection(collectionId).get();
  return docs.map((snapshot) => snapshot.get(fieldPath).toMillis());
}

test("a booking's window, slot, hold and access release all expire, and none before it starts", async () => {
  await server.callAction(getReviewer(deal), "showings.setAccess", {
    dealId: deal.id,
    instructions: "Knock.",
  });
  server.setClock(showing.start - HOUR);
  await server.callAction(buyer, "showings.access", { showingId: showing.id });

  const expiryTimes = await Promise.all(
    ["availabilityWindows", "bookedSlots", "holds", "accessReleases"].map(
      listExpiryTimes,
    ),
  );

  expect(expiryTimes).toEqual([
    [showing.end],
    [showing.start],
    [showing.createdAt + 15 * DAY],
    [server.now + DAY],
  ]);
});

describe("after migration, a booking in format 1", () => {
  beforeEach(async () => {
    const { db } = server;
    await db
      .doc(`showings/${showing.id}`)
      .update({ wholesalerId: FieldValue.delete() });
    await db.doc(`holds/${buyer.uid}`).delete();
    await db
      .doc(`holds/${deal.id}_${buyer.uid}`)
      .set({ ends: { [showing.id]: showing.end } });
    await db
      .doc(`reviews/${deal.id}`)
      .update({ timesEndAt: new Date(showing.end) });
    await runMigrations(server);
  });

  test("blocks an overlapping one", async () => {
    const otherWindow = await addWindow(server, await createLiveDeal(server));

    await expectActionError(
      bookShowing(server, buyer, otherWindow),
      "showing_overlap",
    );
  });

  test("tells its wholesaler of a cancellation", async () => {
    await server.callAction(buyer, "showings.cancel", {
      showingId: showing.id,
    });

    expect(await listRecipients(server, "showing_cancelled")).toContain(
      deal.wholesalerId,
    );
  });

  test("leaves its old hold to expire", async () => {
    const holds = await listDocuments(server, "holds");

    expect(holds.find(({ ends }) => ends).expiresAt).toBe(server.now);
  });

  test("has a deal that runs out of times 48 hours before its last slot", async () => {
    expect(await getReview(server, deal)).toMatchObject({
      timesEndAt: showing.start - 48 * HOUR,
    });
  });
});
