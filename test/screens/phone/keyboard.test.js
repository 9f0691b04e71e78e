import {
  fillFields,
  getOpenModals,
  renderApp,
  tapControl,
} from "../../support/app";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard, ScrollView, TextInput, View } from "react-native";
import Toast from "react-native-toast-message";
import { announce } from "../../../utils/announce";
import { openDraft, openStep } from "../submitting/support/dealForm";

const { focus } = TextInput.prototype;
const listFocusedLabels = () =>
  focus.mock.contexts.map((input) => input.props["aria-label"]);

beforeEach(() => focus.mockClear());

describe("the return key", () => {
  test("is Next on every field but the last", async () => {
    await openDraft();
    const returnKeys = ["Street address", "City", "State", "ZIP code"].map(
      (label) => screen.getByLabelText(label).props.returnKeyType,
    );
    expect(returnKeys).toEqual(["next", "next", "next", "done"]);
  });

  test("follows the order on screen for fields that mounted later", async () => {
    await openStep("property");
    await tapControl(/^Property type/);
    await tapControl("Land");
    fireEvent(screen.getByLabelText("Lot square feet"), "submitEditing");
    fireEvent(screen.getByLabelText("Or acres"), "submitEditing");

    expect(listFocusedLabels()).toEqual(["Or acres", "Notes"]);
  });

  test("closes the keyboard on the last field", async () => {
    await openDraft();
    const dismiss = jest.spyOn(Keyboard, "dismiss").mockClear();
    fireEvent(screen.getByLabelText("ZIP code"), "submitEditing");
    expect(dismiss).toHaveBeenCalled();
  });
});

test("dragging a form closes the keyboard", async () => {
  await openDraft();
  const dismiss = jest.spyOn(Keyboard, "dismiss").mockClear();
  fireEvent(screen.getByText("Where is it?"), "scrollBeginDrag");
  expect(dismiss).toHaveBeenCalled();
});

test("a sheet's field is focused only once the sheet has shown", async () => {
  await renderApp({ user: "Renee", path: "buyers" });
  await tapControl(/^Deny/);
  expect(focus).not.toHaveBeenCalled();

  fireEvent(getOpenModals()[0], "show");
  expect(focus).toHaveBeenCalledTimes(1);
});

test.each([
  { name: "clear the keyboard", top: 350, bottom: 450, expectedOffset: 58 },
  {
    name: "keep their field in view",
    top: 250,
    bottom: 700,
    expectedOffset: 54,
  },
])(
  "place suggestions scroll to $name",
  async ({ top, bottom, expectedOffset }) => {
    await openDraft();
    await fillFields({ City: "Colum" });
    ScrollView.prototype.getNativeScrollRef.mockReturnValueOnce({
      scrollTop: 0,
      getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
    });
    View.prototype.getBoundingClientRect = () => ({ top, bottom });
    fireEvent(screen.getByText("Columbus, OH 43211"), "layout");

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: expectedOffset,
    });
  },
);

test("a toast shows at the top while the keyboard is open", async () => {
  await openDraft();
  jest.spyOn(Keyboard, "isVisible").mockReturnValueOnce(true);
  const showToast = jest.spyOn(Toast, "show");
  act(() => announce("Saved."));

  expect(showToast).toHaveBeenCalledWith({ text1: "Saved.", position: "top" });
});
