import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { buildDeal, buildDraft, buildProfiles, USERS } from "./fixtures.js";
import { setUpRulesProject } from "./rulesProject.js";

const { getBackend, writeDocuments } = setUpRulesProject();

const MAX_VALUES_LENGTH = 200_000;

const buildRevision = (overrides) =>
  buildDraft({ revision: "first", baseRevision: null, ...overrides });

const saveDraft = (user, relativePath, overrides) =>
  getBackend(user).set(
    `users/${user.uid}/${relativePath}`,
    buildRevision(overrides),
  );

beforeEach(() => writeDocuments(buildProfiles()));

describe.each([
  ["dealDrafts/new", USERS.wholesaler],
  ["applicationDrafts/deniedBuyer", USERS.deniedBuyer],
  ["reviewDrafts/deal", USERS.reviewer],
])("the fields of %s", (relativePath, user) => {
  const path = `users/${user.uid}/${relativePath}`;

  beforeEach(() => writeDocuments({ [path]: null }));

  test("accepts values of the maximum length", () =>
    assertSucceeds(
      saveDraft(user, relativePath, { values: "x".repeat(MAX_VALUES_LENGTH) }),
    ));

  test("accepts a first revision over a format 1 draft", async () => {
    await writeDocuments({ [path]: buildDraft() });
    await assertSucceeds(saveDraft(user, relativePath));
  });

  describe("over a stored revision", () => {
    const saveRevision = (fields) =>
      saveDraft(user, relativePath, { revision: "third", ...fields });

    beforeEach(() =>
      writeDocuments({
        [path]: buildRevision({ revision: "second", baseRevision: "first" }),
      }),
    );

    test("accepts a write based on it, whatever the device's clock", () =>
      assertSucceeds(saveRevision({ baseRevision: "second", savedAt: 1 })));

    test.each(["first", null])("rejects the stale base %j", (baseRevision) =>
      assertFails(saveRevision({ baseRevision, savedAt: 9_000 })),
    );

    test("rejects a write that keeps the revision", () =>
      assertFails(
        saveRevision({ revision: "second", baseRevision: "second" }),
      ));
  });

  test.each([
    ["a base revision that was deleted", { baseRevision: "deleted" }],
    ["a revision that is not a string", { revision: 1 }],
    ["21 writer revisions", { writerRevisions: Array(21).fill("first") }],
    ["an expiresAt that is not a time", { expiresAt: "never" }],
    ["oversize values", { values: "x".repeat(MAX_VALUES_LENGTH + 1) }],
    ["values that are not a string", { values: { address: "418 Alder" } }],
    ["a round that is not an integer", { round: "0" }],
    ["a savedAt that is not an integer", { savedAt: 1_000.5 }],
    ["an unknown field", { plan: "pro" }],
  ])("rejects %s", (description, overrides) =>
    assertFails(saveDraft(user, relativePath, overrides)),
  );

  test.each(Object.keys(buildRevision()))("requires %s", (field) => {
    const { [field]: omitted, ...draft } = buildRevision();
    return assertFails(getBackend(user).set(path, draft));
  });
});

test.each([
  ["deniedBuyer", "dealDrafts/new"],
  ["reviewer", "dealDrafts/new"],
  ["wholesaler", "applicationDrafts/wholesaler"],
  ["reviewer", "applicationDrafts/reviewer"],
  ["wholesaler", "reviewDrafts/deal"],
  ["deniedBuyer", "reviewDrafts/deal"],
])("%s cannot save another role's %s", (name, relativePath) =>
  assertFails(saveDraft(USERS[name], relativePath)),
);

describe("deal drafts", () => {
  async function saveDraftOf(deal, { round }) {
    await writeDocuments({
      "deals/deal": deal,
      "users/wholesaler/dealDrafts/deal": null,
    });
    return saveDraft(USERS.wholesaler, "dealDrafts/deal", { round });
  }

  test("the owner can read that a draft has no deal yet", async () => {
    expect(await getBackend(USERS.wholesaler).read("deals/new")).toBeNull();
  });

  test("a user without a role cannot read that a deal is missing", () =>
    assertFails(getBackend({ uid: "noRole" }).read("deals/new")));

  test("a draft without a deal must have round 0", () =>
    assertFails(saveDraftOf(null, { round: 1 })));

  test("a rejected deal accepts a working copy of its round", () =>
    assertSucceeds(saveDraftOf(buildDeal("rejected"), { round: 1 })));

  test("a rejected deal refuses a copy of an earlier round", () =>
    assertFails(saveDraftOf(buildDeal("rejected"), { round: 0 })));

  test("another wholesaler's rejected deal refuses a working copy", () =>
    assertFails(
      saveDraftOf(buildDeal("rejected", { wholesalerId: "otherWholesaler" }), {
        round: 1,
      }),
    ));

  test("a late save does not recreate a submitted draft", () =>
    assertFails(saveDraftOf(buildDeal("submitted"), { round: 0 })));

  test.each(["submitted", "live", "under_contract", "sold", "withdrawn"])(
    "a deal that is %s refuses a working copy",
    (status) => assertFails(saveDraftOf(buildDeal(status), { round: 1 })),
  );
});

describe("application drafts", () => {
  async function saveWithStatus(buyerStatus, draftId = "buyer") {
    await writeDocuments({
      ...buildProfiles({ buyerStatus }),
      [`users/buyer/applicationDrafts/${draftId}`]: null,
    });
    return saveDraft(USERS.buyer, `applicationDrafts/${draftId}`);
  }

  test("a buyer who has not applied can save one", () =>
    assertSucceeds(saveWithStatus(null)));

  test.each(["pending", "approved"])(
    "a buyer who is %s cannot save one",
    (buyerStatus) => assertFails(saveWithStatus(buyerStatus)),
  );

  test("the id must be the buyer's uid", () =>
    assertFails(saveWithStatus(null, "second")));
});
