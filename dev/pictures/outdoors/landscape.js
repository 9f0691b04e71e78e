import { darker, glow, lighter, mix, shadow } from "../color.js";
import {
  at,
  disc,
  element,
  HEIGHT,
  oval,
  polygon,
  rect,
  shape,
  spaced,
  stroke,
  times,
  WIDTH,
} from "../svg.js";

const CLOUDS = [
  "M-110 0a24 24 0 0 1 0-48h28a48 48 0 0 1 90-16a36 36 0 0 1 62 16h36a24 24 0 0 1 0 48Z",
  "M-120 0a16 16 0 0 1 0-32h50a15 15 0 0 1 4-30h110a15 15 0 0 1 4 30h70a16 16 0 0 1 0 32Z",
  "M-80 0a20 20 0 0 1 0-40h34a42 42 0 0 1 82 0h44a20 20 0 0 1 0 40Z",
];

export function skyscape({ sky, random }) {
  const sunX = random.pick([310, 420, 1190, 1300]);
  const sunY = sky.dusk ? 480 : random.between(220, 300);
  return [
    element("linearGradient", { id: "sky", x2: 0, y2: 1 }, [
      element("stop", { offset: 0.05, "stop-color": sky.top }),
      element("stop", { offset: 0.8, "stop-color": sky.low }),
    ]),
    rect(0, 0, WIDTH, 800, "url(#sky)"),
    sky.sun && [
      disc(sunX, sunY, 104, glow(0.22)),
      disc(sunX, sunY, 64, glow(0.85)),
    ],
    spaced(170, 1430, 4, (x) =>
      at(
        x + random.between(-110, 110),
        random.between(130, 340),
        shape(random.pick(CLOUDS), glow(random.between(0.5, 0.85))),
        random.between(0.65, 1.2),
      ),
    ),
    random.chance(0.5) &&
      times(3, (index) =>
        stroke(
          `M${1540 - sunX + index * 46} ${random.between(190, 260)}q9-9 16 2q7-11 16-2`,
          shadow(0.4),
          3,
        ),
      ),
  ];
}

export function ridge(random, y, swell, color) {
  const height = () => y - random.between(0, swell);
  return shape(
    `M0 ${height()}C260 ${height() - swell} 520 ${y} 800 ${height()}S1340 ${height() - swell} 1600 ${height()}V${HEIGHT}H0Z`,
    color,
  );
}

export const treeLine = (random, y, size, color) =>
  spaced(0, WIDTH, 1500 / size, (x) =>
    oval(
      x,
      y,
      size * random.between(0.7, 1.2),
      size * random.between(0.8, 2),
      color,
    ),
  );

const skyline = (random, y, color) =>
  spaced(0, 1540, 19, (x) => {
    const top = y - random.between(150, 360);
    return [
      rect(x, top, random.between(60, 100), y - top, color),
      times(4, (floor) =>
        rect(x + 14, top + 20 + floor * 28, 34, 8, glow(0.3)),
      ),
    ];
  });

/** Sky, distance and a lawn that starts at `horizon`. */
export function backdrop(scene, horizon, inTown = false) {
  const { random, season, sky } = scene;
  return [
    skyscape(scene),
    inTown
      ? skyline(random, horizon, darker(mix(sky.top, sky.low, 0.5), 0.07))
      : ridge(random, horizon - 110, 90, mix(season.hill, sky.low, 0.5)),
    treeLine(random, horizon, 56, season.hill),
    treeLine(random, horizon + 10, 34, mix(season.hill, season.shrub, 0.35)),
    rect(0, horizon, WIDTH, HEIGHT - horizon, season.grass),
    spaced(-700, 700, 8, (x) =>
      polygon(
        [
          800 + x,
          horizon,
          900 + x,
          horizon,
          1020 + x * 2.2,
          HEIGHT,
          800 + x * 2.2,
          HEIGHT,
        ],
        lighter(season.grass, 0.07 * (1 - scene.worn)),
      ),
    ),
  ];
}
