// Passkeys. Options and credentials are WebAuthn's own JSON, cut down to the fields that Pedhi uses.
import { z } from 'zod';
import { deviceName, signedIn } from './accounts.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';

export const MAX_PASSKEYS = 20;

const encoded = (most: number): z.ZodBase64URL => z.base64url().min(1).max(most);
const challenge = encoded(200);
const publicKeyType = z.literal('public-key');
const demand = z.enum(['discouraged', 'preferred', 'required']).optional();

const creationOptions = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKeyType, alg: z.number() })),
  timeout: z.number().optional(),
  excludeCredentials: z.array(z.object({ type: publicKeyType, id: z.string() })).optional(),
  authenticatorSelection: z
    .object({ residentKey: demand, requireResidentKey: z.boolean().optional(), userVerification: demand })
    .optional(),
});
export type CreationOptions = z.infer<typeof creationOptions>;

const requestOptions = z.object({
  challenge: z.string(),
  rpId: z.string(),
  timeout: z.number().optional(),
  userVerification: demand,
});
export type RequestOptions = z.infer<typeof requestOptions>;

const newCredential = z.object({
  id: encoded(1400),
  response: z.object({ clientDataJSON: encoded(4000), attestationObject: encoded(20_000) }),
});
export type NewCredential = z.infer<typeof newCredential>;

const assertion = z.object({
  id: encoded(1400),
  response: z.object({
    clientDataJSON: encoded(4000),
    authenticatorData: encoded(4000),
    signature: encoded(8000),
  }),
});
export type Assertion = z.infer<typeof assertion>;

const passkey = z.object({
  id: z.string(),
  deviceName: z.string().nullable(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});

export const passkeyApi = endpoints({
  beginPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkey-options',
    summary: 'Get a challenge that any passkey may answer',
    access: 'public',
    input: field.nothing,
    output: requestOptions,
  },
  signInWithPasskey: {
    method: 'POST',
    path: '/auth/passkey-sessions',
    summary: "Exchange a passkey's answer for a token",
    access: 'public',
    input: z.object({ challenge, credential: assertion, deviceName }),
    output: signedIn,
    creates: true,
  },
  beginPasskey: {
    method: 'POST',
    path: '/account/passkey-options',
    summary: 'Get the options for making a passkey',
    access: 'signed_in',
    input: field.nothing,
    output: creationOptions,
  },
  addPasskey: {
    method: 'POST',
    path: '/account/passkeys',
    summary: 'Save a new passkey',
    access: 'signed_in',
    input: z.object({ challenge, credential: newCredential, deviceName }),
    output: passkey,
    creates: true,
  },
  listPasskeys: {
    method: 'GET',
    path: '/account/passkeys',
    summary: "List one's passkeys",
    access: 'signed_in',
    input: pageQuery,
    output: pageOf(passkey),
  },
  removePasskey: {
    method: 'DELETE',
    path: '/account/passkeys/:id',
    summary: 'Remove a passkey',
    access: 'signed_in',
    input: field.byId,
    output: field.done,
  },
});

export const refusePasskey = refusals({
  wrong_passkey: () => ({
    status: 401,
    en: 'That passkey did not work, and may have been removed. Sign in with a code instead.',
    hi: 'यह पासकी नहीं चली, शायद इसे हटा दिया गया है। कोड से साइन इन करें।',
  }),
  passkey_not_saved: () => ({
    status: 400,
    en: 'The passkey could not be saved. Please try again.',
    hi: 'पासकी सेव नहीं हो सकी। कृपया फिर कोशिश करें।',
  }),
  too_many_passkeys: () => ({
    status: 409,
    en: `An account can have ${MAX_PASSKEYS} passkeys. Remove one first.`,
    hi: `एक अकाउंट में ${MAX_PASSKEYS} पासकी हो सकती हैं। पहले एक हटाएँ।`,
  }),
});
