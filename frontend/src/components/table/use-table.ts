// The sort and the dates of a list that shows as a table, which are kept in the address.
import type { Endpoint, InputOf } from '@pedhi/core/api/endpoint';
import { day } from '@pedhi/core/api/fields';
import type { ListTable } from '@pedhi/core/api/list-tables';
import type { DateRange } from '@pedhi/core/api/paging';
import type { z } from 'zod';
import { useParam, useSetParams } from '../use-address';
import { useWide } from '../layout';

export interface TableView<Row> {
  declared: ListTable<Endpoint, Row>;
  /** The whole of what the list is asked: search, filters, dates and sort. */
  query: DateRange & { q?: string; sort?: string; status?: unknown };
  sorts: string[];
  setSort: (sort: string) => void;
  /** Left out when the rows have no date to go by. */
  setRange?: (range: DateRange) => void;
}

interface Options {
  /** False keeps the cards, even on a wide screen. */
  enabled?: boolean;
  /** False when the screen picks its own day. */
  dated?: boolean;
}

/** Ask the list for `query`. On a narrow screen there is no `view`, and `query` is just the `filters`. */
export function useTable<List extends Endpoint, Row, const Filters extends InputOf<List>>(
  declared: ListTable<List, Row>,
  filters: Filters,
  { enabled = true, dated = 'from' in declared.list.input.shape }: Options = {},
): { query: Filters & DateRange; view?: TableView<Row> } {
  const sorts = (declared.list.input.shape.sort as z.ZodOptional<z.ZodEnum>).unwrap().options.map(String);
  const [sort, setSort] = useParam('sort', sorts);
  const [from] = useParam('from', day);
  const [to] = useParam('to', day);
  const setParams = useSetParams();
  if (!useWide() || !enabled) return { query: filters };

  const query = { ...filters, ...(dated && { from, to }), sort };
  const setRange = (range: DateRange): void => setParams({ from: range.from, to: range.to });
  return { query, view: { declared, query, sorts, setSort, setRange: dated ? setRange : undefined } };
}
