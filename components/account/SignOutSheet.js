import { useStore } from "zustand";
import { formatCount, formatList } from "@gablemark/domain";
import { useWork } from "../../context/WorkContext";
import useSignOut from "../../hooks/useSignOut";
import { useUnsentEdits } from "../../hooks/useUnsentEdits";
import Notice from "../common/Notice";
import ConfirmSheet from "../modals/ConfirmSheet";

function SignOutSheet({ onClose }) {
  const signOut = useSignOut();
  const { drafts, uploads } = useWork();
  const unsyncedCount = useStore(
    drafts.store,
    ({ byId }) =>
      Object.values(byId).filter((draft) => !draft.synced && !draft.discarded)
        .length,
  );
  const uploadCount = useStore(
    uploads.store,
    ({ byKey }) => Object.keys(byKey).length,
  );
  const atRisk = [
    unsyncedCount > 0 && `changes to ${formatCount(unsyncedCount, "draft")}`,
    uploadCount > 0 && formatCount(uploadCount, "upload"),
  ].filter(Boolean);
  const unsentEdits = useUnsentEdits();
  const losesWork = atRisk.length > 0 || unsentEdits.length > 0;

  return (
    <ConfirmSheet
      title="Sign out?"
      text="Everything of yours is removed from this device. It comes back when you sign in again."
      confirmLabel={losesWork ? "Sign out and lose them" : "Sign out"}
      kind={losesWork ? "danger" : "solid"}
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
      {unsentEdits.length > 0 && (
        <Notice
          tone="caution"
          title="Edits that weren’t sent"
          text={`Your edits to ${formatList(unsentEdits.map(({ address }) => address))} are only on this device. Open the deal to send them first.`}
        />
      )}
    </ConfirmSheet>
  );
}

export default SignOutSheet;
