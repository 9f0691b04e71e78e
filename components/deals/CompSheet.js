import { asTyped, compFormSchema } from "@gablemark/domain";
import useToday from "../../hooks/useToday";
import { Row } from "../common/Stack";
import DayField from "../fields/DayField";
import MoneyField from "../fields/MoneyField";
import NumberField from "../fields/NumberField";
import TextField from "../fields/TextField";
import FormSheet from "../modals/FormSheet";

/** `children` are further fields, which `schema` must include and `extraValues` initializes. */
function CompSheet({
  comp = {},
  schema = compFormSchema,
  extraValues,
  onSave,
  onClose,
  children,
}) {
  const today = useToday();
  const { address = "", soldOn = null, price, sqft, miles } = comp;
  return (
    <FormSheet
      title="Comparable sale"
      schema={schema}
      values={{
        address,
        soldOn,
        price: asTyped(price),
        sqft: asTyped(sqft),
        miles: asTyped(miles),
        ...extraValues,
      }}
      submitLabel="Save comp"
      onSubmit={onSave}
      onClose={onClose}
    >
      <TextField name="address" label="Address" autoCapitalize="words" />
      <MoneyField name="price" label="Sale price" />
      <Row gap="md" align="flex-start">
        <NumberField name="sqft" label="Square feet" groupsDigits grow />
        <NumberField name="miles" label="Miles away" inputMode="decimal" grow />
      </Row>
      <DayField name="soldOn" label="Date sold" to={today} />
      {children}
    </FormSheet>
  );
}

export default CompSheet;
