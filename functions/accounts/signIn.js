import { error as logError, warn } from "firebase-functions/logger";
import pTimeout, { TimeoutError } from "p-timeout";
import { codeSchema, emailSchema, ActionError } from "@gablemark/domain";
import { describeSendError, isUndeliverable } from "../lib/smtpErrors.js";
import { buildSignInMail } from "../notifications/mails.js";
import { findOrCreateAuthUser } from "./authUsers.js";
import { issueCode, redeemCode, refundCode } from "./signInCodes.js";
import { CODE_LIFETIME_MINUTES } from "./signInLimits.js";

/** Shorter than the app's 30-second timeout for a callable. */
const MAIL_TIMEOUT_MS = 15_000;

/** Never looks the account up, so the answer can't show whether one exists. */
export const requestCode = {
  allowedRoles: "anyone",
  input: emailSchema,
  async run(context) {
    const { email } = context.input;
    const { code, hash } = await issueCode(context, email);
    const mail = buildSignInMail({
      id: `${hash}_${context.now}`,
      email,
      code,
      lifetimeMinutes: CODE_LIFETIME_MINUTES,
    });
    try {
      await pTimeout(context.mailer.send(mail), {
        milliseconds: MAIL_TIMEOUT_MS,
      });
    } catch (error) {
      const isAddressRefused = isUndeliverable(error);
      // A mistyped address is routine. Any other failure blocks sign-in, so it must alert the operator.
      const log = isAddressRefused ? warn : logError;
      log("A sign-in code could not be mailed", describeSendError(error));
      const mayArrive = error instanceof TimeoutError;
      await refundCode(context, email, hash, { mayArrive, isAddressRefused });
      throw new ActionError(mayArrive ? "mail_slow" : "mail_failed");
    }
  },
};

export const verifyCode = {
  allowedRoles: "anyone",
  input: codeSchema,
  async run(context) {
    await redeemCode(context, context.input);
    const { uid } = await findOrCreateAuthUser(context, context.input.email);
    // No claims here: ones inside a custom token would override the account's for good.
    return { token: await context.auth.createCustomToken(uid) };
  },
};
