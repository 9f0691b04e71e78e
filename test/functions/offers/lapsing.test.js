import { suspendUser } from "../../../functions/accounts/closing.js";
import {
  acceptDeal,
  addWindow,
  bookShowing,
  getDeal,
  getDocument,
  getOffer,
  makeOffer,
  rejectDeal,
  resubmitDeal,
} from "../../support/server/index.js";
import { expectActionError, getShowing, listRecipients } from "../helpers.js";
import { startMarket } from "./market.js";

let server, reviewer, wholesaler, buyer, deal, callDealAction, offer;

beforeEach(async () => {
  ({ server, reviewer, wholesaler, buyer, deal, callDealAction } =
    await startMarket());
  offer = await makeOffer(server, buyer, deal);
});

const getOfferStatus = async () => (await getOffer(server, offer)).status;

async function reviseDeal() {
  await callDealAction(wholesaler, "revise", {
    askingPrice: 130_000,
    occupancy: "vacant",
  });
  return getDeal(server, deal);
}

const rejectRevision = async () =>
  rejectDeal(server, await reviseDeal(), { reviewer });

describe("back in review", () => {
  test("an offer pauses, and its buyer is told", async () => {
    await reviseDeal();

    expect(await getOfferStatus()).toBe("paused");
    expect(await listRecipients(server, "offer_updated")).toEqual([buyer.uid]);
  });

  test("it stays paused through a rejection, and opens on acceptance", async () => {
    const resubmittedDeal = await resubmitDeal(server, await rejectRevision(), {
      content: { askingPrice: 128_000, address: "418 Alder St." },
    });
    expect(await getOfferStatus()).toBe("paused");

    await acceptDeal(server, resubmittedDeal, { reviewer });

    expect(await getOfferStatus()).toBe("open");
  });

  test("an offer withdrawn while paused doesn't open again", async () => {
    const revisedDeal = await reviseDeal();
    await callDealAction(buyer, "withdrawOffer");

    await acceptDeal(server, revisedDeal, { reviewer });

    expect(await getOfferStatus()).toBe("withdrawn");
  });
});

describe("an offer lapses when", () => {
  test("the deal is withdrawn", async () => {
    await callDealAction(wholesaler, "withdraw");

    expect(await getOfferStatus()).toBe("lapsed");
    expect(await listRecipients(server, "offer_updated")).toEqual([buyer.uid]);
  });

  test("the deal is resubmitted at another address", async () => {
    await resubmitDeal(server, await rejectRevision(), {
      content: { address: "77 Birch Lane" },
    });

    expect(await getOfferStatus()).toBe("lapsed");
  });

  test("the deal is rejected and archived", async () => {
    await rejectRevision();

    await callDealAction(wholesaler, "archive", { archived: true });

    expect(await getOfferStatus()).toBe("lapsed");
  });

  test("the wholesaler of a rejected deal deletes their account", async () => {
    await rejectRevision();

    await server.callAction(wholesaler, "accounts.deleteAccount");

    expect(await getOfferStatus()).toBe("lapsed");
  });

  test("the buyer is suspended", async () => {
    await suspendUser(server, buyer.uid);

    expect(await getOfferStatus()).toBe("lapsed");
  });

  test("the buyer deletes their account, which erases its note", async () => {
    await server.callAction(buyer, "accounts.deleteAccount");

    expect(await getOffer(server, offer)).toMatchObject({
      status: "lapsed",
      note: "",
    });
  });
});

describe("withdrawing a buyer's approval", () => {
  const explanation = "The bank could not confirm the statement.";
  const withdrawApproval = () =>
    server.callAction(reviewer, "accounts.withdrawApproval", {
      buyerId: buyer.uid,
      round: 1,
      explanation,
    });

  test("denies the buyer, with the reason", async () => {
    await withdrawApproval();

    expect(
      await getDocument(server, `buyerQualifications/${buyer.uid}`),
    ).toMatchObject({ status: "denied", explanation });
    await expectActionError(makeOffer(server, buyer, deal), "not_allowed");
  });

  test("cancels their showings and lapses their offers", async () => {
    const showing = await bookShowing(
      server,
      buyer,
      await addWindow(server, deal),
    );

    await withdrawApproval();

    expect((await getShowing(server, showing)).status).toBe("cancelled");
    expect(await getOfferStatus()).toBe("lapsed");
  });

  test("is refused the second time", async () => {
    await withdrawApproval();

    await expectActionError(withdrawApproval(), "application_decided");
  });
});
