import sharp from "sharp";
import { drawPhoto } from "./drawPhoto.js";

const SIZE = { width: 4032, height: 3024 };

/** A twelve-megapixel JPEG. Its noise makes it as large and slow to encode as a camera's. */
export async function drawCameraPhoto() {
  const { full } = await drawPhoto({ shot: "front", seed: 1 });
  const noise = { type: "gaussian", mean: 128, sigma: 12 };
  return sharp(full)
    .resize(SIZE)
    .composite([
      {
        input: { create: { ...SIZE, channels: 3, background: "gray", noise } },
        blend: "overlay",
      },
    ])
    .jpeg({ quality: 92 })
    .toBuffer();
}
