import { randomInt, randomUUID } from 'node:crypto';
import { accountApi } from '@pedhi/core/api/team/accounts';
import { auditApi } from '@pedhi/core/api/team/audit';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { importApi } from '@pedhi/core/api/office/imports';
import { memberApi } from '@pedhi/core/api/team/members';
import { passkeyApi } from '@pedhi/core/api/team/passkeys';
import { storeApi } from '@pedhi/core/api/store/store';
import { trackingApi } from '@pedhi/core/api/field/tracking';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { apiClient, messagesTo, newestCode, signIn } from '../../../dev/server/client.ts';
import { newEmail } from '../../../test/support/business.ts';
import { housekeeping } from '../../src/features/team/accounts/jobs.ts';
import { eraseClosedBusinesses } from '../../src/features/team/businesses/jobs.ts';
import { NOW, openSampleBusiness } from '../support/sample-business.ts';
import { refused, testServer } from '../support/server.ts';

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

test('the public page deletes an account by a mailed code, but not with a wrong one or for a last Owner', async () => {
  const { owner, join } = await server.openBusiness();
  const driver = await join('delivery');
  async function post(fields) {
    const body = new URLSearchParams(fields);
    const reply = await fetch(`${server.url}/about/delete-account`, { method: 'POST', body });
    return [reply.status, await reply.text()];
  }
  const page = (status, words) => [status, expect.stringContaining(words)];
  async function codeFor(email) {
    expect(await post({ email: ` ${email.toUpperCase()}` })).toEqual(page(200, `<b>${email}</b>`));
    return { email, code: await newestCode(server.url, email) };
  }

  expect(await post({ email: '"><i>' })).toEqual(page(400, 'value="&quot;>&lt;i>"'));
  expect(await post(await codeFor(newEmail()))).toEqual(page(200, 'has no account'));
  expect(await post(await codeFor(owner.user.email))).toEqual(page(403, 'Asha Traders'));
  const proof = await codeFor(driver.user.email);
  const wrong = proof.code === '000000' ? '000001' : '000000';
  expect(await post({ ...proof, code: wrong })).toEqual(page(401, 'That code is wrong'));
  for (const person of [owner, driver]) await person.call(accountApi.getAccount, {});

  expect(await post(proof)).toEqual(page(200, 'has been deleted'));
  expect((await driver.attempt(accountApi.getAccount, {})).status).toBe(401);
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

async function changeEmail(person, email) {
  await person.call(accountApi.requestEmailCode, { email });
  return person.attempt(accountApi.changeEmail, { email, code: await newestCode(server.url, email) });
}

test('a new email needs its code, keeps the account and its teams, and the old one is told', async () => {
  const [{ owner, join }, other] = [await server.openBusiness(), await server.openBusiness()];
  const [seller, email] = [await join('salesperson'), newEmail()];
  expect(await seller.call(accountApi.changeEmail, { email, code: '000000' })).toEqual({ verified: false });
  expect(await changeEmail(seller, owner.user.email)).toMatchObject(refused(409, 'email_taken'));
  for (const inviter of [owner, other.owner])
    await inviter.call(memberApi.inviteMember, { email, name: 'Suresh', role: 'accountant' });

  expect((await changeEmail(seller, email)).body).toEqual({ verified: true });
  expect((await owner.call(memberApi.listMembers, { q: 'suresh' })).items).toMatchObject([
    { inviteEmail: email, role: 'salesperson', status: 'active' },
  ]);
  expect(await seller.in(other.id).call(businessApi.getBusiness, {})).toMatchObject({ role: 'accountant' });
  await expect
    .poll(async () => JSON.stringify(await messagesTo(server.url, seller.user.email)))
    .toContain('Your Pedhi email has changed');
  expect((await signIn(server.url, email)).user.id).toBe(seller.user.id);
  expect((await signIn(server.url, seller.user.email)).user.id).not.toBe(seller.user.id);
});

test("signing out everywhere ends all of one's own sessions and no one else's", async () => {
  const email = newEmail();
  const people = [
    await signIn(server.url, email),
    await signIn(server.url, email),
    await signIn(server.url, newEmail()),
  ];
  await people[0].call(accountApi.signOutEverywhere, {});
  const replies = await Promise.all(people.map((person) => person.attempt(accountApi.getAccount, {})));
  expect(replies.map(({ status }) => status)).toEqual([401, 401, 200]);
});

test("a deleted account's email is left in no job", async () => {
  const seller = await (await server.openBusiness()).join('salesperson');
  const jobs = () =>
    server.sql('select from pgboss.job where strpos(data::text, $1) > 0', [seller.user.email]);
  expect(await jobs()).toHaveLength(1);
  await seller.call(accountApi.deleteAccount, seller.user);
  expect(await jobs()).toEqual([]);
});

test('a business closes after an export and its typed name, frees its Owner, and is erased 30 days later', async () => {
  server.clock.set(NOW);
  const { id, owner, people } = await openSampleBusiness(server);
  const neighbour = await server.openBusiness();
  const { url } = await owner.call(storeApi.getStoreSettings, {});
  const close = (legalName) => owner.attempt(businessApi.closeBusiness, { legalName });
  const waitDays = (days) => server.clock.set(addMinutes(server.clock.now(), days * 24 * 60));
  waitDays(1);
  expect(await close('Asha Traders')).toMatchObject(refused(409, 'export_before_closing'));
  await owner.call(importApi.exportEverything, {});
  expect(await close('Asha')).toMatchObject(refused(400, 'not_business_name'));
  expect((await close(' asha  traders')).status).toBe(200);

  for (const person of Object.values(people))
    expect(await person.attempt(businessApi.getBusiness, {})).toMatchObject(refused(403, 'not_a_member'));
  expect((await fetch(url)).ok).toBe(false);
  const openLinks =
    "select from payments where business_id = $1 and method = 'card_link' and status = 'pending'";
  expect(await server.sql(openLinks, [id])).toEqual([]);
  await owner.call(accountApi.deleteAccount, owner.user);

  const tables = await server.sql(
    "select table_name from information_schema.columns where column_name = 'business_id'",
  );
  const rows = tables
    .map(({ table_name }) => `select from ${table_name} where business_id = $1`)
    .join(' union all ');
  async function keptAfter(days) {
    waitDays(days);
    await eraseClosedBusinesses.run(server.services, {});
    return (await server.sql(rows, [id])).length > 0;
  }
  expect([await keptAfter(29), await keptAfter(2)]).toEqual([true, false]);
  expect((await neighbour.owner.call(memberApi.listMembers, {})).items).toHaveLength(1);
  server.clock.set(null);
}, 60_000);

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
