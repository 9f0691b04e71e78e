import { saveSalesImport } from "../../../functions/valuation/salesImports.js";
import { runCommand } from "../../../scripts/operatorCommands.js";
import { formatSalesCsv, withSalesFile } from "../../support/sales.js";
import { listDocuments, submitDeal } from "../../support/server/index.js";
import { startServer } from "../helpers.js";
import { buildSales, requestEstimate, storeSales } from "./helpers.js";

const SALES = buildSales();

const importSales = (server, sales, hooks) =>
  withSalesFile(formatSalesCsv(sales), (file) =>
    runCommand(["import-sales", "--file", file], () => server, hooks),
  );

const removeImport = (server, id) =>
  runCommand(["remove-import", "--id", id], () => server);

const countSales = async (server) =>
  (await listDocuments(server, "sales")).length;

async function listUpdateTimes({ db }, collection) {
  const { docs } = await db.collection(collection).get();
  return docs.map(({ updateTime }) => updateTime);
}

test("a dry run needs no project, and ends with the counts", async () => {
  const sale = { ...SALES[0], soldOn: "2020-01-15" };
  const connect = jest.fn();
  const output = await withSalesFile(formatSalesCsv([sale, sale]), (file) =>
    runCommand(["import-sales", "--file", file, "--dry-run"], connect),
  );
  expect(connect).not.toHaveBeenCalled();
  expect(output.split("\n")).toEqual([
    "Rows skipped:",
    "  1 repeat of an earlier row (first in row 3)",
    "No values found for: type, beds, baths, lot. If the file has them, name their columns with --columns.",
    "Over 24 months old, so not used in estimates: 1",
    "1 sales ready, 1 skipped",
  ]);
});

test("an import reports its progress", async () => {
  const onProgress = jest.fn();
  await importSales(startServer(), SALES, { onProgress });
  expect(onProgress).toHaveBeenLastCalledWith("Saved 20 of 20 sales");
});

test("a file with no usable sale is an error", () =>
  expect(
    importSales(startServer(), [{ ...SALES[0], price: 0 }]),
  ).rejects.toThrow("0 sales imported, 1 skipped"));

test("importing a file twice writes nothing", async () => {
  const server = startServer();
  const readState = () =>
    Promise.all(
      ["sales", "salesImports"].map((name) => listUpdateTimes(server, name)),
    );
  await importSales(server, SALES);
  const expected = await readState();
  server.advanceClock(1_000);

  expect(await importSales(server, SALES)).toMatch("Nothing changed.");
  expect(await readState()).toEqual(expected);
});

describe("an interrupted import", () => {
  const MANY_SALES = buildSales({ count: 410 });
  const SALES_IMPORT = { id: "large", fileName: "large.csv", saleCount: 410 };
  let server;

  beforeEach(async () => {
    server = startServer();
    function interrupt() {
      throw new Error("Interrupted");
    }
    await expect(
      saveSalesImport(server, SALES_IMPORT, MANY_SALES, interrupt),
    ).rejects.toThrow("Interrupted");
  });

  test("is listed as incomplete", async () => {
    expect(await runCommand(["list-imports"], () => server)).toMatch(
      /^large +2027-01-11 +410 sales +large\.csv +\(incomplete/,
    );
  });

  test("resumes after its last batch", async () => {
    expect(await saveSalesImport(server, SALES_IMPORT, MANY_SALES)).toBe(10);
    expect(await countSales(server)).toBe(410);
  });
});

describe("a second file with the same sale", () => {
  const SALE = { ...SALES[0], propertyType: "condo" };
  let server, secondId;

  beforeEach(async () => {
    server = startServer();
    await storeSales(server, [SALE]);
    secondId = await storeSales(server, [
      { ...SALE, propertyType: null, beds: null, baths: 4 },
    ]);
  });

  async function getStoredFacts() {
    const deal = await submitDeal(server, {
      content: { propertyType: "condo" },
    });
    return (await requestEstimate(server, deal)).candidates[0];
  }

  test("replaces only the facts that it has", async () => {
    expect(await getStoredFacts()).toMatchObject({ ...SALE, baths: 4 });
  });

  test("leaves no trace once it is removed", async () => {
    await removeImport(server, secondId);
    expect(await getStoredFacts()).toMatchObject(SALE);
  });
});

describe("removing an import", () => {
  test("keeps the sales that another import also holds", async () => {
    const server = startServer();
    const id = await storeSales(server, SALES);
    await storeSales(server, SALES.slice(0, 5));
    await removeImport(server, id);
    expect(await countSales(server)).toBe(5);
  });

  test("and then the other leaves no sale", async () => {
    const server = startServer();
    const ids = [
      await storeSales(server, SALES),
      await storeSales(server, SALES),
    ];
    for (const id of ids) await removeImport(server, id);
    expect(await countSales(server)).toBe(0);
  });

  test("takes its sales out of an open round", async () => {
    const server = startServer();
    const id = await storeSales(server, SALES);
    const deal = await submitDeal(server);
    await requestEstimate(server, deal);
    await removeImport(server, id);
    expect((await requestEstimate(server, deal)).candidates).toEqual([]);
  });

  test("names an unknown id", () =>
    expect(removeImport(startServer(), "a/b")).rejects.toThrow(
      'No import has the id "a/b"',
    ));
});
