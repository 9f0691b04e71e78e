import { fireEvent, screen } from "@testing-library/react-native";
import { DAY } from "@gablemark/domain";
import {
  callActionAs,
  chooseDay,
  renderApp,
  tapControl,
  waitUntilSettled,
} from "../../support/app";
import { DEAL_IDS } from "../../support/screens/scenario.js";
import { dropFirstResponse } from "../offline/support/network";

const dealId = DEAL_IDS.live;

const renderDeal = (id) => renderApp({ user: "Dana", path: `my-deals/${id}` });

const skipPastClosing = () => jest.setSystemTime(Date.now() + 26 * DAY);

describe("offers on a deal", () => {
  test("show the fee that each leaves, and no buyer", async () => {
    await renderDeal(dealId);

    expect(screen.getByText("$7,000 fee")).toBeOnTheScreen();
    expect(screen.getByText("$4,500 fee")).toBeOnTheScreen();
    expect(screen.queryByText(/Alicia|Grant/)).toBeNull();
  });

  test("update while the screen is open", async () => {
    const app = await renderDeal(dealId);

    await callActionAs(app, "grant", "deals.withdrawOffer", { dealId });

    expect(screen.getByText("1 open offer")).toBeOnTheScreen();
  });
});

describe("a deal that fell through", () => {
  test("is sent again in two taps, also after its closing date", async () => {
    skipPastClosing();
    await renderDeal(DEAL_IDS.fellThrough);

    await tapControl("Send it again");
    expect(screen.queryByText(/already sent this address/)).toBeNull();
    await tapControl(/^Submit/);

    expect(screen.getByText("With our reviewers")).toBeOnTheScreen();
  });

  test("leads to the new deal once that is sent", async () => {
    await renderDeal(DEAL_IDS.fellThrough);
    await tapControl("Send it again");
    await tapControl(/^Submit/);

    await tapControl("Back");

    expect(screen.getByText("Open the new deal")).toBeOnTheScreen();
  });

  test("makes one draft on a double tap", async () => {
    const { backend } = await renderDeal(DEAL_IDS.fellThrough);
    const countDrafts = () =>
      backend.count({ collection: "users/dana/dealDrafts" });
    const initialCount = await countDrafts();
    const button = screen.getByRole("button", { name: "Send it again" });

    fireEvent.press(button);
    fireEvent.press(button);
    await waitUntilSettled();

    expect(await countDrafts()).toBe(initialCount + 1);
  });
});

test("a copy of a live deal warns of the duplicate", async () => {
  await renderDeal(dealId);

  await tapControl(/^Copy to a new draft/);

  expect(screen.getByText(/already sent this address/)).toBeOnTheScreen();
});

describe("the closing date", () => {
  test("is the deal's headline once it has passed", async () => {
    skipPastClosing();

    await renderDeal(dealId);

    expect(screen.getByText("Your contract has run out")).toBeOnTheScreen();
  });

  test("warns of the showings that an earlier one cancels", async () => {
    const app = await renderDeal(dealId);
    await tapControl(/^Move the closing date/);

    await chooseDay("Closing date", "2027-03-02");
    expect(screen.getByText(/This cancels 3 showings/)).toBeOnTheScreen();
    await tapControl("Save the date");

    expect(app.getCallInputs("deals.moveClosingDate")).toEqual([
      { dealId, closingDate: "2027-03-02", bookings: 3 },
    ]);
  });
});

describe("My Deals", () => {
  test("filters by a header count, until it is tapped again", async () => {
    await renderApp({ user: "Dana" });

    await tapControl("Live: 2", "checkbox");
    expect(screen.getByText("1186 Marlowe St")).toBeOnTheScreen();
    expect(screen.queryByText("412 Alder Row")).toBeNull();

    await tapControl("Live: 2", "checkbox");
    expect(screen.getByText("412 Alder Row")).toBeOnTheScreen();
  });

  test("leads to a deal whose contract has run out", async () => {
    skipPastClosing();
    const app = await renderApp({ user: "Dana" });
    for (const id of [DEAL_IDS.rejected, DEAL_IDS.overpriced]) {
      await callActionAs(app, "dana", "deals.archive", {
        dealId: id,
        archived: true,
      });
    }

    await tapControl("Check the closing date");

    expect(screen.getByText("Your contract has run out")).toBeOnTheScreen();
  });

  test("leads to a reviewer's unanswered question", async () => {
    const app = await renderApp({ user: "Dana" });
    const text = "Can you send the contract?";
    await callActionAs(app, "renee", "deals.sendMessage", { dealId, text });

    await tapControl("Read and answer");

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("shows the days to closing", async () => {
    await renderApp({ user: "Dana" });

    expect(screen.getByRole("button", { name: /Marlowe/ })).toHaveTextContent(
      /Closes in 24 days/,
    );
  });
});

test("offers that did not load can be requested again", async () => {
  await renderApp({
    user: "Dana",
    path: `my-deals/${DEAL_IDS.live}`,
    backendOverrides: dropFirstResponse("deals.activity"),
  });
  await tapControl("Try again");

  expect(screen.getByText("$7,000 fee")).toBeVisible();
});

test("the count of showings follows an earlier closing date", async () => {
  const app = await renderApp({
    user: "Dana",
    path: `my-deals/${DEAL_IDS.live}`,
  });
  await callActionAs(app, "dana", "deals.moveClosingDate", {
    dealId: DEAL_IDS.live,
    closingDate: "2027-03-02",
    bookings: 3,
  });

  expect(screen.getByLabelText("Upcoming: 0")).toBeVisible();
});
