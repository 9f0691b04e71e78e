import { reportToForm, SYSTEMS } from "@gablemark/domain";
import {
  buildReport,
  createUser,
  getDeal,
  rejectDeal,
  resubmitDeal,
  REVIEWER_FIGURES,
  submitDeal,
} from "../support/server/index.js";
import { latestMail } from "../support/stack/index.js";
import { expect, test } from "./fixtures.js";
import {
  countTaps,
  fillFields,
  getByTestId,
  getControl,
  getField,
  getText,
  pickFiles,
  tapControl,
} from "./support/controls.js";
import {
  fillReport,
  openReview,
  REVIEWER_FIGURE_FIELDS,
} from "./support/flows.js";
import { buildPhotoFiles } from "./support/testFiles.js";

const PRICE_ITEM = { reason: "price" };
const PHOTOS_ITEM = { reason: "photos", shots: ["panel"] };

let wholesaler;
let reviewer;
test.beforeEach(async ({ server }) => {
  wholesaler = await createUser(server, "wholesaler");
  reviewer = await createUser(server, "reviewer");
});

async function createRejectedDeal(server, { items, content }) {
  const deal = await submitDeal(server, { wholesaler, content });
  return rejectDeal(server, deal, {
    reviewer,
    figures: REVIEWER_FIGURES,
    advice: { items, text: "" },
  });
}

const openDealDetail = (openApp, deal) =>
  openApp({ email: wholesaler.email, path: `/my-deals/${deal.id}` });

test("the reference deal is rejected, fixed, resubmitted and accepted", async ({
  server,
  openApp,
}) => {
  const deal = await submitDeal(server, { wholesaler });
  const reviewerPage = await openReview(openApp, reviewer, deal);
  await fillFields(reviewerPage, REVIEWER_FIGURE_FIELDS);
  await tapControl(reviewerPage, /^Asking is \$25,250 over/);
  await tapControl(reviewerPage, "Reject with advice");
  await expect
    .poll(async () => (await latestMail(wholesaler.email))?.text)
    .toContain("$104,750");

  const page = await openDealDetail(openApp, deal);
  await expect(getByTestId(page, "advice-price")).toContainText(
    /Ask \$109,750 or less.*\$104,750/,
  );
  await tapControl(page, "Enter new price");
  await getField(page, "Contract price").fill("104,750");
  await expect(getControl(page, "Your fee: $5,000", "group")).toBeVisible();
  await tapControl(page, "Use this price");
  await tapControl(page, "Resubmit");
  await tapControl(page, "Send to the reviewers");
  await expect(getText(page, "With our reviewers")).toBeVisible();

  await tapControl(reviewerPage, "Review next");
  await expect(getText(reviewerPage, "1 item met")).toBeVisible();
  await tapControl(reviewerPage, "Start report");
  await fillReport(reviewerPage, {
    repairs: { interior: { rating: 2, cost: "44k" } },
    arv: "205k",
  });
  await tapControl(reviewerPage, "Accept and publish");
  await tapControl(reviewerPage, "Publish to buyers");
  await expect(getByTestId(page, "timeline")).toContainText(
    /Accepted and listed.*Resubmitted at \$109,750.*Rejected with advice.*Submitted at \$135,000/,
  );
});

test("with figures entered, a five-reason rejection takes 3 taps", async ({
  server,
  openApp,
}) => {
  const deal = await submitDeal(server, { wholesaler });
  const page = await openReview(openApp, reviewer, deal);
  await fillFields(page, REVIEWER_FIGURE_FIELDS);
  const tapCount = await countTaps(page, async () => {
    await tapControl(page, "Reject");
    await tapControl(page, "Add all suggested");
    await tapControl(page, "Reject with advice");
    await expect(getText(page, "Advice sent")).toBeVisible();
  });

  expect(tapCount).toBe(3);
  expect((await getDeal(server, deal)).adviceSummary).toEqual({
    outlook: "needs_seller",
    mustFix: 5,
  });
});

test("a price fix that needs no seller is resubmitted in 3 taps", async ({
  server,
  openApp,
}) => {
  const deal = await createRejectedDeal(server, {
    items: [PRICE_ITEM],
    content: { contractPrice: 100_000 },
  });
  const page = await openDealDetail(openApp, deal);
  const tapCount = await countTaps(page, async () => {
    await tapControl(page, "Use $109,750");
    await tapControl(page, "Resubmit");
    await tapControl(page, "Send to the reviewers");
    await expect(getText(page, "With our reviewers")).toBeVisible();
  });

  expect(tapCount).toBe(3);
  expect(await getDeal(server, deal)).toMatchObject({
    round: 2,
    askingPrice: 109_750,
  });
});

test("an item with a note follows a changed figure", async ({
  server,
  openApp,
}) => {
  const deal = await submitDeal(server, { wholesaler });
  const page = await openReview(openApp, reviewer, deal);
  await fillFields(page, REVIEWER_FIGURE_FIELDS);
  await tapControl(page, /^Asking is \$25,250 over/);
  await getField(page, "Your note on price too high").fill("Thanks!");
  await tapControl(page, "Back");
  await getField(page, "Your repairs").fill("50k");
  await tapControl(page, "Reject");
  await tapControl(page, "Reject with advice");
  await expect(getText(page, "Advice sent")).toBeVisible();

  expect((await getDeal(server, deal)).advice).toMatch(
    /Ask \$103,750 or less.*Ask the seller for: \$98,750.*Thanks!/s,
  );
});

test("raising one's own ARV leaves the price item open, which warns and does not block", async ({
  server,
  openApp,
}) => {
  const page = await openDealDetail(
    openApp,
    await createRejectedDeal(server, { items: [PRICE_ITEM] }),
  );
  await tapControl(page, "Edit and resubmit");
  await tapControl(page, "Edit numbers");
  await getField(page, "After-repair value (ARV)").fill("400k");
  await expect(getText(page, "Must fix: Ask $109,750 or less")).toBeVisible();
  await tapControl(page, "Done");
  await expect(getText(page, "1 must-fix item is still open")).toBeVisible();

  await tapControl(page, "Resubmit");
  await expect(getText(page, "With our reviewers")).toBeVisible();
});

test("one tap opens the picker for a missing shot, and the working copy survives a restart", async ({
  server,
  openApp,
}) => {
  const page = await openDealDetail(
    openApp,
    await createRejectedDeal(server, { items: [PRICE_ITEM, PHOTOS_ITEM] }),
  );
  await tapControl(page, "Add photos");
  await pickFiles(
    getControl(page, "Choose a photo: Panel"),
    await buildPhotoFiles(1),
  );
  await expect(getText(page, /^Added: /)).toBeVisible();
  await tapControl(page, "Back");
  await expect(page).not.toHaveURL(/edit/);
  await page.reload();

  await expect(getText(page, "1 of 2 done")).toBeVisible();
});

test("the seller's note gives the offer and hides the asking price and fee", async ({
  server,
  openApp,
}) => {
  const page = await openDealDetail(
    openApp,
    await createRejectedDeal(server, { items: [PRICE_ITEM] }),
  );
  await tapControl(page, "Share with the seller");
  const note = await getByTestId(page, "seller-note").textContent();

  expect(note.match(/\$[\d,]*\d/g)).toEqual(["$44,000", "$104,750"]);
});

test("the seller's PDF is one page with every system and the longest address", async ({
  server,
  openApp,
}) => {
  const address = "<b>1</b> North Memorial Boulevard ".repeat(4).slice(0, 120);
  const submitted = await submitDeal(server, {
    wholesaler,
    content: { address },
  });
  const items = Object.keys(SYSTEMS).map((system) => ({
    system,
    rating: 2,
    cost: 4_400,
    notes: "",
    unseen: false,
    photoKeys: submitted.photoKeys,
  }));
  const deal = await rejectDeal(server, submitted, {
    figures: REVIEWER_FIGURES,
    reportDraft: reportToForm(buildReport({ items })),
    advice: { items: [PRICE_ITEM] },
  });
  const page = await openDealDetail(openApp, deal);
  await tapControl(page, "Share with the seller");
  await tapControl(page, "Share PDF");
  const html = await page.locator("#pdf-frame").getAttribute("srcdoc");

  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });

  await expect(printPage.getByRole("heading")).toHaveText(address);
  expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test("a disagreement reaches the reviewer as an answered item", async ({
  server,
  openApp,
}) => {
  const deal = await createRejectedDeal(server, { items: [PRICE_ITEM] });
  const page = await openDealDetail(openApp, deal);
  await tapControl(page, /^Reply to/);
  await getField(page, "Your reply").fill("The house next door sold for 240.");
  await tapControl(page, "I disagree with this advice", "switch");
  await tapControl(page, "Save reply");
  await tapControl(page, "Resubmit");
  await tapControl(page, "Send to the reviewers");
  await expect(getText(page, "With our reviewers")).toBeVisible();

  const reviewerPage = await openReview(openApp, reviewer, deal);
  await expect(getByTestId(reviewerPage, "earlier-price")).toContainText(
    /Answered.*They disagree.*next door/,
  );
});

test("open items carry forward, and an item first raised later is marked new", async ({
  server,
  openApp,
}) => {
  const deal = await createRejectedDeal(server, {
    items: [PRICE_ITEM, PHOTOS_ITEM],
  });
  await resubmitDeal(server, deal, { content: { askingPrice: 109_750 } });
  const reviewerPage = await openReview(openApp, reviewer, deal);
  await tapControl(reviewerPage, "Reject");
  await tapControl(reviewerPage, "Contract not shown", "checkbox");
  await tapControl(reviewerPage, "Reject with advice");
  await expect(getText(reviewerPage, "Advice sent")).toBeVisible();

  const page = await openDealDetail(openApp, deal);
  await expect(getByTestId(page, "advice-contract")).toContainText("New");
  await expect(getByTestId(page, "advice-photos")).not.toContainText("New");
});

test("an archived deal stops asking for attention", async ({
  server,
  openApp,
}) => {
  const page = await openDealDetail(
    openApp,
    await createRejectedDeal(server, { items: [PRICE_ITEM] }),
  );
  await tapControl(page, /^Archive/);
  await expect(getText(page, "Restore from the archive")).toBeVisible();
  await tapControl(page, "Back");

  await expect(getText(page, "Nothing needs you now")).toBeVisible();
});

test("a copied deal opens as a draft that lists what a reviewer is likely to raise", async ({
  server,
  openApp,
}) => {
  const page = await openDealDetail(
    openApp,
    await submitDeal(server, { wholesaler, content: { askingPrice: 150_000 } }),
  );
  await tapControl(page, /^Copy to a new draft/);

  await expect(
    getText(page, "Asking is $2,500 over what buyers can pay"),
  ).toBeVisible();
  await expect(getControl(page, "Submit")).toBeEnabled();
});
