import { HOUR, SLOT } from "@gablemark/domain";
import {
  acceptDeal,
  addWindow,
  bookShowing,
  createApprovedBuyer,
  createLiveDeal,
  getDeal,
  getDocument,
  getOwner,
  getReviewer,
  rejectDeal,
  resubmitDeal,
  submitDeal,
  viewReport,
} from "../../support/server/index.js";
import {
  expectActionError,
  getLastEvent,
  getReview,
  listEvents,
  NOW,
  startServer,
} from "../helpers.js";

let server, deal;

beforeEach(() => {
  server = startServer();
});

const callAsOwner = (action, input) =>
  server.callAction(getOwner(deal), `deals.${action}`, {
    dealId: deal.id,
    ...input,
  });

describe("a rejected deal", () => {
  const ADVICE_TEXT = "The price is too high for this street.";
  const LOWER_PRICE = { content: { askingPrice: 109_750 } };

  beforeEach(async () => {
    deal = await rejectDeal(server, await submitDeal(server), {
      advice: { text: ADVICE_TEXT },
    });
  });

  test("starts round 2 at the time of its resubmission", async () => {
    server.advanceClock(HOUR);

    await resubmitDeal(server, deal, LOWER_PRICE);

    const expected = {
      round: 2,
      submittedAt: NOW + HOUR,
      askingPrice: 109_750,
    };
    expect(await getDeal(server, deal)).toMatchObject({
      ...expected,
      spread: 95_250,
    });
    expect(await getReview(server, deal)).toMatchObject({
      ...expected,
      resubmitted: true,
    });
  });

  test("keeps its advice only in the timeline after resubmission", async () => {
    const resubmitted = await resubmitDeal(server, deal, LOWER_PRICE);

    expect(resubmitted).toMatchObject({ advice: null, adviceSummary: null });
    const [, rejection] = await listEvents(server, deal);
    expect(rejection.advice.text).toBe(ADVICE_TEXT);
  });

  test("can't be resubmitted with no change and no reply", async () => {
    await expectActionError(resubmitDeal(server, deal), "nothing_changed");
  });

  test("can be resubmitted with only a reply", async () => {
    const replies = {
      general: { text: "Two sold higher last month.", disagrees: true },
    };

    await resubmitDeal(server, deal, { replies });

    expect(await getLastEvent(server, deal)).toMatchObject({
      status: "submitted",
      replies,
    });
  });

  test("can't be resubmitted from a device that missed the latest rejection", async () => {
    await rejectDeal(server, await resubmitDeal(server, deal, LOWER_PRICE));

    await expectActionError(
      resubmitDeal(server, deal, { content: { askingPrice: 100_000 } }),
      "deal_changed",
    );
  });

  test("is archived with no change of status", async () => {
    await callAsOwner("archive", { archived: true });

    expect(await getDeal(server, deal)).toEqual({ ...deal, archived: true });
  });

  test("leaves the archive when it is resubmitted", async () => {
    await callAsOwner("archive", { archived: true });

    expect(await resubmitDeal(server, deal, LOWER_PRICE)).toMatchObject({
      archived: false,
    });
  });
});

describe("a live deal", () => {
  const LOWER_PRICE = { askingPrice: 109_750, occupancy: "vacant" };

  beforeEach(async () => {
    deal = await createLiveDeal(server);
  });

  test("gets its spread recomputed on the assessed figures when its price changes", async () => {
    await callAsOwner("revise", LOWER_PRICE);

    expect(await getDeal(server, deal)).toMatchObject({
      round: 2,
      spread: 51_250,
    });
  });

  test("stays live when neither price nor occupancy changes", async () => {
    await expectActionError(
      callAsOwner("revise", { askingPrice: 135_000, occupancy: "vacant" }),
      "nothing_changed",
    );
  });

  test("gets a new report version when it is accepted again", async () => {
    await callAsOwner("revise", LOWER_PRICE);

    await acceptDeal(server, await getDeal(server, deal));

    expect(await getDocument(server, `damageReports/${deal.id}`)).toMatchObject(
      { version: 2 },
    );
  });

  test("stays live when its closing date moves", async () => {
    await callAsOwner("moveClosingDate", { closingDate: "2027-03-01" });

    const expected = { status: "live", closingDate: "2027-03-01" };
    expect(await getDeal(server, deal)).toMatchObject(expected);
    expect(await getLastEvent(server, deal)).toMatchObject(expected);
  });

  test("carries a moved closing date into its next round", async () => {
    await callAsOwner("moveClosingDate", { closingDate: "2027-03-01" });

    await callAsOwner("revise", LOWER_PRICE);

    expect((await getLastEvent(server, deal)).content.closingDate).toBe(
      "2027-03-01",
    );
  });

  test("can't move its closing date into the past", async () => {
    await expectActionError(
      callAsOwner("moveClosingDate", { closingDate: "2027-01-01" }),
      "closing_passed",
    );
  });

  test("can't be archived", async () => {
    await expectActionError(
      callAsOwner("archive", { archived: true }),
      "wrong_status",
    );
  });

  test("gives its wholesaler counts of views and standing bookings, and no names", async () => {
    const window = await addWindow(server, deal);
    const buyer = await createApprovedBuyer(server);
    await viewReport(server, await createApprovedBuyer(server), deal.id);
    await bookShowing(server, buyer, window);
    const cancelled = await bookShowing(
      server,
      buyer,
      window,
      window.start + SLOT,
    );
    await server.callAction(buyer, "showings.cancel", {
      showingId: cancelled.id,
    });

    expect(await callAsOwner("activity")).toEqual({
      reportViews: 2,
      bookings: 1,
      upcoming: 1,
      offers: [],
    });
  });
});

describe("a live deal's access instructions", () => {
  const instructions = "Lockbox 4821.";

  beforeEach(async () => {
    deal = await createLiveDeal(server);
    await server.callAction(getReviewer(deal), "showings.setAccess", {
      dealId: deal.id,
      instructions,
    });
  });

  test("are cleared when the house becomes occupied", async () => {
    await callAsOwner("revise", {
      askingPrice: deal.askingPrice,
      occupancy: "occupied",
    });

    expect((await getReview(server, deal)).accessInstructions).toBe("");
  });

  test("survive a price change when the stored address key is outdated", async () => {
    await server.db
      .doc(`deals/${deal.id}`)
      .update({ addressKey: "43215|outdated" });

    await callAsOwner("revise", { askingPrice: 130_000, occupancy: "vacant" });

    expect((await getReview(server, deal)).accessInstructions).toBe(
      instructions,
    );
  });
});
