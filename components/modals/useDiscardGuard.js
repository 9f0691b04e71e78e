import { useState } from "react";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import { Column, Row } from "../common/Stack";

/**
 * Returns `requestClose`, which calls `onClose` or first asks, and `discardPrompt`, which
 * is null unless it is asking. The prompt replaces the footer: a sheet of its own would
 * have to close together with the one under it, which iOS cannot do.
 */
export default function useDiscardGuard(hasUnsavedChanges, onClose) {
  const [isAsking, setIsAsking] = useState(false);
  if (isAsking && !hasUnsavedChanges) setIsAsking(false);

  function requestClose() {
    if (hasUnsavedChanges) setIsAsking(true);
    else onClose();
  }

  const discardPrompt = isAsking ? (
    <Column gap="sm">
      <Notice tone="danger" text="Discard what you entered?" />
      <Row>
        <PillButton
          label="Discard"
          kind="dangerOutline"
          grow
          onPress={onClose}
        />
        <PillButton
          label="Keep editing"
          grow
          onPress={() => setIsAsking(false)}
        />
      </Row>
    </Column>
  ) : null;

  return { requestClose, discardPrompt };
}
