// Adds up stored tax amounts for reports.
import type { TaxAmounts } from './pricing.ts';

export function sumAmounts(rows: readonly TaxAmounts[]): TaxAmounts {
  const sum = { taxable: 0, cgst: 0, sgst: 0, igst: 0 };
  for (const { taxable, cgst, sgst, igst } of rows) {
    sum.taxable += taxable;
    sum.cgst += cgst;
    sum.sgst += sgst;
    sum.igst += igst;
  }
  return sum;
}

/** A credit note's row, as it counts against sales. Subtracting from 0 avoids JavaScript's negative zero. */
export function negated<Row extends TaxAmounts>(row: Row): Row {
  return { ...row, taxable: 0 - row.taxable, cgst: 0 - row.cgst, sgst: 0 - row.sgst, igst: 0 - row.igst };
}

/** Rows that share a key, in order of first appearance. */
export function groupsOf<Row>(rows: readonly Row[], keyOf: (row: Row) => string | number): [Row, ...Row[]][] {
  return [...groupsByKey(rows, keyOf).values()];
}

/** The same groups, to be looked up by their key. */
export function groupsByKey<Row, Key>(
  rows: readonly Row[],
  keyOf: (row: Row) => Key,
): Map<Key, [Row, ...Row[]]> {
  const groups = new Map<Key, [Row, ...Row[]]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}

/** One row for each key, holding the sum of its rows' amounts. */
export function summedBy<Row extends TaxAmounts>(
  rows: readonly Row[],
  keyOf: (row: Row) => string | number,
): Row[] {
  return groupsOf(rows, keyOf).map((group) => ({ ...group[0], ...sumAmounts(group) }));
}
