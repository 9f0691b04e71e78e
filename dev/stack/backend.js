import { getFirestore } from "firebase-admin/firestore";
import path from "node:path";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { runMigrations } from "../../scripts/migrations/runMigrations.js";
import { startStandIns } from "../server/index.js";
import { emulatorEnv, LOOPBACK, originOf } from "../stacks.js";
import { createServerClient } from "../standInClient.js";
import { startEmulators, withoutTriggers } from "./emulators.js";
import { tempFolder } from "./scope.js";

/**
 * Starts everything that the app talks to, and points this process and its
 * children at it. Without a `dataFolder`, nothing outlives the scope.
 */
export async function startBackend(
  scope,
  { stack, host = LOOPBACK, dataFolder, reload },
) {
  const emulators = await startEmulators(scope, {
    stack,
    host,
    reload,
    saveTo: dataFolder && path.join(dataFolder, "emulators"),
  });
  Object.assign(process.env, emulatorEnv(stack));
  scope.defer(
    await startStandIns({
      ports: stack.ports,
      host,
      folder: path.join(dataFolder ?? tempFolder(scope), "files"),
      auth: getAuth(initializeApp({ projectId: stack.projectId }, "stand-ins")),
    }),
  );
  return emulators;
}

/** Triggers stay off, or weeks of back-dated history would all be mailed now. */
export async function seedDemoData(stack) {
  const { seedDatabase } = await import("../seed/index.js");
  const { putFile } = createServerClient(originOf(stack, "standIns"));
  return withoutTriggers(stack, () => seedDatabase({ putFile }));
}

/** Brings data that an earlier release saved up to date. */
export async function migrateSavedData({ projectId }, { onProgress }) {
  const app = initializeApp({ projectId }, "migrations");
  await runMigrations(
    { db: getFirestore(app), now: Date.now() },
    { onProgress },
  );
  await deleteApp(app);
}
