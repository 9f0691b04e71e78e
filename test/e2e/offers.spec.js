import { plusDays, utcDay } from "@gablemark/domain";
import {
  chooseOffer,
  createApprovedBuyer,
  createLiveDeal,
  createUser,
  listDocuments,
  makeOffer,
} from "../support/server/index.js";
import { expect, test } from "./fixtures.js";
import { dumpDeviceStorage } from "./support/buyers.js";
import {
  countTaps,
  fillFields,
  getControl,
  getSheet,
  getText,
  tapControl,
} from "./support/controls.js";

async function createMarket(server) {
  const reviewer = await createUser(server, "reviewer");
  const wholesaler = await createUser(server, "wholesaler");
  const buyer = await createApprovedBuyer(server, { reviewer });
  const deal = await createLiveDeal(server, {
    wholesaler,
    reviewer,
    content: { closingDate: plusDays(utcDay(server.now), 20) },
  });
  return { reviewer, wholesaler, buyer, deal };
}

test("a deal goes from an offer to a sale", async ({ server, openApp }) => {
  const { reviewer, wholesaler, buyer, deal } = await createMarket(server);
  const otherBuyer = await createApprovedBuyer(server, {
    reviewer,
    name: "Omar Reyes",
  });
  await makeOffer(server, otherBuyer, deal, { amount: 127_000 });

  const buyerPage = await openApp({
    email: buyer.email,
    path: `/deals/${deal.id}/report`,
  });
  await tapControl(buyerPage, "Make an offer");
  await fillFields(buyerPage, {
    "Your offer": "$132k",
    "Note to the reviewers": "Cash, no inspection.",
  });
  await tapControl(buyerPage, "Send offer");
  await expect(getControl(buyerPage, "Change offer")).toBeVisible();

  const wholesalerPage = await openApp({
    email: wholesaler.email,
    path: `/my-deals/${deal.id}`,
  });
  await expect(getText(wholesalerPage, "$7,000 fee")).toBeVisible();

  const reviewerPage = await openApp({
    email: reviewer.email,
    path: `/records/${deal.id}`,
  });
  await tapControl(reviewerPage, /^2 open offers/);
  await expect(getText(reviewerPage, "Cash, no inspection.")).toBeVisible();
  await tapControl(reviewerPage, "Mark under contract");
  await tapControl(reviewerPage, /^\$132,000 · Bea Navarro/, "radio");
  await tapControl(getSheet(reviewerPage), "Mark under contract");

  await expect(getControl(buyerPage, "Call Rita Okafor", "link")).toBeVisible();
  await expect(getText(wholesalerPage, "A buyer has signed")).toBeVisible();

  await tapControl(reviewerPage, "Mark sold");
  await tapControl(getSheet(reviewerPage), "Mark sold");

  await expect(getText(wholesalerPage, "This deal closed")).toBeVisible();
  expect(await dumpDeviceStorage(wholesalerPage)).not.toContain(buyer.uid);
  await tapControl(buyerPage, /^Read the Damage Report/);
  await expect(getText(buyerPage, "$44,000 in repairs")).toBeVisible();
});

test("a deal that fell through is sent again in two taps", async ({
  server,
  openApp,
}) => {
  const { reviewer, wholesaler, buyer, deal } = await createMarket(server);
  await chooseOffer(server, deal, await makeOffer(server, buyer, deal));
  await server.callAction(reviewer, "deals.markFellThrough", {
    dealId: deal.id,
  });
  const page = await openApp({
    email: wholesaler.email,
    path: `/my-deals/${deal.id}`,
  });

  const tapCount = await countTaps(page, async () => {
    await tapControl(page, "Send it again");
    await tapControl(page, /^Submit/);
    await expect(getText(page, "With our reviewers")).toBeVisible();
  });

  expect(tapCount).toBe(2);
  expect(
    await listDocuments(server, "deals", { status: "submitted" }),
  ).toMatchObject([{ address: deal.address, round: 1 }]);
});
