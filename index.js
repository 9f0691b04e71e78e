import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { initializeApp } from "firebase/app";
// eslint-disable-next-line import/named -- only the package's React Native build exports it
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import App from "./App";
import SystemDateTimePicker from "./components/fields/SystemDateTimePicker";
import MapboxMap, { configureMapbox } from "./components/map/MapboxMap";
import { createBackend } from "./services/BackendService";
import calendar from "./services/CalendarService";
import { watchConnectivity } from "./services/ConnectivityService";
import device from "./services/DeviceService";
import {
  createServerErrorReporter,
  reportUncaughtErrors,
} from "./services/ErrorReportService";
import sharePdf from "./services/PdfService";
import flattenImage from "./services/flattenImage";
import secureStore from "./services/SecureStoreService";

// Expo inlines a setting only where its name is written out in full.
const settings = {
  FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
  TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
};

const missingSettings = Object.keys(settings)
  .filter((name) => !settings[name])
  .map((name) => `EXPO_PUBLIC_${name}`);

function createAdapters() {
  const app = initializeApp({
    apiKey: settings.FIREBASE_API_KEY,
    projectId: settings.FIREBASE_PROJECT_ID,
    appId: settings.FIREBASE_APP_ID,
  });
  configureMapbox(settings.MAPBOX_TOKEN);
  const firebase = {
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(AsyncStorage),
    }),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
  const appVersion = Constants.expoConfig.version;
  return {
    firebase,
    appVersion,
    errorReporter: createServerErrorReporter({
      backend: createBackend(firebase),
      appVersion,
    }),
    DateTimePicker: SystemDateTimePicker,
    MapView: MapboxMap,
    sharePdf,
    device: { ...device, flattenImage },
    calendar,
    secureStore,
    watchConnectivity,
    links: {
      supportEmail: settings.SUPPORT_EMAIL,
      privacyUrl: settings.PRIVACY_URL,
      termsUrl: settings.TERMS_URL,
    },
    // The operator's own go here. See docs/media-and-push.md.
    mediaStore: null,
    pushSender: null,
  };
}

const adapters = missingSettings.length === 0 ? createAdapters() : null;
if (adapters) reportUncaughtErrors(adapters.errorReporter);

registerRootComponent(function Gablemark() {
  return <App adapters={adapters} missingSettings={missingSettings} />;
});
