const importPlugin = require('eslint-plugin-import');
const reactHooks = require('eslint-plugin-react-hooks');
const typescriptEslint = require('typescript-eslint');

// Top to bottom: a layer imports only from its own row and the rows below it.
const LAYERS = [
  ['App.tsx'],
  ['routes'],
  ['pages'],
  ['components', 'hooks'],
  ['redux'],
  ['services'],
  ['infrastructure'],
  ['documents'],
  ['database', 'api'],
  ['ports', 'concurrency'],
  ['domain'],
  ['theme', 'i18n'],
].map((row) => row.map((name) => `./src/${name}`));

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  {
    target: LAYERS.flat().filter((path) => path !== './src/infrastructure'),
    from: './src/infrastructure',
    message: 'Only the entry points import adapters.',
  },
  { target: './server', from: './src', except: ['./domain'] },
  {
    target: './server/!(admin|http)/**/*.ts',
    from: ['./server/context.ts', './server/features.ts'],
    message: 'A feature names the resources that it needs.',
  },
  { target: ['./index.ts', './src'], from: './server' },
  { target: ['./index.ts', './src', './server'], from: ['./dev', './test', './bench'] },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// The browser preview or Node has these, but Hermes with Expo's polyfills does not.
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'DOMParser',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'It is missing on the phone.' }));
const RENDERED_ZERO = {
  selector:
    ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]' +
    ':matches([left.property.name=/^(length|size|count)$|Count$/], [left.name=/^count$|Count$/])',
  message: 'This renders 0 outside <Text>, which React Native refuses. Compare the number.',
};
const SYSTEM_CLOCK = {
  selector:
    ':matches(NewExpression[callee.name="Date"], CallExpression[callee.name="moment"])[arguments.length=0],' +
    'MemberExpression[object.name="Date"][property.name="now"]',
  message: 'Read the time from `platform.clock`.',
};
const RANDOM_UUIDS = {
  name: 'uuid',
  allowImportNames: ['v5'],
  message: 'Random UUIDs need the global `crypto`. Use `cryptography.createUuid`.',
};

module.exports = typescriptEslint.config(
  { ignores: ['**/dist', '**/.expo', '.data', 'test-results', 'android', 'ios'] },
  typescriptEslint.configs.strict,
  {
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      // The icons are typed by a wildcard, so tsc accepts any name.
      'import/no-unresolved': ['error', { ignore: ['^(?!iconsax)'] }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['index.ts', '{src,server,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', RENDERED_ZERO, SYSTEM_CLOCK],
      '@typescript-eslint/no-restricted-imports': ['error', RANDOM_UUIDS],
    },
  },
  {
    // A DOM component runs in a web view, not in Hermes.
    files: ['src/infrastructure/*Page.tsx'],
    rules: { 'no-restricted-globals': 'off' },
  },
  {
    files: ['src/{pages,routes}/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Alert'],
          message: 'Use src/components, which applies the display scale.',
        },
        {
          name: 'react-native',
          importNames: ['Modal'],
          message: 'Use Sheet or FullScreenModal, which wait until iOS can present them.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      // Playwright fixtures call a parameter named `use`.
      'react-hooks/rules-of-hooks': 'off',
    },
  },
);
