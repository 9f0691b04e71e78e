import { expect } from "@playwright/test";
import { createApprovedBuyer } from "../../support/server/index.js";
import { getByTestId } from "./controls.js";

/** Opens the app as a new approved buyer. `options` pass through to openApp. */
export async function openAsBuyer({ server, openApp }, options) {
  const { email } = await createApprovedBuyer(server);
  return openApp({ email, ...options });
}

/** Asserts that the feed shows exactly the deals at `addresses`, in order. */
export const expectFeed = (page, addresses) =>
  expect(getByTestId(page, "deal-card")).toHaveText(
    addresses.map((address) => new RegExp(address)),
  );

/** Every key and value in the page's local and session storage, as one string. */
export const dumpDeviceStorage = (page) =>
  page.evaluate(() =>
    JSON.stringify([
      { ...globalThis.localStorage },
      { ...globalThis.sessionStorage },
    ]),
  );
