import {
  browserSessionPersistence,
  signInWithCustomToken,
} from "firebase/auth";
import { connect } from "../connect";
import { createBrowserCalendar } from "../standIns/browserCalendar";
import { createConnectivityWatcher } from "../standIns/browserConnectivity";
import BrowserDateTimePicker from "../standIns/BrowserDateTimePicker";
import { createBrowserDevice } from "../standIns/browserDevice";
import { createBrowserMediaStore } from "../standIns/browserMediaStore";
import { printInBrowser } from "../standIns/browserPdf";
import { createBrowserPushSender } from "../standIns/browserPushSender";
import { browserSecureStore } from "../standIns/browserSecureStore";
import { showBanner } from "./Banner";
import { rememberSignIns, restoreLastSignIn } from "./lastSignIn";

/** Reads a parameter meant for the dev entry, and hides it from the app. */
export function takeParam(name) {
  const url = new URL(location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  if (value) history.replaceState(history.state, "", url.href);
  return value;
}

/** Connects this tab. `?customToken=` signs it in first, and `?missingSettings=` shows that screen. Tests use both. */
export async function startTab(stack) {
  await restoreLastSignIn();
  const { origin, fileServer, session, sharedAdapters } = connect({
    stack,
    host: location.hostname,
    persistence: browserSessionPersistence,
  });
  const { auth } = sharedAdapters.firebase;
  rememberSignIns(auth);

  const customToken = takeParam("customToken");
  if (customToken) await signInWithCustomToken(auth, customToken);

  const adapters = {
    ...sharedAdapters,
    DateTimePicker: BrowserDateTimePicker,
    watchConnectivity: createConnectivityWatcher(origin),
    secureStore: browserSecureStore,
    calendar: createBrowserCalendar({
      showEvent: (texts) =>
        showBanner({ testID: "calendar-banner", icon: "calendar", ...texts }),
    }),
    mediaStore: createBrowserMediaStore(fileServer),
    pushSender: createBrowserPushSender({
      origin,
      tabStorage: sessionStorage,
      show: ({ title }, onPress) =>
        showBanner({
          testID: "push-banner",
          icon: "notifications",
          title,
          detail: "Gablemark · Tap to open",
          onPress,
        }),
    }),
    sharePdf: printInBrowser,
    device: createBrowserDevice({
      announce: (texts) =>
        showBanner({ testID: "copied-banner", icon: "copy", ...texts }),
    }),
  };
  const missingSettings = takeParam("missingSettings")?.split(",");
  return { adapters, session, missingSettings };
}
