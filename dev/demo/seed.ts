// Fills a dev database with the demo businesses, once, through the API.
import { accountApi } from '@pedhi/core/api/team/accounts';
import { dayOf } from '@pedhi/core/rules/calendar';
import pg from 'pg';
import { type Person, signIn } from '../server/client.ts';
import type { DevServer } from '../server/dev-server.ts';
import { giveDemoCosts } from './costs.ts';
import { TEAM } from './distributor-people.ts';
import { DISTRIBUTOR } from './distributor-setup.ts';
import { VAN_SELLER } from './distributor-vans.ts';
import { seedDistributor } from './distributor.ts';
import { seedExpenses } from './expenses.ts';
import { GAS_AGENCY, seedGasAgency } from './gas-agency.ts';
import { MILK_DISTRIBUTOR, seedMilkDistributor } from './milk-distributor.ts';
import { type Firm, openFirm, setStage, type Stage } from './stage.ts';
import { seedStore, STORE } from './store.ts';

export const OWNER = { email: 'owner@pedhi.test', name: 'Meera Hegde' };

export const DEMO_LOGINS = [
  {
    email: OWNER.email,
    description: `Owner of four businesses; start with ${DISTRIBUTOR.identity.legalName}`,
  },
  { email: TEAM.manager.email, description: 'Store manager' },
  { email: TEAM.accountant.email, description: 'Accountant' },
  { email: TEAM.seller.email, description: 'Salesperson' },
  { email: VAN_SELLER.email, description: 'Salesperson with a van' },
  { email: TEAM.driver.email, description: 'Delivery staff' },
];

const DEMOS: [Firm, (stage: Stage, owner: Person) => Promise<unknown>][] = [
  [DISTRIBUTOR, seedDistributor],
  [GAS_AGENCY, seedGasAgency],
  [STORE, ({ server, now }, owner) => seedStore(owner, server, now)],
  // Last, because the job that makes its rounds must not see the clock go back.
  [MILK_DISTRIBUTOR, seedMilkDistributor],
];

/** Removes the demo businesses of an earlier run, whole or half made, and nothing else. */
async function clearEarlier(pool: pg.Pool): Promise<void> {
  const { rows: tables } = await pool.query<{ name: string }>(
    `select table_name as name from information_schema.columns where table_schema = 'public' and column_name = 'business_id'`,
  );
  const deletes = tables.map(
    ({ name }, index) =>
      `gone${index} as (delete from ${pg.escapeIdentifier(name)} where business_id in (table earlier))`,
  );
  await pool.query(
    `with earlier as (
       select id from businesses
       where gstin = any($1) and id in (select business_id from memberships where invite_email = $2)
     ), ${deletes.join(', ')}
     delete from businesses where id in (table earlier)`,
    [DEMOS.map(([{ identity }]) => identity.gstin), OWNER.email],
  );
}

/** The demo is caught in the middle of the day on which it was made, so from the next day on it is old. */
export async function demoState({ services, clock }: DevServer): Promise<'missing' | 'fresh' | 'old'> {
  const { rows } = await services.db.$client.query<{ day: string | null }>(
    `select obj_description(oid, 'pg_namespace') as day from pg_namespace where nspname = 'demo_finished'`,
  );
  if (!rows[0]) return 'missing';
  return rows[0].day === dayOf(clock.now()) ? 'fresh' : 'old';
}

/** Lets the next `seedDemo` replace the demo businesses. */
export async function forgetDemo({ services }: DevServer): Promise<void> {
  await services.db.$client.query('drop schema if exists demo_finished');
}

/** The demo's "today" is the day on the server's clock. Afterwards the clock shows the real time. */
export async function seedDemo(server: DevServer): Promise<void> {
  if ((await demoState(server)) !== 'missing') return;
  const pool = server.services.db.$client;
  await clearEarlier(pool);
  const stage = setStage(server, server.clock.now());
  const founder = await signIn(server.url, OWNER.email);
  await founder.call(accountApi.updateAccount, { name: OWNER.name });
  for (const [firm, seed] of DEMOS) {
    const owner = await openFirm(stage, founder, firm);
    await seed(stage, owner);
    await seedExpenses(stage, owner, firm);
    await giveDemoCosts(owner);
  }
  for (const person of [founder, ...stage.cast]) await person.call(accountApi.signOut, {});
  server.clock.set(null);
  // An empty schema is a mark that nothing done in the app can undo.
  await pool.query(`create schema demo_finished; comment on schema demo_finished is '${stage.day(0)}'`);
}
