import { callOffSchema } from "@gablemark/domain";
import { useCallOffShowing } from "../../hooks/useShowings";
import TextField from "../fields/TextField";
import ToggleField from "../fields/ToggleField";
import FormSheet from "../modals/FormSheet";
import TimeToCancel from "./TimeToCancel";

/** A reviewer's cancellation. */
function CallOffSheet({ showing, onClose }) {
  const cancellation = useCallOffShowing(showing);
  return (
    <FormSheet
      title="Cancel this showing?"
      schema={callOffSchema}
      values={{ explanation: "", closesSlot: false }}
      submitLabel="Cancel and tell the buyer"
      kind="danger"
      task={cancellation}
      onSubmit={cancellation.run}
      onClose={onClose}
    >
      <TimeToCancel
        showing={showing}
        start={cancellation.start}
        onChange={cancellation.changeStart}
      />
      <TextField
        name="explanation"
        label="Reason"
        hint="The buyer reads this."
        multiline
        autoFocus
      />
      <ToggleField
        name="closesSlot"
        label="Close this time too"
        hint="Otherwise it can be booked again."
      />
    </FormSheet>
  );
}

export default CallOffSheet;
