/** What the Functions SDK rejects with when no response arrives. */
export const createConnectionError = () =>
  Object.assign(new Error("internal [0]"), { code: "functions/internal" });
