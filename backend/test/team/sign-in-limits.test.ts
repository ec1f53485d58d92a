import { accountApi } from '@pedhi/core/api/team/accounts';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient, newestCode, signIn } from '../../../dev/server/client.ts';
import { startDevServer } from '../../../dev/server/dev-server.ts';
import { newEmail } from '../../../test/support/business.ts';
import { testServer, times } from '../support/server.ts';

const settings = { TRUSTED_PROXIES: 'loopback' };
const server = testServer({ settings });

/** Someone whose address a trusted proxy reports. */
function visitor(address, url = server.url) {
  const { attempt } = apiClient(url, { 'x-forwarded-for': address });
  const ask = (email, alsoBySms) => attempt(accountApi.requestCode, { email, alsoBySms });
  async function enter(email, off = 0) {
    const code = String((Number(await newestCode(url, email)) + off) % 1_000_000).padStart(6, '0');
    return attempt(accountApi.signIn, { email, code });
  }
  async function missFiveTimes(email) {
    await ask(email);
    return (await times(5, (index) => enter(email, index + 1))).map(({ status }) => status);
  }
  return { ask, enter, missFiveTimes };
}

test('a known email and an unknown one get the same answers', async () => {
  const { ask, enter } = visitor('192.0.2.1');
  async function answersFor(email) {
    const replies = [await ask(email), await enter(email, 1)];
    for (let count = 0; count < 5; count++) replies.push(await ask(email, true));
    return replies.map(({ status, body }) => [status, body.code]);
  }
  const known = await answersFor((await signIn(server.url, newEmail())).user.email);
  expect(await answersFor(newEmail())).toEqual(known);
  expect(known.at(-1)).toEqual([429, 'too_many_requests']);
});

test("new codes buy no more guesses, and a guesser does not lock the email's owner out", async () => {
  const email = newEmail();
  const [guesser, owner] = [visitor('192.0.2.2'), visitor('192.0.2.3')];
  for (let round = 0; round < 3; round++)
    expect(await guesser.missFiveTimes(email)).toEqual(Array(5).fill(401));
  for (let round = 0; round < 8; round++)
    expect(await guesser.missFiveTimes(email)).toEqual(Array(5).fill(429));
  expect((await guesser.enter(email)).status).toBe(429);

  expect((await owner.ask(email)).status).toBe(200);
  expect((await owner.enter(email)).status).toBe(201);
});

test('guesses from many addresses run out too', async () => {
  const email = newEmail();
  for (let host = 10; host < 17; host++) await visitor(`192.0.2.${host}`).missFiveTimes(email);
  expect(await visitor('192.0.2.17').missFiveTimes(email)).toEqual(Array(5).fill(429));
});

test('a team behind one address signs in although a colleague is locked out', async () => {
  const office = visitor('192.0.2.4');
  const clumsy = newEmail();
  for (let round = 0; round < 6; round++) await office.missFiveTimes(clumsy);
  const statuses = await times(40, async () => {
    const email = newEmail();
    await office.ask(email);
    await office.enter(email, 1);
    return (await office.enter(email)).status;
  });
  expect(statuses).toEqual(Array(40).fill(201));
});

test('two servers on one database share the limits', async () => {
  const twin = await startDevServer({ databaseUrl: server.databaseUrl, settings });
  onTestFinished(() => twin.close());
  const email = newEmail();
  const replies = await times(12, (index) =>
    visitor('192.0.2.5', index % 2 ? twin.url : server.url).ask(email),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(5);
});
