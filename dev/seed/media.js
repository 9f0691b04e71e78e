import { randomUUID } from "node:crypto";
import { mediaKey, thumbnailKey } from "@gablemark/domain";
import { drawDocument, drawPhoto } from "../pictures/index.js";

/** Draws and stores one photo. `scene` is passed to drawPhoto. */
export async function storePhoto({ putFile }, ownerId, scene) {
  const key = mediaKey({
    kind: "photo",
    ownerId,
    random: randomUUID(),
    extension: "jpg",
  });
  const { full, thumbnail } = await drawPhoto(scene);
  await Promise.all([
    putFile(key, full),
    putFile(thumbnailKey(key), thumbnail),
  ]);
  return { key, shot: scene.shot };
}

/** Draws and stores one document. `kind` is the media kind: "paper" or "funds". */
export async function storeDocument(
  { putFile },
  ownerId,
  { kind, title, lines },
) {
  const key = mediaKey({
    kind,
    ownerId,
    random: randomUUID(),
    extension: "png",
  });
  await putFile(key, await drawDocument({ title, lines }));
  return { key, name: `${title}.png` };
}
