import {
  MAX_WORKERS,
  nodeProject,
  phoneProjects,
  WORKER_MEMORY_LIMIT,
} from "./test/support/jest/projects.js";

/** The tests that need the test stack, which `npm run test:server` starts. */
export default {
  testTimeout: 60_000,
  // One more than the cores, because these tests also wait on locks and timeouts.
  maxWorkers: MAX_WORKERS + 1,
  workerIdleMemoryLimit: WORKER_MEMORY_LIMIT,
  projects: [
    {
      ...nodeProject("server", ["{rules,functions,dev/server}/**/*.test.js"]),
      setupFiles: ["<rootDir>/test/support/stack/recordProjectIds.js"],
    },
    ...phoneProjects(["dev/phone/**/*.test.js"], {
      testEnvironment: "<rootDir>/test/support/jest/onlinePhoneEnvironment.cjs",
    }),
    // Firestore has one build for iOS and Android.
    phoneProjects(["network/**/*.test.js"], {
      displayName: "network",
      testEnvironment:
        "<rootDir>/test/support/jest/nativeFirestoreEnvironment.cjs",
    })[0],
  ],
};
