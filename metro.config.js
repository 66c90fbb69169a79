const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The address is inlined into index.ts, and Metro's cache would otherwise keep an earlier one.
config.cacheVersion = `server-url:${process.env.EXPO_PUBLIC_SERVER_URL ?? ''}`;

module.exports = config;
