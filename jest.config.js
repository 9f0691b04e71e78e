import {
  MAX_WORKERS,
  nodeProject,
  phoneProjects,
  WORKER_MEMORY_LIMIT,
} from "./test/support/jest/projects.js";

/**
 * These flows have no platform branch, so each runs under one preset only.
 * routes.test.js still renders all of their screens under both.
 */
const SKIPPED_FLOWS = {
  ios: "/test/screens/(conversation|format1|offers|offline)/",
  android: "/test/screens/(account|buying|review|valuation)/",
};

const screenProjects = phoneProjects([
  "screens/**/*.test.js",
  "dev/*.test.js",
]).map((project) => ({
  ...project,
  testPathIgnorePatterns: [SKIPPED_FLOWS[project.displayName]],
}));

/** The tests that need no server. */
export default {
  testTimeout: 60_000,
  maxWorkers: MAX_WORKERS,
  workerIdleMemoryLimit: WORKER_MEMORY_LIMIT,
  projects: [
    nodeProject("domain", ["domain/**/*.test.js", "config/*.test.js"]),
    ...screenProjects,
  ],
};
