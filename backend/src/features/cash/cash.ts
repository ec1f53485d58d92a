// Puts cash taken in the field in someone's hands, and takes it from them at a hand-over.
import { type cashApi, type Handover, refuseCash } from '@pedhi/core/api/cash';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import { sumBy } from '@pedhi/core/rules/exact';
import type { PaymentMethod } from '@pedhi/core/rules/payment-states';
import { may } from '@pedhi/core/rules/roles';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { found, prepared } from '../../db/prepared.ts';
import { insertRows } from '../../db/rows.ts';
import { cashCollections, cashHandovers } from '../../db/schema/cash.ts';
import { memberships } from '../../db/schema/members.ts';
import type { MemberScope, Scope } from '../../db/scope.ts';
import { collectedAmount, getCashHolder } from './reads.ts';

const selectRole = prepared<{ userId: string }>()((db, { userId }) =>
  db.select({ role: memberships.role }).from(memberships).where(eq(memberships.userId, userId)),
);

const insertCollections = insertRows(cashCollections);

/** Does nothing unless the payment is cash. What the Owner or the accountant takes is in the office already. */
export async function holdCash(
  { db, actor }: Scope,
  payment: { id: string; method: PaymentMethod; collectedBy: string | null },
): Promise<void> {
  const holderId = payment.collectedBy;
  if (payment.method !== 'cash' || !holderId) return;
  const { role } = holderId === actor?.userId ? actor : found(await selectRole(db, { userId: holderId }));
  if (!may(role, 'payments.manage')) await insertCollections(db, [{ paymentId: payment.id, holderId }]);
}

export async function receiveCash(
  scope: MemberScope,
  { id: holderId, expected, counted, carry, note }: CheckedInputOf<typeof cashApi.receiveCash>,
): Promise<Handover> {
  const { db, actor, now } = scope;
  if (holderId === actor.userId && actor.role !== 'owner') throw refuseCash.own_cash();
  // One person's hand-overs take turns here.
  await db
    .select({ id: memberships.id })
    .from(memberships)
    .where(eq(memberships.userId, holderId))
    .for('no key update');
  const { carried } = await getCashHolder(scope, holderId);
  const inHand = await db
    .select({ id: cashCollections.paymentId, amount: collectedAmount })
    .from(cashCollections)
    .where(and(eq(cashCollections.holderId, holderId), isNull(cashCollections.handoverId)));
  const held = carried + sumBy(inHand, ({ amount }) => amount);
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
  // By id, so that a payment that has arrived since the count stays in hand.
  await db
    .update(cashCollections)
    .set({ handoverId: handover.id })
    .where(sql`${cashCollections.paymentId} = any(${sql.param(inHand.map(({ id }) => id))})`);
  return { ...handover, receivedByName: actor.name };
}
