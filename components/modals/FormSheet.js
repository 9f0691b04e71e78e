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
    onPress: form.handleSubmit(submitForm),
  };

  async function submitForm(parsedValues) {
    if (task) {
      const { status } = await submission.run(parsedValues);
      if (status === "succeeded") onClose();
    } else {
      await onSubmit(parsedValues);
      onClose();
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
      onClose={onClose}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}

export default FormSheet;
