// expo-secure-store, with the real module's rule for keys and a Keychain's latency.

const LATENCY_MS = 20;

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

/** The stored strings, by key. */
export const items = new Map();

const createMethod = (operation) =>
  jest.fn(async (key, value) => {
    if (!/^[\w.-]+$/.test(key))
      throw new Error(`Invalid SecureStore key: ${key}`);
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    return operation(key, value);
  });

export const getItemAsync = createMethod((key) => items.get(key) ?? null);
export const setItemAsync = createMethod((key, value) => items.set(key, value));
export const deleteItemAsync = createMethod((key) => items.delete(key));
