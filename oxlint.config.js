// Lint rules, among them which layer may import which. Wings and import cycles are checked by dev/lint,
// and the rules that need types are in .oxlintrc.json.
import { defineConfig } from 'oxlint';

const TESTS = ['**/test/**', '*.config.*'];

const errors = (...names) => Object.fromEntries(names.map((name) => [name, 'error']));

const notShipped = {
  regex: '(^|/)(dev|test|bench)/',
  message: 'Nothing that ships imports dev/, a test or a benchmark.',
};
const notTheApp = { regex: '(^|/)frontend(/|$)', message: 'Only the app imports the app.' };
const notTheServer = { regex: '(^|/)backend/', message: 'Only the server imports the server.' };
const notExpoDevice = { regex: 'device/expo/', message: 'Device services are handed in: use useDevice().' };
const above = (...folders) => ({
  regex: `^(\\.\\./|@/src/)+(${folders.join('|')})/`,
  message: 'Imports go downward only.',
  allowTypeImports: true,
});

const layer = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [notShipped, ...patterns] }] },
});
const serverLayer = (folder, ...patterns) => layer([`backend/src/${folder}`], notTheApp, ...patterns);
const appLayer = (folder, ...patterns) =>
  layer([`frontend/${folder}`], notTheServer, notExpoDevice, ...patterns);

export default defineConfig({
  plugins: ['typescript', 'import', 'react'],
  categories: { correctness: 'error' },
  rules: {
    ...errors(
      'eqeqeq',
      'no-var',
      'no-extend-native',
      'no-extra-bind',
      'no-redeclare',
      'no-useless-constructor',
    ),
    ...errors('import/export', 'import/first', 'import/no-duplicates', 'import/no-named-as-default'),
    ...errors(
      'typescript/array-type',
      'typescript/consistent-type-assertions',
      'typescript/no-empty-object-type',
    ),
    ...errors('react/rules-of-hooks', 'react/jsx-no-comment-textnodes', 'react/unsupported-syntax'),
    // Text that people type is checked for control characters, and imports are checked by TypeScript.
    'no-control-regex': 'off',
    'import/namespace': 'off',
    'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    'no-unused-expressions': ['error', { allowShortCircuit: true, enforceForJSX: true }],
  },
  overrides: [
    {
      files: ['**/*.{ts,tsx}'],
      excludeFiles: TESTS,
      rules: {
        ...errors('typescript/no-explicit-any', 'typescript/no-require-imports'),
        'typescript/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    // Drizzle infers a table's row type from its column builders, so those are left unannotated.
    { files: ['backend/src/db/schema/**'], rules: { 'typescript/explicit-function-return-type': 'off' } },
    // Playwright reads a fixture's needs from its first parameter, even when it has none.
    {
      files: ['test/e2e/**'],
      rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
    },
    // The server's pages are Preact, rendered once to a string, so their lists need no keys.
    { files: ['{backend,dev/server}/**'], rules: { 'react/jsx-key': 'off' } },

    layer(['core/src/**'], notTheApp, notTheServer),
    layer(['core/src/rules/**'], notTheApp, notTheServer, above('api'), {
      regex: '^node:',
      message: 'Rules do no input or output.',
    }),
    serverLayer('**'),
    {
      ...serverLayer('features/**', above('flows', 'storefront', 'jobs', 'http')),
      excludeFiles: ['**/{handlers,jobs}.{ts,tsx}'],
    },
    serverLayer('{db,adapters}/**', above('features', 'flows', 'storefront', 'jobs', 'http')),
    layer(['web/**'], notTheServer, notExpoDevice),
    appLayer('{app,src}/**'),
    appLayer('src/{sync,api,auth,components}/**', above('features', 'navigation')),
    appLayer(
      'src/{device,theme,i18n}/**',
      above('features', 'navigation', 'sync', 'api', 'auth', 'components'),
    ),
  ],
});
