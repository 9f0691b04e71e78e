import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

// Found by name each time, since the document directory's path changes when the app is updated.
const getUploadDirectory = () =>
  new Directory(Paths.document, "waiting-uploads");
const getUploadFile = (name) => new File(getUploadDirectory(), name);

const getSharedDirectory = () => new Directory(Paths.cache, "shared");

function deleteIfExists(file) {
  if (file.exists) file.delete();
}

/** The phone's files and share sheet. */
const device = {
  /** Copies a picked file out of the cache, which the system may empty. */
  async keepFile(uri, name) {
    getUploadDirectory().create({ idempotent: true });
    await new File(uri).copy(getUploadFile(name));
  },
  fileUri: async (name) =>
    getUploadFile(name).exists ? getUploadFile(name).uri : null,
  dropFile: async (name) => deleteIfExists(getUploadFile(name)),
  dropTemporary: async (uri) => deleteIfExists(new File(uri)),

  shareText: ({ title, text }) => Share.share({ title, message: text }),
  async shareFile({ name, mimeType, text }) {
    getSharedDirectory().create({ idempotent: true });
    const file = new File(getSharedDirectory(), name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  /** Separate from shareFile, because the receiving app may read the file after the share sheet closes. */
  deleteSharedFiles: async () => deleteIfExists(getSharedDirectory()),
};

export default device;
