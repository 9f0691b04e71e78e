import "react-native-gesture-handler/jestSetup";
import "./androidPickers";
import "./treeOrder";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));

// React's development build captures a stack for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

// The preset's mock retains every call, and React's scheduler makes one for each rendered component.
performance.now = Date.now;
