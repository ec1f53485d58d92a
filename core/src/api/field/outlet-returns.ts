// Goods that an outlet hands back to a salesperson or a driver, and the manager's decision on them.
import { z } from 'zod';
import { DISTRIBUTION } from '../../rules/apps.ts';
import { OUTLET_RETURN_STATUSES } from '../../rules/outlet-returns.ts';
import { UNITS } from '../../rules/quantity.ts';
import { CONDITIONS } from '../../rules/stock-lots.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';
import { someLines } from '../selling/orders.ts';

export const MAX_RETURN_LINES = 100;

const namedGoods = { name: z.string(), unit: z.enum(UNITS), packSize: z.number().nullable() };

const returnLine = z.object({
  position: z.number(),
  productId: z.string(),
  ...namedGoods,
  reportedQty: z.number(),
  reportedCondition: z.enum(CONDITIONS),
  /** These two are as reported until the manager approves, and then as accepted. */
  qty: z.number(),
  condition: z.enum(CONDITIONS),
  /** The part of `qty` that no sale to this outlet accounts for. It earns no credit. */
  unmatchedQty: z.number(),
  /** What the rest was sold for, before tax. While the return waits, both are as they would be today. */
  value: z.number(),
});
export type OutletReturnLine = z.infer<typeof returnLine>;

/** A sale that goods are set against. An order that has no invoice yet gets no credit note: it is billed for less. */
const returnCredit = z.object({
  saleNumber: z.string(),
  invoiced: z.boolean(),
  creditNoteId: z.string().nullable(),
  creditNoteNumber: z.string().nullable(),
  total: z.number().nullable(),
});
export type ReturnCredit = z.infer<typeof returnCredit>;

const listedReturn = z.object({
  id: z.string(),
  number: z.string(),
  status: z.enum(OUTLET_RETURN_STATUSES),
  customerId: z.string(),
  customerName: z.string(),
  createdByName: z.string().nullable(),
  at: z.string(),
  productNames: z.array(z.string()),
});

const outletReturn = listedReturn.extend({
  note: z.string().nullable(),
  /** Where the goods went or, while it waits, where they would go. */
  placeId: z.string().nullable(),
  placeName: z.string().nullable(),
  rejectReason: z.string().nullable(),
  decidedAt: z.string().nullable(),
  lines: z.array(returnLine),
  credits: z.array(returnCredit),
});
export type OutletReturn = z.infer<typeof outletReturn>;

const returnableProduct = z.object({ id: z.string(), ...namedGoods });
export type ReturnableProduct = z.infer<typeof returnableProduct>;

const RECORDING = { access: 'returns.record', apps: DISTRIBUTION } as const;
const DECIDING = {
  method: 'POST',
  access: 'orders.manage',
  apps: DISTRIBUTION,
  output: outletReturn,
} as const;

export const outletReturnApi = endpoints({
  listOutletReturns: {
    ...RECORDING,
    method: 'GET',
    path: '/outlet-returns',
    summary: 'List returns from outlets, newest first; field staff get their own',
    input: pageQuery.extend({
      status: z.enum(OUTLET_RETURN_STATUSES).optional(),
      customerId: field.id.optional(),
    }),
    output: pageOf(listedReturn),
  },
  getOutletReturn: {
    ...RECORDING,
    method: 'GET',
    path: '/outlet-returns/:id',
    summary: 'Read a return from an outlet, with the sales that it is set against',
    input: field.byId,
    output: outletReturn,
  },
  listReturnableProducts: {
    ...RECORDING,
    method: 'GET',
    path: '/returnable-products',
    summary: "List the names of the products that one's own stops have ordered in the last two years",
    input: field.nothing,
    output: pageOf(returnableProduct),
  },
  recordOutletReturn: {
    ...RECORDING,
    method: 'POST',
    path: '/outlet-returns',
    summary: 'Record goods that an outlet has handed back; a driver does so only at their own stop',
    input: z.object({
      id: field.id.optional(),
      customerId: field.id,
      lines: someLines(
        z.object({ productId: field.id, qty: field.qty, condition: z.enum(CONDITIONS) }),
        MAX_RETURN_LINES,
      ),
      note: field.note,
      at: field.moment.optional(),
    }),
    output: listedReturn,
    creates: true,
  },
  approveOutletReturn: {
    ...DECIDING,
    path: '/outlet-returns/:id/approve',
    summary: 'Take the goods into stock, and credit the bills that sold them',
    input: field.byId.extend({
      /** Left out, it is the van that carries them or else the main godown. */
      placeId: field.id.nullish(),
      /** Lines that are not named are accepted as reported. */
      lines: z
        .array(z.object({ position: z.int().min(0), qty: field.level, condition: z.enum(CONDITIONS) }))
        .max(MAX_RETURN_LINES)
        .default([]),
    }),
  },
  rejectOutletReturn: {
    ...DECIDING,
    path: '/outlet-returns/:id/reject',
    summary: 'Turn a return down, which changes neither stock nor dues',
    input: field.byId.extend({ reason: field.reason }),
  },
});

export const refuseOutletReturn = refusals({
  outlet_return_decided: ({ number }: { number: string }) => ({
    status: 409,
    en: `${number} has already been decided.`,
    hi: `${number} पर फ़ैसला हो चुका है।`,
  }),
  more_than_reported: ({ name }: { name: string }) => ({
    status: 400,
    en: `That is more ${name} than was recorded. Record another return for the rest.`,
    hi: `${name} दर्ज मात्रा से ज़्यादा है। बाकी के लिए दूसरी वापसी दर्ज करें।`,
  }),
  no_goods_accepted: () => ({
    status: 400,
    en: 'Accept some of the goods, or reject the return.',
    hi: 'कुछ माल स्वीकार करें, या वापसी नामंज़ूर करें।',
  }),
});
