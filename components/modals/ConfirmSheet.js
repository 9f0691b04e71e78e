import AppText from "../common/AppText";
import PillButton from "../common/PillButton";
import { Column } from "../common/Stack";
import SendButton from "./SendButton";
import Sheet from "./Sheet";

/**
 * Asks before something that can't be undone. With a `task`, it shows that task's
 * progress and failure. It closes if `onConfirm` returns a TaskResult that succeeded.
 */
function ConfirmSheet({
  title,
  text,
  confirmLabel,
  keepLabel = "Not now",
  kind = "danger",
  task,
  busy = task?.busy,
  disabled,
  onConfirm,
  onClose,
  children,
}) {
  async function handleConfirm() {
    const result = await onConfirm();
    if (result?.status === "succeeded") onClose();
  }

  const button = {
    label: confirmLabel,
    kind,
    busy,
    disabled,
    onPress: handleConfirm,
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {Boolean(text) && <AppText>{text}</AppText>}
      {children}
      <Column gap="sm">
        {task ? (
          <SendButton task={task} {...button} />
        ) : (
          <PillButton {...button} />
        )}
        <PillButton
          label={keepLabel}
          kind="outline"
          disabled={busy}
          onPress={onClose}
        />
      </Column>
    </Sheet>
  );
}

export default ConfirmSheet;
