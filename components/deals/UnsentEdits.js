import { useState } from "react";
import { formatCount } from "@gablemark/domain";
import {
  useDiscardUnsentEdits,
  useUnsentEdits,
} from "../../hooks/useUnsentEdits";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import RowGroup from "../common/RowGroup";
import PhotoRow from "../media/PhotoRow";
import ConfirmSheet from "../modals/ConfirmSheet";

function UnsentEditsCard({ edits }) {
  const { lines, photos, documents } = edits;
  const discard = useDiscardUnsentEdits(edits);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <Card>
      <Notice
        tone="caution"
        title="These edits missed the submission"
        text="They were only on this device when the deal was sent, so the reviewers haven’t seen them."
      />
      <RowGroup bare>
        {lines.map((line, index) => (
          <ListRow key={index} title={line} />
        ))}
        {documents.map(({ key, name }) => (
          <ListRow key={key} title={`Attached ${name}`} />
        ))}
        {photos.length > 0 && (
          <ListRow title={`Added ${formatCount(photos.length, "photo")}`}>
            <PhotoRow photos={photos} />
          </ListRow>
        )}
      </RowGroup>
      <PillButton
        label="Discard"
        spokenLabel="Discard these edits"
        kind="outline"
        onPress={() => setIsConfirmingDiscard(true)}
      />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard these edits?"
          text="The deal stays as it was submitted."
          confirmLabel="Discard"
          keepLabel="Keep them"
          onConfirm={discard.run}
          onClose={() => setIsConfirmingDiscard(false)}
        >
          <Notice tone="danger" text={discard.error?.message} />
        </ConfirmSheet>
      )}
    </Card>
  );
}

function UnsentEdits({ dealId }) {
  return useUnsentEdits()
    .filter((edits) => edits.dealId === dealId)
    .map((edits) => <UnsentEditsCard key={edits.id} edits={edits} />);
}

export default UnsentEdits;
