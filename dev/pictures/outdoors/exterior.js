import {
  CONCRETE,
  darker,
  glow,
  lighter,
  LUMBER,
  shadow,
  WHITE,
} from "../color.js";
import {
  at,
  mirroredIf,
  oval,
  polygon,
  rect,
  spaced,
  stroke,
  times,
  WIDTH,
} from "../svg.js";
import { crack } from "../wear.js";
import { CONDOS, MULTIFAMILY, TOWNHOUSES } from "./buildings.js";
import { HOUSES } from "./houses.js";
import { backdrop } from "./landscape.js";
import { shrub, tree, weeds, wildflowers } from "./plants.js";
import { BACKYARD_PAIRS, fence, gardenBed, grill, mailbox } from "./yard.js";

const MIDDLE = WIDTH / 2;
const HORIZON = 760;
const GROUND = 800;
const SIDEWALK = 940;

const FORMS = {
  single_family: HOUSES,
  multi_2_4: MULTIFAMILY,
  condo: CONDOS,
  townhouse: TOWNHOUSES,
};

/** The building on its lot, with its doors and garage in picture coordinates. */
function build(scene) {
  const {
    parts,
    doors,
    garage,
    scale = 1,
  } = scene.deal(FORMS[scene.propertyType])(scene);
  const placed = (x) => MIDDLE + x * scale;
  return {
    building: at(MIDDLE, GROUND, parts, scale),
    doors: doors.map(placed),
    garage: garage && placed(garage),
  };
}

const setting = (scene) => [
  backdrop(scene, HORIZON, ["condo", "townhouse"].includes(scene.propertyType)),
  [430, 1180].map((x) =>
    tree(
      scene,
      x + scene.random.between(-90, 90),
      HORIZON + 8,
      scene.random.between(0.75, 1.15),
    ),
  ),
];

const framingTrees = (scene) =>
  [150, 1460].map((x) =>
    tree(
      scene,
      x + scene.random.between(-50, 50),
      GROUND + scene.random.between(20, 60),
      scene.random.between(0.95, 1.4),
    ),
  );

function paving({ decay, worn }, x, half, color) {
  const end = x + (x - MIDDLE) * 0.22;
  return [
    polygon(
      [
        x - half,
        GROUND,
        x + half,
        GROUND,
        end + half * 1.45,
        SIDEWALK,
        end - half * 1.45,
        SIDEWALK,
      ],
      color,
    ),
    worn > 0.4 && crack(decay, (x + end) / 2, GROUND + 50, 84, 3),
  ];
}

const street = () => [
  rect(0, SIDEWALK, WIDTH, 50, lighter(CONCRETE, 0.25)),
  spaced(40, 1560, 11, (x) =>
    stroke(`M${x} ${SIDEWALK}l${(x - MIDDLE) * 0.05} 50`, shadow(0.1), 3),
  ),
  rect(0, SIDEWALK + 48, WIDTH, 14, darker(CONCRETE, 0.16)),
  rect(0, SIDEWALK + 62, WIDTH, 70, "#667079"),
  spaced(30, 1470, 7, (x) => rect(x, 1048, 110, 7, glow(0.55), 3)),
];

export function front(scene) {
  const { random } = scene;
  const { building, doors, garage } = build(scene);
  const isClear = (x) =>
    doors.every((door) => Math.abs(x - door) > 118) &&
    !(garage && Math.abs(x - garage) < 160);
  const pickets = {
    foot: GROUND - 4,
    height: 78,
    board: 14,
    gap: 10,
    color: WHITE,
  };
  return mirroredIf(scene.mirrored, [
    setting(scene),
    random.chance(0.5) && fence(scene, { left: 0, right: WIDTH, ...pickets }),
    wildflowers(scene, GROUND + 50, SIDEWALK - 6, 26),
    doors.map((x) => paving(scene, x, 48, CONCRETE)),
    garage && paving(scene, garage, 104, darker(CONCRETE, 0.1)),
    building,
    spaced(
      410,
      1190,
      9,
      (x) =>
        isClear(x) &&
        random.chance(0.8) &&
        shrub(scene, x, GROUND + 16, random.between(0.7, 1.05)),
    ),
    framingTrees(scene),
    weeds(scene, GROUND + 16, SIDEWALK),
    street(),
    scene.propertyType === "single_family" &&
      at(doors[0] - 190, SIDEWALK + 42, mailbox(scene), 0.85),
  ]);
}

export function back(scene) {
  const { random } = scene;
  const { building, doors } = build(scene);
  const [leftThing, rightThing] = random.pick(BACKYARD_PAIRS);
  const door = doors[Math.floor(doors.length / 2)];
  const boards = {
    foot: GROUND - 10,
    height: 128,
    board: 30,
    gap: 2,
    color: random.pick([LUMBER, "#B48A66", "#E9E2D2"]),
  };
  return mirroredIf(!scene.mirrored, [
    setting(scene),
    fence(scene, { left: 0, right: WIDTH, ...boards }),
    building,
    wildflowers(scene, GROUND + 50, 1060, 50),
    weeds(scene, GROUND + 20, 920),
    times(6, (step) =>
      oval(
        door + Math.sin(step) * 30,
        836 + step * (30 + step * 3),
        36 + step * 5,
        9 + step * 1.6,
        CONCRETE,
      ),
    ),
    framingTrees(scene),
    at(
      door + (door > MIDDLE ? -230 : 230),
      868,
      random.pick([grill, gardenBed])(scene),
      0.9,
    ),
    at(340, 905, leftThing(scene)),
    at(1270, 915, rightThing(scene)),
    weeds(scene, 940, 1060),
  ]);
}
