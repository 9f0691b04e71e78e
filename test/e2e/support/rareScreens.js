import { expect } from "@playwright/test";
import {
  createApprovedBuyer,
  createLiveDeal,
  createPendingBuyer,
  createUser,
  saveSearch,
  submitDeal,
} from "../../support/server/index.js";
import { OFFLINE_ERRORS, REFUSAL_ERRORS } from "../fixtures.js";
import { getText, tapControl } from "./controls.js";
import { addPhotos } from "./flows.js";
import { resetToPath } from "./screenStates.js";
import { openPhotoStep } from "./wholesalers.js";

const LISTEN_URL = /Firestore\/Listen\/channel/;
const UNBROKEN_NAME = "Wolfeschlegelsteinhausenbergerdorff".repeat(2);

async function visitStartupScreens({ server, openApp, expectErrors, inspect }) {
  expectErrors(OFFLINE_ERRORS);
  const unconfiguredPage = await openApp({
    path: "/?missingSettings=EXPO_PUBLIC_FIREBASE_PROJECT_ID,EXPO_PUBLIC_TERMS_URL",
  });
  await inspect(
    "missing-settings",
    getText(unconfiguredPage, "missing settings"),
  );

  const { email } = await createUser(server, "wholesaler");
  const page = await openApp({ email });
  await expect(getText(page, "No deals yet")).toBeVisible();
  // With no cached profile and no response, the app waits and then times out.
  await page.addInitScript(() => localStorage.clear());
  await page.route(LISTEN_URL, () => {});
  await page.reload();
  await inspect("launch", page.getByLabel("Opening Gablemark"));
  await inspect("unreachable", getText(page, "We can’t reach your account"));
}

async function visitFailureScreens({ server, openApp, expectErrors, inspect }) {
  expectErrors(
    REFUSAL_ERRORS,
    /Unexpected error in (uploadFile|render)|TypeError/,
  );
  const wholesaler = await createUser(server, "wholesaler");
  const page = await openApp({ email: wholesaler.email });
  await page.route("**/files/photo/**", (route) =>
    route.fulfill({ status: 403 }),
  );
  await openPhotoStep(page);
  await addPhotos(page, 1);
  await inspect(
    "upload-failed",
    getText(page, "Upload failed — tap to retry."),
  );

  const deal = await submitDeal(server, { wholesaler });
  await server.db
    .doc(`deals/${deal.id}/events/1`)
    .update({ "content.photos": null });
  await resetToPath(page, `my-deals/${deal.id}`);
  await inspect("crash", getText(page, "This screen couldn’t be shown."));
}

async function visitEmptyReviewerLists({ server, openApp, inspect }) {
  const { email } = await createUser(server, "reviewer");
  const page = await openApp({ email });
  await inspect("queue-empty", getText(page, "The queue is empty"));
  await resetToPath(page, "buyers");
  await inspect("applicants-empty", getText(page, "No buyers waiting"));
  await resetToPath(page, "calendar");
  await inspect("calendar-empty", getText(page, "No showings booked"));
}

async function visitSameSpotSheet({ server, openApp, expectErrors, inspect }) {
  // The builders' deals have photo keys but no files.
  expectErrors(REFUSAL_ERRORS);
  for (const address of ["9 Elm St Apt 1", "9 Elm St Apt 2"])
    await createLiveDeal(server, { content: { address } });
  const { email } = await createApprovedBuyer(server);
  const page = await openApp({ email });
  await tapControl(page, "Map", "radio");
  await tapControl(page, "2 deals");
  await inspect("map-same-spot", getText(page, "2 deals here"));
}

async function visitUnbrokenNames({ server, openApp, expectErrors, inspect }) {
  expectErrors(REFUSAL_ERRORS);
  const profile = { name: UNBROKEN_NAME };
  const wholesaler = await createUser(server, "wholesaler", profile);
  const deal = await submitDeal(server, {
    wholesaler,
    content: { address: UNBROKEN_NAME },
  });
  await createPendingBuyer(server, profile);
  const reviewer = await createUser(server, "reviewer", profile);
  const buyer = await createApprovedBuyer(server, profile);
  await saveSearch(server, buyer, { label: UNBROKEN_NAME.slice(0, 40) });

  async function inspectPaths({ email }, paths) {
    const page = await openApp({ email });
    for (const [name, path] of Object.entries(paths)) {
      await resetToPath(page, path);
      await expect(
        page.getByRole("progressbar", { name: "Loading" }),
      ).toHaveCount(0);
      await inspect(`long-name-${name}`, getText(page, /^Wolfe/).last());
    }
  }
  await inspectPaths(reviewer, {
    review: `queue/${deal.id}`,
    applicants: "buyers",
  });
  await inspectPaths(buyer, { saved: "saved", profile: "profile" });
}

/** Screens that the scenario of test/support/screens cannot show. Each function prepares its own data. */
export const RARE_SCREEN_VISITS = {
  "the startup screens": visitStartupScreens,
  "a failed upload and a crash": visitFailureScreens,
  "a reviewer's empty lists": visitEmptyReviewerLists,
  "two deals at one spot": visitSameSpotSheet,
  "long unbroken names": visitUnbrokenNames,
};

/** Returns a visit's `inspect(name, indicator)`, which calls `onScreen(page, name)` once that locator is visible. */
export const createInspector = (onScreen) => async (name, indicator) => {
  await expect(indicator, name).toBeVisible();
  await onScreen(indicator.page(), name);
};
