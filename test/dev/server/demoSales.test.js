import {
  applyCompSelection,
  DEFAULT_COMP_SELECTION,
  listRenovatedIds,
} from "@gablemark/domain";
import { DEMO_DEALS } from "../../../dev/seed/deals/index.js";
import { seedSales } from "../../../dev/seed/sales.js";
import { startServer } from "../../functions/helpers.js";
import { requestEstimate } from "../../functions/valuation/helpers.js";
import { submitDeal } from "../../support/server/index.js";

test("the renovated end for the tour's deal is the README's $205,000", async () => {
  const server = startServer();
  await seedSales(
    { getTime: () => server.now, getContext: () => server },
    DEMO_DEALS,
  );
  const { facts } = DEMO_DEALS.find(
    ({ address }) => address === "412 Alder Row",
  );
  const roundEstimate = await requestEstimate(
    server,
    await submitDeal(server, { content: facts }),
  );

  const selection = {
    ...DEFAULT_COMP_SELECTION,
    saleIds: listRenovatedIds(roundEstimate),
  };
  expect(applyCompSelection(roundEstimate, selection).value).toBe(205_000);
});
