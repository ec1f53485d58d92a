// The in-memory fake, at an address that the tests of one file have to themselves.
import { afterEach, beforeAll } from '@jest/globals';
import { create } from 'axios';
import { openBusiness } from '../../../test/support/business.ts';

export function fakeBackend() {
  const backend = {
    openBusiness: (fields) => openBusiness(backend.url, fields),
    /** Takes `delayMs`, and an `outcome` of 'fail', 'forbid' or 'drop'. `{}` mends it. */
    misbehave: (fault) => create().put(`${backend.url}/fault`, fault),
  };
  beforeAll(async () => {
    backend.url = (await create().post(`${process.env.FAKE_BACKEND_URL}/doors`)).data.url;
  });
  afterEach(() => backend.misbehave({}));
  return backend;
}
