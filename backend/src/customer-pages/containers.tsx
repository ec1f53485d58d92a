// The cylinders or crates that a customer holds.
import type { Holding } from '@pedhi/core/api/field/containers';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import type { VNode } from 'preact';
import type { Scope } from '../db/scope.ts';
import { holdingsOf } from '../features/field/containers/holdings.ts';
import { useVisit } from './frame.tsx';
import type { CustomerVisit } from './visit.ts';

export async function containersOf(scope: Scope, { customer, offers }: CustomerVisit): Promise<Holding[]> {
  return offers.containers ? ((await holdingsOf(scope, [customer.id])).get(customer.id) ?? []) : [];
}

export function Containers({ holdings }: { holdings: Holding[] }): VNode | null {
  const { t } = useVisit();
  if (holdings.length === 0) return null;
  return (
    <section class="stack tight">
      <h2>{t('withYou')}</h2>
      <ul class="panel lines">
        {holdings.map(({ name, held, deposit }) => (
          <li class="row spread">
            <div>
              <b>{name}</b>
              {deposit > 0 && <small>{t('deposit', { amount: formatRupees(deposit) })}</small>}
            </div>
            <span class="amount price">{formatQuantity(held)}</span>
          </li>
        ))}
      </ul>
    </section>
  );
}
