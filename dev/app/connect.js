import Constants from "expo-constants";
import { initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";
import DrawnMap from "../map/DrawnMap";
import { originOf } from "../stacks";
import { createDemoSession } from "./demoSession";
import { createFileServer } from "./standIns/fileServer";

const links = {
  supportEmail: "support@example.com",
  privacyUrl: "https://example.com/privacy",
  termsUrl: "https://example.com/terms",
};

/** Connects to a stack, and makes the adapters that phones and browsers share. */
export function connect({ stack, host, persistence }) {
  const { projectId, ports } = stack;
  const app = initializeApp({ projectId, apiKey: "demo" });
  const auth = initializeAuth(app, { persistence });
  const firebase = {
    auth,
    db: getFirestore(app),
    functions: getFunctions(app),
  };
  connectAuthEmulator(auth, originOf(stack, "auth", host), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);

  const origin = originOf(stack, "standIns", host);
  const getIdToken = () => auth.currentUser?.getIdToken();
  return {
    origin,
    fileServer: createFileServer({ origin, getIdToken }),
    session: createDemoSession(firebase, origin),
    sharedAdapters: {
      firebase,
      MapView: DrawnMap,
      links,
      appVersion: Constants.expoConfig.version,
      errorReporter: (error, operation) =>
        console.error(`Unexpected error in ${operation}`, error),
    },
  };
}
