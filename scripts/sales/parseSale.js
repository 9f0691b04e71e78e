import { createHash } from "node:crypto";
import {
  formatDollars,
  groupDigits,
  LEAST_PRICE,
  MOST_VALUE,
  readDollars,
  readLotSize,
  readQuantity,
  readSquareFeet,
  SQUARE_FEET_PER_ACRE,
} from "@gablemark/domain";
import { parseDate } from "./dates.js";
import { normalizeLabel, parsePropertyType } from "./propertyTypes.js";

const MAX_ADDRESS_LENGTH = 120;
const EARLIEST_SALE_DAY = "1950-01-01";

const SOLD_STATUS =
  /\b(sold|closed?|settled|past sale|completed?|recorded|sld|cls|clsd)\b|^s$/;

/** An MLS closes a lease as it does a sale, with the rent as its price. */
const LEASE = /\b(leased?|rent(al|ed)?)s?\b|residentiallease/;

/** 1420, 1420.000 or 1.42e+3. After four digits a period can't be a thousands separator. */
const PLAIN_NUMBER = /^(\d+|\d{4,}\.\d+|\d+(\.\d+)?e\+?\d+)$/i;

const readPrice = (text) => readDollars(text.replace(/\.\d\d$/, ""));

/** The reader and the plausible range of each numeric field. */
// prettier-ignore
const NUMBER_FIELDS = {
  price:        { noun: "price",      min: LEAST_PRICE, max: MOST_VALUE, read: readPrice, format: formatDollars },
  sqft:         { noun: "size",       min: 100,   max: 100_000,    read: readSquareFeet },
  beds:         { noun: "beds",       min: 0,     max: 50,         read: readQuantity("3", "beds") },
  baths:        { noun: "baths",      min: 0,     max: 50,         read: readQuantity("1.5", "baths") },
  "full-baths": { noun: "full baths", min: 0,     max: 50,         read: readQuantity("1", "baths") },
  "half-baths": { noun: "half baths", min: 0,     max: 50,         read: readQuantity("1", "baths") },
  year:         { noun: "year built", min: 1600,  max: 2100,       read: readQuantity("1968"), format: String },
  lot:          { noun: "lot size",   min: 100,   max: 50_000_000, read: readLotSize },
  acres:        { noun: "acres",      min: 0.002, max: 1_000,      read: readQuantity("0.25", "acres") },
};

/** Why a row, or one of its optional values, can't be used. `text` is the cell. */
class CellError extends Error {
  constructor(message, text) {
    super(message);
    this.text = text;
  }
}

/** Rewrites 1.234,5 as 1,234.5 in a file that has decimal commas. */
const normalizeSeparators = (text, { hasDecimalComma }) =>
  hasDecimalComma
    ? text.replace(/[.,](?=\d)/g, (mark) => (mark === "." ? "," : "."))
    : text;

/** Returns null for a blank cell, and for 0, which files write for "unknown". */
function parseNumber(cells, field, format) {
  const text = cells[field];
  if (!text) return null;
  const { noun, min, max, read } = NUMBER_FIELDS[field];
  const normalized = normalizeSeparators(text, format);
  const value = PLAIN_NUMBER.test(normalized)
    ? Number(normalized)
    : read(normalized).value;
  if (value === undefined) throw new CellError(`unreadable ${noun}`, text);
  if (value === 0) return null;
  if (value < min || value > max) {
    const formatLimit = NUMBER_FIELDS[field].format ?? groupDigits;
    throw new CellError(
      `${noun} outside ${formatLimit(min)} to ${formatLimit(max)}`,
      text,
    );
  }
  return value;
}

function parseRequiredNumber(cells, field, format) {
  const value = parseNumber(cells, field, format);
  if (value === null) throw new CellError(`no ${NUMBER_FIELDS[field].noun}`);
  return Math.round(value);
}

/** Reads -83.65, (83.65), 83.65- and 83.65° W. */
function parseDegrees(text, maxDegrees) {
  const match = /^([-+\u2212(]?)(\d+(?:[.,]\d+)?)°? ?([-)nsew]?)$/i.exec(text);
  const degrees = Number(match?.[2].replace(",", "."));
  if (!(degrees <= maxDegrees))
    throw new CellError("position is not in degrees", text);
  return /[-\u2212(sw]/i.test(match[1] + match[3]) ? -degrees : degrees;
}

const isNearUnitedStates = ({ lat, lng }) => lat > 17 && lat < 72 && lng < -64;

function parsePosition(cells) {
  const lat = cells.lat && parseDegrees(cells.lat, 90);
  const lng = cells.lng && parseDegrees(cells.lng, 180);
  if (!lat || !lng) throw new CellError("no position");
  if (isNearUnitedStates({ lat: lng, lng: lat }))
    throw new CellError("latitude and longitude are swapped", cells.lat);
  if (isNearUnitedStates({ lat, lng: -lng }))
    throw new CellError("longitude lacks its minus sign", cells.lng);
  return { lat, lng };
}

function parseSoldOn({ date }, format) {
  if (!date) throw new CellError("no sale date");
  const soldOn = parseDate(date, format);
  if (!soldOn) throw new CellError("unreadable sale date", date);
  if (soldOn < EARLIEST_SALE_DAY)
    throw new CellError("sale date before 1950", date);
  if (soldOn > format.today)
    throw new CellError("sale date in the future", date);
  return soldOn;
}

function parseRequiredFields(cells, format) {
  const status = normalizeLabel(cells.status ?? "");
  if (status && (!SOLD_STATUS.test(status) || /\b(not|pending)\b/.test(status)))
    throw new CellError("not sold", cells.status);
  if (LEASE.test(status))
    throw new CellError("lease, not a sale", cells.status);
  if (LEASE.test(normalizeLabel(cells["listing-type"] ?? "")))
    throw new CellError("lease, not a sale", cells["listing-type"]);
  const propertyType = parsePropertyType(cells.type ?? "", format.namedTypes);
  if (propertyType === undefined)
    throw new CellError("type that we don't list", cells.type);
  return {
    propertyType,
    soldOn: parseSoldOn(cells, format),
    price: parseRequiredNumber(cells, "price", format),
    sqft: parseRequiredNumber(cells, "sqft", format),
    ...parsePosition(cells),
  };
}

function parseAddress({ address, unit }) {
  if (!address) return null;
  if (address.includes("\uFFFD"))
    throw new CellError("address is not UTF-8", address);
  const [street] = address.split(/, [^,]+, [a-z]{2}\b(?! ?#)/i);
  const hasUnit = !unit || street.endsWith(` ${unit}`);
  const line = hasUnit
    ? street
    : `${street} #${unit.replace(/^(#|unit|apt\.?) ?/i, "")}`;
  if (line.length > MAX_ADDRESS_LENGTH)
    throw new CellError(`address over ${MAX_ADDRESS_LENGTH} characters`);
  return line;
}

/** A spreadsheet stores 01451 as the number 1451. */
function parseZip({ zip }) {
  if (!zip) return null;
  const match = /^(?:(\d{3,5})(?:\.0+|[- ]\d{4})?|(\d{4,5})\d{4})$/.exec(zip);
  if (!match) throw new CellError("unreadable ZIP", zip);
  return (match[1] ?? match[2]).padStart(5, "0");
}

function parseBaths(cells, format) {
  const fullCount = parseNumber(cells, "full-baths", format);
  const halfCount = parseNumber(cells, "half-baths", format);
  // An MLS total often counts a half bath as a whole one.
  if (fullCount !== null && halfCount !== null)
    return fullCount + halfCount / 2;
  return parseNumber(cells, "baths", format) ?? fullCount;
}

function parseLot(cells, format) {
  const acres = cells.lot ? null : parseNumber(cells, "acres", format);
  const lotSqft = acres
    ? acres * SQUARE_FEET_PER_ACRE
    : parseNumber(cells, "lot", format);
  return lotSqft && Math.round(lotSqft);
}

const OPTIONAL_FIELD_PARSERS = {
  address: parseAddress,
  zip: parseZip,
  beds: (cells, format) => parseNumber(cells, "beds", format),
  baths: parseBaths,
  yearBuilt: (cells, format) => parseNumber(cells, "year", format),
  lotSqft: parseLot,
};

/** Of the address, only the house and unit numbers count, so spelling never makes a new sale. */
function buildSaleId({ soldOn, price, sqft, lat, lng, address }) {
  const numbers = normalizeLabel(address ?? "").match(/\w*\d\w*|\b[a-d]$/g);
  const identity = [
    soldOn,
    price,
    sqft,
    lat.toFixed(4),
    lng.toFixed(4),
    numbers,
  ];
  return createHash("sha256")
    .update(identity.join("|"))
    .digest("hex")
    .slice(0, 20);
}

/**
 * @param {Record<string, string>} cells The row's text by field, blank where it has none.
 * @param {{ dateOrder: string, hasDecimalComma: boolean, namedTypes: Map, today: string }} format
 * @returns {{ sale: object, ignoredCells: CellError[] } | { skipped: CellError }}
 */
export function parseSale(cells, format) {
  const ignoredCells = [];
  function tryParse(parse) {
    try {
      return parse(cells, format);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      ignoredCells.push(error);
      return null;
    }
  }

  const sale = tryParse(parseRequiredFields);
  if (!sale) return { skipped: ignoredCells[0] };
  for (const [field, parse] of Object.entries(OPTIONAL_FIELD_PARSERS))
    sale[field] = tryParse(parse);
  return { sale: { id: buildSaleId(sale), ...sale }, ignoredCells };
}
