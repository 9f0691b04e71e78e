import { useController } from "react-hook-form";
import PillGroup from "../common/PillGroup";
import FieldFrame from "./FieldFrame";

function ChoiceField({ name, label, options, error, ...frame }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame
      label={label}
      error={error ?? fieldState.error?.message}
      {...frame}
    >
      <PillGroup
        label={label}
        options={options}
        value={field.value ?? null}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export default ChoiceField;
