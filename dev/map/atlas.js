import { geoCentroid, geoContains, geoPath } from "d3-geo";
import { feature } from "topojson-client";
import topology from "us-atlas/counties-10m.json";
import { ringAround, toWorld } from "../../components/map/mapGeometry";
import cities from "./cities";
import { HIGHWAYS, NEIGHBORS, RIVERS } from "./sketches";

/** From far out, points nearer each other than this share of the world are one. */
const COARSE_STEP = 0.0003;
const LOUISIANA = "22";
const WITHOUT_COUNTIES = ["02", "11", "72"];
/** County codes from this one up are independent cities. */
const FIRST_CITY_CODE = 510;

let atlas;

function project([lng, lat]) {
  // The far Aleutians cross the date line; this keeps them beside Alaska.
  const { x, y } = toWorld({ lat, lng: lng > 0 ? lng - 360 : lng });
  return [x, y];
}

/** A geometry in world coordinates, with bounds to test against the view. */
const bounded = (type, coordinates) => ({
  type,
  coordinates,
  bounds: geoPath().bounds({ type, coordinates }),
});

const outlinesOf = ({ geometry: { type, coordinates } }) =>
  (type === "Polygon" ? [coordinates] : coordinates).map(([outer]) =>
    outer.map(project),
  );

function coarsen(ring) {
  const kept = [ring[0]];
  for (const [x, y] of ring) {
    const [lastX, lastY] = kept[kept.length - 1];
    if (Math.hypot(x - lastX, y - lastY) > COARSE_STEP) kept.push([x, y]);
  }
  return [...kept, ring[0]];
}

function cutCorners(line) {
  const cuts = line
    .slice(1)
    .flatMap((to, index) =>
      [0.25, 0.75].map((share) =>
        line[index].map((from, axis) => from + (to[axis] - from) * share),
      ),
    );
  return [line[0], ...cuts, line[line.length - 1]];
}

const traced = (flat) =>
  cutCorners(
    flat.flatMap((lat, index) =>
      index % 2 ? [] : [project([flat[index + 1], lat])],
    ),
  );

const sketched = (flat) =>
  bounded("LineString", cutCorners(cutCorners(traced(flat))));

/** An uneven patch around a city, standing in for its built-up area. */
function builtUpArea({ lat, lng, miles }) {
  const ring = ringAround({ lat, lng, radiusMiles: miles });
  const uneven = ring.map(([x, y], index) => {
    const angle = (index / (ring.length - 1)) * 2 * Math.PI;
    const reach = [3, 5, 8].reduce(
      (sum, lobes) =>
        sum + (0.3 / lobes) * Math.sin(lobes * (angle + lat * 97) + lng * 31),
      1,
    );
    return project([lng + (x - lng) * reach, lat + (y - lat) * reach]);
  });
  return bounded("Polygon", [uneven]);
}

function buildAtlas() {
  const states = feature(topology, topology.objects.states).features;
  const counties = feature(topology, topology.objects.counties).features;
  const stateOutlines = states.flatMap(outlinesOf);
  const asPolygon = (ring) => bounded("Polygon", [ring]);
  return {
    states: stateOutlines.map(asPolygon),
    coarseStates: stateOutlines
      .map(coarsen)
      .filter((ring) => ring.length > 4)
      .map(asPolygon),
    counties: counties.map((county) => ({
      ...bounded("MultiLineString", outlinesOf(county)),
      county,
    })),
    builtUp: cities.filter(({ miles }) => miles > 0).map(builtUpArea),
    neighbors: NEIGHBORS.map(traced).map(asPolygon),
    highways: HIGHWAYS.map(sketched),
    rivers: RIVERS.map(sketched),
    stateNames: states.map((state) => {
      const [lng, lat] = geoCentroid(state);
      return { id: state.id, name: state.properties.name, lat, lng };
    }),
  };
}

/** Every shape of the drawn map, built on first use. */
export function getAtlas() {
  atlas ??= buildAtlas();
  return atlas;
}

export const overlaps = ([[left, top], [right, bottom]], [from, to]) =>
  left <= to[0] && right >= from[0] && top <= to[1] && bottom >= from[1];

/** Such as "Franklin County, Ohio", or null outside the country. */
export function countyAt({ lat, lng }) {
  const { counties, stateNames } = getAtlas();
  const point = project([lng, lat]);
  const spot = [point, point];
  const found = counties.find(
    ({ bounds, county }) =>
      overlaps(bounds, spot) && geoContains(county, [lng, lat]),
  );
  if (!found) return null;
  const { id, properties } = found.county;
  const state = stateNames.find((each) => id.startsWith(each.id));
  const isCounty =
    !WITHOUT_COUNTIES.includes(state.id) &&
    Number(id.slice(2)) < FIRST_CITY_CODE;
  const kind = state.id === LOUISIANA ? " Parish" : " County";
  return `${properties.name}${isCounty ? kind : ""}, ${state.name}`;
}
