import { expect, onTestFinished, test, vi } from 'vitest';
import { runSql, scratchDatabase } from '../../../dev/server/database.ts';
import { holdLock } from '../../../test/support/locks.ts';
import { createLog } from '../../src/adapters/log.ts';
import { connect } from '../../src/db/connection.ts';
import { openJobQueue } from '../../src/db/job-queue.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';

test('a job that is being fetched as the queue stops is done and recorded before the pool closes', async () => {
  const { url, drop } = await scratchDatabase();
  onTestFinished(drop);
  const log = createLog('silent');
  const db = connect(url, 4, log);
  await migrateDatabase(db, `${import.meta.dirname}/../../migrations`);
  const queue = await openJobQueue(db, log, [{ name: 'greet' }]);
  await queue.add(db, 'greet', { to: 'Asha' });

  const lock = await holdLock(url, 'lock table pgboss.job');
  const greet = vi.fn(async () => void (await db.$client.query('select')));
  await queue.work('greet', greet);
  const closed = queue.stop().then(() => db.$client.end());
  await lock.awaitWaiter();
  await lock.release();
  await closed;

  expect(greet.mock.calls).toEqual([[{ to: 'Asha' }]]);
  expect(await runSql(url, 'select state from pgboss.job')).toEqual([{ state: 'completed' }]);
});
