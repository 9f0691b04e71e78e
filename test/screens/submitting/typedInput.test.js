import { fireEvent, screen } from "@testing-library/react-native";
import {
  fillFields,
  renderApp,
  tapControl,
  waitUntilSettled,
} from "../../support/app";
import { DEAL_IDS } from "../../support/screens/scenario";
import { openDraft, openStep } from "./support/dealForm";

const FULL_ADDRESS = "133 Finch Knoll, San Antonio, TX 78253";

const buildPlace = (city, state, zip, overrides) => ({
  city,
  state,
  zip,
  lat: 30,
  lng: -90,
  ...overrides,
});
const SAN_ANTONIO = buildPlace("San Antonio", "TX", "78253");
const COLUMBUS = buildPlace("Columbus", "OH", "43215", { wholeCity: true });

/** A search for any other text never gets an answer. */
const SEARCH_RESULTS = {
  [FULL_ADDRESS]: [{ ...SAN_ANTONIO, street: "133 Finch Knoll" }],
  78253: [SAN_ANTONIO],
  34215: [buildPlace("Cortez", "FL", "34215")],
  "Columbus, OH": [COLUMBUS],
  Columbus: [COLUMBUS, { ...COLUMBUS, state: "GA" }],
  "San Juan, PR": [],
  43215: [buildPlace("Columbus", "OH", "43215")],
  "5 Oak St, Columbus, OH": [{ ...COLUMBUS, street: "5 Oak St" }],
  "78251, 78253": [{ ...SAN_ANTONIO, street: "78251" }],
  "412 Fair Ave, NE": [],
};

const backendOverrides = (backend) => ({
  async call(name, input, ...options) {
    if (name !== "places.search") return backend.call(name, input, ...options);
    const places = SEARCH_RESULTS[input.text];
    return places ? { places } : new Promise(() => {});
  },
});

async function fireFieldEvent(label, eventName) {
  fireEvent(screen.getByLabelText(label), eventName);
  await waitUntilSettled();
}

const expectFieldText = (label, expected) =>
  expect(screen.getByLabelText(label)).toHaveDisplayValue(expected);

describe("editing an amount", () => {
  let app;
  beforeEach(async () => {
    app = await openStep("numbers");
    await fillFields({ "Asking price": "125000" });
    await fireFieldEvent("Asking price", "blur");
  });

  test("groups its digits when the field is left", () => {
    expectFieldText("Asking price", "125,000");
  });

  test("never rewrites the text under the caret", async () => {
    for (const text of ["125,00", "125,900"]) {
      await fillFields({ "Asking price": text });
      expectFieldText("Asking price", text);
    }
  });

  test("accepts a deleted digit without the field being left", async () => {
    await fillFields({ "Asking price": "125,00" });
    await tapControl("Continue");
    expect(app.getSavedDeal().askingPrice).toBe("12,500");
  });
});

test("beds written as 3/2 fill in both fields", async () => {
  await openStep("property");
  await fillFields({ Beds: "3/2" });
  await fireFieldEvent("Beds", "blur");

  expectFieldText("Beds", "3");
  expectFieldText("Baths", "2");
});

test.each([
  ["Or acres", "1.5"],
  ["Lot square feet", "1.5 acres"],
])("land with %s of %j is shown in both units", async (label, text) => {
  await openStep("property");
  await tapControl(/^Property type/);
  await tapControl("Land");
  await fillFields({ [label]: text });
  await fireFieldEvent(label, "blur");

  expectFieldText("Lot square feet", "65,340");
  expectFieldText("Or acres", "1.5");
});

describe("a full address in the street field", () => {
  const SPLIT_ADDRESS = { ...SAN_ANTONIO, address: "133 Finch Knoll" };
  let app;
  beforeEach(async () => {
    app = await openDraft({ backendOverrides });
  });

  test("stays whole while it is being edited", async () => {
    await fillFields({ "Street address": FULL_ADDRESS });
    expectFieldText("Street address", FULL_ADDRESS);
  });

  test("is split when the next field is focused", async () => {
    await fillFields({ "Street address": FULL_ADDRESS });
    await fireFieldEvent("City", "focus");
    expectFieldText("City", "San Antonio");
  });

  test("is split by Continue", async () => {
    await fillFields({ "Street address": FULL_ADDRESS });
    await tapControl("Continue");
    await waitUntilSettled();
    expect(app.getSavedDeal()).toMatchObject(SPLIT_ADDRESS);
  });

  test("pasted offline is split when the signal returns on a later step", async () => {
    await app.setOnline(false);
    await fillFields({ "Street address": FULL_ADDRESS });
    await tapControl("Continue");
    await app.setOnline(true);
    await waitUntilSettled();
    expect(app.getSavedDeal()).toMatchObject(SPLIT_ADDRESS);
  });
});

test("a pin that was placed by hand does not stay at a replaced address", async () => {
  await renderApp({
    user: "Dana",
    path: `my-deals/${DEAL_IDS.rejected}/edit?field=address`,
    backendOverrides,
  });
  await fillFields({ "ZIP code": "78253" });

  expect(screen.getByText(/center of ZIP code 78253/)).toBeVisible();
});

test.each(["place", "summary"])(
  "the %s step names what is missing",
  async (step) => {
    await openStep(step);
    expect(
      screen.getByText("Still needed: city, state and ZIP code."),
    ).toBeVisible();
  },
);

test("a reopened draft's city follows a corrected ZIP code", async () => {
  const { db } = await openDraft({ backendOverrides });
  await fillFields({ "ZIP code": "43215" });
  screen.unmount();

  await openDraft({ db, backendOverrides });
  await fillFields({ "ZIP code": "34215" });

  expectFieldText("City", "Cortez");
});

describe("the place step", () => {
  beforeEach(() => openDraft({ backendOverrides }));

  test("says where a ZIP code of another state is", async () => {
    await fillFields({ City: "Columbus" });
    await tapControl("Columbus, OH");
    await fillFields({ "ZIP code": "34215" });
    expect(
      screen.getByText(/34215 is in Cortez, FL, not in Ohio/),
    ).toBeVisible();
  });

  test("keeps a typed state through a second ZIP code", async () => {
    await fillFields({ City: "Columbus", State: "OH", "ZIP code": "43215" });
    await fillFields({ "ZIP code": "34215" });
    expectFieldText("State", "OH");
  });

  test("replaces the city that an earlier ZIP code filled in", async () => {
    await fillFields({ "ZIP code": "43215" });
    await fillFields({ "ZIP code": "34215" });
    expectFieldText("City", "Cortez");
    expectFieldText("State", "FL");
  });

  test("clears the ZIP code when an address in another city is chosen", async () => {
    await fillFields({ "ZIP code": "78253" });
    await fillFields({ "Street address": "5 Oak St, Columbus, OH" });
    await tapControl(/Columbus, OH/);
    expectFieldText("ZIP code", "");
  });

  test("keeps the end of a street that a half-typed city repeats", async () => {
    await fillFields({ "Street address": "412 Fair Ave, NE" });
    await fillFields({ City: "Ne" });
    expectFieldText("Street address", "412 Fair Ave, NE");
  });

  test("says that a territory is not covered", async () => {
    await fillFields({ City: "San Juan, PR" });
    expect(screen.getByText("We don’t cover Puerto Rico.")).toBeVisible();
  });

  test("offers nothing for the previous text during a slow search", async () => {
    await fillFields({ City: "Columbus" });
    await fillFields({ City: "Dayton" });
    expect(screen.queryByText("Columbus, OH")).toBeNull();
    expect(screen.getByText("Searching…")).toBeVisible();
  });
});

describe("a market that is typed but not chosen", () => {
  async function applyWithMarket(text) {
    const app = await renderApp({ user: "Caleb", backendOverrides });
    await tapControl("Apply again");
    await fillFields({ "Target markets": text });
    await tapControl("Apply");
    return app;
  }

  test("is added when it matches one place", async () => {
    const app = await applyWithMarket("Columbus, OH");
    const [{ markets }] = app.getCallInputs("accounts.apply");
    expect(markets.at(-1).name).toBe("Columbus, OH");
  });

  test.each(["Columbus", "78251, 78253"])(
    "stops the application when %j is not one place",
    async (text) => {
      await applyWithMarket(text);
      expect(
        screen.getByText("Choose this market from the list, or clear it."),
      ).toBeVisible();
    },
  );
});
