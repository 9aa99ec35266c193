const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const MODULES = [
  'preferences',
  'backup',
  'import',
  'journal',
  'explore',
  'place',
  'visit',
  'photo',
].map((name) => `src/modules/${name}-module`);
const SHARED_LAYERS = [
  'components',
  'hooks',
  'context',
  'database',
  'adapters',
  'types',
  'utils',
  'constants',
];
const MODULE_LAYERS = ['screens', 'components', 'hooks', 'services', 'repository', 'utils'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Forbids each of `layers` to import from a layer that is listed before it. */
function createDownwardZones(layers) {
  return layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1),
    message: 'Imports point down the layer list in docs/architecture.md.',
  }));
}

const importZones = [
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'e2e', 'benchmarks'] },
  ...createDownwardZones([
    'src/App.tsx',
    'src/navigation',
    ...MODULES,
    ...SHARED_LAYERS.map((layer) => `src/${layer}`),
  ]),
  ...MODULES.flatMap((module) =>
    createDownwardZones(MODULE_LAYERS.map((layer) => `${module}/${layer}`)),
  ),
];

const apisMissingInHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'DisplayNames',
    'ListFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((api) => ({ ...api, message: 'Hermes does not implement this API on every platform.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'benchmarks/build/', 'test-results/'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } } },
  {
    // benchmarks/package.json is installed only when a benchmark runs.
    files: ['benchmarks/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^esbuild$', '^better-sqlite3$'] }] },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-properties': ['error', ...apisMissingInHermes],
    },
  },
]);
