/**
 * Web Mercator arithmetic. A camera is `{ lat, lng, zoom }`, a size is
 * `{ width, height }` in points, and the world is a square of side 1.
 */

const TILE_POINTS = 512;
const EQUATOR_MILES = 24_901;
const RADIANS = Math.PI / 180;
/** The share of a view's shorter side that its region's circle takes up. */
const REGION_FILL = 0.9;
const RING_POINTS = 72;
const PIN_HALF_HEIGHT = 22;

export const MIN_ZOOM = 1.5;
export const MAX_ZOOM = 17;

export const clampZoom = (zoom) => Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));

export const worldPoints = (zoom) => TILE_POINTS * 2 ** zoom;

export const toWorld = ({ lat, lng }) => ({
  x: 0.5 + lng / 360,
  y: 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI),
});

export const milesPerPoint = ({ lat, zoom }) =>
  (EQUATOR_MILES * Math.cos(lat * RADIANS)) / worldPoints(zoom);

/** The position that lies so many points right of and below the camera's center. */
export function positionFrom(camera, right, down) {
  const { x, y } = toWorld(camera);
  const scale = worldPoints(camera.zoom);
  return {
    lat: Math.atan(Math.sinh((0.5 - y - down / scale) * 2 * Math.PI)) / RADIANS,
    lng: (x + right / scale - 0.5) * 360,
  };
}

const regionPoints = ({ width, height }) =>
  (Math.min(width, height) * REGION_FILL) / 2;

export function cameraFor({ lat, lng, radiusMiles }, size) {
  const milesAtZoomZero = milesPerPoint({ lat, zoom: 0 }) * regionPoints(size);
  return {
    lat,
    lng,
    zoom: clampZoom(Math.log2(milesAtZoomZero / radiusMiles)),
  };
}

/** The inverse of `cameraFor`, so handing a map its own region never moves it. */
export function regionOf(camera, size) {
  const northeast = positionFrom(camera, size.width / 2, -size.height / 2);
  const southwest = positionFrom(camera, -size.width / 2, size.height / 2);
  return {
    ...camera,
    radiusMiles: milesPerPoint(camera) * regionPoints(size),
    bounds: {
      north: northeast.lat,
      south: southwest.lat,
      east: northeast.lng,
      west: southwest.lng,
    },
  };
}

/**
 * The region that centers a pin at `position` above the bottom `coveredHeight` points
 * of `view`, which comes from `regionOf`. Null if the pin is clear of them already.
 */
export function findUncoveringRegion(view, position, coveredHeight) {
  const getOffsetFromTop = (lat) =>
    (toWorld({ lat, lng: 0 }).y -
      toWorld({ lat: view.bounds.north, lng: 0 }).y) *
    worldPoints(view.zoom);
  const clearHeight = getOffsetFromTop(view.bounds.south) - coveredHeight;
  const pinOffset = getOffsetFromTop(position.lat);
  if (pinOffset + PIN_HALF_HEIGHT <= clearHeight) return null;

  const center = positionFrom(view, 0, pinOffset - clearHeight / 2);
  const scale = milesPerPoint({ ...view, ...center }) / milesPerPoint(view);
  return { ...center, radiusMiles: view.radiusMiles * scale };
}

/** A circle on the globe as a closed ring of `[lng, lat]`. */
export function ringAround({ lat, lng, radiusMiles }) {
  const { sin, cos, asin, atan2, PI } = Math;
  const arc = (radiusMiles / EQUATOR_MILES) * 2 * PI;
  const from = lat * RADIANS;
  return Array.from({ length: RING_POINTS + 1 }, (_, index) => {
    const bearing = ((index % RING_POINTS) / RING_POINTS) * -2 * PI;
    const to = asin(sin(from) * cos(arc) + cos(from) * sin(arc) * cos(bearing));
    const east = atan2(
      sin(bearing) * sin(arc) * cos(from),
      cos(arc) - sin(from) * sin(to),
    );
    return [lng + east / RADIANS, to / RADIANS];
  });
}

/** The point of a pin, as shares of its size, that sits on its position. */
export const anchorOf = (pin) => ({
  x: 0.5,
  y: pin.label || pin.cluster ? 0.5 : 1,
});
