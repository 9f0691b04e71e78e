import { httpsCallable } from "firebase/functions";
import { createBackend } from "../../../services/BackendService";
import { monitorConnection } from "../../../services/ConnectionMonitor";
import { createConnectionError } from "../../support/app/errors";
import { advanceSeconds, neverSettle } from "./support/network";

jest.mock("firebase/auth", () => ({}));
jest.mock("firebase/functions", () => ({ httpsCallable: jest.fn() }));
// Firestore answers throughout.
jest.mock("firebase/firestore", () => ({
  collection() {},
  query() {},
  getCountFromServer: async () => ({ data: () => ({ count: 0 }) }),
  disableNetwork() {},
  enableNetwork() {},
}));

const callable = jest.fn();
let backend;
let changes;
let monitor;

beforeEach(() => {
  jest.useFakeTimers();
  callable.mockReset().mockResolvedValue({ data: {} });
  httpsCallable.mockReturnValue(callable);
  backend = createBackend({});
  changes = [];
  const watchNothing = () => () => {};
  monitor = monitorConnection(
    { backend, watchConnectivity: watchNothing, watchForeground: watchNothing },
    { onChange: (isOnline) => changes.push(isOnline), onHeartbeat() {} },
  );
});

afterEach(() => monitor.stop());

describe("when every function stalls", () => {
  beforeEach(async () => {
    callable.mockImplementation(neverSettle);
    backend.call("showings.book");
    await advanceSeconds(14);
  });

  test("the app is offline within 14 seconds of a call", () => {
    expect(changes).toEqual([false]);
  });

  test("the app is online again once a function answers", async () => {
    callable.mockResolvedValue({ data: {} });
    await advanceSeconds(8);
    expect(changes).toEqual([false, true]);
  });
});

test("one slow call is not an outage", async () => {
  callable.mockImplementationOnce(neverSettle);
  backend.call("showings.book");
  await advanceSeconds(30);
  expect(changes).toEqual([]);
});

test("one lost response costs one more call", async () => {
  callable.mockRejectedValueOnce(createConnectionError());
  await expect(backend.call("showings.book")).rejects.toThrow();
  await advanceSeconds(30);
  expect(callable).toHaveBeenCalledTimes(2);
});

test("an error from the server costs no more calls", async () => {
  callable.mockRejectedValueOnce(new Error("not-found [404]"));
  await expect(backend.call("showings.book")).rejects.toThrow();
  await advanceSeconds(30);
  expect(callable).toHaveBeenCalledTimes(1);
});
