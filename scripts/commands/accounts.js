import {
  contactSchema,
  emailSchema,
  formatCount,
  joinSentences,
} from "@gablemark/domain";
import {
  findAuthUser,
  findOrCreateAuthUser,
  listProfilesByEmail,
} from "../../functions/accounts/authUsers.js";
import {
  deleteUser,
  reinstateUser,
  suspendUser,
} from "../../functions/accounts/closing.js";
import { countScheduledFiles } from "../../functions/accounts/fileRemoval.js";
import { enrollUser } from "../../functions/accounts/registration.js";
import { listActiveReviewerIds } from "../../functions/accounts/reviewers.js";
import { readPath } from "../../functions/lib/store.js";
import { readOption } from "../options.js";

const readEmail = (options) =>
  readOption(options, "email", emailSchema.shape.email);

/** The profiles with `email`. Only an unfinished sign-up or deletion, which has none, is found through Auth. */
async function findAccounts(server, email) {
  const profiles = await listProfilesByEmail(server, email);
  if (profiles.length > 0) return profiles;
  const authUser = await findAuthUser(server, email);
  const profile = authUser && (await readPath(server, `users/${authUser.uid}`));
  if (!authUser || profile?.email) throw new Error(`No account uses ${email}.`);
  return [profile ?? { id: authUser.uid }];
}

function requireRegistered(account, email) {
  if (account.deletedAt) throw new Error(`${email} is being deleted.`);
  if (!account.role) throw new Error(`${email} never finished signing up.`);
}

function requireReviewer(account, email) {
  if (account.role !== "reviewer")
    throw new Error(`${email} is not a reviewer.`);
}

async function describeRemainingWork(server, account) {
  const fileCount = await countScheduledFiles(server, account.id);
  const hasNoReviewer =
    account.role === "reviewer" &&
    (await listActiveReviewerIds(server)).length === 0;
  return joinSentences(
    fileCount > 0 &&
      `${formatCount(fileCount, "file is", "files are")} left for housekeeping to remove.`,
    hasNoReviewer && "No reviewer is left: add one with add-reviewer.",
  );
}

const createAccountCommand = ({ validate, apply, outcome }) => ({
  options: ["email"],
  async run(server, options) {
    const email = readEmail(options);
    const accounts = await findAccounts(server, email);
    const [newestAccount] = accounts;
    validate?.(newestAccount, email);
    for (const { id } of accounts) await apply(server, id);
    return joinSentences(
      `${email} ${outcome}.`,
      await describeRemainingWork(server, newestAccount),
    );
  },
});

export const addReviewer = {
  options: ["email", "name", "phone"],
  async run(server, options) {
    const email = readEmail(options);
    const name = readOption(options, "name", contactSchema.shape.name);
    const phone = readOption(options, "phone", contactSchema.shape.phone);
    await enrollUser(server, await findOrCreateAuthUser(server, email), {
      role: "reviewer",
      name,
      phone,
    });
    return `${email} can now sign in as a reviewer.`;
  },
};

export const removeReviewer = createAccountCommand({
  validate: requireReviewer,
  apply: deleteUser,
  outcome: "is no longer a reviewer, and the account is deleted",
});

export const suspendAccount = createAccountCommand({
  validate: requireRegistered,
  apply: suspendUser,
  outcome: "is suspended",
});

export const reinstateAccount = createAccountCommand({
  validate: requireRegistered,
  apply: reinstateUser,
  outcome: "can sign in again",
});

export const deleteAccount = createAccountCommand({
  apply: deleteUser,
  outcome: "is deleted",
});
