import { announce } from "../utils/announce";
import useIsMountedRef from "./useIsMountedRef";

/** Wraps `task` so that a refusal is announced if it arrives after the calling component has unmounted. */
export default function useLateRefusalToast(task) {
  const isMounted = useIsMountedRef();

  async function run(input) {
    const result = await task.run(input);
    // Without a response, the request may have succeeded.
    const isRefused = result.error && result.error.reason !== "unreachable";
    if (isRefused && !isMounted.current)
      announce(`Not saved. ${result.error.message}`);
    return result;
  }

  return { ...task, run };
}
