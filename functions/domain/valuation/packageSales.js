import { calculateMedian } from "./statistics.js";

const calculateUnitPrice = (sales) =>
  calculateMedian(sales.map(({ price, sqft }) => price / sqft));

function groupByDateAndPrice(sales) {
  const groups = {};
  for (const sale of sales) {
    const key = `${sale.soldOn}|${sale.price}`;
    groups[key] ??= [];
    groups[key].push(sale);
  }
  return Object.values(groups);
}

/**
 * When one deed conveys several homes, a county records the whole price on each. Removes
 * sales with the same date and price, if that price is more plausible as their total.
 * @param {import("./adjusting.js").Sale[]} sales
 */
export function removePackageSales(sales) {
  const groups = groupByDateAndPrice(sales);
  const marketUnitPrice = calculateMedian(groups.map(calculateUnitPrice));
  // On a log scale, √n is halfway between the price of one home and that of n.
  const isPackage = (group) =>
    group.length > 1 &&
    calculateUnitPrice(group) > marketUnitPrice * Math.sqrt(group.length);
  return groups.filter((group) => !isPackage(group)).flat();
}
