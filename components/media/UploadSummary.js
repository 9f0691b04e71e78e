import { formatCount } from "@gablemark/domain";
import { useConnectivity } from "../../context/ConnectivityContext";
import { useWork } from "../../context/WorkContext";
import { useDraftUploads } from "../../hooks/useUploads";
import Notice from "../common/Notice";
import TextButton from "../common/TextButton";

/** How many of a draft's files have failed to upload or, with `showsPending`, have yet to. */
function UploadSummary({ draftId, showsPending = false }) {
  const { uploads } = useWork();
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

export default UploadSummary;
