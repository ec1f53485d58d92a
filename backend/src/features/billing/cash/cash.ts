// Puts cash taken in the field in someone's hands, and takes it from them at a hand-over.
import { type cashApi, type Handover, refuseCash } from '@pedhi/core/api/billing/cash';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import { sumBy } from '@pedhi/core/rules/exact';
import { may } from '@pedhi/core/rules/roles';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { cashCollections, cashHandovers } from '../../../db/schema/cash.ts';
import { memberships } from '../../../db/schema/members.ts';
import { payments } from '../../../db/schema/payments.ts';
import type { MemberScope, Scope } from '../../../db/scope.ts';
import { type CashPayment, explainCountedCash, lockHolder } from './corrections.ts';
import { getCashHolder } from './reads.ts';

const insertCollections = insertRows(cashCollections);

/** Whether this is the Owner or the accountant, whose cash needs no hand-over. */
async function isOffice({ db, actor }: Scope, userId: string): Promise<boolean> {
  const { role } =
    userId === actor?.userId
      ? actor
      : found(
          await db.select({ role: memberships.role }).from(memberships).where(eq(memberships.userId, userId)),
        );
  return may(role, 'payments.manage');
}

/** Does nothing unless the payment is cash. */
export async function holdCash(scope: Scope, payment: CashPayment, reentryOf?: string): Promise<void> {
  const { id: paymentId, method, amount, collectedBy: holderId, at } = payment;
  if (reentryOf) found(await scope.db.select().from(payments).where(eq(payments.id, reentryOf)));
  if (method !== 'cash' || !holderId) return;
  if (await isOffice(scope, holderId)) return explainCountedCash(scope, payment, reentryOf);
  await insertCollections(scope.db, [{ paymentId, holderId, amount, at }]);
}

/** Adds a container deposit to the cash in hand of the field staff who took it. A negative amount was handed back. */
export async function holdDeposit(scope: Scope, customerId: string, amount: number): Promise<void> {
  const holderId = scope.actor?.userId;
  if (holderId && !(await isOffice(scope, holderId)))
    await insertCollections(scope.db, [{ customerId, holderId, amount, at: scope.now }]);
}

export async function receiveCash(
  scope: MemberScope,
  { id: holderId, expected, counted, carry, note }: CheckedInputOf<typeof cashApi.receiveCash>,
): Promise<Handover> {
  const { db, actor, now } = scope;
  if (holderId === actor.userId && actor.role !== 'owner') throw refuseCash.own_cash();
  await lockHolder(scope, holderId);
  const { carried } = await getCashHolder(scope, holderId);
  const inHand = await db
    .select()
    .from(cashCollections)
    .where(and(eq(cashCollections.holderId, holderId), isNull(cashCollections.handoverId)));
  const held = carried + sumBy(inHand, ({ amount, corrects }) => (corrects ? 0 : amount));
  if (held !== expected) throw refuseCash.cash_changed({ held });

  const handover = found(
    await db
      .insert(cashHandovers)
      .values({
        holderId,
        expected,
        counted,
        carried: carry ? expected - counted : 0,
        note,
        receivedBy: actor.userId,
        at: now,
      })
      .returning(),
  );
  // Row by row, so that a payment that has arrived since the count stays in hand.
  await db
    .update(cashCollections)
    .set({ handoverId: handover.id })
    .where(sql`${cashCollections.seq} = any(${sql.param(inHand.map(({ seq }) => seq))})`);
  return { ...handover, corrected: 0, receivedByName: actor.name };
}
