import { listDocuments } from "../support/server/index.js";
import { listFiles } from "../support/stack/index.js";
import { expect } from "./fixtures.js";
import { getField, getSheet, getText, tapControl } from "./support/controls.js";
import { createDraft } from "./support/drafts.js";
import { test as base } from "./support/weakSignal.js";

const test = base.extend({
  /** Opens one draft, at `step`, on two devices. Only `phone` is behind the proxy. */
  openOnTwoDevices: ({ server, openApp, openProxiedApp }, provide) =>
    provide(async (step) => {
      const draftScreen = await createDraft(server, step);
      const [phone, tablet] = await Promise.all([
        openProxiedApp(draftScreen),
        openApp(draftScreen),
      ]);
      for (const page of [phone, tablet])
        await expect(getText(page, "Draft saved")).toBeVisible();
      return { phone, tablet };
    }),
});

test("edits on a stalled phone and a tablet are both kept", async ({
  openOnTwoDevices,
  faultProxy,
}) => {
  const { phone, tablet } = await openOnTwoDevices("place");
  faultProxy.stall();
  await getField(phone, "City").fill("Bexley");
  await getField(tablet, "Street address").fill("9 Elm St");
  await expect(getText(tablet, "Draft saved")).toBeVisible();
  await expect(getText(phone, "Saved on this device")).toBeVisible();
  faultProxy.restore();

  for (const page of [phone, tablet]) {
    await expect(getField(page, "Street address")).toHaveValue("9 Elm St");
    await expect(getField(page, "City")).toHaveValue("Bexley");
    await expect(getText(page, "Draft saved")).toBeVisible();
  }
});

test("an offline edit that missed the submission can be sent as a message", async ({
  server,
  openOnTwoDevices,
  faultProxy,
}) => {
  const { phone, tablet } = await openOnTwoDevices("summary");
  faultProxy.cut();
  await tapControl(phone, "Edit numbers");
  await getField(phone, "Asking price").fill("129000");
  await tapControl(tablet, "Submit");
  await expect(getText(tablet, "With our reviewers")).toBeVisible();
  faultProxy.restore();

  await expect(getText(phone, "With our reviewers")).toBeVisible();
  await expect(getText(phone, "Asking price: $129,000")).toBeVisible();

  await tapControl(phone, "Send as a message");
  await expect(getText(phone, "Sent to the reviewers.")).toBeVisible();
  expect(
    await listDocuments(server, "conversations/draft-1/messages"),
  ).toMatchObject([{ text: "Asking price: $129,000" }]);
});

test("a draft that the tablet deleted is not submitted without its photos", async ({
  server,
  openOnTwoDevices,
  faultProxy,
}) => {
  const { phone, tablet } = await openOnTwoDevices("summary");
  await tapControl(tablet, "Delete draft");
  faultProxy.stall();
  await tapControl(phone, "Submit");
  await tapControl(getSheet(tablet), "Delete draft");
  await expect.poll(listFiles).toEqual([]);
  faultProxy.restore();

  await expect(getText(phone, "deleted on your other device")).toBeVisible();
  expect(await listDocuments(server, "deals")).toEqual([]);
});
