// What a field phone fetches ahead so as to work with no signal. Each call gives only what has changed.
import { z } from 'zod';
import { DISTRIBUTION, GOODS_APPS } from '../../rules/apps.ts';
import { listPrices, ownPrices } from '../selling/customer-prices.ts';
import { usualGoods } from '../selling/orders.ts';
import { schemeTerms } from '../selling/schemes.ts';
import { cashHolder } from '../billing/cash.ts';
import { customer } from '../catalogue/customers.ts';
import { deliveryDetail } from './delivery-records.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { product } from '../catalogue/products.ts';
import { unpaidBills } from '../billing/ledger.ts';
import { route, visit } from './routes.ts';
import { duty } from './tracking.ts';
import { ownVan, vanSale } from './van-sales.ts';

export const MAX_OUTLETS_ASKED = 500;

export const outlet = customer.extend({
  ...ownPrices.shape,
  ...unpaidBills.shape,
  /** Those of the pending cheques that are not yet at the bank. The phone stops counting one when it goes out of date. */
  chequesInHand: z.array(z.object({ date: z.string(), amount: z.number() })),
  /** Ordered and not yet invoiced, which counts against the credit limit along with the balance. */
  unbilled: z.number(),
  /** Without its free lines. */
  lastOrder: z
    .object({
      id: z.string(),
      createdAt: z.string(),
      total: z.number(),
      lines: z.array(z.object({ productId: z.string(), qty: z.number() })),
    })
    .nullable(),
  usual: usualGoods,
});
export type Outlet = z.infer<typeof outlet>;

/** Null when a list is as the phone holds it. Otherwise all of it, in order, less the records the phone has. */
export type ListChange<Item> = { digest: string; record?: Item }[] | null;

function listChange<Item, Row>(record: z.ZodType<Item, Row>): z.ZodType<ListChange<Item>, ListChange<Row>> {
  return z.array(z.object({ digest: z.string(), record: record.optional() })).nullable();
}

const digests = (most: number): z.ZodDefault<z.ZodArray<ReturnType<typeof field.anyText>>> =>
  z.array(field.anyText(16)).max(most).default([]);
const cursor = field.anyText(10_000).nullish();

export const syncApi = endpoints({
  syncWork: {
    method: 'POST',
    path: '/sync/work',
    summary:
      "Learn what has changed in one's own routes, outlets, visits, duty, deliveries, van and cash, and in schemes and price lists. It changes nothing",
    access: 'member',
    apps: GOODS_APPS,
    input: z.object({
      cursor,
      routes: digests(10_000),
      visits: digests(10_000),
      deliveries: digests(10_000),
      schemes: digests(5000),
      priceLists: digests(1000),
      vans: digests(10),
      vanSales: digests(3000),
    }),
    output: z.object({
      cursor: z.string(),
      routes: listChange(route),
      visits: listChange(visit),
      deliveries: listChange(deliveryDetail),
      schemes: listChange(schemeTerms),
      priceLists: listChange(listPrices),
      /** One van or none, and the sales of the trip that it is on. */
      vans: listChange(ownVan),
      vanSales: listChange(vanSale),
      duty: duty.nullable(),
      cash: cashHolder,
      /** The business's, for the QR code shown at the door. */
      upiId: z.string().nullable(),
      /** Null when every outlet is to be fetched afresh. */
      changedOutletIds: z.array(z.string()).nullable(),
    }),
  },
  syncOutlets: {
    method: 'POST',
    path: '/sync/outlets',
    summary: 'Read outlets with their dues, own prices and last order. It changes nothing',
    access: 'duty.work',
    apps: DISTRIBUTION,
    input: z.object({ customerIds: z.array(field.id).min(1).max(MAX_OUTLETS_ASKED) }),
    output: z.object({ items: z.array(outlet) }),
  },
  syncProducts: {
    method: 'GET',
    path: '/sync/products',
    summary: 'Read a page of the products changed since a cursor, or with none of all of them',
    access: 'products.read',
    apps: GOODS_APPS,
    input: z.object({ cursor }),
    output: z.object({
      items: z.array(product),
      cursor: z.string(),
      more: z.boolean(),
      /** This page starts the catalogue over, so whatever is held is to be dropped. */
      afresh: z.boolean(),
    }),
  },
});
