// Debtors and creditors at the end of a day. Each figure is the closing balance of that party's statement.
import { AGE_BANDS, ageDues, type Ageing } from '@pedhi/core/rules/ageing';
import { totalOf } from '@pedhi/core/rules/allocation';
import type { Day } from '@pedhi/core/rules/calendar';
import { formatPhone } from '@pedhi/core/rules/phone';
import { type SQL, sql } from 'drizzle-orm';
import { customers } from '../../../db/schema/customers.ts';
import { purchaseBills } from '../../../db/schema/purchase-bills.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { datedEntries } from '../../billing/ledger/dated-entries.ts';
import { datedBills } from '../../billing/payments/bills.ts';
import { supplierEntries, undatedOpeningDues } from '../../buying/suppliers/statement.ts';
import { byRecord, during } from '../tally/sources.ts';
import type { Asked, Report, ReportReader, Row } from './report.ts';
import { rowsInHand } from './rows-in-hand.ts';
import { type ColumnKey, say, type Word } from './words.ts';

type Party = Record<'id' | 'name', string> & Record<'phone' | 'gstin', string | null> & { due: number };

interface Book {
  of: 'customer' | 'supplier';
  /** Selects each `Party` as on the day. */
  parties: SQL;
  /** Selects the party, due date and amount of what is unpaid now. */
  unpaid: SQL;
}

/** Which bills were unpaid on a past day is not kept, so only today's dues have ages. They are those of the Ledger. */
async function agesOf({ db, today }: Scope, { unpaid }: Book): Promise<(party: Party) => Ageing> {
  const { rows } = await db.execute<{ of: string; dueOn: Day; amount: number }>(
    sql`select party as of, due_on as "dueOn", sum(amount) as amount from (${unpaid}) unpaid (party, due_on, amount) group by 1, 2`,
  );
  const billsOf = byRecord(rows);
  return ({ id, due }) => ageDues(billsOf(id), due - totalOf(billsOf(id)), today);
}

async function duesReport(scope: Scope, asked: Asked, book: Book): Promise<Report> {
  const { rows } = await scope.db.execute<Party>(sql`select * from (${book.parties}) parties where due <> 0`);
  const ageingOf = asked.to === scope.today ? await agesOf(scope, book) : undefined;
  const dues = rows.map((party): Row => {
    const { id, name, phone, gstin, due } = party;
    const ages = Object.entries((due > 0 && ageingOf?.(party)) || {}).filter(([, amount]) => amount !== 0);
    const figures = due > 0 ? { owed: due, ...Object.fromEntries(ages) } : { advance: -due };
    return {
      key: id,
      cells: { name, gstin, phone: phone && formatPhone(phone), ...figures },
      opens: { kind: `${book.of}_statement`, id, query: { until: asked.to } },
    };
  });
  const bands = AGE_BANDS.filter((band) => dues.some(({ cells }) => cells[band]));
  const isAged = bands.some((band) => band !== 'undated');
  const columns: ColumnKey[] = ['name', 'phone', 'gstin', 'owed', ...(isAged ? bands : []), 'advance'];
  const notes: Word[] = ['agesOfDues'];
  if (dues.some(({ cells }) => Number(cells.undated) < 0)) notes.push('onAccount');
  return {
    columns,
    inFileOnly: isAged ? ['gstin', 'phone'] : ['gstin'],
    named: book.of === 'customer' ? 'outlet' : 'supplier',
    main: 'owed',
    notes: isAged ? [{ text: notes.map((note) => say(scope, note)).join(' ') }] : [],
    rows: rowsInHand(dues, columns, asked, 'owed'),
  };
}

export const debtors: ReportReader = (scope, asked) =>
  duesReport(scope, asked, {
    of: 'customer',
    parties: sql`select id, name, phone, gstin, due from ${customers} join (
      select customer_id, sum(amount) as due from ${datedEntries(sql`true`)}
      where ${during(sql`at`, { to: asked.to })} group by customer_id
    ) sums on customer_id = id`,
    unpaid: sql`select customer_id, due_on, amount from ${datedBills(sql`true`)} bills`,
  });

export const creditors: ReportReader = (scope, asked) =>
  duesReport(scope, asked, {
    of: 'supplier',
    parties: sql`select id, name, phone, gstin, ${undatedOpeningDues} + coalesce(added, 0) as due from ${suppliers} left join (
      select supplier_id, sum(amount) as added from ${supplierEntries(asked.to)} group by supplier_id
    ) sums on supplier_id = id`,
    unpaid: sql`select supplier_id, due_on, due from ${purchaseBills} where due > 0`,
  });
