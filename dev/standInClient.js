import { request, requestJson } from "./request.js";

/** The stand-in server's own side, for the functions, the seed and the tests. */
export function createServerClient(origin) {
  const files = `${origin}/server/files`;
  return {
    putFile: (key, body) => request(`${files}/${key}`, { method: "PUT", body }),
    removeFile: (key) => request(`${files}/${key}`, { method: "DELETE" }),
    listFiles: () => requestJson(files),
    push: (json) => request(`${origin}/server/push`, { method: "POST", json }),
    clear: () => request(`${origin}/server`, { method: "DELETE" }),
  };
}

/** Mail as `{ id, to, subject, text, html, sentAt }`, newest first. */
export function listMail(origin, { to = "", limit = 100 } = {}) {
  return requestJson(
    `${origin}/mail?to=${encodeURIComponent(to)}&limit=${limit}`,
  );
}

export function signInCodeIn({ subject, text }) {
  return subject.endsWith(" code") ? text.match(/\b\d{6}\b/)?.[0] : undefined;
}
