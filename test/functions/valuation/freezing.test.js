import { applyCompSelection, DEFAULT_COMP_SELECTION } from "@gablemark/domain";
import { removeSalesImport } from "../../../functions/valuation/salesImports.js";
import {
  acceptDeal,
  getDeal,
  getDocument,
  getOwner,
  rejectDeal,
  resubmitDeal,
  submitDeal,
} from "../../support/server/index.js";
import {
  expectActionError,
  getLastEvent,
  getReview,
  startServer,
} from "../helpers.js";
import { buildSales, requestEstimate, storeSales } from "./helpers.js";

const WHOLESALER_COMP = {
  address: "12 Private Way",
  price: 260_000,
  sqft: 1_400,
  miles: 0.1,
  soldOn: "2026-12-01",
};

const OWN_SALE = {
  ...WHOLESALER_COMP,
  address: "9 Elm Court",
  beds: null,
  baths: null,
  yearBuilt: null,
};

const OWN_SELECTION = { ...DEFAULT_COMP_SELECTION, ownSales: [OWN_SALE] };

const getPublished = (server, deal) =>
  getDocument(server, `valuations/${deal.id}`);

async function setUpEstimatedDeal() {
  const server = startServer();
  const importId = await storeSales(server, buildSales());
  const deal = await submitDeal(server, {
    content: { comps: [WHOLESALER_COMP] },
  });
  const roundEstimate = await requestEstimate(server, deal);
  const compSelection = {
    ...OWN_SELECTION,
    saleIds: roundEstimate.suggestedIds.slice(1),
  };
  const expected = applyCompSelection(roundEstimate, compSelection);
  return { server, importId, deal, compSelection, expected };
}

test("a rejection freezes the comps that the reviewer saw", async () => {
  const { server, deal, compSelection, expected } = await setUpEstimatedDeal();
  await rejectDeal(server, deal, { compSelection });
  expect((await getLastEvent(server, deal)).advice.valuation).toEqual(expected);
});

test("an import under review keeps comps that were too few for an estimate", async () => {
  const server = startServer();
  const sales = buildSales().slice(0, 3);
  await storeSales(server, sales);
  const deal = await submitDeal(server);
  const { candidates, estimate } = await requestEstimate(server, deal);
  expect(estimate).toBeNull();

  await storeSales(server, buildSales({ seed: "later", count: 250 }));
  await requestEstimate(server, deal);
  await acceptDeal(server, deal, {
    compSelection: {
      ...DEFAULT_COMP_SELECTION,
      saleIds: candidates.map(({ id }) => id),
    },
  });

  expect((await getPublished(server, deal)).comps).toHaveLength(3);
});

test("the published comps outlast their import", async () => {
  const { server, importId, deal, compSelection, expected } =
    await setUpEstimatedDeal();
  await acceptDeal(server, deal, { compSelection });
  await removeSalesImport(server, importId);
  expect(await getPublished(server, deal)).toMatchObject(expected);
});

test("removing an import under review drops only its own sales from the decision", async () => {
  const server = startServer();
  const [removedSale, ...otherSales] = buildSales();
  const importId = await storeSales(server, [removedSale]);
  await storeSales(server, otherSales);
  const deal = await submitDeal(server);
  await requestEstimate(server, deal);
  await removeSalesImport(server, importId);

  const saleIds = [removedSale.id, otherSales[0].id];
  await acceptDeal(server, deal, {
    compSelection: { ...DEFAULT_COMP_SELECTION, saleIds },
  });
  expect((await getPublished(server, deal)).comps).toMatchObject([
    { id: otherSales[0].id },
  ]);
});

test("a wholesaler's comps are not published", async () => {
  const { server, deal } = await setUpEstimatedDeal();
  await acceptDeal(server, deal);
  const { comps } = await getPublished(server, deal);
  expect(comps.map(({ address }) => address)).not.toContain(
    WHOLESALER_COMP.address,
  );
});

test("with nothing imported, the reviewer's own sales are published", async () => {
  const server = startServer();
  const deal = await acceptDeal(server, await submitDeal(server), {
    compSelection: OWN_SELECTION,
  });
  expect((await getPublished(server, deal)).comps).toMatchObject([OWN_SALE]);
});

test("accepting again without comps removes the earlier ones", async () => {
  const server = startServer();
  const deal = await acceptDeal(server, await submitDeal(server), {
    compSelection: OWN_SELECTION,
  });
  await server.callAction(getOwner(deal), "deals.revise", {
    dealId: deal.id,
    askingPrice: 130_000,
    occupancy: "vacant",
  });
  await acceptDeal(server, await getDeal(server, deal));
  expect(await getPublished(server, deal)).toBeNull();
});

test.each([
  ["carries to the next round", { askingPrice: 130_000 }, OWN_SELECTION],
  ["is dropped at a new address", { address: "7 Other Road" }, null],
])("the selection %s", async (description, content, expected) => {
  const server = startServer();
  const deal = await rejectDeal(server, await submitDeal(server), {
    compSelection: OWN_SELECTION,
  });
  await resubmitDeal(server, deal, { content });
  expect((await getReview(server, deal)).carriedCompSelection).toEqual(
    expected,
  );
});

test("a sale dated in the future is refused", async () => {
  const server = startServer();
  const compSelection = {
    ...OWN_SELECTION,
    ownSales: [{ ...OWN_SALE, soldOn: "2027-06-01" }],
  };
  await expectActionError(
    acceptDeal(server, await submitDeal(server), { compSelection }),
    "invalid_input",
  );
});
