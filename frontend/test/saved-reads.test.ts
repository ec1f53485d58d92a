import { afterEach, expect, test } from '@jest/globals';
import { refuse } from '@pedhi/core/api/refusals';
import { waitFor } from '@testing-library/react-native';
import { NoAnswer, Refused } from '@/src/api/client';
import { createQueryClient } from '@/src/api/saved-reads';
import { createSession } from '@/src/auth/session';
import { memoryStorage, memoryTokenStore } from '../../test/support/memory-storage.ts';

const clients = [];
afterEach(() => clients.splice(0).forEach((client) => client.clear()));

/** Opens the app on `storage`, and reads the orders. */
async function readOrders(storage, queryFn) {
  const session = createSession({ storage, tokenStore: memoryTokenStore() });
  await session.getState().signIn('token', { id: 'asha', language: 'en' });
  const client = createQueryClient(storage, session);
  clients.push(client);
  const queryKey = ['orders'];
  await client.prefetchQuery({ queryKey, queryFn, meta: { saved: true } });
  return () => client.getQueryState(queryKey);
}
const expectSaved = (storage, count) =>
  waitFor(async () => expect(await storage.list('cache/reads')).toHaveLength(count));

test('a read shows with its age after a restart with no connection, and is dropped once refused', async () => {
  const storage = memoryStorage();
  const { dataUpdatedAt } = (await readOrders(storage, async () => ['first']))();
  await expectSaved(storage, 1);

  const offline = await readOrders(storage, () => Promise.reject(new NoAnswer(false)));
  await waitFor(() => expect(offline()).toMatchObject({ status: 'error', data: ['first'], dataUpdatedAt }));

  await readOrders(storage, () => Promise.reject(new Refused(404, refuse.not_found().toBody('en'))));
  await expectSaved(storage, 0);
});
