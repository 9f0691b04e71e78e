import { announce } from "../utils/announce";
import useIsMountedRef from "./useIsMountedRef";

/** Without a response, the request may have succeeded. */
const describeFailure = ({ reason, message }) =>
  reason === "unreachable"
    ? "We got no answer about your last change. Check that it was saved."
    : `Not saved. ${message}`;

/** Wraps `task` so that a failure is announced if it comes after the calling component has unmounted. */
export default function useLateFailureToast(task) {
  const isMounted = useIsMountedRef();

  async function run(input) {
    const result = await task.run(input);
    if (result.error && !isMounted.current)
      announce(describeFailure(result.error));
    return result;
  }

  return { ...task, run };
}
