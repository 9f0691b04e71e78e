import { useCallback, useEffect, useMemo, useState } from "react";
import { watchForeground } from "../services/ConnectivityService";
import {
  attachPushToken,
  detachSignedOutToken,
} from "../services/PushTokenService";
import { reportError } from "../utils/errors";
import { useAdapters } from "./AdaptersContext";
import { useConnectivity } from "./ConnectivityContext";
import createRequiredContext from "./createRequiredContext";
import { useSession } from "./SessionContext";

const [PushContext, usePush] = createRequiredContext("Push");

/** `permission` is the PushSender's, or null while unknown and in a build without one. */
function usePushPermission() {
  const { pushSender } = useAdapters();
  const [permission, setPermission] = useState(null);

  const readPermission = useCallback(
    () =>
      pushSender
        ?.getPermission()
        .then(setPermission, (error) => reportError(error, "getPermission")),
    [pushSender],
  );

  // The user can change it in the system's settings.
  useEffect(() => {
    readPermission();
    return watchForeground(readPermission);
  }, [readPermission]);

  return useMemo(
    () => ({
      permission,
      /** Shows the system's prompt, unless the user has already answered it. */
      async requestPermission() {
        if (permission !== "undetermined") return;
        await pushSender
          .register()
          .catch((error) => reportError(error, "registerPush"));
        await readPermission();
      },
    }),
    [permission, pushSender, readPermission],
  );
}

/** Keeps this device's push token on the account that is signed in, and on no other. */
function PushProvider({ children }) {
  const { backend, pushSender } = useAdapters();
  const { isOnline } = useConnectivity();
  const { status, storage } = useSession();
  const push = usePushPermission();
  const shouldAttach =
    isOnline && status === "ready" && push.permission === "granted";

  useEffect(() => {
    if (!shouldAttach) return;
    attachPushToken({ backend, pushSender, storage }).catch((error) =>
      reportError(error, "attachPushToken"),
    );
  }, [backend, pushSender, storage, shouldAttach]);

  useEffect(() => {
    if (!isOnline || status !== "signedOut") return;
    detachSignedOutToken(backend).catch((error) =>
      reportError(error, "detachSignedOutToken"),
    );
  }, [backend, isOnline, status]);

  return <PushContext value={push}>{children}</PushContext>;
}

export { PushProvider, usePush };
