import { createInterface } from "node:readline";
import { stripVTControlCharacters } from "node:util";
import { execa } from "execa";
import { fromRoot } from "./paths.js";
import { SetupError } from "./scope.js";

const LINES_KEPT = 40;
const GRACE_MS = 60_000;
const SUPERVISOR_PATH = fromRoot("dev/stack/supervisor.js");

export const EXPO_ENV = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

function spawn(scope, [command, ...args], options) {
  const child = execa(command, args, {
    preferLocal: true,
    localDir: fromRoot(),
    reject: false,
    forceKillAfterDelay: GRACE_MS,
    ...options,
  });
  scope.defer(() => {
    child.kill();
    return child;
  });
  return child;
}

/** Runs a program on this terminal and returns its exit code. */
export async function runAttached(scope, commandLine) {
  const options = { stdio: "inherit", killSignal: "SIGINT" };
  return (await spawn(scope, commandLine, options)).exitCode ?? 1;
}

/** Runs a program to its end, and shows its output only if it fails. */
export async function runQuietly(scope, commandLine, options) {
  const result = await spawn(scope, commandLine, {
    stdin: "ignore",
    ...options,
  });
  if (result.failed) throw new SetupError(result.message);
}

/**
 * Starts a server under supervisor.js and resolves once it prints `ready`. It has its own process
 * group so that Ctrl-C reaches it once, through us: a second signal makes the
 * Firebase CLI skip saving its data and leave Java running.
 */
export function startServer(scope, commandLine, { ready, onLine, ...options }) {
  const child = spawn(
    scope,
    [process.execPath, SUPERVISOR_PATH, ...commandLine],
    {
      detached: true,
      stdin: "pipe",
      all: true,
      buffer: false,
      ...options,
    },
  );
  let recentLines = [];
  child.then(() =>
    scope.fail(
      new SetupError([...recentLines, `${commandLine[0]} stopped.`].join("\n")),
    ),
  );
  return new Promise((resolve) => {
    createInterface({ input: child.all }).on("line", (text) => {
      const line = stripVTControlCharacters(text);
      recentLines = [...recentLines.slice(-LINES_KEPT), line];
      onLine(line);
      if (ready.test(line)) resolve({ output: () => recentLines.join("\n") });
    });
  });
}
