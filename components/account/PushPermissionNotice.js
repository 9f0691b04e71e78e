import { Linking } from "react-native";
import { usePush } from "../../context/PushContext";
import Notice from "../common/Notice";
import TextButton from "../common/TextButton";

function PushPermissionNotice() {
  const { permission, requestPermission } = usePush();
  if (permission === "denied") {
    return (
      <Notice
        tone="caution"
        icon="notifications-off-outline"
        text="Push notifications for Gablemark are turned off in this phone’s settings."
      >
        <TextButton
          label="Open settings"
          color="caution"
          onPress={() => Linking.openSettings()}
        />
      </Notice>
    );
  }
  if (permission !== "undetermined") return null;
  return (
    <Notice
      icon="notifications-outline"
      text="Get these on this phone as they happen."
    >
      <TextButton label="Turn on push" onPress={requestPermission} />
    </Notice>
  );
}

export default PushPermissionNotice;
