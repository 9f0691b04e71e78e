import { getDocumentAsync } from "expo-document-picker";
import { DOCUMENT_TYPES, MOST_FILE_BYTES } from "@gablemark/domain";
import { settleAndReport } from "../utils/errors";
import {
  downscalePhoto,
  validatePhoto,
  pickPhotos,
  recoverPickedPhotos,
} from "./PhotoService";

function getExtension({ mimeType, name }) {
  const nameExtension = name
    .split(".")
    .at(-1)
    .toLowerCase()
    .replace("jpeg", "jpg");
  const extensions = Object.keys(DOCUMENT_TYPES);
  return (
    extensions.find((extension) => DOCUMENT_TYPES[extension] === mimeType) ??
    extensions.find((extension) => extension === nameExtension)
  );
}

async function pickFiles() {
  const { assets } = await getDocumentAsync({
    type: Object.values(DOCUMENT_TYPES),
    multiple: true,
    base64: false,
  });
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.name,
    size: asset.size,
    extension: getExtension(asset),
  }));
}

/** A photo from PhotoService as a document, under the name that it has once it is a JPEG. */
const convertPhotoToDocument = (photo) => ({
  ...photo,
  name: `${photo.name.replace(/\.\w+$/, "")}.jpg`,
  extension: "jpg",
  isPhoto: true,
});

/** `source` is "files", "library" or "camera". Resolves to the picked documents, or to null when access is denied. */
export async function pickDocuments(source, options) {
  if (source === "files") return pickFiles();
  const photos = await pickPhotos(source, options);
  return photos && photos.map(convertPhotoToDocument);
}

export const recoverPickedDocuments = async () =>
  (await recoverPickedPhotos()).map(convertPhotoToDocument);

/** Returns why a picked document can't be used, or null. */
export function validateDocument(document) {
  if (document.isPhoto) return validatePhoto(document);
  if (!document.extension) return "isn’t a PDF, JPEG or PNG";
  if (document.size === 0) return "is empty";
  return document.size > MOST_FILE_BYTES ? "is larger than 15 MB" : null;
}

/** Calls `onReady([uri])` with the file to upload, then deletes the picker's copy. A photo is re-encoded first. */
export async function prepareDocument(document, device, onReady) {
  if (document.isPhoto)
    return downscalePhoto(document, device, ([, fullUri]) =>
      onReady([fullUri]),
    );
  try {
    return await onReady([document.uri]);
  } finally {
    await settleAndReport(
      [device.deleteTemporaryFile(document.uri)],
      "deletePickedDocument",
    );
  }
}
