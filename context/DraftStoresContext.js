import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { createDrafts } from "../services/DraftService";
import { createUnsentEdits } from "../services/UnsentEditsService";
import { createUploads } from "../services/UploadService";
import { useAdapters } from "./AdaptersContext";
import { useConnectivity } from "./ConnectivityContext";
import createRequiredContext from "./createRequiredContext";
import { useSession } from "./SessionContext";

const [DraftStoresContext, useDraftStores] =
  createRequiredContext("DraftStores");

function createDraftStores(dependencies) {
  const unsentEdits = createUnsentEdits(dependencies);
  const drafts = createDrafts({
    ...dependencies,
    onMissedSubmission: unsentEdits.saveFromDraft,
  });
  const uploads = createUploads({ ...dependencies, drafts });
  return { drafts, uploads, unsentEdits };
}

/** The signed-in user's drafts and uploads, which continue whichever screen is open. */
function DraftStoresProvider({ children }) {
  const adapters = useAdapters();
  const { uid, storage, profile, isProvisional } = useSession();
  const { isOnline, recordActivity } = useConnectivity();
  const [draftStores] = useState(() =>
    createDraftStores({ ...adapters, uid, storage, role: profile.role }),
  );
  const { drafts, uploads, unsentEdits } = draftStores;
  // An upload records its completion in its draft, so none starts before the drafts are loaded.
  const areDraftsLoaded = useStore(drafts.store, (state) => state.loaded);
  const canSync = isOnline && areDraftsLoaded && !isProvisional;

  useEffect(() => {
    unsentEdits.restore();
    return drafts.start();
  }, [drafts, unsentEdits]);

  useEffect(() => {
    if (areDraftsLoaded) uploads.restore();
  }, [uploads, areDraftsLoaded]);

  useEffect(() => {
    drafts.setOnline(canSync);
    uploads.setOnline(canSync);
    return () => uploads.setOnline(false);
  }, [drafts, uploads, canSync]);

  // Typing on the soft keyboard is not a touch.
  useEffect(
    () => drafts.store.subscribe(recordActivity),
    [drafts, recordActivity],
  );

  return (
    <DraftStoresContext value={draftStores}>{children}</DraftStoresContext>
  );
}

export { useDraftStores, DraftStoresProvider };
