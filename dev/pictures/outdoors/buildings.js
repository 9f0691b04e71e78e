/** Forms with more than one home, shaped like those in houses.js. */
import { IRON, lighter, mix, shadow, WHITE } from "../color.js";
import { at, polygon, rect, spaced, times } from "../svg.js";
import { dormer } from "./houses.js";
import {
  doorway,
  plainSash,
  porthole,
  sash,
  slider,
  steps,
} from "./openings.js";
import { porch, portico, railing } from "./porches.js";
import { chimney, cornice, facade, gable, slope } from "./structure.js";

const balcony = (scene, x, foot, color) => [
  slider(scene, x, foot, 112),
  rect(x - 88, 12 - foot, 180, 14, shadow(0.15)),
  railing(scene, x - 90, x + 90, foot, color),
  rect(x - 96, -foot, 192, 13, WHITE, 2),
];

const duplex = (scene) => ({
  doors: [-115, 115],
  parts: [
    chimney(0, 595, 500),
    facade(scene, -440, 440, 420),
    slope(scene, -440, 440, 420, 130, 90),
    rect(-5, -410, 10, 382, WHITE),
    [-1, 1].map((side) => [
      gable(
        { ...scene, wall: scene.accent },
        side * 290 - 150,
        side * 290 + 150,
        418,
        128,
        22,
      ),
      porthole(scene, side * 290, 464),
      [76, 272].map((sill) => sash(scene, side * 310, sill, 108, 98)),
      plainSash(scene, side * 105, 296, 56, 78),
      portico(scene, side * 115),
    ]),
  ],
});

const fourplex = (scene) => ({
  doors: [0],
  parts: [
    facade(scene, -400, 400, 490),
    cornice(scene, -400, 400, 490),
    rect(100, -490, 16, 490, shadow(0.14)),
    facade({ ...scene, wall: lighter(scene.wall, 0.12) }, -102, 102, 545),
    cornice(scene, -102, 102, 545),
    [-315, -190, 190, 315].map((x) =>
      [80, 284].map((sill) => plainSash(scene, x, sill, 70, 120)),
    ),
    plainSash(scene, 0, 310, 76, 140),
    portico(scene, 0),
  ],
});

const twoFlat = (scene) => ({
  doors: [-130],
  scale: 0.97,
  parts: [
    chimney(170, 610, 480),
    facade(scene, -290, 290, 460),
    gable(
      { ...scene, wall: scene.accent, material: "batten" },
      -290,
      290,
      460,
      160,
    ),
    porthole(scene, 0, 525),
    [80, 310].map((sill) => sash(scene, 130, sill, 140, 100)),
    porch(scene, -300, 300, -130),
    balcony(scene, -130, 284, WHITE),
  ],
});

const awning = ({ door }) => [
  polygon([-70, -250, 70, -250, 94, -204, -94, -204], door),
  spaced(-94, 67, 7, (x, index) =>
    rect(x, -208, 27, 20, index % 2 ? WHITE : door, 7),
  ),
];

const condoBlock = (top) => (scene) => ({
  doors: [0],
  scale: 0.92,
  parts: [
    facade(scene, -500, 500, 570),
    facade(
      {
        ...scene,
        wall: mix(scene.accent, scene.wall, 0.3),
        material: "stucco",
      },
      -110,
      110,
      570,
    ),
    top(scene),
    times(3, (floor) =>
      [-1, 1].map((side) => [
        balcony(scene, side * 375, 36 + floor * 172, IRON),
        plainSash(scene, side * 195, 72 + floor * 172, 68, 84),
      ]),
    ),
    plainSash(scene, 0, 296, 84, 200),
    doorway(scene, 0),
    steps(0),
    !scene.rear && awning(scene),
  ],
});

const flatTop = (scene) => cornice(scene, -500, 500, 580);

const hippedTop = (scene) => [
  slope(scene, -500, 500, 570, 92, 190),
  gable({ ...scene, wall: WHITE }, -130, 130, 566, 88, 20),
];

/** Three homes in a row; the middle one is ours and the others are kept up. */
const terrace = (top) => (scene) => {
  const neighbor = (walls) => ({
    ...scene,
    worn: 0,
    wall: mix(scene.plan.pick(walls), scene.wall, 0.15),
    door: scene.roof,
  });
  const homes = [
    [-330, neighbor(["#E9D9B8", "#B9C7B0", "#D9B29C"])],
    [330, neighbor(["#A9BCC8", "#C98F72", "#E5CB94"])],
    [0, scene],
  ];
  return {
    doors: [-410, -80, 250],
    parts: homes.map(([x, home]) =>
      at(x, 0, [
        facade(home, -165, 165, 440),
        top(home, x === 0),
        [-80, 70].map((offset) => plainSash(home, offset, 262, 66, 112)),
        plainSash(home, 72, 76, 102, 112),
        doorway(home, -80),
        steps(-80),
      ]),
    ),
  };
};

const gabledTop = (home) => [
  gable(home, -165, 165, 440, 135, 20),
  porthole(home, 0, 484),
];

const mansardTop = (home) => [
  slope(home, -142, 142, 430, 160, 14),
  [-72, 72].map((x) => dormer(home, x, 446, 44)),
];

const cornicedTop = (home, taller) => [
  rect(-165, taller ? -540 : -490, 330, taller ? 102 : 52, home.wall),
  rect(-165, -444, 330, 10, WHITE),
  taller && spaced(-120, 60, 3, (x) => rect(x, -484, 60, 26, shadow(0.2), 3)),
  cornice(home, -165, 165, taller ? 545 : 490),
];

export const MULTIFAMILY = [duplex, fourplex, twoFlat];
export const CONDOS = [flatTop, hippedTop].map(condoBlock);
export const TOWNHOUSES = [gabledTop, mansardTop, cornicedTop].map(terrace);
