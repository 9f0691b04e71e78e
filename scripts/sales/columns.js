/**
 * The usual headers of each field, the most specific first. They are compared without
 * case, spaces or punctuation.
 */
const USUAL_HEADERS = {
  price:
    "sale price, sales price, sold price, close price, closed price, closing price, selling price, price sold, sale amount, sales amount, sale amt, sale prc, last sale price, last sold price, last sale amount, transfer amount, consideration, purchase price, price",
  date: "sale date, sales date, sold date, close date, closed date, closing date, date sold, date of sale, sold on, sale dt, settlement date, settled date, last sale date, last sold date, transfer date, deed date, document date, recording date, recorded date, date",
  sqft: "living area, living area sqft, living sqft, sqft living, living square feet, total living area, tot lvg area, total livable area, gross living area, gr liv area, gla, sfla, sqft tot living, finished sqft, finished square feet, finished area, heated sqft, heated area, sqft, square feet, square footage, square foot, sq feet, approx sqft, building sqft, bldg sqft, building square feet, building area, building area total, total sqft, sqft total, gross square feet, house size, home size, floor area, sf, size",
  lat: "latitude, lat, geo lat, point y, y",
  lng: "longitude, lng, lon, long, geo lon, point x, x",
  address:
    "street address, property address, situs address, site address, address line 1, address, full street line, unparsed address, full address, situs, addr, street",
  unit: "unit number, unit no, unit, apartment number, apt",
  zip: "zip, zip code, postal code, zip or postal code, situs zip, property zip",
  type: "property sub type, property type, home type, prop type, dwelling type, building type, land use description, land use, property use, type",
  "listing-type":
    "transaction type, listing type, property type, property class, class, category",
  status: "standard status, mls status, listing status, home status, status",
  beds: "beds, bedrooms, bedrooms total, total bedrooms, beds total, number of bedrooms, bed, bedroom, bds, br",
  baths:
    "baths, bathrooms, bathrooms total, bathrooms total decimal, total baths, total bathrooms, baths total, number of bathrooms, bath, bathroom, ba, bathrooms total integer",
  "full-baths":
    "full baths, full bath, full bathrooms, baths full, bathrooms full",
  "half-baths":
    "half baths, half bath, half bathrooms, baths half, bathrooms half",
  year: "year built, yr built, yr blt, year blt, actual year built, built year, build year, year constructed, built",
  lot: "lot sqft, sqft lot, lot size sqft, lot size square feet, lot square feet, lot sf, land sqft, land square feet, land sf, lnd sqfoot, lot size, lot area, land area",
  acres: "lot acres, lot size acres, lot acreage, land acres, acres, acreage",
};

const REQUIRED_FIELDS = ["price", "date", "sqft", "lat", "lng"];

/** Marks a rate with "per", so that neither "Price/SqFt" nor "$ SqFt" is the size. */
const normalizeHeader = (header) =>
  header
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\/|\$ ?(?=sq|sf)/g, "per")
    .replace(/[^\p{L}\p{N}]/gu, "");

/** The units that a header may end in, as in "Sale Price (USD)". */
const UNIT_SUFFIXES = {
  price: ["usd"],
  sqft: ["sqft", "sf"],
  lot: ["sqft", "sf"],
};

const listUsualHeaders = (field) =>
  USUAL_HEADERS[field]
    .split(",")
    .map(normalizeHeader)
    .flatMap((name) =>
      ["", ...(UNIT_SUFFIXES[field] ?? [])].map((unit) => name + unit),
    );

/** Throws unless each key of `namedColumns` is a field. */
export function validateColumnFields(namedColumns) {
  const fields = Object.keys(USUAL_HEADERS);
  const unknown = Object.keys(namedColumns).find(
    (field) => !fields.includes(field),
  );
  if (unknown !== undefined) {
    throw new Error(
      `--columns: "${unknown}" is not a field. The fields are ${fields.join(", ")}.`,
    );
  }
}

/**
 * Maps each field to the indexes of the cells of `row` that could be its header.
 * @param {Record<string, string>} namedColumns The operator's header for a field; "" ignores the field.
 */
export function matchHeaders(row, namedColumns) {
  const names = row.map(normalizeHeader);
  const namedHeaders = Object.values(namedColumns).map(normalizeHeader);

  function matchField(field) {
    const expectedNames =
      field in namedColumns
        ? [normalizeHeader(namedColumns[field])]
        : listUsualHeaders(field).filter(
            (name) => !namedHeaders.includes(name),
          );
    const match = expectedNames.find((name) => name && names.includes(name));
    return [...names.keys()].filter((index) => names[index] === match);
  }

  return Object.fromEntries(
    Object.keys(USUAL_HEADERS)
      .map((field) => [field, matchField(field)])
      .filter(([, indexes]) => indexes.length > 0),
  );
}

/** Maps each field that `header` has to its column's index. Throws if one is missing or ambiguous. */
export function resolveColumns(header, namedColumns) {
  const matches = matchHeaders(header, namedColumns);
  const headerList = `The columns are: ${header.filter(Boolean).join(", ")}`;

  for (const [field, name] of Object.entries(namedColumns)) {
    if (name && !matches[field])
      throw new Error(`--columns: no column is named "${name}". ${headerList}`);
  }
  const missingFields = REQUIRED_FIELDS.filter((field) => !matches[field]);
  if (missingFields.length > 0) {
    const example = missingFields.map((field) => `${field}=NAME`).join(",");
    throw new Error(
      `No column was recognized for: ${missingFields.join(", ")}. Name each with --columns "${example}". ${headerList}`,
    );
  }
  const repeated = Object.values(matches).find(({ length }) => length > 1);
  if (repeated) {
    throw new Error(
      `Columns ${repeated[0] + 1} and ${repeated[1] + 1} are both named "${header[repeated[0]]}". Rename or remove one.`,
    );
  }
  return Object.fromEntries(
    Object.entries(matches).map(([field, [index]]) => [field, index]),
  );
}
