// What the checks of the builds share.
import { once } from 'node:events';
import { expect } from 'vitest';
import { runExpo } from '../../dev/server/expo.ts';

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
