import {
  addWindow,
  createApprovedBuyer,
  createLiveDeal,
  createUser,
  listDocuments,
  submitDeal,
  viewReport,
} from "../support/server/index.js";
import { expect, OFFLINE_ERRORS, test } from "./fixtures.js";
import {
  getControl,
  getField,
  getSheet,
  getText,
  tapControl,
} from "./support/controls.js";

const ABORTED_REQUEST_ERRORS = /ERR_FAILED/;

/** Passes the first callable request for `action` to `handleRoute`, and lets all others through. */
async function interceptOnce(page, action, handleRoute) {
  let isIntercepted = false;
  await page.route("**/us-central1/*", (route) => {
    if (isIntercepted || route.request().postDataJSON()?.data.action !== action)
      return route.continue();
    isIntercepted = true;
    return handleRoute(route);
  });
}

async function dropResponse(route) {
  await route.fetch();
  await route.abort();
}

async function openScheduleWithSlotChosen(server, openApp) {
  const deal = await createLiveDeal(server);
  const buyer = await createApprovedBuyer(server);
  await addWindow(server, deal);
  await viewReport(server, buyer, deal.id);
  const page = await openApp({
    email: buyer.email,
    path: `/deals/${deal.id}/schedule`,
  });
  await tapControl(page, /^10:00 AM/, "radio");
  return page;
}

test("a booking whose response is lost still leads to its showing", async ({
  server,
  openApp,
  expectErrors,
}) => {
  expectErrors(ABORTED_REQUEST_ERRORS);
  const page = await openScheduleWithSlotChosen(server, openApp);
  await interceptOnce(page, "book", dropResponse);
  await tapControl(page, "Confirm");

  await expect(page).toHaveURL(/\/showings\/\w+/);
  expect(await listDocuments(server, "showings")).toHaveLength(1);
});

test("a double tap books once", async ({ server, openApp }) => {
  const page = await openScheduleWithSlotChosen(server, openApp);
  await getControl(page, "Confirm").dblclick();

  await expect(page).toHaveURL(/\/showings\/\w+/);
  expect(await listDocuments(server, "showings")).toHaveLength(1);
});

test("a connection that drops mid-action keeps the text, and the action works once it returns", async ({
  server,
  openApp,
  expectErrors,
}) => {
  expectErrors(OFFLINE_ERRORS, ABORTED_REQUEST_ERRORS);
  const { email } = await createUser(server, "reviewer");
  const deal = await submitDeal(server);
  const page = await openApp({ email, path: `/queue/${deal.id}` });
  await tapControl(page, /^Add a note/);
  await getField(page, "Note").fill("Called the title company.");
  await interceptOnce(page, "addNote", async (route) => {
    await page.context().setOffline(true);
    await route.abort();
  });
  await tapControl(page, "Save note");
  await expect(getSheet(page)).toContainText("You’re offline.");

  await page.context().setOffline(false);
  await tapControl(page, "Save note");
  await expect(getSheet(page)).toBeHidden();
  expect(await listDocuments(server, `reviews/${deal.id}/notes`)).toMatchObject(
    [{ text: "Called the title company." }],
  );
});

test("an error thrown while rendering gives a plain message and a way back", async ({
  server,
  openApp,
  expectErrors,
}) => {
  expectErrors(/TypeError/);
  const wholesaler = await createUser(server, "wholesaler");
  const deal = await submitDeal(server, { wholesaler });
  await server.db
    .doc(`deals/${deal.id}/events/1`)
    .update({ "content.photos": null });
  const page = await openApp({
    email: wholesaler.email,
    path: `/my-deals/${deal.id}`,
  });
  await expect(getText(page, "Something went wrong")).toBeVisible();

  await tapControl(page, "Go back");
  await expect(getControl(page, "New deal")).toBeVisible();
});
