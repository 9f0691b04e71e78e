import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createPhoneMediaStore } from "../../../dev/app/standIns/phoneMediaStore";
import { createPhonePushSender } from "../../../dev/app/standIns/phonePushSender";
import { mediaStoreContract } from "../../contracts/mediaStore";
import { pushSenderContract } from "../../contracts/pushSender";
import {
  connectFileServer,
  connectRelay,
  DeviceSocket,
  download,
  origin,
} from "../standInKit";

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

globalThis.WebSocket = DeviceSocket;
globalThis.fetch = globalThis.nodeFetch;

function pick(text) {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  file.write(text);
  return file.uri;
}

describe("the phone's MediaStore", () => {
  function setUp() {
    const { server, ...kit } = connectFileServer();
    return {
      store: createPhoneMediaStore(server),
      ...kit,
      pick,
      read: (url) =>
        url.startsWith("file:") ? new File(url).text() : download(url),
    };
  }

  mediaStoreContract(setUp);

  test("a photo comes from the document folder here, and from the server elsewhere", async () => {
    const { store, signInAs } = setUp();
    const key = `photo/${await signInAs("wholesaler")}/front.jpg`;
    await store.put(key, { uri: pick("porch"), mimeType: "image/jpeg" });

    const local = await store.getUrl(key);
    expect(local.startsWith(Paths.document.uri)).toBe(true);

    new File(local).delete();
    expect(await download(await store.getUrl(key))).toBe("porch");
  });
});

describe("the phone's PushSender", () => {
  let app;
  afterEach(() => {
    app.close();
    jest.clearAllMocks();
  });

  pushSenderContract(() => {
    const relay = connectRelay();
    const listeners = new Set();
    let lastResponse = null;
    Notifications.getLastNotificationResponse.mockImplementation(
      () => lastResponse,
    );
    Notifications.clearLastNotificationResponse.mockImplementation(() => {
      lastResponse = null;
    });
    Notifications.addNotificationResponseReceivedListener.mockImplementation(
      (listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    );
    Notifications.scheduleNotificationAsync.mockImplementation((request) =>
      relay.onShow(request.content.title, () => {
        const response = { notification: { request } };
        lastResponse = response;
        listeners.forEach((listener) => listener(response));
      }),
    );
    app = createPhonePushSender({ origin });
    return { ...relay, app };
  });

  test("gives no token without permission", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({
      granted: false,
    });
    expect(await app.register()).toBeNull();
  });

  test("makes a channel on Android only", () => {
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === "android" ? 1 : 0,
    );
  });
});
