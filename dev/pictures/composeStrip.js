import sharp from "sharp";

const GAP = 24;
const CORNER_RADIUS = 28;

/** Joins PNG `screenshots` of one size side by side, with rounded corners, as a palette PNG. */
export async function composeStrip(screenshots) {
  const { width, height } = await sharp(screenshots[0]).metadata();
  const mask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`,
  );
  const layers = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await sharp(screenshot)
        .composite([{ input: mask, blend: "dest-in" }])
        .toBuffer(),
      left: index * (width + GAP),
      top: 0,
    })),
  );
  const canvas = {
    width: layers.length * (width + GAP) - GAP,
    height,
    channels: 4,
    background: "transparent",
  };
  return sharp({ create: canvas })
    .composite(layers)
    .png({ palette: true })
    .toBuffer();
}
