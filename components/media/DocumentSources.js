import { StyleSheet } from "react-native";
import PillButton from "../common/PillButton";
import { Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import AttachmentStatus from "./AttachmentStatus";
import PermissionNotice from "./PermissionNotice";

/** `details` are stored with each document that is picked. `children` go above the buttons. */
function DocumentSources({
  attacher,
  details,
  label = "Attach a document",
  children,
}) {
  return (
    <AttachmentStatus attacher={attacher}>
      {children}
      <PermissionNotice deniedSource={attacher.deniedSource} />
      <PillButton
        label={label}
        icon="attach"
        kind="outline"
        onPress={() => attacher.addFrom("files", details)}
      />
      <Row gap="lg" wrap style={styles.photoSources}>
        <TextButton
          label="Photograph it"
          icon="camera-outline"
          onPress={() => attacher.addFrom("camera", details)}
        />
        <TextButton
          label="From Photos"
          icon="images-outline"
          onPress={() => attacher.addFrom("library", details)}
        />
      </Row>
    </AttachmentStatus>
  );
}

const styles = StyleSheet.create({
  photoSources: { justifyContent: "space-evenly" },
});

export default DocumentSources;
