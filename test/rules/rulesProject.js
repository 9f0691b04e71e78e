import fs from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { createBackend } from "../../services/BackendService.js";
import { createTestServer } from "../support/server/index.js";

/**
 * Gives the calling test file an empty project that enforces firestore.rules.
 * `server` bypasses the rules; `getBackend` returns the app's own client.
 */
export function setUpRulesProject() {
  const server = createTestServer();
  const backends = new Map();
  let environment;

  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId: server.projectId,
      firestore: { rules: fs.readFileSync("firestore.rules", "utf8") },
    });
  });

  afterAll(async () => {
    await environment.cleanup();
    await server.close();
  });

  /** The token carries `role` as its claim. Without a `uid`, the client is signed out. */
  function getBackend({ uid, role }) {
    const cacheKey = `${uid}/${role}`;
    if (!backends.has(cacheKey)) {
      const context = uid
        ? environment.authenticatedContext(uid, role ? { role } : {})
        : environment.unauthenticatedContext();
      backends.set(cacheKey, createBackend({ db: context.firestore() }));
    }
    return backends.get(cacheKey);
  }

  /** `documents` maps each path to its fields, or to null to delete it. */
  async function writeDocuments(documents) {
    const batch = server.db.batch();
    for (const [path, fields] of Object.entries(documents)) {
      if (fields) batch.set(server.db.doc(path), fields);
      else batch.delete(server.db.doc(path));
    }
    await batch.commit();
  }

  return { server, getBackend, writeDocuments };
}

/** Resolves to false for permission-denied. Any other error fails the test. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    return false;
  }
}
