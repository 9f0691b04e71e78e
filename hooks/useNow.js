import { useEffect, useState } from "react";
import { clockStore, getServerTime } from "../services/ClockService";

const TICK_MS = 15_000;

/** State that starts as the server's time, and is read again when the clock is corrected. */
function useServerTimeState() {
  const [time, setTime] = useState(getServerTime);
  useEffect(
    () =>
      clockStore.subscribe(({ offset }, previous) => {
        if (offset !== previous.offset) setTime(getServerTime());
      }),
    [],
  );
  return [time, setTime];
}

/** The server's time when the component mounted, for a query that must not change with each tick. */
export function useMountTime() {
  const [mountTime] = useServerTimeState();
  return mountTime;
}

/** The server's time, updated every `intervalMs`. */
export default function useNow(intervalMs = TICK_MS) {
  const [now, setNow] = useServerTimeState();
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, setNow]);
  return now;
}
