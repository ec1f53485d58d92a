// Printing many documents at once, and the logo and signature that documents bear.
import { z } from 'zod';
import { ANY_APP, GOODS_APPS } from '../../rules/apps.ts';
import { manyIds, MAX_AT_ONCE } from '../bulk.ts';
import { endpoints } from '../endpoint.ts';
import { deliveryApi } from '../field/deliveries.ts';
import * as field from '../fields.ts';
import { refusals } from '../refusals.ts';
import { MAX_PICTURE_BYTES } from '../store/store.ts';
import { onPaper } from './documents.ts';

export const MAX_LINES_AT_ONCE = 20_000;

export const printRunApi = endpoints({
  printInvoices: {
    method: 'POST',
    path: '/invoices/documents',
    summary: "The live invoices that match every filter given, in one file and in the van's order",
    access: 'invoices.manage',
    apps: ANY_APP,
    input: z.object({
      ids: manyIds.optional(),
      orderIds: manyIds.optional(),
      issuedOn: field.day.optional(),
      /** The day of a load sheet. */
      loadedOn: field.day.optional(),
      /** Whose load sheet: today's, unless `loadedOn` is given. */
      assignedTo: field.id.optional(),
      ...onPaper,
    }),
    output: field.download,
    heavy: true,
  },
  printPackingSlips: {
    method: 'POST',
    path: '/orders/packing-slips',
    summary: 'The packing slips of many orders in one file, without drafts and cancelled ones',
    access: 'orders.manage',
    apps: GOODS_APPS,
    input: z.object({ orderIds: manyIds, ...onPaper }),
    output: field.download,
    heavy: true,
  },
  printLoadSheet: {
    method: 'GET',
    path: '/deliveries/load-sheet/document',
    summary: "A day's load sheet to print",
    access: 'deliveries.work',
    apps: GOODS_APPS,
    input: deliveryApi.getLoadSheet.input,
    output: field.download,
  },
});

export const LETTERHEAD_PICTURES = ['logo', 'signature'] as const;
const picture = z.object({ kind: z.enum(LETTERHEAD_PICTURES) });

/** Each is a `data:` address. */
const letterhead = z.object({ logo: z.string().nullable(), signature: z.string().nullable() });
export type Letterhead = z.infer<typeof letterhead>;

const LETTERHEAD = { access: 'business.manage', apps: ANY_APP, output: letterhead } as const;

export const letterheadApi = endpoints({
  getLetterhead: {
    ...LETTERHEAD,
    method: 'GET',
    path: '/letterhead',
    summary: 'Read the logo and signature that documents bear',
    input: field.nothing,
  },
  setLetterheadPicture: {
    ...LETTERHEAD,
    method: 'PUT',
    path: '/letterhead/:kind',
    summary: 'Upload the logo or the signature, as JPEG, PNG or WebP',
    input: picture.extend({ file: field.file }),
    uploadBytes: MAX_PICTURE_BYTES,
    heavy: true,
  },
  removeLetterheadPicture: {
    ...LETTERHEAD,
    method: 'DELETE',
    path: '/letterhead/:kind',
    summary: 'Remove the logo or the signature',
    input: picture,
  },
});

export const refusePrinting = refusals({
  nothing_to_print: () => ({
    status: 404,
    en: 'There is nothing to print yet. Issue the invoices, or confirm the orders, first.',
    hi: 'अभी प्रिंट करने को कुछ नहीं है। पहले इनवॉइस जारी करें या ऑर्डर कन्फ़र्म करें।',
  }),
  too_much_to_print: () => ({
    status: 413,
    en: `Print at most ${MAX_AT_ONCE} documents, or ${MAX_LINES_AT_ONCE} lines, at once. Try one van at a time.`,
    hi: `एक बार में ज़्यादा से ज़्यादा ${MAX_AT_ONCE} दस्तावेज़ या ${MAX_LINES_AT_ONCE} लाइनें प्रिंट करें। एक-एक गाड़ी का प्रिंट लें।`,
  }),
});
