import "./mocks";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render } from "@testing-library/react-native";
import { Linking, View } from "react-native";
import App from "../../../App";
import appConfig from "../../../app.config.js";
import SystemDateTimePicker from "../../../components/fields/SystemDateTimePicker";
import { createSeedServer } from "../../../dev/seed/seedServer.js";
import { runNamedAction } from "../../../functions/actions.js";
import calendar from "../../../services/CalendarService";
import secureStore from "../../../services/SecureStoreService";
import { buildPath, getEmail, seedScenario } from "../screens/scenario.js";
import { createMemoryBackend } from "./memoryBackend";
import { createMemoryFirestore } from "./memoryFirestore";

const START_TIME = Date.parse("2027-03-02T15:00:00Z");

/** Longer than every animation, debounce and draft sync, and shorter than a toast. */
const SETTLE_MS = 1000;

let seededDocuments;
let scenario;
let errorReports;

beforeAll(async () => {
  jest.useFakeTimers({ now: START_TIME });
  // The dropdown opens its list only after it has measured its trigger.
  View.prototype.measureInWindow.mockImplementation((callback) =>
    callback(0, 0, 320, 48),
  );
  const server = createSeedServer({ putFile() {} });
  scenario = await seedScenario(server);
  seededDocuments = server.db.documents;
});

beforeEach(async () => {
  jest.setSystemTime(START_TIME);
  errorReports = [];
  await AsyncStorage.clear();
  jest.requireMock("expo-secure-store").items.clear();
  jest.spyOn(console, "error").mockClear();
  jest.spyOn(console, "warn").mockClear();
});

afterEach(() => {
  expect(errorReports).toEqual([]);
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/** Returns the operation of each error that the app has reported, so that they no longer fail the test. */
export const takeErrorReports = () =>
  errorReports.splice(0).map(({ operation }) => operation);

/**
 * Advances the fake clock in steps. React commits only at the end of each `act`,
 * and a commit can start the next read.
 */
export async function waitUntilSettled() {
  const stepCount = 20;
  for (let step = 0; step < stepCount; step++) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS / stepCount));
  }
}

/** Runs the action `name` as `uid`, as another device would, and lets the rendered app see the result. */
export async function callActionAs({ db }, uid, name, input) {
  await act(() =>
    runNamedAction({ db, now: Date.now() }, name, { uid, input }),
  );
  await waitUntilSettled();
}

const createAdapters = () => ({
  appVersion: appConfig.version,
  errorReporter: (error, operation) => errorReports.push({ operation, error }),
  DateTimePicker: SystemDateTimePicker,
  MapView: ({ accessibilityLabel }) => <View aria-label={accessibilityLabel} />,
  calendar,
  secureStore,
  mediaStore: {
    put: jest.fn(async () => {}),
    getUrl: async (key) => `file:///media/${key}`,
    remove: jest.fn(async () => {}),
  },
  pushSender: {
    getPermission: async () => "granted",
    register: async () => null,
    unregister: async () => {},
    onOpen: jest.fn(() => () => {}),
  },
  sharePdf: jest.fn(async () => {}),
  device: {
    saveFile: async () => {},
    getFileUri: async (name) => `file:///uploads/${name}`,
    deleteFile: async () => {},
    deleteTemporaryFile: async () => {},
    flattenImage: async (uri) => uri,
    openDocument: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    deleteSharedFiles: async () => {},
  },
  links: {
    supportEmail: "support@example.com",
    privacyUrl: "https://example.com/privacy",
    termsUrl: "https://example.com/terms",
  },
});

/**
 * Renders the real App on a fresh copy of the scenario's data, with fake timers.
 * A console error or warning, or a reported error, fails the test.
 *
 * user              first name of a scenario account; omit it to start signed out
 * path              the link that opens the app, such as "queue/412-alder-row"
 * db                a memory Firestore to use in place of the scenario's
 * adapters          overrides of the adapters handed to App
 * backendOverrides  a function from the backend to overrides of its methods
 */
export async function renderApp({
  user,
  path = "",
  db = createMemoryFirestore(seededDocuments),
  adapters: adapterOverrides,
  backendOverrides,
} = {}) {
  const backend = createMemoryBackend({
    db,
    user: user ? { uid: user.toLowerCase(), email: getEmail(user) } : null,
  });
  let connectivityListener;
  const adapters = {
    ...createAdapters(),
    firebase: { ...backend, ...backendOverrides?.(backend) },
    watchConnectivity(listener) {
      connectivityListener = listener;
      return () => {};
    },
    ...adapterOverrides,
  };
  Linking.getInitialURL.mockResolvedValue(
    `gablemark://${buildPath(path, scenario)}`,
  );

  render(<App adapters={adapters} />);
  await waitUntilSettled();

  return {
    db,
    backend,
    adapters,
    /** The inputs that the app sent to the action `name`, oldest first. */
    getCallInputs: (name) =>
      backend.calls
        .filter((call) => call.name === name)
        .map(({ input }) => input),
    async setOnline(isOnline) {
      act(() => connectivityListener(isOnline));
      await waitUntilSettled();
    },
  };
}
