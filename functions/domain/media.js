import { z } from "zod/v3";

export const MOST_FILE_BYTES = 15 * 1024 * 1024;

export const DOCUMENT_TYPES = {
  pdf: "application/pdf",
  jpg: "image/jpeg",
  png: "image/png",
};

// A key is kind/owner/random.extension. A photo shows to whoever may see its
// deal. A paper (a wholesaler's document), an attachment (a reviewer's, in a
// message) and funds (a buyer's proof) are private.
const KEY =
  "(?:photo/[\\w-]{1,128}/[\\w-]{8,64}\\.jpg|(?:paper|funds|attachment)/[\\w-]{1,128}/[\\w-]{8,64}\\.(?:pdf|jpg|png))";

export const mediaKey = ({ kind, ownerId, random, extension }) =>
  `${kind}/${ownerId}/${random}.${extension}`;

export const mediaKind = (key) => key.split("/")[0];
export const mediaOwner = (key) => key.split("/")[1];
export const mediaType = (key) => DOCUMENT_TYPES[key.split(".").at(-1)];

export const thumbnailKey = (key) => key.replace(/\.jpg$/, ".thumb.jpg");

/** Every file stored for a key: a photo has its thumbnail too. */
export const storedKeys = (key) =>
  mediaKind(key) === "photo" ? [thumbnailKey(key), key] : [key];

export const mediaKeysIn = (value) =>
  JSON.stringify(value).match(new RegExp(KEY, "g")) ?? [];

export const mediaKeyField = (kind) =>
  z
    .string()
    .regex(new RegExp(`^${KEY}$`))
    .startsWith(`${kind}/`);
