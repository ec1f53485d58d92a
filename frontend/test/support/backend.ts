// The in-memory fake, at an address that the tests of one file have to themselves.
import { afterEach, beforeAll } from '@jest/globals';
import { create } from 'axios';
import { openBusiness } from '../../../test/support/business.ts';

// The preset's fetch is the phone's, which has no native side here, and the shared test helpers need a working one.
async function fetchByNode(url, { method, headers, body } = {}) {
  const { status, data } = await create().request({ url, method, headers, data: body, validateStatus: null });
  return { status, json: async () => data };
}

export function fakeBackend() {
  const backend = {
    openBusiness: (fields) => openBusiness(backend.url, fields),
    /** Takes `delayMs`, and an `outcome` of 'fail', 'forbid' or 'drop'. `{}` mends it. */
    misbehave: (fault) => create().put(`${backend.url}/fault`, fault),
  };
  beforeAll(async () => {
    globalThis.fetch = fetchByNode;
    backend.url = (await create().post(`${process.env.FAKE_BACKEND_URL}/doors`)).data.url;
  });
  afterEach(() => backend.misbehave({}));
  return backend;
}
