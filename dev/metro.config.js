const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// SQLite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
