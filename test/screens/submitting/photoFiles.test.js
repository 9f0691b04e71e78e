import {
  buildPickerResult,
  listCacheFiles,
  liveNativeObjects,
  picker,
  readImage,
} from "./support/photoMocks";
import { Platform } from "react-native";
import { MOST_FILE_BYTES } from "@gablemark/domain";
import phoneDevice from "../../../services/DeviceService";
import flattenImage from "../../../services/flattenImage";
import {
  downscalePhoto,
  validatePhoto,
  pickPhotos,
} from "../../../services/PhotoService";

const device = { ...phoneDevice, flattenImage };

async function pickPhoto(asset = {}) {
  picker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult(asset));
  const [photo] = await pickPhotos("library");
  return photo;
}

const readImages = (uris) => uris.map(readImage);

describe("downscalePhoto", () => {
  test.each([
    ["landscape", [4032, 3024], [2048, 1536], [1080, 810]],
    ["portrait", [3024, 4032], [1536, 2048], [922, 1229]],
    ["small", [600, 400], [600, 400], [600, 400]],
  ])(
    "encodes a %s photo of %j at %j and %j",
    async (name, [width, height], fullSize, thumbnailSize) => {
      const picked = await pickPhoto({ width, height, mimeType: "image/heic" });
      const [thumbnail, full] = await downscalePhoto(
        picked,
        device,
        readImages,
      );

      expect([full.width, full.height]).toEqual(fullSize);
      expect([thumbnail.width, thumbnail.height]).toEqual(thumbnailSize);
      expect([full.format, thumbnail.format]).toEqual(["jpeg", "jpeg"]);
    },
  );

  test("puts a PNG on white before it becomes a JPEG", async () => {
    const picked = await pickPhoto({ mimeType: "image/png" });
    const expected = { format: "jpeg", background: { r: 1, g: 1, b: 1 } };
    expect(await downscalePhoto(picked, device, readImages)).toMatchObject([
      expected,
      expected,
    ]);
  });

  test.each(["image/jpeg", "image/png"])(
    "releases every bitmap and cache file of an %s, the original included",
    async (mimeType) => {
      await downscalePhoto(await pickPhoto({ mimeType }), device, readImages);
      expect(liveNativeObjects.size).toBe(0);
      expect(listCacheFiles()).toEqual([]);
    },
  );

  test("deletes its cache files when saving fails", async () => {
    const result = downscalePhoto(await pickPhoto(), device, () =>
      Promise.reject(new Error("ENOSPC")),
    );
    await expect(result).rejects.toThrow("ENOSPC");
    expect(listCacheFiles()).toEqual([]);
  });

  test("succeeds when a cache file can't be deleted", async () => {
    const deleteTemporaryFile = () => Promise.reject(new Error("EPERM"));
    const images = await downscalePhoto(
      await pickPhoto(),
      { deleteTemporaryFile },
      readImages,
    );
    expect(images).toHaveLength(2);
  });
});

describe("validatePhoto", () => {
  test.each([
    { mimeType: "image/heic" },
    { mimeType: "image/png" },
    { fileSize: MOST_FILE_BYTES },
    { fileSize: undefined, mimeType: undefined, fileName: "IMG_1.HEIC" },
    { mimeType: undefined, fileName: null, uri: "file:///cache/shot.jpeg" },
  ])("accepts %j", async (asset) => {
    expect(validatePhoto(await pickPhoto(asset))).toBeNull();
  });

  test.each([
    [{ fileSize: MOST_FILE_BYTES + 1 }, "is larger than 15 MB"],
    [{ mimeType: "image/gif" }, "isn’t a JPEG, PNG or HEIC photo"],
    [{ width: -1 }, "can’t be read as a photo"],
    [{ width: -1, mimeType: "image/heic" }, "which this device can’t open"],
  ])("refuses %j", async (asset, expected) => {
    expect(validatePhoto(await pickPhoto(asset))).toContain(expected);
  });
});

describe("pickPhotos", () => {
  test("opens the system picker without asking for library access", async () => {
    expect(await pickPhoto()).toMatchObject({ name: "IMG_0001.jpg" });
    expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  test("resolves to no photos when the picker is canceled", async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({
      canceled: true,
      assets: null,
    });
    expect(await pickPhotos("library")).toEqual([]);
  });

  test("compresses a camera shot only on iOS, where the picker encodes it", async () => {
    await pickPhotos("camera");
    const [[{ quality }]] = picker.launchCameraAsync.mock.calls;
    expect(quality < 1).toBe(Platform.OS === "ios");
  });
});
