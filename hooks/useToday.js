import { useSyncExternalStore } from "react";
import { MINUTE } from "@gablemark/domain";
import { clockStore, getServerTime } from "../services/ClockService";
import { localDay } from "../utils/times";

function subscribeToClock(onChange) {
  const timer = setInterval(onChange, MINUTE);
  const unsubscribe = clockStore.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The server's time as a calendar date in the device's zone. Renders again only when it changes. */
export default function useToday() {
  return useSyncExternalStore(subscribeToClock, () =>
    localDay(getServerTime()),
  );
}
