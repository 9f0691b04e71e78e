import { Linking } from "react-native";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import { Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import AttachmentStatus from "./AttachmentStatus";

const DENIED = {
  camera:
    "Gablemark isn’t allowed to use the camera. Allow it in Settings, or choose photos you already have.",
  library:
    "Gablemark isn’t allowed to see your photos. Allow it in Settings, or use the camera.",
};

/** `details` travel with each photo that is picked. */
function PhotoSources({ attacher, details, onDone }) {
  const addFrom = (source) => attacher.addFrom(source, details).then(onDone);
  return (
    <AttachmentStatus attacher={attacher}>
      <Notice tone="caution" text={DENIED[attacher.denied]}>
        <TextButton
          label="Open settings"
          color="caution"
          onPress={() => Linking.openSettings()}
        />
      </Notice>
      <Row wrap>
        <PillButton
          label="Library"
          spokenLabel="Choose from library"
          icon="images-outline"
          kind="outline"
          grow
          onPress={() => addFrom("library")}
        />
        <PillButton
          label="Camera"
          spokenLabel="Use the camera"
          icon="camera-outline"
          kind="outline"
          grow
          onPress={() => addFrom("camera")}
        />
      </Row>
    </AttachmentStatus>
  );
}

export default PhotoSources;
