import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { runFromCommandLine } from "./operatorCommands.js";

await runFromCommandLine(async ({ project }) => {
  if (!project) throw new Error("Name the Firebase project with --project.");
  const app = initializeApp({ projectId: project });
  // Imported after initializeApp, as in the deployed functions.
  const { createMediaStore } = await import("../functions/operatorAdapters.js");
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    mediaStore: createMediaStore(app),
  };
});
