// What lowers a supplier's dues without money: goods sent back, and their credit notes.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { formatQuantity } from '../../rules/quantity.ts';
import { CONDITIONS } from '../../rules/stock-lots.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf } from '../paging.ts';
import { refusals } from '../refusals.ts';
import {
  batchAsPrinted,
  goodsLine,
  printed,
  supplierNumber,
  taxAmounts,
  taxDocument,
} from './purchase-bills.ts';
import { documentsQuery, withReason } from './suppliers.ts';

const listedNote = taxDocument.extend({
  kind: z.enum(['return', 'credit_note']),
  billId: z.string().nullable(),
  billNumber: z.string().nullable(),
  claimId: z.string().nullable(),
  /** The business's own, which only a return has. */
  number: z.string().nullable(),
  /** On the supplier's credit note. A return gets it when that note comes. */
  supplierNumber: z.string().nullable(),
});
export type ListedNote = z.infer<typeof listedNote>;

const supplierNote = listedNote.extend({
  filed: z.boolean(),
  lines: z.array(
    goodsLine.omit({ packSize: true }).extend({
      hsn: z.string(),
      batch: batchAsPrinted,
      condition: z.enum(CONDITIONS),
      gstRate: z.number(),
      ...taxAmounts,
    }),
  ),
});
export type SupplierNote = z.infer<typeof supplierNote>;

export const supplierNoteApi = endpoints({
  listSupplierNotes: {
    method: 'GET',
    path: '/supplier-notes',
    summary: "List purchase returns and suppliers' credit notes, the last entered first",
    access: 'costs.read',
    apps: GOODS_APPS,
    input: documentsQuery.extend({ billId: field.id.optional(), awaitingNote: field.flag.default(false) }),
    output: pageOf(listedNote),
  },
  createPurchaseReturn: {
    method: 'POST',
    path: '/purchase-returns',
    summary: "Send goods back to their supplier, at the bill's own cost",
    access: 'purchases.manage',
    apps: GOODS_APPS,
    input: z.object({
      purchaseBillId: field.id,
      lines: z
        .array(
          z.object({
            productId: field.id,
            qty: field.qty,
            /** The bill's line, where the product is on several. */
            position: z.int().min(0).optional(),
          }),
        )
        .min(1)
        .max(field.MAX_LINES),
      /** Which goods go back. Saleable ones, unless named or their batch has expired. */
      condition: z.enum(CONDITIONS).optional(),
      note: field.note,
    }),
    output: supplierNote,
    creates: true,
  },
  createSupplierCreditNote: {
    method: 'POST',
    path: '/supplier-credit-notes',
    summary: "Enter a supplier's credit note for a discount, a scheme or a claim. It moves no goods",
    access: 'purchases.manage',
    apps: GOODS_APPS,
    input: z.object({
      supplierId: field.id,
      number: supplierNumber,
      date: field.day,
      /** Before tax. */
      amount: field.positivePaise,
      /** 0 for a note without GST, which leaves input credit whole. */
      gstRate: field.gstRate.default(0),
      printed,
      purchaseBillId: field.id.nullish(),
      /** The claim that it settles, wholly or in part. */
      claimId: field.id.nullish(),
      note: field.note,
    }),
    output: supplierNote,
    creates: true,
  },
  getSupplierNote: {
    method: 'GET',
    path: '/supplier-notes/:id',
    summary: "Read a purchase return or a supplier's credit note",
    access: 'costs.read',
    apps: GOODS_APPS,
    input: field.byId,
    output: supplierNote,
  },
  numberPurchaseReturn: {
    method: 'PUT',
    path: '/supplier-notes/:id/number',
    summary: "Record the number of the supplier's credit note for a return",
    access: 'purchases.manage',
    apps: GOODS_APPS,
    input: field.byId.extend({ number: supplierNumber }),
    output: supplierNote,
  },
  cancelSupplierNote: {
    method: 'POST',
    path: '/supplier-notes/:id/cancel',
    summary: 'Cancel a return or a credit note, until its month is filed. Returned goods are in stock again',
    access: 'purchases.manage',
    apps: GOODS_APPS,
    input: withReason,
    output: supplierNote,
  },
});

export const refuseSupplierNote = refusals({
  more_than_bought: ({ name, left }: { name: string; left: number }) => ({
    status: 409,
    en: `Only ${formatQuantity(left)} of ${name} on this bill can be returned.`,
    hi: `इस बिल से ${name} सिर्फ़ ${formatQuantity(left)} लौटाया जा सकता है।`,
  }),
  supplier_charges_no_gst: ({ name }: { name: string }) => ({
    status: 400,
    field: 'gstRate',
    en: `${name} charges no GST, so their credit note has none.`,
    hi: `${name} GST नहीं लगाते, इसलिए उनके क्रेडिट नोट में GST नहीं होता।`,
  }),
});
