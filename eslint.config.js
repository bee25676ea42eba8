const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'services',
  'store',
  'api',
  'schemas',
  'domain',
  'config',
];
const PLAIN_JAVASCRIPT_LAYERS = [
  'services',
  'store',
  'api',
  'schemas',
  'domain',
];
const TEST_FILES = ['**/__tests__/**'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
  })),
  { target: LAYERS.map(layer => `./src/${layer}`), from: './src/adapters' },
  {
    target: './src/adapters',
    from: './src',
    except: ['./adapters', './domain', './config'],
  },
  { target: ['./src', './index.js'], from: ['./dev', './server'] },
  { target: './server/src', from: ['./server/dev', './src'] },
  { target: './dev', from: './e2e' },
];

const UNAVAILABLE_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
  'alert',
  'crypto',
  'Buffer',
  'structuredClone',
  'TextDecoder',
  'Iterator',
  'URL',
];
const UNAVAILABLE_PROPERTIES = [
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'symmetricDifference' },
  { property: 'isSubsetOf' },
  { property: 'isSupersetOf' },
  { property: 'isDisjointFrom' },
  { property: 'intersection' },
  { property: 'difference' },
  { property: 'union', allowObjects: ['z'] },
];
const HERMES_MESSAGE = 'Hermes lacks it or implements it incorrectly.';

module.exports = [
  { ignores: ['android/', 'ios/', 'output/', '**/*.d.ts'] },
  js.configs.recommended,
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'no-undef': 'error',
      'react/react-in-jsx-scope': 'off',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...UNAVAILABLE_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...UNAVAILABLE_PROPERTIES.map(property => ({
          ...property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0][callee.property.name!="next"]',
          message:
            'Hermes lacks iterator helpers. Spread the iterator into an array first.',
        },
      ],
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: PLAIN_JAVASCRIPT_LAYERS.map(layer => `src/${layer}/**`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  {
    files: ['server/**', 'dev/**', 'e2e/**', '*.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/**', 'e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['jest.setup.js', 'dev/testing/**'],
    languageOptions: { globals: globals.jest },
  },
];
