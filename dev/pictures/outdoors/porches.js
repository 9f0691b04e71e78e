import { darker, LUMBER, shadow, WHITE } from "../color.js";
import { rect, spaced } from "../svg.js";
import { doorway, steps } from "./openings.js";
import { gable, slope } from "./structure.js";

export const railing = ({ decay, worn }, left, right, foot, color) =>
  right - left > 30 && [
    spaced(
      left,
      right - 5,
      (right - left) / 16,
      (x) =>
        !decay.chance(worn * worn * 0.25) && rect(x, -foot - 52, 5, 52, color),
    ),
    rect(left - 2, -foot - 57, right - left + 4, 8, color, 2),
    rect(left, -foot - 11, right - left, 5, color),
  ];

const platform = (scene, left, right, doorX, color) => [
  rect(left, -28, right - left, 34, darker(color, 0.5)),
  spaced(left, right - 8, (right - left) / 18, (x) =>
    rect(x, -28, 8, 34, darker(color, 0.16)),
  ),
  railing(scene, left, doorX - 80, 32, color),
  railing(scene, doorX + 80, right, 32, color),
  rect(left - 6, -35, right - left + 12, 11, color, 2),
];

const deck = (scene, doorX) => [
  doorway(scene, doorX),
  platform(scene, doorX - 170, doorX + 170, doorX, LUMBER),
  steps(doorX, LUMBER),
];

/** Each kind of entrance turns into a deck when the house is seen from behind. */
export const stoop = (scene, doorX) =>
  scene.rear ? deck(scene, doorX) : [doorway(scene, doorX), steps(doorX)];

const column = (x) => [
  rect(x - 8, -212, 16, 182, WHITE),
  rect(x + 3, -212, 5, 182, shadow(0.1)),
  rect(x - 13, -204, 26, 9, WHITE),
  rect(x - 13, -42, 26, 12, WHITE),
];

export const portico = (scene, doorX) => [
  stoop(scene, doorX),
  !scene.rear && [
    [-84, 84].map((offset) => column(doorX + offset)),
    gable(
      { ...scene, wall: WHITE, material: "stucco" },
      doorX - 94,
      doorX + 94,
      206,
      50,
      15,
    ),
  ],
];

export function porch(scene, left, right, doorX) {
  if (scene.rear) return deck(scene, doorX);
  const inner = [doorX - 86, doorX + 86].filter(
    (x) => x > left + 60 && x < right - 60,
  );
  return [
    doorway(scene, doorX),
    rect(left, -212, right - left, 184, shadow(0.1)),
    platform(scene, left, right, doorX, WHITE),
    slope(scene, left, right, 216, 52, 44),
    [left + 10, ...inner, right - 10].map(column),
    steps(doorX),
  ];
}
