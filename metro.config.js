const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The dev entry loads the WebAssembly binary of sql.js as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
