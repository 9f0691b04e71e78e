import { plusDays, reportToForm, utcDay } from "@gablemark/domain";
import {
  buildReport,
  createLiveDeal,
  createUser,
  getOwner,
  rejectDeal,
  REVIEWER_FIGURES,
  submitDeal,
} from "../support/server/index.js";
import { expect, test } from "./fixtures.js";
import {
  countTaps,
  getByTestId,
  getField,
  getSheet,
  getText,
  tapControl,
} from "./support/controls.js";
import { openReview } from "./support/flows.js";

let reviewer;
test.beforeEach(async ({ server }) => {
  reviewer = await createUser(server, "reviewer", { name: "Rita Okafor" });
});

test("one search box finds deals of any status, and a wholesaler's deals", async ({
  server,
  openApp,
}) => {
  const wholesaler = await createUser(server, "wholesaler", {
    name: "Nora Elmore",
  });
  await createLiveDeal(server, { content: { address: "1 Elm St" } });
  await submitDeal(server, { wholesaler, content: { address: "2 Oak St" } });
  const page = await openApp({ email: reviewer.email });

  await tapControl(page, /^Search/);
  await getField(page, "Search").fill("elm");
  await expect(getByTestId(page, "record-row")).toHaveText([/1 Elm St.*Live/]);
  await getText(page, "Nora Elmore").click();
  await expect(getByTestId(page, "record-row")).toHaveText([/2 Oak St/]);
});

test("Closing soon lists rows with their wholesaler, price gap and top flag", async ({
  server,
  openApp,
}) => {
  const closingDate = plusDays(utcDay(server.now), 5);
  await submitDeal(server, { content: { address: "1 Undated St" } });
  await submitDeal(server, {
    content: { address: "2 Urgent St", askingPrice: 150_000, closingDate },
  });
  const page = await openApp({ email: reviewer.email });

  await tapControl(page, "Closing soon", "radio");

  await expect(getByTestId(page, "queue-row")).toHaveText([
    /2 Urgent St.*Wes Holloway.*\$2,500 over.*Contract not shown.*Closes in/,
  ]);
});

test("a colleague takes over a kept deal and continues its report from a copy", async ({
  server,
  openApp,
}) => {
  const deal = await submitDeal(server);
  const page = await openReview(openApp, reviewer, deal);
  await tapControl(page, "Keep this deal");
  await tapControl(page, "Start report");
  await tapControl(page, "Roof: Replace $10,500");
  await tapControl(page, "Foundation is sound");
  await expect(getText(page, "Draft saved")).toBeVisible();
  await tapControl(page, "Back");
  await tapControl(page, "Back");

  const colleague = await createUser(server, "reviewer", { name: "Sam Lind" });
  const colleaguePage = await openApp({ email: colleague.email });
  const row = getByTestId(colleaguePage, "queue-row");
  await expect(row).toContainText(/Kept by Rita.*Report 2 of 10/);
  await row.click();
  await tapControl(colleaguePage, "Take over");
  await tapControl(colleaguePage, "Take it over");
  await getText(colleaguePage, "Rita started the report").click();
  await tapControl(colleaguePage, "Continue from a copy");
  await tapControl(colleaguePage, "Continue report");

  await expect(getByTestId(colleaguePage, "system-roof")).toContainText(
    /Poor.*\$10,500/,
  );
});

test("a rejected deal that is sent as a new one shows its history and offers its report", async ({
  server,
  openApp,
}) => {
  const rejected = await rejectDeal(server, await submitDeal(server), {
    figures: REVIEWER_FIGURES,
    reportDraft: reportToForm(buildReport()),
  });
  await server.callAction(reviewer, "reviews.addNote", {
    dealId: rejected.id,
    text: "The title is clouded.",
  });
  const deal = await submitDeal(server, { wholesaler: getOwner(rejected) });
  const page = await openReview(openApp, reviewer, deal);

  await getText(page, "Same address, same wholesaler").click();
  await expect(getSheet(page)).toContainText(
    /The title is clouded.*Rejected in round 1/,
  );
  await tapControl(page, "Use its figures and report");
  await tapControl(page, "Review report");

  await expect(getText(page, "$44,000 in repairs")).toBeVisible();
});

test("accepting with three defects takes 10 taps and 2 typed fields", async ({
  server,
  openApp,
}) => {
  const deal = await submitDeal(server);
  const page = await openReview(openApp, reviewer, deal);

  const tapCount = await countTaps(page, async () => {
    await tapControl(page, "Start report");
    await tapControl(page, "Roof: Replace $10,500");
    await tapControl(page, "HVAC: Furnace $5,250");
    await tapControl(page, "Electrical: Panel $2,750");
    await tapControl(page, "The rest are sound");
    await getField(page, "As-is value").click();
    await page.keyboard.type("160k");
    await getField(page, "After-repair value").click();
    await page.keyboard.type("230k");
    await tapControl(page, "A visit", "radio");
    await tapControl(page, "Accept and publish");
    await tapControl(page, "Publish to buyers");
  });

  await expect(getText(page, `${deal.address} is live`)).toBeVisible();
  expect(tapCount).toBe(10);
});
