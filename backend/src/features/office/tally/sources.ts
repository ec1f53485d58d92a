// What each kind of record shares as a source of vouchers: it is found for a range, then read a batch at a time.
import type { StatementPeriod } from '@pedhi/core/api/billing/ledger';
import type { ReportLink } from '@pedhi/core/api/office/report-tables';
import { addDays, startOfDay } from '@pedhi/core/rules/calendar';
import type { Voucher } from '@pedhi/core/rules/tally-xml';
import { groupsByKey } from '@pedhi/core/rules/tax-sums';
import { and, gte, lt, lte, or, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Scope } from '../../../db/scope.ts';

const VOUCHERS_AT_ONCE = 1000;

export type BookVoucher = Voucher & { opens: ReportLink };

export interface VoucherDays extends StatementPeriod {
  /** Leaves out earlier documents that were cancelled in these days. */
  ownDaysOnly?: boolean;
  /** Days with more vouchers than this are refused. */
  most?: number;
}

/** No source reads further than shows that there are too many. */
export const mostRows = ({ most }: VoucherDays): number => (most ? most + 1 : Number.MAX_SAFE_INTEGER);

export interface Found {
  count: number;
  batches: (() => Promise<BookVoucher[]> | BookVoucher[])[];
}
export type Source = (scope: Scope, period: VoucherDays) => Promise<Found>;

export function toRead<Row>(
  rows: Row[],
  read: (batch: Row[]) => Promise<BookVoucher[]> | BookVoucher[],
): Found {
  const batches = Array.from({ length: Math.ceil(rows.length / VOUCHERS_AT_ONCE) }, (_, index) => {
    const start = index * VOUCHERS_AT_ONCE;
    return () => read(rows.slice(start, start + VOUCHERS_AT_ONCE));
  });
  return { count: rows.length, batches };
}

export const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

export function dated(day: SQLWrapper, { from, to }: StatementPeriod): SQL | undefined {
  return and(from ? gte(day, from) : undefined, to ? lte(day, to) : undefined);
}

export function during(moment: SQLWrapper, { from, to }: StatementPeriod): SQL | undefined {
  return and(
    from ? gte(moment, startOfDay(from)) : undefined,
    to ? lt(moment, startOfDay(addDays(to, 1))) : undefined,
  );
}

/** An earlier document that was cancelled in the range goes again, since Tally may already have it. */
export function datedOrCancelled(
  day: SQLWrapper,
  cancelledAt: SQLWrapper,
  period: VoucherDays,
): SQL | undefined {
  return period.ownDaysOnly ? dated(day, period) : or(dated(day, period), during(cancelledAt, period));
}

export function unlessCancelled(
  { cancelledAt }: { cancelledAt: string | null },
  voucher: BookVoucher,
): BookVoucher {
  return cancelledAt ? { ...voucher, cancelled: true, entries: [] } : voucher;
}

/** Looks rows up by the record that they are `of`. */
export function byRecord<Row extends { of: string | null }>(rows: Row[]): (id: string | null) => Row[] {
  const groups = groupsByKey(rows, ({ of }) => of);
  return (id) => groups.get(id) ?? [];
}
