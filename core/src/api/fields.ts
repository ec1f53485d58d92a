// The rules for each kind of input, declared once for forms, imports and the server.
// Outputs use plain zod types instead, since they hold what these have already cleaned.
import { z } from 'zod';
import { cleanGstin, faultInGstin, stateOfGstin } from '../rules/gstin.ts';
import { MAX_PAISE } from '../rules/money.ts';
import { cleanPhone, isPhone } from '../rules/phone.ts';
import { MAX_QUANTITY, toThousandths } from '../rules/quantity.ts';
import { isStateCode } from '../rules/states.ts';
import { latinDigits } from '../rules/typed-number.ts';
import { problem } from './problems.ts';

export const MAX_LINES = 500;

export const nothing = z.object({});
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });

// PostgreSQL cannot store NUL or half of a surrogate pair, and no one types the other control characters.
const UNPRINTABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/u;

/** Trimmed text that may be empty. */
export function anyText(most: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(most)
    .refine(
      (value) => !UNPRINTABLE.test(value),
      problem({ en: 'Remove the characters that cannot be printed.', hi: 'जो अक्षर छप नहीं सकते उन्हें हटाएँ।' }),
    );
}

export function text(most: number): z.ZodString {
  return anyText(most).min(1);
}

/** Lets a text field be left out (undefined) or cleared (blank or null, both read as null). */
export function optional<Value extends string>(
  field: z.ZodType<Value, string>,
): z.ZodOptional<z.ZodType<Value | null, string | null>> {
  return z
    .string()
    .nullable()
    .transform((value) => (value?.trim() ? value : null))
    .pipe(field.nullable())
    .optional();
}

export const name = text(200).overwrite((value) => value.replace(/\s+/g, ' '));
export const address = text(500);
export const town = text(80);
export const pincode = z
  .string()
  .overwrite((code) => latinDigits(code).replace(/\s/g, ''))
  .refine(
    (code) => /^[1-9]\d{5}$/.test(code),
    problem({ en: 'Enter a 6-digit PIN code.', hi: '6 अंकों का पिन कोड लिखें।' }),
  );
/** The parts of an address that the e-invoice and e-way bill portals want apart: as given, and as shown. */
export const locality = { town: optional(town), pincode: optional(pincode) };
export const shownLocality = { town: z.string().nullish(), pincode: z.string().nullish() };
export const reason = text(500);
export const note = optional(text(500));
export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const phone = z
  .string()
  .overwrite(cleanPhone)
  .refine(isPhone, problem({ en: 'Enter a 10-digit phone number.', hi: '10 अंकों का फ़ोन नंबर लिखें।' }));

export const stateCode = z
  .string()
  .overwrite((code) => code.trim().padStart(2, '0'))
  .refine(
    isStateCode,
    problem({ en: 'Choose a state (its two-digit GST code).', hi: 'राज्य चुनें (उसका दो अंकों का GST कोड)।' }),
  );

export const gstin = z
  .string()
  .overwrite(cleanGstin)
  .superRefine((value, context) => {
    const fault = faultInGstin(value);
    if (fault) context.addIssue({ code: 'custom', ...problem(fault), path: [] });
  });

/** For `.check()` on an object that has both fields. It runs even while other fields are still wrong. */
export const gstinMatchesState = z.refine<{ gstin?: string | null; stateCode?: string }>(
  (party) => !party.gstin || !party.stateCode || stateOfGstin(party.gstin) === party.stateCode,
  {
    ...problem(
      {
        en: 'The first two digits of the GSTIN must match the state.',
        hi: 'GSTIN के पहले दो अंक राज्य के कोड से मिलने चाहिए।',
      },
      'gstin',
    ),
    when: ({ issues }) =>
      issues.every(({ path }) => path?.length && path[0] !== 'gstin' && path[0] !== 'stateCode'),
  },
);

export const hsn = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .refine(
    (code) => /^(\d\d){2,4}$/.test(code),
    problem({ en: 'An HSN code has 4, 6 or 8 digits.', hi: 'HSN कोड में 4, 6 या 8 अंक होते हैं।' }),
  );

/** Whole paise of either sign. */
export const signedPaise = z
  .int()
  .refine(
    (amount) => Math.abs(amount) <= MAX_PAISE,
    problem({ en: 'An amount can be at most ₹1,000 crore.', hi: 'रकम अधिकतम ₹1,000 करोड़ हो सकती है।' }),
  );
export const paise = signedPaise.min(0);
export const positivePaise = signedPaise.positive();

/** A quantity that may be zero, such as a stock figure. */
export const level = z
  .number()
  .min(0)
  .max(MAX_QUANTITY)
  .refine(
    (value) => toThousandths(value) / 1000 === value,
    problem({ en: 'Use at most 3 decimals.', hi: 'दशमलव के बाद अधिकतम 3 अंक लिखें।' }),
  );
export const qty = level.positive();

export const percent = z
  .number()
  .min(0)
  .max(100)
  .refine(
    (rate) => Math.round(rate * 100) / 100 === rate,
    problem({ en: 'Use at most 2 decimals.', hi: 'दशमलव के बाद अधिकतम 2 अंक लिखें।' }),
  );

export const gstRate = percent;

const inThisCentury = z.refine<string>(
  (value) => value.startsWith('20'),
  problem({ en: 'The year must be from 2000 to 2099.', hi: 'साल 2000 से 2099 के बीच होना चाहिए।' }),
);

export const day = z.iso.date({ abort: true }).check(inThisCentury);
export const moment = z.iso
  .datetime({ offset: true, abort: true })
  .check(inThisCentury)
  .transform((value) => new Date(value).toISOString());
export const month = z
  .string()
  .refine(
    (value) => /^20\d\d-(0[1-9]|1[0-2])$/.test(value),
    problem({ en: 'Give a month as YYYY-MM.', hi: 'महीना YYYY-MM रूप में दें।' }),
  );

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** A yes or no that may arrive in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

/** The body of an upload. */
export const file = z.custom<Uint8Array>(
  (bytes) => bytes instanceof Uint8Array && bytes.length > 0,
  problem({ en: 'The file is empty.', hi: 'फ़ाइल खाली है।' }),
);

/** A file for the phone to save, print or share. */
export const download = z.object({
  fileName: z.string(),
  mimeType: z.string(),
  encoding: z.enum(['utf8', 'base64']),
  content: z.string(),
});
export type Download = z.infer<typeof download>;
