import { announce } from "../utils/announce";
import useIsMountedRef from "./useIsMountedRef";

/**
 * Wraps the `task` that sends `form`, and adds `hasUnsavedChanges`. A request can't be recalled,
 * so leaving during one offers no Discard, and a refusal that arrives afterward is announced.
 */
export default function useFormTask(form, task) {
  const isMounted = useIsMountedRef();

  async function run(input) {
    const result = await task.run(input);
    // Without a response, the request may have succeeded.
    const isRefused = result.error && result.error.reason !== "unreachable";
    if (isRefused && !isMounted.current)
      announce(`Not saved. ${result.error.message}`);
    return result;
  }

  return {
    ...task,
    run,
    hasUnsavedChanges: form.formState.isDirty && !task.busy,
  };
}
