import { darker, lighter, mix, shadow, WHITE } from "../color.js";
import { at, disc, oval, polygon, rect, shape, stroke, times } from "../svg.js";

const BARK = "#6B4F3D";

const trunk = () => [
  shape("M-20 0Q-11-30-9-280H9Q11-30 20 0Z", BARK),
  stroke("M0-120L-64-220M0-150L60-232", BARK, 12),
];

function shadeTree({ random }, leaf) {
  const puff = (x, y, r, color) =>
    disc(x + random.between(-10, 10), y + random.between(-10, 10), r, color);
  return [
    puff(-78, -215, 68, darker(leaf, 0.16)),
    puff(80, -220, 72, darker(leaf, 0.2)),
    puff(0, -230, 70, darker(leaf, 0.2)),
    trunk(),
    puff(62, -290, 82, darker(leaf, 0.07)),
    puff(-68, -275, 80, leaf),
    puff(-4, -330, 98, leaf),
    puff(-36, -356, 48, lighter(leaf, 0.16)),
    times(9, () =>
      oval(
        random.between(-110, 100),
        random.between(-330, -235),
        9,
        5,
        lighter(leaf, 0.26),
      ),
    ),
  ];
}

const birch = (_, leaf) => [
  oval(46, -215, 54, 105, darker(leaf, 0.14)),
  oval(-14, -285, 80, 165, leaf),
  oval(-36, -335, 34, 76, lighter(leaf, 0.16)),
  stroke(
    "M-8 0L-12-300M-10-170L-46-225M-11-220L20-275M4 0Q40-90 48-220",
    "#F1EBDD",
    10,
  ),
  stroke(
    "M-12-30h5M-9-70h4M-14-112h5M-10-190h3M26-70h4M39-130h3",
    "#5A5148",
    4,
  ),
];

const conifer = ({ season }) => [
  rect(-11, -70, 22, 70, BARK),
  times(4, (tier) => {
    const base = -50 - tier * 78;
    const half = 112 - tier * 21;
    const green = lighter(darker(season.shrub, 0.12), tier * 0.045);
    return [
      shape(
        `M0 ${base - 150}L${half} ${base}Q0 ${base + 24} ${-half} ${base}Z`,
        green,
      ),
      polygon([0, base - 150, half, base, 14, base + 11], shadow(0.13)),
      season.snow &&
        stroke(
          `M${8 - half} ${base}Q0 ${base + 22} ${half - 8} ${base}`,
          WHITE,
          11,
        ),
    ];
  }),
];

function bough(random, x, y, angle, length, depth) {
  const endX = x + Math.sin(angle) * length;
  const endY = y - Math.cos(angle) * length;
  return [
    stroke(`M${x} ${y}L${endX} ${endY}`, BARK, 2.5 * 1.55 ** depth),
    depth > 0 &&
      [-1, 1].map((side) =>
        bough(
          random,
          endX,
          endY,
          angle * 0.8 + side * random.between(0.25, 0.6),
          length * random.between(0.62, 0.8),
          depth - 1,
        ),
      ),
  ];
}

const bareTree = ({ random }) => bough(random, 0, -6, 0, 130, 5);

export function tree(scene, x, y, scale) {
  const { random, season } = scene;
  const draw = random.pick(
    season.snow
      ? [bareTree, conifer]
      : [shadeTree, shadeTree, shadeTree, birch, conifer],
  );
  return at(
    x,
    y,
    [
      oval(16, 0, 108, 13, shadow(0.11)),
      draw(scene, random.pick(season.leaves)),
    ],
    scale,
  );
}

export function shrub({ random, season }, x, y, scale = 1) {
  const green = lighter(season.shrub, random.between(0, 0.14));
  const bloom = random.pick(season.flowers);
  const parts = [
    oval(4, 2, 66, 8, shadow(0.12)),
    disc(34, -22, 26, darker(green, 0.12)),
    disc(-34, -20, 24, darker(green, 0.05)),
    disc(0, -32, 36, green),
    season.snow
      ? shape("M-31-50A36 36 0 0 1 31-50Q16-40 4-48Q-14-38-31-50", WHITE)
      : disc(-10, -44, 15, lighter(green, 0.13)),
    random.chance(0.55) &&
      times(9, (index) =>
        disc(index * 11 - 44, random.between(-38, -10), 4.5, bloom),
      ),
  ];
  return at(x, y, parts, scale);
}

export const tuft = (x, y, scale, color) =>
  at(
    x,
    y,
    shape(
      "M-12 0Q-14-20-28-34Q-10-26-5-10Q-8-36-2-54Q4-32 4-12Q10-32 26-42Q13-22 12 0Z",
      color,
    ),
    scale,
  );

/** Tall, dry grass between two heights of the picture, as much as it is worn. */
export const weeds = ({ decay, season, worn }, top, bottom) =>
  times(worn * worn * (season.snow ? 30 : 120), () => {
    const color = mix(
      season.snow ? "#B9A27A" : darker(season.grass, 0.25),
      "#CDB56C",
      decay.between(0, 0.8),
    );
    return tuft(
      decay.between(0, 1600),
      decay.between(top, bottom),
      decay.between(0.4, 0.55 + worn * 0.6),
      color,
    );
  });

export const wildflowers = ({ random, season }, top, bottom, count) =>
  !season.snow &&
  times(count, () =>
    at(random.between(0, 1600), random.between(top, bottom), [
      tuft(0, 0, 0.36, darker(season.grass, 0.14)),
      random.chance(0.5) && disc(0, -21, 5, random.pick(season.flowers)),
    ]),
  );
