export function createBrowserMediaStore({ upload, getUrl, remove }) {
  return {
    async put(key, { uri }, onProgress) {
      const picked = await fetch(uri);
      await upload(key, await picked.blob());
      onProgress?.(1);
    },
    getUrl,
    remove,
  };
}
