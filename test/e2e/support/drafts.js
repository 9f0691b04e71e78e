import { dealContentSchema, dealToForm, storedKeys } from "@gablemark/domain";
import { buildDealContent, createUser } from "../../support/server/index.js";
import { putFile } from "../../support/stack/index.js";
import { buildPhotoFiles } from "./testFiles.js";

/** Stores a new wholesaler's complete draft, with three uploaded photos. Returns the options for `openApp`. */
export async function createDraft(server, step) {
  const wholesaler = await createUser(server, "wholesaler");
  const content = dealContentSchema.parse(
    buildDealContent(wholesaler, { pinPlaced: true }),
  );
  const photoKeys = content.photos.map(({ key }) => key);
  const [{ buffer }] = await buildPhotoFiles(1);
  for (const key of photoKeys.flatMap(storedKeys)) await putFile(key, buffer);

  const files = Object.fromEntries(photoKeys.map((key) => [key, true]));
  await server.db.doc(`users/${wholesaler.uid}/dealDrafts/draft-1`).set({
    values: JSON.stringify({ deal: dealToForm(content), files, step }),
    round: 0,
    savedAt: server.now,
    revision: "first",
    baseRevision: null,
  });
  return { email: wholesaler.email, path: "/drafts/draft-1" };
}
