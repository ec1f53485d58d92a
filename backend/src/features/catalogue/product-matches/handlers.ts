// The endpoint behind the box that bills are typed into.
import { productMatchApi } from '@pedhi/core/api/catalogue/product-matches';
import { implement } from '../../../http/route.ts';
import { productsMatching } from './matches.ts';

const MOST_MATCHES = 8;

export const productMatchHandlers = implement(productMatchApi, {
  listProductMatches: async (scope, { q }) => ({ items: await productsMatching(scope, q, MOST_MATCHES) }),
});
