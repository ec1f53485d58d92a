// Migrates one database before the server's tests, for each test file to copy.
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrateDatabase } from '../../backend/src/db/migrate.ts';
import { scratchDatabase } from '../../dev/server/database.ts';

export default async function setup({ provide }) {
  const template = await scratchDatabase();
  const db = drizzle(template.url);
  await migrateDatabase(db, 'backend/migrations');
  await db.$client.end();
  provide('migratedTemplate', new URL(template.url).pathname.slice(1));
  return template.drop;
}
