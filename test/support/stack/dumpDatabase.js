import { requestJson } from "../../../dev/request.js";
import { originOf, TEST_STACK } from "../../../dev/stacks.js";

/**
 * Returns every document of a project, subcollections included, as an object
 * that maps each path to its fields in the REST API's JSON encoding.
 */
export async function dumpDatabase({ projectId }) {
  const root = `projects/${projectId}/databases/(default)/documents`;
  const results = await requestJson(
    `${originOf(TEST_STACK, "firestore")}/v1/${root}:runQuery`,
    {
      method: "POST",
      // The emulator's administrator token, which the Admin SDK sends too.
      headers: { Authorization: "Bearer owner" },
      json: { structuredQuery: { from: [{ allDescendants: true }] } },
    },
  );
  return Object.fromEntries(
    results
      .filter(({ document }) => document)
      .map(({ document }) => [
        document.name.slice(root.length + 1),
        document.fields ?? {},
      ]),
  );
}

/** Returns the paths in `dump` whose path or fields contain `text`. */
export const findPathsContaining = (dump, text) =>
  Object.entries(dump)
    .filter((entry) => JSON.stringify(entry).includes(text))
    .map(([path]) => path);
