// Starts the in-memory fake for the tests of one file.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { afterAll, afterEach, beforeAll } from '@jest/globals';
import { create } from 'axios';
import { openBusiness } from '../../../test/support/business.ts';

// The preset's fetch is the phone's, which has no native side here, and the shared test helpers need a working one.
async function fetchByNode(url, { method, headers, body } = {}) {
  const { status, data } = await create().request({ url, method, headers, data: body, validateStatus: null });
  return { status, json: async () => data };
}

export function fakeBackend() {
  let child;
  const backend = {
    openBusiness: (fields) => openBusiness(backend.url, fields),
    /** Takes `delayMs`, and an `outcome` of 'fail', 'forbid' or 'drop'. `{}` mends it. */
    async misbehave(fault) {
      child.send(fault);
      await once(child, 'message');
    },
  };
  beforeAll(async () => {
    globalThis.fetch = fetchByNode;
    child = fork(require.resolve('../../../test/support/fake-backend.ts'), {
      cwd: dirname(require.resolve('../../../tsconfig.json')),
      execArgv: ['--import', 'tsx'],
    });
    [{ url: backend.url }] = await once(child, 'message');
  });
  afterEach(() => backend.misbehave({}));
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return backend;
}
