import { useState } from "react";
import { formatCount } from "@gablemark/domain";
import { useSession } from "../../context/SessionContext";
import { useOwnQualification } from "../../hooks/useQualification";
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

function UnsentEditsCard({
  edits,
  subject = edits.subject,
  isSending = false,
  children,
}) {
  const { lines, photos, documents } = edits;
  const discard = useDiscardUnsentEdits(edits);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <Card>
      <Notice
        tone="caution"
        title="These edits missed the submission"
        text={`They were only on this device when ${subject} was sent, so they weren’t included.`}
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
      {children}
      <TextButton
        centered
        label="Discard these edits"
        color="danger"
        disabled={isSending}
        onPress={() => setIsConfirmingDiscard(true)}
      />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard these edits?"
          text="What was submitted stays as it is."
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

function UnsentDealEditsCard({ edits }) {
  const { pendingCount } = useDraftUploads(edits.draftId);
  const send = useSendUnsentEdits(edits);
  return (
    <UnsentEditsCard edits={edits} isSending={send.busy}>
      <UploadSummary draftId={edits.draftId} showsPending />
      <SendButton
        task={send}
        label="Send as a message"
        icon="chatbubble-outline"
        disabled={pendingCount > 0}
        onPress={send.run}
      />
    </UnsentEditsCard>
  );
}

export function UnsentDealEdits({ dealId }) {
  return useUnsentEdits()
    .filter(({ draftId }) => draftId === dealId)
    .map((edits) => <UnsentDealEditsCard key={edits.id} edits={edits} />);
}

function UnsentApplicationEditsCard({ edits }) {
  const isSuperseded = useOwnQualification().data?.round > edits.round + 1;
  return (
    <UnsentEditsCard
      edits={edits}
      subject={isSuperseded ? "an earlier application" : edits.subject}
    />
  );
}

/** An application has no conversation, so its edits can only be read and discarded. */
export function UnsentApplicationEdits() {
  const { uid } = useSession();
  return useUnsentEdits()
    .filter(({ draftId }) => draftId === uid)
    .map((edits) => (
      <UnsentApplicationEditsCard key={edits.id} edits={edits} />
    ));
}
