import {
  Camera,
  FillLayer,
  LineLayer,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  StyleURL,
} from "@rnmapbox/maps";
import { useMemo, useRef } from "react";
import { StyleSheet } from "react-native";
import theme from "../../styles/theme";
import MapFrame from "./MapFrame";
import { anchorOf, MAX_ZOOM, MIN_ZOOM, ringAround } from "./mapGeometry";
import MapPin from "./MapPin";
import useMapFrame from "./useMapFrame";

const CIRCLE_FILL = { fillColor: theme.color.action, fillOpacity: 0.08 };
const CIRCLE_EDGE = {
  lineColor: theme.color.action,
  lineWidth: theme.space.hair,
};
/** How far from where it was sent, in degrees and zoom, a camera may come to rest. */
const CAMERA_TOLERANCE = { lat: 1e-5, lng: 1e-5, zoom: 0.01 };

const toCameraStop = ({ lat, lng, zoom }) => ({
  centerCoordinate: [lng, lat],
  zoomLevel: zoom,
});
const toPosition = ([lng, lat]) => ({ lat, lng });

export async function configureMapbox(accessToken) {
  // Android opens a map to reach the telemetry switch, so the token goes first.
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

/**
 * The Map interface, on Mapbox.
 *
 * - `region` `{ lat, lng, radiusMiles }` is the circle to fit in view. The
 *   camera moves when its values change, and is the user's in between.
 *   A new `region.moveId` moves the camera even if the other values are equal.
 * - `pins` are `{ id, lat, lng, accessibilityLabel, label?, selected?, cluster? }`.
 * - `circle`, shaped like a region, is outlined.
 * - `interactive={false}` makes a still picture that lets the page scroll.
 * - `onPress({ lat, lng })` and `onPinPress(pin)` report taps.
 * - `onRegionChange({ lat, lng, radiusMiles, zoom, bounds, byUser })` follows
 *   each change of size and the end of every movement.
 */
function MapboxMap({
  region,
  pins = [],
  circle,
  interactive = true,
  onPress,
  onPinPress,
  onRegionChange,
  accessibilityLabel,
  style,
}) {
  const cameraRef = useRef(null);
  const idleCamera = useRef(null);
  const expectedCamera = useRef(null);
  const { opening, handleLayout, report } = useMapFrame({
    region,
    onRegionChange,
    moveCamera: (camera, animationDuration) => {
      expectedCamera.current = camera;
      // Through the ref, because the native side ignores a prop that repeats its last value.
      cameraRef.current.setCamera({
        ...toCameraStop(camera),
        animationMode: "easeTo",
        animationDuration,
      });
    },
  });
  const openingStop = useMemo(
    () => opening && toCameraStop(opening),
    [opening],
  );
  const handlePinPress = interactive ? onPinPress : undefined;

  // Mapbox's own gesture flag is off again by the time a fling ends, so a move
  // is the user's when the camera rests somewhere that we didn't send it.
  const handleIdle = ({ properties: { center, zoom } }) => {
    const camera = { ...toPosition(center), zoom };
    const differsFrom = (other) =>
      Object.keys(CAMERA_TOLERANCE).some(
        (key) => Math.abs(camera[key] - other[key]) > CAMERA_TOLERANCE[key],
      );
    // The map also falls idle after loading tiles.
    if (!differsFrom(idleCamera.current ?? opening)) return;
    const byUser = differsFrom(expectedCamera.current ?? opening);
    idleCamera.current = camera;
    expectedCamera.current = camera;
    report(camera, byUser);
  };

  const handlePress = ({ geometry }) => {
    if (interactive) onPress?.(toPosition(geometry.coordinates));
  };

  return (
    <MapFrame
      interactive={interactive}
      label={accessibilityLabel}
      style={style}
      onLayout={handleLayout}
    >
      {opening && (
        <MapView
          style={StyleSheet.absoluteFill}
          styleURL={StyleURL.Street}
          // Android's default SurfaceView ignores rounded corners and draws over sheets.
          surfaceView={false}
          projection="mercator"
          scrollEnabled={interactive}
          zoomEnabled={interactive}
          requestDisallowInterceptTouchEvent={interactive}
          rotateEnabled={false}
          pitchEnabled={false}
          scaleBarEnabled={false}
          attributionEnabled
          logoEnabled
          onPress={handlePress}
          onMapIdle={handleIdle}
        >
          <Camera
            ref={cameraRef}
            defaultSettings={openingStop}
            minZoomLevel={MIN_ZOOM}
            maxZoomLevel={MAX_ZOOM}
          />
          {circle && (
            <ShapeSource
              id="circle"
              shape={{ type: "Polygon", coordinates: [ringAround(circle)] }}
            >
              <FillLayer id="circle-fill" style={CIRCLE_FILL} />
              <LineLayer id="circle-edge" style={CIRCLE_EDGE} />
            </ShapeSource>
          )}
          {pins.map((pin) => (
            <MarkerView
              key={pin.id}
              coordinate={[pin.lng, pin.lat]}
              anchor={anchorOf(pin)}
              isSelected={pin.selected}
              pointerEvents={handlePinPress ? "auto" : "none"}
              allowOverlap
            >
              <MapPin pin={pin} onPress={handlePinPress} />
            </MarkerView>
          ))}
        </MapView>
      )}
    </MapFrame>
  );
}

export default MapboxMap;
