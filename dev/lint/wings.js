// dependency-cruiser's rules for wings and import cycles. `npm run lint:imports` checks them, and docs/architecture.md gives the reasons.

/** Lowest first. */
const WINGS = ['team', 'catalogue', 'selling', 'billing', 'buying', 'field', 'store', 'office'];

const SCREEN = '-screen\\.tsx$';
const anyOf = (names) => `(${names.join('|')})`;
const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });

const wingRules = ['core/src/api', 'backend/src/features', 'frontend/src/features'].flatMap((root) => [
  ...WINGS.slice(0, -1).map((wing, level) =>
    forbid(
      'upward-import',
      `A wing imports only wings below it: ${WINGS.join(' < ')}. Use a flow, or compose the parts in a screen.`,
      { path: `^${root}/${wing}/`, pathNot: SCREEN },
      { path: `^${root}/${anyOf(WINGS.slice(level + 1))}/` },
    ),
  ),
  forbid(
    'unknown-wing',
    'Put the feature in a wing, or add its wing to WINGS.',
    {},
    { path: `^${root}/[^/]+/`, pathNot: `^${root}/${anyOf(WINGS)}/` },
  ),
]);

export default {
  forbidden: [
    ...wingRules,
    forbid(
      'upward-import',
      'What every endpoint shares imports no wing.',
      { path: '^core/src/api/[^/]+$' },
      { path: '^core/src/api/[^/]+/' },
    ),
    forbid(
      'file-cycle',
      'Files do not import each other in a circle, except for types.',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid(
      'unresolved-import',
      'An import that cannot be followed would escape these rules.',
      {},
      { couldNotResolve: true, path: '^(\\.|@/|@pedhi/)' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)(node_modules|dist|\\.expo|\\.cache)/|^frontend/(android|ios)/' },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: 'dev/lint/aliases.js' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
    skipAnalysisNotInRules: true,
  },
};
