import { useFormContext } from "react-hook-form";
import { getSummaryText } from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import TextButton from "../common/TextButton";
import TextField from "../fields/TextField";

const selectDraftedText = (values) =>
  values.summary === null ? getSummaryText(values) : null;

/** The report's summary, which follows the systems until the reviewer edits it. */
function SummaryField() {
  const { setValue } = useFormContext();
  const draftedText = useDebouncedWatch(selectDraftedText);
  const isDrafted = draftedText !== null;
  return (
    <>
      <TextField
        name="summary"
        label="Summary"
        hint={
          isDrafted
            ? "Drafted from the systems. Edit it to add what you saw."
            : "Buyers read this first."
        }
        shownValue={draftedText ?? ""}
        multiline
        tall
      />
      {!isDrafted && (
        <TextButton
          label="Replace with a draft from the systems"
          icon="refresh"
          onPress={() => setValue("summary", null, { shouldValidate: true })}
        />
      )}
    </>
  );
}

export default SummaryField;
