import { Linking } from "react-native";
import { DOCUMENT_KINDS } from "@gablemark/domain";
import { useAdapters } from "../../context/AdaptersContext";
import useTask from "../../hooks/useTask";
import AppText from "../common/AppText";
import FillMeter from "../common/FillMeter";
import IconButton from "../common/IconButton";
import ListRow from "../common/ListRow";
import useUploadDisplay from "../../hooks/useUploadDisplay";

/** A private document that opens on a tap. In a form it has a `draftId`, its upload's state and a way to remove it. */
function DocumentRow({ document: { key, name, kind }, draftId, onRemove }) {
  const { mediaStore } = useAdapters();
  const upload = useUploadDisplay(draftId, key);
  const open = useTask(async () =>
    Linking.openURL(await mediaStore.getUrl(key)),
  );
  const failed = Boolean(upload?.retry);

  return (
    <ListRow
      icon={failed ? "alert-circle" : "document-text-outline"}
      iconColor={failed ? "danger" : "action"}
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
        <AppText variant="caption" color={failed ? "danger" : "muted"}>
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
