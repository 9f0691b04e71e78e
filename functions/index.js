import {
  defineInt,
  defineSecret,
  defineString,
} from "firebase-functions/params";
import { createFunctions } from "./createFunctions.js";
import { firebaseApp } from "./lib/firebaseApp.js";
import { createMailer } from "./lib/mailer.js";
import { createMediaStore, createPushSender } from "./operatorAdapters.js";

const smtpHost = defineString("SMTP_HOST");
const smtpPort = defineInt("SMTP_PORT", { default: 587 });
const smtpUser = defineString("SMTP_USER");
const mailFrom = defineString("MAIL_FROM");
const smtpPassword = defineSecret("SMTP_PASSWORD");
const codeSecret = defineSecret("SIGN_IN_CODE_SECRET");

// Read at send time: settings have no values while a deploy loads this file,
// and a secret has one only in the functions that it is bound to.
const sendMail = (mail) =>
  createMailer({
    host: smtpHost.value(),
    port: smtpPort.value(),
    auth: { user: smtpUser.value(), pass: smtpPassword.value() },
    from: mailFrom.value(),
  }).send(mail);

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
  mailer: { send: sendMail },
  mediaStore: createMediaStore(firebaseApp),
  pushSender: createPushSender(firebaseApp),
  codeSecret: () => codeSecret.value(),
  secrets: [smtpPassword, codeSecret],
});
