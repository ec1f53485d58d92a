import { setTimeout } from 'node:timers/promises';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { syncApi } from '@pedhi/core/api/field/sync';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFailed, onTestFinished, test } from 'vitest';
import { apiClient, messagesTo } from '../../dev/server/client.ts';
import { runSql, scratchDatabase } from '../../dev/server/database.ts';
import { buildServer } from '../../dev/server/shipped-server.ts';
import { seededChance } from './chance.ts';
import { expectCostsToAddUp } from './costs.ts';
import { openFirm } from './firm.ts';
import { startFleet } from './fleet.ts';
import { runLoad } from './load.ts';
import { startNewPostgres } from './new-postgres.ts';
import { openOutside } from './outside.ts';
import { brokenRules, storedWrites } from './rules.ts';
import { openTraffic } from './traffic.ts';

const { SEED = '20270107', SOAK_SECONDS = '300' } = process.env;
// A slow machine runs over its time to reach the least, and a fast one stops early at the most.
const LEAST_STEPS = 1500;
const MOST_STEPS = 50_000;
const STEPS_WITHOUT_FAULTS = 300;
const CALM_MS = 2500;

const closers = [];
let outside, firms, soaked;

async function serve(databaseUrl) {
  const fleet = await startFleet(databaseUrl, outside);
  closers.push(fleet.close);
  return { databaseUrl, fleet, traffic: openTraffic(fleet) };
}

async function newPostgres() {
  const postgres = await startNewPostgres();
  closers.push(postgres.close);
  await postgres.followManual('The database');
  return postgres;
}

async function soak({ fleet, traffic }) {
  const chance = seededChance(SEED);
  const deadline = performance.now() + SOAK_SECONDS * 1000;
  const faults = Object.entries(fleet.faults);
  let struck = 0;
  let ended = false;
  const hasDoneEnough = (steps) =>
    performance.now() > deadline && steps >= LEAST_STEPS && struck >= faults.length;
  const isOver = (steps) => steps >= MOST_STEPS || hasDoneEnough(steps);
  async function strike() {
    for (await setTimeout(CALM_MS); !ended; await setTimeout(CALM_MS)) {
      const [name, fault] = faults[struck % faults.length];
      await fault(chance);
      traffic.count('faults', name);
      struck += 1;
    }
  }
  await Promise.all([
    runLoad({ seed: SEED, firms, traffic, isOver }).finally(() => (ended = true)),
    strike(),
  ]);
}

async function expectCalmWork({ fleet, traffic, databaseUrl }, working) {
  await runLoad({
    seed: `${SEED} calm`,
    firms: working,
    traffic,
    isOver: (steps) => steps >= STEPS_WITHOUT_FAULTS,
  });
  expect([...traffic.surprises, ...fleet.crashes]).toEqual([]);
  expect(await brokenRules(databaseUrl)).toEqual({});
}

async function expectWritesOnce(databaseUrl, ...traffics) {
  expect(await storedWrites(databaseUrl)).toEqual({
    marks: traffics.flatMap(({ marks }) => marks).sort(),
    keys: traffics.flatMap(({ keys }) => keys).sort(),
    takenAtDoors: traffics.reduce((total, { takenAtDoors }) => total + takenAtDoors, 0),
  });
}

beforeAll(
  async () => {
    buildServer();
    const database = await scratchDatabase();
    outside = await openOutside();
    closers.push(database.drop, outside.close);
    soaked = await serve(database.url);
    firms = await Promise.all(
      [true, false, true].map((invoiceOnDispatch) =>
        openFirm(soaked.fleet.urls[0], outside.url, invoiceOnDispatch),
      ),
    );
    await soak(soaked);
    console.log(`Seed ${SEED}: ${soaked.traffic.keys.length} writes acknowledged.`, soaked.traffic.tally);
  },
  SOAK_SECONDS * 1000 + 600_000,
);

afterAll(async () => {
  for (const close of closers.reverse()) await close();
});

describe('after the faults', () => {
  test('every kind of request has succeeded, and the faults were felt', () => {
    const { faults, retries, ...requests } = soaked.traffic.tally;
    expect(Object.keys(requests).filter((name) => !requests[name].done)).toEqual([]);
    // On a slow machine some requests are also told that the server is busy.
    expect(Object.keys(retries)).toEqual(expect.arrayContaining(['after a 5xx', 'after no answer']));
  });

  test('no server crashed, nothing deadlocked, and only cut connections gave a 5xx', async () => {
    const { fleet, traffic, databaseUrl } = soaked;
    const complaints = new Set(fleet.logged.map((line) => /"message":"(.*?)",/.exec(line)?.[1]));
    expect([...fleet.crashes, ...traffic.surprises], [...complaints].join('\n')).toEqual([]);
    const counted = 'select deadlocks::int from pg_stat_database where datname = current_database()';
    expect(await runSql(databaseUrl, counted)).toEqual([{ deadlocks: 0 }]);
    expect(complaints).not.toContain('deadlock detected');
  });

  test('every acknowledged write exists exactly once, and no other', () =>
    expectWritesOnce(soaked.databaseUrl, soaked.traffic));

  test('stock, numbers and balances add up', async () => {
    expect(await brokenRules(soaked.databaseUrl)).toEqual({});
  });

  test("the stock's value and the profit add up", async () => {
    for (const { id, owner } of firms)
      await expectCostsToAddUp(apiClient(soaked.fleet.urls[0], owner.headers), id, soaked.databaseUrl);
  });

  test('every card that was charged is credited once, also where its notice was lost', async () => {
    expect(soaked.traffic.paidLinks).not.toEqual([]);
    // The other columns tell a link that cannot be credited from polling that has stopped.
    const uncredited = `select id, status, failure, next_check_at, credits,
        (select max(completed_on) from pgboss.job where name = 'poll-card-links') as last_poll
      from unnest($1::uuid[]) id left join payments using (id) left join card_links on payment_id = id,
        lateral (select count(*) as credits from ledger_entries where record_id = payments.id and kind = 'payment') counted
      where credits <> 1`;
    onTestFailed(() => console.log(soaked.fleet.logged.slice(-10).join('\n')));
    await expect.poll(() => runSql(soaked.databaseUrl, uncredited, [soaked.traffic.paidLinks])).toEqual([]);
  });

  test('no link can still be paid once its payment has failed', async () => {
    const failed = `select url from card_links join payments on payments.id = payment_id
      where status = 'failed' and url is not null`;
    async function stillOpen() {
      const urls = [];
      for (const { url } of await runSql(soaked.databaseUrl, failed))
        if ((await (await fetch(url)).text()).includes('<form')) urls.push(url);
      return urls;
    }
    expect(await runSql(soaked.databaseUrl, failed)).not.toEqual([]);
    await expect.poll(stillOpen).toEqual([]);
  });

  test('every invitation is mailed', async () => {
    async function unmailed() {
      const mailed = new Set((await messagesTo(outside.url, '')).map(({ to }) => to));
      return soaked.traffic.invited.filter((email) => !mailed.has(email));
    }
    await expect.poll(unmailed).toEqual([]);
  });
});

describe("restored into a new PostgreSQL server by the manual's commands", () => {
  let restored, cursorBefore;
  const syncPhone = ({ fleet }, cursor) =>
    apiClient(fleet.urls[0], firms[0].seller.headers).call(syncApi.syncProducts, { cursor });
  beforeAll(async () => {
    cursorBefore = (await syncPhone(soaked)).cursor;
    const postgres = await newPostgres();
    await postgres.followManual('Backup', { DATABASE_URL: soaked.databaseUrl });
    await soaked.fleet.close();
    await postgres.followManual('Restore');
    restored = await serve(postgres.databaseUrl);
  });

  test('the data passes the same checks', async () => {
    await expectWritesOnce(restored.databaseUrl, soaked.traffic);
    expect(await brokenRules(restored.databaseUrl)).toEqual({});
  });

  test('people carry on working without signing in again', async () => {
    await expectCalmWork(restored, firms);
    await expectWritesOnce(restored.databaseUrl, soaked.traffic, restored.traffic);
  });

  test('a phone that last synced before the backup fetches everything once, and then only changes', async () => {
    const { afresh, items, cursor } = await syncPhone(restored, cursorBefore);
    expect([afresh, items.length]).toEqual([true, firms[0].products.length]);
    expect(await syncPhone(restored, cursor)).toMatchObject({ afresh: false });
  });

  test('its owner is no superuser, and a business sees only its own rows and cannot rewrite history', async () => {
    const [own, other] = firms;
    const owner = apiClient(restored.fleet.urls[0], own.owner.headers);
    expect(await owner.attempt(customerApi.getCustomer, { id: other.customerIds[0] })).toMatchObject({
      status: 404,
    });

    const client = new pg.Client(restored.databaseUrl);
    await client.connect();
    onTestFinished(() => client.end());
    const rowsOf = async (query) => (await client.query(query)).rows;
    expect(await rowsOf('show is_superuser')).toEqual([{ is_superuser: 'off' }]);
    const tables = await rowsOf(`select table_name as name from information_schema.columns
      where table_schema = 'public' and column_name = 'business_id'`);
    await client.query('create table added_by_an_upgrade ()');
    await client.query(`set role pedhi_business; set pedhi.business_id = '${own.id}'`);
    const everyBusiness = tables.map(({ name }) => `select business_id from ${name}`).join(' union ');
    expect(await rowsOf(everyBusiness)).toEqual([{ business_id: own.id }]);
    expect(await rowsOf('table added_by_an_upgrade')).toEqual([]);
    await expect(rowsOf('update ledger_entries set amount = 0')).rejects.toThrow('permission denied');
  });
});

test("an empty database made by the manual's commands is all that the servers need", async () => {
  const fresh = await serve((await newPostgres()).databaseUrl);
  await expectCalmWork(fresh, [await openFirm(fresh.fleet.urls[0], outside.url, true)]);
});
