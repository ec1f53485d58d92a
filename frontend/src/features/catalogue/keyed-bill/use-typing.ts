// Starts a keyed bill, and looks its parties and products up on the server.
import type { supplierApi } from '@pedhi/core/api/buying/suppliers';
import type { customerApi } from '@pedhi/core/api/catalogue/customers';
import { productMatchApi } from '@pedhi/core/api/catalogue/product-matches';
import { useEffect, useState } from 'react';
import { useApi } from '@/src/api/use-api';
import type { Party } from './choosing';
import type { Fields } from './fields';
import { createTyping, type Plan, type Typing } from './typing';

const MOST_PARTIES = 8;

export type PlannedTyping = Typing & Plan;

/** `first` is a party that the address named. It may arrive late. */
export function useTyping(
  steps: Fields,
  listParties: typeof customerApi.listCustomers | typeof supplierApi.listSuppliers,
  first: Party | undefined,
): PlannedTyping {
  const api = useApi();
  const [typing] = useState(() => {
    const plan: Plan = {
      ...steps,
      findParties: async (q) => (await api.call(listParties, { q, limit: MOST_PARTIES })).items,
      findProducts: async (q) => (await api.call(productMatchApi.listProductMatches, { q })).items,
    };
    return { ...plan, ...createTyping(plan) };
  });
  const [named, setNamed] = useState<Party>();
  if (first && !named) setNamed(first);
  useEffect(() => {
    if (named && typing.isIdle() && typing.bill.getState().cursor.at === 'party')
      void typing.enter({ text: '', party: named });
  }, [named, typing]);
  return typing;
}
