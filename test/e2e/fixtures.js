import { test as base, expect } from "@playwright/test";
import { clearData, customTokenFor } from "../support/stack/index.js";
import { disableNetworkProbe } from "./support/networkProbe.js";
import { createStackServer } from "./support/stackServer.js";

const LOCAL_HOSTS = ["", "127.0.0.1", "localhost"];

/** What Chromium and Firestore log while a context is offline. */
export const OFFLINE_ERRORS =
  /ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore backend/;

/** What Chromium logs when the server refuses a request. */
export const REFUSAL_ERRORS = /responded with a status of 4\d\d/;

function watch(context, { errors, escapes }) {
  const checkHost = (request) => {
    if (!LOCAL_HOSTS.includes(new URL(request.url()).hostname))
      escapes.push(request.url());
  };
  context.on("request", checkHost);
  context.on("page", (page) => page.on("websocket", checkHost));
  context.on("weberror", (event) =>
    errors.push(event.error().stack || String(event.error())),
  );
  context.on("console", (message) => {
    if (message.type() === "error")
      errors.push(`${message.text()} (${message.location().url})`);
  });
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  faults: async ({}, provide) => {
    const faults = { errors: [], escapes: [], expected: [] };
    await provide(faults);
    const isExpected = (error) =>
      faults.expected.some((pattern) => pattern.test(error));
    expect(faults.escapes, "requests off loopback").toEqual([]);
    expect(
      faults.errors.filter((error) => !isExpected(error)),
      "console and page errors",
    ).toEqual([]);
  },

  /** `expectErrors(...patterns)` lets this test log errors that match. */
  expectErrors: ({ faults }, provide) =>
    provide((...patterns) => faults.expected.push(...patterns)),

  context: ({ context, faults }, provide) => {
    watch(context, faults);
    return provide(context);
  },

  /** Clears the stack's data and provides a test server (test/support/server) on it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  server: async ({}, provide) => {
    await clearData();
    const server = await createStackServer();
    await provide(server);
    await server.close();
  },

  /** Opens the app on a new device, signed in as `email` if one is given. */
  openApp: async ({ browser, baseURL, faults }, provide) => {
    const contexts = [];
    await provide(async ({ email, path = "/", ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      watch(context, faults);
      await context.addInitScript(disableNetworkProbe);
      const url = new URL(path, baseURL);
      if (email)
        url.searchParams.set("customToken", await customTokenFor(email));
      const page = await context.newPage();
      await page.goto(url.href);
      // The dev entry draws nothing until it has signed in.
      await page.locator("#root > *").first().waitFor({ state: "attached" });
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
