// The cash that has reached the office today, and left it.
import type { OfficeCash } from '@pedhi/core/api/billing/cash';
import { startOfDay } from '@pedhi/core/rules/calendar';
import { and, eq, gte, isNull, type SQL, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { cashCollections, cashHandovers } from '../../../db/schema/cash.ts';
import { depositEntries } from '../../../db/schema/containers.ts';
import { payments, refunds } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';

type CashTable = typeof payments | typeof refunds | typeof depositEntries | typeof cashCollections;

export async function getOfficeCash({ db, today }: Scope): Promise<OfficeCash> {
  const dayStart = startOfDay(today);
  const sumToday = async (table: CashTable | typeof cashHandovers, which?: SQL): Promise<number> => {
    const amount = 'counted' in table ? table.counted : table.amount;
    const rows = await db
      .select({ paise: sql<number>`coalesce(sum(${amount}), 0)` })
      .from(table)
      .where(and(gte(table.at, dayStart), which));
    return found(rows).paise;
  };
  // What was taken outside the office arrives with a hand-over.
  const takenInOffice = sql`not exists (select from ${cashCollections} where payment_id = payments.id)`;
  const [taken, handedOver, allDeposits, heldDeposits, refunded] = await Promise.all([
    sumToday(payments, and(eq(payments.method, 'cash'), eq(payments.status, 'captured'), takenInOffice)),
    sumToday(cashHandovers),
    sumToday(depositEntries, eq(depositEntries.method, 'cash')),
    sumToday(cashCollections, isNull(cashCollections.paymentId)),
    sumToday(refunds, eq(refunds.method, 'cash')),
  ]);
  const deposits = allDeposits - heldDeposits;
  return { total: taken + handedOver + deposits - refunded, payments: taken, handedOver, deposits, refunded };
}
