import { G, Path } from "react-native-svg";
import { regionOf } from "../../components/map/mapGeometry";
import palette from "./palette";

/** A survey section, one mile square in the Midwest, in degrees. */
const SECTION = { lat: 1 / 69, lng: 1 / 53 };
const FROM_ZOOM = { sections: 9, parcels: 10.6, blocks: 11.2 };

function indexesBetween(from, to, step) {
  const first = Math.floor(from / step);
  return Array.from(
    { length: Math.ceil(to / step) - first + 1 },
    (_, index) => first + index,
  );
}

/** The columns and rows in view when each section is cut in `parts` both ways. */
function gridOf(viewport, parts) {
  const { camera, pointOf } = viewport;
  const { north, south, east, west } = regionOf(camera, viewport).bounds;
  const [lngStep, latStep] = [SECTION.lng / parts, SECTION.lat / parts];
  return {
    columns: indexesBetween(west, east, lngStep).map((index) => ({
      index,
      at: pointOf({ ...camera, lng: index * lngStep }).x.toFixed(1),
    })),
    rows: indexesBetween(south, north, latStep).map((index) => ({
      index,
      at: pointOf({ ...camera, lat: index * latStep }).y.toFixed(1),
    })),
  };
}

function linesOf(viewport, parts) {
  const { columns, rows } = gridOf(viewport, parts);
  return [
    ...columns.map(({ at }) => `M${at} 0V${viewport.height}`),
    ...rows.map(({ at }) => `M0 ${at}H${viewport.width}`),
  ].join("");
}

/** Draws each quarter-mile parcel, with a number in 0..1 that is always its own. */
function parcelsOf(viewport, draw) {
  const { columns, rows } = gridOf(viewport, 4);
  return columns
    .slice(1)
    .flatMap((right, column) =>
      rows.slice(1).map((top, row) => {
        const lot =
          Math.abs(Math.sin(right.index * 12.99 + top.index * 78.23) * 43758) %
          1;
        return draw(
          lot,
          +columns[column].at,
          +top.at,
          +right.at,
          +rows[row].at,
        );
      }),
    )
    .join("");
}

const tinted = (lot, left, top, right, bottom) =>
  lot < 0.16 ? `M${left} ${top}H${right}V${bottom}H${left}Z` : "";

function blocks(lot, left, top, right, bottom) {
  if (lot < 0.16) return "";
  const [across, down] =
    lot < 0.58 ? [[1 / 3, 2 / 3], [0.5]] : [[0.5], [1 / 3, 2 / 3]];
  return [
    ...across.map(
      (share) => `M${left + (right - left) * share} ${top}V${bottom}`,
    ),
    ...down.map((share) => `M${left} ${top + (bottom - top) * share}H${right}`),
  ].join("");
}

/** Section lines and their subdivisions, which give a close view scale and grip. */
function SectionGrid({ viewport }) {
  const { zoom } = viewport.camera;
  const fadeIn = (layer) => Math.min(1, (zoom - FROM_ZOOM[layer]) * 1.5);
  if (fadeIn("sections") <= 0) return null;
  const weight = 1.5 ** (zoom - FROM_ZOOM.sections) * 0.9;
  const sections = linesOf(viewport, 1);
  return (
    <G fill="none" opacity={fadeIn("sections")}>
      {fadeIn("parcels") > 0 && (
        <G opacity={fadeIn("parcels")}>
          <Path
            d={parcelsOf(viewport, tinted)}
            fill={palette.parcel}
            fillOpacity={0.16}
          />
          <Path
            d={sections}
            stroke={palette.gridEdge}
            strokeWidth={weight + 2}
          />
          <Path
            d={linesOf(viewport, 4)}
            stroke={palette.grid}
            strokeWidth={weight * 0.55}
          />
        </G>
      )}
      {fadeIn("blocks") > 0 && (
        <Path
          d={parcelsOf(viewport, blocks)}
          stroke={palette.grid}
          strokeWidth={weight * 0.35}
          opacity={fadeIn("blocks")}
        />
      )}
      <Path d={sections} stroke={palette.grid} strokeWidth={weight} />
    </G>
  );
}

export default SectionGrid;
