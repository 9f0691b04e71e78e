import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { MOST_FILE_BYTES } from "@gablemark/domain";

const FULL = { edge: 2048, compress: 0.8 };
const THUMBNAIL = { edge: 640, compress: 0.6 };
const PHOTO_FORMAT = /[/.](jpe?g|png|hei[cf])$/i;

const SOURCES = {
  library: {
    ask: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    open: (options) => ImagePicker.launchImageLibraryAsync(options),
  },
  camera: {
    ask: () => ImagePicker.requestCameraPermissionsAsync(),
    open: (options) => ImagePicker.launchCameraAsync(options),
  },
};

const asPicked = (result) =>
  (result?.assets ?? []).map(
    ({ uri, fileName, fileSize, mimeType, width, height }, at) => ({
      uri,
      width,
      height,
      name: fileName ?? `Photo ${at + 1}`,
      size: fileSize,
      format: mimeType || fileName || uri,
    }),
  );

/** Resolves to the picked photos, or to null when access is denied. */
export async function pickPhotos(source) {
  const { granted } = await SOURCES[source].ask();
  if (!granted) return null;
  return asPicked(
    await SOURCES[source].open({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
    }),
  );
}

/** Android may end the app while its picker is open; what was picked waits here. */
export const recoverPickedPhotos = async () =>
  asPicked(await ImagePicker.getPendingResultAsync());

/** Why a picked photo can't be used, or null. */
export function photoProblem({ size, format, width }) {
  if (!PHOTO_FORMAT.test(format)) return "isn’t a JPEG, PNG or HEIC photo";
  if (size > MOST_FILE_BYTES) return "is larger than 15 MB";
  if (width > 0) return null;
  return /hei[cf]$/i.test(format)
    ? "is a HEIC photo, which this browser can’t open. Save it as a JPEG first"
    : "can’t be read as a photo";
}

async function encode(
  source,
  { width, height },
  { edge, compress },
  temporaries,
) {
  const scale = Math.min(1, edge / Math.max(width, height));
  const size = {
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
  };
  const context = ImageManipulator.manipulate(source);
  if (scale < 1)
    context.resize(width >= height ? { width: edge } : { height: edge });
  // JPEG has no transparency. Only the browser's manipulator can choose what replaces it.
  context.extent?.({ ...size, backgroundColor: "white" });
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress });
  temporaries.push(saved.uri, ...(image.uri ? [image.uri] : []));
  image.release();
  return saved;
}

/**
 * Hands `keep` the photo's thumbnail and full size as JPEG files, then frees them.
 * Re-encoding also turns the photo upright and drops its GPS position.
 */
export async function withDownscaled(picked, device, keep) {
  const temporaries = [];
  try {
    const full = await encode(picked.uri, picked, FULL, temporaries);
    const thumbnail = await encode(full.uri, full, THUMBNAIL, temporaries);
    return await keep([thumbnail.uri, full.uri]);
  } finally {
    await Promise.all(temporaries.map(device.dropTemporary));
  }
}
