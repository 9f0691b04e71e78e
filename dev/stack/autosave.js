import fs from "node:fs";
import path from "node:path";
import { request } from "../request.js";
import { originOf } from "../stacks.js";

const MIN_SAVE_INTERVAL_MS = 10_000;

/** Keeps the saving of a large data set to a tenth of the time. */
const INTERVAL_TO_DURATION_RATIO = 10;

const getPreviousDirectory = (directory) => `${directory}.previous`;

const hasExport = (directory) =>
  fs.existsSync(path.join(directory, "firebase-export-metadata.json"));

/** Creates `directory`, from the previous export if a save was interrupted while replacing it. */
export function prepareSaveDirectory(directory) {
  const previousDirectory = getPreviousDirectory(directory);
  if (!hasExport(directory) && hasExport(previousDirectory)) {
    fs.rmSync(directory, { recursive: true, force: true });
    fs.renameSync(previousDirectory, directory);
  }
  fs.mkdirSync(directory, { recursive: true });
}

/** Exports beside `directory` and then renames, so an interrupted export leaves the previous one whole. */
export async function saveEmulatorData(stack, directory) {
  const nextDirectory = `${directory}.next`;
  const previousDirectory = getPreviousDirectory(directory);
  await request(`${originOf(stack, "hub")}/_admin/export`, {
    method: "POST",
    json: { path: nextDirectory },
  });
  fs.rmSync(previousDirectory, { recursive: true, force: true });
  fs.renameSync(directory, previousDirectory);
  fs.renameSync(nextDirectory, directory);
}

/** Calls `save` repeatedly until the scope ends. */
export function startAutosave(scope, save) {
  let timer;
  let pendingSave;

  async function saveAndReschedule() {
    const startedAt = Date.now();
    await save().catch((error) =>
      console.warn(`Your data could not be saved: ${error.message}`),
    );
    scheduleSave((Date.now() - startedAt) * INTERVAL_TO_DURATION_RATIO);
  }

  function scheduleSave(delayMs) {
    timer = setTimeout(
      () => {
        pendingSave = saveAndReschedule();
      },
      Math.max(delayMs, MIN_SAVE_INTERVAL_MS),
    );
  }

  scheduleSave(0);
  scope.defer(async () => {
    await pendingSave;
    clearTimeout(timer);
  });
}
