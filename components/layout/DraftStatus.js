import { useStore } from "zustand";
import { useDraftStores } from "../../context/DraftStoresContext";

function describeDraftStatus({ byId, unstoredIds }, id) {
  const draft = byId[id];
  if (!draft || draft.discarded) return "Saves as you go";
  if (draft.synced) return "Draft saved";
  return unstoredIds.includes(id)
    ? "Not saved: this device is full"
    : "Saved on this device";
}

/** Where a draft is saved, as text. A component of its own, so that saving redraws nothing else. */
function DraftStatus({ id }) {
  return useStore(useDraftStores().drafts.store, (state) =>
    describeDraftStatus(state, id),
  );
}

export default DraftStatus;
