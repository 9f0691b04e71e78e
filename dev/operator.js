import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { runFromCommandLine } from "../scripts/operatorCommands.js";
import { DEV_STACK, emulatorEnv, originOf } from "./stacks.js";
import { createServerClient } from "./standInClient.js";

Object.assign(process.env, emulatorEnv(DEV_STACK));

const standInsOrigin = originOf(DEV_STACK, "standIns");

// Checked first because the Admin SDK keeps retrying a refused connection.
const isStackRunning = await fetch(standInsOrigin, { method: "HEAD" }).then(
  () => true,
  () => false,
);

await runFromCommandLine(() => {
  if (!isStackRunning) throw new Error("Start `npm run dev` first.");
  const app = initializeApp({ projectId: DEV_STACK.projectId });
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    mediaStore: { remove: createServerClient(standInsOrigin).removeFile },
  };
});
