// Sets one database up as a starting server would, for each test file to copy.
import { scratchDatabase } from '../../dev/server/database.ts';
import { createLog } from '../../backend/src/adapters/log.ts';
import { connect } from '../../backend/src/db/connection.ts';
import { openJobQueue } from '../../backend/src/db/job-queue.ts';
import { migrateDatabase } from '../../backend/src/db/migrate.ts';
import { allJobs } from '../../backend/src/jobs/all-jobs.ts';

export default async function setup() {
  const template = await scratchDatabase();
  const log = createLog('error');
  const db = connect(template.url, 2, log);
  await migrateDatabase(db, 'backend/migrations');
  await (await openJobQueue(db, log, allJobs)).stop();
  await db.$client.end();
  process.env.MIGRATED_TEMPLATE = new URL(template.url).pathname.slice(1);
  return template.drop;
}
