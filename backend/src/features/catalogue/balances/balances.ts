// The only code that changes what a customer owes. Every change is a ledger entry.
import type { LedgerKind } from '@pedhi/core/api/billing/ledger';
import { refuse } from '@pedhi/core/api/refusals';
import type { Moment } from '@pedhi/core/rules/calendar';
import { eq, sql } from 'drizzle-orm';
import { found, prepared } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { customers } from '../../../db/schema/customers.ts';
import { ledgerEntries } from '../../../db/schema/ledger.ts';
import { bounceCharges, refunds } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';

export type CustomerRow = typeof customers.$inferSelect;

export interface Entry {
  customerId: string;
  kind: LedgerKind;
  /** Positive when the customer comes to owe more. */
  amount: number;
  recordId?: string;
  /** The document's number, or a payment's or refund's method. */
  reference?: string;
  /** When it happened, if that was before now. */
  at?: Moment;
}

/** Where a customer stands. `openingDues` less `openingPaid` is still owed, or if negative is an advance. */
export type Account = Pick<
  CustomerRow,
  'id' | 'name' | 'guest' | 'balance' | 'openingDues' | 'openingPaid'
> & {
  /** Money was refunded out of a payment that has since been reversed. */
  owesRefunds: boolean;
  owesCharges: boolean;
};

/** An `Account`, for a query on `customers`. */
export const accountColumns = {
  id: customers.id,
  name: customers.name,
  guest: customers.guest,
  balance: customers.balance,
  openingDues: customers.openingDues,
  openingPaid: customers.openingPaid,
  owesRefunds:
    sql<boolean>`exists (select from ${refunds} where customer_id = customers.id and uncovered > 0)`.as(
      'owes_refunds',
    ),
  owesCharges:
    sql<boolean>`exists (select from ${bounceCharges} where customer_id = customers.id and unpaid > 0)`.as(
      'owes_charges',
    ),
};

const selectLocked = prepared<{ ids: string[] }>()((db, { ids }) =>
  db
    .select()
    .from(customers)
    .where(sql`${customers.id} = any(${ids})`)
    .orderBy(customers.id)
    .for('no key update'),
);

const post = prepared<Record<keyof Entry, string | number | null>>()((db, entry) => {
  const { id, balance } = customers;
  const account = db.$with('account').as(
    db
      .update(customers)
      .set({ balance: sql`${balance} + ${entry.amount}` })
      .where(eq(id, entry.customerId))
      .returning(accountColumns),
  );
  const written = db.$with('written', {}).as(
    sql`insert into ${ledgerEntries} (customer_id, kind, amount, record_id, reference, at)
      select id, ${entry.kind}, ${entry.amount}, ${entry.recordId}, ${entry.reference}, ${entry.at} from account`,
  );
  return db.with(account, written).select().from(account);
});

const insertEntries = insertRows(ledgerEntries);

/** The first lock of any write that moves money: one customer's invoices and payments then take turns. */
export async function lockCustomers({ db }: Scope, ids: string[]): Promise<CustomerRow[]> {
  const locked = await selectLocked(db, { ids });
  if (locked.length < new Set(ids).size) throw refuse.not_found();
  return locked;
}

export async function lockCustomer(scope: Scope, id: string): Promise<CustomerRow> {
  return found(await lockCustomers(scope, [id]));
}

export async function lockAccount(scope: Scope, id: string): Promise<Account> {
  // Lock first and read in a second statement: one that waited for the lock would still see the other tables as they were
  // before the wait.
  await lockCustomer(scope, id);
  return found(await scope.db.select(accountColumns).from(customers).where(eq(customers.id, id)));
}

/** Also locks the customer. */
export async function postEntry(
  { db, now }: Scope,
  { customerId, kind, amount, recordId, reference, at = now }: Entry,
): Promise<Account> {
  return found(
    await post(db, {
      customerId,
      kind,
      amount,
      recordId: recordId ?? null,
      reference: reference ?? null,
      at,
    }),
  );
}

/** Adds to the opening dues of any number of locked customers, each named once. */
export async function postOpeningDues(
  { db, now }: Scope,
  changes: Pick<Entry, 'customerId' | 'amount'>[],
): Promise<void> {
  if (changes.length === 0) return;
  await db.execute(sql`update ${customers}
    set balance = balance + change.amount, opening_dues = opening_dues + change.amount
    from json_to_recordset(${JSON.stringify(changes)}) as change ("customerId" uuid, amount bigint)
    where id = change."customerId"`);
  await insertEntries(
    db,
    changes.map((change) => ({ ...change, kind: 'opening', at: now })),
  );
}
