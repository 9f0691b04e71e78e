import escapeHtml from "escape-html";
import {
  describeDemandGain,
  getItemTitle,
  getItemWeight,
  listItemRows,
  OUTLOOKS,
} from "@gablemark/domain";
import {
  MAIL_COLORS,
  renderCard,
  renderParagraph,
  renderTitle,
} from "./mailLayout.js";

const joinHtml = (...fragments) => fragments.filter(Boolean).join("\n");

const renderSection = (title, text) =>
  text && renderTitle(title) + renderParagraph(text);

const renderDetail = (detail) =>
  detail ? `<br><span style="font-size:12px">${escapeHtml(detail)}</span>` : "";

function renderTable(rows) {
  if (rows.length === 0) return null;
  const cellStyle = `padding:6px 0;border-top:1px solid ${MAIL_COLORS.divider}`;
  const rowsHtml = rows.map(
    ({ label, detail, value }) =>
      `<tr><th scope="row" align="left" style="${cellStyle};font-weight:400;color:${MAIL_COLORS.body}">${escapeHtml(label)}${renderDetail(detail)}</th><td align="right" style="${cellStyle};padding-left:12px;white-space:nowrap;font-weight:700;color:${MAIL_COLORS.ink}">${escapeHtml(value)}</td></tr>`,
  );
  return `<table cellspacing="0" style="width:100%;margin:0 0 16px;font-size:16px">${rowsHtml.join("")}</table>`;
}

function renderItem(item, advice) {
  const weightColor = item.mustFix ? MAIL_COLORS.danger : MAIL_COLORS.action;
  const demandGain = describeDemandGain(item, advice);
  return renderCard(
    joinHtml(
      renderParagraph(
        getItemWeight(item),
        `margin:0;font-size:12px;font-weight:700;color:${weightColor}`,
      ),
      renderSection(getItemTitle(item), item.text),
      renderTable(listItemRows(item, advice)),
      demandGain && renderParagraph(demandGain),
      renderSection("Reviewer’s note", item.note),
    ),
    `border:1px solid ${MAIL_COLORS.divider}`,
  );
}

/** @param {import("../domain/advice/compose.js").Advice} advice */
export function renderAdvice(advice) {
  const outlook = OUTLOOKS[advice.outlook];
  return joinHtml(
    outlook &&
      renderCard(
        renderSection(outlook.label, outlook.meaning),
        `background:${MAIL_COLORS.actionWash}`,
      ),
    renderSection("What’s good", advice.praise),
    ...advice.items.map((item) => renderItem(item, advice)),
    renderSection("From your reviewer", advice.text),
  );
}
