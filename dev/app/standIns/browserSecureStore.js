/** The browser's stand-in for services/SecureStoreService.js. Each tab has its own, like its sign-in. It is not encrypted. */
export const browserSecureStore = {
  getItem: async (key) => sessionStorage.getItem(`secure/${key}`),
  setItem: async (key, value) => sessionStorage.setItem(`secure/${key}`, value),
  removeItem: async (key) => sessionStorage.removeItem(`secure/${key}`),
};
