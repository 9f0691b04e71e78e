import { BRICK, darker, IRON, lighter, shadow, WHITE } from "../color.js";
import { at, disc, rect, shape, stroke, times, turned } from "../svg.js";
import { texture } from "../textures.js";
import {
  books,
  footShadow,
  gallery,
  houseplant,
  lamp,
  pendant,
  rug,
} from "./decor.js";
import {
  curtains,
  FABRICS,
  outlook,
  plankFloor,
  room,
  sunPatch,
  WOODS,
} from "./room.js";

function sofa({ random }, color, cushion) {
  const seats = random.pick([2, 3]);
  const round = random.pick([14, 34]);
  const width = 450 / seats;
  return [
    footShadow(300),
    stroke("M-236 0l8-40M236 0l-8-40", "#5A4638", 14),
    rect(-245, -250, 490, 200, darker(color, 0.16), round),
    times(seats, (seat) => [
      rect(seat * width - 223, -264, width - 4, 140, color, round),
      rect(seat * width - 223, -134, width - 4, 58, lighter(color, 0.14), 18),
    ]),
    rect(-260, -80, 520, 46, darker(color, 0.1), 10),
    [-280, 220].map((x) => rect(x, -180, 60, 146, darker(color, 0.04), round)),
    turned(-12, -160, -170, rect(-208, -222, 96, 96, cushion, 18)),
    turned(10, 160, -170, rect(114, -218, 92, 92, WHITE, 18)),
  ];
}

const fireplace = (scene, wood) => [
  rect(-140, -300, 280, 300, BRICK),
  rect(-140, -300, 280, 300, texture("brick")),
  shape("M-84-16V-160Q0-226 84-160V-16Z", IRON),
  stroke("M-48-32L44-52M-40-54L50-30", "#9A7250", 20),
  rect(-160, -18, 320, 24, "#C9C0B0", 4),
  rect(-140, -300, 280, 16, shadow(0.2)),
  rect(-162, -322, 324, 26, wood, 4),
  disc(0, -460, 88, wood),
  disc(0, -460, 77, "#DCEAEC"),
  stroke("M-40-462l44-44M-22-434l62-62", WHITE, 7),
  at(120, -322, houseplant(scene), 0.36),
];

const bookcase = (scene, wood) => [
  footShadow(150),
  rect(-125, -520, 250, 520, wood, 5),
  times(4, (shelf) => [
    rect(-111, -505 + shelf * 124, 222, 110, darker(wood, 0.35)),
    at(shelf % 2 ? -24 : -106, -395 + shelf * 124, books(scene, 6)),
    at(
      shelf % 2 ? -68 : 68,
      -395 + shelf * 124,
      shelf % 3
        ? rect(-26, -44, 52, 44, WHITE, 5)
        : at(0, 0, houseplant(scene), 0.3),
    ),
  ]),
];

const coffeeTable = (wood, color) => [
  footShadow(160),
  stroke("M-124 0l18-76M124 0l-18-76", darker(wood, 0.3), 11),
  rect(-160, -92, 320, 20, darker(wood, 0.1), 10),
  rect(-96, -106, 96, 14, color, 2),
  rect(-86, -118, 80, 12, WHITE, 2),
  rect(58, -124, 30, 32, WHITE, 7),
  stroke("M88-116q18 8 0 16", WHITE, 5),
];

export function living(scene) {
  const { random } = scene;
  const color = random.pick(FABRICS);
  const second = random.pick(FABRICS.filter((fabric) => fabric !== color));
  const wood = random.pick(WOODS);
  return room(scene, plankFloor(scene), [
    outlook(scene, 400, 250, 210, 340),
    curtains(400, 250, 210, 540, lighter(second, 0.4)),
    gallery(scene, 810, 410),
    rug(second),
    sunPatch(400),
    at(1260, 826, random.pick([fireplace, bookcase])(scene, wood)),
    at(800, 60, pendant(110, second)),
    at(790, 872, sofa(scene, color, lighter(second, 0.25))),
    at(random.between(230, 430), 890, [
      footShadow(60),
      random.pick([houseplant(scene), lamp(330, second)]),
    ]),
    at(800, 962, coffeeTable(wood, second)),
  ]);
}
