import {
  getEarliestSaleDay,
  listComparableTypes,
  milesBetween,
} from "@gablemark/domain";
import { countOf, readQuery } from "../lib/store.js";
import { listSearchAreas } from "./saleGrid.js";
import { fromStoredSale, toStoredType } from "./salesImports.js";

/** With the counts and the action's own documents, an estimate stays within 300 reads. */
export const MAX_SALE_READS = 285;

/** An area with fewer sales is topped up from the next larger one. */
const MIN_AREA_SALE_COUNT = 80;

const SAME_HOME_MILES = 0.05;

/** Two files can place one sale a few feet apart, which gives it two ids. */
const isSameSale = (left, right) =>
  left.soldOn === right.soldOn &&
  left.price === right.price &&
  milesBetween(left, right) < SAME_HOME_MILES;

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

/** The comparable sales of the last 24 months in the largest area around `subject` that MAX_SALE_READS allows. */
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
  const sales = await readLatest(queries[index - 1], MAX_SALE_READS);
  if (sales.length < MIN_AREA_SALE_COUNT) {
    sales.push(
      ...(await readLatest(queries[index], MAX_SALE_READS - sales.length)),
    );
  }
  return sales
    .map(fromStoredSale)
    .filter(
      (sale, saleIndex, all) =>
        all.findIndex((other) => isSameSale(sale, other)) === saleIndex,
    );
}
