import { DAY } from "@gablemark/domain";
import { runCommand } from "../../../scripts/operatorCommands.js";
import {
  addWindow,
  bookShowing,
  createApprovedBuyer,
  createLiveDeal,
  createUser,
  getDeal,
  getDocument,
  getReviewer,
  listDocuments,
  submitDeal,
} from "../../support/server/index.js";
import { getProfile, setUpServer } from "./helpers.js";

const server = setUpServer();

const runOperatorCommand = (name, { email }) =>
  runCommand([name, "--email", email], () => server);

const listCancellations = (userId) =>
  listDocuments(server, "notifications", { userId, kind: "showing_cancelled" });

const getShowingStatus = async ({ id }) =>
  (await getDocument(server, `showings/${id}`)).status;

async function createBookedDeal() {
  const wholesaler = await createUser(server, "wholesaler");
  const deal = await createLiveDeal(server, { wholesaler });
  const buyer = await createApprovedBuyer(server, {
    reviewer: getReviewer(deal),
  });
  const showing = await bookShowing(
    server,
    buyer,
    await addWindow(server, deal),
  );
  return { wholesaler, deal, buyer, showing };
}

describe.each([
  [
    "deletion in the app",
    (user) => server.callAction(user, "accounts.deleteAccount"),
  ],
  ["delete-account", (user) => runOperatorCommand("delete-account", user)],
  ["suspend", (user) => runOperatorCommand("suspend", user)],
])("%s", (description, closeAccount) => {
  describe("of a wholesaler", () => {
    let booked;
    let otherDeals;

    beforeAll(async () => {
      booked = await createBookedDeal();
      const { wholesaler } = booked;
      const underContract = await createLiveDeal(server, { wholesaler });
      await server.callAction(
        getReviewer(underContract),
        "deals.markUnderContract",
        { dealId: underContract.id },
      );
      otherDeals = {
        underContract,
        submitted: await submitDeal(server, { wholesaler }),
        otherWholesalers: await submitDeal(server),
      };
      await closeAccount(wholesaler);
    });

    test("withdraws the live deal", async () => {
      expect((await getDeal(server, booked.deal)).status).toBe("withdrawn");
    });

    test.each([
      ["submitted", "withdrawn"],
      ["underContract", "under_contract"],
      ["otherWholesalers", "submitted"],
    ])("leaves the %s deal %s", async (name, expected) => {
      expect((await getDeal(server, otherDeals[name])).status).toBe(expected);
    });

    test("cancels the live deal's showing", async () => {
      expect(await getShowingStatus(booked.showing)).toBe("cancelled");
    });

    test("notifies the showing's buyer", async () => {
      expect(await listCancellations(booked.buyer.uid)).toHaveLength(1);
    });
  });

  describe("of a buyer", () => {
    let booked;
    let futureShowing;

    beforeAll(async () => {
      booked = await createBookedDeal();
      const { buyer, deal } = booked;
      server.advanceClock(5 * DAY);
      const window = await addWindow(server, deal);
      futureShowing = await bookShowing(server, buyer, window);
      await server.callAction(buyer, "accounts.attachPushToken", {
        pushToken: buyer.uid,
      });
      await closeAccount(buyer);
    });

    test("cancels the future showing", async () => {
      expect(await getShowingStatus(futureShowing)).toBe("cancelled");
    });

    test("leaves the past showing for the reviewer to record", async () => {
      expect(await getShowingStatus(booked.showing)).toBe("booked");
    });

    test("frees the slot", async () => {
      const path = `bookedSlots/${booked.deal.id}_${futureShowing.start}`;
      expect(await getDocument(server, path)).toBeNull();
    });

    test("notifies the reviewer", async () => {
      expect(await listCancellations(booked.deal.reviewerId)).toHaveLength(1);
    });

    test("clears the push token", async () => {
      expect((await getProfile(server, booked.buyer)).pushToken).toBeNull();
    });
  });
});
