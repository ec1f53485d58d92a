// The numbered slips on which cheques go to the bank.
import { type chequeApi, refuseCheque } from '@pedhi/core/api/billing/cheques';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import { totalOf } from '@pedhi/core/rules/allocation';
import { isStaleInHand } from '@pedhi/core/rules/cheques';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { isAmong } from '../../../db/rows.ts';
import { depositSlips, payments } from '../../../db/schema/payments.ts';
import type { MemberScope, Scope } from '../../../db/scope.ts';
import { nextNumber } from '../../team/businesses/counters.ts';
import { requireBankable } from '../payments/outcomes.ts';
import { lockCheques, nameOf, requireInHand, tellPhones } from './register.ts';

type SlipRow = typeof depositSlips.$inferSelect;

const { lines, ...listColumns } = getTableColumns(depositSlips);

export const pageOfSlips = pagedList()({
  select: (db, sortColumns) =>
    db
      .select({ ...listColumns, ...sortColumns })
      .from(depositSlips)
      .$dynamic(),
  search: sql`lower(${depositSlips.number})`,
  sort: newestFirst(depositSlips.seq),
});

export async function createDepositSlip(
  scope: MemberScope,
  { ids, bankAccountId = null }: CheckedInputOf<typeof chequeApi.createDepositSlip>,
): Promise<SlipRow> {
  const { db, today, actor } = scope;
  const cheques = await lockCheques(scope, ids);
  for (const cheque of cheques) {
    requireInHand(cheque);
    requireBankable(scope, cheque);
    if (isStaleInHand(cheque, today)) throw refuseCheque.cheque_out_of_date({ name: nameOf(cheque) });
  }
  const sequence = await nextNumber(scope, 'deposit slip');
  const slip = found(
    await db
      .insert(depositSlips)
      .values({
        number: `DEP-${String(sequence).padStart(4, '0')}`,
        date: today,
        bankAccountId,
        count: cheques.length,
        total: totalOf(cheques),
        lines: cheques.map(({ customerName, reference, chequeBank, chequeDate, amount }) => ({
          customerName,
          reference,
          chequeBank,
          chequeDate,
          amount,
        })),
        madeBy: actor.userId,
      })
      .returning(),
  );
  await db.update(payments).set({ depositSlipId: slip.id, bankAccountId }).where(isAmong(payments.id, ids));
  await tellPhones(scope, cheques);
  return slip;
}

export async function cancelDepositSlip(scope: Scope, id: string): Promise<SlipRow> {
  const { db, now } = scope;
  const onSlip = and(eq(payments.cheque, true), eq(payments.depositSlipId, id));
  const listed = await db.select({ id: payments.id }).from(payments).where(onSlip);
  const cheques = await lockCheques(
    scope,
    listed.map((cheque) => cheque.id),
  );
  const slip = found(
    await db.select().from(depositSlips).where(eq(depositSlips.id, id)).for('no key update'),
  );
  if (slip.cancelledAt || cheques.some(({ status, bouncedAt }) => status === 'captured' || bouncedAt))
    throw refuseCheque.slip_closed();
  await db.update(payments).set({ depositSlipId: null }).where(onSlip);
  await db.update(depositSlips).set({ cancelledAt: now }).where(eq(depositSlips.id, id));
  await tellPhones(scope, cheques);
  return { ...slip, cancelledAt: now };
}
