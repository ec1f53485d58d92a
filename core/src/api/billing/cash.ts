// The cash that each person has collected, and its hand-over to the office.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { formatRupees } from '../../rules/money.ts';
import { ROLES } from '../../rules/roles.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';

export const cashHolder = z.object({
  /** The member's user id. */
  id: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  /** Collections not yet handed over, and `carried`. */
  held: z.number(),
  /** Left over from hand-overs, as since corrected. Negative when more was counted than expected. */
  carried: z.number(),
  lastHandoverAt: z.string().nullable(),
});
export type CashHolder = z.infer<typeof cashHolder>;

const handover = z.object({
  id: z.string(),
  expected: z.number(),
  counted: z.number(),
  carried: z.number(),
  /** What `expected` has changed by since, because payments counted in it were reversed or entered again. */
  corrected: z.number(),
  note: z.string().nullable(),
  receivedByName: z.string().nullable(),
  at: z.string(),
});
export type Handover = z.infer<typeof handover>;

const officeCash = z.object({
  total: z.number(),
  payments: z.number(),
  handedOver: z.number(),
  /** Container deposits taken, less those returned. */
  deposits: z.number(),
  refunded: z.number(),
});
export type OfficeCash = z.infer<typeof officeCash>;

export const cashApi = endpoints({
  getOfficeCash: {
    method: 'GET',
    path: '/cash/office',
    summary: "Add up today's cash in the office: payments, hand-overs and deposits, less refunds",
    access: 'payments.manage',
    apps: GOODS_APPS,
    input: field.nothing,
    output: officeCash,
  },
  listCashHolders: {
    method: 'GET',
    path: '/cash',
    summary: 'List field staff, store managers and anyone else who holds cash, with what each holds',
    access: 'cash.receive',
    apps: GOODS_APPS,
    input: pageQuery,
    output: pageOf(cashHolder),
  },
  getCashHolder: {
    method: 'GET',
    path: '/cash/:id',
    summary: 'Read the cash that a member holds, by user id; field staff read only their own',
    access: 'member',
    apps: GOODS_APPS,
    input: field.byId,
    output: cashHolder,
  },
  listCollections: {
    method: 'GET',
    path: '/cash/:id/collections',
    summary: "List a member's cash payments and deposits that are not yet handed over",
    access: 'member',
    apps: GOODS_APPS,
    input: pageQuery.extend(field.byId.shape),
    output: pageOf(
      z.object({
        id: z.string(),
        customerName: z.string().nullable(),
        deposit: z.boolean(),
        amount: z.number(),
        at: z.string(),
      }),
    ),
  },
  listHandovers: {
    method: 'GET',
    path: '/cash/:id/handovers',
    summary: "List a member's hand-overs, newest first",
    access: 'member',
    apps: GOODS_APPS,
    input: pageQuery.extend(field.byId.shape),
    output: pageOf(handover),
  },
  receiveCash: {
    method: 'POST',
    path: '/cash/:id/handovers',
    summary: "Take a member's cash, recording what was counted against what was expected",
    access: 'cash.receive',
    apps: GOODS_APPS,
    input: field.byId.extend({
      /** The figure that the receiver was shown. */
      expected: field.signedPaise,
      counted: field.paise,
      /** False settles a difference instead of leaving it with the member. */
      carry: z.boolean().default(true),
      note: field.note,
    }),
    output: handover,
    creates: true,
  },
});

export const refuseCash = refusals({
  cash_changed: ({ held }: { held: number }) => ({
    status: 409,
    en: `The cash expected has changed to ${formatRupees(held)}. Check the count and save again.`,
    hi: `हिसाब की रकम बदलकर ${formatRupees(held)} हो गई है। गिनती जाँचकर फिर सेव करें।`,
  }),
  own_cash: () => ({
    status: 403,
    en: 'Someone else must count your cash. Ask the Owner or the accountant.',
    hi: 'आपका नकद कोई और गिनेगा। मालिक या अकाउंटेंट से कहें।',
  }),
});
