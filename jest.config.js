import {
  MAX_WORKERS,
  nodeProject,
  phoneProjects,
  WORKER_MEMORY_LIMIT,
} from "./test/support/jest/projects.js";

/** The tests that need no server. */
export default {
  testTimeout: 60_000,
  maxWorkers: MAX_WORKERS,
  workerIdleMemoryLimit: WORKER_MEMORY_LIMIT,
  projects: [
    nodeProject("domain", ["domain/**/*.test.js", "config/*.test.js"]),
    ...phoneProjects(["screens/**/*.test.js", "dev/*.test.js"]),
  ],
};
