// Finding a product by what was typed or scanned.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { product } from './products.ts';

/** The best first: its whole barcode, SKU or name, then words of its name, then a part of its SKU. */
export const MATCHES = ['barcode', 'sku', 'name', 'words', 'part'] as const;

const productMatch = product.extend({ match: z.enum(MATCHES) });
export type ProductMatch = z.infer<typeof productMatch>;

export const productMatchApi = endpoints({
  listProductMatches: {
    method: 'GET',
    path: '/product-matches',
    summary: 'List the few products that a barcode, SKU or name may mean, the best match first',
    access: 'products.read',
    apps: GOODS_APPS,
    input: z.object({ q: field.text(200) }),
    output: z.object({ items: z.array(productMatch) }),
  },
});
