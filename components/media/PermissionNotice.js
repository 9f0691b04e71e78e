import { Linking } from "react-native";
import Notice from "../common/Notice";
import TextButton from "../common/TextButton";

const MESSAGES = {
  camera:
    "Gablemark isn’t allowed to use the camera. Allow it in Settings, or choose photos you already have.",
  library:
    "Gablemark isn’t allowed to see your photos. Allow it in Settings, or use the camera.",
};

/** `deniedSource` is "camera", "library" or null. */
function PermissionNotice({ deniedSource }) {
  return (
    <Notice tone="caution" text={MESSAGES[deniedSource]}>
      <TextButton
        label="Open settings"
        color="caution"
        onPress={() => Linking.openSettings()}
      />
    </Notice>
  );
}

export default PermissionNotice;
