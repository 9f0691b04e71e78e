import { useEffect, useState } from "react";
import { Animated, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import theme from "../../styles/theme";
import Photo from "./Photo";

export const CLOSE_UP = 2.5;
const CLOSEST = 5;
const SWIPE = theme.space.huge;

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

/** Pinch or double-tap to zoom and drag to look around. At full view, a drag turns the page instead. */
function ZoomablePhoto({ photoKey, label, zoom, onZoom, onTurn }) {
  const { width, height } = useWindowDimensions();
  const [scale] = useState(() => new Animated.Value(zoom));
  const [shift] = useState(() => new Animated.ValueXY());
  const [dragged, setDragged] = useState({ x: 0, y: 0 });

  const within = (offset, extent) =>
    clamp(offset, (-extent * (zoom - 1)) / 2, (extent * (zoom - 1)) / 2);
  const x = within(dragged.x, width);
  const y = within(dragged.y, height);

  useEffect(() => {
    scale.setValue(zoom);
    shift.setValue({ x, y });
  }, [scale, shift, zoom, x, y, dragged]);

  const pinched = (event) => clamp(zoom * event.scale, 1, CLOSEST);
  const moved = (event) => ({
    x: x + event.translationX,
    y: zoom > 1 ? y + event.translationY : 0,
  });

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onUpdate((event) => scale.setValue(pinched(event)))
      .onEnd((event) => onZoom(pinched(event))),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onUpdate((event) => shift.setValue(moved(event)))
      .onEnd((event) => {
        setDragged(moved(event));
        if (zoom === 1 && Math.abs(event.translationX) > SWIPE)
          onTurn(event.translationX < 0 ? 1 : -1);
      }),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(theme.space.lg)
      .onEnd(() => onZoom(zoom > 1 ? 1 : CLOSE_UP)),
  );

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={styles.stage}>
        <Animated.View
          style={[
            styles.fill,
            { transform: [...shift.getTranslateTransform(), { scale }] },
          ]}
        >
          <Photo
            photoKey={photoKey}
            fit="contain"
            style={StyleSheet.absoluteFill}
          />
          <Photo
            photoKey={photoKey}
            full
            fit="contain"
            label={label}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  fill: { flex: 1 },
});

export default ZoomablePhoto;
