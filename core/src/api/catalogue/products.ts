// The goods a business sells.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { cleanBarcode } from '../../rules/names.ts';
import { UNTAXED_KINDS } from '../../rules/pricing.ts';
import { fitsUnit, UNITS } from '../../rules/quantity.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { tablePageOf, tableQuery } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';

export const MAX_SKU_LENGTH = 64;

export const product = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  sku: z.string(),
  hsn: z.string(),
  unit: z.enum(UNITS),
  price: z.number(),
  priceIncludesTax: z.boolean(),
  gstRate: z.number(),
  untaxedKind: z.enum(UNTAXED_KINDS),
  stock: z.number(),
  lowStockAt: z.number(),
  listedInStore: z.boolean(),
  company: z.string().nullable(),
  mrp: z.number().nullable(),
  barcode: z.string().nullable(),
  category: z.string().nullable(),
  packSize: z.number().nullable(),
  containerId: z.string().nullable(),
  archived: z.boolean(),
});
export type Product = z.infer<typeof product>;

export const company = field.text(60).overwrite((name) => name.replace(/\s+/g, ' '));

/** `stock` is not among these fields: only a stock movement changes it. */
const productFields = z.object({
  name: field.name,
  sku: field.text(MAX_SKU_LENGTH),
  hsn: field.hsn,
  unit: z.enum(UNITS),
  price: field.paise,
  priceIncludesTax: z.boolean().optional(),
  gstRate: field.gstRate,
  untaxedKind: z.enum(UNTAXED_KINDS).optional(),
  lowStockAt: field.level.optional(),
  listedInStore: z.boolean().optional(),
  company: field.optional(company),
  mrp: field.positivePaise.nullish(),
  barcode: field.optional(field.text(48).overwrite(cleanBarcode)),
  category: field.optional(field.text(60)),
  description: field.optional(field.text(2000)),
  packSize: z.int().min(2).max(100_000).nullish(),
  containerId: field.id.nullish(),
});

export const productDetail = versioned(
  product.extend({ description: z.string().nullable() }),
  fieldsOf(productFields, 'archived'),
);
export type ProductDetail = z.infer<typeof productDetail>;

export const newProduct = productFields.extend({ openingStock: field.level.default(0) }).refine(
  ({ openingStock, unit }) => fitsUnit(openingStock, unit),
  problem(
    {
      en: 'Enter a whole number. Only weights, volumes and lengths take decimals.',
      hi: 'पूरी संख्या लिखें। दशमलव सिर्फ़ वज़न और नाप में चलता है।',
    },
    'openingStock',
  ),
);

export const productApi = endpoints({
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: 'List products by name. A whole barcode finds its product. Low stock includes what has run out',
    access: 'products.read',
    apps: GOODS_APPS,
    input: tableQuery('name', 'sku', 'company', 'price', 'stock').extend({
      archived: field.flag.default(false),
      stock: z.enum(['low', 'out']).optional(),
      company: company.optional(),
    }),
    output: tablePageOf(product),
  },
  listCompanies: {
    method: 'GET',
    path: '/companies',
    summary: 'List the companies that products name',
    access: 'products.read',
    apps: GOODS_APPS,
    input: field.nothing,
    output: z.object({ items: z.array(z.object({ name: z.string(), products: z.number() })) }),
  },
  getProduct: {
    method: 'GET',
    path: '/products/:id',
    summary: 'Read a product',
    access: 'products.read',
    apps: GOODS_APPS,
    input: field.byId,
    output: productDetail,
  },
  createProduct: {
    method: 'POST',
    path: '/products',
    summary: 'Add a product with its opening stock',
    access: 'products.manage',
    apps: GOODS_APPS,
    input: newProduct,
    output: productDetail,
    creates: true,
  },
  updateProduct: {
    method: 'PATCH',
    path: '/products/:id',
    summary: 'Change, archive or restore a product. Its stock is left as it is',
    access: 'products.manage',
    apps: GOODS_APPS,
    input: productFields
      .extend({ archived: z.boolean() })
      .partial()
      .extend({ id: field.id, ...seenVersion }),
    output: productDetail,
  },
});

export const refuseProduct = refusals({
  sku_taken: ({ sku }: { sku: string }) => ({
    status: 409,
    field: 'sku',
    en: `Another product already has the SKU ${sku}.`,
    hi: `SKU ${sku} पहले से किसी और प्रोडक्ट का है।`,
  }),
  unit_fixed: ({ name }: { name: string }) => ({
    status: 409,
    field: 'unit',
    en: `The unit of ${name} cannot change while it has stock or once it is on an order. Add a new product for the other unit.`,
    hi: `स्टॉक रहते या किसी ऑर्डर में आने के बाद ${name} की इकाई नहीं बदल सकती। दूसरी इकाई के लिए नया प्रोडक्ट जोड़ें।`,
  }),
});
