import "../../support/app/mocks";
import { act, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { AppState, FlatList } from "react-native";
import theme from "../../../styles/theme";
import {
  createConnectionError,
  fillFields,
  renderApp,
  tapControl,
  waitUntilSettled,
} from "../../support/app";
import { DEAL_IDS } from "../../support/screens/scenario.js";

const DEAL_PATH = `deals/${DEAL_IDS.live}`;

function setLocationPermission(granted) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
}

beforeEach(() => {
  setLocationPermission(false);
  Location.requestForegroundPermissionsAsync.mockClear();
  AppState.addEventListener.mockClear();
});

async function openMap() {
  const MapView = jest.fn(() => null);
  const { db } = await renderApp({ user: "Jordan", adapters: { MapView } });
  await tapControl("Map", "radio");
  return { db, getMapProps: () => MapView.mock.lastCall[0] };
}

describe("location", () => {
  test("the list measures from the first market without prompting", async () => {
    await renderApp({ user: "Jordan" });

    expect(screen.getByText(/distance from Columbus, OH$/)).toBeVisible();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("when it is denied, the map centers on the first market", async () => {
    const { db, getMapProps } = await openMap();
    const [{ lat, lng }] = db.documents.get(
      "buyerQualifications/jordan",
    ).marketPlaces;

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(getMapProps().region).toMatchObject({ lat, lng });
  });

  test("permission granted in Settings applies on returning to the app", async () => {
    await renderApp({ user: "Jordan" });
    setLocationPermission(true);
    for (const [, listener] of AppState.addEventListener.mock.calls)
      act(() => listener("active"));
    await waitUntilSettled();

    expect(screen.getByText(/distance from you$/)).toBeVisible();
  });

  test("a map with no deal in view offers the nearest one", async () => {
    setLocationPermission(true);
    const { db, getMapProps } = await openMap();
    const bounds = { west: -123, south: 47, east: -122, north: 48 };
    act(() =>
      getMapProps().onRegionChange({
        ...getMapProps().region,
        zoom: 9,
        bounds,
      }),
    );
    await waitUntilSettled();
    await tapControl("Show the nearest");

    const liveLongitudes = [...db.documents]
      .filter(
        ([path, { status }]) =>
          /^deals\/[^/]+$/.test(path) && status === "live",
      )
      .map(([, { lng }]) => lng);
    expect(getMapProps().region.lng).toBeCloseTo(
      Math.min(...liveLongitudes),
      0,
    );
  });
});

describe("Filters", () => {
  test.each([
    [
      { "City or ZIP": "Columbus" },
      "Choose a place from the list, or clear this.",
    ],
    [
      { "Lowest price": "200k", "Highest price": "100k" },
      "The highest price is under the lowest.",
    ],
  ])("%j is refused with its cause", async (values, expected) => {
    await renderApp({ user: "Jordan", path: "filters" });
    await fillFields(values);
    await tapControl("Show deals");

    expect(screen.getByText(expected)).toBeVisible();
  });

  test("the price range's error goes once the lowest price is fixed", async () => {
    await renderApp({ user: "Jordan", path: "filters" });
    await fillFields({ "Lowest price": "200k", "Highest price": "100k" });
    await tapControl("Show deals");
    await fillFields({ "Lowest price": "50k" });

    expect(screen.queryByText(/under the lowest/)).toBeNull();
  });

  test("Back asks before discarding an edit", async () => {
    await renderApp({ user: "Jordan", path: "filters" });
    await fillFields({ "Lowest price": "50k" });
    await tapControl("Back");

    expect(screen.getByText("Discard what you entered?")).toBeVisible();
  });
});

describe("Deal View", () => {
  test.each([
    ["2027-03-09", "caution"],
    ["2027-03-26", "neutral"],
  ])("a closing date of %s has the %s tone", async (closingDate, tone) => {
    const { db } = await renderApp({ user: "Jordan", path: DEAL_PATH });
    await act(() => db.doc(DEAL_PATH).update({ closingDate }));
    await waitUntilSettled();

    expect(screen.getByText(/^Closes in/)).toHaveStyle({
      color: theme.tone[tone].text,
    });
  });
});

describe("Run the numbers", () => {
  test("the rent survives a switch of strategy", async () => {
    await renderApp({ user: "Jordan", path: `${DEAL_PATH}/numbers` });
    await tapControl("Rental", "radio");
    await fillFields({ "Monthly rent": "2100" });
    await tapControl("Flip", "radio");
    await fillFields({ "Months held": "6" });
    await tapControl("Rental", "radio");

    expect(screen.getByText("$25,200")).toBeVisible();
  });

  test("an invalid assumption is not remembered", async () => {
    await renderApp({ user: "Jordan", path: DEAL_PATH });
    await tapControl("Run the numbers");
    await fillFields({ "Months held": "" });
    expect(screen.getByText("Enter 0 to 120.")).toBeVisible();
    await tapControl("Back");
    await tapControl("Run the numbers");

    expect(screen.getByLabelText("Months held")).toHaveDisplayValue("5");
  });
});

describe("Saved searches", () => {
  const getAlertSwitch = () =>
    screen.getByRole("switch", { name: "Alerts for Columbus flips" });

  test("Show deals scrolls the feed to its top, also when the search is already applied", async () => {
    await renderApp({ user: "Jordan", path: "saved" });
    await tapControl("Show deals for Columbus flips");
    await tapControl("Saved", "tab");
    const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset");
    await tapControl("Show deals for Columbus flips");

    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
  });

  test("a slow save leaves the screen that is open by then", async () => {
    let finishSave;
    const isSaveAllowed = new Promise((resolve) => (finishSave = resolve));
    await renderApp({
      user: "Jordan",
      path: "saved",
      backendOverrides: (backend) => ({
        async call(name, ...args) {
          if (name === "searches.save") await isSaveAllowed;
          return backend.call(name, ...args);
        },
      }),
    });
    await tapControl("Edit Columbus flips");
    await fillFields({ Name: "Flips" });
    await tapControl("Save changes");
    await tapControl("Back");
    await tapControl("Edit Indy rentals");
    finishSave();
    await waitUntilSettled();

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Indy rentals");
  });

  test("the alert switch moves at once, and back if the save fails", async () => {
    let rejectCall;
    const call = () => new Promise((resolve, reject) => (rejectCall = reject));
    await renderApp({
      user: "Jordan",
      path: "saved",
      backendOverrides: () => ({ call }),
    });
    await tapControl("Alerts for Columbus flips", "switch");
    expect(getAlertSwitch()).not.toBeChecked();

    await act(async () => rejectCall(createConnectionError()));
    expect(getAlertSwitch()).toBeChecked();
    expect(screen.getByText(/^We couldn’t reach Gablemark/)).toBeVisible();
  });
});
