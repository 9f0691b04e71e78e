import { useEffect, useEffectEvent, useState } from "react";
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
    let current = true;
    AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (current) move(target.camera, reduced ? 0 : theme.motion.slow);
    });
    return () => {
      current = false;
    };
  }, [target]);

  const report = (camera, byUser, within = size) =>
    onRegionChange?.({ ...regionOf(camera, within), byUser });

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A screen hidden behind another is laid out with no size.
    if (!layout.width || !layout.height) return;
    setSize({ width: layout.width, height: layout.height });
    if (opening) return;
    const camera = cameraFor(region, layout);
    setOpening(camera);
    setTarget({ regionKey });
    report(camera, false, layout);
  };

  return { size, opening, handleLayout, report };
}
