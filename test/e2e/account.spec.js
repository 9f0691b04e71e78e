import {
  deleteUser,
  reinstateUser,
  suspendUser,
} from "../../functions/accounts/closing.js";
import {
  bookShowing,
  createApprovedBuyer,
  createLiveDeal,
  createUser,
  getDeal,
  getDocument,
  listDocuments,
} from "../support/server/index.js";
import { call, latestCode } from "../support/stack/index.js";
import { expect, OFFLINE_ERRORS, REFUSAL_ERRORS, test } from "./fixtures.js";
import { createBookableDeal } from "./support/bookings.js";
import { dumpDeviceStorage, expectFeed } from "./support/buyers.js";
import {
  fillFields,
  getControl,
  getField,
  getSheet,
  getText,
  tapControl,
} from "./support/controls.js";
import { signInWithCode, signUp } from "./support/flows.js";

const getProfile = (server, { uid }) => getDocument(server, `users/${uid}`);

/** Opens a buyer's feed, and waits until the device has stored its deal and registered for push. */
async function openStoredFeed({ server, openApp }) {
  const deal = await createLiveDeal(server);
  const buyer = await createApprovedBuyer(server);
  const page = await openApp({ email: buyer.email });
  await expect.poll(() => dumpDeviceStorage(page)).toContain(deal.address);
  await expect
    .poll(() => getProfile(server, buyer))
    .toMatchObject({ pushToken: expect.any(String) });
  return { deal, buyer, page };
}

test("an interrupted sign-up resumes, and its session survives a restart", async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signInWithCode(page, "wes@example.com");
  await tapControl(page, /Wholesaler/, "radio");
  await tapControl(page, "Continue");
  await fillFields(page, { "Full name": "Wes Holloway" });

  await page.goto("/");
  await expect(getControl(page, /Wholesaler/, "radio")).toBeChecked();
  await tapControl(page, "Continue");
  await expect(getField(page, "Full name")).toHaveValue("Wes Holloway");
  await fillFields(page, { Phone: "614 555 0142" });
  await tapControl(page, "Create my account");
  await expect(getControl(page, "New deal")).toBeVisible();

  await page.reload();
  await expect(getControl(page, "New deal")).toBeVisible();
  expect(await listDocuments(server, "users")).toMatchObject([
    { role: "wholesaler", name: "Wes Holloway" },
  ]);
});

test("the inbox counts unread notifications and opens each one’s screen", async ({
  server,
  openApp,
}) => {
  const { buyer, window } = await createBookableDeal(server);
  const showing = await bookShowing(server, buyer, window);
  const page = await openApp({ email: buyer.email });
  await tapControl(page, "Inbox, 2 unread");
  await tapControl(page, /Showing booked.*Alder/);
  await expect(page).toHaveURL(`/showings/${showing.id}`);

  await tapControl(page, "Back");
  await expect(getText(page, "1 unread")).toBeVisible();
  await tapControl(page, "Mark all as read");
  await expect(getText(page, "All caught up")).toBeVisible();
  await tapControl(page, /pre-qualified/);
  await expectFeed(page, [showing.address]);
});

test("contact details and notification settings are saved to the account", async ({
  server,
  openApp,
}) => {
  const buyer = await createApprovedBuyer(server);
  const page = await openApp({ email: buyer.email, path: "/profile" });
  await tapControl(page, "Edit name or phone");
  await fillFields(page, {
    "Full name": " Bea  Ortiz ",
    Phone: "1-212-555-0199",
  });
  await tapControl(page, "Save");
  await tapControl(page, "New matches: Email", "switch");

  await expect(getText(page, "(212) 555-0199")).toBeVisible();
  await expect
    .poll(() => getProfile(server, buyer))
    .toMatchObject({
      name: "Bea Ortiz",
      phone: "+12125550199",
      notificationSettings: { muted: { email: ["new_match"], push: [] } },
    });
});

test("sign-out leaves nothing of the user on the device and detaches its push token", async ({
  server,
  openApp,
}) => {
  const { buyer, page } = await openStoredFeed({ server, openApp });
  await tapControl(page, "Profile", "tab");
  await tapControl(page, /Sign out/);
  await tapControl(getSheet(page), "Sign out");

  await expect(getControl(page, "Send code")).toBeVisible();
  await expect.poll(() => dumpDeviceStorage(page)).not.toContain(buyer.uid);
  await expect
    .poll(() => getProfile(server, buyer))
    .toMatchObject({ pushToken: null });
});

test("signing out offline warns of an unsynced draft, then erases it", async ({
  server,
  openApp,
  expectErrors,
}) => {
  expectErrors(OFFLINE_ERRORS);
  const { email } = await createUser(server, "wholesaler");
  const page = await openApp({ email });
  await tapControl(page, "New deal");
  await expect(getField(page, "Street address")).toBeVisible();
  await page.context().setOffline(true);
  await fillFields(page, { "Street address": "7 Unsynced Ln" });
  await expect.poll(() => dumpDeviceStorage(page)).toContain("7 Unsynced Ln");
  await page.goBack();
  await tapControl(page, "Profile", "tab");
  await tapControl(page, /Sign out/);
  await expect(getSheet(page)).toContainText("loses changes to 1 draft");

  await tapControl(page, "Sign out and lose them");
  await expect(getControl(page, "Send code")).toBeVisible();
  expect(await dumpDeviceStorage(page)).not.toContain("7 Unsynced Ln");
});

test("deletion lists its consequences, and the address can then join afresh", async ({
  server,
  openApp,
}) => {
  const wholesaler = await createUser(server, "wholesaler");
  const deal = await createLiveDeal(server, { wholesaler });
  const page = await openApp({ email: wholesaler.email, path: "/profile" });
  await tapControl(page, /Delete account/);
  await expect(getSheet(page)).toContainText("live deals are withdrawn");
  await expect(getControl(page, "Delete my account")).toBeDisabled();
  await fillFields(page, { "Type DELETE to confirm": "delete " });
  await tapControl(page, "Delete my account");
  await expect(getText(page, "Your account is deleted.")).toBeVisible();
  expect((await getDeal(server, deal)).status).toBe("withdrawn");

  await signUp(page, {
    email: wholesaler.email,
    role: "Buyer",
    name: "Wes Anew",
  });
  await expect(getText(page, "Get pre-qualified")).toBeVisible();
  expect(await dumpDeviceStorage(page)).not.toContain(wholesaler.name);
});

test("an account deleted while the app was closed leaves no drafts or stored deals", async ({
  server,
  openApp,
  expectErrors,
}) => {
  expectErrors(REFUSAL_ERRORS);
  const wholesaler = await createUser(server, "wholesaler");
  await createLiveDeal(server, { wholesaler });
  const page = await openApp({ email: wholesaler.email });
  await tapControl(page, "New deal");
  await fillFields(page, { "Street address": "7 Leftover Ln" });
  await expect.poll(() => dumpDeviceStorage(page)).toContain("7 Leftover Ln");
  await page.goto("about:blank");
  await deleteUser(server, wholesaler.uid);
  await page.goto("/");

  await expect(getControl(page, "Send code")).toBeVisible();
  await expect
    .poll(() => dumpDeviceStorage(page))
    .not.toContain(wholesaler.uid);
});

test("an earlier code signs in, also when the first reply to it is lost", async ({
  server,
  openApp,
  expectErrors,
}) => {
  expectErrors(/ERR_FAILED/);
  const { email } = await createUser(server, "wholesaler");
  await call(null, "accounts", { action: "requestCode", input: { email } });
  const page = await openApp();
  let shouldDropReply = true;
  await page.route("**/accounts", async (route) => {
    const isVerification = route.request().postData()?.includes("verifyCode");
    if (!isVerification || !shouldDropReply) return route.continue();
    shouldDropReply = false;
    await route.fetch();
    return route.abort();
  });

  await fillFields(page, { Email: email });
  await tapControl(page, "I have a code");
  await getField(page, "Six-digit code").fill(await latestCode(email));
  await expect(getText(page, /We couldn’t reach Gablemark/)).toBeVisible();
  await tapControl(page, "Continue");

  await expect(getControl(page, "New deal")).toBeVisible();
});

test("suspension shuts a buyer out and drops their stored deals, until reinstatement", async ({
  server,
  openApp,
}) => {
  const { deal, buyer, page } = await openStoredFeed({ server, openApp });
  await suspendUser(server, buyer.uid);
  await expect(getText(page, "This account is suspended")).toBeVisible();
  expect(await dumpDeviceStorage(page)).not.toContain(deal.address);

  await reinstateUser(server, buyer.uid);
  await expectFeed(page, [deal.address]);
});
