// Customers' cash that has reached the office today, and left it.
import type { OfficeCash } from '@pedhi/core/api/billing/cash';
import { startOfDay } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import type { BookEntryKind } from '@pedhi/core/rules/money-accounts';
import { sql } from 'drizzle-orm';
import type { Scope } from '../../../db/scope.ts';
import { customerMoney, isInBook } from './customer-money.ts';

export async function getOfficeCash({ db, today }: Scope): Promise<OfficeCash> {
  const { rows } = await db.execute<{ kind: BookEntryKind; amount: number }>(sql`
    select kind, sum(amount) as amount from (${customerMoney('cash')}) money
    where ${isInBook('cash')} and at >= ${startOfDay(today)} group by kind`);
  const sumOf = (...kinds: BookEntryKind[]): number =>
    sumBy(rows, ({ kind, amount }) => (kinds.includes(kind) ? amount : 0));
  return {
    total: sumBy(rows, ({ amount }) => amount),
    payments: sumOf('payment', 'reversal'),
    handedOver: sumOf('handover'),
    deposits: sumOf('deposit'),
    refunded: 0 - sumOf('refund'),
  };
}
