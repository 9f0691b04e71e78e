import { screen } from "@testing-library/react-native";
import { DAY } from "@gablemark/domain";
import {
  callActionAs,
  fillFields,
  renderApp,
  tapControl,
  waitUntilSettled,
} from "../../support/app";
import { DEAL_IDS } from "../../support/screens/scenario.js";
import { buildReport } from "../../support/server/inputs.js";
import { dropFirstResponse } from "../offline/support/network";

const dealId = DEAL_IDS.live;

const getButton = (name) => screen.getByRole("button", { name });

describe("making an offer", () => {
  test("sends the terms and shows the offer, even if the reply is lost", async () => {
    const app = await renderApp({
      user: "Jordan",
      path: `deals/${dealId}`,
      backendOverrides: dropFirstResponse("deals.makeOffer"),
    });

    await tapControl("Make an offer");
    await fillFields({ "Your offer": "$124k" });
    await tapControl("Send offer");

    expect(app.getCallInputs("deals.makeOffer")).toEqual([
      { dealId, amount: 124_000, closingDate: "2027-03-26", note: "" },
    ]);
    expect(getButton("Change offer")).toBeOnTheScreen();
  });

  test("keeps the typed amount while the buyer reads the report", async () => {
    await renderApp({ user: "Lucia", path: `deals/${dealId}/offer` });
    await fillFields({ "Your offer": "120,000" });
    expect(getButton("Send offer")).toBeDisabled();

    await tapControl("Open the Damage Report");
    await tapControl("Make an offer");

    expect(screen.getByLabelText("Your offer")).toHaveDisplayValue("120,000");
    expect(getButton("Send offer")).toBeEnabled();
  });

  test("runs the numbers at the typed price", async () => {
    await renderApp({ user: "Jordan", path: `deals/${dealId}/offer` });
    await fillFields({ "Your offer": "120,000" });

    await tapControl("Run the numbers at this price");

    // 225,000 − 120,000 − 39,500 repairs − 2,400 buying − 3,000 holding − 18,000 selling
    expect(screen.getByText("$42,100 profit")).toBeOnTheScreen();
  });
});

describe("an open offer", () => {
  const renderOffer = () =>
    renderApp({ user: "Grant", path: `offers/${dealId}` });

  test("is found again under Offers", async () => {
    await renderApp({ user: "Grant" });

    await tapControl("Offers", "tab");
    await tapControl(/1186 Marlowe St/);

    expect(screen.getByText("$123,500")).toBeOnTheScreen();
  });

  test("is changed from its current terms", async () => {
    await renderOffer();

    await tapControl("Change offer");
    await fillFields({ "Your offer": "125,000" });
    await tapControl("Send offer");

    expect(screen.getByText("$125,000")).toBeOnTheScreen();
    expect(screen.getByText(/I can close fast/)).toBeOnTheScreen();
  });

  test("is withdrawn after a confirmation", async () => {
    await renderOffer();

    await tapControl("Withdraw");
    await tapControl("Withdraw offer");

    expect(screen.getByText("You withdrew this offer.")).toBeOnTheScreen();
  });

  test("once withdrawn invites no new one on a deal that has left the market", async () => {
    const app = await renderOffer();

    await callActionAs(app, "grant", "deals.withdrawOffer", { dealId });
    await callActionAs(app, "dana", "deals.withdraw", { dealId });

    expect(getButton("See other deals")).toBeOnTheScreen();
  });

  test("can't be changed while the deal is back in review", async () => {
    const app = await renderOffer();

    await callActionAs(app, "dana", "deals.revise", {
      dealId,
      askingPrice: 125_000,
      occupancy: "vacant",
    });

    expect(screen.getByText("Paused")).toBeOnTheScreen();
    expect(screen.queryByText("Change offer")).toBeNull();
  });

  test("says when the deal closes before its date", async () => {
    const app = await renderOffer();

    await callActionAs(app, "dana", "deals.moveClosingDate", {
      dealId,
      closingDate: "2027-03-10",
    });

    expect(screen.getByText(/now closes on Mar 10/)).toBeOnTheScreen();
  });

  test("is kept once its buyer has read a newer report", async () => {
    const app = await renderOffer();
    await callActionAs(app, "renee", "reviews.correctReport", {
      dealId,
      reportVersion: 1,
      report: buildReport(),
    });

    await tapControl("Read the new report");
    await tapControl("Back");
    await tapControl("Keep my offer");

    expect(screen.queryByText(/newer Damage Report/)).toBeNull();
  });

  test("sets the price in Run the numbers", async () => {
    await renderApp({ user: "Grant", path: `deals/${dealId}/numbers` });

    expect(screen.getByLabelText("Your price")).toHaveDisplayValue("123,500");
  });
});

test("the chosen buyer's old invitation opens their contract", async () => {
  await renderApp({
    user: "Jordan",
    path: `deals/${DEAL_IDS.underContract}/offer`,
  });

  expect(screen.getByText(/under contract to you/)).toBeOnTheScreen();
});

test("a deal past its closing date says so, and takes no showing or offer", async () => {
  jest.setSystemTime(Date.now() + 26 * DAY);

  await renderApp({ user: "Jordan", path: `deals/${dealId}` });

  expect(screen.getByText("Closing date has passed")).toBeOnTheScreen();
  expect(getButton("Schedule showing")).toBeDisabled();
  expect(getButton("Make an offer")).toBeDisabled();
});

test("an offer can't be changed after the closing date, and its date picker still opens", async () => {
  jest.setSystemTime(Date.now() + 26 * DAY);
  await renderApp({ user: "Grant", path: `deals/${dealId}/offer` });

  await tapControl(/^You can close by/);

  expect(screen.getByText(/can’t take offers/)).toBeOnTheScreen();
});

test("a buyer reports a deal", async () => {
  const app = await renderApp({ user: "Jordan", path: `deals/${dealId}` });

  await tapControl("Report this deal");
  await tapControl("Not for sale", "radio");
  await tapControl("Send to the reviewers");

  expect(app.getCallInputs("deals.fileComplaint")).toEqual([
    { dealId, reason: "unavailable", text: "" },
  ]);
});

test("after approval is withdrawn, an old notification opens the reason", async () => {
  const explanation = "The statement was altered.";
  const app = await renderApp({ user: "Jordan" });
  await callActionAs(app, "renee", "accounts.withdrawApproval", {
    buyerId: "jordan",
    round: 1,
    explanation,
  });

  await tapControl(/^Inbox/);
  await tapControl(/Showing canceled/);

  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

test("an open offer stays listed behind a page of newer lapsed ones", async () => {
  const { db } = await renderApp({ user: "Jordan", path: "saved" });
  const offer = db.documents.get(`offers/${DEAL_IDS.extremeLive}_jordan`);
  for (let index = 0; index < 20; index++) {
    const dealId = `lapsed-${index}`;
    db.documents.set(`offers/${dealId}_jordan`, {
      ...offer,
      dealId,
      status: "lapsed",
      updatedAt: Date.now(),
    });
  }
  await tapControl("Offers", "tab");

  expect(screen.getByText("Waiting for an answer")).toBeVisible();
});

test("an offer is sent only once the report view has been written", async () => {
  let resolveWrites;
  const { getCallInputs } = await renderApp({
    user: "Jordan",
    path: `deals/${DEAL_IDS.live}/offer`,
    backendOverrides: () => ({
      waitForWrites: () => new Promise((resolve) => (resolveWrites = resolve)),
    }),
  });
  await fillFields({ "Your offer": "90,000" });
  await tapControl("Send offer");
  expect(getCallInputs("deals.makeOffer")).toEqual([]);

  resolveWrites();
  await waitUntilSettled();
  expect(getCallInputs("deals.makeOffer")).toHaveLength(1);
});
