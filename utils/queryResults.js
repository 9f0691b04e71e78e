/** For `combineQueryResults`: marks a document that need not exist. */
export const allowMissingDocument = (queryResult) => ({
  ...queryResult,
  data: queryResult.data ?? undefined,
});

/** Named query results as one: ready when they all are, with null data if a document is missing. */
export function combineQueryResults(resultsByName) {
  const results = Object.values(resultsByName);
  const status =
    ["denied", "failed", "loading"].find((candidate) =>
      results.some((result) => result.status === candidate),
    ) ?? "ready";
  const combinedData = results.some(({ data }) => data === null)
    ? null
    : Object.fromEntries(
        Object.entries(resultsByName).map(([name, { data }]) => [name, data]),
      );
  return {
    status,
    data: status === "ready" ? combinedData : undefined,
    error: results.find(({ error }) => error)?.error,
    retry() {
      for (const result of results) {
        if (result.status !== "ready") result.retry();
      }
    },
  };
}
