import { fireEvent, screen, within } from "@testing-library/react-native";
import { waitUntilSettled } from "./renderApp";

export const getOpenModals = () => screen.UNSAFE_queryAllByType("Modal");

/** Queries for what the user can reach: the topmost modal if one is open, or else the screen. */
export function getTopLayer() {
  const modal = getOpenModals().at(-1);
  return modal ? within(modal) : screen;
}

/** Taps the first control whose accessible name is `name`, a string or a RegExp. */
export async function tapControl(name, role = "button") {
  fireEvent.press(getTopLayer().getAllByRole(role, { name })[0]);
  await waitUntilSettled();
}

/** `values` maps field labels to the text to enter. */
export async function fillFields(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(getTopLayer().getByLabelText(label), text);
  }
  await waitUntilSettled();
}
