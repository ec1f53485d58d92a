// Lists cheques, locks many at once, and clears or corrects them.
import { type chequeApi, type ChequeView, refuseCheque } from '@pedhi/core/api/billing/cheques';
import { type ListedPayment, refusePayment } from '@pedhi/core/api/billing/payments';
import type { BulkResult } from '@pedhi/core/api/bulk';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import { day } from '@pedhi/core/api/fields';
import type { Page, PageQuery } from '@pedhi/core/api/paging';
import { Refusal, refuse } from '@pedhi/core/api/refusals';
import type { Day } from '@pedhi/core/rules/calendar';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { customerMatches } from '../../../db/customer-search.ts';
import { newestFirst, pagedList, type Sort } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { isAmong } from '../../../db/rows.ts';
import { customers } from '../../../db/schema/customers.ts';
import { payments } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';
import { lockCustomers } from '../../catalogue/balances/balances.ts';
import { bankableOn, isInDate, isPendingCheque } from '../payments/bills.ts';
import { payerOf, requireBankable, settlePayment } from '../payments/outcomes.ts';
import type { PaymentRow } from '../payments/payments.ts';
import { listColumns } from '../payments/reads.ts';
import { refuseRepeatedCheque } from '../payments/repeated-cheques.ts';

export type ChequeRow = PaymentRow & { customerName: string | null };

const inHand = sql`${isPendingCheque} and payments.deposit_slip_id is null`;

export const isToDeposit = (today: Day | SQL): SQL =>
  sql`${inHand} and ${bankableOn} <= ${today} and ${isInDate(today)}`;

const byDate: Sort = {
  direction: 'asc',
  keys: [sql`${bankableOn}::text`, payments.seq],
  cursor: z.tuple([day, z.int()]),
};

type ChequeList = (db: Scope['db'], query: PageQuery & { today: Day }) => Promise<Page<ListedPayment>>;

function chequesWhere(which: (today: SQL) => SQL, sort = byDate): ChequeList {
  return pagedList<{ today: Day }>()({
    select: (db, sortColumns) =>
      db
        .select({ ...listColumns, ...sortColumns })
        .from(payments)
        .$dynamic(),
    where: ({ today }) => which(today),
    search: (pattern) => sql`(${customerMatches(payments.customerId, pattern)}
      or lower(concat_ws('  ', payments.reference, payments.cheque_bank)) like ${pattern})`,
    sort,
  });
}

const LISTS: Record<ChequeView | 'open', ChequeList> = {
  open: chequesWhere(() => isPendingCheque),
  to_deposit: chequesWhere(isToDeposit),
  post_dated: chequesWhere((today) => sql`${inHand} and ${bankableOn} > ${today}`),
  deposited: chequesWhere(() => sql`${isPendingCheque} and payments.deposit_slip_id is not null`),
  cleared: chequesWhere(
    () => sql`payments.cheque and payments.status = 'captured'`,
    newestFirst(payments.seq),
  ),
  bounced: chequesWhere(
    () => sql`payments.cheque and payments.status = 'failed' and payments.bounced_at is not null`,
    newestFirst(payments.seq),
  ),
};

export function listCheques(
  { db, today }: Scope,
  { view, ...query }: CheckedInputOf<typeof chequeApi.listCheques>,
): Promise<Page<ListedPayment>> {
  return LISTS[view ?? 'open'](db, { ...query, today });
}

/** Locks their customers, and then the cheques, which come oldest first. */
export async function lockCheques(scope: Scope, ids: string[]): Promise<ChequeRow[]> {
  const query = scope.db
    .select(listColumns)
    .from(payments)
    .where(and(isAmong(payments.id, ids), eq(payments.cheque, true)))
    .orderBy(payments.seq);
  await lockCustomers(
    scope,
    (await query).flatMap(({ customerId }) => customerId ?? []),
  );
  const cheques = await query.for('no key update');
  if (cheques.length < ids.length) throw refuse.not_found();
  return cheques;
}

/** Phones keep the dates of the cheques in hand. */
export async function tellPhones({ db }: Scope, cheques: ChequeRow[]): Promise<void> {
  const ids = cheques.flatMap(({ customerId }) => customerId ?? []);
  await db
    .update(customers)
    .set({ changedIn: sql`default` })
    .where(isAmong(customers.id, ids));
}

export function nameOf({ customerName, reference }: ChequeRow): string {
  return [customerName, reference].filter(Boolean).join(' · ');
}

export function requireInHand(cheque: ChequeRow): void {
  if (cheque.status !== 'pending' || cheque.depositSlipId)
    throw refuseCheque.cheque_not_in_hand({ name: nameOf(cheque) });
}

/** A cheque that a colleague has just bounced is left alone, though by itself it could still be marked received. */
export async function clearCheques(scope: Scope, ids: string[]): Promise<BulkResult> {
  const result: BulkResult = { done: [], refused: [] };
  for (const cheque of await lockCheques(scope, ids)) {
    const { id } = cheque;
    try {
      if (cheque.status !== 'pending') throw refusePayment.wrong_payment_state();
      payerOf(cheque);
      requireBankable(scope, cheque);
      await refuseRepeatedCheque(scope, cheque, ['captured']);
    } catch (fault) {
      if (!(fault instanceof Refusal)) throw fault;
      result.refused.push({ id, name: nameOf(cheque), message: fault.reason[scope.language] });
      continue;
    }
    await settlePayment(scope, id);
    result.done.push(id);
  }
  return result;
}

export async function correctCheque(
  scope: Scope,
  {
    id,
    reference = null,
    chequeBank = null,
    chequeDate = null,
  }: CheckedInputOf<typeof chequeApi.correctCheque>,
): Promise<PaymentRow> {
  const cheques = await lockCheques(scope, [id]);
  requireInHand(found(cheques));
  await tellPhones(scope, cheques);
  return found(
    await scope.db
      .update(payments)
      .set({ reference, chequeBank, chequeDate })
      .where(eq(payments.id, id))
      .returning(),
  );
}
