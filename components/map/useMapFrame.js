import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import theme from "../../styles/theme";
import { cameraFor, regionOf } from "./mapGeometry";

/**
 * What every Map does with `region` and `onRegionChange`. Once laid out, it
 * gives the size and the opening camera. When the region's values change it
 * calls `moveCamera(camera, duration)`; the map calls `report` on coming to rest.
 */
export default function useMapFrame({ region, onRegionChange, moveCamera }) {
  const [size, setSize] = useState(null);
  const [opening, setOpening] = useState(null);
  const [target, setTarget] = useState(null);
  const reportedCamera = useRef(null);
  const regionKey = [
    region.lat,
    region.lng,
    region.radiusMiles,
    region.moveId,
  ].join();

  if (target && target.regionKey !== regionKey) {
    setTarget({ regionKey, camera: cameraFor(region, size) });
  }

  const move = useEffectEvent(moveCamera);
  useEffect(() => {
    if (!target?.camera) return undefined;
    let isCurrent = true;
    AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (isCurrent) move(target.camera, reduced ? 0 : theme.motion.slow);
    });
    return () => {
      isCurrent = false;
    };
  }, [target]);

  function report(camera, byUser, mapSize = size) {
    reportedCamera.current = camera;
    onRegionChange?.({ ...regionOf(camera, mapSize), byUser });
  }

  function handleLayout({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    // A screen hidden behind another is laid out with no size.
    if (!width || !height) return;
    if (width === size?.width && height === size.height) return;
    setSize({ width, height });
    const camera = reportedCamera.current ?? cameraFor(region, layout);
    if (!opening) {
      setOpening(camera);
      setTarget({ regionKey });
    }
    report(camera, false, layout);
  }

  return { size, opening, handleLayout, report };
}
