import { glow, shadow } from "./color.js";
import { element, rect, stroke } from "./svg.js";

const pattern = (id, width, height, children) =>
  element(
    "pattern",
    { id, width, height, patternUnits: "userSpaceOnUse" },
    children,
  );

/** Staggered courses, four by four, with a few units lighter or darker. */
function courses(id, width, height, joint, thickness) {
  const joints = [0, 1, 2, 3].map((row) => {
    const ends = [0, 1, 2, 3].map(
      (column) =>
        `M${(column + (row % 2) / 2) * width + 2} ${row * height + 2}v${height}`,
    );
    return `M0 ${row * height + 2}h${width * 4}${ends.join("")}`;
  });
  const unit = (column, row, tint) =>
    rect(column * width + 2, row * height + 2, width, height, tint);
  return pattern(id, width * 4, height * 4, [
    unit(0, 0, shadow(0.07)),
    unit(2.5, 1, glow(0.07)),
    unit(2, 2, shadow(0.05)),
    unit(0.5, 3, glow(0.05)),
    stroke(joints.join(""), joint, thickness, "butt"),
  ]);
}

/** See-through patterns that lay a material over any color. */
export const TEXTURES = element("defs", {}, [
  pattern("siding", 200, 20, rect(0, 0, 200, 3, shadow(0.1))),
  pattern("batten", 28, 200, [
    rect(0, 0, 4, 200, glow(0.12)),
    rect(4, 0, 3, 200, shadow(0.12)),
  ]),
  pattern(
    "stucco",
    110,
    90,
    stroke("M10 14h14M66 34h9M34 66h18M90 78h6", shadow(0.07), 4),
  ),
  pattern("squares", 56, 56, stroke("M0 2h56M2 0v56", glow(0.55), 3, "butt")),
  pattern("stripes", 64, 200, rect(0, 0, 28, 200, glow(0.2))),
  pattern(
    "sprigs",
    80,
    80,
    stroke("M14 16l6 9l6-9M54 56l6 9l6-9", glow(0.45), 4),
  ),
  courses("brick", 34, 15, glow(0.2), 2),
  courses("shake", 22, 24, shadow(0.11), 2),
  courses("shingle", 40, 18, shadow(0.16), 2),
  courses("subway", 60, 28, shadow(0.09), 2),
  courses("block", 170, 82, shadow(0.1), 4),
]);

export const texture = (name) => `url(#${name})`;
