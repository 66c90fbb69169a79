// Tests of daylight-saving changes expect this zone.
process.env.TZ = 'Europe/Berlin';

const PHONE_TEST_PATTERN = '\\.phone\\.test\\.tsx?$';
const roots = ['<rootDir>/src', '<rootDir>/server', '<rootDir>/dev', '<rootDir>/test'];

const nodeProject = {
  displayName: 'node',
  roots,
  testEnvironment: 'node',
  testRegex: '\\.test\\.ts$',
  testPathIgnorePatterns: ['/node_modules/', PHONE_TEST_PATTERN],
  // Looking up a global is slow in jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  // Each suite loads its modules anew. With `lazy` it skips the packages that it does not use.
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' }, module: { lazy: true } }] },
  // `cookie` and `iconv-lite` ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(.*/)?cookie/|iconv-lite/dist/)'],
};

// Packages that ship JSX or ES modules, by the start of their name.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'iconsax',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const phoneProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots,
  testMatch: ['**/*.phone.test.ts?(x)'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/support/phoneTransformer.js', { platform }] },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
}));

module.exports = {
  projects: [nodeProject, ...phoneProjects],
  // The default leaves one of two cores idle, and on many it exhausts PostgreSQL's connections.
  maxWorkers: Math.min(require('node:os').availableParallelism(), 4),
  testTimeout: 60_000,
};
