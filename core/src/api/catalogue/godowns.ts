// Godowns and vans, what lies in them, and the counts and transfers that change it.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { UNITS } from '../../rules/quantity.ts';
import { CONDITIONS, PLACE_KINDS } from '../../rules/stock-lots.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { seenVersion, versioned } from '../versions.ts';
import { product } from './products.ts';
import { batchDetails, someGoods } from './stock.ts';

export const MAX_COUNTED_LINES = 2000;

export const place = versioned(
  z.object({
    id: z.string(),
    name: z.string(),
    kind: z.enum(PLACE_KINDS),
    /** Where goods go when no place is named. It has the id of the business. */
    main: z.boolean(),
    archived: z.boolean(),
  }),
  ({ name, archived }) => [name, archived],
);
export type Place = z.infer<typeof place>;

/** How much of a product lies in one place, batch and condition. */
const level = z.object({
  placeId: z.string(),
  placeName: z.string(),
  batchId: z.string().nullable(),
  batchNumber: z.string().nullable(),
  mrp: z.number().nullable(),
  expiresOn: z.string().nullable(),
  price: z.number().nullable(),
  condition: z.enum(CONDITIONS),
  onHand: z.number(),
  /** The part of `onHand` that is held for orders. */
  reserved: z.number(),
});
export type StockLevel = z.infer<typeof level>;

const stockedProduct = z.object({
  id: z.string(),
  name: z.string(),
  sku: z.string(),
  unit: z.enum(UNITS),
  packSize: z.number().nullable(),
  /** The earliest expiry first. */
  levels: z.array(level),
});
export type StockedProduct = z.infer<typeof stockedProduct>;

export const pickedLot = z.object({
  productId: z.string(),
  name: z.string(),
  unit: z.enum(UNITS),
  placeName: z.string(),
  batchNumber: z.string().nullable(),
  qty: z.number(),
});
export type PickedLot = z.infer<typeof pickedLot>;

export const STOCK_FILTERS = ['on_hand', 'unsaleable', 'all'] as const;

const countedLot = z.object({
  productId: field.id,
  batchId: field.id.nullish(),
  /** For goods found in a batch that the books may not know. */
  batch: batchDetails.nullish(),
  condition: z.enum(CONDITIONS).optional(),
  /** All that is on the shelf, whether or not an order holds it. */
  counted: field.level,
  /** What was shown as on hand. The count is refused if goods have come or gone since. */
  expected: field.level.optional(),
});

export const SOME_LINES = { en: 'Give at least one quantity.', hi: 'कम से कम एक मात्रा लिखें।' };
export const ANOTHER_PLACE = { en: 'Choose another place.', hi: 'दूसरी जगह चुनें।' };

const READ = { method: 'GET', access: 'products.read', apps: GOODS_APPS } as const;
const MANAGE = { access: 'products.manage', apps: GOODS_APPS } as const;

export const godownApi = endpoints({
  listPlaces: {
    ...READ,
    path: '/places',
    summary: 'List all godowns and vans, the main godown first',
    input: field.nothing,
    output: pageOf(place),
  },
  createPlace: {
    ...MANAGE,
    method: 'POST',
    path: '/places',
    summary: 'Add a godown or a van',
    input: z.object({ name: field.name, kind: z.enum(PLACE_KINDS) }),
    output: place,
    creates: true,
  },
  updatePlace: {
    ...MANAGE,
    method: 'PATCH',
    path: '/places/:id',
    summary: 'Rename a place, or close an empty one',
    input: field.byId.extend({
      name: field.name.optional(),
      archived: z.boolean().optional(),
      ...seenVersion,
    }),
    output: place,
  },
  listStock: {
    ...READ,
    path: '/stock',
    summary: 'List products with what is on hand and reserved, by place, batch and condition',
    input: pageQuery.extend({ placeId: field.id.optional(), show: z.enum(STOCK_FILTERS).default('on_hand') }),
    output: pageOf(stockedProduct),
  },
  getProductStock: {
    ...READ,
    path: '/products/:id/stock',
    summary: 'Read what is on hand and reserved of one product, by place, batch and condition',
    input: field.byId,
    output: stockedProduct,
  },
  listGoodsToPick: {
    ...READ,
    access: 'orders.manage',
    path: '/orders/:id/goods',
    summary: "List the places and batches that an order's goods come from",
    input: field.byId,
    output: pageOf(pickedLot),
  },
  saveCount: {
    ...MANAGE,
    method: 'POST',
    path: '/stock-counts',
    summary:
      'Set what is on hand in one place to what was counted; goods that are not named stay as they are',
    input: z.object({
      placeId: field.id.nullish(),
      reason: field.reason,
      lines: z
        .array(countedLot)
        .max(MAX_COUNTED_LINES)
        .refine((lines) => lines.length > 0, problem(SOME_LINES)),
    }),
    output: z.object({ products: z.array(product) }),
  },
  transferStock: {
    ...MANAGE,
    method: 'POST',
    path: '/stock-transfers',
    summary: 'Move goods that no order holds from one place to another',
    input: z
      .object({
        fromPlaceId: field.id,
        toPlaceId: field.id,
        note: field.note,
        lines: z
          .array(z.object({ productId: field.id, ...someGoods }).omit({ placeId: true }))
          .max(field.MAX_LINES)
          .refine((lines) => lines.length > 0, problem(SOME_LINES)),
      })
      .refine(({ fromPlaceId, toPlaceId }) => fromPlaceId !== toPlaceId, problem(ANOTHER_PLACE, 'toPlaceId')),
    output: z.object({ products: z.array(product) }),
  },
  setAsideStock: {
    ...MANAGE,
    method: 'POST',
    path: '/products/:id/set-aside',
    summary: 'Mark goods as damaged or expired, or as saleable again; they stay on hand',
    input: field.byId.extend({ ...someGoods, to: z.enum(CONDITIONS), reason: field.reason }),
    output: product,
  },
});

export const refusePlace = refusals({
  place_name_taken: ({ name }: { name: string }) => ({
    status: 409,
    en: `There is already a place called ${name}.`,
    hi: `${name} नाम की जगह पहले से है।`,
  }),
  place_has_stock: ({ name }: { name: string }) => ({
    status: 409,
    en: `${name} still has goods in it. Transfer them first.`,
    hi: `${name} में अभी माल है। पहले उसे दूसरी जगह भेजें।`,
  }),
  main_godown_stays: () => ({
    status: 409,
    en: 'The main godown cannot be closed.',
    hi: 'मुख्य गोदाम बंद नहीं हो सकता।',
  }),
});
