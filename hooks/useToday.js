import { useSyncExternalStore } from "react";
import { MINUTE } from "@gablemark/domain";
import { localDay } from "../utils/times";

function everyMinute(check) {
  const timer = setInterval(check, MINUTE);
  return () => clearInterval(timer);
}

/** The device's calendar date. Renders again only when it changes. */
export default function useToday() {
  return useSyncExternalStore(everyMinute, () => localDay(Date.now()));
}
