// A van's trip: loading it on a challan, selling from it at outlets, and settling it in the evening.
import { z } from 'zod';
import { DISTRIBUTION } from '../../rules/apps.ts';
import { MAX_CONTAINERS } from '../../rules/containers.ts';
import { DOOR_METHODS } from '../../rules/delivery-states.ts';
import { DIRECT_METHODS } from '../../rules/payment-states.ts';
import { UNITS } from '../../rules/quantity.ts';
import { CONDITIONS } from '../../rules/stock-lots.ts';
import { cashApi } from '../billing/cash.ts';
import { partsAddUpTo, paymentParts } from '../billing/payments.ts';
import { MAX_COUNTED_LINES } from '../catalogue/godowns.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';
import { quotedGrant, someLines } from '../selling/orders.ts';
import { MAX_CONTAINER_KINDS } from './containers.ts';

export const VAN_TRIP_STATUSES = ['out', 'settled'] as const;

const namedGoods = { productId: z.string(), name: z.string(), unit: z.enum(UNITS) };

/** A line as the outlet's delivery note has it. */
const soldLine = z.object({
  ...namedGoods,
  /** Set on a line at its batch's own price. */
  batchId: z.string().nullish(),
  qty: z.number(),
  unitPrice: z.number(),
  discount: z.number(),
});

export const vanSale = z.object({
  /** Also the id of its order. */
  id: z.string(),
  tripId: z.string(),
  noteNumber: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  at: z.string(),
  lines: z.array(soldLine),
  swaps: z.array(z.object({ containerId: z.string(), fulls: z.number(), empties: z.number() })),
  total: z.number(),
  /** What the same goods came to at the server's prices and schemes. */
  usualTotal: z.number(),
  collected: z.number(),
  /** How `collected` was paid. */
  parts: z.array(
    z.object({ amount: z.number(), method: z.enum(DIRECT_METHODS), cheque: z.boolean().optional() }),
  ),
  /** Null when the invoice could not be issued, which leaves the order on the accountant's list. */
  invoiceNumber: z.string().nullable(),
  /** It arrived after the van was settled. */
  late: z.boolean(),
});
export type VanSale = z.infer<typeof vanSale>;

/** What a salesperson's phone knows of the van that they are out with. */
export const ownVan = z.object({
  tripId: z.string(),
  name: z.string(),
  /** The trip's first challan, after which its delivery notes are numbered. */
  number: z.string(),
  /** A row for each batch, in the order in which they go. `price` is the batch's own, and `mrp` its or else the product's. */
  goods: z.array(
    z.object({
      productId: z.string(),
      qty: z.number(),
      batchId: z.string().nullable(),
      price: z.number().nullable(),
      mrp: z.number().nullable(),
      expiresOn: z.string().nullable(),
    }),
  ),
  containers: z.array(z.object({ containerId: z.string(), name: z.string() })),
});
export type OwnVan = z.infer<typeof ownVan>;

const listedTrip = z.object({
  id: z.string(),
  number: z.string(),
  status: z.enum(VAN_TRIP_STATUSES),
  vanId: z.string(),
  vanName: z.string(),
  salespersonId: z.string(),
  salespersonName: z.string().nullable(),
  startedAt: z.string(),
  settledAt: z.string().nullable(),
  soldFor: z.number(),
});

/** One product in one condition. `expected` is loaded − sold + returned + other. */
const tripRow = z.object({
  ...namedGoods,
  packSize: z.number().nullable(),
  condition: z.enum(CONDITIONS),
  loaded: z.number(),
  sold: z.number(),
  returned: z.number(),
  /** Transfers and counts by hand, goods that expired on board, and goods sold that the books did not have. */
  other: z.number(),
  expected: z.number(),
  counted: z.number().nullable(),
});
export type TripRow = z.infer<typeof tripRow>;

const vanTrip = listedTrip.extend({
  challans: z.array(
    z.object({
      id: z.string(),
      number: z.string(),
      at: z.string(),
      value: z.number(),
      needsEWayBill: z.boolean(),
    }),
  ),
  goods: z.array(tripRow),
  sales: z.array(vanSale),
  waitingReturns: z.array(z.object({ id: z.string(), number: z.string(), customerName: z.string() })),
  /** `expected` is all the cash that the salesperson holds, with dues collected on the way. */
  cash: z.object({ expected: z.number(), counted: z.number().nullable() }).nullable(),
  empties: z.array(
    z.object({
      containerId: z.string(),
      name: z.string(),
      expected: z.number(),
      counted: z.number().nullable(),
    }),
  ),
});
export type VanTrip = z.infer<typeof vanTrip>;

const containerCount = z.int().min(0).max(MAX_CONTAINERS);

const MANAGE = { access: 'routes.manage', apps: DISTRIBUTION } as const;
const READ = { method: 'GET', access: 'routes.read', apps: DISTRIBUTION } as const;

export const vanApi = endpoints({
  listVanTrips: {
    ...READ,
    path: '/van-trips',
    summary: "List vans' trips, newest first; a salesperson gets their own",
    input: pageQuery.extend({ status: z.enum(VAN_TRIP_STATUSES).optional() }),
    output: pageOf(listedTrip),
  },
  getVanTrip: {
    ...READ,
    path: '/van-trips/:id',
    summary: 'Read a trip: what was loaded, sold and returned, its cash and its empties',
    input: field.byId,
    output: vanTrip,
  },
  loadVan: {
    ...MANAGE,
    method: 'POST',
    path: '/van-loads',
    summary: 'Transfer goods to a van on a new challan, which starts its trip or adds to the one it is on',
    input: z.object({
      vanId: field.id,
      salespersonId: field.id,
      /** The main godown, unless named. */
      fromPlaceId: field.id.nullish(),
      vehicleNumber: field.optional(field.text(20).toUpperCase()),
      /** A trip may start with only what the last one left in the van. */
      lines: z
        .array(z.object({ productId: field.id, batchId: field.id.nullish(), qty: field.qty }))
        .max(field.MAX_LINES),
    }),
    output: z.object({ id: z.string(), number: z.string(), tripId: z.string() }),
    creates: true,
  },
  sellFromVan: {
    method: 'POST',
    path: '/van-sales',
    summary: 'Record goods handed over from a van and the money taken, and issue their invoice',
    access: 'duty.work',
    apps: DISTRIBUTION,
    input: z
      .object({
        id: field.id.optional(),
        tripId: field.id,
        customerId: field.id,
        noteNumber: field.text(30),
        /** These two are as the outlet was charged. Free goods are among the schemes, and not the lines. */
        lines: someLines(
          z.object({
            productId: field.id,
            /** For goods sold at their batch's own price. */
            batchId: field.id.nullish(),
            qty: field.qty,
            unitPrice: field.paise,
            priceIncludesTax: z.boolean().optional(),
          }),
        ),
        schemes: z.array(quotedGrant).max(field.MAX_LINES).default([]),
        swaps: z
          .array(
            z.object({ containerId: field.id, fulls: containerCount.optional(), empties: containerCount }),
          )
          .max(MAX_CONTAINER_KINDS)
          .optional(),
        collected: field.paise,
        method: z.enum(DOOR_METHODS).default('cash'),
        /** For a cheque, or money taken in more than one way. */
        parts: paymentParts,
        at: field.moment.optional(),
      })
      .check(partsAddUpTo('collected')),
    output: vanSale,
    creates: true,
  },
  settleVan: {
    ...MANAGE,
    method: 'POST',
    path: '/van-trips/:id/settle',
    summary: "End a trip: count the van's goods, cash and empties, and unload it",
    input: field.byId.extend({
      /** Each row of the trip, with what it was shown to expect. */
      goods: z
        .array(
          z.object({
            productId: field.id,
            condition: z.enum(CONDITIONS),
            expected: field.level,
            counted: field.level,
          }),
        )
        .max(MAX_COUNTED_LINES),
      /** Left out, the cash stays with the salesperson. */
      cash: cashApi.receiveCash.input.pick({ expected: true, counted: true, carry: true }).nullish(),
      empties: z
        .array(z.object({ containerId: field.id, counted: containerCount }))
        .max(MAX_CONTAINER_KINDS)
        .default([]),
      /** The main godown, unless named. */
      toPlaceId: field.id.nullish(),
      /** Leaves the saleable goods in the van for its next trip. */
      keepLoaded: z.boolean().default(false),
    }),
    output: vanTrip,
  },
});

export const vanDocumentApi = endpoints({
  printVanChallan: {
    ...READ,
    path: '/van-loads/:id/document',
    summary: "The delivery challan that travels with a van's goods",
    input: field.byId,
    output: field.download,
  },
});

export const refuseVan = refusals({
  not_a_van: () => ({ status: 400, field: 'vanId', en: 'Choose a van.', hi: 'वैन चुनें।' }),
  not_a_godown: () => ({ status: 400, en: 'Choose a godown.', hi: 'गोदाम चुनें।' }),
  nothing_to_load: () => ({
    status: 400,
    en: 'Give a quantity for at least one product.',
    hi: 'कम से कम एक प्रोडक्ट की मात्रा लिखें।',
  }),
  van_is_out: ({ van, person }: { van: string; person: string }) => ({
    status: 409,
    en: `${person} is still out with ${van}. Settle that trip first.`,
    hi: `${van} अभी ${person} के पास है। पहले उस फेरे का हिसाब करें।`,
  }),
  van_settled: () => ({
    status: 409,
    en: 'This trip has already been settled.',
    hi: 'इस फेरे का हिसाब हो चुका है।',
  }),
  van_returns_wait: ({ numbers }: { numbers: string[] }) => ({
    status: 409,
    en: `Approve or reject this trip's returns first: ${numbers.join(', ')}.`,
    hi: `पहले इस फेरे की वापसी मंज़ूर या नामंज़ूर करें: ${numbers.join(', ')}।`,
  }),
});
