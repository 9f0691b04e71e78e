import { basename } from "node:path";
import { formatCount, groupDigits, idField, utcDay } from "@gablemark/domain";
import { readPath, readQuery } from "../../functions/lib/store.js";
import {
  removeSalesImport,
  saveSalesImport,
} from "../../functions/valuation/salesImports.js";
import {
  openSalesFileFromOptions,
  SALES_FILE_OPTIONS,
} from "../sales/fileOptions.js";

const CHECK_PROGRESS_INTERVAL = 50_000;
const WRITE_PROGRESS_INTERVAL = 2_000;
const MAX_QUOTED_LENGTH = 60;

function formatCause({ cause, count, rowNumber, text }) {
  const example = text ? `: "${text.slice(0, MAX_QUOTED_LENGTH)}"` : "";
  return `  ${count} ${cause} (first in row ${rowNumber}${example})`;
}

const formatCauses = (heading, causes) =>
  causes.length === 0 ? [] : [heading, ...causes.map(formatCause)];

/** `outcome` is what happened to the sales: "ready" or "imported". */
function formatSummary(summary, outcome) {
  const { saleCount, outdatedCount, skippedRows, ignoredCells, emptyFields } =
    summary;
  const skippedCount = skippedRows.reduce((total, row) => total + row.count, 0);
  return [
    ...formatCauses("Rows skipped:", skippedRows),
    ...formatCauses("Values left out of sales that were kept:", ignoredCells),
    saleCount > 0 &&
      emptyFields.length > 0 &&
      `No values found for: ${emptyFields.join(", ")}. If the file has them, name their columns with --columns.`,
    outdatedCount > 0 &&
      `Over 24 months old, so not used in estimates: ${outdatedCount}`,
    `${saleCount} sales ${outcome}, ${skippedCount} skipped`,
  ]
    .filter(Boolean)
    .join("\n");
}

export const importSales = {
  options: SALES_FILE_OPTIONS,
  flags: ["dry-run"],
  isOffline: (options) => options["dry-run"],
  async run(server, options, { onProgress }) {
    const salesFile = await openSalesFileFromOptions(options, server.now);
    const summary = await salesFile.summarize((count, rowCount) => {
      if (count % CHECK_PROGRESS_INTERVAL === 0)
        onProgress?.(
          `Checked ${groupDigits(count)} of ${groupDigits(rowCount)} rows`,
        );
    });
    if (options["dry-run"]) return formatSummary(summary, "ready");

    const { id, saleCount } = summary;
    if (saleCount === 0) throw new Error(formatSummary(summary, "imported"));
    const writtenCount = await saveSalesImport(
      server,
      { id, saleCount, fileName: basename(options.file) },
      salesFile.readSales(),
      (count) => {
        if (count % WRITE_PROGRESS_INTERVAL === 0 || count === saleCount)
          onProgress?.(
            `Saved ${groupDigits(count)} of ${groupDigits(saleCount)} sales`,
          );
      },
    );
    return writtenCount === 0
      ? `These sales were already imported as ${id}. Nothing changed.`
      : `Import id: ${id}\n${formatSummary(summary, "imported")}`;
  },
};

function formatImport({ id, importedAt, fileName, saleCount, savedCount }) {
  const note =
    savedCount < saleCount
      ? "  (incomplete: import it again or remove it)"
      : "";
  return `${id}  ${utcDay(importedAt)}  ${formatCount(saleCount, "sale")}  ${fileName}${note}`;
}

export const listImports = {
  options: [],
  async run(server) {
    const imports = await readQuery(
      server,
      server.db.collection("salesImports").orderBy("importedAt"),
    );
    return imports.map(formatImport).join("\n") || "No sales are imported.";
  },
};

export const removeImport = {
  options: ["id"],
  async run(server, { id = "" }, { onProgress }) {
    const salesImport =
      idField.safeParse(id).success &&
      (await readPath(server, `salesImports/${id}`));
    if (!salesImport)
      throw new Error(`--id: No import has the id "${id}". See list-imports.`);
    const deletedCount = await removeSalesImport(server, id, (count) =>
      onProgress?.(`Deleted ${formatCount(count, "sale")}`),
    );
    return `Removed ${salesImport.fileName} and the ${formatCount(deletedCount, "sale")} that no other import holds.`;
  },
};
