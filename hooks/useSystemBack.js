import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from "@react-navigation/native";

/** iOS's swipe dispatches POP. Android's button dispatches GO_BACK with no `source`, unlike a screen's own `goBack`. */
const isSystemBack = ({ type, source }) =>
  type === "POP" || (type === "GO_BACK" && source === undefined);

/**
 * While `isEnabled`, iOS's swipe and Android's back button call `onBack` instead of leaving the screen.
 * A push or link that would close the screen calls `onExternalNavigation(resume)`, if that is given.
 */
export default function useSystemBack(isEnabled, onBack, onExternalNavigation) {
  const navigation = useNavigation();
  const route = useRoute();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    const resumeNavigation = () => navigation.dispatch(action);
    if (isSystemBack(action)) {
      onBack();
    } else if (onExternalNavigation && action.source === undefined) {
      if (!navigation.isFocused()) navigation.popTo(route.name, route.params);
      onExternalNavigation(resumeNavigation);
    } else {
      resumeNavigation();
    }
  });
}
