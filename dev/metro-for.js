const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

/** Metro's settings for an entry point in a folder of its own, which may load Skia's WebAssembly. */
module.exports = function metroFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, "..")];
  config.resolver.assetExts.push("wasm");
  return config;
};
