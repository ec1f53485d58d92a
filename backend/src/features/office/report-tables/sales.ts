// The sales report: a row for each group, with its cost and margin.
import type { SalesGroup } from '@pedhi/core/api/office/report-tables';
import { recost } from '../profit/recost.ts';
import { hasCosts, type ReportReader, type Row, toReport } from './report.ts';
import { rowsInHand } from './rows-in-hand.ts';
import {
  byCompany,
  byDay,
  byMonth,
  byOutlet,
  byProduct,
  byRoute,
  bySalesperson,
  type Grouping,
} from './sales-groups.ts';
import { type ColumnKey, say } from './words.ts';

const GROUPINGS: Record<SalesGroup, [Grouping, ...ColumnKey[]]> = {
  day: [byDay, 'date'],
  month: [byMonth, 'name'],
  company: [byCompany, 'name'],
  product: [byProduct, 'name', 'sku', 'company', 'qty', 'unit'],
  outlet: [byOutlet, 'name'],
  route: [byRoute, 'name', 'salesperson'],
  salesperson: [bySalesperson, 'name'],
};

export const salesReport: ReportReader = async (scope, asked) => {
  const { by = 'day' } = asked;
  const [grouping, ...naming] = GROUPINGS[by];
  await recost(scope);
  const groups = await grouping(scope, asked);
  const rows = groups.map(({ cells, filters, sales, cost, lacksCost }): Row => {
    const margin = sales - cost;
    const marginPercent = sales > 0 && !lacksCost ? Math.round((margin / sales) * 1000) / 10 : null;
    return {
      key: Object.values(filters).join(' '),
      cells: { ...cells, sales, cost, margin, marginPercent },
      opens: toReport('sales-register', asked, filters),
    };
  });
  const costs: ColumnKey[] = hasCosts(scope) ? ['cost', 'margin', 'marginPercent'] : [];
  const columns: ColumnKey[] = [...naming, 'sales', ...costs];
  // Months go in the order of time, not of their names.
  const order = by === 'month' && asked.sort === 'name' ? { ...asked, sort: 'date' } : asked;
  const warns = hasCosts(scope) && groups.some(({ lacksCost }) => lacksCost);
  return {
    columns,
    inFileOnly: ['sku', 'company'],
    named: by === 'day' ? undefined : by,
    main: 'sales',
    notes: warns ? [{ text: say(scope, 'marginLacksCost') }] : [],
    rows: rowsInHand(rows, [...columns, 'date'], order, by === 'day' || by === 'month' ? 'date' : 'sales'),
  };
};
