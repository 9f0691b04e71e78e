import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { MOST_FILE_BYTES } from "@gablemark/domain";

const FULL = { edge: 2048, compress: 0.8 };
const THUMBNAIL = { edge: 640, compress: 0.45 };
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
async function openLibrary() {
  return toPickedPhotos(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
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

/** `source` is "library" or "camera". Resolves to the picked photos, or to null when access is denied. */
export async function pickPhotos(source) {
  try {
    return await (source === "camera" ? openCamera() : openLibrary());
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
export function findPhotoProblem({ size, format, width }) {
  if (!PHOTO_FORMAT.test(format)) return "isn’t a JPEG, PNG or HEIC photo";
  if (size > MOST_FILE_BYTES) return "is larger than 15 MB";
  if (width > 0) return null;
  if (!/hei[cf]$/i.test(format)) return "can’t be read as a photo";
  const deviceName = Platform.OS === "web" ? "browser" : "phone";
  return `is a HEIC photo, which this ${deviceName} can’t open. Save it as a JPEG first`;
}

/** Appends the URI of each file that it creates to `temporaryUris`. */
async function encodeJpeg(
  { uri, width, height },
  { edge, compress },
  temporaryUris,
) {
  const scale = Math.min(1, edge / Math.max(width, height));
  const context = ImageManipulator.manipulate(uri);
  if (scale < 1)
    context.resize(width >= height ? { width: edge } : { height: edge });
  // JPEG has no transparency. Only the browser's manipulator can choose what replaces it.
  context.extent?.({
    width: Math.round(width * scale),
    height: Math.round(height * scale),
    backgroundColor: "white",
  });
  const image = await context.renderAsync().finally(() => context.release());
  if (image.uri) temporaryUris.push(image.uri);
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress })
    .finally(() => image.release());
  temporaryUris.push(saved.uri);
  return saved;
}

/**
 * Calls `onEncoded([thumbnailUri, fullUri])` with two JPEG files, then deletes them and
 * the picker's copy. Re-encoding also turns the photo upright and drops its GPS position.
 */
export async function downscalePhoto(picked, device, onEncoded) {
  const temporaryUris = [picked.uri];
  try {
    const full = await encodeJpeg(picked, FULL, temporaryUris);
    const thumbnail = await encodeJpeg(full, THUMBNAIL, temporaryUris);
    return await onEncoded([thumbnail.uri, full.uri]);
  } finally {
    await Promise.allSettled(temporaryUris.map(device.dropTemporary));
  }
}
