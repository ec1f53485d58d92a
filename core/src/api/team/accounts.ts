// Signing in and out, and one's own account.
import { z } from 'zod';
import { LANGUAGES } from '../../rules/language.ts';
import { latinDigits } from '../../rules/typed-number.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { seenVersion, versioned } from '../versions.ts';

export const user = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  language: z.enum(LANGUAGES),
});
export type User = z.infer<typeof user>;

export const versionedUser = versioned(user, ({ name, language }) => [name, language]);

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const MAX_DEVICE_NAME = 100;
export const deviceName = field.optional(field.text(MAX_DEVICE_NAME));

const device = z.object({
  id: z.string(),
  deviceName: z.string().nullable(),
  /** The device that made this request. */
  current: z.boolean(),
  createdAt: z.string(),
  /** To within an hour. */
  lastUsedAt: z.string(),
});

const code = z
  .string()
  .overwrite((typed) => latinDigits(typed).replace(/[\s-]/g, ''))
  .refine(
    (digits) => /^\d{6}$/.test(digits),
    problem({ en: 'Enter the 6-digit code.', hi: '6 अंकों का कोड लिखें।' }),
  );

// A wrong code is an answer and not a refusal, because a refusal would undo the count of tries.
const verdict = z.object({ verified: z.boolean() });

export const accountApi = endpoints({
  requestCode: {
    method: 'POST',
    path: '/auth/codes',
    summary: "Mail a six-digit sign-in code, and if asked text it to the account's verified number",
    access: 'public',
    input: z.object({ email: field.email, alsoBySms: z.boolean().optional() }),
    output: field.done,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sessions',
    summary: 'Exchange a sign-in code for a token',
    access: 'public',
    input: z.object({ email: field.email, code, deviceName }),
    output: signedIn,
    creates: true,
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/session',
    summary: 'Sign this device out',
    access: 'signed_in',
    input: field.nothing,
    output: field.done,
  },
  getAccount: {
    method: 'GET',
    path: '/account',
    summary: 'Read the signed-in user',
    access: 'signed_in',
    input: field.nothing,
    output: versionedUser,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/account',
    summary: "Change one's name or language",
    access: 'signed_in',
    input: z.object({ name: field.name, language: z.enum(LANGUAGES), ...seenVersion }).partial(),
    output: versionedUser,
  },
  requestEmailCode: {
    method: 'POST',
    path: '/account/email-codes',
    summary: 'Mail a code to the email that one wants to change to',
    access: 'signed_in',
    input: z.object({ email: field.email }),
    output: field.done,
  },
  changeEmail: {
    method: 'PUT',
    path: '/account/email',
    summary: "Change one's email by the code that was mailed to the new one",
    access: 'signed_in',
    input: z.object({ email: field.email, code }),
    output: verdict,
  },
  requestPhoneCode: {
    method: 'POST',
    path: '/account/phone-codes',
    summary: 'Text a code to a number that one wants to add',
    access: 'signed_in',
    input: z.object({ phone: field.phone }),
    output: field.done,
  },
  verifyPhone: {
    method: 'PUT',
    path: '/account/phone',
    summary: 'Add a number by the code that was texted to it',
    access: 'signed_in',
    input: z.object({ phone: field.phone, code }),
    output: verdict,
  },
  removePhone: {
    method: 'DELETE',
    path: '/account/phone',
    summary: "Remove one's number",
    access: 'signed_in',
    input: field.nothing,
    output: field.done,
  },
  listDevices: {
    method: 'GET',
    path: '/account/devices',
    summary: 'List the devices one is signed in on',
    access: 'signed_in',
    input: pageQuery,
    output: pageOf(device),
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/account/devices/:id',
    summary: "Sign one of one's devices out",
    access: 'signed_in',
    input: field.byId,
    output: field.done,
  },
  signOutEverywhere: {
    method: 'DELETE',
    path: '/account/devices',
    summary: 'Sign every device out, this one too',
    access: 'signed_in',
    input: field.nothing,
    output: field.done,
  },
  deleteAccount: {
    method: 'POST',
    path: '/account/delete',
    summary: "Delete one's account, confirmed by giving its email",
    access: 'signed_in',
    input: z.object({ email: field.email }),
    output: field.done,
  },
});

export const refuseAccount = refusals({
  wrong_code: () => ({
    status: 401,
    field: 'code',
    en: 'That code is wrong or has expired. Check it, or ask for a new one.',
    hi: 'यह कोड गलत है या इसका समय निकल गया है। जाँचें या नया कोड मँगाएँ।',
  }),
  no_sms_service: () => ({
    status: 409,
    en: 'Text messages are not switched on for this server. Codes come by email.',
    hi: 'इस सर्वर पर SMS चालू नहीं है। कोड ईमेल से आते हैं।',
  }),
  not_own_email: () => ({
    status: 400,
    field: 'email',
    en: 'That is not the email of this account.',
    hi: 'यह इस अकाउंट का ईमेल नहीं है।',
  }),
  email_taken: () => ({
    status: 409,
    en: 'That email already has a Pedhi account. Delete that account first, or use another email.',
    hi: 'इस ईमेल का Pedhi अकाउंट पहले से है। पहले वह अकाउंट मिटाएँ, या दूसरा ईमेल लें।',
  }),
  same_email: () => ({
    status: 400,
    field: 'email',
    en: 'That is already your email.',
    hi: 'यह पहले से आपका ईमेल है।',
  }),
  code_not_sent: () => ({
    status: 503,
    en: 'The code could not be sent just now. Please try again shortly.',
    hi: 'कोड अभी भेजा नहीं जा सका। थोड़ी देर बाद फिर कोशिश करें।',
  }),
});
