import {
  BRASS,
  darker,
  glow,
  IRON,
  LAMPLIGHT,
  lighter,
  STEEL,
  WHITE,
} from "../color.js";
import { at, disc, rect, shape, spaced, stroke, times } from "../svg.js";
import { texture } from "../textures.js";
import { mold, rust } from "../wear.js";
import { drawers, footShadow, houseplant } from "./decor.js";
import {
  checkerFloor,
  FABRICS,
  floorPatch,
  outlook,
  room,
  WOODS,
} from "./room.js";

const TILES = [
  "#8FC1B9",
  "#E8B1A8",
  "#94B7D2",
  "#E6CF8A",
  "#A9C197",
  "#5E8F8C",
];
const PORCELAIN_SHADE = "#E2E2DE";

const tiled = (x, y, width, height, color) => [
  rect(x, y, width, height, color),
  rect(x, y, width, height, texture("squares")),
  rect(x, y - 12, width, 14, darker(color, 0.25)),
];

const clawfootTub = (metal) => [
  stroke("M-150-44q0 30-20 40M150-44q0 30 20 40", metal, 18),
  shape("M-230-190H230Q226-34 130-34H-130Q-226-34-230-190", WHITE),
  shape(
    "M-208-96Q0-60 208-96Q182-34 130-34H-130Q-182-34-208-96",
    PORCELAIN_SHADE,
  ),
];

const builtInTub = () => [
  rect(-236, -190, 472, 190, WHITE, 8),
  rect(-200, -146, 400, 112, PORCELAIN_SHADE, 22),
];

const shower = (metal, color) => [
  stroke("M150-220V-560q0-34-40-34t-40 34M150-250h-44v14", metal, 10),
  shape("M36-536a34 28 0 0 1 68 0Z", metal),
  times(6, (fold) =>
    rect(
      -240 + fold * 30,
      -628,
      34,
      470,
      fold % 2 ? lighter(color, 0.8) : lighter(color, 0.2),
      14,
    ),
  ),
  stroke("M-262-634H240", metal, 9),
];

const toilet = () => [
  footShadow(80),
  rect(-72, -290, 144, 150, WHITE, 14),
  rect(-80, -302, 160, 22, PORCELAIN_SHADE, 9),
  stroke("M-54-256h26", darker(STEEL, 0.2), 8),
  shape("M-40-80H40L54 0H-54Z", PORCELAIN_SHADE),
  shape("M-84-140H84Q80-52 0-52T-84-140", WHITE),
  rect(-90, -158, 180, 22, darker(PORCELAIN_SHADE, 0.05), 11),
];

const pedestal = () => [
  footShadow(80),
  shape("M-26-200H26L42 0H-42Z", PORCELAIN_SHADE),
  shape("M-116-236H116Q104-166 0-166T-116-236", WHITE),
];

function washstand({ random }, metal, color) {
  const round = random.pick([10, 60, 100]);
  return [
    random.pick([
      drawers(250, 3, random.pick(WOODS)),
      drawers(250, 3, color),
      pedestal(),
    ]),
    rect(-134, -250, 268, 24, WHITE, 8),
    stroke("M0-254v-44q0-18 20-18t20 18M-34-254v-14M66-254v-14", metal, 9),
    rect(-104, -296, 28, 46, color, 8),
    rect(-104, -590, 208, 230, metal, round + 4),
    rect(-95, -581, 190, 212, "#DCEAEC", round),
    stroke("M-50-470l64-64M-26-436l80-80", glow(0.8), 8),
    stroke("M-70-640H70", metal, 10),
    spaced(-70, 70, 3, (x) => [
      disc(x, -630, 36, glow(0.3)),
      disc(x, -630, 20, LAMPLIGHT),
    ]),
  ];
}

export function bathroom(scene) {
  const { random, decay, worn } = scene;
  const tile = random.pick(TILES);
  const color = random.pick(FABRICS);
  const metal = random.pick([darker(STEEL, 0.25), darker(BRASS, 0.1), IRON]);
  const lostTile = () =>
    rect(
      Math.round(decay.between(7, 24)) * 56 + 3,
      Math.round(decay.between(10, 12)) * 56 + 3,
      54,
      54,
      "#9C8E78",
    );
  return room(
    scene,
    checkerFloor(random.pick([darker(tile, 0.1), "#56616A"])),
    [
      tiled(150, 506, 1300, 304, tile),
      tiled(150, 226, 580, 584, tile),
      times((worn - 0.3) * 12, lostTile),
      worn > 0.5 && mold(decay, 520, 610, 170 * worn, 70),
      outlook(scene, 880, 240, 140, 180),
      at(470, 866, [
        footShadow(250),
        random.pick([clawfootTub, builtInTub])(metal),
        rect(-248, -206, 496, 28, WHITE, 14),
        worn > 0.35 && rust(decay, 110, -150, 56 * worn),
        shower(metal, color),
      ]),
      at(880, 862, [toilet(), at(30, -302, houseplant(scene), 0.3)]),
      at(1170, 850, washstand(scene, metal, color)),
      stroke("M1330 440h96", metal, 8),
      rect(1342, 432, 72, 170, lighter(color, 0.2), 8),
      rect(1342, 566, 72, 12, WHITE),
      floorPatch(450, 730, 904, 976, lighter(color, 0.3)),
    ],
  );
}
