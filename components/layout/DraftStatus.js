import { useStore } from "zustand";
import { useDraftStores } from "../../context/DraftStoresContext";

function describe({ byId, deviceFull }, id) {
  const draft = byId[id];
  if (!draft || draft.discarded) return "Saves as you go";
  if (draft.synced) return "Draft saved";
  return deviceFull ? "Not saved: this device is full" : "Saved on this device";
}

/** Where a draft is saved, as text. A component of its own, so that saving redraws nothing else. */
function DraftStatus({ id }) {
  return useStore(useDraftStores().drafts.store, (state) =>
    describe(state, id),
  );
}

export default DraftStatus;
