import useLateFailureToast from "./useLateFailureToast";

/** Wraps the `task` that sends `form`. A request can't be recalled, so `hasUnsavedChanges` is false during one. */
export default function useFormTask(form, task) {
  return {
    ...useLateFailureToast(task),
    hasUnsavedChanges: form.formState.isDirty && !task.busy,
  };
}
