import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp, tapControl, waitUntilSettled } from "../support/app";
import { DEAL_IDS } from "../support/screens/scenario.js";

const listRemoveButtons = () =>
  screen.queryAllByRole("button", { name: /^Remove \d/ });

let initialCount;

beforeEach(async () => {
  await renderApp({
    user: "Dana",
    path: `my-deals/${DEAL_IDS.rejected}/edit?field=comps`,
  });
  initialCount = listRemoveButtons().length;
});

test("a double tap removes one comp, and not the one that takes its place", async () => {
  fireEvent.press(listRemoveButtons()[0]);
  fireEvent.press(listRemoveButtons()[0]);
  await waitUntilSettled();

  expect(listRemoveButtons()).toHaveLength(initialCount - 1);
});

test("two separate taps remove two comps", async () => {
  await tapControl(/^Remove \d/);
  await tapControl(/^Remove \d/);

  expect(listRemoveButtons()).toHaveLength(initialCount - 2);
});
