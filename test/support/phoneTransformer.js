const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const FLOW_PACKAGE = /\/node_modules\/@?react-native\//;
const EXPO_PRESET_SYNTAX = /@flow|codegenNative|process\.env\.EXPO_/;
const WORKLET_SYNTAX = /'worklet'|from 'react-native-(reanimated|gesture-handler)'/;

/** Only babel-preset-expo compiles Flow, native specs, inlined variables and the app's worklets. */
function needsBabel(source, path) {
  const hasAppWorklets = !path.includes('/node_modules/') && WORKLET_SYNTAX.test(source);
  return FLOW_PACKAGE.test(path) || EXPO_PRESET_SYNTAX.test(source) || hasAppWorklets;
}

/** A jest transformer that uses SWC where it can, because Babel takes many times as long. */
function createTransformer({ platform }) {
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
  const swc = swcJest.createTransformer({
    jsc: {
      parser: { syntax: 'typescript', tsx: true },
      target: 'es2022',
      transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
    },
  });
  const selectTransformer = (source, path) => (needsBabel(source, path) ? babel : swc);

  return {
    getCacheKey: (source, path, options) =>
      selectTransformer(source, path).getCacheKey(source, path, options),
    process: (source, path, options) =>
      selectTransformer(source, path).process(source, path, options),
  };
}

module.exports = { createTransformer };
