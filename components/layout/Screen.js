import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { Platform, RefreshControl, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useTask from "../../hooks/useTask";
import theme from "../../styles/theme";
import FormScrollView from "./FormScrollView";
import Page from "./Page";
import ScreenFrame from "./ScreenFrame";

/** The room to leave under a screen's content for the home bar or a floating button. */
export function useBottomRoom({ home, footer, floating }) {
  const { bottom } = useSafeAreaInsets();
  return (
    (home || footer ? 0 : bottom) +
    (floating ? theme.size.thumb : 0) +
    theme.space.sm
  );
}

/** A scrolling screen. A new `scrollKey` starts it at the top again; `onRefresh` is for content that isn't live. */
function Screen({ lead, scrollKey, scrollRef, onRefresh, children, ...frame }) {
  const paddingBottom = useBottomRoom(frame);
  const refresh = useTask(onRefresh, "refreshScreen");
  const defaultScrollRef = useRef(null);
  const scrollViewRef = scrollRef ?? defaultScrollRef;
  useScrollToTop(scrollViewRef);
  return (
    <ScreenFrame {...frame}>
      <FormScrollView
        key={scrollKey}
        ref={scrollViewRef}
        tabIndex={0}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={refresh.busy}
              tintColor={theme.color.onInk}
              style={styles.refreshControl}
              onRefresh={refresh.run}
            />
          )
        }
        contentContainerStyle={{ paddingBottom }}
      >
        <Page lead={lead}>{children}</Page>
      </FormScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // iOS draws the spinner under the content, where Page's ink backdrop would hide it.
  refreshControl: Platform.select({ ios: { zIndex: 1 } }),
});

export default Screen;
