const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

/** Expo's default configuration for a dev entry point, which also reads the repository's root. */
exports.createMetroConfig = (projectRoot) => ({
  ...getDefaultConfig(projectRoot),
  watchFolders: [path.resolve(__dirname, "..")],
});
