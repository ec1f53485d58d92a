// How a business numbers its invoices, when they fall due, and what is printed on them.
import { z } from 'zod';
import { CREDIT_NOTE_PREFIX, isPrefix } from '../../rules/numbering.ts';
import { isUpiId } from '../../rules/upi.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';

const invoiceSettings = z.object({
  prefix: z.string(),
  dueDays: z.number(),
  invoiceOnDispatch: z.boolean(),
  eInvoicing: z.boolean(),
  upiId: z.string().nullable(),
  bankName: z.string().nullable(),
  accountName: z.string().nullable(),
  accountNumber: z.string().nullable(),
  ifsc: z.string().nullable(),
  terms: z.string().nullable(),
  financialYear: z.string(),
  nextSequence: z.number(),
  /** True once the year has an invoice. */
  numberingFixed: z.boolean(),
});
export type InvoiceSettings = z.infer<typeof invoiceSettings>;

const prefix = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    isPrefix,
    problem({
      en: 'Use 1 to 4 letters or digits, not starting with 0.',
      hi: '1 से 4 अंग्रेज़ी अक्षर या अंक लिखें, जो 0 से शुरू न हों।',
    }),
  )
  .refine(
    (text) => text !== CREDIT_NOTE_PREFIX,
    problem({ en: 'That prefix is kept for credit notes.', hi: 'यह प्रीफ़िक्स क्रेडिट नोट के लिए रखा गया है।' }),
  );

const upiId = field
  .text(100)
  .toLowerCase()
  .refine(isUpiId, problem({ en: 'Enter a UPI ID such as shop@bank.', hi: 'UPI ID लिखें, जैसे shop@bank।' }));

const accountNumber = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .refine(
    (text) => /^[0-9A-Za-z]{6,24}$/.test(text),
    problem({ en: 'Enter the whole account number.', hi: 'पूरा खाता नंबर लिखें।' }),
  );

const ifsc = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (text) => /^[A-Z]{4}0[A-Z0-9]{6}$/.test(text),
    problem({
      en: 'An IFSC has 11 characters, such as SBIN0001234.',
      hi: 'IFSC में 11 अक्षर होते हैं, जैसे SBIN0001234।',
    }),
  );

const settingsChanges = z
  .object({
    prefix,
    firstNumber: z.int().min(1).max(999_999_999),
    dueDays: z.int().min(0).max(365),
    invoiceOnDispatch: z.boolean(),
    /** Switching it on also sets the business's `equalHalves`. */
    eInvoicing: z.boolean(),
    upiId: field.optional(upiId),
    bankName: field.optional(field.text(100)),
    accountName: field.optional(field.text(100)),
    accountNumber: field.optional(accountNumber),
    ifsc: field.optional(ifsc),
    terms: field.optional(field.text(1500)),
  })
  .partial();
export type InvoiceSettingsChanges = z.output<typeof settingsChanges>;

export const versionedInvoiceSettings = versioned(invoiceSettings, (settings) => [
  fieldsOf(settingsChanges)(settings),
  // The first number can be edited only until an invoice has taken it.
  settings.numberingFixed || settings.nextSequence,
]);

export const invoiceSettingsApi = endpoints({
  getInvoiceSettings: {
    method: 'GET',
    path: '/invoice-settings',
    summary: 'Read the invoice settings and the next number',
    access: 'invoices.manage',
    input: field.nothing,
    output: versionedInvoiceSettings,
  },
  updateInvoiceSettings: {
    method: 'PATCH',
    path: '/invoice-settings',
    summary: "Change the invoice settings; prefix and first number only before the year's first invoice",
    access: 'business.manage',
    input: settingsChanges.extend(seenVersion),
    output: versionedInvoiceSettings,
  },
});

export const refuseInvoiceSettings = refusals({
  numbering_fixed: () => ({
    status: 409,
    en: 'This financial year already has an invoice, so its prefix and first number cannot change.',
    hi: 'इस वित्त वर्ष में इनवॉइस जारी हो चुका है, इसलिए प्रीफ़िक्स और पहला नंबर नहीं बदल सकते।',
  }),
  number_too_long: () => ({
    status: 400,
    field: 'firstNumber',
    en: 'An invoice number has at most 16 characters. Shorten the prefix or the number.',
    hi: 'इनवॉइस नंबर में अधिकतम 16 अक्षर होते हैं। प्रीफ़िक्स या नंबर छोटा करें।',
  }),
});
