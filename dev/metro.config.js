const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// SQLite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
