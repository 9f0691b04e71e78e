import { useRef, useState } from "react";
import { describeError, reportError } from "../utils/errors";

/** Runs one call of `task` at a time, and holds its `busy` and `error` state. `operation` names it in error reports. */
export default function useTask(task, operation = "runTask") {
  const [state, setState] = useState({ busy: false, error: null });
  const isRunning = useRef(false);

  /** @returns {Promise<import("../functions/domain/typedefs.js").TaskResult>} */
  async function run(...inputs) {
    if (isRunning.current) return { status: "alreadyRunning" };
    isRunning.current = true;
    setState({ busy: true, error: null });
    try {
      const data = await task(...inputs);
      setState({ busy: false, error: null });
      return { status: "succeeded", data };
    } catch (error) {
      reportError(error, operation);
      const description = describeError(error);
      setState({ busy: false, error: description });
      return { status: "failed", error: description };
    } finally {
      isRunning.current = false;
    }
  }

  return {
    ...state,
    run,
    clearError: () => setState((previous) => ({ ...previous, error: null })),
  };
}
