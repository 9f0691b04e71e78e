import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { MOST_FILE_BYTES } from "@gablemark/domain";
import { settleAndReport } from "../utils/errors";

const MAX_EDGE = 2048;
/** A deal card's width on a 3× screen. */
const MAX_THUMBNAIL_WIDTH = 1080;
const MIN_THUMBNAIL_EDGE = 640;
/** Keeps a thumbnail within a quarter of its photo's bytes. */
const MAX_THUMBNAIL_SCALE = 0.6;

const FULL_ENCODING = { format: SaveFormat.JPEG, compress: 0.8 };
const THUMBNAIL_ENCODING = { format: SaveFormat.JPEG, compress: 0.45 };
const LOSSLESS_ENCODING = { format: SaveFormat.PNG };

const PHOTO_FORMAT = /[/.](jpe?g|png|hei[cf])$/i;
const PERMISSION_ERROR_CODE = /^ERR_.*PERMISSIONS?$/;

const toPickedPhotos = (result) =>
  (result?.assets ?? []).map(
    ({ uri, fileName, fileSize, mimeType, width, height }, index) => ({
      uri,
      width,
      height,
      name: fileName ?? `Photo ${index + 1}`,
      size: fileSize,
      format: mimeType || fileName || uri,
    }),
  );

// The system picker shares only the chosen photos, so it needs no permission.
async function openLibrary(selectionLimit) {
  return toPickedPhotos(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    }),
  );
}

async function openCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return null;
  return toPickedPhotos(
    await ImagePicker.launchCameraAsync({
      mediaTypes: ["images"],
      // iOS encodes the shot at this quality; at 1 it can exceed MOST_FILE_BYTES.
      quality: Platform.OS === "ios" ? 0.9 : 1,
    }),
  );
}

/**
 * `source` is "library" or "camera", and `selectionLimit` is at least 1. Resolves to the
 * picked photos, or to null when access is denied.
 */
export async function pickPhotos(source, { selectionLimit } = {}) {
  try {
    return await (source === "camera"
      ? openCamera()
      : openLibrary(selectionLimit));
  } catch (error) {
    // Before Android 10 the camera also asks for storage, and rejects if that is denied.
    if (PERMISSION_ERROR_CODE.test(error.code)) return null;
    throw error;
  }
}

/** Android may end the app while its picker is open; what was picked waits here. */
export const recoverPickedPhotos = async () =>
  toPickedPhotos(await ImagePicker.getPendingResultAsync());

/** Returns why a picked photo can't be used, or null. */
export function validatePhoto({ size, format, width }) {
  if (!PHOTO_FORMAT.test(format)) return "isn’t a JPEG, PNG or HEIC photo";
  if (size > MOST_FILE_BYTES) return "is larger than 15 MB";
  if (width > 0) return null;
  if (!/hei[cf]$/i.test(format)) return "can’t be read as a photo";
  return "is a HEIC photo, which this device can’t open. Save it as a JPEG first";
}

const getFullScale = ({ width, height }) => MAX_EDGE / Math.max(width, height);

const getThumbnailScale = ({ width, height }) =>
  Math.max(
    Math.min(MAX_THUMBNAIL_WIDTH / width, MAX_THUMBNAIL_SCALE),
    MIN_THUMBNAIL_EDGE / Math.max(width, height),
  );

/** Never upscales. Resolves to the new file's { uri, width, height }. */
async function encodeImage({ uri, width, height }, scale, encoding) {
  const context = ImageManipulator.manipulate(uri);
  if (scale < 1) {
    const longEdge = Math.round(Math.max(width, height) * scale);
    context.resize(
      width >= height ? { width: longEdge } : { height: longEdge },
    );
  }
  const image = await context.renderAsync().finally(() => context.release());
  return image.saveAsync(encoding).finally(() => image.release());
}

/**
 * Calls `onEncoded([thumbnailUri, fullUri])` with two JPEG files, then deletes them and
 * the picker's copy. Re-encoding also turns the photo upright and drops its GPS position.
 */
export async function downscalePhoto(picked, device, onEncoded) {
  const temporaryUris = new Set([picked.uri]);

  async function encodeTemporary(image, getScale, encoding) {
    const file = await encodeImage(image, getScale(image), encoding);
    temporaryUris.add(file.uri);
    return file;
  }

  // JPEG has no transparency, and Android encodes a transparent pixel as black.
  async function removeTransparency(image) {
    const resized = await encodeTemporary(
      image,
      getFullScale,
      LOSSLESS_ENCODING,
    );
    const uri = await device.flattenImage(resized.uri);
    temporaryUris.add(uri);
    return { ...resized, uri };
  }

  try {
    const isPng = /png$/i.test(picked.format);
    const opaque = isPng ? await removeTransparency(picked) : picked;
    const full = await encodeTemporary(opaque, getFullScale, FULL_ENCODING);
    const thumbnail = await encodeTemporary(
      full,
      getThumbnailScale,
      THUMBNAIL_ENCODING,
    );
    return await onEncoded([thumbnail.uri, full.uri]);
  } finally {
    await settleAndReport(
      [...temporaryUris].map(device.deleteTemporaryFile),
      "deleteTemporaryPhoto",
    );
  }
}
