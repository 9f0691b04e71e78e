import { initializeApp } from "firebase-admin/app";

/** The default app. It is initialized on import, before operatorAdapters.js is evaluated. */
export const firebaseApp = initializeApp();
