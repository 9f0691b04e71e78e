import { StyleSheet, View } from "react-native";
import MapFrame from "../../components/map/MapFrame";
import { anchorOf, positionFrom } from "../../components/map/mapGeometry";
import MapPin from "../../components/map/MapPin";
import theme from "../../styles/theme";
import Basemap from "./Basemap";
import MapGestures from "./MapGestures";
import MapLegend from "./MapLegend";
import useDrawnCamera from "./useDrawnCamera";
import { viewportOf } from "./viewport";
import ZoomButtons from "./ZoomButtons";

function PlacedPin({ pin, x, y, onPress }) {
  const anchor = anchorOf(pin);
  const transform = [
    { translateX: x },
    { translateY: y },
    { translateX: `${-anchor.x * 100}%` },
    { translateY: `${-anchor.y * 100}%` },
  ];
  return (
    <View
      style={[
        styles.pin,
        pin.selected && styles.onTop,
        !onPress && styles.inert,
        { transform },
      ]}
    >
      <MapPin pin={pin} onPress={onPress} />
    </View>
  );
}

/** The Map interface (see MapboxMap), drawn with no token and no network. */
function DrawnMap({ pins = [], interactive = true, ...props }) {
  const { camera, size, controls, handleLayout } = useDrawnCamera(props);

  const handleTap = ({ x, y }) =>
    props.onPress?.(
      positionFrom(camera, x - size.width / 2, y - size.height / 2),
    );

  const renderMap = () => {
    const viewport = viewportOf(camera, size);
    const inView = pins
      .map((pin) => ({ pin, ...viewport.pointOf(pin) }))
      .filter((point) => viewport.shows(point, theme.size.target));
    const ground = (
      <View aria-hidden collapsable={false}>
        <Basemap viewport={viewport} circle={props.circle} pins={inView} />
      </View>
    );
    const placedPins = inView.map((placed) => (
      <PlacedPin
        key={placed.pin.id}
        {...placed}
        onPress={interactive ? props.onPinPress : undefined}
      />
    ));
    return interactive ? (
      <>
        <MapGestures controls={controls} onTap={handleTap} ground={ground}>
          {placedPins}
        </MapGestures>
        <ZoomButtons onZoom={controls.zoomBy} />
      </>
    ) : (
      <View style={[StyleSheet.absoluteFill, styles.inert]}>
        {ground}
        {placedPins}
      </View>
    );
  };

  return (
    <MapFrame
      interactive={interactive}
      label={props.accessibilityLabel}
      style={props.style}
      onLayout={handleLayout}
    >
      {camera && renderMap()}
      {camera && <MapLegend camera={camera} />}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  pin: { position: "absolute", top: 0, left: 0 },
  onTop: { zIndex: 1 },
  inert: { pointerEvents: "none", userSelect: "none" },
});

export default DrawnMap;
