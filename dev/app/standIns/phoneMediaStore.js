import { File, Paths } from "expo-file-system";
import { isPhoto } from "./fileServer";

const localCopy = (key) => new File(Paths.document, "media", key);

/** The document folder, mirrored to the dev file server for other devices. */
export function createPhoneMediaStore(server) {
  return {
    async put(key, { uri }, onProgress) {
      const bytes = await new File(uri).bytes();
      // The server goes first because it decides who may write the key.
      await server.upload(key, bytes);
      const copy = localCopy(key);
      copy.create({ intermediates: true, overwrite: true });
      copy.write(bytes);
      onProgress?.(1);
    },
    async getUrl(key) {
      // A document opens in another app, which can't read our folder, and the
      // next person to sign in on this phone may have no right to it.
      const copy = localCopy(key);
      return isPhoto(key) && copy.exists ? copy.uri : server.getUrl(key);
    },
    async remove(key) {
      await server.remove(key);
      const copy = localCopy(key);
      if (copy.exists) copy.delete();
    },
  };
}
