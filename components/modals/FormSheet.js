import { useState } from "react";
import { FormProvider } from "react-hook-form";
import useSchemaForm from "../../hooks/useSchemaForm";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import { Row } from "../common/Stack";
import SendButton from "./SendButton";
import Sheet from "./Sheet";

/** Replaces the footer. A second sheet would have to close with this one, which iOS cannot do. */
function DiscardPrompt({ onDiscard, onKeep }) {
  return (
    <>
      <Notice tone="danger" text="Discard what you entered?" />
      <Row>
        <PillButton
          label="Discard"
          kind="dangerOutline"
          grow
          onPress={onDiscard}
        />
        <PillButton label="Keep editing" grow onPress={onKeep} />
      </Row>
    </>
  );
}

/** A short form in a sheet. With a `task`, `onSubmit` returns its TaskResult, and the sheet closes only on success. */
function FormSheet({
  title,
  schema,
  values,
  submitLabel,
  kind,
  task,
  onSubmit,
  onClose,
  children,
}) {
  const form = useSchemaForm(schema, values);
  const { isDirty } = form.formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const button = {
    label: submitLabel,
    kind,
    onPress: form.handleSubmit(submitForm),
  };

  async function submitForm(parsedValues) {
    const result = await onSubmit(parsedValues);
    if (!task || result.status === "succeeded") onClose();
  }

  function handleRequestClose() {
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  function renderFooter() {
    if (isConfirmingDiscard)
      return (
        <DiscardPrompt
          onDiscard={onClose}
          onKeep={() => setIsConfirmingDiscard(false)}
        />
      );
    return task ? (
      <SendButton task={task} {...button} />
    ) : (
      <PillButton {...button} />
    );
  }

  return (
    <Sheet title={title} footer={renderFooter()} onClose={handleRequestClose}>
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}

export default FormSheet;
