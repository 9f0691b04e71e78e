import { useState } from "react";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import { Column, Row } from "../common/Stack";

/**
 * Returns `requestClose`, which calls `onClose` or first asks; `confirmDiscard(onDiscard)`, which
 * asks before another exit; and `discardPrompt`, which is null unless it is asking.
 * The prompt replaces the footer: a sheet of its own would have to close together with
 * the one under it, which iOS cannot do.
 */
export default function useDiscardGuard(hasUnsavedChanges, onClose) {
  const [pendingExit, setPendingExit] = useState(null);
  if (pendingExit && !hasUnsavedChanges) setPendingExit(null);

  const confirmDiscard = (onDiscard) => setPendingExit({ onDiscard });

  function requestClose() {
    if (hasUnsavedChanges) confirmDiscard(onClose);
    else onClose();
  }

  const discardPrompt = pendingExit ? (
    <Column gap="sm">
      <Notice tone="danger" text="Discard what you entered?" />
      <Row>
        <PillButton
          label="Discard"
          kind="dangerOutline"
          grow
          onPress={pendingExit.onDiscard}
        />
        <PillButton
          label="Keep editing"
          grow
          onPress={() => setPendingExit(null)}
        />
      </Row>
    </Column>
  ) : null;

  return { requestClose, confirmDiscard, discardPrompt };
}
