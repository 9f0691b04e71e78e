import { nodeProject, phoneProjects } from "./test/support/jest/projects.js";

/** The tests that need no server. */
export default {
  testTimeout: 30_000,
  projects: [
    nodeProject("domain", ["domain/**/*.test.js"]),
    ...phoneProjects(["screens/**/*.test.js", "dev/*.test.js"]),
  ],
};
