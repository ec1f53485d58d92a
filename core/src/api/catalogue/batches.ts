// Batches: what expires when, and correcting one. A batch is made by receiving or counting goods of it.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { UNITS } from '../../rules/quantity.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';
import { batchDetails } from './stock.ts';

export const batch = versioned(
  z.object({
    id: z.string(),
    productId: z.string(),
    name: z.string(),
    unit: z.enum(UNITS),
    number: z.string(),
    mrp: z.number().nullable(),
    expiresOn: z.string().nullable(),
    price: z.number().nullable(),
    /** In all places and conditions. */
    onHand: z.number(),
  }),
  fieldsOf(batchDetails),
);
export type Batch = z.infer<typeof batch>;

export const batchApi = endpoints({
  listBatches: {
    method: 'GET',
    path: '/batches',
    summary: 'List the batches that have goods on hand, the earliest expiry first',
    access: 'products.read',
    apps: GOODS_APPS,
    input: pageQuery.extend({ expiring: field.flag.optional() }),
    output: pageOf(batch),
  },
  getBatch: {
    method: 'GET',
    path: '/batches/:id',
    summary: 'Read a batch',
    access: 'products.read',
    apps: GOODS_APPS,
    input: field.byId,
    output: batch,
  },
  updateBatch: {
    method: 'PATCH',
    path: '/batches/:id',
    summary: "Correct a batch's number, MRP, expiry or selling price",
    access: 'products.manage',
    apps: GOODS_APPS,
    input: batchDetails.partial().extend({ id: field.id, ...seenVersion }),
    output: batch,
  },
});

export const refuseBatch = refusals({
  batch_number_taken: ({ number }: { number: string }) => ({
    status: 409,
    en: `This product already has a batch ${number}.`,
    hi: `इस प्रोडक्ट का बैच ${number} पहले से है।`,
  }),
  batch_expired: ({ number }: { number: string }) => ({
    status: 409,
    en: `Batch ${number} is past its expiry. If that date is wrong, correct the batch.`,
    hi: `बैच ${number} एक्सपायर हो चुका है। तारीख गलत हो तो बैच सुधारें।`,
  }),
});
