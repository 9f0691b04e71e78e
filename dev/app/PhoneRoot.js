import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
// eslint-disable-next-line import/named -- only the package's React Native build exports it
import { getReactNativePersistence } from "firebase/auth";
import App from "../../App";
import SystemDateTimePicker from "../../components/fields/SystemDateTimePicker";
import calendar from "../../services/CalendarService";
import { watchConnectivity } from "../../services/ConnectivityService";
import device from "../../services/DeviceService";
import sharePdf from "../../services/PdfService";
import secureStore from "../../services/SecureStoreService";
import { DEV_STACK } from "../stacks";
import { connect } from "./connect";
import PanelDrawer from "./panel/PanelDrawer";
import { createPhoneMediaStore } from "./standIns/phoneMediaStore";
import { createPhonePushSender } from "./standIns/phonePushSender";

const { origin, fileServer, session, sharedAdapters } = connect({
  stack: DEV_STACK,
  // The computer that served the bundle also runs the emulators.
  host: Constants.expoConfig.hostUri.split(":")[0],
  persistence: getReactNativePersistence(AsyncStorage),
});

const adapters = {
  ...sharedAdapters,
  DateTimePicker: SystemDateTimePicker,
  mediaStore: createPhoneMediaStore(fileServer),
  pushSender: createPhonePushSender({ origin }),
  sharePdf,
  // Expo Go lacks the native module that puts a transparent image on white.
  device: { ...device, flattenImage: async (uri) => uri },
  calendar,
  secureStore,
  watchConnectivity,
};

function PhoneRoot() {
  return (
    <>
      <App adapters={adapters} />
      <PanelDrawer session={session} />
    </>
  );
}

export default PhoneRoot;
