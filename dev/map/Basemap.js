import Svg, { G, Path, Polygon, Rect } from "react-native-svg";
import { ringAround } from "../../components/map/mapGeometry";
import theme from "../../styles/theme";
import { getAtlas } from "./atlas";
import palette from "./palette";
import PlaceNames from "./PlaceNames";
import SectionGrid from "./SectionGrid";

const FROM_ZOOM = { fineBorders: 4.5, counties: 5.2, sketches: 6.8 };

function Sketches({ viewport }) {
  const { rivers, highways } = getAtlas();
  const weight = Math.min(
    14,
    1.32 ** (viewport.camera.zoom - FROM_ZOOM.sketches) * 1.2,
  );
  const roads = viewport.pathOf(highways);
  return (
    <G strokeLinecap="round">
      <Path
        d={viewport.pathOf(rivers)}
        stroke={palette.river}
        strokeWidth={weight * 1.3}
      />
      <Path d={roads} stroke={palette.highwayEdge} strokeWidth={weight + 1.4} />
      <Path d={roads} stroke={palette.highway} strokeWidth={weight} />
    </G>
  );
}

function Radius({ viewport, circle }) {
  const points = ringAround(circle).map(([lng, lat]) =>
    viewport.pointOf({ lat, lng }),
  );
  return (
    <Polygon
      points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
      fill={theme.color.action}
      fillOpacity={0.07}
      stroke={theme.color.action}
      strokeWidth={theme.space.hair}
    />
  );
}

/** Everything under the pins. */
function Basemap({ viewport, circle, pins }) {
  const { camera, width, height, pathOf } = viewport;
  const atlas = getAtlas();
  const shows = (layer) => camera.zoom >= FROM_ZOOM[layer];
  const states = pathOf(
    shows("fineBorders") ? atlas.states : atlas.coarseStates,
  );
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={palette.land} />
      {shows("counties") && (
        <Path d={pathOf(atlas.builtUp)} fill={palette.builtUp} />
      )}
      <SectionGrid viewport={viewport} />
      {/* Water is whatever no state covers, laid over to trim the layers above. */}
      <Path
        d={`M0 0H${width}V${height}H0Z${states}`}
        fill={palette.water}
        fillRule="evenodd"
      />
      {!shows("fineBorders") && (
        <>
          <Path
            d={pathOf(atlas.neighbors)}
            fill={palette.abroad}
            fillOpacity={Math.min(1, FROM_ZOOM.fineBorders - camera.zoom)}
          />
          <Path d={states} fill={palette.land} />
        </>
      )}
      <G fill="none" strokeLinejoin="round">
        {shows("counties") && (
          <Path
            d={pathOf(atlas.counties)}
            stroke={palette.county}
            strokeWidth={camera.zoom / 9}
          />
        )}
        <Path
          d={states}
          stroke={palette.state}
          strokeWidth={0.4 + camera.zoom / 7}
        />
        {shows("sketches") && <Sketches viewport={viewport} />}
      </G>
      {circle && <Radius viewport={viewport} circle={circle} />}
      <PlaceNames viewport={viewport} pins={pins} />
    </Svg>
  );
}

export default Basemap;
