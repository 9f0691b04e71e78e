import {
  fillFields,
  renderApp,
  tapControl,
  waitUntilSettled,
} from "../support/app";
import { act, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { DEAL_IDS } from "../support/screens/scenario.js";

async function writeDocument(db, path, fields) {
  await act(() => db.doc(path).set(fields));
  await waitUntilSettled();
}

describe("an app below the minimum version", () => {
  const SETTINGS = {
    minVersion: "99.0.0",
    iosUrl: "https://example.com/ios",
    androidUrl: "https://example.com/android",
  };

  test.each([undefined, "Dana"])("asks user %s to update", async (user) => {
    const { db } = await renderApp({ user });
    await writeDocument(db, "settings/app", SETTINGS);

    expect(screen.getByText("Update Gablemark")).toBeVisible();
  });

  test("links to its platform's store", async () => {
    Linking.openURL.mockResolvedValue();
    const { db } = await renderApp();
    await writeDocument(db, "settings/app", SETTINGS);
    await tapControl("Get the update");

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      `https://example.com/${Platform.OS}`,
    );
  });

  test("keeps a draft on the device for the updated app", async () => {
    const draftScreen = { user: "Owen", path: "drafts/first-draft" };
    const { db } = await renderApp({
      ...draftScreen,
      backendOverrides: () => ({ transact: () => new Promise(() => {}) }),
    });
    await fillFields({ "Street address": "9 Elm St" });
    await writeDocument(db, "settings/app", SETTINGS);
    screen.unmount();
    await renderApp({ ...draftScreen, db, adapters: { appVersion: "99.0.0" } });

    expect(screen.getByLabelText("Street address")).toHaveDisplayValue(
      "9 Elm St",
    );
  });
});

describe("data from a later release", () => {
  test("shows an unknown event as a plain row", async () => {
    const { db } = await renderApp({
      user: "Dana",
      path: `my-deals/${DEAL_IDS.submitted}`,
    });
    await writeDocument(db, `deals/${DEAL_IDS.submitted}/events/2`, {
      action: "futureAction",
      status: "submitted",
      round: 1,
      version: 2,
      at: Date.now(),
    });

    expect(screen.getByText("Deal updated")).toBeVisible();
  });

  test("shows an unknown notification as a row that stays in the inbox when tapped", async () => {
    const { db } = await renderApp({ user: "Jordan", path: "inbox" });
    await writeDocument(db, "notifications/future", {
      userId: "jordan",
      kind: "future_kind",
      dealId: DEAL_IDS.live,
      title: "Something new",
      body: "Details.",
      sentAt: Date.now(),
      read: false,
    });
    await tapControl(/^Something new/);

    expect(screen.getByText("Something new")).toBeVisible();
  });
});
