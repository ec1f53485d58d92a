// Puts a person's cash right when a payment that they took is reversed, and when the office enters it again.
import { sumBy } from '@pedhi/core/rules/exact';
import { and, desc, eq, gt, isNotNull, isNull, lt, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { found, prepared } from '../../../db/prepared.ts';
import { cashCollections, cashHandovers } from '../../../db/schema/cash.ts';
import { memberships } from '../../../db/schema/members.ts';
import { payments } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';
import { holderOf } from './reads.ts';

export type CashPayment = Pick<
  typeof payments.$inferSelect,
  'id' | 'method' | 'amount' | 'customerId' | 'collectedBy' | 'at'
>;

/** Locks one person's cash, so that their hand-overs and corrections run one at a time. */
export async function lockHolder({ db }: Scope, holderId: string): Promise<void> {
  await db
    .select({ id: memberships.id })
    .from(memberships)
    .where(eq(memberships.userId, holderId))
    .for('no key update');
}

const other = alias(cashCollections, 'other');

/** What was settled of a hand-over's shortfall, and has not been put down to a reversed payment yet. */
async function shortfallWrittenOff({ db }: Scope, handoverId: string): Promise<number> {
  const { expected, counted, carried } = found(
    await db.select().from(cashHandovers).where(eq(cashHandovers.id, handoverId)),
  );
  const reversals = await db
    .select({ taken: other.amount, undone: cashCollections.amount })
    .from(cashCollections)
    .innerJoin(other, and(eq(other.paymentId, cashCollections.paymentId), eq(other.handoverId, handoverId)))
    .where(eq(cashCollections.corrects, handoverId));
  return Math.max(0, expected - counted - carried - sumBy(reversals, ({ taken, undone }) => taken + undone));
}

/** A payment that has failed is no longer expected. If it has been counted, that hand-over is corrected. */
export async function releaseCash(scope: Scope, { id: paymentId, method }: CashPayment): Promise<void> {
  const { db, now } = scope;
  if (method !== 'cash') return;
  const ofPayment = eq(cashCollections.paymentId, paymentId);
  const [taken] = await db.select().from(cashCollections).where(ofPayment);
  if (!taken) return;
  await lockHolder(scope, taken.holderId);
  // Read again, because it may have been counted while this waited for the lock.
  const { holderId, handoverId, amount } = found(await db.select().from(cashCollections).where(ofPayment));
  if (!handoverId) {
    await db.update(cashCollections).set({ amount: 0 }).where(ofPayment);
    return;
  }
  const undone = Math.min(0, (await shortfallWrittenOff(scope, handoverId)) - amount);
  await db
    .insert(cashCollections)
    .values({ paymentId, holderId, amount: undone, corrects: handoverId, at: now });
}

const anyOpenCorrection = prepared<object>()((db) =>
  db
    .select({ seq: cashCollections.seq })
    .from(cashCollections)
    .where(and(isNotNull(cashCollections.corrects), isNull(cashCollections.handoverId)))
    .limit(1),
);

/**
 * A reversal can leave counted cash that no payment explains. Until that person's next hand-over, the office
 * explains it by a payment that names the reversed one, or that is from the same customer for just that cash.
 * This never makes the person owe anything.
 */
export async function explainCountedCash(
  scope: Scope,
  payment: CashPayment,
  reentryOf?: string,
): Promise<void> {
  const { db } = scope;
  // There is seldom one, and this look is cheaper than planning the query below.
  if ((await anyOpenCorrection(db, {})).length === 0) return;
  const otherPayment = alias(payments, 'other_payment');
  const enteredSince = db
    .select({ seq: other.seq })
    .from(other)
    .innerJoin(otherPayment, eq(otherPayment.id, other.paymentId))
    .where(
      and(
        eq(other.holderId, cashCollections.holderId),
        isNull(other.handoverId),
        gt(other.seq, cashCollections.seq),
        gt(other.amount, 0),
        or(eq(otherPayment.customerId, payments.customerId), eq(otherPayment.amount, payments.amount)),
      ),
    );
  const [reversal] = await db
    .select({
      holderId: cashCollections.holderId,
      corrects: cashCollections.corrects,
      undone: cashCollections.amount,
    })
    .from(cashCollections)
    .innerJoin(payments, eq(payments.id, cashCollections.paymentId))
    .where(
      and(
        isNull(cashCollections.handoverId),
        lt(cashCollections.amount, 0),
        reentryOf
          ? eq(payments.id, reentryOf)
          : and(sql`${payments.customerId} = ${payment.customerId}`, notExists(enteredSince)),
      ),
    )
    .orderBy(desc(cashCollections.seq))
    .limit(1);
  if (!reversal) return;
  const { holderId, corrects, undone } = reversal;
  await lockHolder(scope, holderId);
  const unexplained = Math.min(-undone, -(await holderOf(scope, holderId)).carried);
  if (unexplained <= 0 || (!reentryOf && payment.amount !== unexplained)) return;
  const amount = Math.min(payment.amount, unexplained);
  await db
    .insert(cashCollections)
    .values({ holderId, corrects, paymentId: payment.id, amount, at: payment.at });
}
