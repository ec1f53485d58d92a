// Marks a month as filed, or takes the mark back.
import { type Filing, refuseFiling } from '@pedhi/core/api/billing/filed-months';
import { type Month, monthOf } from '@pedhi/core/rules/calendar';
import type { FiledCredit } from '@pedhi/core/rules/input-credit';
import { eq, sql } from 'drizzle-orm';
import { filedMonths } from '../../../db/schema/filed-months.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';

export async function filingOf({ db }: Scope, month: Month): Promise<Filing> {
  const [filed] = await db.select().from(filedMonths).where(eq(filedMonths.month, month));
  return filed ?? { month, filedAt: null };
}

/** Writes that depend on which months are open hold this until they commit, so that filing counts them or moves them on. */
export async function holdMonthsOpen({ db, business }: Scope): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock_shared(hashtext(${business.id}), hashtext('filing'))`);
}

export async function markFiled(
  scope: Scope,
  month: Month,
  readCredit: () => Promise<FiledCredit | null>,
): Promise<Filing> {
  // The current month cannot be filed, because new invoices and credit notes are still being dated in it.
  if (month >= monthOf(scope.today)) throw refuseFiling.month_not_over();
  await scope.db.execute(
    sql`select pg_advisory_xact_lock(hashtext(${scope.business.id}), hashtext('filing'))`,
  );
  const credit = await readCredit();
  const [marked] = await scope.db
    .insert(filedMonths)
    .values({ month, filedAt: scope.now, credit })
    .onConflictDoNothing()
    .returning();
  if (marked) await audit(scope, { action: 'month_filed', subject: month });
  return marked ?? filingOf(scope, month);
}

export async function reopenMonth(scope: Scope, month: Month): Promise<Filing> {
  const [reopened] = await scope.db.delete(filedMonths).where(eq(filedMonths.month, month)).returning();
  if (reopened) await audit(scope, { action: 'month_reopened', subject: month });
  return { month, filedAt: null };
}
