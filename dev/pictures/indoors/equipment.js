import {
  BRASS,
  COPPER,
  darker,
  glow,
  IRON,
  lighter,
  LUMBER,
  RED,
  shadow,
  STEEL,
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
} from "../svg.js";
import { blobPath, puddle, rust } from "../wear.js";
import { basement, pipe, sticker } from "./basement.js";
import { footShadow } from "./decor.js";

const ENAMELS = ["#7F9FA8", "#E9E2D0", "#6F8F7F", "#5F7C9B", "#C9B58F"];
const WARNING = "#F2C53D";
const COLD = "#3C7DB5";

const breakers = ({ random }) => [
  rect(-52, -226, 104, 52, IRON, 5),
  rect(-32, -210, 64, 20, RED, 4),
  times(9, (row) =>
    [-1, 1].map((side) => {
      const y = -152 + row * 42;
      return [
        rect(side * 50 - 46, y, 92, 36, IRON, 3),
        rect(
          side * 50 + random.pick([-30, -30, 4]),
          y + 9,
          26,
          18,
          random.pick([STEEL, STEEL, STEEL, RED, COLD]),
          3,
        ),
        rect(side * 124 - 20, y + 7, 40, 22, WHITE, 2),
        rect(side * 124 - 14, y + 16, random.between(14, 28), 4, shadow(0.4)),
      ];
    }),
  ),
];

const fuses = ({ random }) => [
  rect(-126, -220, 252, 440, IRON, 8),
  [-104, 10].map((x) => [
    rect(x, -198, 94, 110, "#574A44", 6),
    stroke(`M${x + 24}-142h46`, STEEL, 8),
  ]),
  times(3, (row) =>
    [-58, 58].map((x) =>
      at(x, row * 92 - 24, [
        disc(0, 0, 38, WHITE),
        disc(0, 0, 29, random.pick([RED, COLD, "#6FA05E", WARNING])),
        disc(0, 0, 14, glow(0.65)),
      ]),
    ),
  ),
];

export function panel(scene) {
  const { random, decay, worn } = scene;
  const enamel = random.pick(["#8FA3AD", "#9DAAA2", "#7C909F"]);
  const cable = (x, index) =>
    stroke(
      `M${x} 290V${236 + Math.abs(index - 2.5) * 6}Q${x} 190 ${x + (index - 2.5) * 30} 170T${x + (index - 2.5) * 56} 116`,
      random.pick([WHITE, WARNING, WHITE, "#E58A3C", IRON]),
      10,
      "butt",
    );
  return basement(scene, [
    rect(480, 230, 660, 580, shadow(0.13), 4),
    rect(470, 220, 660, 580, lighter(LUMBER, 0.15), 4),
    spaced(260, 760, 9, (y) =>
      stroke(
        `M490 ${y}q150 ${random.between(-24, 24)} 310 0t310 0`,
        shadow(0.06),
        4,
      ),
    ),
    spaced(710, 890, 6, cable),
    pipe("M960 380h70q36 0 36 36V620", STEEL, 16),
    at(1066, 660, [
      rect(-36, -52, 72, 104, STEEL, 8),
      [-22, 22].map((y) => [
        disc(0, y, 18, WHITE),
        stroke(`M-6 ${y - 5}v9M6 ${y - 5}v9`, IRON, 3),
      ]),
    ]),
    at(800, 524, [
      rect(-164, -250, 350, 524, shadow(0.2), 10),
      rect(-175, -262, 350, 524, enamel, 10),
      rect(-156, -243, 312, 486, lighter(enamel, 0.25), 6),
      polygon(
        [-175, -250, -320, -286, -320, 286, -175, 250],
        darker(enamel, 0.12),
      ),
      sticker(-300, -180, 104, 220, COLD),
      shape("M-248 90l44 78h-88Z", WARNING),
      shape("M-244 114l-16 28h12l-5 20l18-28h-12Z", IRON),
      worn > 0.65 ? fuses(scene) : breakers(scene),
      worn > 0.35 && rust(decay, 100, 232, 64 * worn),
      worn > 0.8 && [
        shape(blobPath(decay, 96, -70, 70, 100), shadow(0.35)),
        stroke("M120-90q110-50 90 60t40 90", RED, 7),
        stroke("M120-60q70 10 56 110", IRON, 7),
      ],
    ]),
  ]);
}

export function furnace(scene) {
  const { random, decay, worn } = scene;
  const enamel = random.pick(ENAMELS);
  const flue = random.pick([
    [WHITE, 34],
    [darker(STEEL, 0.15), 54],
  ]);
  const louvers = (top, count) =>
    times(count, (row) =>
      rect(-120, top + row * 20, 240, 9, darker(enamel, 0.45), 4),
    );
  return basement(scene, [
    worn > 0.6 && puddle(decay, 720, 940, 280),
    at(790, 900, [
      at(70, 0, footShadow(330)),
      rect(190, -784, 160, 770, darker(STEEL, 0.08)),
      spaced(-680, -130, 5, (y) => rect(186, y, 168, 9, darker(STEEL, 0.25))),
      rect(168, -240, 26, 220, WHITE),
      pipe("M-160-470h-70q-50 0-50-50V-784", ...flue),
      polygon(
        [-150, -540, -150, -640, -116, -784, 116, -784, 150, -640, 150, -540],
        lighter(STEEL, 0.25),
      ),
      stroke("M-150-640H150L-150-544M-150-640L150-544", shadow(0.14), 4),
      rect(-172, -546, 344, 540, darker(enamel, 0.14), 10),
      rect(-158, -530, 316, 290, enamel, 6),
      rect(-158, -228, 316, 206, enamel, 6),
      louvers(-502, random.pick([4, 6])),
      rect(-120, -350, 130, 70, IRON, 10),
      spaced(-96, -14, 4, (x) =>
        shape(
          `M${x}-292q-18-14 0-44q18 30 0 44`,
          worn > 0.6 ? "#F0913A" : "#6DB8F0",
        ),
      ),
      sticker(40, -366, 84, 104, RED),
      random.chance(0.5)
        ? louvers(-170, 6)
        : [
            sticker(-120, -190, 110, 134, WARNING),
            rect(40, -190, 80, 16, IRON, 8),
          ],
      pipe("M-172-300H-350V-784M-350-300v110", IRON, 15),
      rect(-364, -440, 28, 44, BRASS, 5),
      stroke("M-350-418h-52", RED, 13),
      times(worn * 4 - 0.6, () =>
        rust(
          decay,
          decay.between(-100, 100),
          decay.pick([-90, -240, -80]),
          66 * worn,
        ),
      ),
    ]),
  ]);
}

export function waterHeater(scene) {
  const { random, decay, worn } = scene;
  const enamel = random.pick(ENAMELS);
  const half = random.between(135, 165);
  const top = -random.between(520, 590);
  const valve = (x, color) => [
    rect(x - 15, top - 96, 30, 42, BRASS, 6),
    stroke(`M${x} ${top - 76}h${Math.sign(x) * 54}`, color, 13),
  ];
  return basement(scene, [
    worn > 0.45 && puddle(decay, 880, 935, 340 * worn),
    at(800, 900, [
      footShadow(half + 70),
      pipe(
        `M-88 ${top + 10}V-710q0-26-26-26H-340q-26 0-26-26V-784`,
        COPPER,
        17,
      ),
      pipe(`M88 ${top + 10}V-710q0-26 26-26H300q26 0 26-26V-784`, COPPER, 17),
      valve(-88, RED),
      valve(88, COLD),
      random.chance(0.6) && [
        pipe("M250-736v50", COPPER, 14),
        rect(204, -696, 92, 126, lighter(COLD, 0.25), 40),
        rect(204, -638, 92, 7, shadow(0.2)),
      ],
      pipe(`M0 ${top - 40}V-784`, STEEL, 62),
      polygon(
        [-32, top - 62, 32, top - 62, 58, top - 20, -58, top - 20],
        darker(STEEL, 0.2),
      ),
      oval(0, top + 12, half, 34, darker(enamel, 0.25)),
      rect(-half, top + 10, half * 2, -top - 24, enamel, 10),
      rect(half - 62, top + 10, 62, -top - 24, shadow(0.12), 10),
      rect(22 - half, top + 44, 18, -top - 110, glow(0.3), 9),
      rect(-half - 26, -28, half * 2 + 52, 30, darker(STEEL, 0.15), 8),
      sticker(-76, top + 80, 92, 132, WARNING),
      sticker(-76, top + 230, 140, 78, RED),
      pipe(`M${half - 6} ${top + 90}h26q20 0 20 20V-70`, COPPER, 14),
      rect(half - 12, top + 74, 38, 32, BRASS, 6),
      pipe("M-40-160H-260q-24 0-24-24V-730", IRON, 13),
      rect(-48, -200, 96, 82, WHITE, 10),
      disc(0, -160, 24, RED),
      stroke("M0-160l10-14", WHITE, 5),
      rect(-54, -100, 108, 58, IRON, 8),
      shape("M0-54q-16-12 0-34q16 22 0 34", "#6DB8F0"),
      worn > 0.25 && [
        rust(decay, 84, -100, 60 * worn),
        rust(decay, 70, top + 40, 70 * worn),
        rust(decay, -90, -84, 46 * worn),
      ],
    ]),
  ]);
}
