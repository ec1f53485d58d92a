// The register of cheques, their deposit slips, and bounces.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { bulkResult, manyIds } from '../bulk.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';
import { bankAccountId, chequeFields, listedPayment, payment } from './payments.ts';

/** With none of these, the register lists every cheque that is in hand or at the bank. */
export const CHEQUE_VIEWS = ['to_deposit', 'deposited', 'post_dated', 'cleared', 'bounced'] as const;
export type ChequeView = (typeof CHEQUE_VIEWS)[number];

export interface SlipLine {
  customerName: string | null;
  reference: string | null;
  chequeBank: string | null;
  chequeDate: string | null;
  amount: number;
}

const depositSlip = z.object({
  id: z.string(),
  number: z.string(),
  date: z.string(),
  count: z.number(),
  total: z.number(),
  cancelledAt: z.string().nullable(),
});
export type DepositSlip = z.infer<typeof depositSlip>;

const MANAGING = { method: 'POST', access: 'payments.manage', apps: ANY_APP } as const;

export const chequeApi = endpoints({
  listCheques: {
    ...MANAGING,
    method: 'GET',
    path: '/cheques',
    summary:
      'List the cheques that are not yet cleared by their date, or the cleared or bounced from the newest',
    input: pageQuery.extend({ view: z.enum(CHEQUE_VIEWS).optional() }),
    output: pageOf(listedPayment),
  },
  correctCheque: {
    ...MANAGING,
    method: 'PUT',
    path: '/cheques/:id',
    summary: 'Correct the number, bank or date of a cheque that is in hand',
    input: chequeFields.extend({ id: field.id }),
    output: payment,
  },
  clearCheques: {
    ...MANAGING,
    path: '/cheques/clear',
    summary: 'Credit customers with many cheques that the bank has cleared',
    input: z.object({ ids: manyIds }),
    output: bulkResult,
  },
  bounceCheque: {
    ...MANAGING,
    path: '/cheques/:id/bounce',
    summary: 'Say that the bank returned a cheque, even one marked cleared, and optionally charge for it',
    input: field.byId.extend({ reason: field.reason, charge: field.paise.default(0) }),
    output: payment,
  },
  waiveBounceCharge: {
    ...MANAGING,
    path: '/cheques/:id/waive-charge',
    summary: "Take back a bounced cheque's charge. What was paid of it becomes an advance",
    input: field.byId,
    output: payment,
  },
  listDepositSlips: {
    ...MANAGING,
    method: 'GET',
    path: '/deposit-slips',
    summary: 'List deposit slips, newest first',
    input: pageQuery,
    output: pageOf(depositSlip),
  },
  createDepositSlip: {
    ...MANAGING,
    path: '/deposit-slips',
    summary: 'Put cheques on a numbered deposit slip, all or none',
    input: z.object({ ids: manyIds, bankAccountId }),
    output: depositSlip,
    creates: true,
  },
  cancelDepositSlip: {
    ...MANAGING,
    path: '/deposit-slips/:id/cancel',
    summary: 'Cancel a slip that never went to the bank, so that its cheques are in hand again',
    input: field.byId,
    output: depositSlip,
  },
});

export const refuseCheque = refusals({
  cheque_not_in_hand: ({ name }: { name: string }) => ({
    status: 409,
    en: `The cheque of ${name} is no longer in hand: it has been deposited, cleared or returned.`,
    hi: `${name} का चेक अब हाथ में नहीं है: वह जमा, पास या वापस हो चुका है।`,
  }),
  cheque_out_of_date: ({ name }: { name: string }) => ({
    status: 409,
    en: `The cheque of ${name} is over three months old, so the bank will not take it. Ask for a new one.`,
    hi: `${name} का चेक तीन महीने से पुराना है, इसलिए बैंक इसे नहीं लेगा। नया चेक माँगें।`,
  }),
  slip_closed: () => ({
    status: 409,
    en: 'This slip is cancelled already, or the bank has cleared or returned a cheque on it.',
    hi: 'यह पर्ची पहले ही रद्द है, या बैंक इसका कोई चेक पास या वापस कर चुका है।',
  }),
});
