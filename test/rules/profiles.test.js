import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteField } from "firebase/firestore";
import {
  buildPersonSearchTerms,
  contactSchema,
  NOTIFICATION_KINDS,
} from "@gablemark/domain";
import { updateProfile } from "../../services/AccountService.js";
import { buildDeal, buildProfile, buildProfiles, USERS } from "./fixtures.js";
import { setUpRulesProject } from "./rulesProject.js";

const { getBackend, writeDocuments } = setUpRulesProject();

const updateOwnProfile = (fields) =>
  updateProfile(getBackend(USERS.pendingBuyer), "pendingBuyer", fields);

beforeEach(() =>
  writeDocuments({ ...buildProfiles(), "deals/live": buildDeal("live") }),
);

describe("protected fields", () => {
  test.each([
    ["role", "reviewer"],
    ["buyerStatus", "approved"],
    ["email", "other@example.com"],
    ["pushToken", "device-1"],
    ["createdAt", new Date(1)],
    ["deletedAt", new Date(1)],
    ["suspendedAt", new Date(1)],
    ["closing", true],
    ["plan", "pro"],
  ])("the owner cannot set %s", (field, value) =>
    assertFails(updateOwnProfile({ [field]: value })),
  );

  test.each(Object.keys(buildProfile(USERS.pendingBuyer)))(
    "the owner cannot remove %s",
    (field) => assertFails(updateOwnProfile({ [field]: deleteField() })),
  );

  test("a new user cannot create their own profile", () =>
    assertFails(
      getBackend({ uid: "new" }).set("users/new", buildProfile(USERS.reviewer)),
    ));
});

describe("name and phone", () => {
  test.each([
    ["J", "(614) 555-0199"],
    ["  María-José  O’Neil, Jr. ", "1.614.555.0199"],
    ["李".repeat(80), "+1 614 555 0199"],
  ])("accepts the profile form's output for %j and %j", (name, phone) => {
    const contact = contactSchema.parse({ name, phone });
    const searchTerms = buildPersonSearchTerms(contact);
    return assertSucceeds(updateOwnProfile({ ...contact, searchTerms }));
  });

  test.each([
    ["text", "dana"],
    ["another value than true", { dana: "x" }],
    ["301 terms", { ...Array(301).fill(true) }],
  ])("rejects searchTerms with %s", (_, searchTerms) =>
    assertFails(updateOwnProfile({ searchTerms })),
  );

  test.each(["", " ", "a".repeat(81), "Dana\nMarsh", 7, null])(
    "rejects the name %j",
    (name) => assertFails(updateOwnProfile({ name })),
  );

  test.each(["", "6145550199", "+11145550199", "+161455501990", 16145550199])(
    "rejects the phone %j",
    (phone) => assertFails(updateOwnProfile({ phone })),
  );
});

describe.each(["push", "email"])("muted %s notifications", (channel) => {
  const setMuted = (kinds) =>
    updateOwnProfile({ [`notificationSettings.muted.${channel}`]: kinds });
  const allKinds = Object.keys(NOTIFICATION_KINDS);

  test("accepts every kind that the domain defines", () =>
    assertSucceeds(setMuted(allKinds)));

  test("rejects an unknown kind", () => assertFails(setMuted(["plan"])));

  test("rejects more entries than there are kinds", () =>
    assertFails(setMuted([...allKinds, "new_match"])));

  test("rejects a map in place of the list", () =>
    assertFails(setMuted({ new_match: true })));
});

test.each(["notificationSettings.plan", "notificationSettings.muted.sms"])(
  "rejects the unknown setting %s",
  (field) => assertFails(updateOwnProfile({ [field]: [] })),
);

describe("the role claim", () => {
  test("a user without a profile can read that it is missing", async () => {
    expect(await getBackend({ uid: "new" }).read("users/new")).toBeNull();
  });

  test("grants nothing without a profile", () =>
    assertFails(
      getBackend({ uid: "new", role: "reviewer" }).read("deals/live"),
    ));

  test("grants nothing when the profile has another role", () =>
    assertFails(
      getBackend({ uid: "pendingBuyer", role: "reviewer" }).read("deals/live"),
    ));

  test("is required in addition to the profile's role", () =>
    assertFails(getBackend({ uid: "reviewer" }).read("deals/live")));

  test("must be buyer for an approval to count", async () => {
    await writeDocuments(buildProfiles({ buyerStatus: "approved" }));
    await assertFails(getBackend(USERS.otherWholesaler).read("deals/live"));
  });
});
