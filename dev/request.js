/** `fetch` that sends `json` as the body and rejects a refusal. */
export async function request(url, { json, ...options } = {}) {
  const response = await fetch(url, {
    ...options,
    ...(json && {
      headers: { ...options.headers, "Content-Type": "application/json" },
      body: JSON.stringify(json),
    }),
  });
  if (!response.ok) {
    throw new Error(
      `${url} answered ${response.status}: ${await response.text()}`,
    );
  }
  return response;
}

export async function requestJson(url, options) {
  return (await request(url, options)).json();
}
