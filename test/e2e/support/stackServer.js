import { mediaKeysIn, storedKeys } from "@gablemark/domain";
import { createTestServer } from "../../support/server/index.js";
import { PROJECT_ID, putFile } from "../../support/stack/index.js";
import { buildPhotoFiles } from "./testFiles.js";

/**
 * A test server on the project that the browser uses. It stores a file under
 * each media key in an action's input, so that photos load.
 */
export async function createStackServer() {
  const server = createTestServer({ projectId: PROJECT_ID });
  const { callAction } = server;
  const [{ buffer }] = await buildPhotoFiles(1);
  const seenKeys = new Set();

  server.callAction = async (user, name, input = {}, options) => {
    for (const key of mediaKeysIn(input).flatMap(storedKeys)) {
      if (seenKeys.has(key)) continue;
      seenKeys.add(key);
      await putFile(key, buffer);
    }
    return callAction(user, name, input, options);
  };
  return server;
}
