// Bringing lists in from a spreadsheet, and taking every record out.
import { z } from 'zod';
import { ANY_APP, GOODS_APPS } from '../../rules/apps.ts';
import { groupDigits } from '../../rules/money.ts';
import { customer } from '../catalogue/customers.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { choicesAsJson } from '../import-choices.ts';
import { importPreview } from '../import-preview.ts';
import { pageQuery } from '../paging.ts';
import { product } from '../catalogue/products.ts';
import { refusals } from '../refusals.ts';
import { MAX_WORKBOOK_ROWS } from '../workbooks.ts';

export const EXPORT_KINDS = ['products', 'customers', 'suppliers'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const IMPORT_KINDS = [...EXPORT_KINDS, 'customer-bills', 'supplier-bills'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;

const upload = z.object({
  file: field.file,
  dryRun: field.flag.default(false),
  choices: choicesAsJson.optional(),
  /** Asks a dry run for every row. */
  withRows: field.flag.default(false),
  /** A dry run's `fingerprint`. The file is saved only if it would still do just that. */
  previewed: field.text(100).optional(),
});
export type Upload = z.output<typeof upload>;

/** While there is any error nothing is saved, and the counts are zero. */
const importResult = z.object({
  created: z.number(),
  /** Rows that matched an existing record, and how many of those it already agreed with. */
  updated: z.number(),
  unchanged: z.number(),
  /** The first of `errorCount`. `row` is the spreadsheet's own number. */
  errors: z.array(z.object({ row: z.number(), message: z.string() })),
  errorCount: z.number(),
  /** The first of `noteCount` things to know of rows that are saved all the same, such as stock below zero. */
  notes: z.array(z.object({ row: z.number(), message: z.string() })),
  noteCount: z.number(),
  /** Rows that are not saved: totals, and those left out by choice. */
  leftOut: z.number(),
  preview: importPreview.optional(),
  /** Each of the file's headings, and the template's heading that it was taken for. */
  columns: z.array(z.object({ heading: z.string(), readAs: z.string().nullable() })),
});
export type ImportResult = z.infer<typeof importResult>;

const duesImportResult = importResult.extend({
  /** The totals of the file's rows, to compare with the old books. */
  openingDues: z.number(),
  openingAdvances: z.number(),
});
export type DuesImportResult = z.infer<typeof duesImportResult>;

const DUES_IMPORT = {
  method: 'POST',
  input: upload,
  output: duesImportResult,
  uploadBytes: MAX_IMPORT_BYTES,
  heavy: true,
} as const;

const fileFormat = z.enum(['csv', 'xlsx']).default('csv');
export type FileFormat = z.output<typeof fileFormat>;

export const importApi = endpoints({
  importProducts: {
    method: 'POST',
    path: '/imports/products',
    summary: 'Add and update products from a CSV or XLSX file, all or nothing',
    access: 'products.manage',
    apps: GOODS_APPS,
    input: upload,
    output: importResult.extend({
      sample: z.array(
        product.pick({
          name: true,
          sku: true,
          hsn: true,
          unit: true,
          price: true,
          priceIncludesTax: true,
          gstRate: true,
          stock: true,
        }),
      ),
      /** Existing products whose stock differs from the file's, and was left as it is. */
      stockKept: z.number(),
    }),
    uploadBytes: MAX_IMPORT_BYTES,
    heavy: true,
  },
  importCustomers: {
    method: 'POST',
    path: '/imports/customers',
    summary: 'Add and update customers and their opening dues from a CSV or XLSX file, all or nothing',
    access: 'customers.manage',
    apps: ANY_APP,
    input: upload,
    output: duesImportResult.extend({
      sample: z.array(
        customer.pick({ name: true, phone: true, stateCode: true }).extend({ openingDues: z.number() }),
      ),
    }),
    uploadBytes: MAX_IMPORT_BYTES,
    heavy: true,
  },
  importSuppliers: {
    ...DUES_IMPORT,
    path: '/imports/suppliers',
    summary: 'Add and update suppliers and their opening dues from a CSV or XLSX file, all or nothing',
    access: 'purchases.manage',
    apps: ANY_APP,
  },
  importCustomerBills: {
    ...DUES_IMPORT,
    path: '/imports/customer-bills',
    summary: "Give customers' opening dues their bills and dates from a CSV or XLSX file, all or nothing",
    access: 'payments.manage',
    apps: ANY_APP,
  },
  importSupplierBills: {
    ...DUES_IMPORT,
    path: '/imports/supplier-bills',
    summary: "Give suppliers' opening dues their bills and dates from a CSV or XLSX file, all or nothing",
    access: 'purchases.manage',
    apps: GOODS_APPS,
  },
  getImportTemplate: {
    method: 'GET',
    path: '/imports/:kind/template',
    summary: 'Get an empty CSV file or workbook with the headings that an import reads',
    access: 'customers.manage',
    apps: ANY_APP,
    input: z.object({ kind: z.enum(IMPORT_KINDS), format: fileFormat }),
    output: field.download,
    heavy: true,
  },
  exportList: {
    method: 'GET',
    path: '/exports/:kind',
    summary: 'Export products, customers or suppliers as a CSV file or workbook that an import reads',
    access: 'business.manage',
    input: z.object({ kind: z.enum(EXPORT_KINDS), format: fileFormat }),
    output: field.download,
    heavy: true,
  },
  exportEverything: {
    method: 'GET',
    path: '/exports',
    summary: "Export all of the business's records as a ZIP of CSV files. A large business gets it in parts",
    access: 'business.manage',
    input: pageQuery.pick({ cursor: true }),
    output: field.download.extend({ nextCursor: z.string().nullable() }),
    heavy: true,
  },
});

export const refuseImport = refusals({
  unreadable_spreadsheet: () => ({
    status: 400,
    en: 'This file is neither UTF-8 text nor an Excel workbook that can be read. Open it and save it as "Excel Workbook (.xlsx)" or "CSV UTF-8", with no password.',
    hi: 'यह फ़ाइल न UTF-8 टेक्स्ट है, न पढ़ी जा सकने वाली Excel वर्कबुक। इसे खोलकर बिना पासवर्ड के "Excel Workbook (.xlsx)" या "CSV UTF-8" में सेव करें।',
  }),
  preview_outdated: () => ({
    status: 409,
    en: 'Some of these records have changed since the preview, so nothing was saved. Read the preview again.',
    hi: 'प्रीव्यू के बाद इनमें से कुछ रिकॉर्ड बदल गए हैं, इसलिए कुछ सेव नहीं हुआ। प्रीव्यू फिर से देख लें।',
  }),
  list_too_long: () => ({
    status: 413,
    en: `This list has more than the ${groupDigits(MAX_WORKBOOK_ROWS)} rows that a workbook can have. "Export all records" has all of it.`,
    hi: `इस सूची में एक वर्कबुक की सीमा, ${groupDigits(MAX_WORKBOOK_ROWS)} पंक्तियों, से ज़्यादा हैं। "सभी रिकॉर्ड एक्सपोर्ट करें" में पूरी सूची मिलेगी।`,
  }),
  too_many_rows: () => ({
    status: 413,
    en: `A file can have at most ${groupDigits(MAX_IMPORT_ROWS)} rows. Split it and import each part.`,
    hi: `एक फ़ाइल में अधिकतम ${groupDigits(MAX_IMPORT_ROWS)} पंक्तियाँ हो सकती हैं। इसे बाँटकर हर हिस्सा अलग इंपोर्ट करें।`,
  }),
  spreadsheet_too_large: () => ({
    status: 413,
    en: 'This spreadsheet is too large once opened. Copy just the list into a new file.',
    hi: 'यह स्प्रेडशीट खोलने पर बहुत बड़ी है। सिर्फ़ सूची को नई फ़ाइल में कॉपी करें।',
  }),
});
