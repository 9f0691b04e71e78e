/**
 * The result of showings.access.
 * @typedef {{ instructions: string, accessRevision: number, fetchedAt: number }} Access
 */

/** The secure store can't list its keys, so this one holds the stored showings' ids. */
const INDEX_KEY = "access-index";

const getShowingKey = (showingId) => `access.${showingId}`;

let lastOperation = Promise.resolve();

/** Serializes operations to keep the index consistent. Each caller handles its own rejection. */
function enqueue(operation) {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

const readIndex = async (secureStore) =>
  JSON.parse(await secureStore.getItem(INDEX_KEY)) ?? [];

const writeIndex = (secureStore, showingIds) =>
  secureStore.setItem(INDEX_KEY, JSON.stringify(showingIds));

/** @returns {Promise<?Access>} */
export const readStoredAccess = (secureStore, showingId) =>
  enqueue(async () =>
    JSON.parse(await secureStore.getItem(getShowingKey(showingId))),
  );

export const storeAccess = (secureStore, showingId, access) =>
  enqueue(async () => {
    // The index is written first, so that an interruption leaves no unlisted code.
    const showingIds = await readIndex(secureStore);
    await writeIndex(secureStore, [...new Set([...showingIds, showingId])]);
    await secureStore.setItem(getShowingKey(showingId), JSON.stringify(access));
  });

/** Removes the stored access of each showing whose id passes `shouldRemove`. */
export const removeStoredAccess = (secureStore, shouldRemove) =>
  enqueue(async () => {
    const showingIds = await readIndex(secureStore);
    if (!showingIds.some(shouldRemove)) return;
    for (const showingId of showingIds.filter(shouldRemove))
      await secureStore.removeItem(getShowingKey(showingId));
    await writeIndex(
      secureStore,
      showingIds.filter((showingId) => !shouldRemove(showingId)),
    );
  });
