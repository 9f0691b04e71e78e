import { openSalesFileFromOptions } from "../../../scripts/sales/fileOptions.js";
import { withSalesFile } from "../../support/sales.js";

const NOW = Date.parse("2027-03-02T15:00:00Z");

const CLEAN_ROW = {
  sale_date: "2026-06-20",
  price: "215000",
  sqft: "1420",
  lat: "42.4998",
  lng: "-71.5918",
  address: "4 Willow Rd",
  zip: "01451",
  type: "Single Family",
  beds: "3",
  baths: "1.5",
  year_built: "1968",
  lot_sqft: "10890",
  status: "Sold",
};

const CLEAN_SALE = {
  id: expect.any(String),
  soldOn: "2026-06-20",
  price: 215_000,
  sqft: 1_420,
  lat: 42.4998,
  lng: -71.5918,
  address: "4 Willow Rd",
  zip: "01451",
  propertyType: "single_family",
  beds: 3,
  baths: 1.5,
  yearBuilt: 1968,
  lotSqft: 10_890,
};

/** Each row overrides cells of CLEAN_ROW; `undefined` removes a column. */
function buildCsv(...overrides) {
  const rows = overrides.map((cells) => ({ ...CLEAN_ROW, ...cells }));
  const header = Object.keys(rows[0]).filter(
    (name) => rows[0][name] !== undefined,
  );
  const quote = (cell) => (cell.includes(",") ? `"${cell}"` : cell);
  return [header, ...rows.map((row) => header.map((name) => quote(row[name])))]
    .map((cells) => cells.join())
    .join("\n");
}

const CLEAN_CSV = buildCsv({});

const readCsv = (content, options) =>
  withSalesFile(content, async (file) => {
    const salesFile = await openSalesFileFromOptions({ file, ...options }, NOW);
    const sales = [];
    for await (const sale of salesFile.readSales()) sales.push(sale);
    return { sales, ...(await salesFile.summarize()) };
  });

const expectCleanResult = async (content, options) =>
  expect(await readCsv(content, options)).toEqual(await readCsv(CLEAN_CSV));

test("a clean row gives a sale", async () => {
  expect((await readCsv(CLEAN_CSV)).sales).toEqual([CLEAN_SALE]);
});

test.each([
  ["semicolons", CLEAN_CSV.replaceAll(",", ";")],
  ["tabs and an empty first column", CLEAN_CSV.replace(/^|,/gm, "\t")],
  ["pipes", CLEAN_CSV.replaceAll(",", "|")],
  ["spaces around cells", CLEAN_CSV.replaceAll(",", " , ")],
  [
    "Windows line ends and a byte-order mark",
    `\uFEFF${CLEAN_CSV.replace("\n", "\r\n")}`,
  ],
  ["UTF-16", Buffer.from(`\uFEFF${CLEAN_CSV}`, "utf16le")],
  ["a title above the header", `Sales by date, price\n\n${CLEAN_CSV}`],
  [
    "empty rows and a note",
    `${CLEAN_CSV.replace("\n", "\n\n,,,\n")}\nSome listings are left out`,
  ],
  ["a total row", `${CLEAN_CSV}\nTotal,215000,1420`],
  ["a repeated header", `${CLEAN_CSV}\n${CLEAN_CSV.split("\n")[0]}`],
  [
    "an MLS's headers",
    CLEAN_CSV.replace(
      "sale_date,price,sqft",
      "CLOSE DATE,Close Price ($),LivingArea",
    ),
  ],
])("a file with %s gives the clean result", (description, content) =>
  expectCleanResult(content),
);

// prettier-ignore
test.each([
  { price: "$215,000.00" },
  { price: "2.15E+05" },
  { price: "215k" },
  { price: "215000.0000", sqft: "1420.000", beds: "3.0" },
  { sqft: "1,420 sq ft" },
  { price: "215.000", baths: "1,5", lat: "42,4998", lng: "-71,5918" },
  { lng: "(71.5918)" },
  { lat: "42.4998° N", lng: "71.5918° W" },
  { zip: "1451" },
  { zip: "01451-1234" },
  { type: "SINGLE_FAMILY", status: "CLOSED" },
  { address: "4 Willow Rd, Harvard, MA 01451" },
  { lot_sqft: "0.25 acres" },
  { lot_sqft: undefined, "Lot Size (acres)": "0.25" },
  { baths: "2", "Full Baths": "1", "Half Baths": "1" },
  { "$/SQFT": "151", "List Price": "229000" },
  { price: "229000", "Sold Price": "215000" },
  ...[
    "6/20/2026", "20.06.2026", "6/20/26", "2026/6/20", "20260620", "20260620T000000",
    "June-20-2026", "20-Jun-26", "Saturday, June 20th, 2026", "6/20/2026 12:00:00 AM",
    "2026-06-20T23:30:00-07:00", "Sat Jun 20 00:00:00 EDT 2026", "46193", "1781913600000",
  ].map((date) => ({ sale_date: date })),
])("the cells %j give the clean result", (cells) =>
  expectCleanResult(buildCsv(cells)),
);

test.each([
  ["not sold", { status: "Active" }],
  ["not sold", { status: "Not sold" }],
  ["type that we don't list", { type: "Mobile/Manufactured Home" }],
  ["type that we don't list", { type: "Multi-Family (5+ Unit)" }],
  ["no sale date", { sale_date: "" }],
  ["unreadable sale date", { sale_date: "2026-02-30" }],
  ["unreadable sale date", { sale_date: "June 2026" }],
  ["sale date in the future", { sale_date: "2028-01-01" }],
  ["no price", { price: "0" }],
  ["unreadable price", { price: "215.000" }],
  ["price outside $1,000 to $100,000,000", { price: "10" }],
  ["no size", { sqft: "N/A" }],
  ["no position", { lat: "0", lng: "0" }],
  ["position is not in degrees", { lat: "712345.2" }],
  ["latitude and longitude are swapped", { lat: "-71.5918", lng: "42.4998" }],
  ["longitude lacks its minus sign", { lng: "71.5918" }],
  ["repeat of an earlier row", { address: "4 WILLOW ROAD" }],
])("a row is skipped as %s: %j", async (cause, cells) => {
  expect(await readCsv(buildCsv({}, cells, cells))).toMatchObject({
    saleCount: 1,
    skippedRows: [{ cause, count: 2, rowNumber: 3 }],
  });
});

test.each([
  ["MultiFamily2To4", "multi_2_4"],
  ["Vacant Multi-Family", "land"],
  ["Half Duplex", "townhouse"],
  ["1Fam", "single_family"],
  ["Single Family w/ Garage", "single_family"],
  ["MultiFamily5Plus", undefined],
  ["Office building, multi-story", undefined],
  ["Retail Condo", undefined],
  ["Detached Garage", undefined],
])("the type %j gives %s", async (type, expected) => {
  const { sales } = await readCsv(buildCsv({ type }));
  expect(sales[0]?.propertyType).toBe(expected);
});

test("an MLS's closed lease of a house is skipped", async () => {
  const house = { PropertySubType: "Single Family Residence" };
  const csv = buildCsv(
    { ...house, PropertyType: "Residential" },
    { ...house, PropertyType: "Residential Lease", price: "1800" },
  );
  expect(await readCsv(csv)).toMatchObject({
    sales: [CLEAN_SALE],
    skippedRows: [{ cause: "lease, not a sale" }],
  });
});

test("a row that an unquoted comma shifted is skipped", async () => {
  const { skippedRows } = await readCsv(CLEAN_CSV.replace("215000", "215,000"));
  expect(skippedRows).toMatchObject([{ cause: "more cells than the header" }]);
});

test.each([
  ["a later sale of the same home", { sale_date: "2026-12-01" }],
  ["another unit at the same price", { address: "4 Willow Rd Unit 2" }],
])("%s is not a repeat", async (description, cells) => {
  expect((await readCsv(buildCsv({}, cells))).saleCount).toBe(2);
});

test("an unreadable optional value is left out and counted", async () => {
  expect(await readCsv(buildCsv({ beds: "several" }))).toMatchObject({
    sales: [{ beds: null }],
    ignoredCells: [{ cause: "unreadable beds", text: "several" }],
  });
});

describe("dates that need an order", () => {
  const AMBIGUOUS = { sale_date: "03/04/2026" };

  test("follow the file's other dates", async () => {
    const { sales } = await readCsv(
      buildCsv(AMBIGUOUS, { sale_date: "25/04/2026" }),
    );
    expect(sales[0].soldOn).toBe("2026-04-03");
  });

  test("follow --date-order", async () => {
    const { sales } = await readCsv(buildCsv(AMBIGUOUS), {
      "date-order": "month-first",
    });
    expect(sales[0].soldOn).toBe("2026-03-04");
  });

  test("are refused when nothing shows the order", () =>
    expect(readCsv(buildCsv(AMBIGUOUS))).rejects.toThrow(
      'The date "03/04/2026" in row 2 could start with its month or its day.',
    ));

  test("are refused when the file has both orders", () =>
    expect(
      readCsv(buildCsv({ sale_date: "4/25/2026" }, { sale_date: "25/4/2026" })),
    ).rejects.toThrow("The dates mix two orders"));
});

test("--columns names a column that is not recognized", () =>
  expectCleanResult(CLEAN_CSV.replace("price,sqft", "AMT,AREA"), {
    columns: "price=amt, sqft=Area",
  }));

test("--types names a county's codes", () =>
  expectCleanResult(buildCsv({ type: "510" }), { types: "510=single_family" }));

test.each([
  [
    "No column was recognized for: lat, lng",
    buildCsv({ lat: undefined, lng: undefined }),
    {},
  ],
  ['Columns 2 and 14 are both named "price"', buildCsv({ PRICE: "1" }), {}],
  ["is empty", "", {}],
  ["has no header", "2026-06-20,215000", {}],
  ["Row 3 is not valid CSV", `${CLEAN_CSV}\n"2026-01-01,1`, {}],
  ['--columns: no column is named "AMT"', CLEAN_CSV, { columns: "price=AMT" }],
  ['--columns: "cost" is not a field', CLEAN_CSV, { columns: "cost=price" }],
  ['--types: "barn" is not one of', CLEAN_CSV, { types: "510=barn" }],
])("a file is refused with: %s", (message, content, options) =>
  expect(readCsv(content, options)).rejects.toThrow(message),
);

test("a last row that is cut off is skipped", async () => {
  const csv = buildCsv({}, { address: "6 Willow Rd" }).slice(0, -7);
  expect((await readCsv(csv)).skippedRows).toMatchObject([
    { cause: "last row is cut off" },
  ]);
});

test.each(["Closed - Leased", "Rented/Closed", "Pending Close"])(
  "the status %j is not a sale",
  async (status) => {
    expect((await readCsv(buildCsv({ status }))).sales).toEqual([]);
  },
);

test("a price per square foot is not read as the size", () =>
  expectCleanResult(
    buildCsv({ sqft: undefined, "$ SqFt": "151", "Total SqFt": "1420" }),
  ));
