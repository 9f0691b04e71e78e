import { screen } from "@testing-library/react-native";
import {
  callActionAs,
  fillFields,
  getTopLayer,
  renderApp,
  tapControl,
} from "../../support/app";
import { DEAL_IDS } from "../../support/screens/scenario.js";

const dealId = DEAL_IDS.live;

describe("marking under contract", () => {
  const getConfirmButton = () =>
    getTopLayer().getByRole("button", { name: "Mark under contract" });

  async function openSheet() {
    const app = await renderApp({ user: "Renee", path: `records/${dealId}` });
    await tapControl("Mark under contract");
    return app;
  }

  test("needs a choice when there are offers", async () => {
    await openSheet();

    expect(getConfirmButton()).toBeDisabled();
  });

  test.each([
    [/Alicia Thornton/, { buyerId: "alicia", revision: 1 }],
    [/None of these/, null],
  ])("choosing %s sends %j", async (choice, offer) => {
    const app = await openSheet();

    await tapControl(choice, "radio");
    await tapControl("Mark under contract");

    expect(app.getCallInputs("deals.markUnderContract")).toEqual([
      { dealId, offer },
    ]);
  });

  test("shows the loss and the warnings of the selected offer", async () => {
    const app = await openSheet();
    await callActionAs(app, "alicia", "deals.makeOffer", {
      dealId,
      amount: 12_600,
      closingDate: "2027-03-20",
    });

    await tapControl(/Alicia Thornton/, "radio");

    expect(
      screen.getByText("$106,400 under the seller’s price"),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Less than half/)).toBeOnTheScreen();
  });

  test("asks again when the selected offer changes", async () => {
    const app = await openSheet();
    await tapControl(/Alicia Thornton/, "radio");

    await callActionAs(app, "alicia", "deals.makeOffer", {
      dealId,
      amount: 90_000,
      closingDate: "2027-03-20",
    });

    expect(screen.getByText(/has just changed/)).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });
});

test("a contract that fell through can no longer be marked sold", async () => {
  await renderApp({ user: "Renee", path: `records/${DEAL_IDS.underContract}` });

  await tapControl("Fell through");
  await tapControl("Record that it fell through");

  expect(screen.queryByText("Under contract")).toBeNull();
  expect(screen.queryByText("Mark sold")).toBeNull();
});

test("a contract whose buyer has lost access says so", async () => {
  const app = await renderApp({
    user: "Renee",
    path: `records/${DEAL_IDS.underContract}`,
  });

  await callActionAs(app, "sam", "accounts.withdrawApproval", {
    buyerId: "jordan",
    round: 1,
    explanation: "The statement was altered.",
  });

  expect(screen.getByText(/access has ended/)).toBeOnTheScreen();
});

describe("Buyer Qualification", () => {
  const renderBuyers = () => renderApp({ user: "Renee", path: "buyers" });

  test("approves nobody until the reviewer confirms by name", async () => {
    const app = await renderBuyers();

    await tapControl("Approve Priya Raman");
    expect(screen.getByText("Approve Priya Raman?")).toBeOnTheScreen();
    expect(app.getCallInputs("accounts.decideBuyer")).toEqual([]);

    await tapControl("Approve this buyer");
    expect(screen.getByText("No buyers waiting")).toBeOnTheScreen();
  });

  test("shows the earlier denial on a new application", async () => {
    const app = await renderBuyers();
    const denial = await app.backend.read("buyerQualifications/caleb");

    await callActionAs(app, "caleb", "accounts.apply", {
      fundsType: "cash",
      maxPurchase: 200_000,
      markets: denial.marketPlaces,
      documents: [{ key: denial.documentKeys[0], name: "statement.pdf" }],
    });

    expect(screen.getByText(denial.explanation)).toBeOnTheScreen();
  });

  test("moves a buyer whose approval is withdrawn to Denied", async () => {
    await renderBuyers();
    await tapControl("Approved", "radio");

    await tapControl(/Jordan Mercer/);
    await tapControl("Withdraw approval");
    await fillFields({ Reason: "The statement was altered." });
    await tapControl("Withdraw with this reason");
    await tapControl("Denied", "radio");

    expect(
      screen.getByRole("button", { name: /Jordan Mercer/ }),
    ).toHaveTextContent(/was altered/);
  });
});
