import { settleAndReport } from "../utils/errors";
import { deleteWaitingFiles } from "./UploadService";

/** Erases everything that one user has on this device. A failed step is reported and skipped. */
export default async function eraseUserData({ device, storage }) {
  // Runs first, because the list of waiting files is in `storage`.
  await settleAndReport(
    [deleteWaitingFiles({ device, storage })],
    "deleteWaitingFiles",
  );
  await settleAndReport(
    [storage.erase(), device.deleteSharedFiles()],
    "eraseDeviceData",
  );
}
