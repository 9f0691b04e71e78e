import { utcDay } from "@gablemark/domain";
import { saveSalesImport } from "../../../functions/valuation/salesImports.js";
import { generateSales } from "../../support/sales.js";
import {
  createId,
  createRandom,
  createUser,
  DEAL_POSITION,
} from "../../support/server/index.js";
import { NOW } from "../helpers.js";

/** Sales around the default deal. */
export const buildSales = ({ seed = "market", ...options } = {}) =>
  generateSales(createRandom(seed), {
    count: 20,
    center: DEAL_POSITION,
    today: utcDay(NOW),
    ...options,
  });

/** Returns the import's id. */
export async function storeSales(server, sales) {
  const id = createId("import");
  const salesImport = { id, fileName: "sales.csv", saleCount: sales.length };
  await saveSalesImport(server, salesImport, sales);
  return id;
}

export const requestEstimate = async (server, deal, pin = null) =>
  server.callAction(await createUser(server, "reviewer"), "reviews.estimate", {
    dealId: deal.id,
    version: deal.submissionVersion,
    pin,
  });
