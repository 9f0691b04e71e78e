import { useState } from "react";
import { useSession } from "../../context/SessionContext";
import { useDeleteAccount } from "../../hooks/useProfile";
import { announce } from "../../utils/announce";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import FieldFrame from "../fields/FieldFrame";
import InputBox from "../fields/InputBox";
import ConfirmSheet from "../modals/ConfirmSheet";

const PROMPT = "Type DELETE to confirm";

const CONSEQUENCES = {
  wholesaler: [
    "Your drafts, notes, messages, documents and photos are deleted. A deal that is sold or under contract keeps its photos.",
    "Your submitted and live deals are withdrawn, and their showings canceled.",
  ],
  buyer: [
    "Your upcoming showings are canceled, and your open offers lapse.",
    "Your proof of funds, pre-qualification and saved searches are erased.",
  ],
  reviewer: [
    "Your unfinished reports and advice are deleted.",
    "Your decisions and published reports stay, without your name.",
  ],
};

function CloseAccountSheet({ onClose }) {
  const { profile } = useSession();
  const [confirmation, setConfirmation] = useState("");
  const deletion = useDeleteAccount();
  const isLastReviewer = deletion.error?.reason === "last_reviewer";

  // The session signs out by itself as soon as the server marks the account deleted.
  async function handleDelete() {
    const { status } = await deletion.run({
      confirmsLastReviewer: isLastReviewer,
    });
    if (status === "succeeded") announce("Your account is deleted.");
    // Typed again, so that a double tap cannot skip the warning to the last reviewer.
    if (status === "failed") setConfirmation("");
  }

  return (
    <ConfirmSheet
      title="Delete your account?"
      text="This can’t be undone."
      confirmLabel={isLastReviewer ? "Delete anyway" : "Delete my account"}
      keepLabel="Keep my account"
      task={deletion}
      disabled={confirmation.trim().toUpperCase() !== "DELETE"}
      onConfirm={handleDelete}
      onClose={onClose}
    >
      <RowGroup bare>
        {[
          ...CONSEQUENCES[profile.role],
          "Your name, phone, email and inbox are erased.",
        ].map((consequence) => (
          <ListRow
            key={consequence}
            icon="close-circle"
            iconColor="danger"
            title={consequence}
          />
        ))}
      </RowGroup>
      <FieldFrame label={PROMPT}>
        <InputBox
          label={PROMPT}
          autoCapitalize="characters"
          autoCorrect={false}
          value={confirmation}
          onChangeText={setConfirmation}
        />
      </FieldFrame>
    </ConfirmSheet>
  );
}

export default CloseAccountSheet;
