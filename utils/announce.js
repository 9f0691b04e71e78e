import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { describeError, reportError } from "./errors";

/** A short confirmation that shows over any screen and is read aloud. */
export function announce(text) {
  Toast.show({ text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Reports `error` if it is unexpected, and tells the user what failed. */
export function announceFailure(error, operation) {
  reportError(error, operation);
  announce(describeError(error).message);
}
