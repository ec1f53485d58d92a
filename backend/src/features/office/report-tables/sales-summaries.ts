// The overview of sales and the margins, with their CSV files, from the groups of the sales report.
import type { Download } from '@pedhi/core/api/fields';
import type { Days, SALES_CHANNELS } from '@pedhi/core/api/office/profit';
import type { ReportLink } from '@pedhi/core/api/office/report-tables';
import type { Margin, MarginGroup, SalesOverview } from '@pedhi/core/api/office/sales-summaries';
import { CHANNEL_NAMES } from '@pedhi/core/rules/state-names';
import type { TaxPeriod } from '@pedhi/core/rules/tax-periods';
import type { Unit } from '@pedhi/core/rules/units';
import type { Scope } from '../../../db/scope.ts';
import { type Cell, csvDownload, withRows } from '../../../spreadsheets/csv.ts';
import { recost } from '../profit/recost.ts';
import { salesByDay } from '../reports/sales.ts';
import { toReport } from './report.ts';
import {
  addedUp,
  byCompany,
  byOutlet,
  byProduct,
  bySalesperson,
  type Group,
  type Grouping,
} from './sales-groups.ts';

type Channel = (typeof SALES_CHANNELS)[number];

const bestFirst = (groups: Group[]): Group[] =>
  groups.toSorted((a, b) => b.sales - a.sales || String(a.cells.name).localeCompare(String(b.cells.name)));
const nameOf = ({ unnamed, cells }: Group): string | null => (unnamed ? null : String(cells.name));
const channelName = (channel: Channel): string => CHANNEL_NAMES[`channel.${channel}`].en;

export async function salesOverview(
  scope: Scope,
  { first, last }: TaxPeriod,
  mostProducts?: number,
): Promise<SalesOverview> {
  const days = { from: first, to: last };
  await recost(scope);
  const sold = ({ sales, filters }: Group): { sales: number; opens: ReportLink } => ({
    sales,
    opens: toReport('sales-register', days, filters),
  });
  return {
    days: await salesByDay(scope, { first, last }),
    products: bestFirst(await byProduct(scope, days))
      .slice(0, mostProducts)
      .map((group) => {
        const { name, unit, qty } = group.cells;
        return { name: String(name), unit: unit as Unit, qty: Number(qty), ...sold(group) };
      }),
    sellers: bestFirst(await bySalesperson(scope, days)).map((group) => ({
      channel: group.filters.channel as Channel,
      name: nameOf(group),
      ...sold(group),
    })),
  };
}

export async function salesOverviewFile(scope: Scope, period: TaxPeriod): Promise<Download> {
  const { days, products, sellers } = await salesOverview(scope, period);
  const file = csvDownload(`Sales-${period.label}.csv`, [
    ['By', 'Name', 'Quantity', 'Unit', 'Sales before GST'],
    ...days.map(({ day, sales }) => ['Day', day, null, null, sales / 100]),
    ...sellers.map(({ channel, name, sales }) => [
      'Salesperson',
      name ?? channelName(channel),
      null,
      null,
      sales / 100,
    ]),
  ]);
  return withRows(file, products, ({ name, qty, unit, sales }) => ['Product', name, qty, unit, sales / 100]);
}

/** Typed lines have no cost, so among the margins they share one row. */
const byProductWithCost: Grouping = async (scope, days) => {
  const groups = await byProduct(scope, days);
  const typed = groups.filter(({ filters }) => !filters.productId);
  const together = { ...addedUp(typed), cells: { name: 'Typed lines' }, unnamed: true, filters: {} };
  return [...groups.filter(({ filters }) => filters.productId), ...(typed.length > 0 ? [together] : [])];
};

const MARGINS: Record<MarginGroup, [heading: string, Grouping]> = {
  company: ['Company', byCompany],
  product: ['Product', byProductWithCost],
  outlet: ['Outlet', (scope, days) => byOutlet(scope, days, true)],
  salesperson: ['Salesperson', bySalesperson],
};

type Wanted = Days & { by: MarginGroup };

async function marginGroups(scope: Scope, wanted: Wanted): Promise<Group[]> {
  const [, grouping] = MARGINS[wanted.by];
  await recost(scope);
  return bestFirst(await grouping(scope, wanted));
}

export async function marginsOf(scope: Scope, wanted: Wanted): Promise<Margin[]> {
  return (await marginGroups(scope, wanted)).map((group) => {
    const { sales, cost, lacksCost, filters } = group;
    const channel = (filters.channel as Channel | undefined) ?? null;
    const opens = Object.keys(filters).length > 0 ? toReport('sales-register', wanted, filters) : undefined;
    return { name: nameOf(group), channel, sales, cost, margin: sales - cost, lacksCost, opens };
  });
}

export async function marginsFile(scope: Scope, wanted: Wanted): Promise<Download> {
  const { from, to, by } = wanted;
  const [heading] = MARGINS[by];
  return withRows(
    csvDownload(`Margin-by-${by}-${from}-to-${to}.csv`, [
      [heading, 'Sales before GST', 'Cost', 'Margin', 'Note'],
    ]),
    await marginGroups({ ...scope, language: 'en' }, wanted),
    ({ cells, sales, cost, lacksCost }): Cell[] => [
      cells.name,
      sales / 100,
      cost / 100,
      (sales - cost) / 100,
      lacksCost ? 'Some sales have no cost' : null,
    ],
  );
}
