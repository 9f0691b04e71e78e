import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import device, { prepareSharedFile } from "../../../services/DeviceService";
import {
  renderApp,
  takeErrorReports,
  tapControl,
  waitUntilSettled,
} from "../../support/app";

/** Restarts the app after one visit to the feed, with Firebase Auth yet to answer. */
async function restartWithPendingAuth() {
  await renderApp({ user: "Jordan" });
  screen.unmount();
  const watchIdentity = jest.fn(() => () => {});
  await renderApp({
    user: "Jordan",
    backendOverrides: () => ({ watchIdentity, watch: () => () => {} }),
  });
  return async function reportIdentity(identity) {
    act(() => watchIdentity.mock.lastCall[0](identity));
    await waitUntilSettled();
  };
}

const buildIdentity = (uid) => ({ uid, readRole: async () => "buyer" });

test("stored cards show before Firebase Auth answers", async () => {
  await restartWithPendingAuth();
  expect(screen.getAllByTestId("deal-card")[0]).toBeVisible();
});

test("the open screen stays when Auth confirms the same user", async () => {
  const reportIdentity = await restartWithPendingAuth();
  await tapControl(/Est\. spread/);
  await reportIdentity(buildIdentity("jordan"));

  expect(screen.getByText("Open the Damage Report")).toBeVisible();
});

test("stored cards go when Auth reports another user", async () => {
  const reportIdentity = await restartWithPendingAuth();
  await reportIdentity(buildIdentity("lucia"));

  expect(screen.queryAllByTestId("deal-card")).toEqual([]);
});

test("sign-out completes even if a waiting file cannot be deleted", async () => {
  const deleteFile = () => Promise.reject(new Error("File is locked"));
  await renderApp({
    user: "Jordan",
    path: "profile",
    adapters: { device: { ...device, deleteFile } },
  });
  await AsyncStorage.setItem(
    "gablemark/jordan/upload/1",
    JSON.stringify({ key: "funds/jordan/statement.pdf" }),
  );
  await tapControl(/Sign out/);
  await tapControl("Sign out");

  expect(screen.getByText("Send code")).toBeVisible();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(takeErrorReports()).toEqual(["deleteFile"]);
});

test("sign-out deletes a file that was handed to another app", async () => {
  await renderApp({ user: "Jordan", path: "profile", adapters: { device } });
  const sharedFile = prepareSharedFile("statement.pdf");
  sharedFile.write("%PDF");
  expect(sharedFile.exists).toBe(true);
  await tapControl(/Sign out/);
  await tapControl("Sign out");

  expect(sharedFile.exists).toBe(false);
});

test("a suspended user's unsynced draft is erased only after they confirm sign-out", async () => {
  const draftKey = "gablemark/sid/draft/1";
  await AsyncStorage.setItem(draftKey, JSON.stringify({ synced: false }));
  await renderApp({ user: "Sid" });
  await tapControl("Sign out");
  expect(await AsyncStorage.getAllKeys()).toContain(draftKey);

  await tapControl("Sign out");
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
