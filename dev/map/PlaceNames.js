import { Circle, G, Text } from "react-native-svg";
import { anchorOf } from "../../components/map/mapGeometry";
import theme from "../../styles/theme";
import { getAtlas, overlaps } from "./atlas";
import cities from "./cities";
import palette from "./palette";

const { color, font } = theme;
const LETTERING = {
  major: { fontFamily: font.bold, fontSize: 13, fill: color.ink },
  city: { fontFamily: font.regular, fontSize: 13, fill: color.ink },
  town: { fontFamily: font.regular, fontSize: 12, fill: color.body },
  area: {
    fontFamily: font.regular,
    fontSize: 10,
    fill: color.muted,
    letterSpacing: 1.2,
  },
};
const STATE_NAME_ZOOMS = { from: 3, to: 6.5 };
/** Below this zoom a city is a dot under its name; above, an area around it. */
const DOTS_UNTIL_ZOOM = 7;
/** Where a name may move, up or down, to get out from under a pin. */
const SIDESTEPS = [0, 14, -14, 30, -30];
const OFFSCREEN_MARGIN = 60;

const boxAround = (x, y, halfWidth, halfHeight) => [
  [x - halfWidth, y - halfHeight],
  [x + halfWidth, y + halfHeight],
];

function placesAt(zoom) {
  const named = cities.filter(({ fromZoom }) => zoom >= fromZoom);
  if (zoom < STATE_NAME_ZOOMS.from || zoom > STATE_NAME_ZOOMS.to) return named;
  const states = getAtlas().stateNames.map((state) => ({
    ...state,
    rank: "area",
  }));
  return [...named, ...states];
}

/** The names that fit, most important first, clear of each other and the pins. */
function arrange(viewport, pins) {
  const { zoom } = viewport.camera;
  const taken = pins.map(({ pin, x, y }) =>
    boxAround(x, y - (anchorOf(pin).y - 0.5) * theme.size.target, 26, 17),
  );
  return placesAt(zoom).flatMap((place) => {
    const point = viewport.pointOf(place);
    if (!viewport.shows(point, OFFSCREEN_MARGIN)) return [];
    const isArea = place.rank === "area";
    const dot = !isArea && zoom < DOTS_UNTIL_ZOOM;
    const boxAt = (shift) =>
      boxAround(
        point.x,
        point.y + shift,
        place.name.length * (isArea ? 4 : 3.4) + 4,
        dot ? 13 : 10,
      );
    const shift = (dot ? [-11] : SIDESTEPS).find(
      (each) => !taken.some((box) => overlaps(box, boxAt(each))),
    );
    if (shift === undefined) return [];
    taken.push(boxAt(shift));
    return {
      ...place,
      ...point,
      dot,
      baseline: point.y + shift + 4,
      text: isArea ? place.name.toUpperCase() : place.name,
    };
  });
}

function PlaceNames({ viewport, pins }) {
  return arrange(viewport, pins).map(
    ({ text, lat, rank, x, y, dot, baseline }) => {
      const lettering = {
        ...LETTERING[rank],
        x,
        y: baseline,
        textAnchor: "middle",
      };
      return (
        <G key={`${text} ${lat}`}>
          {dot && (
            <Circle
              cx={x}
              cy={y}
              r={3}
              fill={color.body}
              stroke={palette.halo}
            />
          )}
          <Text
            {...lettering}
            stroke={palette.halo}
            strokeWidth={3}
            strokeLinejoin="round"
          >
            {text}
          </Text>
          <Text {...lettering}>{text}</Text>
        </G>
      );
    },
  );
}

export default PlaceNames;
