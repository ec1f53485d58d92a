// How much is owed and how old it is, for one customer or for all.
import type { LedgerSummary, Standing } from '@pedhi/core/api/billing/ledger';
import { ageDues, type Ageing, totalAged } from '@pedhi/core/rules/ageing';
import { refundableOf, totalOf } from '@pedhi/core/rules/allocation';
import type { Day } from '@pedhi/core/rules/calendar';
import type { BillKind } from '@pedhi/core/rules/unpaid-bills';
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { payments } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';
import { withUnbilled } from '../../catalogue/balances/unbilled.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { paymentIsUnused } from '../payments/advances.ts';
import { datedBills } from '../payments/bills.ts';
import { uncoveredRefunds } from '../payments/dues.ts';

const sumWhere = (amount: SQLWrapper, condition: SQL): SQL<number> =>
  sql`coalesce(sum(${amount}) filter (where ${condition}), 0)`;

async function ageingOf({ db, today }: Scope, opening: number, customerId?: string): Promise<Ageing> {
  const whose = customerId ? sql`customer_id = ${customerId}` : sql`true`;
  const { rows } = await db.execute<{ kind: BillKind; dueOn: Day; amount: number }>(
    sql`select kind, due_on::text as "dueOn", sum(amount)::bigint as amount from ${datedBills(whose)} bills group by 1, 2`,
  );
  const openingUndated = opening - totalOf(rows.filter(({ kind }) => kind === 'opening'));
  return ageDues(rows, openingUndated + totalOf(await uncoveredRefunds(db, customerId)), today);
}

export async function ledgerSummary(scope: Scope): Promise<LedgerSummary> {
  const { balance } = customers;
  const openingLeft = sql`${customers.openingDues} - ${customers.openingPaid}`;
  const sums = await scope.db
    .select({
      owed: sumWhere(balance, sql`${balance} > 0`),
      owedBy: sql<number>`count(*) filter (where ${balance} > 0)`,
      advances: sumWhere(sql`-${balance}`, sql`${balance} < 0`),
      advancesOf: sql<number>`count(*) filter (where ${balance} < 0)`,
      opening: sumWhere(openingLeft, sql`${openingLeft} > 0`),
    })
    .from(customers)
    // Leaves out the store's settled shoppers, who can far outnumber the rest.
    .where(sql`${balance} <> 0 or ${customers.guest} = false`);
  const { opening, ...totals } = found(sums);
  return { ...totals, ageing: await ageingOf(scope, opening) };
}

export async function standingOf(scope: Scope, customerId: string): Promise<Standing> {
  const customer = await withUnbilled(scope, await requireCustomer(scope, customerId));
  const { balance, deliveredUnbilled, openingDues, openingPaid } = customer;
  const { held, free } = found(
    await scope.db
      .select({
        held: sumWhere(payments.unallocated, sql`${payments.held}`),
        free: sumWhere(payments.unallocated, sql`not ${payments.held}`),
      })
      .from(payments)
      .where(and(eq(payments.customerId, customerId), paymentIsUnused)),
  );
  const ageing = await ageingOf(scope, Math.max(0, openingDues - openingPaid), customerId);
  const advance = free + Math.max(0, openingPaid - openingDues);
  return {
    balance,
    deliveredUnbilled,
    ageing,
    advance,
    held,
    refundable: refundableOf(advance - totalAged(ageing), customer),
  };
}
