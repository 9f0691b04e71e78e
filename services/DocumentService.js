import { getDocumentAsync } from "expo-document-picker";
import { DOCUMENT_TYPES, MOST_FILE_BYTES } from "@gablemark/domain";

function extensionOf({ mimeType, name }) {
  const named = name.split(".").at(-1).toLowerCase().replace("jpeg", "jpg");
  const known = Object.keys(DOCUMENT_TYPES);
  return (
    known.find((each) => DOCUMENT_TYPES[each] === mimeType) ??
    known.find((each) => each === named)
  );
}

export async function pickDocuments() {
  const { assets } = await getDocumentAsync({
    type: Object.values(DOCUMENT_TYPES),
    multiple: true,
    base64: false,
  });
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.name,
    size: asset.size,
    extension: extensionOf(asset),
  }));
}

/** Why a picked document can't be used, or null. */
export function documentProblem({ extension, size }) {
  if (!extension) return "isn’t a PDF, JPEG or PNG";
  if (size === 0) return "is empty";
  return size > MOST_FILE_BYTES ? "is larger than 15 MB" : null;
}
