import {
  BRASS,
  darker,
  glow,
  IRON,
  lighter,
  LUMBER,
  RED,
  shadow,
  STEEL,
  WHITE,
} from "../color.js";
import {
  at,
  disc,
  polygon,
  rect,
  shape,
  spaced,
  stroke,
  times,
  turned,
} from "../svg.js";
import { texture } from "../textures.js";
import { rust, stain } from "../wear.js";
import { footShadow, houseplant, pendant } from "./decor.js";
import {
  checkerFloor,
  FABRICS,
  floorPatch,
  outlook,
  plankFloor,
  room,
} from "./room.js";

const CABINET_PAINTS = [
  "#7C9FAC",
  "#5F8672",
  "#B98752",
  "#3F5873",
  "#F1EBDD",
  "#D8B45F",
  "#96603F",
];
const COUNTER = 610;
const DOOR = 110;

const cabinets = ({ decay, worn }, left, top, count, height, color) => [
  rect(left, top, count * DOOR, height, darker(color, 0.4)),
  times(count, (index) => {
    const x = left + index * DOOR;
    if (decay.chance((worn - 0.6) * 0.4))
      return rect(x, top + height / 2, DOOR, 9, color);
    return turned(decay.chance((worn - 0.3) * 0.4) ? 5 : 0, x, top, [
      rect(x + 2, top + 2, DOOR - 4, height - 4, color, 3),
      height > 60 &&
        rect(x + 18, top + 18, DOOR - 36, height - 36, shadow(0.09), 3),
      height > 60
        ? disc(
            x + (index % 2 ? 11 : DOOR - 11),
            top + (top < COUNTER ? height - 30 : 30),
            5.5,
            BRASS,
          )
        : rect(x + 36, top + 21, 38, 7, BRASS, 3),
    ]);
  }),
];

const range = (finish, pot) => [
  rect(-100, -232, 200, 232, finish, 5),
  rect(-100, -240, 200, 14, IRON, 4),
  spaced(-70, 70, 5, (x) => disc(x, -204, 9, IRON)),
  rect(-76, -152, 152, 96, IRON, 10),
  polygon([-50, -56, 10, -152, 44, -152, -16, -56], glow(0.1)),
  stroke("M-76-172H76M-96-34H96", darker(finish, 0.3), 7),
  rect(18, -177, 44, 76, lighter(pot, 0.4), 4),
  rect(-78, -288, 78, 48, pot, 9),
  stroke("M-86-286H8M-44-297h10", darker(pot, 0.3), 7),
  shape("M-38-722h76v190l62 62v22h-200v-22l62-62Z", finish),
  rect(-100, -470, 200, 22, shadow(0.16)),
];

const fridge = ({ decay, worn }, finish) => [
  footShadow(130),
  rect(-108, -480, 216, 480, finish, 18),
  rect(80, -474, 28, 468, shadow(0.07), 12),
  rect(-108, -326, 216, 6, shadow(0.3)),
  stroke("M-82-420v66M-82-290v110", darker(finish, 0.35), 9),
  turned(5, 0, -250, [
    rect(-14, -280, 62, 78, "#FCF1C9"),
    stroke("M-2-250h36M-2-234h26", STEEL, 4),
    disc(17, -276, 7, RED),
  ]),
  worn > 0.55 && rust(decay, 10, -66, 50),
];

const openShelves = (scene, left, color) =>
  [340, 450].map((y, shelf) => [
    rect(left, y, 220, 14, LUMBER, 3),
    shelf
      ? times(4, (jar) =>
          rect(
            left + 14 + jar * 50,
            y - 44 - (jar % 2) * 16,
            40,
            44 + (jar % 2) * 16,
            jar % 2 ? WHITE : color,
            8,
          ),
        )
      : [
          disc(left + 56, y - 42, 42, WHITE),
          disc(left + 56, y - 42, 26, lighter(color, 0.5)),
          at(left + 166, y, houseplant(scene), 0.34),
        ],
  ]);

const fruitBowl = (color) => [
  disc(-20, -34, 17, "#F0913A"),
  disc(20, -34, 17, "#9DB654"),
  disc(0, -44, 17, RED),
  shape("M-50-30H50Q42 0 16 0H-16Q-42 0-50-30", color),
];

export function kitchen(scene) {
  const { random, decay, worn } = scene;
  const color = random.pick(CABINET_PAINTS);
  const upper = random.pick([color, color, "#F4EFE3"]);
  const accent = random.pick(FABRICS);
  const finish = random.pick(["#CFD7DA", WHITE, "#EFE3C2", "#BFDAD2"]);
  const floor = random.pick([
    plankFloor(scene),
    checkerFloor(lighter(accent, 0.3)),
  ]);
  return room(scene, floor, [
    rect(210, 460, 970, 150, random.pick([WHITE, lighter(accent, 0.65)])),
    rect(210, 460, 970, 150, texture("subway")),
    worn > 0.4 && stain(decay, 530, 510, 110, 66),
    outlook(scene, 795, 270, 230, 230),
    cabinets(scene, 210, 230, 2, 230, upper),
    random.chance(0.5)
      ? cabinets(scene, 960, 230, 2, 230, upper)
      : openShelves(scene, 955, accent),
    floorPatch(230, 1170, 836, 858, shadow(0.16)),
    rect(216, 816, 960, 26, darker(color, 0.5)),
    [
      [210, 2],
      [630, 5],
    ].map(([left, count]) => [
      cabinets(scene, left, COUNTER + 14, count, 48, color),
      cabinets(scene, left, COUNTER + 62, count, 150, color),
    ]),
    rect(200, COUNTER - 8, 986, 24, random.pick([IRON, "#E9E4D8", LUMBER]), 4),
    rect(700, COUNTER - 10, 190, 76, WHITE, 12),
    stroke(
      "M795 598V536a24 24 0 0 1 48 0v12M762 598v-16M828 598v-16",
      darker(STEEL, 0.3),
      9,
    ),
    at(530, 842, range(finish, accent)),
    at(1300, 848, fridge(scene, finish)),
    at(random.between(1010, 1110), COUNTER - 8, fruitBowl(accent)),
    at(random.between(270, 350), COUNTER - 8, [
      rect(-40, -104, 72, 104, LUMBER, 14),
      rect(10, -58, 48, 58, accent, 8),
      stroke("M24-58l-6-36M42-58l8-40", "#6B4F3D", 7),
    ]),
    at(795, 60, pendant(110, accent)),
    floorPatch(660, 940, 884, 944, lighter(accent, 0.15)),
    floorPatch(676, 924, 894, 932, glow(0.3)),
  ]);
}
