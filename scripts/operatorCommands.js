import { parseArgs } from "node:util";
import {
  readDollars,
  readQuantity,
  standardFrom,
  standardSchema,
  createInputSchema,
} from "@gablemark/domain";
import { readPath } from "../functions/lib/store.js";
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
import { withdrawDeal } from "./commands/withdrawDeal.js";
import { migrate } from "./migrations/runMigrations.js";
import { readOption } from "./options.js";

const STANDARD_OPTIONS = {
  "ceiling-percent": ["ceilingPercent", readQuantity("75")],
  "least-spread": ["leastSpread", readDollars],
  "fee-to-keep": ["feeToKeep", readDollars],
  "least-days-vacant": ["leastDaysVacant", readQuantity("7")],
  "least-days-occupied": ["leastDaysOccupied", readQuantity("10")],
};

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
  "set-standard": {
    options: Object.keys(STANDARD_OPTIONS),
    async run(server, options) {
      const standard = standardFrom(await readPath(server, "settings/review"));
      for (const [option, [name, read]] of Object.entries(STANDARD_OPTIONS)) {
        if (option in options)
          standard[name] = readOption(
            options,
            option,
            createInputSchema(read, standardSchema.shape[name]),
          );
      }
      await server.db.doc("settings/review").set(standard);
      return Object.entries(STANDARD_OPTIONS)
        .map(([option, [name]]) => `${option}: ${standard[name]}`)
        .join("\n");
    },
  },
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
