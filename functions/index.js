import {
  defineInt,
  defineSecret,
  defineString,
} from "firebase-functions/params";
import { onInit } from "firebase-functions/v2/core";
import { createFunctions } from "./createFunctions.js";
import { createMailer } from "./lib/mailer.js";
import { mediaStore, pushSender } from "./operatorAdapters.js";

const smtpHost = defineString("SMTP_HOST");
const smtpPort = defineInt("SMTP_PORT", { default: 587 });
const smtpUser = defineString("SMTP_USER");
const mailFrom = defineString("MAIL_FROM");
const smtpPassword = defineSecret("SMTP_PASSWORD");
const codeSecret = defineSecret("SIGN_IN_CODE_SECRET");

// Settings have no values while a deploy is reading this file.
let mailer;
onInit(() => {
  mailer = createMailer({
    host: smtpHost.value(),
    port: smtpPort.value(),
    auth: { user: smtpUser.value(), pass: smtpPassword.value() },
    from: mailFrom.value(),
  });
});

export const {
  accounts,
  deals,
  reviews,
  searches,
  showings,
  places,
  deliverNotification,
  followUpDealEvent,
  housekeeping,
} = createFunctions({
  mailer: { send: (mail) => mailer.send(mail) },
  mediaStore,
  pushSender,
  codeSecret: () => codeSecret.value(),
  secrets: [smtpPassword, codeSecret],
});
