import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";

/**
 * Wraps a `task` whose change a listener also shows. It is complete when it succeeds or
 * `isApplied(input)` turns true, so a lost reply is never shown as a failure. `discardDraft`
 * then runs once, even if the screen has closed. `onApplied` waits until the screen is focused.
 */
export default function useObservedTask(
  task,
  { isApplied, discardDraft, onApplied },
) {
  const isFocused = useIsFocused();
  const [sentInput, setSentInput] = useState(null);
  const [hasSucceeded, setHasSucceeded] = useState(false);
  const hasCompleted = useRef(false);
  const isComplete =
    hasSucceeded || (sentInput !== null && isApplied(sentInput));

  function completeOnce() {
    if (hasCompleted.current) return;
    hasCompleted.current = true;
    discardDraft?.();
  }

  const handleComplete = useEffectEvent(() => {
    completeOnce();
    if (isFocused) onApplied();
  });
  useEffect(() => {
    if (isComplete) handleComplete();
  }, [isComplete, isFocused]);

  async function run(input) {
    setSentInput(input);
    const result = await task.run(input);
    if (result.status === "succeeded") {
      completeOnce();
      setHasSucceeded(true);
    }
    return result.status === "failed" && hasCompleted.current
      ? { status: "succeeded" }
      : result;
  }

  return { ...task, error: isComplete ? null : task.error, run };
}
