import { formatCount } from "@gablemark/domain";
import { useConnectivity } from "../../context/ConnectivityContext";
import { useDraftStores } from "../../context/DraftStoresContext";
import {
  useDeletedFiles,
  useDraftUploads,
  useFileRejections,
} from "../../hooks/useUploads";
import Notice from "../common/Notice";
import TextButton from "../common/TextButton";

function DeletedFilesNotice({ draftId }) {
  const { count, dismiss } = useDeletedFiles(draftId);
  if (count === 0) return null;
  return (
    <Notice
      tone="caution"
      text={`This draft was deleted on your other device, with ${formatCount(count, "file")}. What you typed here is kept. Add the files again.`}
    >
      <TextButton label="Dismiss" color="caution" onPress={dismiss} />
    </Notice>
  );
}

function RejectedFilesNotice({ draftId }) {
  const messages = useFileRejections(draftId);
  if (messages.length === 0) return null;
  return (
    <Notice
      tone="caution"
      title={`${formatCount(messages.length, "file isn’t", "files aren’t")} included`}
      text={messages.join("\n")}
    />
  );
}

function ProgressNotice({ draftId, showsPending }) {
  const { uploads } = useDraftStores();
  const { isOnline } = useConnectivity();
  const { failedKeys, pendingCount } = useDraftUploads(draftId);

  if (failedKeys.length > 0) {
    return (
      <Notice
        tone="danger"
        text={`${formatCount(failedKeys.length, "file")} didn’t upload. Nothing is lost.`}
      >
        <TextButton
          label="Retry all"
          icon="refresh"
          color="danger"
          onPress={() => failedKeys.forEach(uploads.retry)}
        />
      </Notice>
    );
  }
  if (!showsPending || pendingCount === 0) return null;
  const files = formatCount(pendingCount, "file");
  return (
    <Notice
      tone="info"
      icon="cloud-upload-outline"
      text={
        isOnline
          ? `Uploading ${files}…`
          : `${files} will upload when you have a signal.`
      }
    />
  );
}

/** Names a draft's failed and deleted files. With `showsPending`, for a step that has no file field, also the pending and refused ones. */
function UploadSummary({ draftId, showsPending = false }) {
  return (
    <>
      <DeletedFilesNotice draftId={draftId} />
      {showsPending && <RejectedFilesNotice draftId={draftId} />}
      <ProgressNotice draftId={draftId} showsPending={showsPending} />
    </>
  );
}

export default UploadSummary;
