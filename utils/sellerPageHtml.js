import escapeHtml from "escape-html";
import { formatDollars } from "@gablemark/domain";
import theme from "../styles/theme";

const { color } = theme;

// Sized in points, so that eleven lines, ten photos and the longest address fit one US Letter page.
const STYLES = `
@page { size: letter; margin: 0 }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact }
body { padding: 36pt; font: 12pt/16pt Futura, Helvetica, Arial, sans-serif; color: ${color.ink}; overflow-wrap: anywhere }
h1 { font-size: 18pt; line-height: 23pt; padding-bottom: 8pt; margin-bottom: 12pt; border-bottom: 2pt solid ${color.action} }
.caption { font-size: 9pt; color: ${color.muted} }
ul { columns: 2; column-gap: 24pt; margin: 12pt 0; padding: 0 }
li { display: flex; justify-content: space-between; padding: 3pt 0; border-bottom: 1pt solid ${color.divider}; break-inside: avoid }
.photos { display: grid; grid-template-columns: repeat(4, 1fr); gap: 4pt 8pt }
img { display: block; width: 100%; height: 76pt; border-radius: 6pt; object-fit: cover }
.offer { margin: 14pt 0 10pt; padding: 14pt; border-radius: 8pt; font-size: 15pt; line-height: 20pt; font-weight: bold; color: ${color.action}; background: ${color.actionWash} }`;

const renderParagraph = (text, className = "") =>
  text ? `<p class="${className}">${escapeHtml(text)}</p>` : "";

const renderLine = ({ label, cost }) =>
  `<li>${escapeHtml(label)}<b>${formatDollars(cost)}</b></li>`;

const renderPhoto = ({ label, photoUrl }) =>
  photoUrl
    ? `<figure><img alt="" src="${escapeHtml(photoUrl)}"><figcaption class="caption">${escapeHtml(label)}</figcaption></figure>`
    : "";

/** A SellerPage as an HTML document. Each line also has a `photoUrl`, or null. */
export const renderSellerPage = (page) => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>${escapeHtml(page.address)}</title><style>${STYLES}</style></head>
<body>
${renderParagraph("Prepared for the owner of", "caption")}
<h1>${escapeHtml(page.address)}</h1>
${renderParagraph(page.repairSummary)}
<ul>${page.lines.map(renderLine).join("")}</ul>
<div class="photos">${page.lines.map(renderPhoto).join("")}</div>
${renderParagraph(page.offerText, "offer")}
${renderParagraph(page.disclaimer, "caption")}
</body></html>`;
