// The endpoints of the Empties screens.
import { containerApi, type Holder } from '@pedhi/core/api/field/containers';
import { found } from '../../../db/prepared.ts';
import type { Scope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { lockCustomer } from '../../catalogue/balances/balances.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { moveContainers, recordDeposit, setHolding } from './holdings.ts';
import { pageOfKinds, requireKinds, saveKind } from './kinds.ts';
import { exportHoldings, listHolders, pageOfDeposits, pageOfEntries, withHoldings } from './reads.ts';

async function changeHolding<Given extends { id: string; containerId: string }>(
  scope: Scope,
  { id, ...given }: Given,
  change: (scope: Scope, given: Omit<Given, 'id'> & { customerId: string }) => Promise<void>,
): Promise<Holder> {
  const customer = await lockCustomer(scope, id);
  await requireKinds(scope, [given]);
  await change(scope, { ...given, customerId: id });
  return found(await withHoldings(scope, [customer]));
}

export const containerHandlers = implement(containerApi, {
  listContainers: ({ db }, query) => pageOfKinds(db, query),
  createContainer: saveKind,
  updateContainer: saveKind,
  listHolders,
  exportHoldings,

  getHolder: async (scope, { id }) => found(await withHoldings(scope, [await requireCustomer(scope, id)])),

  async listContainerEntries(scope, query) {
    await requireCustomer(scope, query.id);
    return pageOfEntries(scope.db, query);
  },

  async listDeposits(scope, query) {
    await requireCustomer(scope, query.id);
    return pageOfDeposits(scope.db, query);
  },

  setHolding: (scope, input) => changeHolding(scope, input, setHolding),

  takeEmpties: (scope, { count, ...input }) =>
    changeHolding(
      scope,
      { ...input, kind: 'returned' as const, fulls: 0, empties: count, at: scope.now },
      moveContainers,
    ),

  recordDeposit: (scope, input) => changeHolding(scope, input, recordDeposit),
});
