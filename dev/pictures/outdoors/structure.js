/** Walls and roofs. A building stands on y = 0, centered on x = 0; heights count upward. */
import {
  BRICK,
  darker,
  faint,
  lighter,
  LUMBER,
  shadow,
  WHITE,
} from "../color.js";
import { polygon, rect, shape, stroke, times, turned } from "../svg.js";
import { texture } from "../textures.js";
import { blobPath } from "../wear.js";

export const clad = (points, color, material) => [
  polygon(points, color),
  polygon(points, texture(material)),
];

const box = (left, right, top, bottom) => [
  left,
  -bottom,
  left,
  -top,
  right,
  -top,
  right,
  -bottom,
];

function weathering({ decay, worn, wall, material }, left, right, height) {
  return times((worn * (right - left) * height) / 14000, () => {
    const x = decay.between(left + 40, right - 70);
    const y = -decay.between(56, height - 36);
    const bare = material === "brick" ? darker(wall, 0.3) : "#94806A";
    return decay.chance(0.5)
      ? shape(blobPath(decay, x, y, 38, 28), faint("#5C4A2E", 0.15))
      : [
          rect(x, y, decay.between(24, 52), 11, bare, 3),
          rect(x - 14, y + 14, decay.between(18, 38), 9, bare, 3),
        ];
  });
}

/** A wall, with `peak` as the flat points of whatever rises above its eaves. */
export function facade(scene, left, right, height, peak = []) {
  const width = right - left;
  const boarded = !["brick", "stucco"].includes(scene.material);
  return [
    polygon([left, 0, right, 0, right + 50, 22, left + 16, 22], shadow(0.13)),
    clad(
      [left, 0, left, -height, ...peak, right, -height, right, 0],
      scene.wall,
      scene.material,
    ),
    weathering(scene, left, right, height),
    boarded &&
      [left, right - 11].map((x) => rect(x, -height, 11, height, WHITE)),
    clad(box(left - 3, left + width + 3, 28, 0), "#A79E92", "brick"),
  ];
}

/** The roof's edge over a gable, along flat points from eave to eave. */
export function rake({ roof, season }, points, thickness = 26) {
  const lowered = (drop) =>
    `M${points.map((value, index) => (index % 2 ? value + drop : value))}`;
  return [
    stroke(lowered(thickness * 0.5), WHITE, thickness * 0.7, "butt"),
    stroke(lowered(-thickness * 0.25), roof, thickness, "butt"),
    season.snow &&
      stroke(lowered(-thickness * 0.85), "#FFFFFF", thickness * 0.55),
  ];
}

/** The triangle that faces the street, from eaves at `height` up by `rise`. */
export function gable(scene, left, right, height, rise, thickness = 26) {
  const middle = (left + right) / 2;
  const top = -height - rise;
  const eave = -height + (thickness * rise) / (middle - left);
  const depth = thickness * 1.7;
  return [
    clad(
      [left, 1 - height, middle, top, right, 1 - height],
      scene.wall,
      scene.material,
    ),
    polygon(
      [
        left,
        -height,
        middle,
        top,
        right,
        -height,
        right,
        depth - height,
        middle,
        top + depth,
        left,
        depth - height,
      ],
      shadow(0.14),
    ),
    rake(
      scene,
      [left - thickness, eave, middle, top, right + thickness, eave],
      thickness,
    ),
  ];
}

/** A slope seen from its eave; `inset` draws the ridge in, making a hip. */
export function slope(scene, left, right, height, rise, inset = 24) {
  const { roof, decay, worn, season } = scene;
  const [from, to, top] = [left - 26, right + 26, -height - rise];
  const somewhere = () => {
    const up = decay.between(0.3, 0.75);
    return [
      decay.between(from + inset * up + 30, to - inset * up - 70),
      -height - rise * up,
    ];
  };
  const drift = inset * 0.3;
  return [
    rect(left, -height, right - left, 26, shadow(0.16)),
    clad(
      [from, -height, from + inset, top, to - inset, top, to, -height],
      lighter(roof, 0.06),
      "shingle",
    ),
    stroke(`M${from + inset} ${top}H${to - inset}`, darker(roof, 0.15), 8),
    season.snow &&
      shape(
        `M${from + inset - 4} ${top - 7}H${to - inset + 4}L${to - drift} ${top + rise * 0.7}Q${(from + to * 3) / 4} ${top + rise * 0.45} ${(from + to) / 2} ${top + rise * 0.66}T${from + drift} ${top + rise * 0.7}Z`,
        "#FAFCFE",
      ),
    !season.snow &&
      times((worn * (to - from) * rise) / 13000, () => {
        const [x, y] = somewhere();
        return [
          rect(x, y, 40, 14, darker(LUMBER, 0.1)),
          rect(
            x + decay.pick([-20, 20]),
            y + 15,
            36,
            13,
            decay.pick([darker(roof, 0.45), darker(LUMBER, 0.25)]),
          ),
        ];
      }),
    turned(
      worn > 0.7 && decay.chance(0.6) ? 1.6 : 0,
      from,
      -height,
      rect(from - 4, -height - 3, to - from + 8, 13, WHITE, 4),
    ),
  ];
}

export const chimney = (x, top, bottom) => [
  clad(box(x - 27, x + 27, top, bottom), BRICK, "brick"),
  rect(x + 11, -top, 16, top - bottom, shadow(0.16)),
  rect(x - 34, -top - 12, 68, 15, darker(BRICK, 0.3), 2),
];

/** The bracketed top of a flat-roofed building. */
export const cornice = ({ roof, season }, left, right, height) => [
  rect(left, -height, right - left, 48, shadow(0.14)),
  rect(left, -height, right - left, 34, WHITE),
  times((right - left - 20) / 40, (index) =>
    rect(left + 16 + index * 40, -height, 12, 24, roof, 2),
  ),
  rect(left - 10, -height - 18, right - left + 20, 22, roof, 3),
  season.snow &&
    rect(left - 12, -height - 28, right - left + 24, 14, "#FFFFFF", 7),
];
