import {
  COPPER,
  darker,
  IRON,
  lighter,
  LUMBER,
  shadow,
  STEEL,
  WHITE,
} from "../color.js";
import {
  at,
  oval,
  polygon,
  rect,
  shape,
  spaced,
  stroke,
  times,
  turned,
} from "../svg.js";
import { brokenPlaster, crack, mold, puddle, rust, stain } from "../wear.js";
import { pipe } from "./basement.js";
import { footShadow } from "./decor.js";
import {
  FABRICS,
  floorPatch,
  outlook,
  plankFloor,
  room,
  sunPatch,
} from "./room.js";

const WATER = "#6FAAC6";

const drips = (x, from, to) =>
  spaced(from, to, 4, (y) => shape(`M${x} ${y}q-18 28 0 30q18-2 0-30`, WATER));

const bucket = (color) => [
  footShadow(76),
  shape("M-68-124H68L52 0H-52Z", color),
  shape("M34-124H68L52 0H26Z", shadow(0.14)),
  oval(0, -124, 70, 16, lighter(color, 0.35)),
  oval(0, -123, 58, 10, WATER),
  stroke("M-68-116Q0-20 68-116", STEEL, 5),
];

const rubble = (decay, x) =>
  times(22, () =>
    at(
      x + decay.between(-260, 260),
      decay.between(836, 930),
      turned(decay.between(-30, 30), 0, 0, [
        polygon([-26, 6, -12, -10, 20, -8, 30, 10], shadow(0.2)),
        polygon([-28, 0, -14, -16, 18, -14, 28, 4], "#EFE8D8"),
      ]),
      decay.between(0.3, 1.2),
    ),
  );

const peelingPaper = () => [
  shape("M0 0h150v90L0 260Z", "#CDBB98"),
  shape("M0 260l150-170q20 130-50 200q-30-50-100-30", shadow(0.12)),
  shape("M0 260l150-170q0 110-60 176q-30-30-90-6", WHITE),
];

const ceilingLeak = ({ decay, random }, size) => [
  stain(decay, 830, 250, 400 * size, 250 * size),
  times(7, () =>
    rect(
      decay.between(620, 1040),
      300,
      10,
      decay.between(160, 420),
      "rgba(140,96,40,0.16)",
      5,
    ),
  ),
  brokenPlaster(decay, 830, 250, 190 * size, 100 * size),
  mold(decay, 1050, 220, 110, 70),
  puddle(decay, 850, 915, 300),
  drips(830, 390, 700),
  at(830, 910, bucket(random.pick(FABRICS))),
];

const fallenPlaster = ({ decay }, size) => [
  crack(decay, 760, 122, 220, 6),
  crack(decay, 960, 570, 210, 6),
  brokenPlaster(decay, 850, 460, 290 * size, 220 * size),
  brokenPlaster(decay, 1190, 650, 64, 50),
  rubble(decay, 850),
];

const risingDamp = ({ decay }, size) => [
  spaced(640, 1180, 3, (x) => stain(decay, x, 620, 240, 170)),
  spaced(640, 1200, 4, (x, index) =>
    mold(decay, x, 680 - index * 36, 150 * size, (90 + index * 36) * size),
  ),
  [660, 980].map((x) => at(x, 118, peelingPaper(), decay.between(0.6, 1.15))),
  puddle(decay, 900, 890, 360 * size),
];

const burstPipe = ({ decay }, size) => [
  stain(decay, 860, 600, 380 * size, 190),
  rect(596, 286, 528, 498, "#EFE8D8"),
  rect(610, 300, 500, 484, "#463A34"),
  [640, 984].map((x) =>
    rect(x, 300, 110, decay.between(240, 440), "#E5A9A0", 30),
  ),
  spaced(610, 1080, 4, (x) =>
    rect(x, 300, 30, 484, darker(LUMBER, decay.between(0, 0.2))),
  ),
  pipe("M850 300V500q0 24 24 24H1110", COPPER, 20),
  rust(decay, 858, 520, 36),
  stroke("M610 420q200 40 500-10", WHITE, 7, "butt"),
  rect(610, 300, 500, 16, shadow(0.3)),
  drips(856, 560, 780),
  mold(decay, 1150, 700, 90, 80),
  floorPatch(735, 930, 826, 900, IRON),
  turned(-9, 760, 890, rect(740, 868, 270, 22, darker(LUMBER, 0.15), 2)),
  puddle(decay, 860, 940, 320 * size),
];

/** An emptied room with one clear fault, which `worn` makes larger. */
export function damage(scene) {
  const fault = scene.deal([ceilingLeak, fallenPlaster, risingDamp, burstPipe]);
  return room(
    { ...scene, worn: Math.min(scene.worn, 0.6) },
    plankFloor(scene),
    [
      outlook(scene, 370, 260, 180, 320),
      sunPatch(370),
      at(1340, 690, [
        rect(-20, -32, 40, 64, WHITE, 5),
        stroke("M-5-18v9M5-18v9M-5 9v9M5 9v9", IRON, 3),
      ]),
      fault(scene, 0.75 + scene.worn * 0.35),
    ],
  );
}
