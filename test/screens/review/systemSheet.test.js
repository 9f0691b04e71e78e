import {
  fillFields,
  getTopLayer,
  renderApp,
  tapControl,
} from "../../support/app";
import { screen } from "@testing-library/react-native";

beforeEach(async () => {
  await renderApp({ user: "Renee", path: "queue/412-alder-row/1/report" });
  await tapControl(/Needs a rating and cost/);
  await tapControl("2 Poor", "radio");
  await fillFields({ "Repair cost": "9k" });
  await tapControl("Next: Foundation");
});

test("Next opens the following system with empty fields", () => {
  expect(getTopLayer().getByText("Foundation")).toBeOnTheScreen();
  expect(getTopLayer().getByLabelText("Repair cost")).toHaveDisplayValue("");
});

test("Next keeps the values of the previous system", async () => {
  await fillFields({ "Repair cost": "500" });
  await tapControl("Done");

  expect(screen.getByTestId("system-roof")).toHaveTextContent(/Poor.*\$9,000/);
});
