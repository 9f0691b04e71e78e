import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { createDrafts } from "../services/DraftService";
import { createUploads } from "../services/UploadService";
import { useAdapters } from "./AdaptersContext";
import { useConnectivity } from "./ConnectivityContext";
import createRequiredContext from "./createRequiredContext";
import { useSession } from "./SessionContext";

const [WorkContext, useWork] = createRequiredContext("Work");

/** The signed-in user's drafts and uploads, which carry on whichever screen is open. */
function WorkProvider({ children }) {
  const adapters = useAdapters();
  const { uid, storage, profile, isProvisional } = useSession();
  const { isOnline } = useConnectivity();
  const [work] = useState(() => {
    const user = { ...adapters, uid, storage, role: profile.role };
    const drafts = createDrafts(user);
    return { drafts, uploads: createUploads({ ...user, drafts }) };
  });
  // An upload notes its arrival in its draft, so none starts before the drafts are in.
  const draftsLoaded = useStore(work.drafts.store, (state) => state.loaded);

  useEffect(() => {
    work.uploads.restore();
    return work.drafts.start();
  }, [work]);

  useEffect(() => {
    work.uploads.setOnline(isOnline && draftsLoaded && !isProvisional);
    return () => work.uploads.setOnline(false);
  }, [work, isOnline, draftsLoaded, isProvisional]);

  return <WorkContext value={work}>{children}</WorkContext>;
}

export { useWork, WorkProvider };
