// Import this module before the app: a mock applies only to later imports.
import { randomUUID } from "node:crypto";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Images } from "react-native-nitro-image";

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));
jest.mock("react-native-nitro-image", () => ({
  Images: { loadFromFileAsync: jest.fn(), createBlankImageAsync: jest.fn() },
}));

export const picker = ImagePicker;

/** Leaves the next call of `mock` pending, as an open picker does. Returns the function that resolves it. */
export function deferResult(mock) {
  let resolveResult;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveResult = resolve)));
  return resolveResult;
}

/** Native contexts and bitmaps that have not been released. */
export const liveNativeObjects = new Set();

/** A mock image is a file that holds its own metadata as JSON. Returns its URI. */
export function writeImage(metadata) {
  const file = new File(Paths.cache, randomUUID());
  file.write(JSON.stringify(metadata));
  return file.uri;
}

export const readImage = (uri) => JSON.parse(new File(uri).textSync());

export const listCacheFiles = () => Paths.cache.list();

export function listQueuedFiles() {
  const directory = new Directory(Paths.document, "waiting-uploads");
  return directory.exists ? directory.list() : [];
}

/** Each argument overrides the fields of one twelve-megapixel JPEG. */
export const buildPickerResult = (...assets) => ({
  canceled: false,
  assets: assets.map(({ width = 4032, height = 3024, ...overrides }) => ({
    uri: writeImage({ width, height }),
    width,
    height,
    fileName: "IMG_0001.jpg",
    fileSize: 3_000_000,
    mimeType: "image/jpeg",
    ...overrides,
  })),
});

function createNativeObject(methods) {
  const object = {
    ...methods,
    release: () => liveNativeObjects.delete(object),
  };
  liveNativeObjects.add(object);
  return object;
}

/** Has the native context's methods, which do not include `extent`. */
function createManipulatorContext(uri) {
  let targetSize = {};
  return createNativeObject({
    resize: (size) => (targetSize = size),
    async renderAsync() {
      const { width, height, background } = readImage(uri);
      const scale = targetSize.width / width || targetSize.height / height || 1;
      const size = {
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      };
      return createNativeObject({
        saveAsync: async ({ format }) => ({
          ...size,
          uri: writeImage({ ...size, format, background }),
        }),
      });
    },
  });
}

const createNitroImage = (metadata) =>
  createNativeObject({
    ...metadata,
    dispose() {
      this.release();
    },
    renderIntoAsync: async () => createNitroImage(metadata),
    saveToTemporaryFileAsync: async () =>
      writeImage(metadata).replace("file://", ""),
  });

beforeEach(() => {
  Images.loadFromFileAsync.mockImplementation(async (uri) =>
    createNitroImage(readImage(uri)),
  );
  Images.createBlankImageAsync.mockImplementation(
    async (width, height, hasAlpha, background) =>
      createNitroImage({ width, height, background }),
  );
  [...listCacheFiles(), ...listQueuedFiles()].forEach((file) => file.delete());
  liveNativeObjects.clear();
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
  picker.launchCameraAsync.mockReset();
  picker.launchImageLibraryAsync.mockReset();
  picker.getPendingResultAsync.mockReset().mockResolvedValue(null);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});
