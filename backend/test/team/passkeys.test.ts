import { passkeyApi } from '@pedhi/core/api/team/passkeys';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { apiClient, signIn } from '../../../dev/server/client.ts';
import { newEmail } from '../../../test/support/business.ts';
import { softPasskey } from '../support/authenticator.ts';
import { refused, testServer } from '../support/server.ts';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;
const server = testServer({
  settings: { APPLE_APP_ID: 'TEAM123456.app.pedhi.mobile', ANDROID_FINGERPRINTS: FINGERPRINT },
});

const WRONG = refused(401, 'wrong_passkey');
const challenge = () => apiClient(server.url).call(passkeyApi.beginPasskeySignIn, {});
const present = (proof) => apiClient(server.url).attempt(passkeyApi.signInWithPasskey, proof);

async function enrol(origin = server.url) {
  const person = await signIn(server.url, newEmail());
  const key = softPasskey(origin);
  const { id } = await person.call(
    passkeyApi.addPasskey,
    key.create(await person.call(passkeyApi.beginPasskey, {})),
  );
  return { person, key, id };
}

test.each([
  ['the Android app', ANDROID_ORIGIN],
  ['the iOS app', 'https://localhost'],
])('a passkey made in %s signs its user in', async (_name, origin) => {
  const { person, key } = await enrol(origin);
  expect(await present(key.get(await challenge()))).toMatchObject({
    status: 201,
    body: { user: person.user },
  });
  expect((await person.call(passkeyApi.listPasskeys, {})).items).toMatchObject([
    { lastUsedAt: expect.any(String) },
  ]);
});

test('an answer works once, and only for five minutes', async () => {
  const { key } = await enrol();
  const [first, late] = [key.get(await challenge()), key.get(await challenge())];
  expect((await present(first)).status).toBe(201);
  expect(await present(first)).toMatchObject(WRONG);
  server.clock.set(addMinutes(server.clock.now(), 5));
  expect(await present(late)).toMatchObject(WRONG);
});

test('an answer for another site, from a locked phone or by another key is refused', async () => {
  const { key } = await enrol();
  expect(await present(key.get(await challenge(), { origin: 'https://example.test' }))).toMatchObject(WRONG);
  const locked = key.get(await challenge(), { unlocked: false });
  expect(await present(locked)).toMatchObject(WRONG);
  const other = softPasskey(server.url).get(await challenge());
  expect(
    await present({ ...other, credential: { ...other.credential, id: locked.credential.id } }),
  ).toMatchObject(WRONG);
});

test("a passkey is not saved from someone else's challenge, twice, or with an attestation that was not asked for", async () => {
  const [asha, meera] = [await enrol(), await enrol()];
  const optionsFor = ({ person }) => person.call(passkeyApi.beginPasskey, {});
  const key = softPasskey(server.url);
  const garbled = key.create(await optionsFor(meera));
  garbled.credential.response.attestationObject = 'AAAA';
  for (const proof of [
    garbled,
    key.create(await optionsFor(asha)),
    asha.key.create(await optionsFor(meera)),
    key.create(await optionsFor(meera), { origin: 'https://example.test' }),
    key.create(await optionsFor(meera), { fmt: 'android-key' }),
  ])
    expect(await meera.person.attempt(passkeyApi.addPasskey, proof)).toMatchObject(
      refused(400, 'passkey_not_saved'),
    );
});

test('only its user removes a passkey, and then it no longer signs in', async () => {
  const [{ person, key, id }, stranger] = [await enrol(), await enrol()];
  expect((await stranger.person.attempt(passkeyApi.removePasskey, { id })).status).toBe(404);
  await person.call(passkeyApi.removePasskey, { id });
  expect(await present(key.get(await challenge()))).toMatchObject(WRONG);
});

test('the well-known files name both apps', async () => {
  const read = async (name) => (await fetch(`${server.url}/.well-known/${name}`)).json();
  expect(await read('apple-app-site-association')).toEqual({
    webcredentials: { apps: ['TEAM123456.app.pedhi.mobile'] },
  });
  expect(await read('assetlinks.json')).toMatchObject([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: { package_name: 'app.pedhi.mobile', sha256_cert_fingerprints: [FINGERPRINT] },
    },
  ]);
});
