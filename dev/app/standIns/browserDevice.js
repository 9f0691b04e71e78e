import { setStringAsync } from "expo-clipboard";
import { createStore, del, get, set } from "idb-keyval";
import { flattenImage } from "./browserFlattenImage";

/** The browser's twin of services/DeviceService.js. */
export function createBrowserDevice({ announce }) {
  const store = createStore("gablemark-dev", "kept-files");
  // An object URL holds on to its file until revoked, so make one per name.
  const urls = new Map();

  function revokeUrl(name) {
    URL.revokeObjectURL(urls.get(name));
    urls.delete(name);
  }

  return {
    async saveFile(uri, name) {
      const picked = await fetch(uri);
      await set(name, await picked.blob(), store);
      revokeUrl(name);
    },
    async getFileUri(name) {
      const blob = await get(name, store);
      if (!blob) return null;
      if (!urls.has(name)) urls.set(name, URL.createObjectURL(blob));
      return urls.get(name);
    },
    async deleteFile(name) {
      await del(name, store);
      revokeUrl(name);
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    flattenImage,
    async openDocument({ url }) {
      window.open(url, "_blank", "noopener");
    },
    async shareText({ title, text }) {
      if (!(await setStringAsync(text))) {
        throw new Error("The browser refused access to the clipboard.");
      }
      announce({ title: "Copied to the clipboard", detail: title });
    },
    // Nothing is cached for another app.
    async deleteSharedFiles() {},
  };
}
