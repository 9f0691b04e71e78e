import { request, requestJson } from "../../request";

export const isPhoto = (key) => key.startsWith("photo/");

/** The dev file server, as the signed-in user. */
export function createFileServer({ origin, getIdToken }) {
  const urlOf = (key) => `${origin}/files/${key}`;
  const asUser = async (method, body) => ({
    method,
    body,
    headers: { Authorization: `Bearer ${await getIdToken()}` },
  });

  return {
    async upload(key, bytes) {
      await request(urlOf(key), await asUser("PUT", bytes));
    },
    async getUrl(key) {
      if (isPhoto(key)) return urlOf(key);
      const { signature } = await requestJson(
        `${origin}/signatures/${key}`,
        await asUser("POST"),
      );
      return `${urlOf(key)}?signature=${signature}`;
    },
    async remove(key) {
      await request(urlOf(key), await asUser("DELETE"));
    },
  };
}
