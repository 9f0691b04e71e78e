import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { createSeedServer } from "../../../dev/seed/seedServer.js";
import {
  buildPath,
  getEmail,
  seedScenario,
} from "../../support/screens/scenario.js";
import { clearData, putFile } from "../../support/stack/index.js";
import { withTriggersOff } from "../../support/stack/start.js";
import { getControl, getText } from "./controls.js";

/** Replaces the test stack's data with the scenario. Resolves to the scenario's ids. */
export async function seedStackScenario() {
  await clearData();
  const server = createSeedServer({ putFile });
  const scenario = await withTriggersOff(() => seedScenario(server));
  await server.close();
  return scenario;
}

/**
 * Returns [user, states] pairs, so that one page serves all of a user's states.
 * The SCREENS environment variable, a regular expression, selects states by name.
 */
export function groupStatesByUser(allStates) {
  const namePattern = new RegExp(process.env.SCREENS ?? "");
  const states = allStates.filter(({ name }) => namePattern.test(name));
  const users = new Set(states.map(({ user }) => user));
  return [...users].map((user) => [
    user,
    states.filter((state) => state.user === user),
  ]);
}

/** Opens the app with animations off, and waits for the first screen. */
export async function openAppAs(openApp, user, options) {
  const page = await openApp({
    email: user && getEmail(user),
    reducedMotion: "reduce",
    ...options,
  });
  await expect(page.getByRole("heading").first()).toBeVisible();
  return page;
}

/** Remounts the navigator's screens at `path`, which is much faster than a page load. */
export async function resetToPath(page, path) {
  const url = new URL(`/${path}`, page.url());
  // The navigator reuses the mounted screens for a URL that is already in its history.
  url.searchParams.set("visit", randomUUID());
  const previousHeading = await page
    .getByRole("heading")
    .first()
    .elementHandle();
  await page.evaluate((href) => {
    history.replaceState(null, "", href);
    dispatchEvent(new PopStateEvent("popstate"));
  }, url.href);
  await previousHeading.waitForElementState("hidden");
}

/** Brings `page` to one entry of SCREEN_STATES. */
export async function showState(page, state, scenario) {
  if (state.path) await resetToPath(page, buildPath(state.path, scenario));
  for (const { name, role, text } of state.steps) {
    const control = getControl(page, name, role).first();
    if (text) await control.fill(text);
    else await control.click();
  }
  await expect(getText(page, state.expectedText).first()).toBeVisible();
  await expect(getControl(page, "Loading", "progressbar")).toHaveCount(0);
}
