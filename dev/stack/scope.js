import fs from "node:fs";
import os from "node:os";
import path from "node:path";

/** A failure that one line explains, with no stack trace. */
export class SetupError extends Error {}

const PARENT_POLL_INTERVAL_MS = 500;

/** npm cannot pass a SIGKILL on to its script, which is left with a new parent. */
function watchParentExit(onExit) {
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) onExit();
  }, PARENT_POLL_INTERVAL_MS).unref();
}

/**
 * Runs a command-line program. However `main` ends (returning an exit code,
 * throwing, by a signal or with its parent), what it handed to `scope.defer` runs,
 * last first, and then the process exits.
 */
export async function runScoped(main) {
  const cleanups = [];
  let exitCode;
  try {
    exitCode = await new Promise((resolve, fail) => {
      // These stay attached, so that a second Ctrl-C can't cut the cleanup short.
      for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
        process.on(signal, () => resolve(128 + os.constants.signals[signal]));
      }
      watchParentExit(() => resolve(1));
      process.on("uncaughtException", fail);
      const defer = (cleanup) => cleanups.push(cleanup);
      main({ defer, fail }).then(resolve, fail);
    });
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    exitCode = 1;
  }
  while (cleanups.length > 0) {
    await Promise.resolve().then(cleanups.pop()).catch(console.error);
  }
  process.exit(exitCode ?? 0);
}

export const untilStopped = () => new Promise(() => {});

export function tempFolder(scope) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "gablemark-"));
  scope.defer(() => fs.rmSync(folder, { recursive: true, force: true }));
  return fs.realpathSync(folder);
}
