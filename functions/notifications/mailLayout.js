import escapeHtml from "escape-html";

// Each function takes plain text and escapes it, except for parameters named `html`.

export const MAIL_COLORS = {
  ink: "#1D2327",
  action: "#377473",
  actionWash: "#E9EFEF",
  body: "#4D4D4D",
  danger: "#A20E0E",
  divider: "#E8E8E8",
  card: "#FDFDFD",
  page: "#F6F6F6",
  attention: "#F0913A",
};

const { ink, action, body, card, page, attention } = MAIL_COLORS;

const BUTTON_STYLE = `display:inline-block;margin:0 0 16px;padding:14px 28px;border:0;border-radius:24px;background:${action};color:${card};font-family:inherit;font-size:16px;line-height:20px;font-weight:700;text-decoration:none`;
const FOOTNOTE_STYLE = "margin:0 0 8px;font-size:12px;line-height:16px";

export const renderParagraph = (text, style = "") =>
  `<p style="margin:0 0 16px;font-size:16px;line-height:24px;color:${body};${style}">${escapeHtml(text).replace(/\n/g, "<br>")}</p>`;

export const renderTitle = (text) =>
  renderParagraph(text, `margin:0 0 4px;font-weight:700;color:${ink}`);

export const renderCard = (html, style) =>
  `<div style="margin:0 0 16px;padding:16px 16px 1px;border-radius:12px;${style}">${html}</div>`;

export const renderLinkButton = (label, url) =>
  `<a href="${escapeHtml(url)}" style="${BUTTON_STYLE}">${escapeHtml(label)}</a>`;

/** Posts to the page's own URL. */
export const renderSubmitButton = (label) =>
  `<form method="post"><button style="${BUTTON_STYLE}">${escapeHtml(label)}</button></form>`;

export const renderFootnote = (text) => renderParagraph(text, FOOTNOTE_STYLE);

export const renderFootnoteLink = (label, url) =>
  `<p style="${FOOTNOTE_STYLE}"><a href="${escapeHtml(url)}" style="color:${body}">${escapeHtml(label)}</a></p>`;

/** The frame of every mail, and of the pages that their links open. */
export const renderDocument = ({
  heading,
  html,
  headHtml = "",
  footerHtml = "",
}) => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">${headHtml}<title>${escapeHtml(heading)}</title></head>
<body style="margin:0;padding:16px;background:${page};font-family:Jost,Futura,Helvetica,Arial,sans-serif">
<table role="presentation" align="center" cellspacing="0" cellpadding="0" style="width:100%;max-width:560px;table-layout:fixed;word-wrap:break-word">
<tr><td style="padding:20px 24px;background:${ink};border-radius:16px 16px 0 0;color:${card};font-size:20px;font-weight:700"><span style="color:${attention}">&#10003;</span> Gablemark</td></tr>
<tr><td style="padding:24px 24px 8px;background:${card};border-radius:0 0 16px 16px">
<h1 style="margin:0 0 12px;font-size:24px;color:${action}">${escapeHtml(heading)}</h1>
${html}
</td></tr>
<tr><td style="padding:16px 24px">${footerHtml}</td></tr>
</table></body></html>`;
