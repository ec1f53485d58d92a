// The endpoints of the Cash in hand screens.
import { cashApi } from '@pedhi/core/api/billing/cash';
import { implement } from '../../../http/route.ts';
import { receiveCash } from './cash.ts';
import { getOfficeCash } from './office.ts';
import { getCashHolder, pageOfCollections, pageOfHandovers, pageOfHolders } from './reads.ts';

export const cashHandlers = implement(cashApi, {
  getOfficeCash,

  listCashHolders: ({ db }, query) => pageOfHolders(db, query),

  getCashHolder: (scope, { id }) => getCashHolder(scope, id),

  async listCollections(scope, query) {
    await getCashHolder(scope, query.id);
    return pageOfCollections(scope.db, query);
  },

  async listHandovers(scope, query) {
    await getCashHolder(scope, query.id);
    return pageOfHandovers(scope.db, query);
  },

  receiveCash,
});
