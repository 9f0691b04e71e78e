import { useState } from "react";
import { useController } from "react-hook-form";
import FieldFrame from "./FieldFrame";
import InputBox from "./InputBox";

/**
 * A text input bound to the form around it. `shownValue` is displayed while the
 * form's value is null, and `error` is a message from outside the form's schema.
 *
 * `normalize({ text, previousText, previousValue })` returns the form's value for an
 * edit. The input shows that value only after it loses focus, because replacing the
 * text of a focused input moves its caret.
 */
function TextField({
  name,
  label,
  hideLabel,
  optional,
  hint,
  error,
  grow,
  shownValue,
  normalize,
  onChanged,
  onBlur,
  ...props
}) {
  const {
    field: { ref, value: formValue, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ name });
  const [edit, setEdit] = useState(null);
  const value = formValue ?? shownValue ?? "";
  const displayedText = edit?.value === value ? edit.text : value;
  const message = error ?? fieldState.error?.message;

  function handleChangeText(text) {
    const nextValue = normalize
      ? normalize({ text, previousText: displayedText, previousValue: value })
      : text;
    setEdit({ text, value: nextValue });
    onChange(nextValue);
    onChanged?.(nextValue);
  }

  function handleBlur() {
    setEdit(null);
    markTouched();
    onBlur?.();
  }

  return (
    <FieldFrame
      label={!hideLabel && label}
      optional={optional}
      hint={hint}
      error={message}
      grow={grow}
    >
      <InputBox
        ref={ref}
        label={label}
        value={displayedText}
        invalid={Boolean(message)}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        {...props}
      />
    </FieldFrame>
  );
}

export default TextField;
