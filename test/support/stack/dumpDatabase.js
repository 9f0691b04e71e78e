import { requestJson } from "../../../dev/request.js";
import { originOf, TEST_STACK } from "../../../dev/stacks.js";

const getRootName = (projectId) =>
  `projects/${projectId}/databases/(default)/documents`;

const callRestApi = (rootName, method, json) =>
  requestJson(`${originOf(TEST_STACK, "firestore")}/v1/${rootName}:${method}`, {
    method: "POST",
    // The emulator's administrator token, which the Admin SDK sends too.
    headers: { Authorization: "Bearer owner" },
    json,
  });

/**
 * Returns every document of a project, subcollections included, as an object
 * that maps each path to its fields in the REST API's JSON encoding.
 */
export async function dumpDatabase({ projectId }) {
  const rootName = getRootName(projectId);
  const results = await callRestApi(rootName, "runQuery", {
    structuredQuery: { from: [{ allDescendants: true }] },
  });
  return Object.fromEntries(
    results
      .filter(({ document }) => document)
      .map(({ document }) => [
        document.name.slice(rootName.length + 1),
        document.fields ?? {},
      ]),
  );
}

/** Returns a project to the state in `dump`. */
export async function restoreDatabase({ projectId }, dump) {
  const rootName = getRootName(projectId);
  const current = await dumpDatabase({ projectId });
  const writes = Object.keys({ ...current, ...dump }).map((path) => {
    const name = `${rootName}/${path}`;
    return path in dump
      ? { update: { name, fields: dump[path] } }
      : { delete: name };
  });
  await callRestApi(rootName, "commit", { writes });
}

/** Returns the paths in `dump` whose path or fields contain `text`. */
export const findPathsContaining = (dump, text) =>
  Object.entries(dump)
    .filter((entry) => JSON.stringify(entry).includes(text))
    .map(([path]) => path);
