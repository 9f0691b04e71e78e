import { useEffect, useState } from "react";

const TICK_MS = 15_000;

export default function useNow(everyMs = TICK_MS) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
