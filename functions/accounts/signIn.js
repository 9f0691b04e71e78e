import { warn } from "firebase-functions/logger";
import { codeSchema, emailSchema, Refusal, refuseIf } from "@gablemark/domain";
import { readPath } from "../lib/store.js";
import { signInMail } from "../notifications/mails.js";
import { findOrCreateAuthUser, nullOn } from "./authUsers.js";
import {
  CODE_MINUTES,
  issueCode,
  redeemCode,
  withdrawCode,
} from "./signInCodes.js";

/** Never looks the account up, so the answer can't show whether one exists. */
export const requestCode = {
  who: "anyone",
  input: emailSchema,
  async run(call) {
    const { email } = call.input;
    const code = await issueCode(call, email);
    try {
      await call.mailer.send({ to: email, ...signInMail(code, CODE_MINUTES) });
    } catch (error) {
      warn("A sign-in code could not be mailed", { cause: error.code });
      await withdrawCode(call, email);
      throw new Refusal("mail_failed");
    }
  },
};

async function accountFor(call, email) {
  const { uid } = await findOrCreateAuthUser(call, email);
  const user = await readPath(call, `users/${uid}`);
  if (user?.deletedAt) {
    // A deletion was interrupted before it freed the address.
    await call.auth.deleteUser(uid).catch(nullOn("user-not-found"));
    return accountFor(call, email);
  }
  refuseIf(user?.suspendedAt, "account_suspended");
  return uid;
}

export const verifyCode = {
  who: "anyone",
  input: codeSchema,
  async run(call) {
    const { email, code } = call.input;
    await redeemCode(call, email, code);
    // No claims here: ones inside a custom token would override the account's for good.
    return {
      token: await call.auth.createCustomToken(await accountFor(call, email)),
    };
  },
};
