import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { composeStrip } from "../../dev/pictures/composeStrip.js";
import { test } from "../e2e/fixtures.js";
import { openAppAs, showState } from "../e2e/support/screenStates.js";
import { defineStates } from "../support/screens/defineStates.js";
import { DEAL_IDS } from "../support/screens/scenario.js";
import { clearData } from "../support/stack/index.js";
import { seedTestStack } from "../support/stack/start.js";
import { OUTPUT_DIRECTORY, waitUntilPainted } from "./capture.js";

const STATES = [
  ...defineStates({ audience: "reviewer", user: "Renee" }, [
    ["queue", "queue", "5 deals waiting"],
    ["review", `queue/${DEAL_IDS.submitted}`, "looking for this deal"],
  ]),
  ...defineStates({ audience: "wholesaler", user: "Dana" }, [
    ["advice", `my-deals/${DEAL_IDS.overpriced}`, "Reviewer’s advice"],
  ]),
  ...defineStates({ audience: "buyer", user: "Jordan" }, [
    ["feed", "deals", "640 Orchard Gate"],
    ["report", `deals/${DEAL_IDS.live}/report`, "$39,500 in repairs"],
  ]),
];

// To publish the result, copy screenshots/readme.png to docs/screenshots.png.
test("the README's strip, on the demo data", async ({ openApp }) => {
  test.setTimeout(600_000);
  await clearData();
  await seedTestStack();

  const screenshots = [];
  for (const state of STATES) {
    const page = await openAppAs(openApp, state.user);
    await showState(page, state);
    await waitUntilPainted(page);
    screenshots.push(await page.screenshot());
  }

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(
    path.join(OUTPUT_DIRECTORY, "readme.png"),
    await composeStrip(screenshots),
  );
});
