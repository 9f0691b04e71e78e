import { act, screen } from "@testing-library/react-native";
import { createUserStorage } from "../../../services/StorageService";
import { DeviceEventEmitter, Linking, Platform } from "react-native";
import {
  fillFields,
  renderApp,
  tapControl,
  waitUntilSettled,
} from "../../support/app";
import { DEAL_IDS } from "../../support/screens/scenario";
import { openDraft, openStep } from "./support/dealForm";

const getInputModes = (labels) =>
  Object.fromEntries(
    labels.map((label) => [
      label,
      screen.getByLabelText(label).props.inputMode ?? "text",
    ]),
  );

describe("keypads", () => {
  test.each([
    [
      "place",
      {
        "Street address": "text",
        City: "text",
        State: "text",
        "ZIP code": "numeric",
      },
    ],
    [
      "property",
      {
        Beds: "numeric",
        Baths: "decimal",
        "Square feet": "numeric",
        "Year built": "numeric",
      },
    ],
    ["numbers", { "Asking price": "numeric", "Monthly rent": "numeric" }],
  ])("on the %s step", async (stepName, expected) => {
    await openStep(stepName);
    expect(getInputModes(Object.keys(expected))).toEqual(expected);
  });

  test("a comp's distance has a decimal point", async () => {
    await openStep("evidence");
    await tapControl("Add a comp");
    expect(getInputModes(["Miles away"])).toEqual({ "Miles away": "decimal" });
  });
});

test("an ambiguous price stays as typed and gets its message", async () => {
  await openStep("numbers");
  for (const character of "12,50") {
    const { value } = screen.getByLabelText("Asking price").props;
    await fillFields({ "Asking price": value + character });
  }
  await tapControl("Continue");

  expect(screen.getByLabelText("Asking price")).toHaveDisplayValue("12,50");
  expect(screen.getByText(/The comma in “12,50”/)).toBeVisible();
});

test("the spread follows the wholesaler's estimates", async () => {
  await openStep("numbers");
  await fillFields({
    "Asking price": "135k",
    "After-repair value (ARV)": "$230,000",
    "Estimated repairs": "25000",
  });
  expect(screen.getByText("$70,000")).toBeVisible();
});

test("Submit opens the step that has the first problem", async () => {
  await openStep("summary");
  await tapControl("Submit");
  expect(screen.getByText("Enter the city.")).toBeVisible();
});

test("Continue returns to the summary after an edit to a complete deal", async () => {
  await renderApp({ user: "Dana", path: `my-deals/${DEAL_IDS.submitted}` });
  await tapControl(/^Copy to a new draft/);
  await tapControl("Edit property");
  await tapControl("Continue");
  expect(screen.getByText("Check and send")).toBeVisible();
});

describe("correcting the ZIP code", () => {
  const COLUMBUS = {
    city: "Columbus",
    state: "OH",
    zip: "43211",
    lat: 40,
    lng: -83,
  };
  const DETROIT = {
    city: "Detroit",
    state: "MI",
    zip: "48211",
    lat: 42,
    lng: -83,
  };

  async function openWithColumbusZip() {
    const app = await openDraft({
      backendOverrides: () => ({
        call: async () => ({ places: [COLUMBUS, DETROIT] }),
      }),
    });
    await fillFields({ "ZIP code": COLUMBUS.zip });
    return app;
  }

  test("moves the pin, city and state that it had filled in", async () => {
    const app = await openWithColumbusZip();
    await fillFields({ "ZIP code": DETROIT.zip });
    expect(app.getSavedDeal()).toMatchObject(DETROIT);
  });

  test("keeps a city that the user typed", async () => {
    const app = await openWithColumbusZip();
    await fillFields({ City: "Hamtramck", "ZIP code": DETROIT.zip });
    expect(app.getSavedDeal()).toMatchObject({ ...DETROIT, city: "Hamtramck" });
  });

  test("offline removes the previous ZIP code's pin", async () => {
    const app = await openWithColumbusZip();
    await app.setOnline(false);
    await fillFields({ "ZIP code": DETROIT.zip });
    const { values } =
      await createUserStorage("owen").read("draft/first-draft");
    expect(JSON.parse(values).deal).toMatchObject({ lat: null, lng: null });
  });
});

if (Platform.OS === "android") {
  describe("Android's back button", () => {
    async function pressBackButton() {
      act(() => DeviceEventEmitter.emit("hardwareBackPress"));
      await waitUntilSettled();
    }

    test("goes back one step", async () => {
      await openStep("numbers");
      await pressBackButton();
      expect(screen.getByText("What is it?")).toBeVisible();
    });

    test("leaves the form from its first step, keeping the draft", async () => {
      await openStep("place");
      await pressBackButton();
      expect(screen.queryByText("Where is it?")).toBeNull();
      expect(screen.getByText("9 Elm St")).toBeVisible();
    });

    test("closes a screen that covers the form, without changing its step", async () => {
      await openStep("numbers");
      const [, openUrl] = Linking.addEventListener.mock.calls.at(-1);
      act(() => openUrl({ url: "gablemark://inbox" }));
      await waitUntilSettled();
      expect(screen.queryByText("What are the numbers?")).toBeNull();

      await pressBackButton();
      expect(screen.getByText("What are the numbers?")).toBeVisible();
    });
  });
}
