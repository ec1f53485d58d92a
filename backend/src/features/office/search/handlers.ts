// The endpoint of the search box.
import { searchApi } from '@pedhi/core/api/office/search';
import { implement } from '../../../http/route.ts';
import { documentsNumbered } from './documents.ts';
import { partiesNamed, productsNamed } from './names.ts';

export const searchHandlers = implement(searchApi, {
  async searchEverything(scope, { q }) {
    const [{ byCode, byName }, documents, parties] = await Promise.all([
      productsNamed(scope, q),
      documentsNumbered(scope, q),
      partiesNamed(scope, q),
    ]);
    return { items: [...byCode, ...documents, ...parties, ...byName] };
  },
});
