const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// All checkouts share Metro's cache, and its keys lack what Babel inlines: the absolute path of a
// 'use dom' module, and the addresses in index.ts.
config.cacheVersion = JSON.stringify([
  __dirname,
  process.env.EXPO_PUBLIC_SERVER_URL,
  process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
]);

// Selects Kysely's CommonJS build: its ES module has an `import()` that Hermes cannot compile.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport && moduleName !== 'kysely';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

// React Native's defaults. Expo's own module transform emits a getter for every exported constant,
// which enlarges the bytecode. Inline requires load a module at its first use, not at the start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
