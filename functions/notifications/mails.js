import escapeHtml from "escape-html";
import { formatAdvice, tidyLine } from "@gablemark/domain";
import { renderAdvice } from "./adviceHtml.js";

const INK = "#1D2327";
const ACTION = "#377473";
const BODY = "#4D4D4D";

const paragraph = (text, style = "") =>
  `<p style="margin:0 0 16px;font-size:16px;line-height:24px;color:${BODY};${style}">${escapeHtml(text).replace(/\n/g, "<br>")}</p>`;

/** Mail clients decode "=?...?=" in a header (RFC 2047), so users' text must not contain "=?". */
const toSubjectLine = (text) => tidyLine(text).replaceAll("=?", "= ?");

function buildMail({ subject, heading, text, html, footer }) {
  return {
    subject: toSubjectLine(subject),
    text: `${heading}\n\n${text}\n\n${footer}\n`,
    html: `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(heading)}</title></head>
<body style="margin:0;padding:16px;background:#F6F6F6;font-family:Jost,Futura,Helvetica,Arial,sans-serif">
<table role="presentation" align="center" cellspacing="0" cellpadding="0" style="width:100%;max-width:560px;table-layout:fixed;word-wrap:break-word">
<tr><td style="padding:20px 24px;background:${INK};border-radius:16px 16px 0 0;color:#FDFDFD;font-size:20px;font-weight:700"><span style="color:#F0913A">&#10003;</span> Gablemark</td></tr>
<tr><td style="padding:24px 24px 8px;background:#FDFDFD;border-radius:0 0 16px 16px">
<h1 style="margin:0 0 12px;font-size:24px;color:${ACTION}">${escapeHtml(heading)}</h1>
${html}
</td></tr>
<tr><td style="padding:16px 24px">${paragraph(footer, "font-size:12px;line-height:16px")}</td></tr>
</table></body></html>`,
  };
}

export function signInMail(code, minutes) {
  const note = `Enter it in the app within ${minutes} minutes. It works once.`;
  return buildMail({
    subject: `${code} is your Gablemark code`,
    heading: "Your sign-in code",
    text: `${code}\n\n${note}`,
    html:
      paragraph(
        code,
        `font-size:36px;line-height:48px;font-weight:700;letter-spacing:8px;color:${INK}`,
      ) + paragraph(note),
    footer: "If you didn’t ask for this code, you can ignore this email.",
  });
}

export function buildNotificationMail({ title, body, address }, advice) {
  const next = advice
    ? "Open the deal in Gablemark to work through this. The app checks your fixes as you make them."
    : "Open Gablemark for the details.";
  return buildMail({
    subject: address ? `${title}: ${address}` : title,
    heading: title,
    text: [body, advice && formatAdvice(advice), next]
      .filter(Boolean)
      .join("\n\n"),
    html:
      paragraph(body) + (advice ? renderAdvice(advice) : "") + paragraph(next),
    footer: "Choose which emails you get in the app, under Profile.",
  });
}
