import fs from "node:fs";
import path from "node:path";
import { requestJson } from "../../../dev/request.js";
import { fromRoot } from "../../../dev/stack/paths.js";
import { SetupError, tempFolder } from "../../../dev/stack/scope.js";
import { originOf, TEST_STACK } from "../../../dev/stacks.js";
import { findMissingIndexes } from "./missingIndexes.js";

async function fetchUsedIndexes(projectId) {
  const { reports = [] } = await requestJson(
    `${originOf(TEST_STACK, "firestore")}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  return reports.map(({ index }) => index);
}

/**
 * The emulator runs a query without its index, but reports the indexes that each
 * project used since it started. Call this before the tests, and the returned
 * function after them: it throws if firestore.indexes.json lacks one.
 */
export function startIndexCheck(scope) {
  // recordProjectIds.js creates one file here for each project that a test opens.
  const directory = tempFolder(scope);
  process.env.TEST_PROJECTS_DIRECTORY = directory;
  fs.writeFileSync(path.join(directory, TEST_STACK.projectId), "");

  return async function checkIndexes() {
    const used = [];
    for (const projectId of fs.readdirSync(directory)) {
      used.push(...(await fetchUsedIndexes(projectId)));
    }
    const { indexes: declared } = JSON.parse(
      fs.readFileSync(fromRoot("firestore.indexes.json"), "utf8"),
    );
    const missing = findMissingIndexes({ used, declared });
    if (missing.length > 0) {
      throw new SetupError(
        [
          "firestore.indexes.json lacks these indexes, which queries on this stack used:",
          ...missing,
          "A query with only equality filters needs none: add its fields to EQUALITY_FIELDS in test/support/stack/missingIndexes.js.",
        ].join("\n"),
      );
    }
  };
}
