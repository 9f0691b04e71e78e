import AsyncStorage from "@react-native-async-storage/async-storage";

// Android gives AsyncStorage 6 MB. Copies stay well under it so that drafts always fit.
const COPY_BUDGET_CHARACTERS = 1_000_000;
const COPY_SIZES = "copy-sizes";

/** What one user has on this device. */
export function createUserStorage(uid) {
  const keyOf = (name) => `gablemark/${uid}/${name}`;
  let erased = false;
  let copying = Promise.resolve();

  const keysUnder = async (prefix) =>
    (await AsyncStorage.getAllKeys()).filter((key) =>
      key.startsWith(keyOf(prefix)),
    );
  const read = async (name) =>
    JSON.parse(await AsyncStorage.getItem(keyOf(name)));
  const remove = (name) => AsyncStorage.removeItem(keyOf(name));

  async function write(name, value) {
    if (!erased) await AsyncStorage.setItem(keyOf(name), JSON.stringify(value));
  }

  /** Keeps the newest copies that fit the budget. */
  async function storeCopy(name, value) {
    const others = ((await read(COPY_SIZES)) ?? []).filter(
      ([other]) => other !== name,
    );
    const newestFirst = [[name, JSON.stringify(value).length], ...others];
    let used = 0;
    const kept = newestFirst.filter(
      ([, size]) => (used += size) <= COPY_BUDGET_CHARACTERS,
    );
    await Promise.all(
      newestFirst.slice(kept.length).map(([old]) => remove(`copy/${old}`)),
    );
    await write(COPY_SIZES, kept);
    if (kept.length > 0) await write(`copy/${name}`, value);
  }

  // In turn, so that the list of sizes stays true. A copy that fails to save is only a copy.
  const inTurn = (work) => (copying = copying.then(work).catch(() => {}));

  return {
    read,
    write,
    remove,
    async readAll(prefix) {
      const pairs = await AsyncStorage.multiGet(await keysUnder(prefix));
      return pairs.map(([, text]) => JSON.parse(text));
    },
    readCopy: (name) => read(`copy/${name}`),
    keepCopy: (name, value) => inTurn(() => storeCopy(name, value)),
    dropCopies: (prefix = "") =>
      inTurn(async () =>
        AsyncStorage.multiRemove(await keysUnder(`copy/${prefix}`)),
      ),
    async erase() {
      erased = true;
      await AsyncStorage.multiRemove(await keysUnder(""));
    },
  };
}
