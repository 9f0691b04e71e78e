import { RATINGS, SYSTEMS } from "@gablemark/domain";
import { expect } from "@playwright/test";
import { latestCode } from "../../support/stack/index.js";
import {
  fillFields,
  getByTestId,
  getControl,
  getField,
  getSheet,
  getText,
  pickFiles,
  tapControl,
} from "./controls.js";
import { buildPhotoFiles } from "./testFiles.js";

/** The reviewer's figures for the reference deal, by field label. */
export const REVIEWER_FIGURE_FIELDS = {
  "Your after-repair value": "205k",
  "Your repairs": "$44,000",
};

export async function signInWithCode(page, email) {
  await getField(page, "Email").fill(email);
  await tapControl(page, "Send code");
  await expect(getField(page, "Six-digit code")).toBeVisible();
  await getField(page, "Six-digit code").fill(await latestCode(email));
}

/** `role` is "Wholesaler" or "Buyer". */
export async function signUp(page, { email, role, name }) {
  await signInWithCode(page, email);
  await tapControl(page, new RegExp(role), "radio");
  await tapControl(page, "Continue");
  await fillFields(page, { "Full name": name, Phone: "614.555.0142" });
  await tapControl(page, "Create my account");
}

export async function addPhotos(page, count) {
  await pickFiles(
    getControl(page, "Choose from library").last(),
    await buildPhotoFiles(count),
  );
}

/** Waits until the photo step shows `count` photos, all uploaded. */
export async function waitForUploads(page, count) {
  await expect(getText(page, `${count} of 30 photos`)).toBeVisible();
  await expect(
    page.getByRole("progressbar", { name: /^Uploading/ }),
  ).toHaveCount(0);
}

/** Fills a new Deal Form with the reference deal and stops on its summary. */
export async function fillDealForm(page, { photoCount = 3 } = {}) {
  await tapControl(page, "New deal");
  await fillFields(page, {
    "Street address": "412 Alder Row",
    "ZIP code": "43211",
  });
  await expect(getField(page, "City")).toHaveValue("Columbus");
  await tapControl(page, "Continue");

  await tapControl(page, /^Property type/);
  await tapControl(page, "Single family");
  await fillFields(page, {
    Beds: "3",
    Baths: "1.5",
    "Square feet": "1,420 sq ft",
    "Year built": "1968",
  });
  await tapControl(page, "Vacant", "radio");
  await tapControl(page, "Continue");

  await fillFields(page, {
    "Asking price": "$135,000",
    "After-repair value (ARV)": "230k",
    "Estimated repairs": "25000",
    "Contract price": "125,000.00",
  });
  await tapControl(page, "Continue");

  await addPhotos(page, photoCount);
  await waitForUploads(page, photoCount);
  await tapControl(page, "Continue");
  await tapControl(page, "Continue");
}

export async function rateSystem(page, system, { rating, cost }) {
  await getByTestId(page, `system-${system}`).click();
  const sheet = getSheet(page);
  await tapControl(sheet, `${rating} ${RATINGS[rating].label}`, "radio");
  await getField(sheet, "Repair cost").fill(cost);
  await tapControl(sheet, "Done");
}

/** `repairs` maps systems to { rating, cost }. Every other system is marked sound. */
export async function fillReport(page, { repairs, arv }) {
  for (const [system, { label }] of Object.entries(SYSTEMS)) {
    if (repairs[system]) await rateSystem(page, system, repairs[system]);
    else await tapControl(page, `${label} is sound`);
  }
  await fillFields(page, {
    Summary: "A solid house that needs a roof.",
    "As-is value": "120k",
    "After-repair value": arv,
  });
  await tapControl(page, "A visit", "radio");
}

/** Opens Review Deal on a new device. */
export const openReview = (openApp, reviewer, deal) =>
  openApp({ email: reviewer.email, path: `/queue/${deal.id}` });
