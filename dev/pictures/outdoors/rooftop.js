import {
  darker,
  glow,
  IRON,
  lighter,
  LUMBER,
  shadow,
  STEEL,
  WHITE,
} from "../color.js";
import {
  at,
  clipped,
  disc,
  mirroredIf,
  oval,
  polygon,
  rect,
  shape,
  stroke,
  times,
  turned,
} from "../svg.js";
import { speckles } from "../wear.js";
import { backdrop } from "./landscape.js";
import { tree } from "./plants.js";
import { chimney, clad } from "./structure.js";

const RIDGE = 350;
const EAVE = 890;
const TAB = { width: 112, height: 54 };

function shingles({ random, decay, roof, worn }, sore) {
  return times(10, (row) =>
    times(16, (column) => {
      const x = (column - (row % 2) / 2) * TAB.width;
      const y = RIDGE + row * TAB.height;
      const color = lighter(roof, random.between(0.02, 0.15));
      const nearness = 1 - Math.hypot((x - sore.x) / 420, (y - sore.y) / 210);
      if (worn > 0.15 && decay.chance(nearness * worn * 2)) {
        return [
          rect(
            x,
            y,
            TAB.width,
            TAB.height,
            darker(LUMBER, decay.between(0, 0.25)),
          ),
          rect(x, y, TAB.width, 10, shadow(0.35)),
          stroke(`M${x + 12} ${y + 28}h44m-20 13h60`, shadow(0.13), 3),
          disc(x + 88, y + 24, 3.5, IRON),
        ];
      }
      const tab = [
        rect(x + 2, y, TAB.width - 4, TAB.height - 5, color, 3),
        rect(x + 2, y + TAB.height - 9, TAB.width - 4, 4, glow(0.1)),
      ];
      return decay.chance(worn * 0.2)
        ? turned(decay.between(-7, -2), x, y, tab)
        : tab;
    }),
  );
}

const ventPipe = () => [
  polygon([0, 0, 110, 44, 80, 56, -20, 20], shadow(0.2)),
  rect(-44, -22, 88, 54, darker(STEEL, 0.2), 8),
  oval(0, 2, 30, 16, IRON),
  rect(-15, -92, 30, 96, STEEL, 6),
  oval(0, -90, 15, 6, IRON),
];

const turbine = () => [
  oval(30, 20, 70, 20, shadow(0.2)),
  rect(-34, -50, 68, 70, darker(STEEL, 0.15), 8),
  oval(0, -84, 58, 50, STEEL),
  [-70, -34, 0, 34, 70].map((bow) =>
    stroke(`M${bow / 4}-130q${bow} 46 0 92`, shadow(0.25), 4),
  ),
];

/** The roof from a ladder, in the property's own shingles and siding. */
export function rooftop(scene) {
  const { random, decay, roof, season, worn } = scene;
  const hip = random.between(160, 420);
  const outline = [-120, EAVE, hip, RIDGE, 1600, RIDGE, 1600, EAVE];
  const stack = random.between(1080, 1200);
  return mirroredIf(scene.mirrored, [
    backdrop(scene, 760),
    [90, 560, 1460].map((x) => tree(scene, x, 800, random.between(1.2, 1.5))),
    clad(
      [0, EAVE, 1600, EAVE, 1600, 1067, 0, 1067],
      scene.wall,
      scene.material,
    ),
    rect(0, EAVE, 1600, 90, shadow(0.2)),
    clipped("roof", polygon(outline, WHITE), [
      polygon(outline, darker(roof, 0.35)),
      shingles(scene, {
        x: random.between(640, 800),
        y: random.between(540, 640),
      }),
      times(worn * 4, () =>
        speckles(
          decay,
          decay.between(200, 1500),
          decay.between(740, 850),
          130,
          36,
          "#8CA352",
          70,
        ),
      ),
    ]),
    stroke(`M-120 ${EAVE}L${hip} ${RIDGE}H1620`, darker(roof, 0.16), 30),
    season.snow &&
      stroke(`M-128 ${EAVE - 10}L${hip - 6} ${RIDGE - 14}H1620`, "#FFFFFF", 24),
    at(stack, 540, [
      polygon([80, -150, 210, -90, 210, 50, -60, 16], shadow(0.2)),
      rect(-98, -34, 196, 52, darker(STEEL, 0.12), 4),
      at(0, 0, chimney(0, 104, 0), 3),
    ]),
    at(
      random.between(400, 470),
      random.between(540, 620),
      random.pick([ventPipe, turbine])(),
    ),
    times(worn * 70, () =>
      oval(
        decay.between(0, 1600),
        EAVE - decay.between(0, 14),
        17,
        8,
        decay.pick(["#B9772F", "#8D5A2B", "#D2A24A"]),
      ),
    ),
    rect(0, EAVE, 1600, 44, WHITE),
    rect(0, EAVE + 30, 1600, 14, shadow(0.12)),
    times(5, (index) =>
      shape(`M${150 + index * 320} ${EAVE}h12v44h-12Z`, shadow(0.1)),
    ),
  ]);
}
