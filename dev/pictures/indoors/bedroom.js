import {
  BRASS,
  darker,
  glow,
  IRON,
  LAMPLIGHT,
  lighter,
  shadow,
  WHITE,
} from "../color.js";
import { at, disc, oval, rect, shape, spaced, stroke } from "../svg.js";
import { texture } from "../textures.js";
import {
  artwork,
  books,
  drawers,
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

const QUILT = "M-226-250H226L290-140V-50q0 16-16 16H-274q-16 0-16-16V-140Z";

function bed({ random }, wood, color, second) {
  const headboard = random.pick([
    [
      rect(-236, -450, 472, 260, wood, 16),
      spaced(-212, 78, 3, (x) => rect(x, -426, 134, 170, shadow(0.12), 8)),
    ],
    [
      rect(-240, -460, 480, 280, darker(second, 0.1), 80),
      spaced(-160, 160, 5, (x) => disc(x, -400, 6, shadow(0.25))),
    ],
    [
      stroke("M-226-200V-420Q0-500 226-420V-200", IRON, 12),
      spaced(-170, 170, 7, (x) =>
        stroke(`M${x}-240V${-460 + (x * x) / 1280}`, IRON, 6),
      ),
      [-226, 226].map((x) => disc(x, -430, 14, BRASS)),
    ],
  ]);
  return [
    footShadow(320),
    headboard,
    stroke("M-262 0v-40M262 0v-40", darker(wood, 0.3), 22, "butt"),
    rect(-224, -290, 448, 70, darker(WHITE, 0.07), 20),
    [-204, 12].map((x) => rect(x, -352, 192, 92, WHITE, 34)),
    rect(-62, -322, 124, 72, second, 20),
    shape(QUILT, color),
    shape(QUILT, texture(random.pick(["sprigs", "stripes", "squares"]))),
    shape("M-226-256H226L250-212H-250Z", lighter(color, 0.75)),
    shape("M-272-172H272L291-140V-112H-291V-140Z", second),
    rect(-290, -140, 580, 106, shadow(0.13), 12),
  ];
}

const ceilingFan = (wood) => [
  stroke("M0 0V100", IRON, 9),
  [-116, 116].map((x) => oval(x, 108, 96, 11, darker(wood, 0.2))),
  disc(0, 134, 52, glow(0.25)),
  disc(0, 130, 26, LAMPLIGHT),
  rect(-38, 90, 76, 38, IRON, 14),
];

export function bedroom(scene) {
  const { random } = scene;
  const color = random.pick(FABRICS);
  const second = lighter(
    random.pick(FABRICS.filter((fabric) => fabric !== color)),
    0.25,
  );
  const wood = random.pick(WOODS);
  return room(scene, plankFloor(scene), [
    outlook(scene, 370, 250, 190, 300),
    curtains(370, 250, 190, 420, lighter(color, 0.5)),
    gallery(scene, 800, 350),
    rug(second),
    sunPatch(370),
    at(800, 56, random.pick([ceilingFan(wood), pendant(80, second)])),
    at(470, 836, [drawers(130, 2, wood), at(0, -168, lamp(80, color))]),
    at(1240, 836, [
      drawers(270, 4, wood),
      at(-110, -292, books(scene, 4)),
      at(84, -292, houseplant(scene), 0.42),
      at(-20, -470, artwork(scene, 120, 140)),
    ]),
    at(800, 950, bed(scene, wood, color, second)),
  ]);
}
