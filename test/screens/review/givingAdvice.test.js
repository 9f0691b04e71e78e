import { fillFields, renderApp, tapControl } from "../../support/app";
import { screen } from "@testing-library/react-native";
import { DEAL_IDS } from "../../support/screens/scenario.js";
import { getDocument } from "../../support/server/documents.js";

const FIGURE_FIELDS = {
  "Your after-repair value": "205k",
  "Your repairs": "44k",
};

const openSubmittedDeal = () =>
  renderApp({ user: "Renee", path: `queue/${DEAL_IDS.submitted}` });

async function openSuggestedAdvice() {
  const app = await openSubmittedDeal();
  await fillFields(FIGURE_FIELDS);
  await tapControl("Reject");
  await tapControl("Add all suggested");
  return app;
}

async function sendAdvice(app) {
  await tapControl("Reject with advice");
  const event = await getDocument(app, `deals/${DEAL_IDS.submitted}/events/2`);
  return event.advice;
}

test("the verdict says that the figures are the wholesaler's until they are confirmed", async () => {
  await openSubmittedDeal();
  expect(
    screen.getByText("$12,500 to spare on their figures"),
  ).toBeOnTheScreen();

  await tapControl("Confirm their figures");

  expect(screen.getByText("$12,500 to spare")).toBeOnTheScreen();
});

test("a figure typed in the advice moves the price target and Review Deal", async () => {
  await openSuggestedAdvice();

  await fillFields({ "Our after-repair value": "200k" });

  expect(screen.getByTestId("item-price")).toHaveTextContent(/\$106,000/);
  await tapControl("Back");
  expect(screen.getByText("$29,000 over")).toBeOnTheScreen();
});

test("a typed price target is sent, with the note", async () => {
  const app = await openSuggestedAdvice();

  await fillFields({
    "Target asking price": "105k",
    "Your note on price too high": "Thanks!",
  });

  expect((await sendAdvice(app)).items[0]).toMatchObject({
    target: 105_000,
    note: "Thanks!",
  });
});

test("a typed price target resets when a figure changes", async () => {
  await openSuggestedAdvice();
  await fillFields({ "Target asking price": "105k" });

  await fillFields({ "Our repair estimate": "55k" });

  expect(screen.getByLabelText("Target asking price")).toHaveDisplayValue(
    "98,750",
  );
});

test("a price target over the standard's is not sent", async () => {
  const { getCallInputs } = await openSuggestedAdvice();

  await fillFields({ "Target asking price": "120k" });
  await tapControl("Reject with advice");

  expect(screen.getByTestId("item-price")).toHaveTextContent(/only be lower/);
  expect(getCallInputs("reviews.reject")).toEqual([]);
});

test("the largest repairs can be named without a report", async () => {
  const app = await openSuggestedAdvice();

  await tapControl("Name the largest repairs");
  await tapControl("Roof", "checkbox");
  await fillFields({ "Roof cost": "12k" });
  await tapControl("Done");

  expect((await sendAdvice(app)).repairList).toMatchObject([
    { system: "roof", cost: 12_000 },
  ]);
});

test("the reviewer's comps are frozen into the advice and its text", async () => {
  const app = await openSuggestedAdvice();

  const [comp] = (await sendAdvice(app)).valuation.comps;

  const deal = await getDocument(app, `deals/${DEAL_IDS.submitted}`);
  expect(deal.advice).toContain(comp.address);
});

test("advice that leaves out a price which its figures break offers to add it", async () => {
  await openSubmittedDeal();
  await tapControl("Reject");
  await tapControl("ARV unsupported", "checkbox");
  await fillFields({ "Our after-repair value": "200k" });

  await tapControl("Add the price");

  expect(screen.getByTestId("item-price")).toHaveTextContent(/\$125,000/);
});
