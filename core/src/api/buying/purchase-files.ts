// The lines of a supplier's bill, read from a spreadsheet for the form to show.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { choicesAsJson } from '../import-choices.ts';
import { fileLayout } from '../import-preview.ts';
import { batchAsPrinted, goodsLine } from './purchase-bills.ts';

export const MAX_BILL_FILE_MEGABYTES = 2;

const billFile = z.object({
  lines: z.array(
    goodsLine.extend({
      freeQty: z.number(),
      unitPrice: z.number(),
      pricedPer: z.number(),
      priceIncludesTax: z.boolean(),
      discountPercent: z.number(),
      discount: z.number(),
      gstRate: z.number(),
      batch: batchAsPrinted.optional(),
    }),
  ),
  /** While there is any, there are no lines. `row` is the spreadsheet's own number. */
  errors: z.array(z.object({ row: z.number(), message: z.string() })),
  errorCount: z.number(),
  /** Each of the file's headings, and what it was taken for. */
  columns: z.array(z.object({ heading: z.string(), readAs: z.string().nullable() })),
  layout: fileLayout,
});
export type BillFile = z.infer<typeof billFile>;

export const purchaseFileApi = endpoints({
  readPurchaseLines: {
    method: 'POST',
    path: '/imports/purchase-lines',
    summary: "Read the lines of a supplier's bill from a CSV or XLSX file. Nothing is saved",
    access: 'purchases.manage',
    apps: GOODS_APPS,
    input: z.object({ file: field.file, choices: choicesAsJson.optional() }),
    output: billFile,
    uploadBytes: MAX_BILL_FILE_MEGABYTES * 1024 * 1024,
    heavy: true,
  },
});
