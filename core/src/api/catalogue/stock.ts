// Stock movements and shortages.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { formatQuantity, UNITS } from '../../rules/quantity.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { product } from './products.ts';
import { refusals } from '../refusals.ts';

export const MOVEMENT_KINDS = [
  'opening',
  'received',
  'count',
  'write_off',
  'reserved',
  'released',
  'returned',
] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

export const shortage = z.object({
  productId: z.string(),
  name: z.string(),
  unit: z.enum(UNITS),
  wanted: z.number(),
  available: z.number(),
});
export type Shortage = z.infer<typeof shortage>;

const movement = z.object({
  id: z.string(),
  kind: z.enum(MOVEMENT_KINDS),
  /** Negative when stock fell. */
  qty: z.number(),
  stockAfter: z.number(),
  orderId: z.string().nullable(),
  orderNumber: z.string().nullable(),
  reason: z.string().nullable(),
  createdByName: z.string().nullable(),
  at: z.string(),
});
export type StockMovement = z.infer<typeof movement>;

export const stockApi = endpoints({
  receiveGoods: {
    method: 'POST',
    path: '/goods-received',
    summary: 'Add goods that have come in to the stock of one or many products',
    access: 'products.manage',
    apps: GOODS_APPS,
    input: z.object({
      lines: z
        .array(z.object({ productId: field.id, qty: field.qty }))
        .min(1)
        .max(field.MAX_LINES),
      note: field.note,
    }),
    output: z.object({ products: z.array(product) }),
  },
  countStock: {
    method: 'POST',
    path: '/products/:id/count',
    summary: 'Set what is free to sell to a counted figure',
    access: 'products.manage',
    apps: GOODS_APPS,
    input: field.byId.extend({ stock: field.level, reason: field.reason }),
    output: product,
  },
  writeOffStock: {
    method: 'POST',
    path: '/products/:id/write-off',
    summary: 'Take damaged, expired or lost goods out of stock',
    access: 'products.manage',
    apps: GOODS_APPS,
    input: field.byId.extend({ qty: field.qty, reason: field.reason }),
    output: product,
  },
  getReservedStock: {
    method: 'GET',
    path: '/products/:id/reserved',
    summary: 'Read how much of a product is held for orders that have not left',
    access: 'products.read',
    apps: GOODS_APPS,
    input: field.byId,
    output: z.object({ qty: z.number() }),
  },
  listMovements: {
    method: 'GET',
    path: '/products/:id/movements',
    summary: "List the changes to a product's stock, newest first",
    access: 'products.read',
    apps: GOODS_APPS,
    input: pageQuery.extend({ id: field.id }),
    output: pageOf(movement),
  },
});

export const refuseStock = refusals({
  short_stock: ({ lines }: { lines: Shortage[] }) => {
    const listed = (needed: string, free: string): string =>
      lines
        .map(
          (line) =>
            `${line.name} (${formatQuantity(line.wanted)} ${needed}, ${formatQuantity(line.available)} ${free})`,
        )
        .join(', ');
    return {
      status: 409,
      en: `Not enough stock: ${listed('needed', 'in stock')}.`,
      hi: `स्टॉक कम है: ${listed('चाहिए', 'स्टॉक में')}।`,
    };
  },
  stock_too_large: ({ name }: { name: string }) => ({
    status: 400,
    en: `The stock of ${name} cannot pass 100 crore units.`,
    hi: `${name} का स्टॉक 100 करोड़ इकाई से ज़्यादा नहीं हो सकता।`,
  }),
});
