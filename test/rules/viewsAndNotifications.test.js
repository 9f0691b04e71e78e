import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { serverTimestamp } from "firebase/firestore";
import { recordReportView } from "../../services/FeedService.js";
import { markRead } from "../../services/InboxService.js";
import { buildDeal, buildProfiles, USERS } from "./fixtures.js";
import { setUpRulesProject } from "./rulesProject.js";

const { getBackend, writeDocuments } = setUpRulesProject();

beforeEach(() =>
  writeDocuments({
    ...buildProfiles(),
    "deals/live": buildDeal("live", { reportVersion: 2 }),
    "deals/sold": buildDeal("sold", { reportVersion: 2 }),
    "notifications/1": { userId: "buyer", kind: "new_match", read: false },
  }),
);

describe("report views", () => {
  const recordView = (user, overrides) =>
    recordReportView(getBackend(user), {
      dealId: "live",
      buyerId: user.uid,
      reportVersion: 2,
      ...overrides,
    });

  const setView = (viewId, overrides) =>
    getBackend(USERS.buyer).set(`reportViews/${viewId}`, {
      dealId: "live",
      buyerId: "buyer",
      reportVersion: 2,
      viewedAt: serverTimestamp(),
      ...overrides,
    });

  test("an approved buyer records a view of the current report", () =>
    assertSucceeds(recordView(USERS.buyer)));

  test.each(["pendingBuyer", "deniedBuyer", "wholesaler", "reviewer"])(
    "%s cannot record a view of their own",
    (name) => assertFails(recordView(USERS[name])),
  );

  test.each([
    ["a deal that is not live", { dealId: "sold" }],
    ["a missing deal", { dealId: "missing" }],
    ["an earlier report", { reportVersion: 1 }],
    ["a future report", { reportVersion: 3 }],
  ])("rejects a view of %s", (description, overrides) =>
    assertFails(recordView(USERS.buyer, overrides)),
  );

  test.each([
    ["buyerId", "otherBuyer"],
    ["viewedAt", new Date(1)],
    ["plan", "pro"],
  ])("rejects a client-chosen %s", (field, value) =>
    assertFails(setView("live_buyer", { [field]: value })),
  );

  test.each(["live_otherBuyer", "sold_buyer"])(
    "rejects the id %s, which differs from the fields",
    (viewId) => assertFails(setView(viewId)),
  );

  test.each(["sold", "id_with_underscores"])(
    "a buyer can read that deal %s has no view",
    async (dealId) => {
      const path = `reportViews/${dealId}_buyer`;
      expect(await getBackend(USERS.buyer).read(path)).toBeNull();
    },
  );
});

describe("notifications", () => {
  test("the recipient marks one as read", async () => {
    const backend = getBackend(USERS.buyer);
    await markRead(backend, "1");
    expect(await backend.read("notifications/1")).toMatchObject({ read: true });
  });

  test.each([
    ["userId", "otherBuyer"],
    ["kind", "deal_accepted"],
    ["dealId", "sold"],
    ["title", "Changed"],
    ["body", "Changed"],
    ["adviceVersion", 2],
    ["sentAt", new Date(1)],
    ["deliveredBy", []],
    ["plan", "pro"],
    ["read", "yes"],
  ])("the recipient cannot set %s to %j", (field, value) =>
    assertFails(
      getBackend(USERS.buyer).update("notifications/1", { [field]: value }),
    ),
  );
});
