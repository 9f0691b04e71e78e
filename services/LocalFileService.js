import { storedKeys } from "@gablemark/domain";
import { settleAndReport } from "../utils/errors";

const RECORD_PREFIX = "upload/";

export class DeviceWriteError extends Error {}

const toFileName = (storedKey) => storedKey.replaceAll("/", "_");
const listFileNames = (key) => storedKeys(key).map(toFileName);

/**
 * The device's copies of picked files. Each media key has a record in `storage`:
 * { key, draft } while it waits to upload, then { key, isUploaded: true }.
 */
export function createLocalFiles({ device, storage }) {
  const writeRecord = (record) =>
    storage.write(RECORD_PREFIX + record.key, record);
  const listRecords = () => storage.readAll(RECORD_PREFIX);

  /** Never rejects, so that a failed cleanup can't stop the upload queue or a sign-out. */
  async function removeFiles(key) {
    await settleAndReport(
      [storage.remove(RECORD_PREFIX + key)],
      "removeFileRecord",
    );
    await settleAndReport(
      listFileNames(key).map((name) => device.deleteFile(name)),
      "deleteFile",
    );
  }

  return {
    listRecords,
    removeFiles,
    getUri: (storedKey) => device.getFileUri(toFileName(storedKey)),

    /** `uris` holds one file for each of the key's stored files. Rejects with a DeviceWriteError. */
    async saveFiles({ key, draft }, uris) {
      try {
        for (const [index, name] of listFileNames(key).entries())
          await device.saveFile(uris[index], name);
        await writeRecord({ key, draft });
      } catch (cause) {
        await removeFiles(key);
        throw new DeviceWriteError(`Could not store ${key}`, { cause });
      }
      // A picker can return after sign-out, when no record is written.
      if (storage.isErased()) await removeFiles(key);
    },

    /** Never rejects. After a failure, the next start uploads the file again. */
    markUploaded: (key) =>
      settleAndReport([writeRecord({ key, isUploaded: true })], "markUploaded"),

    async removeAllFiles() {
      const records = await listRecords();
      await Promise.all(records.map(({ key }) => removeFiles(key)));
    },
  };
}
