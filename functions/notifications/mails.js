import { formatAdvice, tidyLine } from "@gablemark/domain";
import { readPath } from "../lib/store.js";
import { renderAdvice } from "./adviceHtml.js";
import { ALERT_KIND, buildOpenUrl, buildUnsubscribeUrl } from "./links.js";
import {
  MAIL_COLORS,
  renderDocument,
  renderFootnote,
  renderFootnoteLink,
  renderLinkButton,
  renderParagraph,
} from "./mailLayout.js";

// A block is one part of a mail in both of its forms: `{ text, html }`.

const CODE_STYLE = `font-size:36px;line-height:48px;font-weight:700;letter-spacing:8px;color:${MAIL_COLORS.ink}`;

const buildParagraph = (text, style) => ({
  text,
  html: renderParagraph(text, style),
});

const buildFootnote = (text) => ({ text, html: renderFootnote(text) });

const buildLink = (label, url, renderLink) => ({
  text: `${label}: ${url}`,
  html: renderLink(label, url),
});

const joinHtml = (blocks) => blocks.map(({ html }) => html).join("\n");

/** Mail clients decode "=?...?=" in a header (RFC 2047), so users' text must not contain "=?". */
const toSubjectLine = (text) => tidyLine(text).replaceAll("=?", "= ?");

function buildContent({ subject, heading, blocks, footerBlocks }) {
  const paragraphs = [...blocks, ...footerBlocks].map(({ text }) => text);
  return {
    subject: toSubjectLine(subject),
    text: `${[heading, ...paragraphs].join("\n\n")}\n`,
    html: renderDocument({
      heading,
      html: joinHtml(blocks),
      footerHtml: joinHtml(footerBlocks),
    }),
  };
}

/** @returns {import("../lib/mailer.js").Mail} */
export const buildSignInMail = ({ id, email, code, lifetimeMinutes }) => ({
  id,
  queue: "codes",
  to: email,
  ...buildContent({
    subject: `${code} is your Gablemark code`,
    heading: "Your sign-in code",
    blocks: [
      buildParagraph(code, CODE_STYLE),
      buildParagraph(
        `Enter it in the app within ${lifetimeMinutes} minutes. It works once.`,
      ),
    ],
    footerBlocks: [
      buildFootnote(
        "If you didn’t ask for this code, you can ignore this email.",
      ),
    ],
  }),
});

const buildAdviceBlocks = (advice) => [
  { text: formatAdvice(advice), html: renderAdvice(advice) },
  buildParagraph(
    "Open the deal in Gablemark to work through this. The app checks your fixes as you make them.",
  ),
];

function getButtonLabel({ dealId, showingId }, { role }) {
  if (showingId && role !== "wholesaler") return "Open the showing";
  return dealId ? "Open the deal" : "Open Gablemark";
}

/** @returns {Promise<import("../lib/mailer.js").Mail>} */
export async function buildNotificationMail(server, user, notification) {
  const { id, kind, title, body, address, dealId, adviceVersion } =
    notification;
  const rejection =
    adviceVersion &&
    (await readPath(server, `deals/${dealId}/events/${adviceVersion}`));
  const isAlert = kind === ALERT_KIND;
  const unsubscribeUrl = isAlert
    ? buildUnsubscribeUrl(server, user.id)
    : undefined;
  return {
    id,
    queue: isAlert ? "alerts" : "notifications",
    to: user.email,
    unsubscribeUrl,
    ...buildContent({
      subject: address ? `${title}: ${address}` : title,
      heading: title,
      blocks: [
        buildParagraph(body),
        ...(rejection ? buildAdviceBlocks(rejection.advice) : []),
        buildLink(
          getButtonLabel(notification, user),
          buildOpenUrl(server, notification),
          renderLinkButton,
        ),
      ],
      footerBlocks: [
        buildFootnote("Choose which emails you get in the app, under Profile."),
        isAlert &&
          buildLink(
            "Unsubscribe from new matches",
            unsubscribeUrl,
            renderFootnoteLink,
          ),
        buildFootnote(server.getMailSettings().postalAddress),
      ].filter(Boolean),
    }),
  };
}
