import { createHash } from "node:crypto";
import { getEarliestSaleDay } from "@gablemark/domain";
import { DATE_ORDERS, detectDateOrder } from "./dates.js";
import { parseSale } from "./parseSale.js";
import { openTable } from "./table.js";

const DATE_ORDER_HINT = `Add --date-order ${DATE_ORDERS.join(" or ")}.`;

/** The sale's property for each optional column that an estimate uses. */
const OPTIONAL_SALE_FIELDS = {
  type: "propertyType",
  beds: "beds",
  baths: "baths",
  year: "yearBuilt",
  lot: "lotSqft",
};

/** `examples` maps each result of detectDateOrder to the first row that gave it. */
function chooseDateOrder(examples) {
  const orders = DATE_ORDERS.filter((order) => examples[order]);
  if (orders.length > 1) {
    throw new Error(
      `The dates mix two orders: ${examples[orders[0]]} and ${examples[orders[1]]}. ${DATE_ORDER_HINT}`,
    );
  }
  if (orders.length === 0 && examples.ambiguous) {
    throw new Error(
      `The date ${examples.ambiguous} could start with its month or its day. ${DATE_ORDER_HINT}`,
    );
  }
  return orders[0];
}

/** Reads every row for the conventions that a single cell can't show. */
async function detectConventions(rows, dateOrder) {
  const dateExamples = {};
  let rowCount = 0;
  let decimalCommaLead = 0;
  for await (const { rowNumber, cells } of rows) {
    rowCount++;
    const order = detectDateOrder(cells.date);
    if (order) dateExamples[order] ??= `"${cells.date}" in row ${rowNumber}`;
    // A latitude has decimals and no thousands, so its separator is unambiguous.
    if (/^-?\d+,\d+$/.test(cells.lat)) decimalCommaLead++;
    else if (cells.lat.includes(".")) decimalCommaLead--;
  }
  return {
    rowCount,
    dateOrder: dateOrder ?? chooseDateOrder(dateExamples),
    hasDecimalComma: decimalCommaLead > 0,
  };
}

/**
 * Returns a function that records a sale's id and returns true if it was seen before.
 * An open-addressing table takes 16 bytes a row, where a Set of ids takes about 100.
 */
function createRepeatDetector(rowCount) {
  const slots = new BigUint64Array(2 * rowCount + 1);
  return (id) => {
    const fingerprint = BigInt(`0x${id.slice(0, 16)}`);
    let index = Number(fingerprint % BigInt(slots.length));
    while (slots[index] !== 0n && slots[index] !== fingerprint)
      index = (index + 1) % slots.length;
    const isRepeat = slots[index] === fingerprint;
    slots[index] = fingerprint;
    return isRepeat;
  };
}

/** Adds one to the entry of `counters` for the error's message, which also keeps its first row. */
function countCause(counters, { message, text }, rowNumber) {
  counters[message] ??= { cause: message, count: 0, rowNumber, text };
  counters[message].count++;
}

/**
 * @typedef {object} SalesSummary
 * @property {string} id A digest of the sales, the same however the file was saved.
 * @property {number} saleCount
 * @property {number} outdatedCount Sales too old for an estimate.
 * @property {{ cause: string, count: number, rowNumber: number, text?: string }[]} skippedRows
 * @property {string[]} emptyFields The optional fields that no sale has, as --columns names them.
 * @property {SalesSummary["skippedRows"]} ignoredCells Optional values left out of sales that were kept.
 */

/**
 * Opens a CSV file of sales. Each method streams the file again, so memory stays level.
 * @param {object} options
 * @param {string} options.today
 * @param {Record<string, string>} [options.namedColumns] Headers by field.
 * @param {Map<string, string>} [options.namedTypes] Property types by normalized label.
 * @param {string} [options.dateOrder] One of DATE_ORDERS; detected when absent.
 */
export async function openSalesFile(
  path,
  { today, namedColumns = {}, namedTypes = new Map(), dateOrder },
) {
  const readRows = await openTable(path, namedColumns);
  const { rowCount, ...conventions } = await detectConventions(
    readRows(),
    dateOrder,
  );
  const format = { ...conventions, namedTypes, today };

  async function* parseRows() {
    const isRepeat = createRepeatDetector(rowCount);
    function parseRow({ cells, hasExtraCells, isTruncated }) {
      if (hasExtraCells)
        return { skipped: { message: "more cells than the header" } };
      if (isTruncated) return { skipped: { message: "last row is cut off" } };
      const result = parseSale(cells, format);
      return result.sale && isRepeat(result.sale.id)
        ? { skipped: { message: "repeat of an earlier row" } }
        : result;
    }
    let parsedCount = 0;
    for await (const row of readRows()) {
      if (++parsedCount > rowCount)
        throw new Error(`${path} changed while it was being read.`);
      yield { ...parseRow(row), rowNumber: row.rowNumber };
    }
  }

  return {
    async *readSales() {
      for await (const { sale } of parseRows()) if (sale) yield sale;
    },

    /** @returns {Promise<SalesSummary>} */
    async summarize(onProgress) {
      const digest = createHash("sha256");
      const earliestDay = getEarliestSaleDay(today);
      const counts = { saleCount: 0, outdatedCount: 0 };
      const skippedRows = {};
      const ignoredCells = {};
      let emptyFields = Object.keys(OPTIONAL_SALE_FIELDS);
      let checkedCount = 0;
      for await (const row of parseRows()) {
        onProgress?.(++checkedCount, rowCount);
        if (row.skipped) {
          countCause(skippedRows, row.skipped, row.rowNumber);
          continue;
        }
        digest.update(JSON.stringify(row.sale));
        counts.saleCount++;
        emptyFields = emptyFields.filter(
          (field) => row.sale[OPTIONAL_SALE_FIELDS[field]] === null,
        );
        if (row.sale.soldOn < earliestDay) counts.outdatedCount++;
        for (const error of row.ignoredCells)
          countCause(ignoredCells, error, row.rowNumber);
      }
      return {
        ...counts,
        emptyFields,
        id: digest.digest("hex").slice(0, 12),
        skippedRows: Object.values(skippedRows),
        ignoredCells: Object.values(ignoredCells),
      };
    },
  };
}
