import { MINUTE, SLOT } from "@gablemark/domain";
import { suspendUser } from "../../../functions/accounts/closing.js";
import {
  acceptDeal,
  addWindow,
  bookShowing,
  createApprovedBuyer,
  createLiveDeal,
  getDeal,
  getOwner,
  getReviewer,
  listDocuments,
  rejectDeal,
  resubmitDeal,
} from "../../support/server/index.js";
import {
  createMany,
  getReview,
  getShowing,
  getSortedUids,
  listRecipients,
  startServer,
} from "../helpers.js";

let server, deal, window;

beforeEach(async () => {
  server = startServer();
  deal = await createLiveDeal(server);
  window = await addWindow(server, deal);
});

const withdrawDeal = () =>
  server.callAction(getOwner(deal), "deals.withdraw", { dealId: deal.id });

async function reviseDeal(changes) {
  const { id: dealId, askingPrice, occupancy } = deal;
  await server.callAction(getOwner(deal), "deals.revise", {
    dealId,
    askingPrice,
    occupancy,
    ...changes,
  });
  return getDeal(server, deal);
}

const listWindows = () => listDocuments(server, "availabilityWindows");

test.each([
  [
    "going under contract",
    () =>
      server.callAction(getReviewer(deal), "deals.markUnderContract", {
        dealId: deal.id,
      }),
  ],
  ["withdrawal", withdrawDeal],
  ["a price edit", () => reviseDeal({ askingPrice: 120_000 })],
  ["an occupancy edit", () => reviseDeal({ occupancy: "occupied" })],
  [
    "deleting the wholesaler's account",
    () => server.callAction(getOwner(deal), "accounts.deleteAccount"),
  ],
  ["suspending the wholesaler", () => suspendUser(server, deal.wholesalerId)],
])(
  "%s cancels future showings and tells their buyers",
  async (_, leaveLive) => {
    const buyers = await createMany(2, () => createApprovedBuyer(server));
    await bookShowing(server, buyers[0], window);
    await bookShowing(server, buyers[1], window, window.start + SLOT);

    await leaveLive();

    const cancelled = {
      status: "cancelled",
      cancelReason: expect.stringMatching(/^The deal /),
    };
    expect(await listDocuments(server, "showings")).toMatchObject([
      cancelled,
      cancelled,
    ]);
    expect(await listDocuments(server, "bookedSlots")).toEqual([]);
    expect(await listRecipients(server, "showing_cancelled")).toEqual(
      expect.arrayContaining(getSortedUids(buyers)),
    );
  },
);

test.each(["deals.withdraw", "accounts.deleteAccount"])(
  "the wholesaler's %s tells the host of a canceled showing",
  async (action) => {
    const buyer = await createApprovedBuyer(server);
    await bookShowing(server, buyer, window);

    await server.callAction(
      getOwner(deal),
      action,
      action === "deals.withdraw" ? { dealId: deal.id } : {},
    );

    expect(await listRecipients(server, "showing_cancelled")).toEqual(
      getSortedUids([buyer, getReviewer(deal)]),
    );
  },
);

test("a showing that has started is not cancelled", async () => {
  const showing = await bookShowing(
    server,
    await createApprovedBuyer(server),
    window,
  );
  server.setClock(showing.start + MINUTE);

  await withdrawDeal();

  expect(await getShowing(server, showing)).toEqual(showing);
});

test("another deal's showing is not cancelled", async () => {
  const otherWindow = await addWindow(server, await createLiveDeal(server));
  const showing = await bookShowing(
    server,
    await createApprovedBuyer(server),
    otherWindow,
  );

  await withdrawDeal();

  expect(await getShowing(server, showing)).toEqual(showing);
});

test("after a price edit is accepted, a buyer who held two showings can book again", async () => {
  const buyer = await createApprovedBuyer(server);
  await bookShowing(server, buyer, window);
  await bookShowing(server, buyer, window, window.start + SLOT);

  await acceptDeal(server, await reviseDeal({ askingPrice: 120_000 }));

  expect(await bookShowing(server, buyer, window)).toMatchObject({
    status: "booked",
  });
});

test("a change of occupancy clears future times", async () => {
  await reviseDeal({ occupancy: "occupied" });

  expect(await listWindows()).toEqual([]);
  expect(await getReview(server, deal)).toMatchObject({ timesEndAt: 0 });
});

describe("a once-live deal that is rejected", () => {
  let rejected;

  beforeEach(async () => {
    await server.callAction(getReviewer(deal), "showings.setAccess", {
      dealId: deal.id,
      instructions: "Lockbox 4821.",
    });
    rejected = await rejectDeal(
      server,
      await reviseDeal({ askingPrice: 150_000 }),
    );
  });

  test("loses its times and access instructions when resubmitted with another occupancy", async () => {
    await resubmitDeal(server, rejected, {
      content: { occupancy: "occupied" },
    });

    expect(await listWindows()).toEqual([]);
    expect(await getReview(server, deal)).toMatchObject({
      accessInstructions: "",
    });
  });

  test("loses its times and access instructions when resubmitted at another address", async () => {
    await resubmitDeal(server, rejected, {
      content: { address: "9 Birch Lane" },
    });

    expect(await listWindows()).toEqual([]);
    expect(await getReview(server, deal)).toMatchObject({
      accessInstructions: "",
    });
  });

  test("needs times when resubmitted with a closing date before all of them", async () => {
    await resubmitDeal(server, rejected, {
      content: { closingDate: "2027-01-12" },
    });

    expect(await getReview(server, deal)).toMatchObject({ timesEndAt: 0 });
  });

  test("keeps both when only the spelling of its address changes", async () => {
    await resubmitDeal(server, rejected, {
      content: { address: "418 Alder St." },
    });

    expect(await listWindows()).toEqual([window]);
    expect(await getReview(server, deal)).toMatchObject({
      accessInstructions: "Lockbox 4821.",
    });
  });
});
