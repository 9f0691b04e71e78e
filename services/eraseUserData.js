import { settleAndReport } from "../utils/errors";
import { createLocalFiles } from "./LocalFileService";

/** Erases everything that one user has on this device. A failed step is reported and skipped. */
export default async function eraseUserData({ device, storage }) {
  // Runs first, because the list of files is in `storage`.
  await settleAndReport(
    [createLocalFiles({ device, storage }).removeAllFiles()],
    "removeLocalFiles",
  );
  await settleAndReport(
    [storage.erase(), device.deleteSharedFiles()],
    "eraseDeviceData",
  );
}
