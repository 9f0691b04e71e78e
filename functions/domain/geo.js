const EARTH_MILES = 3958.8;
const RADIANS = Math.PI / 180;
// Keeps a point exactly on the circle inside its box despite rounding.
const MARGIN_DEGREES = 1e-7;

export const WHOLE_WORLD = { south: -90, north: 90, west: -180, east: 180 };

export function milesBetween(from, to) {
  const halfChord =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_MILES * Math.asin(Math.min(1, Math.sqrt(halfChord)));
}

/** A box that holds the circle. Over a pole or the date line it spans every longitude. */
export function boxAround({ lat, lng, radiusMiles }) {
  const arc = radiusMiles / EARTH_MILES;
  const latSpan = arc / RADIANS + MARGIN_DEGREES;
  const lngSpan =
    Math.asin(Math.sin(arc) / Math.cos(lat * RADIANS)) / RADIANS +
    MARGIN_DEGREES;
  return {
    ...WHOLE_WORLD,
    south: lat - latSpan,
    north: lat + latSpan,
    ...(Math.abs(lng) + lngSpan <= 180 && {
      west: lng - lngSpan,
      east: lng + lngSpan,
    }),
  };
}
