// Stock movements and shortages.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { formatRupees } from '../../rules/money.ts';
import { formatQuantity, UNITS } from '../../rules/quantity.ts';
import { CONDITIONS } from '../../rules/stock-lots.ts';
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
  'sent',
  'brought_back',
  'exchanged',
  'transfer',
  'set_aside',
  'sent_back',
  'receipt_undone',
] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

/** What a movement can come from. */
export const SOURCE_KINDS = [
  'opening',
  'order',
  'invoice',
  'credit_note',
  'return',
  'goods_receipt',
  'purchase_bill',
  'purchase_return',
  'count',
  'write_off',
  'transfer',
  'damage',
  'expiry',
] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

/** A batch is known by its number, whatever its case. `price` is its own selling price, where that differs. */
export const batchDetails = z.object({
  number: field.text(40).overwrite((number) => number.replace(/\s+/g, ' ').toUpperCase()),
  mrp: field.positivePaise.nullish(),
  expiresOn: field.day.nullish(),
  price: field.paise.nullish(),
});
export type BatchDetails = z.infer<typeof batchDetails>;

export const shortage = z.object({
  productId: z.string(),
  name: z.string(),
  unit: z.enum(UNITS),
  wanted: z.number(),
  available: z.number(),
  /** Set when more is in stock with this MRP, which the line's price is above. */
  mrp: z.number().optional(),
});
export type Shortage = z.infer<typeof shortage>;

const movement = z.object({
  id: z.string(),
  kind: z.enum(MOVEMENT_KINDS),
  /** The change in what is free to sell. It is 0 when held goods leave. */
  qty: z.number(),
  stockAfter: z.number(),
  onHandChange: z.number(),
  reservedChange: z.number(),
  placeId: z.string(),
  placeName: z.string(),
  batchId: z.string().nullable(),
  batchNumber: z.string().nullable(),
  condition: z.enum(CONDITIONS),
  sourceKind: z.enum(SOURCE_KINDS),
  /** Null, like its number, for a document that the reader may not know of. */
  sourceId: z.string().nullable(),
  sourceNumber: z.string().nullable(),
  day: z.string(),
  orderId: z.string().nullable(),
  orderNumber: z.string().nullable(),
  reason: z.string().nullable(),
  createdByName: z.string().nullable(),
  at: z.string(),
});
export type StockMovement = z.infer<typeof movement>;

/** The changes that people make to stock with no document of their own. */
export const ENTRY_KINDS = ['count', 'transfer', 'write_off'] as const satisfies MovementKind[];

/** Saleable goods in any godown, earliest expiry first, unless the place, batch or condition is named. */
export const someGoods = {
  qty: field.qty,
  placeId: field.id.nullish(),
  batchId: field.id.nullish(),
  condition: z.enum(CONDITIONS).optional(),
};

export const stockApi = endpoints({
  receiveGoods: {
    method: 'POST',
    path: '/goods-received',
    summary: 'Add goods that have come in to the stock of one or many products',
    access: 'products.manage',
    apps: GOODS_APPS,
    input: z.object({
      placeId: field.id.nullish(),
      lines: z
        .array(z.object({ productId: field.id, qty: field.qty, batch: batchDetails.nullish() }))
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
    input: field.byId.extend({ ...someGoods, reason: field.reason }),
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
  listStockEntries: {
    method: 'GET',
    path: '/stock-entries',
    summary: 'List the movements of transfers, counts or write-offs over all products, newest first',
    access: 'goods.receive',
    apps: GOODS_APPS,
    input: pageQuery.extend({ kind: z.enum(ENTRY_KINDS) }),
    output: pageOf(movement.extend({ productId: z.string(), productName: z.string() })),
  },
});

export const refuseStock = refusals({
  short_stock: ({ lines }: { lines: Shortage[] }) => {
    const listed = (needed: string, free: string, rest: string): string =>
      lines
        .map(({ name, wanted, available, mrp }) => {
          const barred = mrp ? `; ${rest} ${formatRupees(mrp)}` : '';
          return `${name} (${formatQuantity(wanted)} ${needed}, ${formatQuantity(available)} ${free}${barred})`;
        })
        .join(', ');
    return {
      status: 409,
      en: `Not enough stock: ${listed('needed', 'in stock', 'more cannot be sold above its MRP of')}.`,
      hi: `स्टॉक कम है: ${listed('चाहिए', 'स्टॉक में', 'बाकी माल MRP से ऊपर नहीं बिक सकता, MRP')}।`,
    };
  },
  place_closed: ({ name }: { name: string }) => ({
    status: 409,
    en: `${name} is closed. Choose another place, or reopen it.`,
    hi: `${name} बंद है। दूसरी जगह चुनें या इसे फिर खोलें।`,
  }),
  batch_differs: ({ name, number }: { name: string; number: string }) => ({
    status: 409,
    en: `Batch ${number} of ${name} already has another MRP or expiry. Check them, or correct the batch on the product's page.`,
    hi: `${name} के बैच ${number} की MRP या एक्सपायरी पहले से अलग है। उन्हें जाँचें, या प्रोडक्ट के पेज पर बैच सुधारें।`,
  }),
  held_goods_expired: ({ name }: { name: string }) => ({
    status: 409,
    en: `The ${name} held for this order has expired, and there is too little fresh stock. Receive more, or cancel the order.`,
    hi: `इस ऑर्डर के लिए रखा ${name} एक्सपायर हो गया है और ताज़ा स्टॉक कम है। नया माल दर्ज करें या ऑर्डर रद्द करें।`,
  }),
  counted_below_held: ({ name, held }: { name: string; held: number }) => ({
    status: 409,
    en: `Orders hold ${formatQuantity(held)} of ${name}, which is more than was counted. Count packed goods and those back from deliveries too, or first cancel an order.`,
    hi: `ऑर्डरों के लिए ${formatQuantity(held)} ${name} रखा है, जो गिनती से ज़्यादा है। पैक किया और डिलीवरी से लौटा माल भी गिनें, या पहले कोई ऑर्डर रद्द करें।`,
  }),
  moved_since_counted: ({ names }: { names: string[] }) => ({
    status: 409,
    en: `Goods have come in or gone out since they were counted: ${names.join(', ')}. Check those figures and save again.`,
    hi: `गिनती के बाद यह माल आया या गया है: ${names.join(', ')}। इनकी गिनती जाँचकर फिर सेव करें।`,
  }),
  stock_too_large: ({ name }: { name: string }) => ({
    status: 400,
    en: `The stock of ${name} cannot pass 100 crore units.`,
    hi: `${name} का स्टॉक 100 करोड़ इकाई से ज़्यादा नहीं हो सकता।`,
  }),
});
