import AsyncStorage from "@react-native-async-storage/async-storage";
import { sum } from "@gablemark/domain";
import { reportError } from "../utils/errors";

// Android limits AsyncStorage to 6 MB. The cache stays well under it so that drafts always fit.
export const CACHE_BUDGET_CHARACTERS = 1_000_000;
const CACHE_INDEX = "copy-sizes";
const CACHED_DATA_KEY = /^gablemark\/[^/]+\/(profile$|copy)/;
const USER_KEY = /^gablemark\/(?<uid>[^/]+)\//;
const PROFILE_KEY = /^gablemark\/[^/]+\/profile$/;

/** The stored profile of the user who is signed in, or null unless there is exactly one. */
export async function readStoredProfile() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    PROFILE_KEY.test(key),
  );
  return keys.length === 1
    ? JSON.parse(await AsyncStorage.getItem(keys[0]))
    : null;
}

/** The uid of each user who has data on this device. */
export async function listStoredUids() {
  const keys = await AsyncStorage.getAllKeys();
  const uids = keys.map((key) => key.match(USER_KEY)?.groups.uid);
  return [...new Set(uids.filter(Boolean))];
}

/** Removes every user's cached server data. Drafts and uploads, which may exist nowhere else, stay. */
export async function clearCachedData() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => CACHED_DATA_KEY.test(key)),
  );
}

/** One user's data on this device. Cached server results are stored under "copy/" and can be evicted. */
export function createUserStorage(uid) {
  const toKey = (name) => `gablemark/${uid}/${name}`;
  let isErased = false;
  let cacheQueue = Promise.resolve();

  const listKeys = async (prefix) =>
    (await AsyncStorage.getAllKeys()).filter((key) =>
      key.startsWith(toKey(prefix)),
    );
  const read = async (name) =>
    JSON.parse(await AsyncStorage.getItem(toKey(name)));
  const remove = (name) => AsyncStorage.removeItem(toKey(name));

  async function write(name, value) {
    if (!isErased)
      await AsyncStorage.setItem(toKey(name), JSON.stringify(value));
  }

  /** Returns [name, size] entries, newest first. */
  const readCacheIndex = async () => (await read(CACHE_INDEX)) ?? [];

  /** The values of the entries whose name passes `isIncluded`. */
  async function readCacheValues(isIncluded) {
    const names = (await readCacheIndex()).map(([name]) => name);
    const pairs = await AsyncStorage.multiGet(
      names.filter(isIncluded).map((name) => toKey(`copy/${name}`)),
    );
    return pairs.map(([, text]) => JSON.parse(text));
  }

  /** Evicts the oldest entries beyond the budget. A `value` larger than the budget is not stored. */
  async function writeCacheEntry(name, value) {
    const size = JSON.stringify(value).length;
    if (size > CACHE_BUDGET_CHARACTERS) return remove(`copy/${name}`);
    const index = [
      [name, size],
      ...(await readCacheIndex()).filter(([otherName]) => otherName !== name),
    ];
    let totalSize = sum(index.map(([, entrySize]) => entrySize));
    while (totalSize > CACHE_BUDGET_CHARACTERS) {
      const [oldestName, oldestSize] = index.pop();
      await remove(`copy/${oldestName}`);
      totalSize -= oldestSize;
    }
    await write(CACHE_INDEX, index);
    return write(`copy/${name}`, value);
  }

  async function removeCacheEntries(prefix) {
    await AsyncStorage.multiRemove(await listKeys(`copy/${prefix}`));
    const index = await readCacheIndex();
    await write(
      CACHE_INDEX,
      index.filter(([name]) => !name.startsWith(prefix)),
    );
  }

  /** Serializes cache operations to keep the index consistent. A failed one resolves to null, like a cache miss. */
  function enqueue(operation) {
    cacheQueue = cacheQueue.then(operation).catch((error) => {
      reportError(error, "accessCache");
      return null;
    });
    return cacheQueue;
  }

  return {
    read,
    write,
    remove,
    async readAll(prefix) {
      const pairs = await AsyncStorage.multiGet(await listKeys(prefix));
      return pairs.map(([, text]) => JSON.parse(text));
    },
    readCache: (name) => enqueue(() => read(`copy/${name}`)),
    readCacheValues: (isIncluded) => enqueue(() => readCacheValues(isIncluded)),
    writeCache: (name, value) => enqueue(() => writeCacheEntry(name, value)),
    clearCache: (prefix = "") => enqueue(() => removeCacheEntries(prefix)),
    isErased: () => isErased,
    async erase() {
      isErased = true;
      await AsyncStorage.multiRemove(await listKeys(""));
    },
  };
}
