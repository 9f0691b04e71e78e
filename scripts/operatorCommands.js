import { parseArgs } from "node:util";
import {
  addReviewer,
  deleteAccount,
  reinstateAccount,
  removeReviewer,
  suspendAccount,
} from "./commands/accounts.js";
import {
  importSales,
  listImports,
  removeImport,
} from "./commands/salesCommands.js";
import { setMinVersion } from "./commands/setMinVersion.js";
import { setStandard } from "./commands/setStandard.js";
import { withdrawDeal } from "./commands/withdrawDeal.js";
import { migrate } from "./migrations/runMigrations.js";

/**
 * @typedef {object} Command
 * @property {string[]} options The options that take a value.
 * @property {string[]} [flags] The boolean options.
 * @property {(options: object) => boolean} [isOffline] When true, `run` gets no connection and needs no project.
 * @property {(server: object, options: object, hooks: { onProgress?: Function }) => Promise<string>} run
 *
 * @type {Record<string, Command>}
 */
const COMMANDS = {
  "add-reviewer": addReviewer,
  "remove-reviewer": removeReviewer,
  suspend: suspendAccount,
  reinstate: reinstateAccount,
  "delete-account": deleteAccount,
  "withdraw-deal": withdrawDeal,
  "import-sales": importSales,
  "list-imports": listImports,
  "remove-import": removeImport,
  migrate,
  "set-min-version": setMinVersion,
  "set-standard": setStandard,
};

const USAGE = [
  "Commands:",
  ...Object.entries(COMMANDS).map(
    ([name, { options, flags = [] }]) =>
      `  ${name} ${[...options, ...flags].map((option) => `--${option}`).join(" ")}`,
  ),
].join("\n");

/** `connect(options)` gives the server to act on. Resolves to the text to print; `onProgress` receives interim lines. */
export async function runCommand(
  [name, ...args],
  connect,
  { onProgress } = {},
) {
  if (!Object.hasOwn(COMMANDS, name)) throw new Error(USAGE);
  const { options, flags = [], isOffline, run } = COMMANDS[name];
  const { values } = parseArgs({
    args,
    options: Object.fromEntries([
      ...["project", ...options].map((option) => [option, { type: "string" }]),
      ...flags.map((flag) => [flag, { type: "boolean" }]),
    ]),
  });
  const connection = isOffline?.(values) ? {} : await connect(values);
  return run({ now: Date.now(), ...connection }, values, { onProgress });
}

export async function runFromCommandLine(connect) {
  try {
    console.log(
      await runCommand(process.argv.slice(2), connect, {
        onProgress: console.log,
      }),
    );
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
