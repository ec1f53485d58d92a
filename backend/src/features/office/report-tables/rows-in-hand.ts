// The rows of a report that is worked out whole, such as one of products or of parties. They can be searched and sorted.
import { sumBy } from '@pedhi/core/rules/exact';
import { z } from 'zod';
import { requirePosition, toCursor } from '../../../db/cursors.ts';
import type { Asked, Cells, Row, Rows } from './report.ts';
import { type ColumnKey, factsOf } from './words.ts';

const ALPHABET = new Intl.Collator('en', { numeric: true });

function compare(a: Cells[ColumnKey], b: Cells[ColumnKey]): number {
  return typeof a === 'string' || typeof b === 'string'
    ? ALPHABET.compare(String(a ?? ''), String(b ?? ''))
    : (a ?? 0) - (b ?? 0);
}

function matching(rows: Row[], q: string | undefined): Row[] {
  if (!q) return rows;
  const words = q.toLowerCase().split(/\s+/);
  return rows.filter(({ cells }) => {
    const text = Object.values(cells).filter((cell) => typeof cell === 'string');
    return words.every((word) => text.some((each) => each.toLowerCase().includes(word)));
  });
}

/** For rows whose order means something, such as the lines of a statement of profit. */
export function rowsAsGiven(rows: Row[], columns: ColumnKey[]): Rows {
  const totalOf = (key: ColumnKey): number => sumBy(rows, ({ cells }) => Number(cells[key] ?? 0));
  return {
    whole: () =>
      Promise.resolve({
        count: rows.length,
        totals: Object.fromEntries(
          columns.flatMap((key) => (factsOf(key).adds ? [[key, totalOf(key)]] : [])),
        ),
      }),
    page(limit, cursor) {
      const start = cursor ? requirePosition(cursor, z.int().min(0)) : 0;
      const end = start + limit;
      const nextCursor = end < rows.length ? toCursor(end) : null;
      return Promise.resolve({ items: rows.slice(start, end), nextCursor });
    },
  };
}

/** Unless another order is asked for, the greatest of `usualOrder` comes first. */
export function rowsInHand(
  all: Row[],
  columns: ColumnKey[],
  { q, sort, direction }: Asked,
  usualOrder: ColumnKey,
): Rows {
  const asked = columns.find((key) => key === sort);
  const by = asked ?? usualOrder;
  const sign = asked && direction !== 'desc' ? 1 : -1;
  const rows = matching(all, q).toSorted(
    (a, b) =>
      sign * compare(a.cells[by], b.cells[by]) ||
      compare(a.cells.name, b.cells.name) ||
      compare(a.key, b.key),
  );
  return { ...rowsAsGiven(rows, columns), sortable: true };
}
