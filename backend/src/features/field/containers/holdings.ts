// The only code that changes a holding or its deposit. Every change is an entry in one of their two ledgers.
import { type containerApi, type Holding, refuseContainer } from '@pedhi/core/api/field/containers';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { insertRows } from '../../../db/rows.ts';
import {
  containerEntries,
  containers,
  depositEntries,
  holdings,
  isOutstanding,
} from '../../../db/schema/containers.ts';
import type { Scope } from '../../../db/scope.ts';
import { holdDeposit } from '../../billing/cash/cash.ts';

interface Key {
  customerId: string;
  containerId: string;
}
type Figures = Pick<Holding, 'held' | 'deposit'>;
type Move = Key & Pick<typeof containerEntries.$inferInsert, 'kind' | 'fulls' | 'empties' | 'note' | 'at'>;

/** By customer id, with an empty list for one who holds nothing and has no deposit. */
export async function holdingsOf({ db }: Scope, customerIds: string[]): Promise<Map<string, Holding[]>> {
  const byCustomer = new Map(customerIds.map((id): [string, Holding[]] => [id, []]));
  const { containerId, held, deposit } = holdings;
  const rows = await db
    .select({ customerId: holdings.customerId, containerId, name: containers.name, held, deposit })
    .from(holdings)
    .innerJoin(containers, eq(containers.id, containerId))
    .where(and(inArray(holdings.customerId, customerIds), isOutstanding))
    .orderBy(containers.name);
  for (const { customerId, ...holding } of rows) byCustomer.get(customerId)?.push(holding);
  return byCustomer;
}

/** The caller holds the customer's lock, under which that customer's holdings take turns. */
async function addToHolding(
  { db }: Scope,
  { customerId, containerId }: Key,
  change: Partial<Figures>,
): Promise<Figures> {
  const [before = { held: 0, deposit: 0 }] = await db
    .select({ held: holdings.held, deposit: holdings.deposit })
    .from(holdings)
    .where(and(eq(holdings.customerId, customerId), eq(holdings.containerId, containerId)));
  const after = { held: before.held + (change.held ?? 0), deposit: before.deposit + (change.deposit ?? 0) };
  if (after.deposit < 0) throw refuseContainer.more_than_deposited({ deposit: before.deposit });
  await db
    .insert(holdings)
    .values({ customerId, containerId, ...after })
    .onConflictDoUpdate({
      target: [holdings.businessId, holdings.customerId, holdings.containerId],
      set: after,
    });
  return after;
}

const insertEntries = insertRows(containerEntries);

/** A holding may fall below zero: a driver's count is never refused because the opening holding was not entered. */
export async function moveContainers(scope: Scope, move: Move): Promise<void> {
  const { held } = await addToHolding(scope, move, { held: move.fulls - move.empties });
  await insertEntries(scope.db, [{ ...move, heldAfter: held, createdBy: scope.actor?.userId }]);
}

export async function setHolding(
  scope: Scope,
  { count, ...given }: Key & { count: number; note?: string | null },
): Promise<void> {
  const [last] = await scope.db
    .select({ held: containerEntries.heldAfter })
    .from(containerEntries)
    .where(
      and(
        eq(containerEntries.customerId, given.customerId),
        eq(containerEntries.containerId, given.containerId),
      ),
    )
    .orderBy(sql`seq desc`)
    .limit(1);
  const rise = count - (last?.held ?? 0);
  await moveContainers(scope, {
    ...given,
    kind: last ? 'correction' : 'opening',
    fulls: Math.max(rise, 0),
    empties: Math.max(-rise, 0),
    at: scope.now,
  });
}

export async function recordDeposit(
  scope: Scope,
  { direction, ...given }: Key & Omit<CheckedInputOf<typeof containerApi.recordDeposit>, 'id'>,
): Promise<void> {
  const amount = direction === 'taken' ? given.amount : -given.amount;
  const { deposit } = await addToHolding(scope, given, { deposit: amount });
  await scope.db
    .insert(depositEntries)
    .values({ ...given, amount, depositAfter: deposit, createdBy: scope.actor?.userId, at: scope.now });
  if (given.method === 'cash') await holdDeposit(scope, given.customerId, amount);
}
