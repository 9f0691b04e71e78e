import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { explainFailure } from "./failures";

/** A short confirmation that shows over any screen and is read aloud. */
export function announce(text) {
  Toast.show({ text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

export const announceFailure = (error) =>
  announce(explainFailure(error).message);
