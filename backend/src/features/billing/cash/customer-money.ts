// Customers' money as it reached or left the office and the bank. Cash taken by staff arrives with their hand-over.
import type { BookEntryKind } from '@pedhi/core/rules/money-accounts';
import { type SQL, sql } from 'drizzle-orm';
import { cashCollections, cashHandovers } from '../../../db/schema/cash.ts';
import { depositEntries } from '../../../db/schema/containers.ts';
import { ledgerEntries } from '../../../db/schema/ledger.ts';
import { payments, refunds } from '../../../db/schema/payments.ts';

/** The part of an office payment that only explains cash already counted at a hand-over. */
const countedBefore = sql`(select payment_id, sum(amount) as amount from ${cashCollections}
  where corrects is not null and amount > 0 group by payment_id)`;

function paymentRows(kind: BookEntryKind, at: SQL, which: SQL): SQL {
  const sign = sql.raw(kind === 'reversal' ? '-' : '');
  return sql`select ${kind}::text as kind, p.id as record_id, p.seq, ${at} as at,
      ${sign}(p.amount - coalesce(counted.amount, 0))::bigint as amount, p.method, p.bank_account_id,
      p.customer_id as party_id, null::text as detail, coalesce(p.reference, p.note) as note
    from ${payments} p left join ${countedBefore} counted on counted.payment_id = p.id
    where ${which} and p.amount > coalesce(counted.amount, 0)
      and not exists (select from ${cashCollections} where payment_id = p.id and corrects is null)`;
}

/** Most of a bank book. Staff hold only cash, so it needs no joins, and an index can add it up. */
function straightToBank(at: SQL, which: SQL): SQL {
  return sql`select 'payment', id, seq, ${at}, amount, method, bank_account_id, customer_id, null,
      coalesce(reference, note)
    from ${payments} where status = 'captured' and method <> 'cash' and ${which}`;
}

const cashTaken = sql`p.status = 'captured' and p.method = 'cash'`;
const reversed = sql`p.status = 'failed' and p.failure = 'reversed'`;
const firstCredited = sql`(select min(at) from ${ledgerEntries}
  where customer_id = p.customer_id and record_id = p.id and kind = 'payment')`;

const CASH_ROWS = [
  paymentRows('payment', sql`p.at`, sql`${cashTaken} and p.decided_at is null`),
  paymentRows('payment', sql`p.decided_at`, sql`${cashTaken} and p.decided_at is not null`),
  sql`select 'handover', holder_id, seq, at, counted, 'cash', null::uuid, holder_id, null, note
    from ${cashHandovers} where counted > 0`,
];

const BANK_ROWS = [
  straightToBank(sql`at`, sql`decided_at is null`),
  straightToBank(sql`decided_at`, sql`decided_at is not null`),
];

const ROWS_OF_EITHER = [
  paymentRows('payment', firstCredited, reversed),
  paymentRows('reversal', sql`p.decided_at`, reversed),
  sql`select 'refund', id, seq, at, -amount, method, bank_account_id, customer_id, null, coalesce(reference, note)
    from ${refunds}`,
  sql`select 'deposit', customer_id, seq, at, amount, method, null::uuid, customer_id, null, note
    from ${depositEntries} d
    where method <> 'cash' or not exists (select from ${cashCollections} c where c.payment_id is null
      and (c.at, c.customer_id, c.holder_id, c.amount) = (d.at, d.customer_id, d.created_by, d.amount))`,
];

export type Book = 'cash' | 'bank';

export const isInBook = (book: Book): SQL => (book === 'cash' ? sql`method = 'cash'` : sql`method <> 'cash'`);

/**
 * Rows of kind, record_id, seq, at, amount, method, bank_account_id, party_id, detail and note.
 * They hold all of the book's, and a few of the other's, which `isInBook` leaves out.
 * A payment that had to be settled, such as a cheque, counts from the moment that it was.
 */
export function customerMoney(book: Book): SQL {
  const rows = [...ROWS_OF_EITHER, ...(book === 'cash' ? CASH_ROWS : BANK_ROWS)];
  return sql.join(rows, sql` union all `);
}
