// What the checks of the builds share.
import { once } from 'node:events';
import { expect } from 'vitest';
import { runExpo } from '../../dev/server/expo.ts';

/** Text that only the stand-ins, the demo data and the tests hold. */
export const DEV_ONLY = [
  'pedhi.test',
  'example.test',
  '/dev/inbox',
  '/dev/gateway',
  'only for development',
  'dev-key',
  'shared.txt',
  'PGlite',
  'smtp-server',
];

export async function expo(project, args, env = {}) {
  const [code] = await once(
    runExpo(project, args, { PEDHI_API_URL: 'https://pedhi.example.com', CI: '1', ...env }, [
      'ignore',
      'ignore',
      'inherit',
    ]),
    'exit',
  );
  expect(code).toBe(0);
}
