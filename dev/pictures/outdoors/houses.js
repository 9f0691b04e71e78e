/** Single-family forms. Each gives its drawing and where its paths start. */
import { darker, shadow, WHITE } from "../color.js";
import { polygon, rect, stroke } from "../svg.js";
import { garageDoor, plainSash, porthole, sash } from "./openings.js";
import { porch, portico, stoop } from "./porches.js";
import { chimney, clad, facade, gable, rake, slope } from "./structure.js";

const shingled = (scene) => ({
  ...scene,
  wall: scene.accent,
  material: "shake",
});

export const dormer = (scene, x, foot, half = 52) => [
  rect(x - half + 12, -foot - 80, half * 2, 86, shadow(0.2)),
  rect(x - half, -foot - 88, half * 2, 88, scene.wall),
  gable(scene, x - half, x + half, foot + 88, 46, 15),
  plainSash(scene, x, foot + 14, half * 2 - 52, 60),
];

const farmhouse = (scene) => ({
  doors: [-40],
  parts: [
    facade(scene, 60, 390, 220),
    slope(scene, 60, 390, 220, 120, 50),
    sash(scene, 230, 74, 130),
    chimney(-30, 590, 440),
    facade(scene, -380, 60, 400),
    gable(scene, -380, 60, 400, 180),
    porthole(scene, -160, 470),
    [-260, -60].map((x) => sash(scene, x, 268)),
    sash(scene, -240, 74, 120),
    stoop(scene, -40),
  ],
});

const ranch = (scene) => ({
  doors: [-70],
  garage: 350,
  parts: [
    chimney(90, 410, 300),
    facade(scene, -200, 490, 224),
    slope(scene, -400, 490, 224, 136, 170),
    facade(scene, -490, -160, 224),
    gable(shingled(scene), -490, -160, 224, 124),
    sash(scene, -325, 76, 150),
    sash(scene, 115, 86, 96, 92),
    garageDoor(scene, 350),
    stoop(scene, -70),
  ],
});

const capeCod = (scene) => ({
  doors: [0],
  scale: 1.15,
  parts: [
    chimney(250, 500, 400),
    facade(scene, -340, 340, 230),
    slope(scene, -340, 340, 230, 215),
    [-185, 185].map((x) => [
      dormer(scene, x, 268),
      sash(scene, x * 1.1, 76, 104),
    ]),
    portico(scene, 0),
  ],
});

const foursquare = (scene) => ({
  doors: [120],
  parts: [
    chimney(-170, 590, 470),
    facade(scene, -270, 270, 440),
    slope(scene, -280, 280, 440, 165, 240),
    dormer(scene, 0, 458, 72),
    [-135, 135].map((x) => sash(scene, x, 298, 92, 98)),
    sash(scene, -115, 80, 140, 100),
    porch(scene, -290, 290, 120),
  ],
});

const bungalow = (scene) => ({
  doors: [0],
  scale: 1.17,
  parts: [
    chimney(215, 450, 300),
    facade(scene, -330, 330, 270),
    gable(shingled(scene), -330, 330, 270, 200, 30),
    plainSash(scene, 0, 310, 120, 62),
    [-200, 200].map((x) => sash(scene, x, 80, 110, 100)),
    porch(scene, -320, 320, 0),
  ],
});

const colonial = (scene) => ({
  doors: [-130],
  garage: 325,
  parts: [
    facade(scene, 190, 460, 205),
    slope(scene, 190, 460, 205, 104),
    garageDoor(scene, 325),
    [-380, 120].map((x) => chimney(x, 595, 500)),
    facade(scene, -450, 190, 430),
    slope(scene, -450, 190, 430, 118),
    [-335, -130, 75].map((x) => sash(scene, x, 292, 70, 96)),
    [-335, 75].map((x) => sash(scene, x, 76, 70, 116)),
    portico(scene, -130),
  ],
});

const tudor = (scene) => ({
  doors: [50],
  scale: 1.06,
  parts: [
    chimney(290, 520, 380),
    facade(scene, -100, 390, 226),
    slope(scene, -200, 390, 226, 200, 70),
    facade(scene, -390, -30, 250),
    polygon([-390, -250, -210, -530, -30, -250], "#F3E8D2"),
    stroke(
      "M-386-254H-34M-290-410H-130M-270-254V-430M-150-254V-430M-210-410V-520M-330-340L-270-254M-90-340L-150-254",
      darker(scene.roof, 0.1),
      12,
      "butt",
    ),
    rake(scene, [-410, -220, -210, -530, -10, -220]),
    plainSash(scene, -210, 292, 62, 88),
    sash(scene, -220, 76, 140, 112),
    sash(scene, 268, 80, 84, 100),
    facade(scene, -44, 144, 206),
    gable(scene, -44, 144, 206, 150, 20),
    porthole(scene, 50, 250),
    stoop(scene, 50),
  ],
});

const gambrel = (scene) => ({
  doors: [-240],
  garage: 290,
  parts: [
    facade(scene, 140, 430, 205),
    slope(scene, 140, 430, 205, 96, 40),
    garageDoor(scene, 290),
    chimney(-10, 585, 470),
    facade(scene, -400, 140, 250, [-305, -460, -130, -560, 45, -460]),
    rect(-400, -262, 540, 12, WHITE),
    rake(
      scene,
      [
        -432, -226, -400, -254, -305, -460, -130, -560, 45, -460, 140, -254,
        172, -226,
      ],
      28,
    ),
    porthole(scene, -130, 474),
    [-215, -45].map((x) => sash(scene, x, 298, 66, 100)),
    sash(scene, -5, 78, 130),
    portico(scene, -240),
  ],
});

const victorian = (scene) => ({
  doors: [-20],
  scale: 0.96,
  parts: [
    chimney(70, 600, 500),
    facade(scene, -320, 160, 425),
    slope(scene, -220, 220, 425, 130, 90),
    gable(shingled(scene), -320, 0, 425, 180),
    porthole(scene, -160, 488),
    [-225, -95, 60].map((x) => plainSash(scene, x, 292, 56, 100)),
    facade(scene, 140, 340, 460),
    rect(290, -460, 50, 460, shadow(0.12)),
    clad([140, -236, 140, -276, 340, -276, 340, -236], scene.accent, "shake"),
    stroke("M240-630v-26", scene.roof, 6),
    slope({ ...scene, worn: 0 }, 140, 340, 460, 172, 124),
    [80, 304].map((sill) => plainSash(scene, 240, sill, 104, 116)),
    sash(scene, -200, 80, 90),
    porch(scene, -340, 130, -20),
  ],
});

export const HOUSES = [
  farmhouse,
  ranch,
  capeCod,
  foursquare,
  bungalow,
  colonial,
  tudor,
  gambrel,
  victorian,
];
