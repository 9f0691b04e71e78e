import { renderApp, tapControl, waitUntilSettled } from "../../support/app";
import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { DEAL_IDS } from "../../support/screens/scenario";
import { listDocuments } from "../../support/server/documents";
import { advanceSeconds, mockAppState, neverSettle } from "./support/network";

const PUSH_TOKEN = "device-1";

/** The user allows pushes when prompted. */
function createPushSender(initialPermission) {
  const pushSender = {
    permission: initialPermission,
    getPermission: async () => pushSender.permission,
    register: jest.fn(async () => {
      if (pushSender.permission === "denied") return null;
      pushSender.permission = "granted";
      return PUSH_TOKEN;
    }),
    unregister: jest.fn(async () => {}),
    onOpen: jest.fn(() => () => {}),
  };
  return pushSender;
}

async function renderWithPermission(permission, options) {
  const pushSender = createPushSender(permission);
  const app = await renderApp({
    user: "Dana",
    path: "profile",
    adapters: { pushSender },
    ...options,
  });
  const getAttachedToken = () => app.db.documents.get("users/dana").pushToken;
  return { ...app, pushSender, getAttachedToken };
}

describe("push permission", () => {
  test("is not requested at start", async () => {
    const { pushSender } = await renderWithPermission("undetermined");
    expect(pushSender.register).not.toHaveBeenCalled();
  });

  test("is requested after a resubmission", async () => {
    const { getAttachedToken } = await renderWithPermission("undetermined", {
      path: `my-deals/${DEAL_IDS.overpriced}`,
    });
    await tapControl(/^Use \$/);
    await tapControl("Resubmit");
    await tapControl("Send to the reviewers");

    expect(getAttachedToken()).toBe(PUSH_TOKEN);
  });

  test("can be requested from Profile", async () => {
    const { getAttachedToken } = await renderWithPermission("undetermined");
    await tapControl("Turn on push");
    expect(getAttachedToken()).toBe(PUSH_TOKEN);
  });

  test("that is denied leads from Profile to the system's settings", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings");
    await renderWithPermission("denied");
    await tapControl("Open settings");
    expect(openSettings).toHaveBeenCalled();
  });

  test("that is granted in the system's settings applies on return", async () => {
    const setAppState = mockAppState();
    const { pushSender, getAttachedToken } =
      await renderWithPermission("denied");
    await setAppState("background");
    pushSender.permission = "granted";
    await setAppState("active");
    await waitUntilSettled();

    expect(getAttachedToken()).toBe(PUSH_TOKEN);
  });
});

test("opening a push marks its notification as read", async () => {
  const { db, pushSender } = await renderWithPermission("granted");
  const [{ id, kind, dealId }] = await listDocuments({ db }, "notifications", {
    userId: "dana",
    read: false,
  });
  const [openPush] = pushSender.onOpen.mock.lastCall;
  act(() => openPush({ kind, dealId, notificationId: id }));
  await waitUntilSettled();

  expect(db.documents.get(`notifications/${id}`).read).toBe(true);
});

describe("signing out", () => {
  async function signOut() {
    await tapControl(/Sign out/);
    await tapControl("Sign out");
    await advanceSeconds(2);
    await waitUntilSettled();
  }

  async function signOutWithoutResponse() {
    const call = jest.fn();
    const app = await renderWithPermission("granted", {
      backendOverrides: (backend) => ({
        call: call.mockImplementation(backend.call),
      }),
    });
    call.mockImplementation(neverSettle);
    await signOut();
    return { ...app, call };
  }

  test("unregisters the device and detaches its token", async () => {
    const { pushSender, getAttachedToken } =
      await renderWithPermission("granted");
    await signOut();

    expect(pushSender.unregister).toHaveBeenCalled();
    expect(getAttachedToken()).toBeNull();
  });

  test("does not wait for a server that does not answer", async () => {
    await signOutWithoutResponse();
    expect(screen.getByText("Send code")).toBeVisible();
  });

  test("offline detaches the token when the signal returns", async () => {
    const app = await signOutWithoutResponse();
    await app.setOnline(false);
    app.call.mockImplementation(app.backend.call);
    await app.setOnline(true);

    expect(app.getAttachedToken()).toBeNull();
  });

  test("offline detaches the token on the next start", async () => {
    const { db, getAttachedToken } = await signOutWithoutResponse();
    screen.unmount();
    await renderApp({ db });

    expect(getAttachedToken()).toBeNull();
  });
});
