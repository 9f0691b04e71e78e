/**
 * Where photos and documents are kept. The entry point hands one in;
 * test/contracts/mediaStore.js defines how it must behave.
 *
 * @typedef {object} MediaStore
 * @property {(key: string, file: { uri: string, mimeType: string }, onProgress: (share: number) => void) => Promise<void>} put
 * @property {(key: string) => Promise<string>} getUrl
 * @property {(key: string) => Promise<void>} remove
 */

export const MEDIA_STORE_METHODS = ["put", "getUrl", "remove"];
