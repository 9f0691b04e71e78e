import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { mediaStore } from "../functions/operatorAdapters.js";
import { runFromCommandLine } from "./operatorCommands.js";

await runFromCommandLine(({ project }) => {
  if (!project) throw new Error("Name the Firebase project with --project.");
  const app = initializeApp({ projectId: project });
  return { db: getFirestore(app), auth: getAuth(app), mediaStore };
});
