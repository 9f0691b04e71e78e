import { appVersionField, storeUrlField } from "@gablemark/domain";
import { readOption } from "../options.js";

const PLATFORMS = ["ios", "android"];

export const setMinVersion = {
  options: ["version", ...PLATFORMS.map((platform) => `${platform}-url`)],
  async run({ db }, options) {
    const minVersion = readOption(options, "version", appVersionField);
    const storeUrls = PLATFORMS.filter(
      (platform) => `${platform}-url` in options,
    ).map((platform) => [
      `${platform}Url`,
      readOption(options, `${platform}-url`, storeUrlField),
    ]);
    await db
      .doc("settings/app")
      .set({ minVersion, ...Object.fromEntries(storeUrls) }, { merge: true });
    return `Apps older than ${minVersion} now ask to be updated.`;
  },
};
