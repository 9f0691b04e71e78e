import { useEffect, useRef, useState } from "react";
import { Easing } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { clampZoom, positionFrom } from "../../components/map/mapGeometry";
import useMapFrame from "../../components/map/useMapFrame";
import theme from "../../styles/theme";

/** The atlas has only the United States, so the user stays near it. */
const nearCountry = ({ lat, lng, zoom }) => ({
  lat: Math.min(72, Math.max(15, lat)),
  lng: Math.min(-60, Math.max(-180, lng)),
  zoom,
});

function partway(from, to, share) {
  const along = (key) => to[key] + (from[key] - to[key]) * (1 - share);
  return { lat: along("lat"), lng: along("lng"), zoom: along("zoom") };
}

/** The drawn map's camera, and the ways in which a user moves it. */
export default function useDrawnCamera({ region, onRegionChange }) {
  const [moved, setMoved] = useState(null);
  // Several moves can come between two renders; this is always the last one.
  const latest = useRef(null);
  const frame = useRef(null);
  const held = useRef(false);
  const { size, opening, handleLayout, report } = useMapFrame({
    region,
    onRegionChange,
    moveCamera: glide,
  });
  const current = () => latest.current ?? opening;

  function jumpTo(camera) {
    latest.current = camera;
    setMoved(camera);
  }

  const settle = useDebouncedCallback((byUser) => {
    if (!held.current) report(current(), byUser);
  }, theme.motion.quick);

  function glide(to, duration) {
    const from = current();
    const started = Date.now();
    const step = () => {
      const share = duration
        ? Math.min(1, (Date.now() - started) / duration)
        : 1;
      jumpTo(partway(from, to, Easing.out(Easing.cubic)(share)));
      if (share < 1) frame.current = requestAnimationFrame(step);
      else settle(false);
    };
    cancelAnimationFrame(frame.current);
    settle.cancel();
    step();
  }

  useEffect(() => () => cancelAnimationFrame(frame.current), []);

  const steer = (change) => {
    cancelAnimationFrame(frame.current);
    jumpTo(nearCountry(change(current())));
    settle(true);
  };

  const controls = {
    panBy: (right, down) =>
      steer((from) => ({ ...from, ...positionFrom(from, -right, -down) })),
    /** Keeps the place under the point, by default the center, where it is. */
    zoomBy: (levels, x = size.width / 2, y = size.height / 2) =>
      steer((from) => {
        const [right, down] = [x - size.width / 2, y - size.height / 2];
        const zoom = clampZoom(from.zoom + levels);
        const focus = { ...positionFrom(from, right, down), zoom };
        return { ...positionFrom(focus, -right, -down), zoom };
      }),
    hold: () => {
      held.current = true;
    },
    release: () => {
      held.current = false;
      settle(true);
    },
  };

  return { camera: moved ?? opening, size, controls, handleLayout };
}
