import fs from "node:fs";
import path from "node:path";
import createError from "http-errors";

const KEY =
  /^(?<kind>photo|paper|funds|attachment)\/(?<owner>[\w-]+)\/[\w-]+(\.thumb)?\.(jpg|png|pdf)$/;

export function parseKey(key) {
  const match = KEY.exec(key);
  if (!match) throw createError(400, "That is not a media key.");
  return { key, ...match.groups };
}

/** Write-once files. Synchronous, so that no request sees half of one. */
export function createFileStore(folder) {
  const pathOf = (key) => path.join(folder, parseKey(key).key);
  const list = () =>
    fs
      .readdirSync(folder, { recursive: true })
      .map((name) => name.replaceAll(path.sep, "/"))
      .filter((key) => KEY.test(key))
      .sort();
  const remove = (key) => fs.rmSync(pathOf(key), { force: true });

  function put(key, bytes) {
    const file = pathOf(key);
    if (!bytes?.length) throw createError(400, "The file is empty.");
    if (!fs.existsSync(file)) {
      fs.mkdirSync(path.dirname(file), { recursive: true });
      fs.writeFileSync(file, bytes);
    } else if (!fs.readFileSync(file).equals(bytes)) {
      throw createError(409, "That key already holds another file.");
    }
  }

  fs.mkdirSync(folder, { recursive: true });
  return { folder, put, remove, list, clear: () => list().forEach(remove) };
}
