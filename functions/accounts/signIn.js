import { warn } from "firebase-functions/logger";
import { codeSchema, emailSchema, ActionError } from "@gablemark/domain";
import { signInMail } from "../notifications/mails.js";
import { findOrCreateAuthUser } from "./authUsers.js";
import {
  CODE_MINUTES,
  issueCode,
  redeemCode,
  withdrawCode,
} from "./signInCodes.js";

/** Never looks the account up, so the answer can't show whether one exists. */
export const requestCode = {
  allowedRoles: "anyone",
  input: emailSchema,
  async run(call) {
    const { email } = call.input;
    const code = await issueCode(call, email);
    try {
      await call.mailer.send({ to: email, ...signInMail(code, CODE_MINUTES) });
    } catch (error) {
      warn("A sign-in code could not be mailed", {
        cause: error.code ?? error.name,
      });
      await withdrawCode(call, email, code);
      throw new ActionError("mail_failed");
    }
  },
};

export const verifyCode = {
  allowedRoles: "anyone",
  input: codeSchema,
  async run(call) {
    const { email, code } = call.input;
    await redeemCode(call, email, code);
    const { uid } = await findOrCreateAuthUser(call, email);
    // No claims here: ones inside a custom token would override the account's for good.
    return { token: await call.auth.createCustomToken(uid) };
  },
};
