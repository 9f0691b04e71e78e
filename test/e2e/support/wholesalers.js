import { createUser, listDocuments } from "../../support/server/index.js";
import { expect, test as base } from "../fixtures.js";
import { getText, tapControl } from "./controls.js";

/** `page` is signed in as a new `wholesaler`. */
export const test = base.extend({
  wholesaler: async ({ server }, provide) =>
    provide(await createUser(server, "wholesaler")),
  page: async ({ wholesaler, openApp }, provide) =>
    provide(await openApp({ email: wholesaler.email })),
});

export async function continueSteps(page, stepCount) {
  for (let index = 0; index < stepCount; index++)
    await tapControl(page, "Continue");
}

/** Taps Submit and returns the stored deal. */
export async function submitForm(page, server) {
  await tapControl(page, "Submit");
  await expect(getText(page, "With our reviewers")).toBeVisible();
  const [deal] = await listDocuments(server, "deals");
  return deal;
}

export async function openPhotoStep(page) {
  await tapControl(page, "New deal");
  await continueSteps(page, 3);
}
