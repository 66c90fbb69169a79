const PHONE_TEST_PATTERN = '\\.phone\\.test\\.tsx?$';
const roots = ['<rootDir>/src', '<rootDir>/server', '<rootDir>/dev', '<rootDir>/test'];

const nodeProject = {
  displayName: 'node',
  roots,
  testEnvironment: 'node',
  testRegex: '\\.test\\.ts$',
  testPathIgnorePatterns: ['/node_modules/', PHONE_TEST_PATTERN],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // `cookie` ships only as an ES module.
  transformIgnorePatterns: ['/node_modules/(?!(.*/)?cookie/)'],
};

const phoneProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots,
  testMatch: ['**/*.phone.test.ts?(x)'],
}));

module.exports = { projects: [nodeProject, ...phoneProjects], testTimeout: 60_000 };
