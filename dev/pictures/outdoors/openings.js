/** Windows and doors, placed by their center and the height of their foot. */
import {
  BRASS,
  CONCRETE,
  darker,
  glow,
  IRON,
  LAMPLIGHT,
  LUMBER,
  mix,
  shadow,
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

const glassOf = ({ sky, worn }) =>
  sky.dusk && worn < 0.7 ? LAMPLIGHT : mix("#3F6078", sky.top, 0.16);

const glazing = (scene, width, height, columns, rows) => [
  rect(-width / 2 - 8, -height - 8, width + 16, height + 16, WHITE, 2),
  rect(-width / 2, -height, width, height, glassOf(scene)),
  polygon(
    [-width / 2, -height, width * 0.3, -height, -width / 2, -height * 0.2],
    glow(0.17),
  ),
  rect(-width / 2, -height, width, 7, shadow(0.2)),
  times(columns - 1, (index) =>
    rect(((index + 1) / columns - 0.5) * width - 2, -height, 4, height, WHITE),
  ),
  rows > 1 && rect(-width / 2, -height / 2 - 3, width, 6, WHITE),
];

const boards = (decay, width, height) =>
  spaced(6 - height, -28, 3, (y) =>
    turned(
      decay.between(-7, 7),
      0,
      y,
      rect(
        -width / 2 - 12,
        y,
        width + 24,
        24,
        darker(LUMBER, decay.between(0, 0.2)),
        2,
      ),
    ),
  );

export function sash(scene, x, sill, width = 70, height = 104) {
  const { decay, worn, accent } = scene;
  const shutter = (left) =>
    turned(decay.chance(worn * worn * 0.3) ? 9 : 0, left, -height, [
      rect(left, -height - 6, 24, height + 12, accent, 2),
      spaced(8 - height, -10, 7, (y) => rect(left + 5, y, 14, 3, shadow(0.2))),
    ]);
  return at(x, -sill, [
    scene.shutters && [shutter(-width / 2 - 34), shutter(width / 2 + 10)],
    glazing(scene, width, height, width > 100 ? 3 : scene.panes, 2),
    rect(-width / 2 - 10, 12, width + 20, 8, shadow(0.14)),
    rect(-width / 2 - 14, 4, width + 28, 9, WHITE, 2),
    decay.chance((worn - 0.55) * 0.9) && boards(decay, width, height),
  ]);
}

export const plainSash = (scene, ...placement) =>
  sash({ ...scene, shutters: false }, ...placement);

export const porthole = (scene, x, height) =>
  at(x, -height, [
    disc(0, 0, 28, WHITE),
    disc(0, 0, 20, glassOf(scene)),
    stroke("M-20 0h40M0-20v40", WHITE, 3),
  ]);

export const slider = (scene, x, foot, height = 140) =>
  at(x, -foot - 8, glazing(scene, 104, height, 2, 1));

export const steps = (x, color = CONCRETE) =>
  times(3, (step) => [
    rect(
      x - 56 - step * 10,
      step * 13 - 30,
      112 + step * 20,
      14,
      darker(color, 0.14),
    ),
    rect(x - 58 - step * 10, step * 13 - 30, 116 + step * 20, 6, color, 2),
  ]);

/** The front door, or from behind the patio door. */
export function doorway(scene, x) {
  if (scene.rear) return slider(scene, x, 28);
  return at(x, -30, [
    rect(-47, -160, 94, 160, WHITE, 2),
    rect(-53, -167, 106, 11, WHITE, 2),
    rect(-37, -150, 74, 150, scene.door),
    scene.panes === 2
      ? shape("M-25-108a25 27 0 0 1 50 0Z", glassOf(scene))
      : spaced(-26, 11, 3, (left) => rect(left, -136, 15, 30, glassOf(scene))),
    [-26, 4].map((left) => rect(left, -92, 22, 76, shadow(0.14), 2)),
    disc(30, -72, 4.5, BRASS),
    scene.sky.dusk && disc(63, -122, 26, glow(0.3)),
    rect(56, -136, 15, 26, IRON, 4),
    rect(59, -130, 9, 15, LAMPLIGHT, 2),
  ]);
}

export function garageDoor(scene, x, width = 190) {
  if (scene.rear) return sash(scene, x, 84, 70, 70);
  return at(x - width / 2, 0, [
    rect(-10, -160, width + 20, 160, WHITE),
    rect(0, -150, width, 150, "#E6E1D5"),
    spaced(-150, -38, 4, (y) => rect(0, y, width, 4, shadow(0.13))),
    spaced(12, width - 44, 4, (left) =>
      rect(left, -138, 32, 18, glassOf(scene), 2),
    ),
    rect(width / 2 - 12, -24, 24, 5, IRON, 2),
  ]);
}
