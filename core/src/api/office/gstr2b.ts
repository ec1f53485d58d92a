// The portal's GSTR-2B, set beside the bills in the books.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { MATCH_STATUSES, NO_CREDIT_REASONS, PAPER_KINDS } from '../../rules/gstr2b.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';
import { ofPeriod, taxAmounts } from './reports.ts';

export const MAX_GSTR2B_MEGABYTES = 10;

const status = z.enum(MATCH_STATUSES);
const paper = taxAmounts.extend({
  gstin: z.string(),
  number: z.string(),
  date: z.string(),
  /** The month of the GSTR-2B, or of the GSTR-3B, that holds it. */
  month: z.string(),
});

const row = z.object({
  id: z.string(),
  /** The portal's number for the document, or the books' if the portal lacks it. */
  number: z.string(),
  status,
  kind: z.enum(PAPER_KINDS),
  supplierName: z.string(),
  /** A person has said that the two are one document. */
  confirmed: z.boolean(),
  atRisk: z.number(),
  reported: paper.extend({ key: z.string(), noCredit: z.enum(NO_CREDIT_REASONS).nullable() }).nullable(),
  booked: paper.extend({ id: z.string(), record: z.enum(['bill', 'note', 'expense']) }).nullable(),
});
export type Gstr2bRow = z.infer<typeof row>;

const summary = z.object({
  /** False until a file for the period has been uploaded. */
  uploaded: z.boolean(),
  counts: z.record(status, z.number()),
  /** Credit in the books that the portal does not back, and credit on the portal that the books lack. */
  atRisk: z.number(),
  unclaimed: z.number(),
});
export type Gstr2bSummary = z.infer<typeof summary>;

const READING = { method: 'GET', access: 'costs.read', apps: ANY_APP } as const;

export const gstr2bApi = endpoints({
  importGstr2b: {
    method: 'POST',
    path: '/imports/gstr2b',
    summary:
      "Upload GSTR-2B as the portal's JSON, a zip of it, or one of its parts, and match it with the books",
    access: 'purchases.manage',
    apps: ANY_APP,
    input: z.object({ file: field.file }),
    output: summary.extend({ month: z.string(), rows: z.array(row) }),
    uploadBytes: MAX_GSTR2B_MEGABYTES * 1024 * 1024,
    heavy: true,
  },
  getGstr2b: {
    ...READING,
    path: '/reports/gstr2b',
    summary: "Count a period's matches with GSTR-2B, and add up the credit at risk",
    input: ofPeriod,
    output: summary,
  },
  listGstr2bRows: {
    ...READING,
    path: '/reports/gstr2b/rows',
    summary: "List a period's bills beside GSTR-2B, those that need a person first",
    input: ofPeriod.safeExtend({ ...pageQuery.shape, status: status.optional() }),
    output: pageOf(row),
  },
  decideGstr2bMatch: {
    method: 'PUT',
    path: '/reports/gstr2b/matches',
    summary: 'Say whether a reported document and one in the books are the same',
    access: 'purchases.manage',
    apps: ANY_APP,
    input: z.object({ reportedKey: field.text(120), recordId: field.id, same: z.boolean() }),
    output: field.done,
  },
});

export const refuseGstr2b = refusals({
  not_gstr2b: () => ({
    status: 400,
    en: 'This is not a GSTR-2B file. On the portal, open GSTR-2B and choose “Generate JSON file to download”, not Excel.',
    hi: 'यह GSTR-2B की फ़ाइल नहीं है। पोर्टल पर GSTR-2B खोलकर Excel नहीं, “Generate JSON file to download” चुनें।',
  }),
  gstr2b_damaged: ({ at }: { at: string }) => ({
    status: 400,
    en: `The file cannot be read at ${at}. Download it again from the portal.`,
    hi: `फ़ाइल ${at} पर पढ़ी नहीं जा सकी। इसे पोर्टल से फिर डाउनलोड करें।`,
  }),
  gstr2b_of_another: ({ gstin }: { gstin: string }) => ({
    status: 400,
    en: `This file is for GSTIN ${gstin}, which is not this business's.`,
    hi: `यह फ़ाइल GSTIN ${gstin} की है, जो इस व्यापार का नहीं है।`,
  }),
  gstr2b_outdated: () => ({
    status: 409,
    en: 'A newer GSTR-2B for that month has been uploaded already.',
    hi: 'उस महीने का इससे नया GSTR-2B पहले ही अपलोड हो चुका है।',
  }),
});
