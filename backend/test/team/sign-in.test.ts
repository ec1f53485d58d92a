import { accountApi } from '@pedhi/core/api/team/accounts';
import { API_ROOT } from '@pedhi/core/api/endpoint';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { expect, test, vi } from 'vitest';
import { apiClient, messagesTo, newestCode, signIn } from '../../../dev/server/client.ts';
import { newEmail } from '../../../test/support/business.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();
const WRONG_CODE = refused(401, 'wrong_code');
const TOO_MANY = refused(429, 'too_many_requests');

const ask = (email, url = server.url) => apiClient(url).attempt(accountApi.requestCode, { email });
const enter = (email, code, url = server.url) => apiClient(url).attempt(accountApi.signIn, { email, code });
const otherThan = (code, by = 1) => String((Number(code) + by) % 1_000_000).padStart(6, '0');
const wait = (minutes) => server.clock.set(addMinutes(server.clock.now(), minutes));

async function codeFor(email) {
  expect((await ask(email)).status).toBe(200);
  return newestCode(server.url, email);
}

test('a mailed code signs in once, however many requests bring it together', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  const replies = await times(4, () => enter(email, code));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 401, 401, 401]);
  expect(replies.find(({ status }) => status === 201).body.user).toMatchObject({ email, name: 'Asha Rao' });
});

test('an email is the same in any case, and a code may be typed with a space or in Devanagari', async () => {
  const { user } = await signIn(server.url, newEmail());
  const typed = [...(await codeFor(user.email))].map((digit) => '०१२३४५६७८९'[digit]).join(' ');
  expect((await enter(` ${user.email.toUpperCase()} `, typed)).body.user.id).toBe(user.id);
});

test("one email's code does not open another", async () => {
  const [mine, theirs] = [newEmail(), newEmail()];
  expect(await enter(theirs, await codeFor(mine))).toMatchObject(WRONG_CODE);
});

test('a code expires after ten minutes', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  wait(10);
  expect(await enter(email, code)).toMatchObject(WRONG_CODE);
});

test('a slip is forgiven, but five wrong tries end a code', async () => {
  const email = newEmail();
  let code = await codeFor(email);
  await times(4, (index) => enter(email, otherThan(code, index + 1)));
  expect((await enter(email, code)).status).toBe(201);

  code = await codeFor(email);
  await times(5, (index) => enter(email, otherThan(code, index + 1)));
  expect(await enter(email, code)).toMatchObject(WRONG_CODE);
});

test('an inbox cannot be flooded with codes', async () => {
  const email = newEmail();
  await times(5, () => ask(email));
  expect(await ask(email)).toMatchObject(TOO_MANY);
  expect(await messagesTo(server.url, email)).toHaveLength(5);
});

test('codes that get used do not count against anyone', async () => {
  const email = newEmail();
  for (let count = 0; count < 25; count++) await signIn(server.url, email);
});

test('neither a code nor a token is stored as it is', async () => {
  const { token, user } = await signIn(server.url, newEmail());
  const code = await codeFor(user.email);
  const stored = await server.sql(
    'select code_hash from accounts.codes union select token_hash from accounts.sessions',
  );
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${code}|${token}`));
});

test('when mail is down the user is told, and loses no try', async () => {
  const email = newEmail();
  const send = vi.spyOn(server.services.mail, 'send').mockRejectedValue(new Error('Mail is down.'));
  const logged = vi.spyOn(server.services.log, 'error').mockReturnValue();
  for (let count = 0; count < 6; count++)
    expect(await ask(email)).toMatchObject(refused(503, 'code_not_sent'));
  send.mockRestore();
  logged.mockRestore();
  await signIn(server.url, email);
});

test('signing out ends that session and no other', async () => {
  const email = newEmail();
  const [phone, tablet] = [await signIn(server.url, email), await signIn(server.url, email)];
  await phone.call(accountApi.signOut, {});
  expect(await phone.attempt(accountApi.getAccount, {})).toMatchObject(refused(401, 'not_signed_in'));
  expect((await tablet.call(accountApi.getAccount, {})).email).toBe(email);
});

test('a session lasts while it is used, and ends after 60 idle days', async () => {
  const person = await signIn(server.url, newEmail());
  for (const days of [59, 59]) {
    wait(days * 24 * 60);
    await person.call(accountApi.getAccount, {});
  }
  wait(61 * 24 * 60);
  expect(await person.attempt(accountApi.getAccount, {})).toMatchObject(refused(401, 'not_signed_in'));
});

test("a browser's session needs both its cookie and its token, and signing out ends it", async () => {
  const email = newEmail();
  const asBrowser = { 'x-session': 'cookie', 'content-type': 'application/json' };
  const body = JSON.stringify({ email, code: await codeFor(email) });
  const reply = await fetch(server.url + API_ROOT + accountApi.signIn.path, {
    method: 'POST',
    headers: asBrowser,
    body,
  });
  expect(reply.headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
  const cookie = reply.headers.get('set-cookie').split(';')[0];
  const authorization = `Bearer ${(await reply.json()).token}`;
  const statusWith = async (headers) =>
    (await apiClient(server.url, headers).attempt(accountApi.getAccount, {})).status;

  const whole = { ...asBrowser, cookie, authorization };
  expect(await statusWith(whole)).toBe(200);
  for (const missing of ['cookie', 'authorization', 'x-session'])
    expect(
      await statusWith(Object.fromEntries(Object.entries(whole).filter(([name]) => name !== missing))),
    ).toBe(401);
  await apiClient(server.url, whole).call(accountApi.signOut, {});
  expect(await statusWith(whole)).toBe(401);
});
