import { Image } from "expo-image";
import { useCallback, useEffect, useMemo, useState } from "react";
import { buildUserQuery } from "../services/AccountService";
import eraseUserData from "../services/eraseUserData";
import {
  clearCachedData,
  createUserStorage,
  readStoredProfile,
} from "../services/StorageService";
import { reportError, settleAndReport } from "../utils/errors";
import { useAdapters } from "./AdaptersContext";
import createRequiredContext from "./createRequiredContext";

const [SessionContext, useSession] = createRequiredContext("Session");

/** Long enough for Firebase Auth to report from disk that nobody is signed in. */
const AUTH_TIMEOUT_MS = 200;

/** Calls `onState` each time the account changes: from the stored profile at once, then from the server. */
function watchAccount(backend, identity, storage, onState) {
  let snapshotCount = 0;
  const storedProfile = storage.read("profile");
  storedProfile.then((profile) => {
    if (profile && snapshotCount === 0) onState({ status: "ready", profile });
  });

  async function handleUnconfirmedSnapshot() {
    if (!(await storedProfile) && snapshotCount === 0)
      onState({ status: "unreachable" });
  }

  async function handleSnapshot({ data: profile, confirmed }) {
    if (!confirmed && (snapshotCount === 0 || !profile))
      return handleUnconfirmedSnapshot();
    const snapshotNumber = ++snapshotCount;
    if (!profile) return onState({ status: "joining" });
    if (profile.deletedAt) return onState({ status: "deleted" });
    if (profile.suspendedAt) {
      await Promise.all([storage.remove("profile"), storage.clearCache()]);
      return onState({ status: "suspended" });
    }
    // The rules require the role in the token, which trails the profile at sign-up.
    if (!(await identity.readRole())) {
      const { role, name, phone } = profile;
      await backend.call("accounts.register", { role, name, phone });
      await identity.readRole({ refresh: true });
    }
    if (snapshotNumber !== snapshotCount) return;
    onState({ status: "ready", profile });
    await storage.write("profile", profile);
  }

  async function handleError(error) {
    reportError(error, "watchAccount");
    if (!(await storage.read("profile"))) onState({ status: "unreachable" });
  }

  return backend.watch(
    buildUserQuery(identity.uid),
    (snapshot) => handleSnapshot(snapshot).catch(handleError),
    handleError,
  );
}

/**
 * Calls `onSession` with each new session, and returns the unsubscribe function.
 * Firebase Auth reports a saved user only after a network request, which can take a
 * minute to fail. Meanwhile the stored profile gives a session with `isProvisional` set.
 */
function watchSession(backend, onSession) {
  let currentIdentity;
  let provisionalSession = null;
  let unsubscribeAccount;

  async function startProvisionalSession() {
    const profile = await readStoredProfile().catch((error) =>
      reportError(error, "readStoredProfile"),
    );
    if (!profile || currentIdentity !== undefined) return;
    const { id: uid, email } = profile;
    const storage = createUserStorage(uid);
    provisionalSession = {
      status: "ready",
      isProvisional: true,
      uid,
      email,
      profile,
      storage,
    };
    onSession(provisionalSession);
  }

  function handleIdentity(identity) {
    const resumedSession =
      identity && identity.uid === provisionalSession?.uid
        ? provisionalSession
        : null;
    provisionalSession = null;
    currentIdentity = identity;
    unsubscribeAccount?.();
    if (!resumedSession)
      onSession({ status: identity ? "starting" : "signedOut" });
    if (!identity) return;
    const { uid, email } = identity;
    const storage = resumedSession?.storage ?? createUserStorage(uid);
    unsubscribeAccount = watchAccount(backend, identity, storage, (state) => {
      if (currentIdentity === identity)
        onSession({ uid, email, storage, ...state });
    });
  }

  const timer = setTimeout(startProvisionalSession, AUTH_TIMEOUT_MS);
  const unsubscribeIdentity = backend.watchIdentity(handleIdentity);
  return () => {
    currentIdentity = null;
    clearTimeout(timer);
    unsubscribeIdentity();
    unsubscribeAccount?.();
  };
}

/** `status` is starting, signedOut, joining, ready, unreachable, suspended or deleted. */
function SessionProvider({ children }) {
  const { backend, device } = useAdapters();
  const [session, setSession] = useState({ status: "starting" });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => watchSession(backend, setSession), [backend, attempt]);

  const { status, storage } = session;

  /** Erases the user's data from the device and signs out, even if a cleanup step fails. */
  const eraseAndSignOut = useCallback(async () => {
    await eraseUserData({ device, storage });
    await backend.signOut();
  }, [backend, device, storage]);

  useEffect(() => {
    if (status === "deleted") eraseAndSignOut();
  }, [status, eraseAndSignOut]);

  // Firebase Auth also signs out by itself, when the account was deleted while the app was closed.
  useEffect(() => {
    if (status === "signedOut")
      settleAndReport(
        [clearCachedData(), Image.clearDiskCache()],
        "clearCaches",
      );
  }, [status]);

  const value = useMemo(
    () => ({
      ...session,
      eraseAndSignOut,
      retry: () => setAttempt((count) => count + 1),
    }),
    [session, eraseAndSignOut],
  );
  return <SessionContext value={value}>{children}</SessionContext>;
}

export { SessionProvider, useSession };
