import { useState } from "react";
import { formatCount, listReportChanges } from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import Notice from "../common/Notice";
import TextButton from "../common/TextButton";
import ConfirmSheet from "../modals/ConfirmSheet";
import ReportChangeList from "./ReportChangeList";

/** How the surrounding report form differs from `publishedForm`. */
function UnpublishedChanges({ publishedForm, onDiscard }) {
  const changes = useDebouncedWatch((values) =>
    listReportChanges(publishedForm, values),
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDiscard() {
    setIsConfirming(false);
    onDiscard();
  }

  if (changes.length === 0) return null;
  return (
    <Notice
      tone="info"
      icon="create-outline"
      title={formatCount(changes.length, "unpublished change")}
    >
      <ReportChangeList changes={changes} />
      <TextButton
        label="Discard"
        icon="trash-outline"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Discard your changes?"
          text="The report goes back to the version that was last published."
          confirmLabel="Discard changes"
          keepLabel="Keep them"
          onConfirm={handleDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}

export default UnpublishedChanges;
