// Claims on a company for its schemes and for expired and damaged goods, followed until its credit notes settle them.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { CLAIM_KINDS, CLAIM_STATUSES } from '../../rules/claims.ts';
import { UNITS } from '../../rules/quantity.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { documentsQuery, supplierDocument, withReason } from './suppliers.ts';

const claimLine = z.object({
  kind: z.enum(CLAIM_KINDS),
  /** The goods that were given, spoilt or discounted. */
  productId: z.string(),
  description: z.string(),
  unit: z.enum(UNITS),
  /** 0 for a discount. */
  qty: z.number(),
  /** For one unit, before tax. Null for a discount, and in a preview for goods whose cost is not known. */
  rate: z.number().nullable(),
  amount: z.number(),
});
export type ClaimLine = z.infer<typeof claimLine>;

const listedClaim = supplierDocument.extend({
  number: z.string(),
  company: z.string(),
  from: z.string(),
  to: z.string(),
  /** Both are before tax. */
  total: z.number(),
  settled: z.number(),
  status: z.enum(CLAIM_STATUSES),
});
export type ListedClaim = z.infer<typeof listedClaim>;

const creditNote = z.object({ id: z.string(), number: z.string(), date: z.string(), subtotal: z.number() });

const claim = listedClaim.extend({
  lines: z.array(claimLine),
  creditNotes: z.array(creditNote),
  /** The supplier's latest credit notes since the claim that settle none, and so may be for this one. */
  unlinkedNotes: z.array(creditNote),
});
export type Claim = z.infer<typeof claim>;

const claimed = z.object({ supplierId: field.id, company: field.name, from: field.day, to: field.day });
export type Claimed = z.output<typeof claimed>;

const inOrder = ({ from, to }: Claimed): boolean => from <= to;
const OUT_OF_ORDER = problem(
  { en: 'The last day cannot be before the first.', hi: 'आखिरी दिन पहले दिन से पहले नहीं हो सकता।' },
  'to',
);

export const claimFields = claimed
  .extend({
    /** All of them, unless given. */
    kinds: z.array(z.enum(CLAIM_KINDS)).min(1).max(CLAIM_KINDS.length).optional(),
    /** Paise for one unit, in place of its latest purchase rate. */
    rates: z
      .array(z.object({ productId: field.id, rate: field.positivePaise }))
      .max(field.MAX_LINES)
      .optional(),
    note: field.note,
  })
  .refine(inOrder, OUT_OF_ORDER);
export type NewClaim = z.output<typeof claimFields>;

const READING = { method: 'GET', access: 'costs.read', apps: GOODS_APPS } as const;
const WRITING = { method: 'POST', access: 'purchases.manage', apps: GOODS_APPS, output: claim } as const;

export const claimApi = endpoints({
  listClaims: {
    ...READING,
    path: '/claims',
    summary: 'List claims on companies, newest first',
    input: documentsQuery.extend({ awaited: field.flag.default(false) }),
    output: pageOf(listedClaim),
  },
  previewClaim: {
    ...READING,
    path: '/claim-preview',
    summary: "See what can be claimed on a company's products for a period",
    input: claimed.refine(inOrder, OUT_OF_ORDER),
    output: z.object({ lines: z.array(claimLine) }),
  },
  createClaim: {
    ...WRITING,
    path: '/claims',
    summary: 'Claim what arose in a period and is on no other claim. It changes no dues, tax or stock',
    input: claimFields,
    creates: true,
  },
  getClaim: { ...READING, path: '/claims/:id', summary: 'Read a claim', input: field.byId, output: claim },
  linkClaimNote: {
    ...WRITING,
    method: 'PUT',
    path: '/claims/:id/credit-note',
    summary: "Say whether a supplier's credit note, already entered, settles this claim",
    input: field.byId.extend({ noteId: field.id, settles: z.boolean() }),
  },
  closeClaim: {
    ...WRITING,
    path: '/claims/:id/close',
    summary: 'Give up what has not been settled. Its goods stay claimed',
    input: withReason,
  },
  cancelClaim: {
    ...WRITING,
    path: '/claims/:id/cancel',
    summary: 'Cancel a claim that has no credit note. Its goods can be claimed again',
    input: withReason,
  },
});

export const refuseClaim = refusals({
  nothing_to_claim: () => ({
    status: 409,
    en: 'Nothing is left to claim on this company for these days.',
    hi: 'इन दिनों का इस कंपनी पर क्लेम करने को कुछ नहीं बचा।',
  }),
  claim_rate_needed: ({ description }: { description: string }) => ({
    status: 400,
    en: `${description} has no purchase rate. Enter the rate to claim it at.`,
    hi: `${description} का खरीद रेट नहीं है। क्लेम का रेट भरें।`,
  }),
  claim_has_credit_note: () => ({
    status: 409,
    en: 'A claim that has a credit note cannot be cancelled. Give up the rest of it instead.',
    hi: 'जिस क्लेम का क्रेडिट नोट आ चुका है वह रद्द नहीं हो सकता। बाकी रकम छोड़ दें।',
  }),
  claim_already_settled: ({ number }: { number: string }) => ({
    status: 409,
    en: `Claim ${number} is already settled in full.`,
    hi: `क्लेम ${number} पहले ही पूरा निपट चुका है।`,
  }),
  note_settles_another: () => ({
    status: 409,
    en: 'This credit note already settles another claim.',
    hi: 'यह क्रेडिट नोट पहले से किसी और क्लेम पर लगा है।',
  }),
});
