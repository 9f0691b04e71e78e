import { parseArgs } from "node:util";
import {
  contactSchema,
  emailSchema,
  readDollars,
  readQuantity,
  standardFrom,
  standardSchema,
  typed,
} from "@gablemark/domain";
import {
  findAuthUser,
  findOrCreateAuthUser,
} from "../functions/accounts/authUsers.js";
import {
  deleteUser,
  reinstateUser,
  suspendUser,
} from "../functions/accounts/closing.js";
import { enroll } from "../functions/accounts/registration.js";
import { readPath, readQuery } from "../functions/lib/store.js";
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

/** Falls back to the profile, since a client can delete its own Auth user. */
async function findUserId(server, email) {
  const authUser = await findAuthUser(server, email);
  if (authUser) return authUser.uid;
  const [user] = await readQuery(
    server,
    server.db.collection("users").where("email", "==", email),
  );
  if (!user) throw new Error(`No account uses ${email}.`);
  return user.id;
}

const onAccount = (act, done, role) => ({
  options: ["email"],
  async run(server, options) {
    const email = readOption(options, "email", emailSchema.shape.email);
    const uid = await findUserId(server, email);
    const user = await readPath(server, `users/${uid}`);
    if (act !== deleteUser) {
      if (!user) throw new Error(`${email} never finished signing up.`);
      if (user.deletedAt) throw new Error(`${email} is being deleted.`);
    }
    if (role && user?.role !== role)
      throw new Error(`${email} is not a ${role}.`);
    await act(server, uid);
    return `${email} ${done}.`;
  },
});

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
  "add-reviewer": {
    options: ["email", "name", "phone"],
    async run(server, options) {
      const email = readOption(options, "email", emailSchema.shape.email);
      const name = readOption(options, "name", contactSchema.shape.name);
      const phone = readOption(options, "phone", contactSchema.shape.phone);
      await enroll(server, await findOrCreateAuthUser(server, email), {
        role: "reviewer",
        name,
        phone,
      });
      return `${email} can now sign in as a reviewer.`;
    },
  },
  "remove-reviewer": onAccount(
    deleteUser,
    "is no longer a reviewer, and the account is deleted",
    "reviewer",
  ),
  suspend: onAccount(suspendUser, "is suspended"),
  reinstate: onAccount(reinstateUser, "can sign in again"),
  "delete-account": onAccount(deleteUser, "is deleted"),
  "withdraw-deal": withdrawDeal,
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
            typed(read, standardSchema.shape[name]),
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
