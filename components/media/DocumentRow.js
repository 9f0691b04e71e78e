import { DOCUMENT_KINDS } from "@gablemark/domain";
import useOpenDocument from "../../hooks/useOpenDocument";
import useUploadDisplay from "../../hooks/useUploadDisplay";
import AppText from "../common/AppText";
import FillMeter from "../common/FillMeter";
import IconButton from "../common/IconButton";
import ListRow from "../common/ListRow";

/** A private document that opens on a tap. In a form it has a `draftId`, its upload's state and a way to remove it. */
function DocumentRow({ document: { key, name, kind }, draftId, onRemove }) {
  const upload = useUploadDisplay(draftId, key);
  const open = useOpenDocument(key);
  const hasFailed = Boolean(upload?.retry);

  return (
    <ListRow
      icon={hasFailed ? "alert-circle" : "document-text-outline"}
      iconColor={hasFailed ? "danger" : "action"}
      title={name}
      subtitle={DOCUMENT_KINDS[kind]?.label}
      onPress={upload ? upload.retry : open.run}
      control={
        onRemove && (
          <IconButton
            icon="trash-outline"
            label={`Remove ${name}`}
            color="muted"
            onPress={onRemove}
          />
        )
      }
    >
      {upload?.text && (
        <AppText variant="caption" color={hasFailed ? "danger" : "muted"}>
          {upload.text}
        </AppText>
      )}
      {upload && !upload.text && (
        <FillMeter label={`Uploading ${name}`} share={upload.progress} />
      )}
      {open.error && (
        <AppText role="alert" variant="caption" color="danger">
          This didn’t open. Tap to try again.
        </AppText>
      )}
    </ListRow>
  );
}

export default DocumentRow;
