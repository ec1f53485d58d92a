// Debtors and creditors at the end of a day. Each figure is the closing balance of that party's statement.
import { formatPhone } from '@pedhi/core/rules/phone';
import { type SQL, sql } from 'drizzle-orm';
import { customers } from '../../../db/schema/customers.ts';
import { ledgerEntries } from '../../../db/schema/ledger.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { supplierEntries } from '../../buying/suppliers/statement.ts';
import { during } from '../tally/sources.ts';
import type { Asked, Report, ReportReader } from './report.ts';
import { rowsInHand } from './rows-in-hand.ts';
import type { ColumnKey } from './words.ts';

type Party = Record<'id' | 'name', string> & Record<'phone' | 'gstin', string | null> & { due: number };

const COLUMNS: ColumnKey[] = ['name', 'phone', 'gstin', 'owed', 'advance'];

async function duesReport(
  scope: Scope,
  asked: Asked,
  of: 'customer' | 'supplier',
  parties: SQL,
): Promise<Report> {
  const { rows } = await scope.db.execute<Party>(sql`select * from (${parties}) parties where due <> 0`);
  const dues = rows.map(({ id, name, phone, gstin, due }) => ({
    key: id,
    cells: { name, gstin, phone: phone && formatPhone(phone), [due > 0 ? 'owed' : 'advance']: Math.abs(due) },
    opens: { kind: `${of}_statement` as const, id, query: { until: asked.to } },
  }));
  return {
    columns: COLUMNS,
    inFileOnly: ['gstin'],
    named: of === 'customer' ? 'outlet' : of,
    main: 'owed',
    rows: rowsInHand(dues, COLUMNS, asked, 'owed'),
  };
}

export const debtors: ReportReader = (scope, asked) =>
  duesReport(
    scope,
    asked,
    'customer',
    sql`select id, name, phone, gstin, due from ${customers} join (
      select customer_id, sum(amount) as due from ${ledgerEntries}
      where ${during(ledgerEntries.at, { to: asked.to })} group by customer_id
    ) entries on customer_id = id`,
  );

export const creditors: ReportReader = (scope, asked) =>
  duesReport(
    scope,
    asked,
    'supplier',
    sql`select id, name, phone, gstin, opening_dues + coalesce(added, 0) as due from ${suppliers} left join (
      select supplier_id, sum(amount) as added from ${supplierEntries(asked.to)} group by supplier_id
    ) sums on supplier_id = id`,
  );
