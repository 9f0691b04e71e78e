/** Redraws everything in assets/: `node dev/pictures/drawAssets.js`. */
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import theme from "../../styles/theme.js";
import { drawPhoto } from "./drawPhoto.js";
import { at, picture, rect, stroke } from "./svg.js";

const { ink, card, attention } = theme.color;
const PURE_WHITE = "#FFFFFF";
const WELCOME = {
  seed: 746,
  width: 1200,
  crop: { left: 0, top: 96, width: 1600, height: 760 },
};

// `share` is the mark's part of the width. Android masks all but the middle 61%
// of an adaptive icon, and reads only the alpha of the one-color ones.
const ICONS = [
  { name: "icon", size: 1024, share: 0.64, ground: ink },
  { name: "adaptive-icon", size: 1024, share: 0.44 },
  { name: "monochrome-icon", size: 1024, share: 0.44, tint: PURE_WHITE },
  { name: "splash-icon", size: 1024, share: 0.62 },
  { name: "favicon", size: 96, share: 0.74, ground: ink, corner: 20 },
  { name: "notification-icon", size: 96, share: 0.9, tint: PURE_WHITE },
];

const assetPath = (file) =>
  fileURLToPath(new URL(`../../assets/${file}`, import.meta.url));

/** The gable over a check, 100 wide around its center. */
const mark = (tint) => [
  stroke("M-44.5 1L0-37L44.5 1", tint ?? card, 11),
  stroke("M-20 21L-5 36L22 6", tint ?? attention, 11),
];

for (const { name, size, share, ground, corner, tint } of ICONS) {
  const parts = [
    ground && rect(0, 0, size, size, ground, corner),
    at(size / 2, size / 2, mark(tint), (size * share) / 100),
  ];
  const image = sharp(picture(parts, size, size));
  // The App Store refuses an icon that has an alpha channel.
  if (ground && !corner) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(assetPath(`${name}.png`));
}

const { full } = await drawPhoto({ shot: "front", seed: WELCOME.seed });
await sharp(full)
  .extract(WELCOME.crop)
  .resize(WELCOME.width)
  .jpeg({ quality: 84, mozjpeg: true })
  .toFile(assetPath("welcome.jpg"));
