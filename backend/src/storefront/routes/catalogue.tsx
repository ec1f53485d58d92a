// Browsing: the shelves, one product, and the store's terms.
import { refuseShopper } from '@pedhi/core/api/store/checkout';
import * as field from '@pedhi/core/api/fields';
import { Router } from 'express';
import { z } from 'zod';
import { stylesOf } from '../../features/store/store/choices-on-sale.ts';
import { galleryOf } from '../../features/store/store/pictures.ts';
import {
  categoriesOnSale,
  type DescribedItem,
  isInStock,
  itemsOnSale,
  shelfOf,
} from '../../features/store/store/shelves.ts';
import type { Scope } from '../../db/scope.ts';
import { deliveryFor } from '../delivery.ts';
import { CataloguePage } from '../pages/catalogue.tsx';
import { sendPage } from '../pages/frame.tsx';
import { PoliciesPage } from '../pages/policies.tsx';
import { ProductPage } from '../pages/product.tsx';
import { always, inShop, whileOpen } from '../shop.ts';

const RELATED_PRODUCTS = 4;

// A link that was mangled on its way through a chat still opens the store.
const words = field.text(200).optional().catch(undefined);
const place = field.id.optional().catch(undefined);
const shelfQuery = z.object({ q: words, category: words, after: place, before: place });

export async function onSale(scope: Scope, given: unknown): Promise<DescribedItem | undefined> {
  const { data: id } = field.id.safeParse(given);
  const [item] = id ? await itemsOnSale(scope, [id]) : [];
  return item;
}

const showShelf = whileOpen(async (shop, request, response) => {
  const query = shelfQuery.parse(request.query);
  const goods = await inShop(shop, async (scope) => ({
    shelf: await shelfOf(scope, query),
    categories: await categoriesOnSale(scope),
  }));
  sendPage(shop, response, <CataloguePage query={query} {...goods} />);
});

const showProduct = whileOpen(async (shop, request, response) => {
  const product = await inShop(shop, async (scope) => {
    const item = await onSale(scope, request.params.id);
    if (!item) throw refuseShopper.not_on_sale();
    const { items } = await shelfOf(scope, { category: item.category ?? undefined });
    const others = items.filter(({ id, styleId }) => (styleId ?? id) !== (item.styleId ?? item.id));
    return {
      item,
      style: (await stylesOf(scope, [item])).get(item.styleId),
      related: others.filter(isInStock).slice(0, RELATED_PRODUCTS),
      photos: await galleryOf(scope, item),
    };
  });
  sendPage(
    shop,
    response,
    <ProductPage {...product} delivery={await deliveryFor(shop, request, response)} />,
  );
});

const showPolicies = always(async (shop, request, response) =>
  sendPage(shop, response, <PoliciesPage delivery={await deliveryFor(shop, request, response)} />),
);

export function catalogueRoutes(): Router {
  return Router().get('/', showShelf).get('/product/:id', showProduct).get('/policies', showPolicies);
}
