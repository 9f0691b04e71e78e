import {
  getEarliestSaleDay,
  listComparableTypes,
  milesBetween,
} from "@gablemark/domain";
import { countOf, readQuery } from "../lib/store.js";
import { listSearchAreas } from "./saleGrid.js";
import { mergeSaleVersions, toStoredType } from "./storedSale.js";

/** With the counts and the action's own documents, an estimate stays within 300 reads. */
export const MAX_SALE_READS = 285;

/** An area with fewer sales is topped up from the next larger one. */
const MIN_AREA_SALE_COUNT = 80;

const SAME_HOME_MILES = 0.05;

/** Two files can place one sale a few feet apart, which gives it two ids. Within one file, such sales are neighbors. */
const isSameSale = (left, right) =>
  left.sale.id === right.sale.id ||
  (left.sale.soldOn === right.sale.soldOn &&
    left.sale.price === right.sale.price &&
    milesBetween(left.sale, right.sale) < SAME_HOME_MILES &&
    !left.importIds.some((id) => right.importIds.includes(id)));

function listDistinctSales(storedSales) {
  const distinct = [];
  for (const { versions, importIds } of storedSales) {
    const entry = { sale: mergeSaleVersions(versions), importIds };
    if (!distinct.some((other) => isSameSale(entry, other)))
      distinct.push(entry);
  }
  return distinct.map(({ sale }) => sale);
}

/** Binary search for the first of `queries` with over MAX_SALE_READS results. Returns their length if none has. */
async function findFirstOverLimit(queries) {
  let start = 0;
  let end = queries.length;
  while (start < end) {
    const middle = Math.floor((start + end) / 2);
    const count = await countOf(queries[middle].limit(MAX_SALE_READS + 1));
    if (count > MAX_SALE_READS) end = middle;
    else start = middle + 1;
  }
  return start;
}

/** The comparable sales of the last 24 months in the largest area around `subject` that MAX_SALE_READS allows, and their imports. */
export async function readNearbySales({ db }, subject, today) {
  const queries = listSearchAreas(subject).map(({ field, cells }) =>
    db
      .collection("sales")
      .where(field, "in", cells)
      .where(
        "propertyType",
        "in",
        listComparableTypes(subject).map(toStoredType),
      )
      .where("soldOn", ">=", getEarliestSaleDay(today))
      .where("soldOn", "<=", today)
      .orderBy("soldOn", "desc"),
  );
  const readLatest = (query, limit) =>
    query ? readQuery({ db }, query.limit(limit)) : [];

  const index = await findFirstOverLimit(queries);
  const storedSales = await readLatest(queries[index - 1], MAX_SALE_READS);
  if (storedSales.length < MIN_AREA_SALE_COUNT) {
    const remainingCount = MAX_SALE_READS - storedSales.length;
    storedSales.push(...(await readLatest(queries[index], remainingCount)));
  }
  return {
    sales: listDistinctSales(storedSales),
    importIds: [...new Set(storedSales.flatMap(({ importIds }) => importIds))],
  };
}
