// E-invoices and e-way bills, by files that a person carries to and from the portals.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import type { Wording } from '../../rules/language.ts';
import { PORTAL_KINDS } from '../../rules/portal-documents.ts';
import { latinDigits } from '../../rules/typed-number.ts';
import { statementPeriod } from '../billing/ledger.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';

export const MAX_RESULT_MEGABYTES = 10;

const waitingDocument = z.object({
  id: z.string(),
  kind: z.enum(PORTAL_KINDS),
  number: z.string(),
  issuedOn: z.string(),
  customerId: z.string(),
  buyerName: z.string(),
  total: z.number(),
  problems: z.array(
    z.object({
      message: z.string(),
      mendIn: z.enum(['business', 'customer', 'document']),
      holdsBack: z.boolean(),
    }),
  ),
});
export type WaitingDocument = z.infer<typeof waitingDocument>;

const portalStanding = z.object({
  needsIrn: z.boolean(),
  eInvoice: z
    .object({ irn: z.string(), ackNumber: z.string().nullable(), ackAt: z.string(), signedQr: z.string() })
    .nullable(),
  needsEWayBill: z.boolean(),
  eWayBill: z.object({ number: z.string().nullable(), vehicle: z.string().nullable() }).nullable(),
});
export type PortalStanding = z.infer<typeof portalStanding>;

const uploaded = z.object({
  recorded: z.number(),
  alreadyRecorded: z.number(),
  /** Results that were not taken, and those of documents cancelled meanwhile. */
  problems: z.array(z.object({ number: z.string(), kind: z.enum(['unknown', 'differs', 'cancelled']) })),
});
export type UploadedResult = z.infer<typeof uploaded>;

const vehicle = z
  .string()
  .overwrite((typed) =>
    latinDigits(typed)
      .replace(/[\s.-]/g, '')
      .toUpperCase(),
  )
  .refine(
    (number) => /^([A-Z]{2}\d{1,2}[A-Z]{0,3}\d{4}|\d\dBH\d{4}[A-Z]{1,2}|[A-Z]{3}\d{4})$/.test(number),
    problem({
      en: 'Enter a vehicle number such as KA 01 AB 1234.',
      hi: 'गाड़ी का नंबर लिखें, जैसे KA 01 AB 1234।',
    }),
  );

const eWayBillNumber = z
  .string()
  .overwrite((typed) => latinDigits(typed).replace(/[\s-]/g, ''))
  .refine(
    (number) => /^\d{12}$/.test(number),
    problem({ en: 'An e-way bill number has 12 digits.', hi: 'ई-वे बिल नंबर में 12 अंक होते हैं।' }),
  );

const BILLING = { access: 'invoices.manage', apps: ANY_APP } as const;
const waitingIn = statementPeriod.safeExtend(pageQuery.shape);

export const portalFileApi = endpoints({
  listNeedingIrn: {
    ...BILLING,
    method: 'GET',
    path: '/e-invoices',
    summary:
      "List the invoices and notes that await an IRN, oldest first, checked against the portal's rules",
    input: waitingIn,
    output: pageOf(waitingDocument),
  },
  getEInvoiceFile: {
    ...BILLING,
    method: 'GET',
    path: '/e-invoices/file',
    summary:
      'Download the bulk JSON of the documents that await an IRN. It is refused while one has a problem',
    input: statementPeriod.safeExtend({
      /** Leaves out documents with a problem, and stops at the megabyte that the portal takes at once. */
      nextUpload: field.flag.default(false),
    }),
    output: field.download,
    heavy: true,
  },
  uploadEInvoiceResult: {
    ...BILLING,
    method: 'POST',
    path: '/e-invoices/results',
    summary: "Upload the portal's result (JSON, a zip of JSON, CSV or Excel), and record each IRN in it",
    input: z.object({ file: field.file }),
    output: uploaded,
    uploadBytes: MAX_RESULT_MEGABYTES * 1024 * 1024,
    heavy: true,
  },
  getPortalStanding: {
    ...BILLING,
    method: 'GET',
    path: '/portal-standing/:id',
    summary: 'Read the IRN and e-way bill of an invoice or note, and whether it still needs them',
    input: field.byId,
    output: portalStanding,
  },
  listNeedingEWayBill: {
    ...BILLING,
    method: 'GET',
    path: '/e-way-bills',
    summary: 'List the invoices for taxed goods above ₹50,000 that have no e-way bill number',
    input: waitingIn,
    output: pageOf(waitingDocument),
  },
  makeEWayBillFile: {
    ...BILLING,
    method: 'POST',
    path: '/e-way-bills/file',
    summary: "Note the vehicle that carries some invoices' goods, and download their bulk JSON",
    input: z.object({ invoiceIds: z.array(field.id).min(1).max(200), vehicle }),
    output: field.download,
  },
  recordEWayBill: {
    ...BILLING,
    method: 'PUT',
    path: '/invoices/:id/e-way-bill',
    summary: "Record, correct or clear an invoice's e-way bill number and vehicle",
    input: field.byId.extend({ number: field.optional(eWayBillNumber), vehicle: field.optional(vehicle) }),
    output: portalStanding,
  },
});

export const refusePortalFile = refusals({
  portal_would_refuse: ({ problems }: { problems: (Wording & { number: string })[] }) => ({
    status: 409,
    en: `The portal would refuse these. ${problems.map(({ number, en }) => `${number}: ${en}`).join(' ')}`,
    hi: `पोर्टल इन्हें लौटा देगा। ${problems.map(({ number, hi }) => `${number}: ${hi}`).join(' ')}`,
  }),
  no_irn_in_file: () => ({
    status: 400,
    en: "This file has no signed QR code. Upload the portal's result, not its error file or the file that you sent.",
    hi: 'इस फ़ाइल में कोई साइन किया QR कोड नहीं है। पोर्टल का नतीजा अपलोड करें, एरर फ़ाइल या भेजी हुई फ़ाइल नहीं।',
  }),
  irn_too_old: () => ({
    status: 409,
    en: 'Its IRN is over 24 hours old, so the portal will not cancel it. Issue a credit note instead.',
    hi: 'इसका IRN 24 घंटे से पुराना है, इसलिए पोर्टल इसे रद्द नहीं करेगा। इसकी जगह क्रेडिट नोट बनाएँ।',
  }),
  no_goods_to_carry: ({ number }: { number: string }) => ({
    status: 409,
    en: `${number} is cancelled or is not a tax invoice, so it takes no e-way bill.`,
    hi: `${number} रद्द है या टैक्स इनवॉइस नहीं है, इसलिए इसका ई-वे बिल नहीं बनता।`,
  }),
});
