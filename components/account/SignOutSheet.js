import { useStore } from "zustand";
import { formatCount, formatList, sum } from "@gablemark/domain";
import { useDraftStores } from "../../context/DraftStoresContext";
import useSignOut from "../../hooks/useSignOut";
import { useUnsentEdits } from "../../hooks/useUnsentEdits";
import Notice from "../common/Notice";
import ConfirmSheet from "../modals/ConfirmSheet";

function SignOutSheet({ onClose }) {
  const signOut = useSignOut();
  const { drafts, uploads } = useDraftStores();
  const unsyncedCount = useStore(
    drafts.store,
    ({ byId }) =>
      Object.values(byId).filter((draft) => !draft.synced && !draft.discarded)
        .length,
  );
  const uploadCount = useStore(
    uploads.store,
    ({ byKey, batches }) =>
      Object.keys(byKey).length +
      sum(Object.values(batches).map((batch) => batch?.pendingCount ?? 0)),
  );
  const unsyncedItems = [
    unsyncedCount > 0 && `changes to ${formatCount(unsyncedCount, "draft")}`,
    uploadCount > 0 && formatCount(uploadCount, "upload"),
  ].filter(Boolean);
  const unsentEdits = useUnsentEdits();
  const hasUnsyncedData = unsyncedItems.length > 0 || unsentEdits.length > 0;

  return (
    <ConfirmSheet
      title="Sign out?"
      text="Everything of yours is removed from this device. It comes back when you sign in again."
      confirmLabel={hasUnsyncedData ? "Sign out and lose them" : "Sign out"}
      kind={hasUnsyncedData ? "danger" : "solid"}
      busy={signOut.busy}
      onConfirm={signOut.run}
      onClose={onClose}
    >
      {unsyncedItems.length > 0 && (
        <Notice
          tone="caution"
          title="Not saved to your account yet"
          text={`Signing out now loses ${formatList(unsyncedItems)}. Get back online first to keep your work.`}
        />
      )}
      {unsentEdits.length > 0 && (
        <Notice
          tone="caution"
          title="Edits that weren’t sent"
          text={`Your edits to ${formatList(unsentEdits.map(({ subject }) => subject))} are only on this device, so signing out loses them.`}
        />
      )}
    </ConfirmSheet>
  );
}

export default SignOutSheet;
