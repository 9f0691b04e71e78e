import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import {
  prepareSaveDirectory,
  startAutosave,
} from "../../../dev/stack/autosave.js";

const METADATA_NAME = "firebase-export-metadata.json";

afterEach(() => jest.useRealTimers());

test("autosave repeats until its scope ends", async () => {
  jest.useFakeTimers();
  const scope = { defer: jest.fn() };
  const save = jest.fn(async () => {});
  startAutosave(scope, save);
  const [stopAutosave] = scope.defer.mock.lastCall;

  await jest.advanceTimersByTimeAsync(25_000);
  await stopAutosave();
  await jest.advanceTimersByTimeAsync(25_000);

  expect(save).toHaveBeenCalledTimes(2);
});

test.each([
  [["data", "data.previous"], "data"],
  [["data.previous"], "data.previous"],
])("with the exports %j, the next run loads %s", (names, expected) => {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), "gablemark-"));
  for (const name of names) {
    fs.mkdirSync(path.join(root, name));
    fs.writeFileSync(path.join(root, name, METADATA_NAME), name);
  }

  prepareSaveDirectory(path.join(root, "data"));

  const loaded = fs.readFileSync(
    path.join(root, "data", METADATA_NAME),
    "utf8",
  );
  fs.rmSync(root, { recursive: true });
  expect(loaded).toBe(expected);
});
