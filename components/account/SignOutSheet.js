import { useStore } from "zustand";
import { counted, listed } from "@gablemark/domain";
import { useAdapters } from "../../context/AdaptersContext";
import { useConnectivity } from "../../context/ConnectivityContext";
import { useInbox } from "../../context/InboxContext";
import { useSession } from "../../context/SessionContext";
import { useWork } from "../../context/WorkContext";
import { useTask } from "../../hooks/useServerAction";
import Notice from "../common/Notice";
import ConfirmSheet from "../modals/ConfirmSheet";

function SignOutSheet({ onClose }) {
  const { backend } = useAdapters();
  const { isOnline } = useConnectivity();
  const { leaveDevice } = useSession();
  const { pushToken } = useInbox();
  const { drafts, uploads } = useWork();
  const unsynced = useStore(
    drafts.store,
    ({ byId }) =>
      Object.values(byId).filter((draft) => !draft.synced && !draft.discarded)
        .length,
  );
  const unsent = useStore(
    uploads.store,
    ({ byKey }) => Object.keys(byKey).length,
  );
  const atRisk = [
    unsynced > 0 && `changes to ${counted(unsynced, "draft")}`,
    unsent > 0 && counted(unsent, "upload"),
  ].filter(Boolean);

  const signOut = useTask(async () => {
    // Signing out can't depend on the server. A token left attached moves to the device's next user.
    if (isOnline)
      await backend.call("accounts.signOut", { pushToken }).catch(() => {});
    await leaveDevice();
  });

  return (
    <ConfirmSheet
      title="Sign out?"
      text="Everything of yours is removed from this device. It comes back when you sign in again."
      confirmLabel={atRisk.length > 0 ? "Sign out and lose them" : "Sign out"}
      kind={atRisk.length > 0 ? "danger" : "solid"}
      busy={signOut.busy}
      onConfirm={signOut.run}
      onClose={onClose}
    >
      {atRisk.length > 0 && (
        <Notice
          tone="caution"
          title="Not saved to your account yet"
          text={`Signing out now loses ${listed(atRisk)}. Get back online first to keep your work.`}
        />
      )}
    </ConfirmSheet>
  );
}

export default SignOutSheet;
