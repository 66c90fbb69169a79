const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// SQLite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// Selects tslib's CommonJS build, as on the phone. Its ES wrapper, which pdf-lib imports, fails in Metro.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport && moduleName !== 'tslib';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
