import { useState } from "react";
import { formatCount } from "@gablemark/domain";
import {
  useDiscardUnsentEdits,
  useSendUnsentEdits,
  useUnsentEdits,
} from "../../hooks/useUnsentEdits";
import { useDraftUploads } from "../../hooks/useUploads";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";
import TextButton from "../common/TextButton";
import PhotoRow from "../media/PhotoRow";
import UploadSummary from "../media/UploadSummary";
import ConfirmSheet from "../modals/ConfirmSheet";
import SendButton from "../modals/SendButton";

function UnsentEditsCard({ edits }) {
  const { dealId, lines, photos, documents } = edits;
  const { pendingCount } = useDraftUploads(dealId);
  const send = useSendUnsentEdits(edits);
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
      <UploadSummary draftId={dealId} showsPending />
      <SendButton
        task={send}
        label="Send as a message"
        icon="chatbubble-outline"
        disabled={pendingCount > 0}
        onPress={send.run}
      />
      <TextButton
        centered
        label="Discard these edits"
        color="danger"
        disabled={send.busy}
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
