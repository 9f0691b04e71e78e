import which from "which";
import { SetupError } from "../../../dev/stack/scope.js";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromium() {
  const { CHROMIUM_PATH } = process.env;
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : NAMES)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!found) {
    throw new SetupError(
      "Chromium is missing. Put it on your PATH, or set CHROMIUM_PATH to it.",
    );
  }
  return found;
}
