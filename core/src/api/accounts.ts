// Signing in and out.
import { z } from 'zod';
import { LANGUAGES } from '../rules/language.ts';
import { latinDigits } from '../rules/typed-number.ts';
import { endpoints } from './endpoint.ts';
import * as field from './fields.ts';
import { problem } from './problems.ts';
import { refusals } from './refusals.ts';

export const user = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  language: z.enum(LANGUAGES),
});
export type User = z.infer<typeof user>;

const code = z
  .string()
  .overwrite((typed) => latinDigits(typed).replace(/[\s-]/g, ''))
  .refine(
    (digits) => /^\d{6}$/.test(digits),
    problem({ en: 'Enter the 6-digit code.', hi: '6 अंकों का कोड लिखें।' }),
  );

export const accountApi = endpoints({
  requestCode: {
    method: 'POST',
    path: '/auth/codes',
    summary: 'Send a six-digit sign-in code',
    access: 'public',
    input: z.object({ email: field.email }),
    output: field.done,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sessions',
    summary: 'Exchange a sign-in code for a token',
    access: 'public',
    input: z.object({ email: field.email, code }),
    output: z.object({ token: z.string(), user }),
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
    output: user,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/account',
    summary: "Change one's name or language",
    access: 'signed_in',
    input: z.object({ name: field.name, language: z.enum(LANGUAGES) }).partial(),
    output: user,
  },
});

export const refuseAccount = refusals({
  wrong_code: () => ({
    status: 401,
    field: 'code',
    en: 'That code is wrong or has expired. Check it, or ask for a new one.',
    hi: 'यह कोड गलत है या इसका समय निकल गया है। जाँचें या नया कोड मँगाएँ।',
  }),
  code_not_sent: () => ({
    status: 503,
    en: 'The code could not be sent just now. Please try again shortly.',
    hi: 'कोड अभी भेजा नहीं जा सका। थोड़ी देर बाद फिर कोशिश करें।',
  }),
});
