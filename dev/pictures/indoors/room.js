import { darker, glow, lighter, mix, shadow, WHITE } from "../color.js";
import {
  at,
  clipped,
  disc,
  HEIGHT,
  mirroredIf,
  oval,
  polygon,
  rect,
  shape,
  spaced,
  stroke,
  times,
  WIDTH,
} from "../svg.js";
import { texture } from "../textures.js";
import { blobPath, brokenPlaster, crack, stain } from "../wear.js";

/** Where the back wall meets the floor. */
const FLOOR = 810;
const CEILING = 110;
const [LEFT, RIGHT] = [150, 1450];

const PAINTS = [
  "#EFE2C8",
  "#CFDDD0",
  "#C9DAE2",
  "#F0D5C2",
  "#E9DDA9",
  "#DAD2E2",
  "#B5CBC4",
  "#EDE7DC",
];
export const WOODS = ["#C4935F", "#A9744A", "#D6B080", "#8E6244"];
export const FABRICS = [
  "#377473",
  "#C8683F",
  "#3F5F85",
  "#D9A441",
  "#7C9468",
  "#A2504C",
  "#7A6A94",
];

/** Carries a point on the back wall's foot forward to height `y`. */
const forward = (x, y) => [800 + (x - 800) * (1 + (y - FLOOR) / 380), y];

export const floorPatch = (left, right, far, near, color) =>
  polygon(
    [
      forward(left, far),
      forward(right, far),
      forward(right, near),
      forward(left, near),
    ],
    color,
  );

export function plankFloor({ random }) {
  const wood = random.pick(WOODS);
  return times(20, (index) => {
    const left = LEFT + index * 65;
    const joint = random.between(FLOOR + 20, HEIGHT);
    return [
      floorPatch(left, left + 66, FLOOR, HEIGHT, darker(wood, 0.22)),
      floorPatch(
        left + 1,
        left + 64,
        FLOOR,
        joint,
        darker(wood, random.between(0, 0.09)),
      ),
      floorPatch(
        left + 1,
        left + 64,
        joint + 2,
        HEIGHT + 2,
        darker(wood, random.between(0, 0.09)),
      ),
    ];
  });
}

export function checkerFloor(color) {
  const rows = [FLOOR, 842, 882, 932, 994, 1070];
  return times(5, (row) =>
    times(13, (column) =>
      floorPatch(
        LEFT + column * 100,
        LEFT + column * 100 + 101,
        rows[row],
        rows[row + 1] + 1,
        (row + column) % 2 ? color : "#F1EBDD",
      ),
    ),
  );
}

/** The ceiling and the two side walls, which give the flat back wall its depth. */
const drawEnclosure = (paint, ceiling) => [
  rect(0, 0, WIDTH, CEILING, ceiling),
  polygon([0, 20, LEFT, CEILING, LEFT, FLOOR, 0, 899], darker(paint, 0.08)),
  polygon(
    [WIDTH, 20, RIGHT, CEILING, RIGHT, FLOOR, WIDTH, 899],
    darker(paint, 0.15),
  ),
];

const aging = ({ decay, worn }) => [
  worn > 0.25 &&
    stain(decay, decay.between(350, 1250), 130, 240 * worn, 130 * worn),
  worn > 0.45 &&
    crack(decay, decay.between(190, 260), CEILING + 14, 330 * worn),
  worn > 0.7 && brokenPlaster(decay, decay.between(1280, 1340), 230, 84, 62),
  times(worn * 6, () =>
    shape(
      blobPath(
        decay,
        decay.between(200, 1400),
        decay.between(900, 1040),
        110,
        20,
      ),
      shadow(0.1),
    ),
  ),
];

/** A papered or painted room around its furniture. */
export function room(scene, floor, furniture) {
  const { random, worn } = scene;
  const paint = mix(random.pick(PAINTS), "#C9B994", worn * 0.25);
  const paper = random.pick([null, null, "stripes", "sprigs"]);
  return mirroredIf(random.chance(0.5), [
    rect(0, 0, WIDTH, HEIGHT, paint),
    paper && rect(LEFT, CEILING, RIGHT - LEFT, FLOOR - CEILING, texture(paper)),
    floor,
    drawEnclosure(paint, lighter(paint, 0.6)),
    stroke(`M-10 14L${LEFT} ${CEILING}H${RIGHT}L1610 14`, WHITE, 16, "butt"),
    stroke(
      `M-10 890L${LEFT} ${FLOOR - 12}H${RIGHT}L1610 890`,
      WHITE,
      28,
      "butt",
    ),
    aging(scene),
    furniture,
  ]);
}

/** A window onto the property's own sky and season, placed by its top center. */
export function outlook({ sky, season, random, worn }, x, y, width, height) {
  const half = width / 2;
  return at(x, y, [
    rect(-half - 16, -16, width + 32, height + 32, WHITE, 4),
    clipped(`view${Math.round(x)}`, rect(-half, 0, width, height, WHITE), [
      rect(-half, 0, width, height, mix(sky.top, sky.low, 0.3)),
      rect(random.between(-half, 0), height * 0.18, 100, 24, glow(0.8), 12),
      oval(-40, height, width, height * 0.3, season.hill),
      times(3, (index) =>
        disc(
          half - index * 34,
          height * (0.62 + index * 0.16),
          height * 0.2,
          darker(season.leaves[0], index * 0.06),
        ),
      ),
      rect(-half, 0, width, 9, shadow(0.12)),
      worn > 0.8 &&
        stroke(
          `M${-half} 30l54 40l-20 50m20-50l44-26m-44 26l40 44`,
          WHITE,
          2.5,
        ),
    ]),
    stroke(`M0 0V${height}M${-half} ${height / 2}H${half}`, WHITE, 9, "butt"),
    rect(-half - 20, height + 22, width + 40, 10, shadow(0.1)),
    rect(-half - 28, height + 8, width + 56, 16, WHITE, 4),
  ]);
}

export const curtains = (x, y, width, drop, color) =>
  at(x, y - 40, [
    [-1, 1].map((side) => {
      const edge = side * (width / 2 + 62);
      return [
        shape(
          `M${edge} 0h${-side * 108}q0 ${drop * 0.45} ${side * 62} ${drop * 0.62}L${edge - side * 68} ${drop}H${edge}Z`,
          color,
        ),
        spaced(24, 70, 2, (fold) =>
          stroke(
            `M${edge - side * fold} 10q0 ${drop * 0.4} ${side * fold * 0.55} ${drop * 0.58}V${drop - 8}`,
            shadow(0.1),
            6,
          ),
        ),
        stroke(`M${edge} ${drop * 0.62}h${-side * 46}`, WHITE, 9),
      ];
    }),
    stroke(`M${-width / 2 - 78} 0H${width / 2 + 78}`, "#5A4638", 10),
  ]);

export const sunPatch = (x) =>
  [0, 130].map((offset) =>
    polygon(
      [
        x - 120 + offset,
        850,
        x + offset,
        850,
        x + 130 + offset * 1.3,
        1030,
        x - 26 + offset * 1.3,
        1030,
      ],
      glow(0.16),
    ),
  );
