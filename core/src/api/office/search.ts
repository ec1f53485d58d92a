// One search of customers, suppliers, products and documents.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';

export const FOUND_KINDS = [
  'customer',
  'supplier',
  'product',
  'invoice',
  'debit_note',
  'order',
  'credit_note',
  'payment',
  'purchase_bill',
  'purchase_order',
  'goods_receipt',
  'supplier_note',
  'claim',
  'expense',
  'outlet_return',
  'shipment',
] as const;
export type FoundKind = (typeof FOUND_KINDS)[number];

const foundRecord = z.object({
  kind: z.enum(FOUND_KINDS),
  /** A shipment's is its order's. */
  id: z.string(),
  /** A name, or a document's number. */
  title: z.string(),
  /** A phone number, a SKU, or whom a document is with. */
  detail: z.string().nullable(),
  day: z.string().nullable(),
  /** A document's total, or a product's price. */
  amount: z.number().nullable(),
  /** A cancelled document, or an archived customer or supplier. */
  closed: z.boolean(),
});
export type FoundRecord = z.infer<typeof foundRecord>;

export const searchApi = endpoints({
  searchEverything: {
    method: 'GET',
    path: '/search',
    summary:
      'Find parties and products by name or code, and documents by number, among those that the member may open',
    access: 'customers.read',
    apps: ANY_APP,
    input: z.object({ q: field.text(200) }),
    output: z.object({ items: z.array(foundRecord) }),
  },
});
