import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import {
  asTyped,
  readLotSize,
  regroupEditedNumber,
  SQUARE_FEET_PER_ACRE,
} from "@gablemark/domain";
import { Row } from "../common/Stack";
import FieldFrame from "./FieldFrame";
import InputBox from "./InputBox";
import NumberField from "./NumberField";

/** Unreadable text is kept, so that the form shows its validation error. */
function convertToSquareFeet(text) {
  const { value } = readLotSize(text);
  return value === undefined ? text : asTyped(value);
}

function formatAcres(squareFeetText) {
  const { value } = readLotSize(squareFeetText);
  return value ? String(Number((value / SQUARE_FEET_PER_ACRE).toFixed(2))) : "";
}

/** One form value, in square feet, with an input for each unit, since a number pad can't type "acres". */
function LotSizeField({ name, hint }) {
  const { setValue } = useFormContext();
  const value = useWatch({ name });
  const [acresEdit, setAcresEdit] = useState(null);

  function handleAcresChange(text) {
    const labeledText = /ac/i.test(text) ? text : `${text} acres`;
    const nextValue = /^[\s.]*$/.test(text)
      ? ""
      : convertToSquareFeet(labeledText);
    setAcresEdit({ text, value: nextValue });
    setValue(name, nextValue, { shouldDirty: true });
  }

  return (
    <FieldFrame hint={hint}>
      <Row gap="md" align="flex-start">
        <NumberField
          name={name}
          label="Lot square feet"
          normalize={(edit) => convertToSquareFeet(regroupEditedNumber(edit))}
          grow
        />
        <FieldFrame label="Or acres" grow>
          <InputBox
            label="Or acres"
            inputMode="decimal"
            value={
              acresEdit?.value === value ? acresEdit.text : formatAcres(value)
            }
            onChangeText={handleAcresChange}
          />
        </FieldFrame>
      </Row>
    </FieldFrame>
  );
}

export default LotSizeField;
