import { randomInt, randomUUID } from 'node:crypto';
import { accountApi } from '@pedhi/core/api/accounts';
import { auditApi } from '@pedhi/core/api/audit';
import { businessApi } from '@pedhi/core/api/businesses';
import { memberApi } from '@pedhi/core/api/members';
import { passkeyApi } from '@pedhi/core/api/passkeys';
import { trackingApi } from '@pedhi/core/api/tracking';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { apiClient, messagesTo, newestCode, signIn } from '../../dev/server/client.ts';
import { newEmail } from '../../test/support/business.ts';
import { housekeeping } from '../src/features/accounts/jobs.ts';
import { refused, testServer } from './support/server.ts';

const server = testServer();
const textsTo = (phone) => messagesTo(server.url, `+91${phone}`);

async function askToAddPhone() {
  const person = await signIn(server.url, newEmail());
  const phone = String(randomInt(9_000_000_000, 10_000_000_000));
  await person.call(accountApi.requestPhoneCode, { phone: `+91 ${phone}` });
  return { person, phone, code: await newestCode(server.url, `+91${phone}`) };
}

test('a sign-in code is texted only to a number that has been verified', async () => {
  const { person, phone, code } = await askToAddPhone();
  const { email } = person.user;
  const visitor = apiClient(server.url);
  async function askBySms() {
    const mailed = (await messagesTo(server.url, email)).length;
    await visitor.call(accountApi.requestCode, { email, alsoBySms: true });
    await expect.poll(() => messagesTo(server.url, email)).toHaveLength(mailed + 1);
  }
  await askBySms();
  expect(await textsTo(phone)).toHaveLength(1);

  expect(await person.call(accountApi.verifyPhone, { phone, code })).toEqual({ verified: true });
  await askBySms();
  await expect.poll(() => textsTo(phone)).toHaveLength(2);
  const { user } = await visitor.call(accountApi.signIn, {
    email,
    code: await newestCode(server.url, `+91${phone}`),
  });
  expect(user.phone).toBe(phone);

  await person.call(accountApi.removePhone, {});
  await askBySms();
  expect(await textsTo(phone)).toHaveLength(2);
});

test("a number's code proves only that number, and ends after five wrong tries", async () => {
  const { person, phone, code } = await askToAddPhone();
  const verify = async (proof) => (await person.call(accountApi.verifyPhone, proof)).verified;
  expect(await verify({ phone: '8000000000', code })).toBe(false);
  for (let count = 0; count < 5; count++)
    await verify({ phone, code: code === '000000' ? '111111' : '000000' });
  expect(await verify({ phone, code })).toBe(false);
  expect((await person.call(accountApi.updateAccount, { phone })).phone).toBeNull();
});

test('one account can have only a few texts sent a day', async () => {
  const { person, phone } = await askToAddPhone();
  for (let count = 1; count < 5; count++) await person.call(accountApi.requestPhoneCode, { phone });
  expect((await person.attempt(accountApi.requestPhoneCode, { phone: '8000000000' })).status).toBe(429);
});

test('a new name reaches the team', async () => {
  const { owner } = await server.openBusiness();
  await owner.call(accountApi.updateAccount, { name: 'आशा राव' });
  expect((await owner.call(memberApi.listMembers, {})).items).toMatchObject([{ name: 'आशा राव' }]);
});

test("a user sees their own devices and signs any out, but not someone else's", async () => {
  const email = newEmail();
  const [lost, kept] = [await signIn(server.url, email), await signIn(server.url, email)];
  const { items } = await kept.call(accountApi.listDevices, {});
  expect(items).toMatchObject([{ current: true }, { current: false }]);

  const stranger = await signIn(server.url, newEmail());
  expect((await stranger.attempt(accountApi.signOutDevice, { id: items[1].id })).status).toBe(404);
  await kept.call(accountApi.signOutDevice, { id: items[1].id });
  expect(await lost.attempt(accountApi.getAccount, {})).toMatchObject(refused(401, 'not_signed_in'));
});

test('the last Owner cannot delete their account; with another they can, and the business keeps its records', async () => {
  const { id, owner, join } = await server.openBusiness();
  const { email } = owner.user;
  expect(await owner.attempt(accountApi.deleteAccount, { email })).toMatchObject({
    status: 403,
    body: { code: 'last_owner', message: expect.stringContaining('Asha Traders') },
  });

  const meera = await join('owner');
  expect(await owner.attempt(accountApi.deleteAccount, meera.user)).toMatchObject(
    refused(400, 'not_own_email'),
  );
  await owner.call(accountApi.deleteAccount, { email }, { 'idempotency-key': randomUUID() });
  expect((await owner.attempt(accountApi.getAccount, {})).status).toBe(401);
  expect(await server.sql('select 1 from memberships where invite_email = $1', [email])).toEqual([]);
  expect((await meera.call(auditApi.listAuditEntries, { topic: 'team' })).items).toMatchObject([
    { action: 'account_deleted', subject: 'Asha Rao' },
    { action: 'member_invited', actorName: 'Asha Rao' },
  ]);

  const newcomer = await signIn(server.url, email);
  expect(newcomer.user.id).not.toBe(owner.user.id);
  expect(await newcomer.in(id).attempt(businessApi.getBusiness, {})).toMatchObject(
    refused(403, 'not_a_member'),
  );
});

test("deleting an account erases that person's location history and no one else's", async () => {
  const at = server.clock.now();
  server.clock.set(at);
  const { id, join } = await server.openBusiness();
  const [leaving, staying] = [await join('salesperson'), await join('salesperson')];
  for (const person of [leaving, staying]) {
    await person.call(trackingApi.startDuty, { locationOn: true });
    await person.call(trackingApi.postPings, { pings: [{ lat: 12.93, lng: 77.58, accuracyM: 12, at }] });
  }
  await leaving.call(accountApi.deleteAccount, leaving.user);
  expect(await server.sql('select user_id from location_pings where business_id = $1', [id])).toEqual([
    { user_id: staying.user.id },
  ]);
});

test('two Owners deleting their accounts at once leave one', async () => {
  const { owner, join } = await server.openBusiness();
  const owners = [owner, await join('owner')];
  const replies = await Promise.all(
    owners.map((person) => person.attempt(accountApi.deleteAccount, person.user)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
});

test('housekeeping removes each thing once it has expired, and not before', async () => {
  const { person } = await askToAddPhone();
  await person.call(passkeyApi.beginPasskey, {}, { 'idempotency-key': randomUUID() });
  const start = server.clock.now();
  async function keptAfter(days) {
    server.clock.set(addMinutes(start, days * 24 * 60));
    await housekeeping.run(server.services, {});
    const tables = [
      'accounts.codes',
      'accounts.passkey_challenges',
      'accounts.rate_limits',
      'accounts.sessions',
      'replays',
    ];
    const rows = await server.sql(
      tables.map((table) => `(select '${table}' as name from ${table} limit 1)`).join(' union all '),
    );
    return rows.map(({ name }) => name);
  }
  expect(await keptAfter(0)).toHaveLength(5);
  expect(await keptAfter(2)).toEqual(['accounts.sessions', 'replays']);
  expect(await keptAfter(89)).toEqual(['replays']);
  expect(await keptAfter(91)).toEqual([]);
});
