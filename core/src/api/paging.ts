// Every list takes a search, a size and a cursor, and gives one page.
import { z } from 'zod';
import { anyText, day, flag } from './fields.ts';
import { problem } from './problems.ts';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;

export const pageQuery = z.object({
  q: anyText(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: anyText(2000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

/** Both days are included, and either may be left open. */
export const dateRange = z
  .object({ from: day.optional(), to: day.optional() })
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    problem(
      { en: 'The last day cannot be before the first.', hi: 'आखिरी दिन पहले दिन से पहले नहीं हो सकता।' },
      'to',
    ),
  );
export type DateRange = z.infer<typeof dateRange>;

/** A minus before the name puts the greatest or latest first. */
type SortField<Name extends string> = z.ZodOptional<z.ZodEnum<{ [Sort in Name | `-${Name}`]: Sort }>>;
type TableFields<Name extends string> = typeof pageQuery.shape & {
  sort: SortField<Name>;
  totals: z.ZodOptional<typeof flag>;
};

/** The input of a list that a wide screen shows as a table. */
export function tableQuery<const Name extends string>(...sorts: Name[]): z.ZodObject<TableFields<Name>> {
  const sort = z.enum(sorts.flatMap((name) => [name, `-${name}`])).optional() as unknown as SortField<Name>;
  return pageQuery.extend({ sort, totals: flag.optional() });
}

/** The same for records that have a date. Add its filters with `safeExtend`. */
export function datedTableQuery<const Name extends string>(
  ...sorts: Name[]
): z.ZodObject<typeof dateRange.shape & TableFields<Name | 'date'>> {
  return dateRange.safeExtend(tableQuery<Name | 'date'>('date', ...sorts).shape);
}

export interface TableQuery extends PageQuery, DateRange {
  sort?: string;
  totals?: boolean;
}

/** Of every row that matches, on whatever page. */
const listTotals = z.object({
  count: z.number(),
  /** How many of them are cancelled, reversed or failed. `sums` leaves those out. */
  voided: z.number(),
  sums: z.record(z.string(), z.number()),
});
export type ListTotals = z.infer<typeof listTotals>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
  /** Given when `totals=true` asks for them. */
  totals?: ListTotals;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export function tablePageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<ReturnType<typeof pageOf<Item>>['shape'] & { totals: z.ZodOptional<typeof listTotals> }> {
  return pageOf(item).extend({ totals: listTotals.optional() });
}
