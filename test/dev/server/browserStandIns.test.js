import { createBrowserMediaStore } from "../../../dev/app/standIns/browserMediaStore.js";
import { createBrowserPushSender } from "../../../dev/app/standIns/browserPushSender.js";
import { mediaStoreContract } from "../../contracts/mediaStore.js";
import { pushSenderContract } from "../../contracts/pushSender.js";
import {
  connectFileServer,
  connectRelay,
  DeviceSocket,
  download,
  origin,
} from "../standInKit.js";

globalThis.WebSocket = DeviceSocket;

describe("the browser's MediaStore", () => {
  mediaStoreContract(() => {
    const { server, ...kit } = connectFileServer();
    return {
      store: createBrowserMediaStore(server),
      ...kit,
      pick: (text) => URL.createObjectURL(new Blob([text])),
      read: download,
    };
  });
});

describe("the browser's PushSender", () => {
  let app;
  afterEach(() => app.close());

  pushSenderContract(() => {
    const relay = connectRelay();
    const items = new Map();
    app = createBrowserPushSender({
      origin,
      tabStorage: {
        getItem: (key) => items.get(key),
        setItem: (key, value) => items.set(key, value),
        removeItem: (key) => items.delete(key),
      },
      show: ({ title }, tap) => relay.onShow(title, tap),
    });
    return { ...relay, app };
  });
});
