import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createConnectionError } from "../../../support/app/errors";

export const neverSettle = () => new Promise(() => {});

export const advanceSeconds = (seconds) =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

/** Call it before subscribing. Returns a function that changes the app's state. */
export function mockAppState() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (...states) =>
    act(async () => {
      for (const state of states)
        [...listeners].forEach((listener) => listener(state));
    });
}

/** For renderApp's `backendOverrides`: each call of `actionName` reaches the server after `seconds`. */
export const delayRequests = (actionName, seconds) => (backend) => ({
  async call(name, ...args) {
    if (name === actionName)
      await new Promise((resolve) => setTimeout(resolve, seconds * 1000));
    return backend.call(name, ...args);
  },
});

/** For renderApp's `backendOverrides`: the server runs the first call of `actionName`, and its response is lost. */
export const dropFirstResponse = (actionName) => (backend) => {
  let isDropped = false;
  return {
    async call(name, ...args) {
      const result = await backend.call(name, ...args);
      if (name !== actionName || isDropped) return result;
      isDropped = true;
      throw createConnectionError();
    },
  };
};

/** Backend overrides with which the listener on `collectionId` delivers one empty snapshot and no more. */
export const stallListener = (collectionId) => (backend) => ({
  watch(query, onData, onError) {
    if (!query.collection?.endsWith(`/${collectionId}`))
      return backend.watch(query, onData, onError);
    onData({ data: [], confirmed: true });
    return () => {};
  },
});
