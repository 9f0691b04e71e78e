import path from "node:path";
import { defineConfig } from "@playwright/test";
import { originOf, TEST_STACK } from "./dev/stacks.js";
import { findChromium } from "./test/support/stack/chromium.js";

// Playwright empties its output folder first, so runs side by side need one
// each. Workers load this file again and inherit the name.
process.env.E2E_OUTPUT ??= path.join("test-results", String(process.pid));

export default defineConfig({
  testDir: "test",
  outputDir: process.env.E2E_OUTPUT,
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: originOf(TEST_STACK, "web"),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    // Playwright waits for every animation to end. acceptance.spec.js turns them back on.
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-gpu",
        // Nothing gets out, and the fixtures report what tried to.
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
      ],
    },
  },
  projects: [
    { name: "e2e", testMatch: "test/{e2e,dev}/**/*.spec.js" },
    { name: "screenshots", testMatch: "test/screenshots/**/*.spec.js" },
  ],
});
