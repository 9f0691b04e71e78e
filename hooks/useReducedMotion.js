import { useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";

// Reading the setting is asynchronous. Sharing the last value lets a sheet start at rest.
let isMotionReduced = false;

function subscribeToSetting(onChange) {
  function storeSetting(isEnabled) {
    isMotionReduced = Boolean(isEnabled);
    onChange();
  }
  AccessibilityInfo.isReduceMotionEnabled().then(storeSetting);
  const subscription = AccessibilityInfo.addEventListener(
    "reduceMotionChanged",
    storeSetting,
  );
  return () => subscription.remove();
}

export default function useReducedMotion() {
  return useSyncExternalStore(subscribeToSetting, () => isMotionReduced);
}
