import { AccessibilityInfo, Keyboard } from "react-native";
import Toast from "react-native-toast-message";

import { describeError, reportError } from "./errors";

/** A short confirmation that shows over any screen and is read aloud. */
export function announce(text) {
  // The library avoids the keyboard only on iOS.
  Toast.show({
    text1: text,
    position: Keyboard.isVisible() ? "top" : "bottom",
  });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Reports `error` if it is unexpected, and tells the user what failed. */
export function announceFailure(error, operation) {
  reportError(error, operation);
  announce(describeError(error).message);
}
