import { useImperativeHandle, useState } from "react";
import { get, useController, useFormState } from "react-hook-form";
import { TextInput } from "react-native";
import FieldFrame from "./FieldFrame";
import InputBox from "./InputBox";

/** The only component of a TextField that renders on each keystroke. */
function BoundTextInput({
  ref,
  name,
  shownValue,
  normalize,
  onChanged,
  onBlur,
  ...props
}) {
  const {
    field: {
      ref: registerInput,
      value: formValue,
      onChange,
      onBlur: markTouched,
    },
  } = useController({ name });
  useImperativeHandle(registerInput, () => ref.current, [ref]);
  const [edit, setEdit] = useState(null);
  const value = formValue ?? shownValue ?? "";
  const displayedText = edit?.value === value ? edit.text : value;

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
    onBlur();
  }

  return (
    <TextInput
      ref={ref}
      value={displayedText}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...props}
    />
  );
}

/**
 * A text input bound to the form around it. `shownValue` is displayed while the
 * form's value is null, and `error` is a message from outside the form's schema.
 *
 * `normalize({ text, previousText, previousValue })` returns the form's value for an
 * edit. The input shows that value only after it loses focus, because replacing the
 * text of a focused input moves its caret. `onChanged` receives that value.
 */
function TextField({
  name,
  label,
  hideLabel,
  optional,
  hint,
  error,
  grow,
  ...props
}) {
  const { errors } = useFormState({ name, exact: true });
  const message = error ?? get(errors, name)?.message;
  return (
    <FieldFrame
      label={!hideLabel && label}
      optional={optional}
      hint={hint}
      error={message}
      grow={grow}
    >
      <InputBox
        Input={BoundTextInput}
        name={name}
        label={label}
        invalid={Boolean(message)}
        {...props}
      />
    </FieldFrame>
  );
}

export default TextField;
