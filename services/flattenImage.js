import { Images } from "react-native-nitro-image";

const WHITE = { r: 1, g: 1, b: 1 };

/**
 * Draws the image at `uri` on white, and resolves to the URI of a temporary PNG.
 * It is apart from DeviceService because Expo Go lacks this native module.
 */
export default async function flattenImage(uri) {
  const nativeImages = [];
  try {
    const source = await Images.loadFromFileAsync(uri);
    nativeImages.push(source);
    const { width, height } = source;
    // Without an alpha channel, Android would allocate only 16 bits a pixel.
    const hasAlpha = true;
    const background = await Images.createBlankImageAsync(
      width,
      height,
      hasAlpha,
      WHITE,
    );
    nativeImages.push(background);
    const result = await background.renderIntoAsync(
      source,
      0,
      0,
      width,
      height,
    );
    nativeImages.push(result);
    return `file://${await result.saveToTemporaryFileAsync("png")}`;
  } finally {
    nativeImages.forEach((image) => image.dispose());
  }
}
