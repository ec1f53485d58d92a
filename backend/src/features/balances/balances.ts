// The only code that changes what a customer owes. Every change is a ledger entry.
import type { LedgerKind } from '@pedhi/core/api/ledger';
import { refuse } from '@pedhi/core/api/refusals';
import { eq, sql } from 'drizzle-orm';
import { found, prepared } from '../../db/prepared.ts';
import { insertRows } from '../../db/rows.ts';
import { customers } from '../../db/schema/customers.ts';
import { ledgerEntries } from '../../db/schema/ledger.ts';
import type { Scope } from '../../db/scope.ts';

export type CustomerRow = typeof customers.$inferSelect;

export interface Entry {
  customerId: string;
  kind: LedgerKind;
  /** Positive when the customer comes to owe more. */
  amount: number;
  recordId?: string;
  /** The document's number, or a payment's or refund's method. */
  reference?: string;
}

const selectLocked = prepared<{ ids: string[] }>()((db, { ids }) =>
  db
    .select()
    .from(customers)
    .where(sql`${customers.id} = any(${ids})`)
    .orderBy(customers.id)
    .for('no key update'),
);

const addToBalance = prepared<{ id: string; amount: number }>()((db, { id, amount }) =>
  db
    .update(customers)
    .set({ balance: sql`${customers.balance} + ${amount}` })
    .where(eq(customers.id, id))
    .returning({ balance: customers.balance }),
);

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

export async function postEntry({ db, now }: Scope, entry: Entry): Promise<void> {
  const { balance } = found(await addToBalance(db, { id: entry.customerId, amount: entry.amount }));
  await insertEntries(db, [{ ...entry, balanceAfter: balance, at: now }]);
}
