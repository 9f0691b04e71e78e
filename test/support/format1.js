import fs from "node:fs";

// Reads test/fixtures/format1, which release 1.0.0 (d1701f5) wrote. Never edit those files.

const readJsonLines = (name, reviver) =>
  fs
    .readFileSync(`test/fixtures/format1/${name}.jsonl`, "utf8")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line, reviver));

function reviveFirestoreValue(key, value) {
  if (value?.$date) return new Date(value.$date);
  return value?.$bytes ? Buffer.from(value.$bytes, "base64") : value;
}

/** Returns [path, data] entries. */
export const readFormat1Documents = () =>
  readJsonLines("firestore", reviveFirestoreValue);

/** One user's device: AsyncStorage's [key, value] entries, and the names of the files waiting to upload. */
export const readFormat1Device = (uid) => ({
  storageEntries: readJsonLines("asyncStorage").filter(([key]) =>
    key.startsWith(`gablemark/${uid}/`),
  ),
  waitingFileNames: readJsonLines("waitingFiles").filter((name) =>
    name.includes(`_${uid}_`),
  ),
});
