import {
  defineInt,
  defineSecret,
  defineString,
  projectID,
} from "firebase-functions/params";
import { createFunctions } from "./createFunctions.js";
import { firebaseApp } from "./lib/firebaseApp.js";
import { createMailer } from "./lib/mailer.js";
import { createMediaStore, createPushSender } from "./operatorAdapters.js";

const smtpHost = defineString("SMTP_HOST");
const smtpPort = defineInt("SMTP_PORT", { default: 587 });
const smtpUser = defineString("SMTP_USER");
const mailFrom = defineString("MAIL_FROM");
const postalAddress = defineString("MAIL_POSTAL_ADDRESS");
const smtpPassword = defineSecret("SMTP_PASSWORD");
const codeSecret = defineSecret("SIGN_IN_CODE_SECRET");

let mailer;

// Created at the first send: settings have no values while a deploy loads this file,
// and a secret has one only in the functions that it is bound to.
function sendMail(mail) {
  mailer ??= createMailer({
    host: smtpHost.value(),
    port: smtpPort.value(),
    auth: { user: smtpUser.value(), pass: smtpPassword.value() },
    from: mailFrom.value(),
  });
  return mailer.send(mail);
}

export const {
  accounts,
  deals,
  reviews,
  searches,
  showings,
  places,
  links,
  deliverNotification,
  deliverAlert,
  followUpDealEvent,
  housekeeping,
} = createFunctions({
  mailer: { send: sendMail },
  getMailSettings: () => ({
    linksUrl: `https://us-central1-${projectID.value()}.cloudfunctions.net/links`,
    postalAddress: postalAddress.value(),
  }),
  mediaStore: createMediaStore(firebaseApp),
  pushSender: createPushSender(firebaseApp),
  codeSecret: () => codeSecret.value(),
  secrets: [smtpPassword, codeSecret],
});
