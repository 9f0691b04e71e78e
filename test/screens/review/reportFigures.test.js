import { fillFields, renderApp, tapControl } from "../../support/app";
import { screen } from "@testing-library/react-native";
import { DEAL_IDS } from "../../support/screens/scenario.js";
import { getDocument } from "../../support/server/documents.js";

const openSubmittedDeal = () =>
  renderApp({ user: "Renee", path: `queue/${DEAL_IDS.submitted}` });

test("rejecting from an unfinished report keeps the reviewer's repair figure", async () => {
  const app = await openSubmittedDeal();
  await fillFields({
    "Your after-repair value": "170k",
    "Your repairs": "44k",
  });
  await tapControl(/^(Start|Continue|Review) report$/);
  await tapControl("Reject with these figures");
  await tapControl("Reject with advice");

  const { advice } = await getDocument(
    app,
    `deals/${DEAL_IDS.submitted}/events/2`,
  );
  expect(advice.figures).toEqual({ arv: 170_000, repairs: 44_000 });
  expect(advice.items[0]).toMatchObject({ reason: "price", target: 83_500 });
});

test("an ARV changed on Review Deal updates a report that is already started", async () => {
  await openSubmittedDeal();
  await fillFields({ "Your after-repair value": "205,000" });
  await tapControl(/^(Start|Continue|Review) report$/);
  await tapControl("Roof is sound");
  await tapControl("Back");
  await fillFields({ "Your after-repair value": "190,000" });
  await tapControl(/^(Start|Continue|Review) report$/);

  expect(screen.getByLabelText("After-repair value")).toHaveDisplayValue(
    "190,000",
  );
});

test("an ARV changed in the report is the ARV on Review Deal", async () => {
  await openSubmittedDeal();
  await tapControl(/^(Start|Continue|Review) report$/);
  await fillFields({ "After-repair value": "190,000" });
  await tapControl("Back");

  expect(screen.getByLabelText("Your after-repair value")).toHaveDisplayValue(
    "190,000",
  );
});

test("a finished report's total is the repair figure, and can't be typed over", async () => {
  await renderApp({ user: "Renee", path: `queue/${DEAL_IDS.resubmitted}` });

  expect(screen.getByTestId("own-repairs")).toHaveTextContent("$28,700");
  expect(screen.queryByLabelText("Your repairs")).not.toBeOnTheScreen();
});

test("clearing the ARV says that the report loses it too", async () => {
  await renderApp({ user: "Renee", path: `queue/${DEAL_IDS.resubmitted}` });

  await fillFields({ "Your after-repair value": "" });

  expect(
    screen.getByText(/report has no after-repair value/),
  ).toBeOnTheScreen();
});
