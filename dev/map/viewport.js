import { geoIdentity, geoPath } from "d3-geo";
import { toWorld, worldPoints } from "../../components/map/mapGeometry";
import { overlaps } from "./atlas";

/** Shapes are cut this far outside the view, so that the cut never shows. */
const BLEED = 16;

/** Turns positions and the atlas's shapes into points and paths on screen. */
export function viewportOf(camera, { width, height }) {
  const scale = worldPoints(camera.zoom);
  const center = toWorld(camera);
  const extent = [
    [-BLEED, -BLEED],
    [width + BLEED, height + BLEED],
  ];
  const projection = geoIdentity()
    .scale(scale)
    .translate([width / 2 - center.x * scale, height / 2 - center.y * scale])
    .clipExtent(extent);
  const inView = extent.map(projection.invert);
  const path = geoPath(projection).digits(1);
  return {
    camera,
    width,
    height,
    pointOf(position) {
      const world = toWorld(position);
      const [x, y] = projection([world.x, world.y]);
      return { x, y };
    },
    shows: ({ x, y }, margin) =>
      x > -margin && x < width + margin && y > -margin && y < height + margin,
    pathOf: (shapes) =>
      path({
        type: "GeometryCollection",
        geometries: shapes.filter(({ bounds }) => overlaps(bounds, inView)),
      }) ?? "",
  };
}
