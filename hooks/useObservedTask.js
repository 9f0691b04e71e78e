import { useEffect, useEffectEvent, useState } from "react";

/**
 * Wraps a `task` whose change a listener also shows. Calls `onApplied` once, when the
 * task succeeds or `isApplied(input)` turns true, so a lost reply is never shown as a failure.
 */
export default function useObservedTask(task, { isApplied, onApplied }) {
  const [sentInput, setSentInput] = useState(null);
  const [hasSucceeded, setHasSucceeded] = useState(false);
  const isComplete =
    hasSucceeded || (sentInput !== null && isApplied(sentInput));

  const handleComplete = useEffectEvent(onApplied);
  useEffect(() => {
    if (isComplete) handleComplete();
  }, [isComplete]);

  async function run(input) {
    setSentInput(input);
    const result = await task.run(input);
    if (result.status === "succeeded") setHasSucceeded(true);
    return result;
  }

  return { ...task, error: isComplete ? null : task.error, run };
}
