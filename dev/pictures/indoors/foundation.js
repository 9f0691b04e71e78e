import {
  darker,
  faint,
  IRON,
  lighter,
  RED,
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
import { blobPath, crack, puddle, speckles } from "../wear.js";
import { basement, pipe, SLAB } from "./basement.js";

const jackPost = (color) => [
  oval(6, 0, 84, 13, shadow(0.16)),
  pipe("M0-10V-520", color, 46),
  pipe("M0-520V-770", lighter(color, 0.15), 34),
  spaced(-720, -560, 4, (y) => oval(0, y, 5, 5, IRON)),
  stroke("M-34-530h68", STEEL, 9),
  [-14, -784].map((y) => rect(-58, y, 116, 16, darker(color, 0.3), 3)),
];

const sumpPit = () => [
  oval(0, 0, 96, 24, darker(STEEL, 0.2)),
  oval(0, 0, 80, 17, IRON),
  pipe("M0 4V-774", WHITE, 22),
  rect(-17, -280, 34, 64, IRON, 6),
];

const spiritLevel = () =>
  turned(7, 0, 0, [
    rect(-8, -330, 34, 334, shadow(0.14), 4),
    rect(-17, -336, 34, 336, "#F2C53D", 4),
    [-286, -186, -86].map((y) => [
      rect(-10, y, 20, 38, IRON, 9),
      rect(-5, y + 7, 10, 24, "#B8E07A", 5),
    ]),
  ]);

function stairCrack({ decay, worn }, left) {
  const flights = Math.round(4 + worn * 2);
  const shake = () => decay.between(-7, 7);
  const points = times(flights, (step) => {
    const [x, y] = [left + step * 85, 248 + step * 82];
    return [
      ...times(3, (part) => [x + shake(), y + part * 27]),
      ...times(3, (part) => [x + part * 28, y + 82 + shake()]),
    ];
  }).flat();
  const farSide = points.map(([x, y], index) => {
    const gap =
      1.5 +
      Math.sin((index / points.length) * Math.PI) * worn * decay.between(9, 22);
    return [x + gap, y - gap];
  });
  const outline = [...points, ...farSide.reverse()];
  return [
    at(-4, 4, polygon(outline, faint(WHITE, 0.6))),
    polygon(outline, "#463C38"),
    [9, 21].map((index) => crack(decay, ...points[index], 200 * worn, 5)),
  ];
}

/** A block wall whose stair-step crack follows the mortar and widens with wear. */
export function foundation(scene) {
  const { random, decay, worn } = scene;
  const start = random.pick([512, 597]);
  return basement(scene, [
    worn > 0.4 && [
      shape(blobPath(decay, start + 230, 660, 230, 160), faint("#55604F", 0.2)),
      speckles(decay, start + 230, 740, 260, 60, WHITE, 110),
      puddle(decay, start + 220, SLAB + 70, 320 * worn),
      crack(decay, start + 100, SLAB + 14, 220, 6),
    ],
    worn > 0.15 && stairCrack(scene, start),
    at(
      450,
      900,
      jackPost(random.pick([darker(RED, 0.15), "#4F7590", "#5F7F72"])),
    ),
    at(1190, 890, sumpPit()),
    at(random.between(530, 570), SLAB + 24, spiritLevel()),
  ]);
}
