import { compare } from "compare-versions";
import { z } from "zod/v3";

export const appVersionField = z
  .string()
  .trim()
  .regex(/^v?\d{1,4}(\.\d{1,4}){0,2}$/i, "Enter a version such as 2.1.0.")
  .transform((version) => version.replace(/^v/i, ""));

const INVALID_STORE_URL = "Enter the store page’s https:// address.";

export const storeUrlField = z
  .string()
  .trim()
  .url(INVALID_STORE_URL)
  .regex(/^https:/i, INVALID_STORE_URL);

/** `settings` is the settings/app document, or null if the operator has set no minimum. */
export const isUpdateRequired = (appVersion, settings) =>
  Boolean(settings) && compare(appVersion, settings.minVersion, "<");
