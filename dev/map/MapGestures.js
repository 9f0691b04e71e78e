import { useEffect, useEffectEvent, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";

const DRAG_SLOP = 4;
/** Wheel travel for one zoom level. A trackpad's pinch arrives as a fine wheel. */
const WHEEL_PER_LEVEL = { scroll: 240, pinch: 60 };

/** Drag, pinch and wheel over the ground and its pins; taps on the ground alone. */
function MapGestures({ controls, onTap, ground, children }) {
  const surface = useRef(null);
  const zoomBy = useEffectEvent(controls.zoomBy);

  useEffect(() => {
    if (Platform.OS !== "web") return undefined;
    const node = surface.current;
    const listening = new AbortController();
    const listen = (type, listener) =>
      node.addEventListener(type, listener, {
        capture: true,
        passive: false,
        signal: listening.signal,
      });
    let down;
    listen("wheel", (event) => {
      event.preventDefault();
      const { left, top } = node.getBoundingClientRect();
      const travel = WHEEL_PER_LEVEL[event.ctrlKey ? "pinch" : "scroll"];
      zoomBy(-event.deltaY / travel, event.clientX - left, event.clientY - top);
    });
    listen("pointerdown", (event) => {
      down = event;
    });
    // A pin follows a drag that began on it, so the browser would call it a click.
    listen("click", (event) => {
      const byMouse = event.detail > 0 && down?.pointerType === "mouse";
      if (byMouse && Math.hypot(event.x - down.x, event.y - down.y) > DRAG_SLOP)
        event.stopPropagation();
    });
    return () => listening.abort();
  }, []);

  const drag = Gesture.Pan()
    .withTestId("map-drag")
    .runOnJS(true)
    .minDistance(DRAG_SLOP)
    .averageTouches(true)
    .onStart(controls.hold)
    .onChange(({ changeX, changeY }) => controls.panBy(changeX, changeY))
    .onEnd(controls.release);
  const pinch = Gesture.Pinch()
    .withTestId("map-pinch")
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      controls.zoomBy(Math.log2(scaleChange), focalX, focalY),
    );
  const tap = Gesture.Tap().withTestId("map-tap").runOnJS(true).onStart(onTap);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <View ref={surface} style={styles.fill}>
        <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
          <View collapsable={false} style={styles.fill}>
            <GestureDetector gesture={tap}>{ground}</GestureDetector>
            {children}
          </View>
        </GestureDetector>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Unlike "hidden", "clip" won't scroll to a half-shown pin that takes focus.
  fill: { flex: 1, overflow: Platform.OS === "web" ? "clip" : "hidden" },
});

export default MapGestures;
