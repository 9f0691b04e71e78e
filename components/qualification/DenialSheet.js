import { explanationSchema } from "@gablemark/domain";
import TextField from "../fields/TextField";
import FormSheet from "../modals/FormSheet";

/** Takes the reason for denying a buyer or withdrawing their approval. Other props go to FormSheet. */
function DenialSheet({ children, ...sheet }) {
  return (
    <FormSheet
      schema={explanationSchema}
      values={{ explanation: "" }}
      kind="danger"
      {...sheet}
    >
      {children}
      <TextField
        name="explanation"
        label="Reason"
        hint="Say what would get them approved. They can apply again."
        multiline
        tall
        autoFocus
      />
    </FormSheet>
  );
}

export default DenialSheet;
