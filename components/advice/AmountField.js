import { FormProvider, useForm } from "react-hook-form";
import MoneyField from "../fields/MoneyField";

/** A MoneyField for `text` that is held outside any surrounding form. */
function AmountField({ text, onChangeText, ...props }) {
  const form = useForm({ values: { amount: text } });
  return (
    <FormProvider {...form}>
      <MoneyField name="amount" onChanged={onChangeText} {...props} />
    </FormProvider>
  );
}

/** Edits the reviewer's one `name` figure, "arv" or "repairs", from any screen. */
export const FigureField = ({ name, reviewState, ...props }) => (
  <AmountField
    text={reviewState.values.figures[name]}
    onChangeText={(text) =>
      reviewState.editor.saveValues({ figures: { [name]: text } })
    }
    onBlur={reviewState.refresh}
    {...props}
  />
);

export default AmountField;
