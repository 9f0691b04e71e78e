import fs from "node:fs";
import path from "node:path";
import { watch } from "chokidar";
import { request } from "../request.js";
import { callableUrl, LOOPBACK, originOf } from "../stacks.js";
import { prepareSaveDirectory, saveEmulatorData } from "./autosave.js";
import { fromRoot } from "./paths.js";
import { startServer } from "./programs.js";
import { SetupError, tempFolder } from "./scope.js";

const CALLABLES = [
  "accounts",
  "deals",
  "reviews",
  "searches",
  "showings",
  "places",
];

const CLI_ENV = {
  // Each concurrent request is a process of about 130 MB.
  FUNCTIONS_EMULATOR_PARALLEL: "4",
  FUNCTIONS_DISCOVERY_TIMEOUT: "60",
  // Lists the functions through a file instead of a port open to the network.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  npm_config_offline: "true",
};

/** The CLI's errors, and what the functions log above debug level. */
const isWorthShowing = (line) =>
  /^(⬢|>|\w+Error\b)| - ERROR |Export failed/.test(line) &&
  !/^>\s*$|"severity":"DEBUG"|will drop support for Java/.test(line);

function firebaseConfig({ ports, host, folder, reload }) {
  return {
    firestore: { rules: fromRoot("firestore.rules") },
    functions: {
      source: path.relative(folder, fromRoot("dev/functions")),
      runtime: "nodejs24",
      ignore: reload ? [] : ["*.js"],
    },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreSocket,
      },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** The emulator watches only dev/functions, so pass on changes to the real code. */
function reloadOnChange(scope) {
  const watcher = watch(fromRoot("functions"), {
    ignored: (file) => path.basename(file) === "node_modules",
    ignoreInitial: true,
  }).on("all", () => {
    const now = new Date();
    fs.utimesSync(fromRoot("dev/functions/index.js"), now, now);
  });
  scope.defer(() => watcher.close());
}

async function answers(stack, name) {
  const response = await fetch(callableUrl(stack, name), {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ data: { action: "warmUp", input: {} } }),
  });
  return (await response.text()).includes("INVALID_ARGUMENT");
}

/**
 * The CLI runs in a temporary folder that takes its config, logs, sockets and
 * hub locator, so that stacks started from one checkout share no file.
 */
export async function startEmulators(scope, { stack, host, saveTo, reload }) {
  const folder = tempFolder(scope);
  fs.writeFileSync(
    path.join(folder, "firebase.json"),
    JSON.stringify(
      firebaseConfig({ ports: stack.ports, host, folder, reload }),
    ),
  );
  if (saveTo) prepareSaveDirectory(saveTo);
  const cli = await startServer(
    scope,
    [
      "firebase",
      "emulators:start",
      "--only=auth,firestore,functions",
      "--non-interactive",
      `--project=${stack.projectId}`,
      ...(saveTo ? [`--import=${saveTo}`, "--export-on-exit"] : []),
    ],
    {
      cwd: folder,
      env: { ...CLI_ENV, TMPDIR: folder },
      ready: /All emulators ready/,
      onLine: (line) => isWorthShowing(line) && console.log(line),
    },
  );
  // The CLI carries on when the functions fail to load.
  if (!(await answers(stack, "accounts"))) {
    throw new SetupError(`${cli.output()}\nThe functions did not load.`);
  }
  if (reload) reloadOnChange(scope);

  return {
    warmFunctions: () =>
      Promise.all(CALLABLES.map((name) => answers(stack, name))),
    save: () => saveEmulatorData(stack, saveTo),
  };
}

export async function withoutTriggers(stack, work) {
  const turn = (state) =>
    request(`${originOf(stack, "hub")}/functions/${state}BackgroundTriggers`, {
      method: "PUT",
    });
  await turn("disable");
  try {
    return await work();
  } finally {
    await turn("enable");
  }
}
