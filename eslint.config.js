// Lint rules, among them which layer may import which. Wings and import cycles are checked by dev/lint,
// and the rules that need types are in .oxlintrc.json.
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TESTS = ['**/test/**', '*.config.*'];
const REACT_RULES = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((name) => /^react/.test(name));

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
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [notShipped, ...patterns] }] },
});
const serverLayer = (folder, ...patterns) => layer([`backend/src/${folder}`], notTheApp, ...patterns);
const appLayer = (folder, ...patterns) =>
  layer([`frontend/${folder}`], notTheServer, notExpoDevice, ...patterns);

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'test-results', 'frontend/{android,ios}']),
  expo,
  {
    settings: {
      react: { version: '19' },
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'frontend/tsconfig.json' } },
    },
    rules: {
      'import/namespace': 'off',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  // Drizzle infers a table's row type from its column builders, so those are left unannotated.
  {
    files: ['backend/src/db/schema/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  {
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  // Server code never passes through Metro, and its pages are Preact, rendered once to a string.
  {
    files: ['{core,backend,bench,test,dev/server,dev/demo,dev/screenshots}/**'],
    rules: {
      'expo/no-env-var-destructuring': 'off',
      ...Object.fromEntries(REACT_RULES.map((name) => [name, 'off'])),
    },
  },

  layer(['core/src/**'], notTheApp, notTheServer),
  layer(['core/src/rules/**'], notTheApp, notTheServer, above('api'), {
    regex: '^node:',
    message: 'Rules do no input or output.',
  }),
  serverLayer('**'),
  serverLayer('features/*/**/!(handlers|jobs).{ts,tsx}', above('flows', 'storefront', 'jobs', 'http')),
  serverLayer('{db,adapters}/**', above('features', 'flows', 'storefront', 'jobs', 'http')),
  layer(['web/**/*.{ts,tsx}'], notTheServer, notExpoDevice),
  appLayer('{app,src}/**'),
  appLayer('src/{sync,api,auth,components}/**', above('features', 'navigation')),
  appLayer(
    'src/{device,theme,i18n}/**',
    above('features', 'navigation', 'sync', 'api', 'auth', 'components'),
  ),
);
