// A test server that holds two sample businesses and stands still, for tests that walk every endpoint.
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { NOW, openSampleBusiness } from './sample-business.ts';
import { saveState } from './saved-state.ts';
import { testServer } from './server.ts';

/** An export is a read that leaves an entry in the audit trail or, for Tally, keeps its ledgers' names. */
export const mayWrite = ({ method, path }) => method !== 'GET' || /^\/(exports|tally)/.test(path);

/** Adds `ours`, with `neighbour` also `theirs`, the saved `state`, and `tryOut`. */
export function sampleServer({ neighbour = false, ...options } = {}) {
  const server = testServer(options);
  beforeAll(async () => {
    server.clock.set(NOW);
    // Otherwise a job's writes could be taken for a request's.
    await server.services.jobs.stop();
    server.ours = await openSampleBusiness(server);
    if (neighbour) server.theirs = await openSampleBusiness(server);
    server.state = await saveState(server.databaseUrl);
  });
  beforeEach(() => server.clock.set(NOW));
  afterEach(() => server.state.restore());
  afterAll(() => server.state?.close());

  /** Sends a request and, if it was a write that went through, undoes it. */
  server.tryOut = async (person, endpoint, input) => {
    const reply = await person.attempt(endpoint, input);
    if (mayWrite(endpoint) && (reply.status < 400 || endpoint.access === 'public'))
      await server.state.restore();
    return reply;
  };
  return server;
}

const isBranch = (value) => typeof value === 'object' && value !== null && !(value instanceof Uint8Array);

/** Every field and list item at any depth, as `{path, value}`, parents first. */
export function partsOf(input, above = []) {
  return Object.entries(input).flatMap(([key, value]) => {
    const path = [...above, key];
    return [{ path, value }, ...(isBranch(value) ? partsOf(value, path) : [])];
  });
}

/** A copy of `input` that has `value` at `path`. */
export function withPart(input, [key, ...below], value) {
  const copy = Array.isArray(input) ? [...input] : { ...input };
  copy[key] = below.length > 0 ? withPart(input[key], below, value) : value;
  return copy;
}
