import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { plusDays } from "@gablemark/domain";

const DEGREES_PER_MILE = 1 / 69;

/** The price of a generated home before noise: $200,000 at 1,400 square feet, built in 1960. */
export const getTruePrice = ({ sqft, yearBuilt }) =>
  200_000 * (sqft / 1_400) ** 0.7 * 1.003 ** (yearBuilt - 1960);

/** Sales of the last year within `maxMiles` north and east of `center`. `noise` is the largest log error of a price. */
export function generateSales(
  random,
  { count, center, today, maxMiles = 1, noise = 0.1, ...overrides },
) {
  const generateOffset = () =>
    random.between(-maxMiles, maxMiles) * DEGREES_PER_MILE;
  return Array.from({ length: count }, (_, index) => {
    const home = {
      sqft: Math.round(random.between(900, 2_200)),
      yearBuilt: Math.round(random.between(1930, 1990)),
    };
    const priceError = Math.exp(random.between(-noise, noise));
    return {
      ...home,
      id: `sale-${Math.floor(random.between(0, 1e9))}-${index}`,
      address: `${index + 1} Sample Street`,
      zip: null,
      lat: center.lat + generateOffset(),
      lng: center.lng + generateOffset(),
      propertyType: "single_family",
      beds: 3,
      baths: 1.5,
      lotSqft: null,
      soldOn: plusDays(today, -Math.ceil(random.between(0, 365))),
      price: Math.round(getTruePrice(home) * priceError),
      ...overrides,
    };
  });
}

export const formatSalesCsv = (sales) =>
  [
    "sale_date,price,sqft,year_built,lat,lng,address",
    ...sales.map(({ soldOn, price, sqft, yearBuilt, lat, lng, address }) =>
      [soldOn, price, sqft, yearBuilt, lat, lng, address].join(),
    ),
  ].join("\n");

/** Calls `task` with the path of a temporary file that holds `content`. */
export async function withSalesFile(content, task) {
  const directory = mkdtempSync(join(tmpdir(), "gablemark-sales-"));
  const path = join(directory, "sales.csv");
  writeFileSync(path, content);
  try {
    return await task(path);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
