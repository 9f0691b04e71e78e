import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";

const OFFSET_STORAGE_KEY = "gablemark/clock-offset";

/** A smaller difference could be the latency of the request that measured it. */
const MIN_OFFSET_MS = 30_000;

/** `offset` is the server's time minus the device's, in milliseconds. */
export const clockStore = createStore(() => ({ offset: 0 }));

export const getServerTime = () => Date.now() + clockStore.getState().offset;

/** Applies the offset that was last measured, for a start without a connection. */
export async function restoreClockOffset() {
  const offset = Number(await AsyncStorage.getItem(OFFSET_STORAGE_KEY));
  clockStore.setState({ offset });
}

export async function measureClockOffset(backend) {
  const sentAt = Date.now();
  const { now } = await backend.call("accounts.getTime");
  const receivedAt = Date.now();
  // The app was suspended during the request, so `now` is stale.
  if (receivedAt - sentAt > MIN_OFFSET_MS) return;
  const difference = now - receivedAt;
  const offset = Math.abs(difference) > MIN_OFFSET_MS ? difference : 0;
  // Each correction restarts the queries that depend on the time.
  if (Math.abs(offset - clockStore.getState().offset) <= MIN_OFFSET_MS) return;
  clockStore.setState({ offset });
  await AsyncStorage.setItem(OFFSET_STORAGE_KEY, String(offset));
}
