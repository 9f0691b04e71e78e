import { storedKeys } from "@gablemark/domain";
import { deleteUser } from "../../functions/accounts/closing.js";
import {
  addWindow,
  bookShowing,
  createApprovedBuyer,
  createLiveDeal,
  createUser,
  getDeal,
  listDocuments,
} from "../support/server/index.js";
import { listFiles } from "../support/stack/index.js";
import { expect, OFFLINE_ERRORS, REFUSAL_ERRORS } from "./fixtures.js";
import {
  fillFields,
  getControl,
  getField,
  getSheet,
  getText,
  pickFiles,
  tapControl,
} from "./support/controls.js";
import { addPhotos, fillDealForm, waitForUploads } from "./support/flows.js";
import { buildPhotoFiles } from "./support/testFiles.js";
import {
  continueSteps,
  openPhotoStep,
  submitForm,
  test,
} from "./support/wholesalers.js";

test.describe("drafts", () => {
  test("a reload keeps the step and the typed text", async ({ page }) => {
    await tapControl(page, "New deal");
    await fillFields(page, { "Street address": "9 Elm St" });
    await continueSteps(page, 2);
    await fillFields(page, { "Asking price": "125k" });
    await page.reload();

    await expect(getField(page, "Asking price")).toHaveValue("125k");
    await tapControl(page, "Back a step");
    await tapControl(page, "Back a step");
    await expect(getField(page, "Street address")).toHaveValue("9 Elm St");
  });

  test("edits and photos made offline are submitted once back online", async ({
    page,
    server,
    expectErrors,
  }) => {
    expectErrors(OFFLINE_ERRORS);
    await fillDealForm(page, { photoCount: 2 });
    await page.context().setOffline(true);
    await expect(getText(page, /^Offline$/)).toBeVisible();
    await tapControl(page, "Edit photos");
    await addPhotos(page, 1);
    await expect(getText(page, "Waiting for a signal")).toBeVisible();
    await tapControl(page, "Continue");
    await tapControl(page, "Edit numbers");
    await fillFields(page, { "Asking price": "129k" });
    await tapControl(page, "Continue");

    await expect(getText(page, "Saved on this device")).toBeVisible();
    await expect(getControl(page, "Submit")).toBeDisabled();
    await expect(getText(page, "submit once you have a signal")).toBeVisible();

    await page.context().setOffline(false);
    await expect(getText(page, "1 file")).toBeHidden();
    await expect(getText(page, "Draft saved")).toBeVisible();
    const deal = await submitForm(page, server);
    expect(deal.askingPrice).toBe(129_000);
    expect(await listFiles()).toEqual(
      deal.photoKeys.flatMap(storedKeys).sort(),
    );
  });

  test("a second device resumes a draft at its step, and can delete it for both", async ({
    page,
    wholesaler,
    openApp,
  }) => {
    await tapControl(page, "New deal");
    await fillFields(page, { "Street address": "9 Elm St" });
    await tapControl(page, "Continue");
    await fillFields(page, { Beds: "4" });
    await tapControl(page, "Back");
    await expect(getText(page, "Draft saved")).toBeVisible();

    const secondPage = await openApp({ email: wholesaler.email });
    await tapControl(secondPage, /^9 Elm St/);
    await expect(getField(secondPage, "Beds")).toHaveValue("4");
    await tapControl(secondPage, "Delete draft");
    await tapControl(getSheet(secondPage), "Delete draft");
    await expect(getText(page, "No deals yet")).toBeVisible();
  });
});

test("editing a digit inside an amount keeps the caret there", async ({
  page,
}) => {
  await tapControl(page, "New deal");
  await continueSteps(page, 2);
  const field = getField(page, "Asking price");
  await field.fill("125000");
  await field.blur();
  await expect(field).toHaveValue("125,000");

  for (const key of ["End", "ArrowLeft", "ArrowLeft", "Backspace", "9"])
    await field.press(key);
  await field.blur();
  await expect(field).toHaveValue("125,900");
});

test.describe("photos", () => {
  test("a store that refuses four times works on a tap", async ({
    page,
    expectErrors,
  }) => {
    expectErrors(REFUSAL_ERRORS, /Unexpected error in uploadFile/);
    await page.route(
      "**/files/photo/**",
      (route) => route.fulfill({ status: 403 }),
      { times: 4 },
    );
    await openPhotoStep(page);
    await addPhotos(page, 1);

    const failure = getText(page, "Upload failed — tap to retry.");
    await expect(failure).toBeVisible();
    expect(await listFiles()).toEqual([]);
    await failure.click();
    await expect(failure).toBeHidden();
    await waitForUploads(page, 1);
    expect(await listFiles()).toHaveLength(2);
  });

  test("deleting the account erases an upload that no draft lists", async ({
    page,
    server,
    wholesaler,
  }) => {
    await openPhotoStep(page);
    await addPhotos(page, 1);
    await waitForUploads(page, 1);
    expect(await listFiles()).toHaveLength(2);
    await page.close();
    await server.db.recursiveDelete(
      server.db.collection(`users/${wholesaler.uid}/dealDrafts`),
    );

    await deleteUser(server, wholesaler.uid);

    expect(server.mediaStore.calls.toSorted()).toEqual(await listFiles());
  });

  test("an undecodable HEIC is named, and the rest go in", async ({ page }) => {
    await openPhotoStep(page);
    const [photo] = await buildPhotoFiles(1);
    const heic = {
      name: "IMG_1.HEIC",
      mimeType: "application/octet-stream",
      buffer: Buffer.from("ftypheic"),
    };
    await pickFiles(getControl(page, "Choose from library"), [heic, photo]);

    await waitForUploads(page, 1);
    await expect(getText(page, "IMG_1.HEIC is a HEIC photo")).toBeVisible();
  });

  test("30 photos are submitted in the chosen order, and a 31st is named", async ({
    page,
    server,
  }) => {
    await fillDealForm(page, { photoCount: 1 });
    await tapControl(page, "Edit photos");
    await addPhotos(page, 30);
    await expect(getControl(page, "Photo 15")).toBeVisible();
    await waitForUploads(page, 30);
    await expect(
      getText(page, "photo-30.jpg wasn’t added: the limit is 30 photos."),
    ).toBeVisible();

    await tapControl(page, "Photo 30");
    await tapControl(getSheet(page), "Kitchen", "radio");
    await tapControl(page, "Photo 30, Kitchen");
    await tapControl(page, "Make it the cover");
    await tapControl(page, "Continue");
    const deal = await submitForm(page, server);

    expect(deal.photoShots).toEqual(["kitchen", ...Array(29).fill(null)]);
    expect(await listFiles()).toEqual(
      deal.photoKeys.flatMap(storedKeys).sort(),
    );
  });
});

test("an unknown ZIP code takes a hand-placed pin, which the reviewer sees", async ({
  page,
  server,
  openApp,
}) => {
  await fillDealForm(page);
  await tapControl(page, "Edit address");
  await fillFields(page, { "ZIP code": "00000" });
  await expect(getText(page, "We don’t know that ZIP code.")).toBeVisible();
  await tapControl(page, "Place the pin by hand");
  // The map opens on the whole country, centered on Kansas.
  await page.getByLabel("Map for placing the pin").click();
  await tapControl(page, "Put the pin here");
  await tapControl(page, "Continue");
  const deal = await submitForm(page, server);
  expect(deal).toMatchObject({
    pinPlaced: true,
    lat: expect.closeTo(39, -1),
    lng: expect.closeTo(-98, -1),
  });

  const { email } = await createUser(server, "reviewer");
  const reviewerPage = await openApp({ email, path: `/queue/${deal.id}` });
  await expect(
    getText(reviewerPage, "The pin was placed by hand."),
  ).toBeVisible();
  await expect(
    reviewerPage.getByLabel("Map around the property"),
  ).toBeVisible();
});

test("land is asked only for what land has", async ({ page, server }) => {
  await tapControl(page, "New deal");
  await fillFields(page, {
    "Street address": "0 Quarry Rd, Columbus, OH 43211",
  });
  await tapControl(page, "Continue");
  await tapControl(page, /^Property type/);
  await tapControl(page, "Land");
  await fillFields(page, { "Lot square feet": "8,700 sq ft" });
  await expect(getField(page, /Beds|Baths|Year built/)).toHaveCount(0);
  await tapControl(page, "Vacant", "radio");
  await tapControl(page, "Continue");
  await fillFields(page, {
    "Asking price": "18k",
    "After-repair value (ARV)": "$30,000",
    "Estimated repairs": "0",
  });
  await expect(getField(page, "Monthly rent")).toHaveCount(0);
  await tapControl(page, "Continue");
  await addPhotos(page, 3);
  await waitForUploads(page, 3);
  await continueSteps(page, 2);

  expect(await submitForm(page, server)).toMatchObject({
    address: "0 Quarry Rd",
    propertyType: "land",
    sqft: 8_700,
    beds: 0,
    yearBuilt: null,
  });
});

test.describe("a live deal with a booked showing", () => {
  const SHOWING_WARNING = "This cancels 1 upcoming showing.";
  let deal;

  async function getStatuses(server) {
    const [showing] = await listDocuments(server, "showings");
    return {
      deal: (await getDeal(server, deal)).status,
      showing: showing.status,
    };
  }

  test.beforeEach(async ({ page, server, wholesaler }) => {
    await expect(getText(page, "No deals yet")).toBeVisible();
    deal = await createLiveDeal(server, { wholesaler });
    await bookShowing(
      server,
      await createApprovedBuyer(server),
      await addWindow(server, deal),
    );
    await tapControl(page, new RegExp(`^${deal.address}`));
  });

  test("a price edit warns, then returns it to review", async ({
    page,
    server,
  }) => {
    await tapControl(page, "Change price or occupancy");
    await expect(getText(page, SHOWING_WARNING)).toBeVisible();
    await fillFields(page, { "Asking price": "128k" });
    await tapControl(page, "Send back to review");

    await expect(getText(page, "Back in review at $128,000")).toBeVisible();
    expect(await getStatuses(server)).toEqual({
      deal: "submitted",
      showing: "cancelled",
    });
  });

  test("withdrawing says what it cancels", async ({ page, server }) => {
    await tapControl(page, "Withdraw deal");
    await expect(getText(page, SHOWING_WARNING)).toBeVisible();
    await tapControl(getSheet(page), "Withdraw deal");

    await expect(getText(page, "Off the market")).toBeVisible();
    expect(await getStatuses(server)).toEqual({
      deal: "withdrawn",
      showing: "cancelled",
    });
  });
});
