import { FormProvider } from "react-hook-form";
import useSchemaForm from "../../hooks/useSchemaForm";
import PillButton from "../common/PillButton";
import SendButton from "./SendButton";
import Sheet from "./Sheet";

/** A short form in a sheet. It closes unless `onSubmit` resolves to null, as a failed task does. */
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
  const button = {
    label: submitLabel,
    kind,
    onPress: form.handleSubmit(
      async (parsed) => (await onSubmit(parsed)) !== null && onClose(),
    ),
  };
  return (
    // A stray tap outside shouldn't throw away what was typed.
    <Sheet
      title={title}
      holdsWork={form.formState.isDirty}
      footer={
        task ? (
          <SendButton task={task} {...button} />
        ) : (
          <PillButton {...button} />
        )
      }
      onClose={onClose}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}

export default FormSheet;
