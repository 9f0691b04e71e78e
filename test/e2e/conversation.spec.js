import {
  createUser,
  getDeal,
  rejectDeal,
  submitDeal,
} from "../support/server/index.js";
import { expect, test } from "./fixtures.js";
import {
  getByTestId,
  getControl,
  getField,
  getSheet,
  getText,
  pickFiles,
  tapControl,
} from "./support/controls.js";
import { buildDocumentFile, buildPhotoFiles } from "./support/testFiles.js";

let wholesaler, reviewer, deal;
test.beforeEach(async ({ server }) => {
  wholesaler = await createUser(server, "wholesaler");
  reviewer = await createUser(server, "reviewer");
  deal = await submitDeal(server, { wholesaler });
});

async function sendMessage(page, text) {
  await getField(page, "Message").fill(text);
  await tapControl(page, "Send");
  await expect(getField(page, "Message")).toHaveValue("");
}

async function attachDocument(page, title) {
  const sheet = getSheet(page);
  await pickFiles(
    getControl(sheet, "Attach a document"),
    await buildDocumentFile(title),
  );
  await expect(getText(sheet, `${title}.png`)).toBeVisible();
  await expect(sheet.getByRole("progressbar")).toHaveCount(0);
}

test("a missing contract arrives by message, without a rejection", async ({
  server,
  openApp,
}) => {
  const reviewerPage = await openApp({
    email: reviewer.email,
    path: `/queue/${deal.id}`,
  });
  const wholesalerPage = await openApp({ email: wholesaler.email });
  await expect(getText(wholesalerPage, deal.address)).toBeVisible();

  await tapControl(reviewerPage, /^Ask.*lead paint/);
  await sendMessage(
    reviewerPage,
    "Was it tested? Please send the contract too.",
  );
  await tapControl(reviewerPage, "Back");
  await expect(getText(reviewerPage, "Waiting on wholesaler")).toBeVisible();

  await getText(wholesalerPage, "1 new message").click();
  await tapControl(wholesalerPage, /Messages/);
  await expect(getByTestId(wholesalerPage, "message")).toHaveText([
    /About: .*lead paint.*Was it tested\?/,
  ]);
  await tapControl(wholesalerPage, "Attach photos or documents");
  await pickFiles(
    getControl(wholesalerPage, "Choose from library"),
    await buildPhotoFiles(1),
  );
  await expect(getControl(wholesalerPage, "Added photo 1")).toBeVisible();
  await attachDocument(wholesalerPage, "contract");
  await tapControl(wholesalerPage, "Done");
  await sendMessage(wholesalerPage, "Here it is.");

  await expect(getText(reviewerPage, "contract.png")).toBeVisible();
  await expect(getText(reviewerPage, "1 new")).toBeVisible();
  expect(await getDeal(server, deal)).toEqual(deal);
});

test("a question on a rejected deal is listed until a reviewer answers", async ({
  server,
  openApp,
  expectErrors,
}) => {
  // The tab that opens the document asks the file server for an icon.
  expectErrors(/favicon\.ico/);
  await rejectDeal(server, deal, { reviewer });
  const wholesalerPage = await openApp({
    email: wholesaler.email,
    path: `/my-deals/${deal.id}`,
  });
  await tapControl(wholesalerPage, /Ask a reviewer/);
  await sendMessage(wholesalerPage, "Would 120k work?");

  const reviewerPage = await openApp({ email: reviewer.email });
  await tapControl(reviewerPage, /1 unanswered question/);
  await getText(reviewerPage, deal.address).click();
  await tapControl(reviewerPage, "Attach photos or documents");
  await attachDocument(reviewerPage, "figures");
  await tapControl(reviewerPage, "Done");
  await sendMessage(reviewerPage, "Yes, on these figures.");
  await tapControl(reviewerPage, "Back");
  await expect(getText(reviewerPage, deal.address)).toHaveCount(0);

  const [response] = await Promise.all([
    wholesalerPage
      .context()
      .waitForEvent("response", (candidate) =>
        candidate.url().includes("attachment"),
      ),
    getText(wholesalerPage, "figures.png").click(),
  ]);
  expect(response.ok()).toBe(true);
});
