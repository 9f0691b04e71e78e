import PillButton from "../common/PillButton";
import { Row } from "../common/Stack";
import AttachmentStatus from "./AttachmentStatus";
import PermissionNotice from "./PermissionNotice";

/** In a sheet, leave the sheet open afterward: iOS can freeze if a modal unmounts while the picker is closing. */
function PhotoSources({ attacher }) {
  return (
    <AttachmentStatus attacher={attacher}>
      <PermissionNotice deniedSource={attacher.deniedSource} />
      <Row wrap>
        <PillButton
          label="Library"
          spokenLabel="Choose from library"
          icon="images-outline"
          kind="outline"
          grow
          onPress={() => attacher.addFrom("library")}
        />
        <PillButton
          label="Camera"
          spokenLabel="Use the camera"
          icon="camera-outline"
          kind="outline"
          grow
          onPress={() => attacher.addFrom("camera")}
        />
      </Row>
    </AttachmentStatus>
  );
}

export default PhotoSources;
