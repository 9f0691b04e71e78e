import { once } from "node:events";
import { createServer } from "node:http";
import express from "express";
import { seedDemoData, startBackend } from "../../../dev/stack/backend.js";
import { withoutTriggers } from "../../../dev/stack/emulators.js";
import { fromRoot } from "../../../dev/stack/paths.js";
import {
  requireFreePorts,
  requireTools,
} from "../../../dev/stack/prerequisites.js";
import { EXPO_ENV, runQuietly } from "../../../dev/stack/programs.js";
import { runScoped, tempFolder } from "../../../dev/stack/scope.js";
import { emulatorEnv, LOOPBACK, TEST_STACK } from "../../../dev/stacks.js";
import { findChromium } from "./chromium.js";

/** Answers only for a kept stack, so that no run joins another's and clears its data. */
const KEPT_PORT = 18000;

const { web: webPort, ...backendPorts } = TEST_STACK.ports;

const isKept = () =>
  fetch(`http://${LOOPBACK}:${KEPT_PORT}`).then(
    async (response) => (await response.text()) === TEST_STACK.projectId,
    () => false,
  );

async function listen(scope, port, handler) {
  const server = createServer(handler).listen(port, LOOPBACK);
  scope.defer(() => server.close().closeAllConnections());
  await once(server, "listening");
}

async function provideBackend(scope, { keep }) {
  if (!keep && (await isKept())) {
    Object.assign(process.env, emulatorEnv(TEST_STACK));
    return;
  }
  await requireTools();
  await requireFreePorts(backendPorts, LOOPBACK);
  console.log("Starting the test emulators...");
  const backend = await startBackend(scope, {
    stack: TEST_STACK,
    reload: keep,
  });
  await backend.warmFunctions();
  if (keep) {
    await listen(scope, KEPT_PORT, (req, res) => res.end(TEST_STACK.projectId));
  }
}

async function serveWebExport(scope) {
  console.log("Exporting the web app...");
  const root = tempFolder(scope);
  await runQuietly(
    scope,
    ["expo", "export", "--platform=web", "--no-minify", `--output-dir=${root}`],
    { cwd: fromRoot("dev"), env: EXPO_ENV },
  );
  const app = express()
    .use(express.static(root))
    .use((req, res) => res.sendFile("index.html", { root }));
  await listen(scope, webPort, app);
}

/**
 * Runs `work` against the test stack, stops what it started and exits with the
 * code that `work` returns. `web` also serves a fresh export of the app; `keep`
 * lets other runs use the stack meanwhile.
 */
export function withTestStack(work, { web = false, keep = false } = {}) {
  return runScoped(async (scope) => {
    if (web) {
      findChromium();
      await requireFreePorts({ web: webPort }, LOOPBACK);
    }
    await Promise.all([
      provideBackend(scope, { keep }),
      web && serveWebExport(scope),
    ]);
    return work(scope);
  });
}

export const seedTestStack = () => seedDemoData(TEST_STACK);

export const withTriggersOff = (work) => withoutTriggers(TEST_STACK, work);
