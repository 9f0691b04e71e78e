export default {
  workspaces: {
    ".": {
      entry: [
        "scripts/*.js",
        "test/**/*.{test,spec}.js",
        "test/e2e/fixtures.js",
        "test/support/jest/*.cjs",
        "test/support/stack/{index,start,run,keep}.js",
      ],
      // Installed by `firebase`. A test checks which of its builds resolves.
      ignoreDependencies: ["@firebase/firestore"],
      jest: { config: ["jest.config.js", "jest.server.config.js"] },
    },
    "functions/domain": { entry: ["typedefs.js"] },
    dev: {
      entry: [
        "functions/index.js",
        "pictures/drawAssets.js",
        "stack/supervisor.js",
      ],
      // Expo's web build imports it.
      ignoreDependencies: ["react-native-web"],
    },
  },
};
