import * as SecureStore from "expo-secure-store";

/** Keeps values out of iOS backups and unreadable while the phone is locked. */
const OPTIONS = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

/** The phone's Keychain or Keystore. Values are strings, and a missing one reads as null. */
const secureStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

export default secureStore;
