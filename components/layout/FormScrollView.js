import { createContext, useContext, useImperativeHandle, useRef } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import theme from "../../styles/theme";
import { FocusOrder } from "../fields/FocusOrder";

const ScrollRefContext = createContext(null);

/** A tap reaches a control while the keyboard is open, and a drag closes the keyboard. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: "handled",
  onScrollBeginDrag: () => Keyboard.dismiss(),
};

/** Scrolls its children into view whenever they resize, but never the field above them out of view. */
export function ScrollIntoView({ children }) {
  const scrollRef = useContext(ScrollRefContext);
  const viewRef = useRef(null);

  function handleLayout() {
    const viewport = scrollRef.current.getNativeScrollRef();
    const viewportRect = viewport.getBoundingClientRect();
    const rect = viewRef.current.getBoundingClientRect();
    const distance = Math.min(
      rect.bottom + theme.space.sm - viewportRect.bottom,
      rect.top - theme.size.tile - viewportRect.top,
    );
    if (distance > 0)
      scrollRef.current.scrollTo({ y: viewport.scrollTop + distance });
  }

  return (
    <View ref={viewRef} onLayout={handleLayout}>
      {children}
    </View>
  );
}

/** The scroll view of every screen and sheet that can hold inputs. */
function FormScrollView({ ref, children, ...props }) {
  const scrollRef = useRef(null);
  useImperativeHandle(ref, () => scrollRef.current, []);
  return (
    <ScrollView ref={scrollRef} {...KEYBOARD_SCROLL_PROPS} {...props}>
      <ScrollRefContext value={scrollRef}>
        <FocusOrder>{children}</FocusOrder>
      </ScrollRefContext>
    </ScrollView>
  );
}

export default FormScrollView;
