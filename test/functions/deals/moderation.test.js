import { runCommand } from "../../../scripts/operatorCommands.js";
import {
  addWindow,
  bookShowing,
  getOffer,
  listDocuments,
  makeOffer,
} from "../../support/server/index.js";
import { dumpDatabase } from "../../support/stack/dumpDatabase.js";
import {
  expectActionError,
  getLastEvent,
  getShowing,
  listNotifications,
  listRecipients,
} from "../helpers.js";
import { startMarket } from "../offers/market.js";

let server, reviewer, wholesaler, buyer, deal, callDealAction;

beforeEach(async () => {
  ({ server, reviewer, wholesaler, buyer, deal, callDealAction } =
    await startMarket());
});

describe("a buyer's complaint", () => {
  const complaint = { reason: "fraud", text: "The owner never signed." };
  const fileComplaint = () => callDealAction(buyer, "fileComplaint", complaint);

  beforeEach(fileComplaint);

  test("is stored, and only reviewers are told", async () => {
    expect(await listDocuments(server, "complaints")).toMatchObject([
      { ...complaint, dealId: deal.id, buyerId: buyer.uid },
    ]);
    expect(await listRecipients(server, "deal_reported")).toEqual([
      reviewer.uid,
    ]);
  });

  test("can't be repeated", () =>
    expectActionError(fileComplaint(), "already_reported"));

  test("is erased with the buyer's account", async () => {
    await server.callAction(buyer, "accounts.deleteAccount");

    expect(JSON.stringify(await dumpDatabase(server))).not.toContain(
      complaint.text,
    );
  });
});

describe("the withdraw-deal command", () => {
  const explanation = "The seller says that there is no contract.";
  const runWithdrawDeal = (dealId, reason = explanation) =>
    runCommand(
      ["withdraw-deal", "--deal", dealId, "--reason", reason],
      () => server,
    );

  test("records the reason and tells the wholesaler", async () => {
    expect(await runWithdrawDeal(deal.id)).toBe(
      "418 Alder Street is withdrawn.",
    );

    expect(await getLastEvent(server, deal)).toMatchObject({
      status: "withdrawn",
      explanation,
    });
    expect(
      await listNotifications(server, "deal_status_changed"),
    ).toMatchObject([
      { userId: wholesaler.uid, body: `418 Alder Street. ${explanation}` },
    ]);
  });

  test("cancels the deal's showings and lapses its offers", async () => {
    const showing = await bookShowing(
      server,
      buyer,
      await addWindow(server, deal),
    );
    const offer = await makeOffer(server, buyer, deal);

    await runWithdrawDeal(deal.id);

    expect((await getShowing(server, showing)).status).toBe("cancelled");
    expect((await getOffer(server, offer)).status).toBe("lapsed");
  });

  test("names what is wrong with its arguments", async () => {
    await expect(runWithdrawDeal(deal.id, " ")).rejects.toThrow("--reason");
    await expect(runWithdrawDeal("unknown")).rejects.toThrow(
      "No deal has the id unknown.",
    );
    await runWithdrawDeal(deal.id);
    await expect(runWithdrawDeal(deal.id)).rejects.toThrow(
      "has the status withdrawn",
    );
  });
});
