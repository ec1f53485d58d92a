// Prices agreed with one customer, which their orders use in place of the list price.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { product } from '../catalogue/products.ts';
import { seenVersion, versioned } from '../versions.ts';

/** A customer's own prices, and whether each includes GST, by product id. */
export const ownPrices = z.object({
  prices: z.record(z.string(), z.number()),
  pricesIncludeTax: z.record(z.string(), z.boolean()).optional(),
});

export const listPrices = ownPrices.extend({ id: z.string(), percentOff: z.number() });
export type PriceListTerms = z.infer<typeof listPrices>;

const agreedPrice = z.object({ customerPrice: z.number(), customerPriceIncludesTax: z.boolean() });
const termsOf = (agreed: AgreedPrice): unknown => [agreed.customerPrice, agreed.customerPriceIncludesTax];
export type AgreedPrice = z.infer<typeof agreedPrice>;

/** What one customer pays for one product, which is the list price until they have their own. */
export const versionedPrice = versioned(agreedPrice, termsOf);

const pricedProduct = versioned(product.extend(agreedPrice.shape), termsOf);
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
    input: priceKey.extend({ price: field.paise, priceIncludesTax: z.boolean().optional(), ...seenVersion }),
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
