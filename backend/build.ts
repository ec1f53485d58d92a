// Bundles the server and the core rules into dist/main.js. Libraries stay in node_modules.
import { build } from 'esbuild';
import backend from './package.json' with { type: 'json' };

await build({
  entryPoints: {
    main: 'src/main.ts',
    'xlsx-process': 'src/features/office/imports/xlsx-process.ts',
    'workbook-process': 'src/spreadsheets/workbook-process.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(backend.dependencies).filter((name) => name !== '@pedhi/core'),
});
