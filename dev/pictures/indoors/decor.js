/** Small furnishings, each drawn around its own foot or hook. */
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
import {
  at,
  disc,
  oval,
  polygon,
  rect,
  shape,
  spaced,
  stroke,
  times,
  turned,
} from "../svg.js";
import { FABRICS, floorPatch } from "./room.js";

export const footShadow = (radius) => oval(0, 0, radius, 15, shadow(0.16));

export const houseplant = ({ random }) => [
  spaced(-48, 48, 7, (angle, index) =>
    turned(
      angle,
      0,
      -70,
      at(
        0,
        -70,
        [
          stroke("M0 0V-110", "#3F6E4E", 5),
          shape(
            "M0-70Q-42-140 0-210Q42-140 0-70",
            index % 2 ? "#5E9463" : "#437A56",
          ),
        ],
        random.between(0.75, 1.1),
      ),
    ),
  ),
  shape("M-46-84h92l-12 84h-68Z", random.pick(["#C8734B", WHITE, "#D9A441"])),
  shape("M20-84h26l-12 84h-20Z", shadow(0.1)),
];

export function artwork({ random, decay, worn }, width, height) {
  const [one, other] = [
    random.pick(FABRICS),
    lighter(random.pick(FABRICS), 0.35),
  ];
  const motif = random.pick([
    [
      disc(20, -22, 14, BRASS),
      shape("M-44 40L-14-20L18 40Z", one),
      shape("M-6 40L20 0L44 40Z", other),
    ],
    [shape("M-36 40V-4a30 30 0 0 1 60 0V40Z", one), disc(20, 16, 24, other)],
    [
      stroke("M0 42V-30", one, 3),
      [-28, -4, 20].map((y) =>
        shape(`M0 ${y + 12}q-30 0-30-24q26 0 30 24q4-24 30-24q0 24-30 24`, one),
      ),
    ],
  ]);
  return turned(decay.between(-8, 8) * worn * worn, 0, 0, [
    rect(5 - width / 2, 7 - height / 2, width, height, shadow(0.12), 3),
    rect(-width / 2, -height / 2, width, height, "#6B4F3D", 3),
    rect(9 - width / 2, 9 - height / 2, width - 18, height - 18, WHITE),
    at(0, 0, motif, Math.min(width, height) / 125),
  ]);
}

export function gallery(scene, x, y) {
  const count = scene.random.pick([1, 2, 3]);
  const width = [250, 150, 116][count - 1];
  return times(count, (index) =>
    at(
      x + (index - (count - 1) / 2) * (width + 26),
      y,
      artwork(scene, width, 190 - count * 12),
    ),
  );
}

export const lamp = (height, color) => [
  disc(0, -height - 30, 92, glow(0.22)),
  stroke(`M0-4V${-height}M-28-4h56`, height > 150 ? IRON : color, 8),
  height <= 150 && oval(0, -34, 27, 33, color),
  polygon(
    [-34, -height - 76, 34, -height - 76, 56, -height, -56, -height],
    LAMPLIGHT,
  ),
];

export const pendant = (drop, color) => [
  stroke(`M0 0V${drop}`, IRON, 4),
  rect(-24, -6, 48, 12, color, 6),
  disc(0, drop + 50, 16, LAMPLIGHT),
  shape(`M-58 ${drop + 50}a58 54 0 0 1 116 0Z`, color),
];

export const books = ({ random }, count) =>
  times(count, (index) => {
    const height = random.between(52, 78);
    return [
      rect(
        index * 21,
        -height,
        19,
        height,
        lighter(random.pick(FABRICS), 0.15),
        2,
      ),
      rect(index * 21 + 3, 12 - height, 13, 4, glow(0.6)),
    ];
  });

export const rug = (color) => [
  floorPatch(470, 1130, 880, 1020, lighter(color, 0.3)),
  floorPatch(490, 1110, 890, 1006, lighter(color, 0.75)),
  floorPatch(505, 1095, 898, 996, lighter(color, 0.45)),
  spaced(500, 1100, 7, (x) =>
    shape(`M${x - 36} 946l36-22l36 22l-36 26Z`, lighter(color, 0.8)),
  ),
];

export const drawers = (width, count, wood) => [
  footShadow(width * 0.6),
  stroke(
    `M${18 - width / 2} 0l6-40M${width / 2 - 18} 0l-6-40`,
    darker(wood, 0.3),
    11,
  ),
  rect(
    -width / 2,
    -44 - count * 62,
    width,
    count * 62 + 12,
    darker(wood, 0.12),
    6,
  ),
  times(count, (index) => [
    rect(9 - width / 2, -96 - index * 62, width - 18, 54, wood, 4),
    disc(0, -69 - index * 62, 6, IRON),
  ]),
];
