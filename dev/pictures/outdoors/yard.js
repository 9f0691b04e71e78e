/** Things that stand on the ground, each drawn around its own foot. */
import { darker, IRON, LUMBER, RED, shadow, STEEL, WHITE } from "../color.js";
import {
  disc,
  oval,
  polygon,
  rect,
  shape,
  spaced,
  stroke,
  turned,
} from "../svg.js";
import { tuft } from "./plants.js";
import { clad, rake } from "./structure.js";

const groundShadow = (radius) => oval(10, 2, radius, 11, shadow(0.12));

export const fence = (
  { decay, worn },
  { left, right, foot, height, board, gap, color },
) => [
  [0.25, 0.72].map((up) =>
    rect(left, foot - height * up, right - left, 8, darker(color, 0.2)),
  ),
  spaced(left, right - board, (right - left) / (board + gap), (x) => {
    const picket = shape(
      `M${x} ${foot}v${8 - height}l${board / 2}-8l${board / 2} 8V${foot}Z`,
      darker(color, decay.between(0, 0.06 + worn * 0.14)),
    );
    return (
      !decay.chance(worn * worn * 0.14) &&
      turned(decay.between(-5, 5) * worn * worn, x, foot, picket)
    );
  }),
];

export const mailbox = ({ worn, roof }) =>
  turned(worn * 9, 0, 0, [
    rect(-6, -84, 12, 84, darker(LUMBER, 0.2)),
    shape("M-32-80v-20a16 16 0 0 1 16-16h34a16 16 0 0 1 16 16v20Z", roof),
    shape("M8-94v-36h18v12h-13v24Z", RED),
  ]);

const shed = (scene) => [
  groundShadow(120),
  clad([-90, 0, -90, -130, 0, -190, 90, -130, 90, 0], scene.door, "batten"),
  rake(scene, [-106, -120, 0, -190, 106, -120], 15),
  stroke("M-42-3V-112H42V-3ZL42-112M-42-112L42-3", WHITE, 7),
];

const swing = ({ door }) => [
  groundShadow(120),
  stroke("M-30-180V-48M26-180V-48", IRON, 3),
  stroke(
    "M-120 0L-88-184L-60 0M120 0L88-184L60 0M-98-182H98",
    darker(LUMBER, 0.3),
    11,
  ),
  rect(-40, -52, 76, 11, door, 5),
];

const patioSet = ({ door }) => [
  groundShadow(120),
  stroke(
    "M0 0V-200M-56-66H56M-108-92l8 50h40V0M-100-42L-106 0M108-92l-8 50h-40V0M100-42L106 0",
    IRON,
    7,
  ),
  shape("M-124-156Q0-262 124-156Z", door),
  shape("M-46-156Q-24-204 0-209Q24-204 46-156Z", WHITE),
];

const clothesline = ({ door, accent }) => [
  groundShadow(130),
  stroke("M-126 0V-170M126 0V-170", darker(STEEL, 0.3), 8),
  stroke("M-126-164Q0-140 126-164", WHITE, 3),
  rect(-100, -158, 74, 98, WHITE, 4),
  shape("M-6-154h54l18 24l-14 10l-8-8v48h-46v-48l-8 8l-14-10Z", door),
  rect(74, -160, 36, 62, accent, 3),
];

export const grill = () => [
  groundShadow(44),
  stroke("M-14-54L-28 0M14-54L28-4M-8-118h16", IRON, 6),
  shape("M-40-80a40 34 0 0 0 80 0Z", IRON),
  shape("M-40-84a40 30 0 0 1 80 0Z", RED),
  disc(28, -6, 9, IRON),
];

export const gardenBed = ({ season }) => [
  groundShadow(116),
  !season.snow &&
    spaced(-76, 76, 5, (x) => [
      tuft(x, -30, 0.95, season.shrub),
      disc(x + 8, -56, 6, RED),
    ]),
  rect(-104, -36, 208, 36, darker(LUMBER, 0.18), 3),
  polygon([-104, -20, 104, -20, 104, -17, -104, -17], shadow(0.2)),
];

export const saleSign = ({ door }) => [
  groundShadow(60),
  stroke("M0 0V-250M-22-222H168", WHITE, 14, "butt"),
  stroke("M44-216v22M140-216v22", IRON, 3),
  rect(24, -198, 136, 104, WHITE, 6),
  rect(31, -191, 122, 46, door, 3),
  stroke("M52-168h80", WHITE, 10),
  stroke("M48-128h88M64-111h56", darker(STEEL, 0.3), 6),
];

export const BACKYARD_PAIRS = [
  [shed, patioSet],
  [swing, shed],
  [clothesline, shed],
  [patioSet, swing],
  [patioSet, clothesline],
];
