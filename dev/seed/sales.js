import {
  applyCompSelection,
  buildRoundEstimate,
  buildSubject,
  DEFAULT_COMP_SELECTION,
  listRenovatedIds,
  milesBetween,
  plusDays,
  utcDay,
} from "@gablemark/domain";
import { saveSalesImport } from "../../functions/valuation/salesImports.js";
import { randomFor } from "../pictures/random.js";

const SALES_PER_DEAL = 28;
const MAX_OFFSET_DEGREES = 0.007;
const RENOVATION_PREMIUM = 1.09;
const SAME_NEIGHBORHOOD_MILES = 0.5;

const STREETS = [
  "Juniper Walk",
  "Foxglove Ave",
  "Millrace St",
  "Hawthorn Pl",
  "Tanager Dr",
  "Sorrel Ct",
  "Pewter Ln",
];

const roundTo = (step, number) => Math.round(number / step) * step;

const getSubject = ({ facts, propertyType }) =>
  buildSubject({ ...facts, propertyType }, null);

const buildRenovatedSelection = (roundEstimate) => {
  const saleIds = listRenovatedIds(roundEstimate);
  return {
    ...DEFAULT_COMP_SELECTION,
    saleIds: saleIds.length > 0 ? saleIds : null,
  };
};

/** Every fourth sale is of a renovated home. */
function inventSale(deal, index, today) {
  const { between, pick } = randomFor("sale", deal.address, index);
  const subject = getSubject(deal);
  const { propertyType } = subject;
  const isLand = propertyType === "land";
  const sizeRatio = between(0.86, 1.16);
  const bearing = between(0, 2 * Math.PI);
  const offset = MAX_OFFSET_DEGREES * between(0.3, 1);
  const premium = index % 4 === 0 ? RENOVATION_PREMIUM : 1;
  return {
    id: `${deal.address.toLowerCase().replace(/\W+/g, "-")}-${index}`,
    address: `${Math.round(between(100, 2900))} ${pick(STREETS)}`,
    zip: deal.facts.zip,
    lat: subject.lat + offset * Math.sin(bearing),
    lng: subject.lng + 1.3 * offset * Math.cos(bearing),
    propertyType,
    soldOn: plusDays(today, -Math.round(between(45, 330))),
    price: deal.arv * sizeRatio ** 0.55 * premium * between(0.975, 1.025),
    sqft: roundTo(10, subject.sqft * sizeRatio),
    beds: isLand ? null : subject.beds + pick([0, 0, 0, 1]),
    baths: isLand ? null : subject.baths + pick([0, 0, 0.5]),
    yearBuilt: isLand ? null : subject.yearBuilt - Math.round(between(-5, 9)),
    lotSqft:
      propertyType === "single_family" ? roundTo(100, between(5e3, 8e3)) : null,
  };
}

/** Scales the prices of `ownSales` so that the renovated end of the estimate is the deal's ARV. */
function calibratePrices({ deal, ownSales, allSales, today }) {
  const subject = getSubject(deal);
  const roundEstimate = buildRoundEstimate({ subject, sales: allSales, today });
  const { comps } = applyCompSelection(
    roundEstimate,
    buildRenovatedSelection(roundEstimate),
  );
  const unroundedValue = comps.reduce(
    (total, { adjustedPrice, weight }) =>
      total + (adjustedPrice * weight) / 100,
    0,
  );
  return ownSales.map((sale) => ({
    ...sale,
    price: roundTo(100, (sale.price * deal.arv) / unroundedValue),
  }));
}

/** Imports invented sales around each of `deals`. Deals in one neighborhood share the first one's. */
export async function seedSales(server, deals) {
  const today = utcDay(server.getTime(0));
  const isSameMarket = (left, right) =>
    left.propertyType === right.propertyType &&
    milesBetween(left.facts, right.facts) < SAME_NEIGHBORHOOD_MILES;
  const anchors = deals.filter(
    (deal) => deals.find((other) => isSameMarket(deal, other)) === deal,
  );

  const neighborhoods = anchors.map((deal) => {
    const ownSales = Array.from({ length: SALES_PER_DEAL }, (_, index) =>
      inventSale(deal, index, today),
    );
    return calibratePrices({ deal, ownSales, allSales: ownSales, today });
  });
  // Again, because the other neighborhoods of a metro move the fitted rates a little.
  const allSales = neighborhoods.flat();
  const sales = anchors.flatMap((deal, index) =>
    calibratePrices({ deal, ownSales: neighborhoods[index], allSales, today }),
  );
  await saveSalesImport(
    server.getContext(0),
    { id: "demo", fileName: "invented demo sales", saleCount: sales.length },
    sales,
  );
}

/** The CompSelection of a seeded decision: the renovated end, as a reviewer would choose it. */
export async function chooseComps(replay, hoursAgo) {
  const { deal, dealId, version, userIds } = replay;
  const roundEstimate = await replay.callAction(
    { uid: userIds[deal.reviewer], hoursAgo },
    "reviews.estimate",
    { dealId, version },
  );
  return buildRenovatedSelection(roundEstimate);
}
