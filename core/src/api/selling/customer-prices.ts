// Prices agreed with one customer, which their orders use in place of the list price.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { product } from '../catalogue/products.ts';

/** A customer's own prices, and whether each includes GST, by product id. */
export const ownPrices = z.object({
  prices: z.record(z.string(), z.number()),
  pricesIncludeTax: z.record(z.string(), z.boolean()).optional(),
});

const pricedProduct = product.extend({ customerPrice: z.number(), customerPriceIncludesTax: z.boolean() });
export type PricedProduct = z.infer<typeof pricedProduct>;

const priceKey = z.object({ id: field.id, productId: field.id });

export const customerPriceApi = endpoints({
  listCustomerPrices: {
    method: 'GET',
    path: '/customers/:id/prices',
    summary: 'List the products for which a customer has their own price',
    access: 'customers.read',
    apps: GOODS_APPS,
    input: pageQuery.extend({ id: field.id }),
    output: pageOf(pricedProduct),
  },
  setCustomerPrice: {
    method: 'PUT',
    path: '/customers/:id/prices/:productId',
    summary:
      "Give a customer their own price for a product, by default with or without GST as the product's is",
    access: 'products.manage',
    apps: GOODS_APPS,
    input: priceKey.extend({ price: field.paise, priceIncludesTax: z.boolean().optional() }),
    output: pricedProduct,
  },
  removeCustomerPrice: {
    method: 'DELETE',
    path: '/customers/:id/prices/:productId',
    summary: "Put a customer back on a product's list price",
    access: 'products.manage',
    apps: GOODS_APPS,
    input: priceKey,
    output: field.done,
  },
});
