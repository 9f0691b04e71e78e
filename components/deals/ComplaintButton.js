import { useState } from "react";
import { COMPLAINT_REASONS, complaintSchema } from "@gablemark/domain";
import { useFileComplaint } from "../../hooks/useComplaints";
import { announce } from "../../utils/announce";
import { optionsOf } from "../../utils/deals";
import TextButton from "../common/TextButton";
import ChoiceField from "../fields/ChoiceField";
import TextField from "../fields/TextField";
import FormSheet from "../modals/FormSheet";

function ComplaintSheet({ dealId, onClose }) {
  const fileComplaint = useFileComplaint();

  async function handleSubmit(complaint) {
    const result = await fileComplaint.run({ dealId, ...complaint });
    if (result.status === "succeeded")
      announce("Thank you. Our reviewers will look into it.");
    return result;
  }

  return (
    <FormSheet
      title="Report this deal"
      schema={complaintSchema}
      values={{ reason: null, text: "" }}
      submitLabel="Send to the reviewers"
      task={fileComplaint}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <ChoiceField
        name="reason"
        label="What’s wrong?"
        options={optionsOf(COMPLAINT_REASONS)}
      />
      <TextField
        name="text"
        label="What you saw"
        hint="Only our reviewers read this. The wholesaler isn’t told."
        optional
        multiline
        tall
      />
    </FormSheet>
  );
}

function ComplaintButton({ dealId }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton
        label="Report this deal"
        icon="flag-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ComplaintSheet dealId={dealId} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

export default ComplaintButton;
