import { ActivityIndicator } from "react-native";
import { formatCount } from "@gablemark/domain";
import { useAdapters } from "../../context/AdaptersContext";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import Notice from "../common/Notice";
import { Row } from "../common/Stack";

function describeProgress({ isPicking, preparingCount, noun }) {
  if (preparingCount > 0)
    return `Preparing ${formatCount(preparingCount, "file")}…`;
  return isPicking ? `Loading your ${noun}…` : null;
}

/** Wraps the buttons that add files: says what was refused, and stands in while they can't be used. */
function AttachmentStatus({ attacher, children }) {
  const progress = describeProgress(attacher);
  const { mediaStore } = useAdapters();
  if (!mediaStore) {
    return (
      <Notice
        tone="caution"
        text="This build of Gablemark has no file storage, so photos and documents can’t be added. Contact support."
      />
    );
  }
  return (
    <>
      <Notice tone="danger" text={attacher.errorMessages.join("\n")} />
      {progress ? (
        <Row role="status" style={{ minHeight: theme.size.button }}>
          <ActivityIndicator aria-hidden color={theme.color.action} />
          <AppText>{progress}</AppText>
        </Row>
      ) : (
        children
      )}
    </>
  );
}

export default AttachmentStatus;
