import { useRef } from "react";
import { FormProvider } from "react-hook-form";
import useFormTask from "../../hooks/useFormTask";
import useSchemaForm from "../../hooks/useSchemaForm";
import PillButton from "../common/PillButton";
import SendButton from "./SendButton";
import Sheet from "./Sheet";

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
  const submission = useFormTask(form, { busy: task?.busy, run: onSubmit });
  const button = {
    label: submitLabel,
    kind,
    onPress: () => form.handleSubmit(submitForm)(),
  };

  // A send can succeed after the user has closed this sheet and opened another.
  const wasClosed = useRef(false);
  function handleClose() {
    if (wasClosed.current) return;
    wasClosed.current = true;
    onClose();
  }

  async function submitForm(parsedValues) {
    if (task) {
      const { status } = await submission.run(parsedValues);
      if (status === "succeeded") handleClose();
    } else {
      await onSubmit(parsedValues);
      handleClose();
    }
  }

  return (
    <Sheet
      title={title}
      footer={
        task ? (
          <SendButton task={task} {...button} />
        ) : (
          <PillButton {...button} />
        )
      }
      hasUnsavedChanges={submission.hasUnsavedChanges}
      onClose={handleClose}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}

export default FormSheet;
