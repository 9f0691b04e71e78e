import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { composeStrip } from "../../dev/pictures/composeStrip.js";
import { expect, test } from "../e2e/fixtures.js";
import {
  fillFields,
  getByTestId,
  getControl,
  getSheet,
  getText,
  tapControl,
} from "../e2e/support/controls.js";
import { openAppAs } from "../e2e/support/screenStates.js";
import { clearData } from "../support/stack/index.js";
import { seedTestStack } from "../support/stack/start.js";
import { OUTPUT_DIRECTORY, waitUntilPainted } from "./capture.js";
import { rateSystem } from "../e2e/support/flows.js";

const ADDRESS = "412 Alder Row";

const screenshots = [];

async function captureScreen(page, expectedText) {
  await expect(getText(page, expectedText).first()).toBeVisible();
  await expect(getControl(page, "Loading", "progressbar")).toHaveCount(0);
  await expect(page.getByTestId("push-banner")).toBeHidden();
  await waitUntilPainted(page);
  screenshots.push(await page.screenshot());
}

async function valueAndReject(page) {
  await captureScreen(page, /\d deals waiting/);
  await tapControl(page, "Review next");
  await tapControl(page, /Comps/);
  await tapControl(page, /Renovated end/, "radio");
  await captureScreen(page, "Use $205,000 as the ARV");
  await tapControl(page, "Use $205,000 as the ARV");
  await fillFields(page, { "Your repairs": "44,000" });
  await captureScreen(page, "$25,250 over");
  await tapControl(page, "Reject");
  await tapControl(page, "Price too high", "checkbox");
  await tapControl(page, "Reject with advice");
  await expect(getText(page, "Advice sent")).toBeVisible();
}

async function fixAndResubmit(page) {
  await tapControl(page, new RegExp(`^${ADDRESS}`));
  await captureScreen(page, "Ask $109,750 or less");
  await tapControl(page, "Enter new price");
  await fillFields(page, { "Contract price": "104,750" });
  await tapControl(page, "Use this price");
  await tapControl(page, "Resubmit");
  await tapControl(page, "Send to the reviewers");
  await expect(getText(page, "With our reviewers")).toBeVisible();
}

async function acceptDeal(page) {
  await page.goto("/queue");
  await getByTestId(page, "queue-row").filter({ hasText: ADDRESS }).click();
  await tapControl(page, "Start report");
  await tapControl(page, /^Roof: Replace/);
  await rateSystem(page, "interior", { rating: 2, cost: "33,500" });
  await tapControl(page, "The rest are sound");
  await fillFields(page, { "As-is value": "140,000" });
  await tapControl(page, "A visit", "radio");
  await tapControl(page, "Accept and publish");
  await tapControl(page, "Publish to buyers");
  await expect(getControl(page, "Set showing times")).toBeVisible();
}

async function makeOffer(page) {
  await getByTestId(page, "deal-card").filter({ hasText: ADDRESS }).click();
  await captureScreen(page, "Open the Damage Report");
  await tapControl(page, "Open the Damage Report");
  await tapControl(page, "Make an offer");
  await fillFields(page, { "Your offer": "109,000" });
  await tapControl(page, "Send offer");
  await expect(getControl(page, "Change offer")).toBeVisible();
}

async function sellDeal(page) {
  await page.goto("/records");
  await tapControl(page, new RegExp(`^${ADDRESS}`));
  await tapControl(page, "Mark under contract");
  await tapControl(page, /^\$109,000/, "radio");
  await tapControl(getSheet(page), "Mark under contract");
  await tapControl(page, "Mark sold");
  await tapControl(getSheet(page), "Mark sold");
}

// To publish the result, copy screenshots/readme.png to docs/screenshots.png.
test("the README's tour and strip, on the demo data", async ({ openApp }) => {
  test.setTimeout(600_000);
  await clearData();
  await seedTestStack();

  const reviewerPage = await openAppAs(openApp, "Renee");
  await valueAndReject(reviewerPage);
  const wholesalerPage = await openAppAs(openApp, "Dana");
  await fixAndResubmit(wholesalerPage);
  await acceptDeal(reviewerPage);
  await makeOffer(await openAppAs(openApp, "Jordan"));
  await sellDeal(reviewerPage);
  await expect(getText(wholesalerPage, "This deal closed")).toBeVisible();

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(
    path.join(OUTPUT_DIRECTORY, "readme.png"),
    await composeStrip(screenshots),
  );
});
