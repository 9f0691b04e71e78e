import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

/** The header's arrow and Android's button dispatch GO_BACK, and iOS's swipe dispatches POP. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/**
 * While `isEnabled`, going back from this screen calls `onBack` instead. Other ways of
 * leaving, such as `popTo` and `replace`, pass. Returns a function that does go back.
 */
export default function useBackInterceptor(isEnabled, onBack) {
  const navigation = useNavigation();
  const isLeaving = useRef(false);

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    const shouldIntercept =
      BACK_ACTION_TYPES.includes(action.type) && !isLeaving.current;
    isLeaving.current = false;
    if (shouldIntercept) onBack();
    else navigation.dispatch(action);
  });

  return function leaveScreen() {
    isLeaving.current = isEnabled;
    navigation.goBack();
  };
}
