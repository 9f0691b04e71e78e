const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro watches only workspace packages by default, and the app's source is in the root.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
