import {
  darker,
  faint,
  glow,
  IRON,
  LAMPLIGHT,
  lighter,
  LUMBER,
  shadow,
  STEEL,
  WHITE,
} from "../color.js";
import {
  at,
  disc,
  HEIGHT,
  mirroredIf,
  polygon,
  rect,
  shape,
  spaced,
  stroke,
  times,
  WIDTH,
} from "../svg.js";
import { texture } from "../textures.js";
import { blobPath, mold } from "../wear.js";
import { footShadow } from "./decor.js";
import { FABRICS, outlook } from "./room.js";

/** Where the basement wall meets the slab. */
export const SLAB = 822;

const WALL_PAINTS = ["#DCD2BC", "#BFD0C8", "#BCCBD6", "#DDC7AE", "#D9D6B8"];

export const pipe = (d, color, width) => [
  at(8, 8, stroke(d, shadow(0.12), width, "butt")),
  stroke(d, color, width, "butt"),
  at(-width / 5, -width / 5, stroke(d, glow(0.3), width / 5, "butt")),
];

/** A maker's or warning label, with lines standing in for its print. */
export const sticker = (x, y, width, height, band) => [
  rect(x, y, width, height, WHITE, 4),
  rect(x, y, width, 22, band, 4),
  times((height - 44) / 15, (line) =>
    rect(
      x + 10,
      y + 34 + line * 15,
      (width - 20) * (line % 2 ? 0.65 : 1),
      5,
      shadow(0.35),
      2,
    ),
  ),
];

const carton = (x, y, width, height) => [
  rect(x, y - height, width, height, LUMBER, 3),
  rect(x + width / 2 - 10, y - height, 20, height * 0.4, glow(0.45)),
  rect(x, y - 6, width, 6, shadow(0.12)),
];

const cartons = () => [
  footShadow(150),
  carton(-130, 0, 150, 120),
  carton(26, 0, 110, 90),
  carton(-104, -120, 112, 92),
];

const shelving = ({ random }) => [
  footShadow(150),
  times(3, (shelf) => {
    const y = -40 - shelf * 130;
    const can = (x) => [
      rect(x, y - 66, 58, 66, STEEL, 5),
      rect(x, y - 50, 58, 34, random.pick(FABRICS)),
    ];
    return [
      random.chance(0.6) ? spaced(-104, 40, 3, can) : carton(-90, y, 150, 88),
      rect(-126, y, 252, 14, darker(LUMBER, 0.2)),
    ];
  }),
  stroke("M-124 0V-400M124 0V-400", darker(LUMBER, 0.35), 13),
];

const washer = ({ random }) => [
  footShadow(140),
  rect(-112, -270, 224, 270, WHITE, 14),
  stroke("M-108-212H108M-88-240h56", STEEL, 6),
  disc(72, -241, 14, STEEL),
  disc(0, -110, 76, STEEL),
  disc(0, -110, 58, "#4F7590"),
  stroke("M-36-120a38 38 0 0 1 30-28", glow(0.5), 8),
  rect(-70, -344, 54, 74, random.pick(FABRICS), 12),
];

const stepladder = ({ random }) => [
  footShadow(120),
  spaced(-70, -310, 4, (y) =>
    stroke(`M${-88 - y / 8} ${y}H${88 + y / 8}`, darker(LUMBER, 0.2), 14),
  ),
  stroke("M-90 0L-42-380H42L90 0", random.pick(FABRICS), 16),
];

/** A block-walled basement with its clutter pushed aside for the subject. */
export function basement(scene, subject) {
  const { random, decay, worn } = scene;
  const paint = scene.deal(WALL_PAINTS);
  return mirroredIf(random.chance(0.5), [
    rect(0, 0, WIDTH, SLAB, paint),
    rect(0, 0, WIDTH, SLAB, texture("block")),
    times(worn * 6, () =>
      shape(
        blobPath(decay, decay.between(0, WIDTH), SLAB, 240, 170 * worn),
        faint("#6E6444", 0.16),
      ),
    ),
    worn > 0.6 && mold(decay, decay.pick([430, 1180]), 750, 130, 60),
    rect(0, SLAB, WIDTH, HEIGHT - SLAB, darker(paint, 0.3)),
    rect(0, SLAB, WIDTH, 14, shadow(0.14)),
    polygon(
      [420, SLAB + 14, 1180, SLAB + 14, 1420, HEIGHT, 180, HEIGHT],
      glow(0.1),
    ),
    outlook(scene, 270, 180, 220, 100),
    rect(0, 0, WIDTH, 104, darker(LUMBER, 0.5)),
    spaced(20, 1540, 9, (x) => [
      rect(x, 0, 40, 92, darker(LUMBER, 0.1)),
      rect(x + 40, 0, 18, 92, shadow(0.2)),
    ]),
    rect(0, 90, WIDTH, 26, lighter(LUMBER, 0.05)),
    rect(0, 116, WIDTH, 16, shadow(0.13)),
    at(1290, 116, [
      disc(0, 122, 110, glow(0.16)),
      disc(0, 122, 60, glow(0.26)),
      stroke("M0 0V80", IRON, 5),
      disc(0, 122, 25, LAMPLIGHT),
      rect(-13, 76, 26, 26, IRON, 4),
    ]),
    at(230, 870, random.pick([shelving, washer])(scene)),
    at(1400, 880, random.pick([cartons, stepladder])(scene)),
    subject,
  ]);
}
