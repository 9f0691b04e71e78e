import { useController, useFormContext } from "react-hook-form";
import FieldFrame from "./FieldFrame";
import InputBox from "./InputBox";

/**
 * A text input bound to the form around it. `shownValue` stands in while the
 * form's value is null, and `error` for a problem found outside the form's schema.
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
  format,
  onChanged,
  ...props
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  const { trigger } = useFormContext();
  const text = value ?? shownValue;
  const message = error ?? fieldState.error?.message;

  function handleChange(typed) {
    onChange(format ? format(text, typed) : typed);
    if (fieldState.invalid) trigger(name);
    onChanged?.(typed);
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
        value={text}
        invalid={Boolean(message)}
        onChangeText={handleChange}
        onBlur={onBlur}
        {...props}
      />
    </FieldFrame>
  );
}

export default TextField;
