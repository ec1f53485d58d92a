// A customer's entries over a period, with a running balance.
import {
  type LedgerKind,
  MAX_STATEMENT_LINES,
  refuseLedger,
  type Statement,
  type StatementPeriod,
} from '@pedhi/core/api/billing/ledger';
import { totalOf } from '@pedhi/core/rules/allocation';
import { addDays, dayOf, startOfDay } from '@pedhi/core/rules/calendar';
import { and, gte, lt, sql } from 'drizzle-orm';
import { ledgerEntries } from '../../../db/schema/ledger.ts';
import { payments } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { datedEntries } from './dated-entries.ts';

const at = sql`entries.at`.mapWith(ledgerEntries.at);
const LINE = {
  kind: sql<LedgerKind>`kind`,
  recordId: sql<string | null>`record_id`,
  reference: sql<string | null>`reference`,
  cheque: sql<boolean>`case when reference = 'bank' then
    exists(select from ${payments} where payments.id = entries.record_id and payments.cheque) else false end`,
  at,
  amount: sql<number>`amount`,
};

/** With no `from` it starts at the first entry, and with no `to` it runs to today. */
export async function statementOf(
  scope: Scope,
  customerId: string,
  { from, to }: StatementPeriod,
): Promise<Statement> {
  const { db, today } = scope;
  const customer = await requireCustomer(scope, customerId);
  const start = from && startOfDay(from);
  const theirs = datedEntries(sql`customer_id = ${customerId}`);
  const earlier = start
    ? await db
        .select({ amount: sql<number>`coalesce(sum(amount), 0)` })
        .from(theirs)
        .where(lt(at, start))
    : [];
  const opening = totalOf(earlier);
  const entries = await db
    .select(LINE)
    .from(theirs)
    .where(and(start ? gte(at, start) : undefined, to ? lt(at, startOfDay(addDays(to, 1))) : undefined))
    .orderBy(sql`entries.at, seq, reference`)
    .limit(MAX_STATEMENT_LINES + 1);
  if (entries.length > MAX_STATEMENT_LINES) throw refuseLedger.statement_too_long();

  let balance = opening;
  const lines = entries.map((entry) => ({ ...entry, balance: (balance += entry.amount) }));
  const debits = totalOf(entries.filter((entry) => entry.amount > 0));
  const lastDay = to ?? (from && from > today ? from : today);
  return {
    customer,
    from: from ?? (lines[0] ? dayOf(lines[0].at) : lastDay),
    to: lastDay,
    opening,
    debits,
    credits: opening + debits - balance,
    closing: balance,
    lines,
  };
}
