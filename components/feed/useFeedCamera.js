import { useState } from "react";

/**
 * The feed map's camera. It moves to the search `circle` when that or `resetKey` changes.
 * Without a circle it follows `center`, which can arrive late, until the user moves the map.
 */
export default function useFeedCamera({ circle, center, resetKey }) {
  const [region, setRegion] = useState(circle);
  const [view, setView] = useState(null);
  const [hasMoved, setHasMoved] = useState(false);
  const circleKey = JSON.stringify(circle);
  const [previous, setPrevious] = useState({ circleKey, resetKey });
  const [searchedCircleKey, setSearchedCircleKey] = useState(null);

  // A new `moveId` makes the map return to a region that it was sent to before.
  const moveTo = (target) =>
    setRegion({ ...target, moveId: (region?.moveId ?? 0) + 1 });

  if (circleKey !== previous.circleKey || resetKey !== previous.resetKey) {
    setPrevious({ circleKey, resetKey });
    setSearchedCircleKey(null);
    setHasMoved(false);
    if (circle && circleKey !== searchedCircleKey) moveTo(circle);
  }

  function handleRegionChange(nextView) {
    setView(nextView);
    if (!nextView.byUser) return;
    setHasMoved(true);
    setRegion((current) => current ?? center);
  }

  /** Records that `searchedCircle` came from the current view, so the camera stays put. */
  function markSearched(searchedCircle) {
    setSearchedCircleKey(JSON.stringify(searchedCircle));
    setHasMoved(false);
  }

  return {
    region: region ?? center,
    view,
    hasMoved,
    moveTo,
    handleRegionChange,
    markSearched,
  };
}
