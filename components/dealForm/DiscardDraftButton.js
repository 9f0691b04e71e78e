import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDraftStores } from "../../context/DraftStoresContext";
import { useIsPreparingFiles } from "../../hooks/useUploads";
import IconButton from "../common/IconButton";
import ConfirmSheet from "../modals/ConfirmSheet";
import { useDealForm } from "./DealFormContext";

const DRAFT = {
  label: "Delete draft",
  text: "What you typed and the photos you added are deleted from all your devices.",
};
const WORKING_COPY = {
  label: "Discard changes",
  text: "The deal goes back to how you submitted it. The advice stays.",
};

function DiscardDraftButton() {
  const navigation = useNavigation();
  const { drafts, uploads } = useDraftStores();
  const { draft, rejected } = useDealForm();
  const [isConfirming, setIsConfirming] = useState(false);
  const isPreparingFiles = useIsPreparingFiles(draft.id);
  const { label, text } = rejected ? WORKING_COPY : DRAFT;

  function handleDiscard() {
    setIsConfirming(false);
    uploads.removeAll(draft);
    uploads.clearRejections(draft.id);
    drafts.discard(draft.id);
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={label}
        color="card"
        disabled={isPreparingFiles}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${label}?`}
          text={text}
          confirmLabel={label}
          keepLabel="Keep editing"
          onConfirm={handleDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export default DiscardDraftButton;
