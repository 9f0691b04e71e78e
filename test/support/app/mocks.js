// Import this module before the app or the server: a mock applies only to later imports.

// The `firebase` adapter that renderApp hands in is already a backend.
jest.mock("../../../services/BackendService", () => ({
  createBackend: (backend) => backend,
}));

// Dependencies of the server and the seed that need Node's own loader or a large data file.
jest.mock("firebase-admin/app", () => ({
  initializeApp() {},
  deleteApp() {},
}));
jest.mock("firebase-admin/auth", () => ({
  getAuth: () => ({
    getUserByEmail: () => Promise.reject({ code: "auth/user-not-found" }),
    createUser: async ({ email }) => ({ email, uid: email.split("@")[0] }),
    setCustomUserClaims() {},
  }),
}));
jest.mock("firebase-admin/firestore", () => {
  const { createMemoryFirestore, FieldValue } = require("./memoryFirestore");
  return {
    FieldValue,
    GrpcStatus: { ALREADY_EXISTS: 6, ABORTED: 10 },
    getFirestore: () => createMemoryFirestore(),
  };
});
jest.mock("firebase-functions/logger", () => console);
jest.mock("../../../functions/places/timeZone", () => ({
  timeZoneAt: () => "America/New_York",
}));
jest.mock("../../../functions/places/searchPlaces", () => ({
  searchPlaces(text) {
    const zip = text === "43215" ? text : "43211";
    return [{ city: "Columbus", state: "OH", zip, lat: 40.01, lng: -82.97 }];
  },
}));
jest.mock("../../../dev/pictures", () => ({
  drawPhoto: () => ({}),
  drawDocument() {},
}));

// Native modules whose jest-expo mocks return undefined.
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-secure-store", () => require("./secureStoreMock"));
jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock("expo-location", () => ({
  Accuracy: { Low: 2, High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 47.6, longitude: -122.3 },
  })),
}));
