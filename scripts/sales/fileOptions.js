import { statSync } from "node:fs";
import { PROPERTY_TYPES } from "@gablemark/domain";
import { getLatestToday } from "../../functions/deals/datedRules.js";
import { validateColumnFields } from "./columns.js";
import { DATE_ORDERS } from "./dates.js";
import { normalizeLabel } from "./propertyTypes.js";
import { openSalesFile } from "./salesFile.js";

/** The command-line options that say how to read a sales file. */
export const SALES_FILE_OPTIONS = ["file", "columns", "types", "date-order"];

/** Parses "a=b,c=d" into [["a", "b"], ["c", "d"]]. A value may contain commas. */
function parsePairs(options, name) {
  if (options[name] === undefined) return [];
  return options[name].split(/,(?=[^,=]*=)/).map((pair) => {
    const parts = pair.split("=").map((part) => part.trim());
    if (parts.length !== 2)
      throw new Error(`--${name}: "${pair}" is not of the form name=value.`);
    return parts;
  });
}

function parseNamedTypes(options) {
  const types = Object.keys(PROPERTY_TYPES);
  const entries = parsePairs(options, "types").map(([label, type]) => {
    if (!types.includes(type))
      throw new Error(`--types: "${type}" is not one of ${types.join(", ")}.`);
    return [normalizeLabel(label), type];
  });
  return new Map(entries);
}

/** Validates SALES_FILE_OPTIONS and opens the file that they describe. */
export function openSalesFileFromOptions(options, now) {
  const { file, "date-order": dateOrder } = options;
  if (!file) throw new Error("--file: Name the CSV file to read.");
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`--file: ${file} is not a file.`);
  if (stats.size === 0) throw new Error(`--file: ${file} is empty.`);
  if (dateOrder !== undefined && !DATE_ORDERS.includes(dateOrder))
    throw new Error(`--date-order: Use ${DATE_ORDERS.join(" or ")}.`);
  const namedColumns = Object.fromEntries(parsePairs(options, "columns"));
  validateColumnFields(namedColumns);

  return openSalesFile(file, {
    namedColumns,
    namedTypes: parseNamedTypes(options),
    dateOrder,
    today: getLatestToday(now),
  });
}
