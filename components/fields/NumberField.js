import { regroupEditedNumber } from "@gablemark/domain";
import TextField from "./TextField";

/** With `groupsDigits`, thousands separators appear when the field loses focus. */
function NumberField({ groupsDigits, ...props }) {
  return (
    <TextField
      inputMode="numeric"
      autoCorrect={false}
      normalize={groupsDigits ? regroupEditedNumber : undefined}
      {...props}
    />
  );
}

export default NumberField;
