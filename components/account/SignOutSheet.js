import { useStore } from "zustand";
import { formatCount, formatList } from "@gablemark/domain";
import { useWork } from "../../context/WorkContext";
import useSignOut from "../../hooks/useSignOut";
import Notice from "../common/Notice";
import ConfirmSheet from "../modals/ConfirmSheet";

function SignOutSheet({ onClose }) {
  const signOut = useSignOut();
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
    unsynced > 0 && `changes to ${formatCount(unsynced, "draft")}`,
    unsent > 0 && formatCount(unsent, "upload"),
  ].filter(Boolean);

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
          text={`Signing out now loses ${formatList(atRisk)}. Get back online first to keep your work.`}
        />
      )}
    </ConfirmSheet>
  );
}

export default SignOutSheet;
