import { useEffect } from "react";
import { MAX_ACCOUNTS_PER_LOOKUP } from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { useConnectivity } from "../context/ConnectivityContext";
import { useSession } from "../context/SessionContext";
import eraseUserData from "../services/eraseUserData";
import { createUserStorage, listStoredUids } from "../services/StorageService";
import { reportError } from "../utils/errors";

async function eraseDeletedAccounts({ backend, device }) {
  const storedUids = await listStoredUids();
  if (storedUids.length === 0) return;
  const { uids } = await backend.call("accounts.listDeleted", {
    uids: storedUids.slice(0, MAX_ACCOUNTS_PER_LOOKUP),
  });
  for (const uid of uids)
    await eraseUserData({ device, storage: createUserStorage(uid) });
}

/**
 * Erases the drafts and uploads of an account that was deleted while the app was closed.
 * Firebase Auth signs out in the same way after a suspension, which keeps them, so the server says which it was.
 */
export default function useEraseDeletedAccounts() {
  const { backend, device } = useAdapters();
  const { isOnline } = useConnectivity();
  const isSignedOut = useSession().status === "signedOut";

  useEffect(() => {
    if (isSignedOut && isOnline)
      eraseDeletedAccounts({ backend, device }).catch((error) =>
        reportError(error, "eraseDeletedAccounts"),
      );
  }, [backend, device, isSignedOut, isOnline]);
}
