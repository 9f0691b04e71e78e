import { useNavigation, usePreventRemove } from "@react-navigation/native";

/** iOS's swipe dispatches POP. Android's button dispatches GO_BACK with no `source`, unlike a screen's own `goBack`. */
const isSystemBack = ({ type, source }) =>
  type === "POP" || (type === "GO_BACK" && source === undefined);

/** While `isEnabled`, iOS's swipe and Android's back button call `onBack` instead of leaving the screen. */
export default function useSystemBack(isEnabled, onBack) {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (isSystemBack(action)) onBack();
    else navigation.dispatch(action);
  });
}
