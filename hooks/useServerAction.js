import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { useAdapters } from "../context/AdaptersContext";
import { explainFailure } from "../utils/failures";

/** Runs one task at a time. `run` resolves to its result, or to null with `error` set. */
export function useTask(task) {
  const [state, setState] = useState({ busy: false, error: null });
  const running = useRef(false);

  async function run(...inputs) {
    if (running.current) return null;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      const result = await task(...inputs);
      setState({ busy: false, error: null });
      return result ?? {};
    } catch (error) {
      setState({ busy: false, error: explainFailure(error) });
      return null;
    } finally {
      running.current = false;
    }
  }

  return {
    ...state,
    run,
    clearError: () => setState((was) => ({ ...was, error: null })),
  };
}

/** Calls the server. Trying the same input again reuses its request id, so a lost reply can't double the change. */
export default function useServerAction(name) {
  const { backend } = useAdapters();
  const unanswered = useRef(null);

  return useTask(async (input = {}) => {
    const fingerprint = JSON.stringify([name, input]);
    if (unanswered.current?.fingerprint !== fingerprint)
      unanswered.current = { fingerprint, requestId: randomUUID() };
    const result = await backend.call(
      name,
      input,
      unanswered.current.requestId,
    );
    unanswered.current = null;
    return result;
  });
}
