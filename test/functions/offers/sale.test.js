import {
  deleteUser,
  suspendUser,
} from "../../../functions/accounts/closing.js";
import { buildDealsByStatusQuery } from "../../../services/DealService.js";
import {
  chooseOffer,
  createUser,
  getDeal,
  getOffer,
  listDocuments,
  makeOffer,
  runQuery,
  submitDeal,
} from "../../support/server/index.js";
import {
  expectActionError,
  getLastEvent,
  getSortedUids,
  listEvents,
  listNotifications,
  listRecipients,
} from "../helpers.js";
import { startMarket } from "./market.js";

let server, reviewer, wholesaler, buyer, otherBuyer, deal, callDealAction;
let offer, otherOffer;

beforeEach(async () => {
  ({ server, reviewer, wholesaler, buyer, otherBuyer, deal, callDealAction } =
    await startMarket());
  offer = await makeOffer(server, buyer, deal);
  otherOffer = await makeOffer(server, otherBuyer, deal, { amount: 127_500 });
});

const getOfferStatuses = () =>
  Promise.all(
    [offer, otherOffer].map(
      async (storedOffer) => (await getOffer(server, storedOffer)).status,
    ),
  );

const listInbox = ({ uid }) =>
  listDocuments(server, "notifications", { userId: uid });

describe("marking under contract", () => {
  test("chooses one offer, lapses the others and tells every buyer", async () => {
    expect(await chooseOffer(server, deal, offer)).toMatchObject({
      status: "under_contract",
      salePrice: 131_000,
    });
    expect(await getOfferStatuses()).toEqual(["chosen", "lapsed"]);
    expect(await listRecipients(server, "offer_updated")).toEqual(
      getSortedUids([buyer, otherBuyer]),
    );
  });

  test("with no offer lapses them all", async () => {
    expect((await chooseOffer(server, deal, null)).salePrice).toBeNull();
    expect(await getOfferStatuses()).toEqual(["lapsed", "lapsed"]);
  });

  test("is refused once the offer has changed", async () => {
    await makeOffer(server, buyer, deal, { amount: 100_000 });

    await expectActionError(chooseOffer(server, deal, offer), "offer_changed");
  });

  test("is refused once the offer is withdrawn", async () => {
    await callDealAction(buyer, "withdrawOffer");

    await expectActionError(
      chooseOffer(server, deal, offer),
      "offer_not_pending",
    );
  });
});

describe("under contract", () => {
  beforeEach(() => chooseOffer(server, deal, offer));

  test("the chosen offer can't be withdrawn", () =>
    expectActionError(
      callDealAction(buyer, "withdrawOffer"),
      "offer_not_pending",
    ));

  test("only the chosen buyer gets the reviewer's contact", async () => {
    const { name, phone, email } = reviewer;
    expect(await callDealAction(buyer, "getReviewerContact")).toEqual({
      name,
      phone,
      email,
    });
    await expectActionError(
      callDealAction(otherBuyer, "getReviewerContact"),
      "not_found",
    );
  });

  test("a colleague's contact replaces a removed reviewer's", async () => {
    const { email } = await createUser(server, "reviewer");
    await deleteUser(server, reviewer.uid);

    expect(await callDealAction(buyer, "getReviewerContact")).toMatchObject({
      email,
    });
  });

  test("the wholesaler is told of the contract and the sale, with the price", async () => {
    await callDealAction(reviewer, "markSold");

    const notifications = await listNotifications(
      server,
      "deal_status_changed",
    );
    expect(notifications.map(({ body }) => body).sort()).toEqual([
      "418 Alder Street has closed at $131,000. Congratulations.",
      "A buyer has signed for 418 Alder Street at $131,000.",
    ]);
    expect(await getOfferStatuses()).toEqual(["sold", "lapsed"]);
  });

  test("nothing that the wholesaler reads holds a buyer's id, name or note", async () => {
    await callDealAction(reviewer, "markSold");

    const readableText = JSON.stringify([
      await getDeal(server, deal),
      await listEvents(server, deal),
      await listInbox(wholesaler),
    ]);
    for (const secret of [buyer.uid, otherBuyer.uid, buyer.name, offer.note]) {
      expect(readableText).not.toContain(secret);
    }
  });

  test("the reviewers are told once when the chosen buyer's access ends", async () => {
    await suspendUser(server, buyer.uid);
    await deleteUser(server, buyer.uid);

    expect(
      await listDocuments(server, "notifications", {
        title: "A buyer under contract has lost access",
      }),
    ).toMatchObject([{ userId: reviewer.uid }]);
    expect(await getOfferStatuses()).toEqual(["chosen", "lapsed"]);
  });

  test("the other buyer isn't told the price", async () => {
    expect(JSON.stringify(await listInbox(otherBuyer))).not.toContain(
      "131,000",
    );
  });

  describe("a contract that falls through", () => {
    const explanation = "The lender pulled out.";

    beforeEach(() =>
      callDealAction(reviewer, "markFellThrough", { explanation }),
    );

    test("is an event with no change of status", async () => {
      expect(await getLastEvent(server, deal)).toMatchObject({
        action: "markFellThrough",
        status: "under_contract",
        explanation,
      });
      expect(await getOfferStatuses()).toEqual(["fell_through", "lapsed"]);
    });

    test.each(["markSold", "markFellThrough"])("refuses %s", (action) =>
      expectActionError(callDealAction(reviewer, action), "wrong_status"),
    );

    test("is listed as fell through, not as under contract", async () => {
      const listDeals = (status) =>
        runQuery(server, buildDealsByStatusQuery(status));

      expect(await listDeals("under_contract")).toEqual([]);
      expect(await listDeals("fell_through")).toMatchObject([{ id: deal.id }]);
    });

    test("is no duplicate of the deal that replaces it", async () => {
      const { id: dealId } = await submitDeal(server, { wholesaler });

      const { duplicates } = await server.callAction(
        reviewer,
        "reviews.evidence",
        { dealId },
      );

      expect(duplicates).toEqual([]);
    });
  });
});
