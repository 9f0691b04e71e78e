import { renderWithShowing } from "./support";
import { screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { displayZonedMoment } from "../../../utils/times";
import {
  createConnectionError,
  renderApp,
  takeErrorReports,
  tapControl,
  waitUntilSettled,
} from "../../support/app";
import { neverSettle } from "../offline/support/network";

const OPTIONS = { user: "Jordan", path: "showings/:showingId" };

const getSecureText = () =>
  [...jest.requireMock("expo-secure-store").items.values()].join();

async function restartOffline(path = OPTIONS.path) {
  screen.unmount();
  const app = await renderApp({
    ...OPTIONS,
    path,
    backendOverrides: () => ({
      call: neverSettle,
      ping: neverSettle,
      watch: () => () => {},
    }),
  });
  await app.setOnline(false);
}

test("instructions reopen offline, with the time that they were fetched", async () => {
  const fetchedAt = Date.now();
  await renderApp(OPTIONS);
  jest.setSystemTime(Date.parse("2027-03-03T14:30Z"));
  await restartOffline();

  expect(screen.getByText(/code 4172/)).toBeVisible();
  expect(
    screen.getByText(
      `Fetched ${displayZonedMoment(fetchedAt, "America/New_York")}`,
    ),
  ).toBeVisible();
});

test("instructions go to this device's keychain and not to plain storage", async () => {
  await renderApp(OPTIONS);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.stringContaining("code 4172"),
    { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY },
  );
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain("code 4172");
});

test("instructions show although the keychain refuses them", async () => {
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error("Keychain locked"));
  await renderApp(OPTIONS);

  expect(screen.getByText(/code 4172/)).toBeVisible();
  expect(takeErrorReports()).toEqual(["storeAccess"]);
});

test("a showing over 24 hours away asks for no instructions", async () => {
  const { getCallInputs } = await renderApp({
    user: "Jordan",
    path: "showings",
  });
  await tapControl(/14803 North/);

  expect(screen.getByText("Instructions come 24 hours ahead")).toBeVisible();
  expect(getCallInputs("showings.access")).toEqual([]);
});

test("an open showing replaces instructions that a reviewer changes", async () => {
  const { setInstructions } = await renderWithShowing(OPTIONS);
  await setInstructions("New code 9035.");

  expect(screen.getByText("New code 9035.")).toBeVisible();
  expect(getSecureText()).not.toContain("code 4172");
});

test("instructions are marked outdated when their replacement fails to load", async () => {
  let isReachable = true;
  const { setInstructions } = await renderWithShowing({
    ...OPTIONS,
    backendOverrides: (backend) => ({
      call: (...args) =>
        isReachable
          ? backend.call(...args)
          : Promise.reject(createConnectionError()),
    }),
  });
  isReachable = false;
  await setInstructions("New code 9035.");

  expect(screen.getByText(/^These have changed since/)).toBeVisible();
});

test.each([
  [
    "its instructions changed",
    (app) => app.setInstructions("New code 9035."),
    /^These have changed since/,
  ],
  ["it was canceled", (app) => app.callOff(), "The street is closed."],
])(
  "a showing reopened offline says that %s, if the list had learned it",
  async (_, change, expected) => {
    const app = await renderWithShowing({ user: "Jordan", path: "showings" });
    await tapControl("Access and directions");
    await tapControl("Back");
    await change(app);
    await restartOffline();

    expect(screen.getByText(expected)).toBeVisible();
  },
);

describe("stored instructions are erased, whichever screen is open,", () => {
  let app;

  beforeEach(async () => {
    app = await renderWithShowing(OPTIONS);
    await tapControl("Back");
    expect(getSecureText()).toContain("code 4172");
  });

  test("when the showing is canceled", async () => {
    await app.callOff();

    expect(getSecureText()).not.toContain("code 4172");
  });

  test("when the showing has ended, even offline", async () => {
    jest.setSystemTime(app.showing.end);
    await restartOffline("deals");

    expect(getSecureText()).not.toContain("code 4172");
  });

  test("when the buyer is signed out", async () => {
    await tapControl("Profile", "tab");
    await tapControl("Sign out");
    await tapControl("Sign out");
    await waitUntilSettled();

    expect(getSecureText()).not.toContain("code 4172");
  });
});
