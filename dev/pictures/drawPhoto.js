import sharp from "sharp";
import { bathroom } from "./indoors/bathroom.js";
import { bedroom } from "./indoors/bedroom.js";
import { damage } from "./indoors/damage.js";
import { furnace, panel, waterHeater } from "./indoors/equipment.js";
import { foundation } from "./indoors/foundation.js";
import { kitchen } from "./indoors/kitchen.js";
import { living } from "./indoors/living.js";
import { back, front } from "./outdoors/exterior.js";
import { lot } from "./outdoors/lot.js";
import { rooftop } from "./outdoors/rooftop.js";
import { sceneFor } from "./scene.js";
import { picture } from "./svg.js";
import { TEXTURES } from "./textures.js";

const THUMBNAIL_WIDTH = 1080;
const JPEG = { quality: 86 };

const SHOTS = {
  front,
  back,
  kitchen,
  bathroom,
  living,
  bedroom,
  roof: rooftop,
  panel,
  furnace,
  water_heater: waterHeater,
  foundation,
  damage,
};

/** One demo photo as `{ full, thumbnail }` JPEGs. Any shot of land shows the lot. */
export async function drawPhoto({
  shot,
  seed,
  propertyType = "single_family",
  worn = 0,
}) {
  if (!Object.hasOwn(SHOTS, shot)) {
    throw new Error(
      `No picture for the shot "${shot}". Use one of: ${Object.keys(SHOTS).join(", ")}.`,
    );
  }
  const draw = propertyType === "land" ? lot : SHOTS[shot];
  const svg = picture([
    TEXTURES,
    draw(sceneFor({ shot, seed, propertyType, worn })),
  ]);
  const { data, info } = await sharp(svg)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = () => sharp(data, { raw: info });
  const [full, thumbnail] = await Promise.all([
    pixels().jpeg(JPEG).toBuffer(),
    pixels().resize(THUMBNAIL_WIDTH).jpeg(JPEG).toBuffer(),
  ]);
  return { full, thumbnail };
}
