import NetInfo from "@react-native-community/netinfo";
import { monitorConnection } from "../../../services/ConnectionMonitor";
import {
  watchConnectivity,
  watchForeground,
} from "../../../services/ConnectivityService";
import { advanceSeconds, mockAppState, neverSettle } from "./support/network";

const WIFI = { isConnected: true, type: "wifi", details: { strength: 80 } };
const CELLULAR = { isConnected: true, type: "cellular", details: {} };
const NO_NETWORK = { isConnected: false, type: "none", details: null };

let backend;
let changes;
let setAppState;
let monitor;

async function setNetwork(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
  await advanceSeconds(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  setAppState = mockAppState();
  changes = [];
  backend = {
    ping: jest.fn(async () => {}),
    disconnect: jest.fn(),
    reconnect: jest.fn(),
  };
  monitor = monitorConnection(
    { backend, watchConnectivity, watchForeground },
    { onChange: (isOnline) => changes.push(isOnline), onHeartbeat() {} },
  );
  await setNetwork(WIFI);
});

afterEach(() => monitor.stop());

test("a working connection is left alone", async () => {
  await advanceSeconds(60);
  expect(changes).toEqual([]);
  expect(backend.reconnect).not.toHaveBeenCalled();
});

test("a server that stops answering is offline within 11 seconds", async () => {
  backend.ping.mockImplementation(neverSettle);
  await advanceSeconds(11);
  expect(changes).toEqual([false]);
});

test("an error response counts as online", async () => {
  backend.ping.mockRejectedValue({ code: "permission-denied" });
  await advanceSeconds(30);
  expect(changes).toEqual([]);
});

test("Firestore reconnects within a second of a long outage's end", async () => {
  backend.ping.mockRejectedValue({ code: "unavailable" });
  await advanceSeconds(180);
  backend.ping.mockResolvedValue();
  await advanceSeconds(1);

  expect(changes).toEqual([false, true]);
  expect(backend.reconnect).toHaveBeenCalledTimes(1);
});

test("losing the network is offline at once", async () => {
  await setNetwork(NO_NETWORK);
  expect(changes).toEqual([false]);
});

test("a new network is not online until the server answers", async () => {
  await setNetwork(NO_NETWORK);
  backend.ping.mockImplementation(neverSettle);
  await setNetwork(WIFI);
  await advanceSeconds(30);
  expect(changes).toEqual([false]);
});

test("a change from Wi-Fi to cellular reconnects", async () => {
  await setNetwork(CELLULAR);
  expect(backend.reconnect).toHaveBeenCalledTimes(1);
});

test("a change of signal strength does not reconnect", async () => {
  await setNetwork({ ...WIFI, details: { strength: 40 } });
  expect(backend.reconnect).not.toHaveBeenCalled();
});

test("returning to the foreground reconnects and refreshes NetInfo", async () => {
  await setAppState("inactive", "background", "active");
  expect(backend.reconnect).toHaveBeenCalledTimes(1);
  expect(NetInfo.refresh).toHaveBeenCalled();
});

test("a system dialog does not reconnect", async () => {
  await setAppState("inactive", "active");
  expect(backend.reconnect).not.toHaveBeenCalled();
});

test("nothing is sent in the background", async () => {
  await setAppState("background");
  backend.ping.mockClear();
  await advanceSeconds(60);
  expect(backend.ping).not.toHaveBeenCalled();
});

describe("after a minute without a touch", () => {
  beforeEach(async () => {
    await advanceSeconds(65);
    backend.ping.mockClear();
  });

  test("one ping is sent each minute", async () => {
    await advanceSeconds(600);
    expect(backend.ping).toHaveBeenCalledTimes(10);
  });

  test("the next touch finds an outage within 7 seconds", async () => {
    backend.ping.mockImplementation(neverSettle);
    monitor.recordActivity();
    await advanceSeconds(7);
    expect(changes).toEqual([false]);
  });
});
