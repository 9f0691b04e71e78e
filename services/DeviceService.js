import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { openBrowserAsync } from "expo-web-browser";
import { Platform, Share } from "react-native";
import { mediaType } from "@gablemark/domain";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

// Found by name each time, since the document directory's path changes when the app is updated.
const getUploadDirectory = () =>
  new Directory(Paths.document, "waiting-uploads");
const getUploadFile = (name) => new File(getUploadDirectory(), name);

const getSharedDirectory = () => new Directory(Paths.cache, "shared");

/** A cache file for another app to read. It does not exist yet, and sign-out deletes it. */
export function prepareSharedFile(name) {
  getSharedDirectory().create({ idempotent: true });
  return new File(getSharedDirectory(), name);
}

function deleteIfExists(file) {
  if (file.exists) file.delete();
}

/** Android's web views show no PDF, so a viewer app gets read access to a copy in our cache. */
async function openInViewerApp({ key, url }) {
  const file = await File.downloadFileAsync(
    url,
    prepareSharedFile(key.split("/").at(-1)),
    { idempotent: true },
  );
  await startActivityAsync("android.intent.action.VIEW", {
    data: file.contentUri,
    type: mediaType(key),
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

/** The phone's files, document viewer and share sheet. The entry point adds `flattenImage`. */
const device = {
  /** Copies a picked file out of the cache, which the system may empty. */
  async saveFile(uri, name) {
    getUploadDirectory().create({ idempotent: true });
    await new File(uri).copy(getUploadFile(name));
  },
  getFileUri: async (name) =>
    getUploadFile(name).exists ? getUploadFile(name).uri : null,
  deleteFile: async (name) => deleteIfExists(getUploadFile(name)),
  deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),

  /** Shows a private document without adding it to the browser's history or downloads. */
  openDocument: ({ key, url }) =>
    Platform.OS === "ios"
      ? openBrowserAsync(url)
      : openInViewerApp({ key, url }),

  shareText: ({ title, text }) => Share.share({ title, message: text }),
  /** Called at sign-out, because another app may read a file long after it was handed over. */
  deleteSharedFiles: async () => deleteIfExists(getSharedDirectory()),
};

export default device;
