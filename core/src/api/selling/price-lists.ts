// Price lists, such as wholesale and retail. A customer's own price comes before their list's.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { product } from '../catalogue/products.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';

export const listName = field.text(60).overwrite((name) => name.replace(/\s+/g, ' '));

const listFields = z.object({
  name: listName,
  /** Off the price of every product that has no price of its own in the list. */
  percentOff: field.percent.lt(100).optional(),
});

export const priceList = versioned(
  z.object({ id: z.string(), name: z.string(), percentOff: z.number(), outlets: z.number() }),
  fieldsOf(listFields),
);
export type PriceListHead = z.infer<typeof priceList>;

const listedPrice = z.object({ listPrice: z.number(), listPriceIncludesTax: z.boolean() });
const termsOf = (listed: z.infer<typeof listedPrice>): unknown => [
  listed.listPrice,
  listed.listPriceIncludesTax,
];

/** One product's price in one list. Until the list names it, this is the product's own. */
export const versionedListPrice = versioned(listedPrice, termsOf);

const listedProduct = versioned(product.extend(listedPrice.shape), termsOf);
export type ListedProduct = z.infer<typeof listedProduct>;

const priceKey = z.object({ id: field.id, productId: field.id });
const read = { access: 'products.read', apps: GOODS_APPS } as const;
const manage = { access: 'products.manage', apps: GOODS_APPS } as const;

export const priceListApi = endpoints({
  listPriceLists: {
    method: 'GET',
    path: '/price-lists',
    summary: 'List the price lists',
    ...read,
    input: field.nothing,
    output: z.object({ items: z.array(priceList) }),
  },
  createPriceList: {
    method: 'POST',
    path: '/price-lists',
    summary: 'Add a price list. A customer is put on it by their `priceListId`',
    ...manage,
    input: listFields,
    output: priceList,
    creates: true,
  },
  updatePriceList: {
    method: 'PATCH',
    path: '/price-lists/:id',
    summary: "Change a price list's name or percentage",
    ...manage,
    input: listFields.partial().extend({ id: field.id, ...seenVersion }),
    output: priceList,
  },
  removePriceList: {
    method: 'DELETE',
    path: '/price-lists/:id',
    summary: 'Remove a price list that no customer is on',
    ...manage,
    input: field.byId,
    output: field.done,
  },
  listListPrices: {
    method: 'GET',
    path: '/price-lists/:id/prices',
    summary: 'List the products that have their own price in a list',
    ...read,
    input: pageQuery.extend({ id: field.id }),
    output: pageOf(listedProduct),
  },
  setListPrice: {
    method: 'PUT',
    path: '/price-lists/:id/prices/:productId',
    summary: "Set a product's price in a list, by default with or without GST as the product's is",
    ...manage,
    input: priceKey.extend({ price: field.paise, priceIncludesTax: z.boolean().optional(), ...seenVersion }),
    output: listedProduct,
  },
  removeListPrice: {
    method: 'DELETE',
    path: '/price-lists/:id/prices/:productId',
    summary: "Take a product's own price out of a list",
    ...manage,
    input: priceKey,
    output: field.done,
  },
});
