import { createReadStream } from "node:fs";
import { CsvError, parse } from "csv-parse";
import { removeInvisibleCharacters, tidyLine } from "@gablemark/domain";
import { matchHeaders, resolveColumns } from "./columns.js";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_HEADER_ROW = 50;
const MAX_ROW_LENGTH = 1_000_000;

const MISSING_VALUE = /^(#?n\/?a|nan|null|none|unknown|[-\u2013\u2014.?]+)$/i;

const TOTAL_LABEL = /^\s*(grand |sub)?totals?:?\s*$/i;

function cleanCell(cell = "") {
  const text = tidyLine(removeInvisibleCharacters(cell))
    // Exports write ="01451" to stop a spreadsheet from dropping the zero.
    .replace(/^="(.*)"$/, "$1");
  return MISSING_VALUE.test(text) ? "" : text;
}

/** Yields each record's cells with its row number, as a spreadsheet counts. */
async function* readRecords(path, options) {
  const file = createReadStream(path);
  const parser = parse({
    bom: true,
    ltrim: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_LENGTH,
    ...options,
  });
  file.on("error", (error) => parser.destroy(error));
  let rowNumber = 0;
  try {
    for await (const record of file.pipe(parser))
      yield { record, rowNumber: ++rowNumber };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error(
      `Row ${error.records + 1} is not valid CSV. Check its quotation marks. (${error.code})`,
    );
  } finally {
    file.destroy();
  }
}

/** The header is the row, under any delimiter, that names the most fields. */
async function findHeader(path, namedColumns) {
  let header = null;
  for (const delimiter of DELIMITERS) {
    const records = readRecords(path, {
      delimiter,
      to: MAX_HEADER_ROW,
      skip_records_with_error: true,
    });
    for await (const { record, rowNumber } of records) {
      const fieldCount = Object.keys(matchHeaders(record, namedColumns)).length;
      if (fieldCount > (header?.fieldCount ?? 0))
        header = {
          names: record.map(tidyLine),
          rowNumber,
          delimiter,
          fieldCount,
        };
    }
  }
  if (!header) {
    throw new Error(
      `${path} has no header with a known column name in its first ${MAX_HEADER_ROW} rows. Save it as CSV in UTF-8 with a header row, or name the columns with --columns.`,
    );
  }
  return header;
}

/**
 * Finds a file's delimiter, header and columns. Returns a function that streams the data
 * rows as { rowNumber, cells, hasExtraCells, isTruncated }, with `cells` keyed by field.
 */
export async function openTable(path, namedColumns) {
  const header = await findHeader(path, namedColumns);
  const columns = Object.entries(resolveColumns(header.names, namedColumns));
  const hasText = (cell) => /[\p{L}\p{N}]/u.test(cell);
  // A note fills one cell, and joined downloads repeat the header.
  const isDataRow = (record) =>
    record.filter(hasText).length > 1 &&
    !TOTAL_LABEL.test(record.find(hasText)) &&
    columns.some(
      ([, index]) => cleanCell(record[index]) !== header.names[index],
    );

  return async function* readRows() {
    const records = readRecords(path, { delimiter: header.delimiter });
    let row = null;
    let rowCount = 0;
    let shortRowCount = 0;
    for await (const { record, rowNumber } of records) {
      if (rowNumber <= header.rowNumber || !isDataRow(record)) continue;
      if (row) yield row;
      const cells = {};
      for (const [field, index] of columns)
        cells[field] = cleanCell(record[index]);
      const hasExtraCells = record.slice(header.names.length).some(hasText);
      const isShort = record.length < header.names.length;
      row = { rowNumber, cells, hasExtraCells, isShort };
      rowCount++;
      if (isShort) shortRowCount++;
    }
    if (!row) return;
    // An interrupted download can end inside a number.
    const isTruncated = row.isShort && shortRowCount === 1 && rowCount > 1;
    yield { ...row, isTruncated };
  };
}
