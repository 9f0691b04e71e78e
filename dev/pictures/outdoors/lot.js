import {
  darker,
  faint,
  lighter,
  LUMBER,
  mix,
  RED,
  shadow,
  WHITE,
} from "../color.js";
import {
  at,
  element,
  mirroredIf,
  polygon,
  rect,
  shape,
  spaced,
  stroke,
  times,
} from "../svg.js";
import { blobPath } from "../wear.js";
import { ridge, skyscape, treeLine } from "./landscape.js";
import { shrub, tree, tuft, weeds, wildflowers } from "./plants.js";
import { saleSign } from "./yard.js";

const CORNERS = [
  [500, 690, 0.6],
  [1120, 690, 0.6],
  [1310, 895, 1],
  [300, 895, 1],
];

const stake = () => [
  rect(-5, -84, 10, 84, darker(LUMBER, 0.1)),
  shape("M5-84l46 14l-46 18Z", "#F0913A"),
];

const boulder = () => [
  shape("M-50 0l12-36l34-16l38 18l18 34Z", "#ABA79D"),
  shape("M-4-52l38 18l18 34h-44Z", shadow(0.15)),
];

const barn = () => [
  rect(62, -120, 36, 124, "#D9DCD8", 18),
  shape("M-60 0v-58l20-32l40-18l40 18l20 32v58Z", lighter(RED, 0.15)),
  stroke(
    "M-64-54l24-36l40-18l40 18l24 36M-20 0v-44h40v44l-40-44m40 0l-40 44",
    WHITE,
    4,
  ),
];

const waterTower = () => [
  stroke(
    "M-34 0l12-120M34 0l-12-120M0 0v-120M-30-40h60M-26-80h52",
    "#8FA3AD",
    5,
  ),
  rect(-42, -176, 84, 62, "#C9D9DE", 20),
  shape("M-46-164L0-196L46-164Z", "#8FA3AD"),
];

const windPump = () => [
  stroke("M-24 0L0-150L24 0M-18-40h36L-11-84h22", "#7E8C92", 4),
  times(10, (blade) =>
    stroke(
      `M0-156l${Math.cos(blade * 0.628) * 36} ${Math.sin(blade * 0.628) * 36}`,
      WHITE,
      8,
    ),
  ),
];

const pond = ({ random, sky, season }) => [
  shape(blobPath(random, 820, 790, 300, 66), mix(sky.top, "#5E9DB8", 0.55)),
  stroke("M700 780h90m40 20h110m-60-36h60", faint(WHITE, 0.6), 5),
  [590, 630, 1010, 1050].map((x) =>
    tuft(x, random.between(810, 830), 1.2, season.shrub),
  ),
];

const track = () => [
  shape(
    "M560 1067Q800 900 760 820T850 720h26Q800 760 850 820T900 1067Z",
    "#DCC79C",
  ),
  stroke("M730 1067Q840 900 804 820", shadow(0.07), 16),
];

/** Vacant land with its corners staked: from the road, or looking back over it. */
export function lot(scene) {
  const { random, season, sky, rear } = scene;
  const outline = CORNERS.flatMap(([x, y]) => [x, y]);
  return mirroredIf(scene.mirrored !== rear, [
    skyscape(scene),
    ridge(random, 500, 100, mix(season.hill, sky.top, 0.6)),
    ridge(random, 570, 60, mix(season.hill, sky.low, 0.2)),
    treeLine(random, 620, 30, mix(season.hill, season.shrub, 0.4)),
    rect(0, 620, 1600, 447, lighter(season.grass, 0.2)),
    at(
      random.between(620, 980),
      628,
      scene.deal(
        rear ? [windPump, barn, waterTower] : [barn, waterTower, windPump],
      )(),
    ),
    [60, 210, 360, 480, 1160, 1290, 1420, 1550].map((x) =>
      tree(scene, x, random.between(636, 660), random.between(0.36, 0.6)),
    ),
    ridge(random, 740, 30, season.grass),
    ridge(random, 980, 36, darker(season.grass, 0.07)),
    polygon(outline, faint("#FFF3C4", 0.24)),
    rear ? pond(scene) : track(),
    element("polygon", {
      points: outline,
      fill: "none",
      stroke: season.snow ? "#F0913A" : WHITE,
      "stroke-width": 5,
      "stroke-dasharray": "22 16",
    }),
    CORNERS.map(([x, y, size]) => at(x, y, stake(), size)),
    tree(scene, random.between(150, 330), 820, random.between(1.2, 1.45)),
    tree(scene, random.between(1400, 1520), 790, random.between(0.8, 1.1)),
    at(random.between(440, 520), 860, boulder(), random.between(0.6, 1)),
    !rear && at(1000, 880, saleSign(scene), 1.15),
    spaced(120, 1480, 2, (x) =>
      shrub(scene, x, random.between(930, 1000), 1.4),
    ),
    wildflowers(scene, 900, 1060, 70),
    weeds(scene, 860, 1060),
  ]);
}
