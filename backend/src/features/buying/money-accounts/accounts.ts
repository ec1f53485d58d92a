// The cash box and the bank accounts, and transfers between them.
import { moneyAccount, type moneyAccountApi, refuseMoney } from '@pedhi/core/api/buying/money-accounts';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import { requireVersion } from '@pedhi/core/api/versions';
import type { Day } from '@pedhi/core/rules/calendar';
import { CASH_BOX, MAIN_BANK } from '@pedhi/core/rules/money-accounts';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { moneyAccounts, moneyTransfers } from '../../../db/schema/money-accounts.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { switchOnFeature } from '../../team/businesses/trade-features.ts';

type Input<Name extends keyof typeof moneyAccountApi> = CheckedInputOf<(typeof moneyAccountApi)[Name]>;
export type Account = Omit<typeof moneyAccounts.$inferSelect, 'businessId' | 'seq'>;
type Transfer = typeof moneyTransfers.$inferSelect;

const STANDARD = [CASH_BOX, MAIN_BANK];
const MOST_BANK_ACCOUNTS = 30;

export async function accountsOf({ db }: Scope): Promise<Account[]> {
  const stored = await db.select().from(moneyAccounts).orderBy(moneyAccounts.archived, moneyAccounts.seq);
  const unset = { name: null, opening: 0, openedOn: null, archived: false };
  return [
    ...STANDARD.map((id) => stored.find((account) => account.id === id) ?? { ...unset, id }),
    ...stored.filter(({ id }) => !STANDARD.includes(id)),
  ];
}

/** Gives the cash box and the main bank account their rows, so that other rows can name them. */
export async function openStandardAccounts(scope: Scope): Promise<void> {
  await switchOnFeature(scope, 'buying');
  await scope.db
    .insert(moneyAccounts)
    .values(STANDARD.map((id) => ({ id })))
    .onConflictDoNothing();
}

export function requirePastDay({ today }: Scope, field: string, day: Day | null | undefined): void {
  if (day && day > today) throw refuseMoney.day_to_come({ field });
}

async function requireFreeName({ db }: Scope, name: string | undefined, id?: string): Promise<void> {
  if (!name) return;
  const named = and(
    sql`lower(${moneyAccounts.name}) = lower(${name})`,
    id ? ne(moneyAccounts.id, id) : undefined,
  );
  if ((await db.$count(moneyAccounts, named)) > 0) throw refuseMoney.account_name_taken();
}

export async function createBankAccount(scope: Scope, given: Input<'createBankAccount'>): Promise<Account> {
  requirePastDay(scope, 'openedOn', given.openedOn);
  await openStandardAccounts(scope);
  await requireFreeName(scope, given.name);
  if ((await scope.db.$count(moneyAccounts)) > MOST_BANK_ACCOUNTS)
    throw refuseMoney.too_many_accounts({ most: MOST_BANK_ACCOUNTS });
  return found(await scope.db.insert(moneyAccounts).values(given).returning());
}

export async function updateMoneyAccount(
  scope: Scope,
  { id, version, ...changes }: Input<'updateMoneyAccount'>,
): Promise<Account> {
  const { db } = scope;
  requirePastDay(scope, 'openedOn', changes.openedOn);
  if (changes.archived && STANDARD.includes(id)) throw refuseMoney.account_always_open();
  await openStandardAccounts(scope);
  const thisOne = eq(moneyAccounts.id, id);
  const before = found(await db.select().from(moneyAccounts).where(thisOne).for('no key update'));
  requireVersion(moneyAccount, before, version);
  await requireFreeName(scope, changes.name, id);
  const after = found(
    await db
      .update(moneyAccounts)
      .set({ id, ...changes })
      .where(thisOne)
      .returning(),
  );
  await audit(scope, {
    action: 'opening_balance_changed',
    subject: after.name ?? (id === CASH_BOX ? 'cash' : 'bank'),
    before: before.opening,
    after: after.opening,
  });
  return after;
}

export async function createTransfer(scope: Scope, given: Input<'createTransfer'>): Promise<Transfer> {
  const { db, actor, now, today } = scope;
  requirePastDay(scope, 'date', given.date);
  await openStandardAccounts(scope);
  const made = { date: given.date ?? today, createdBy: actor?.userId, createdAt: now };
  return found(
    await db
      .insert(moneyTransfers)
      .values({ ...given, ...made })
      .returning(),
  );
}

export async function cancelTransfer(
  scope: Scope,
  { id, reason }: Input<'cancelTransfer'>,
): Promise<Transfer> {
  const thisOne = eq(moneyTransfers.id, id);
  const [cancelled] = await scope.db
    .update(moneyTransfers)
    .set({ cancelledAt: scope.now, cancelReason: reason })
    .where(and(thisOne, isNull(moneyTransfers.cancelledAt)))
    .returning();
  if (!cancelled) return found(await scope.db.select().from(moneyTransfers).where(thisOne));
  await audit(scope, {
    action: 'transfer_cancelled',
    recordId: id,
    subject: cancelled.date,
    before: cancelled.amount,
    reason,
  });
  return cancelled;
}
