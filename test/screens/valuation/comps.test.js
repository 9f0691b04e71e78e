import { fireEvent, screen } from "@testing-library/react-native";
import { Pressable } from "react-native";
import {
  chooseDay,
  fillFields,
  renderApp,
  tapControl,
} from "../../support/app";
import { DEAL_IDS } from "../../support/screens/scenario.js";

const REVIEW_PATH = `queue/${DEAL_IDS.submitted}`;

async function openComps(options) {
  const app = await renderApp({ user: "Renee", path: REVIEW_PATH, ...options });
  await tapControl(/^Comps:/);
  return app;
}

/** The scenario's data, after `change(db)`. */
async function prepareDatabase(change) {
  const { db } = await renderApp();
  screen.unmount();
  await change(db);
  return db;
}

const countChosenSales = () =>
  screen.queryAllByRole("button", { name: /^Strike / }).length;

test("Review Deal marks the claim against the range", async () => {
  await renderApp({ user: "Renee", path: REVIEW_PATH });
  expect(
    screen.getByText(/^Their \$230,000 is 1\d% above the range$/),
  ).toBeOnTheScreen();
});

test("the renovated end becomes the reviewer's ARV in one tap", async () => {
  await openComps();
  await tapControl("Renovated end", "radio");
  await tapControl("Use $205,000 as the ARV");
  expect(screen.getByLabelText("Your after-repair value")).toHaveDisplayValue(
    "205,000",
  );
});

test("a second tap on a struck sale restores it", async () => {
  await openComps();
  const findFirstControl = () =>
    screen.getAllByRole("button", { name: /^(Strike|Add) \d/ })[0];
  const expectedLabel = findFirstControl().props.accessibilityLabel;
  await tapControl(expectedLabel);
  expect(countChosenSales()).toBe(5);
  await tapControl(findFirstControl().props.accessibilityLabel);
  expect(findFirstControl()).toHaveAccessibleName(expectedLabel);
});

test("opening the comps asks the server nothing more", async () => {
  const { getCallInputs } = await openComps();
  expect(getCallInputs("reviews.estimate")).toHaveLength(1);
});

test("a half-entered sale survives a lost connection", async () => {
  const { setOnline } = await openComps();
  await tapControl("Enter a sale");
  await fillFields({ Address: "9 Elm Court" });
  await setOnline(false);
  expect(screen.getByLabelText("Address")).toHaveDisplayValue("9 Elm Court");
});

test("a decision sends the chosen sales", async () => {
  const { getCallInputs } = await openComps();
  await tapControl("Renovated end", "radio");
  await tapControl(/^Use \$/);
  await tapControl("Reject");
  await tapControl("Price too high", "checkbox");
  await tapControl("Reject with advice");
  expect(getCallInputs("reviews.reject")[0].compSelection.saleIds).toHaveLength(
    4,
  );
});

test("a round starts from the previous decision's selection", async () => {
  const carriedCompSelection = {
    pin: null,
    saleIds: [`${DEAL_IDS.submitted}-3`],
    ownSales: [],
  };
  await openComps({
    db: await prepareDatabase((db) =>
      db.doc(`reviews/${DEAL_IDS.submitted}`).update({ carriedCompSelection }),
    ),
  });
  expect(screen.getByText("From 1 sale that you chose.")).toBeOnTheScreen();
});

test("with nothing imported, a reviewer's own sale gives a value", async () => {
  await openComps({ path: `queue/${DEAL_IDS.resubmitted}` });
  await tapControl("Enter a sale");
  await fillFields({
    Address: "9 Elm Court",
    "Sale price": "180,000",
    "Square feet": "1,180",
    "Miles away": "0.3",
  });
  await chooseDay("Date sold", "2027-03-01");
  await tapControl("Save comp");
  expect(
    screen.getByRole("button", { name: "Use $180,000 as the ARV" }),
  ).toBeEnabled();
});

test("a pin that the reviewer places reads the sales again", async () => {
  const pin = { lat: 40.012, lng: -82.97 };
  const submissionPath = `deals/${DEAL_IDS.submitted}/events/1`;
  const { getCallInputs } = await openComps({
    db: await prepareDatabase((db) =>
      db.doc(submissionPath).update({ "content.pinPlaced": false }),
    ),
    adapters: {
      MapView: ({ accessibilityLabel, onPress }) => (
        <Pressable
          aria-label={accessibilityLabel}
          onPress={() => onPress(pin)}
        />
      ),
    },
  });
  await tapControl("Place the pin");
  fireEvent.press(screen.getByLabelText("Map for placing the pin"));
  await tapControl("Put the pin here");

  expect(getCallInputs("reviews.estimate").at(-1).pin).toEqual(pin);
  expect(screen.queryByText(/widens the range/)).toBeNull();
});

test("a buyer sees the comps behind the valuation", async () => {
  await renderApp({ user: "Jordan", path: `deals/${DEAL_IDS.live}` });
  await tapControl("See 4 comparable sales");
  expect(screen.getAllByText(/^Counts for \d+%$/)).toHaveLength(4);
});
