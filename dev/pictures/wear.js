import { darker, faint, LUMBER, RUST, shadow, WHITE } from "./color.js";
import {
  clipped,
  disc,
  polygon,
  rect,
  shape,
  spaced,
  stroke,
  times,
} from "./svg.js";

/** Points around an uneven oval. */
const ragged = (random, x, y, rx, ry, count) =>
  times(count, (index) => {
    const angle = (index / count) * Math.PI * 2;
    const reach = random.between(0.68, 1.08);
    return [x + Math.cos(angle) * rx * reach, y + Math.sin(angle) * ry * reach];
  });

export function blobPath(random, x, y, rx, ry) {
  const points = ragged(random, x, y, rx, ry, 13);
  const midway = (index) =>
    points[index].map(
      (value, axis) => (value + points[(index + 1) % points.length][axis]) / 2,
    );
  const curves = points.map((point, index) => `Q${point} ${midway(index)}`);
  return `M${midway(points.length - 1)}${curves.join("")}Z`;
}

export const stain = (random, x, y, rx, ry) =>
  [1, 0.68, 0.36].map((size) => {
    const outline = blobPath(random, x, y, rx * size, ry * size);
    return [
      shape(outline, faint("#9A6A2E", 0.17)),
      stroke(outline, faint("#7C5222", 0.2), 3),
    ];
  });

export function crack(random, x, y, length, width = 4) {
  const step = length / 7;
  let across = x;
  return times(7, (index) => {
    const from = `M${across} ${y + index * step}`;
    const drift = random.between(0.1, 0.7) * step * (index % 2 ? -0.7 : 1);
    across += drift;
    return [
      stroke(`${from}l${drift} ${step}`, "#5A4E48", width * (1 - index / 9)),
      index % 3 === 1 &&
        stroke(
          `${from}l${step * 0.7} ${step * 0.3}l${step * 0.2} ${step * 0.6}`,
          "#5A4E48",
          width / 2.5,
        ),
    ];
  });
}

export const speckles = (random, x, y, rx, ry, color, count) =>
  times(count, () => {
    const angle = random.between(0, Math.PI * 2);
    const reach = random.between(0, 1);
    const size = random.between(2, 13 - reach * 9);
    return disc(
      x + Math.cos(angle) * rx * reach,
      y + Math.sin(angle) * ry * reach,
      size,
      faint(color, random.between(0.25, 0.7)),
    );
  });

export const mold = (random, x, y, rx, ry) => [
  shape(blobPath(random, x, y, rx, ry), faint("#55603F", 0.18)),
  speckles(random, x, y, rx, ry, "#39452F", (rx * ry) / 110),
];

export const rust = (random, x, y, size) => [
  times(4, () =>
    rect(
      x + random.between(-0.6, 0.5) * size,
      y,
      size / 9,
      random.between(0.5, 1.2) * size,
      faint(RUST, 0.4),
      4,
    ),
  ),
  shape(blobPath(random, x, y, size, size * 0.5), faint(RUST, 0.65)),
  speckles(random, x, y, size * 0.8, size * 0.35, "#743818", size / 5),
];

export const puddle = (random, x, y, rx) => [
  shape(blobPath(random, x, y, rx, rx * 0.17), faint("#5E93AB", 0.6)),
  stroke(
    `M${x - rx * 0.4} ${y}h${rx * 0.3}m24 9h${rx * 0.2}`,
    faint(WHITE, 0.6),
    4,
  ),
];

/** Fallen plaster, with the wooden lath showing behind. */
export function brokenPlaster(random, x, y, rx, ry) {
  const edge = ragged(random, x, y, rx, ry, 19);
  const rim = edge.map(([px, py]) => [
    x + (px - x) * random.between(1.06, 1.22),
    y + (py - y) * random.between(1.06, 1.22),
  ]);
  return [
    polygon(rim, "#EFE8D8"),
    clipped(`hole${Math.round(x)}-${Math.round(y)}`, polygon(edge, WHITE), [
      polygon(edge, "#3E322D"),
      spaced(y - ry, y + ry, ry / 13, (row) =>
        rect(
          x - rx * 1.1,
          row,
          rx * 2.2,
          18,
          darker(LUMBER, random.between(0.05, 0.3)),
        ),
      ),
      stroke(`M${edge}Z`, shadow(0.28), 16),
    ]),
  ];
}
