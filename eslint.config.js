const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** The directories of `src` that each one may import, besides itself. `app` may import all. */
const ALLOWED_LAYER_IMPORTS = {
  model: [],
  gestures: ['model'],
  rendering: ['model'],
  services: ['model'],
  ui: ['model', 'services'],
  storage: ['model', 'services'],
  export: ['model', 'rendering', 'services'],
  studio: ['model', 'gestures', 'rendering'],
  store: ['model', 'gestures', 'rendering', 'services', 'storage', 'export', 'studio'],
  screens: ['model', 'gestures', 'rendering', 'services', 'ui', 'export', 'studio', 'store'],
};

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const BROWSER_AND_NODE_GLOBALS = [
  'Buffer',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'structuredClone',
  'WebAssembly',
  'window',
];
const NETWORK_GLOBALS = ['EventSource', 'fetch', 'WebSocket', 'XMLHttpRequest'];

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'ios', 'android']),
  expoConfig,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/no-duplicates': ['error', { 'prefer-inline': true }],
      // The compiler checks these, and much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: ['./index.ts', './src', './modules'],
              from: ['./dev', './test', './e2e', './bench', './scripts'],
              message: 'The app must build without its development tooling.',
            },
            {
              target: ['./src/!(services)/**', './src/services/*.ts'],
              from: './src/services/device',
              message: 'Only index.ts imports the device services; use the Services object.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...BROWSER_AND_NODE_GLOBALS.map((name) => ({ name, message: 'Hermes lacks this global.' })),
        ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app makes no network call.' })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted; copy the array and sort it.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser differences belong in a stand-in under dev/.',
        },
      ],
    },
  },
  {
    files: ['src/model/**', 'src/gestures/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@reduxjs|@shopify)',
              message: 'src/model and src/gestures are independent of React, Redux and Skia.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.web.{js,ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Pass a stand-in from dev/ instead of a .web file.' },
      ],
    },
  },
]);
