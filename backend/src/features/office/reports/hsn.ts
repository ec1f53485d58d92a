// A period's goods by HSN code, and the accountant's corrections of those codes.
import type { Page, PageQuery } from '@pedhi/core/api/paging';
import { refuseReport, type SoldItem } from '@pedhi/core/api/office/reports';
import type { Month } from '@pedhi/core/rules/calendar';
import type { HsnSale } from '@pedhi/core/rules/gst-returns';
import type { TaxPeriod } from '@pedhi/core/rules/tax-periods';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { requirePosition, toCursor } from '../../../db/cursors.ts';
import { found } from '../../../db/prepared.ts';
import { hsnCorrections } from '../../../db/schema/hsn-corrections.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { buyerGstinOf, documentsOfReturn, filedMonthsOf } from './filer.ts';
import { CREDITED, INVOICED, ofFirstInvoice, type Source, summedAmounts, taxLines, total } from './lines.ts';

const monthOf = (day: SQLWrapper): SQL<Month> => sql`to_char(${day}, 'YYYY-MM')`;
const keyOf = ({ hsn, description }: Omit<SoldItem, 'reportedAs'>): string => `${description} ${hsn}`;

/** `hsn` is the code to report. A note takes its invoice's correction, unless its own month has one. */
export async function readHsnSales(
  scope: Scope,
  source: Source,
  period: TaxPeriod,
): Promise<(HsnSale & { billedAs: string })[]> {
  const { documents, lines, documentId } = source;
  const keys = {
    description: lines.description,
    registered: sql<boolean>`${buyerGstinOf(source)} is not null`,
    hsn: lines.hsn,
    unit: lines.unit,
    gstRate: lines.gstRate,
    month: monthOf(lines.issuedOn).as('month'),
    soldIn: monthOf(ofFirstInvoice(source, 'issued_on')).as('sold_in'),
  };
  const sales = await scope.db
    .select({ ...keys, qty: total(lines.qty), ...summedAmounts(source) })
    .from(documents)
    .innerJoin(lines, eq(documentId, documents.id))
    .where(and(documentsOfReturn(scope, source, period), taxLines(source, period)))
    .groupBy(...Object.values(keys))
    .orderBy(lines.description);
  const corrections = await scope.db.select().from(hsnCorrections);
  const codes = new Map(corrections.map((each) => [each.month + keyOf(each), each.reportedAs]));
  return sales.map(({ month, soldIn, ...sale }) => ({
    ...sale,
    billedAs: sale.hsn,
    hsn: codes.get(month + keyOf(sale)) ?? codes.get(soldIn + keyOf(sale)) ?? sale.hsn,
  }));
}

async function soldItems(scope: Scope, period: TaxPeriod): Promise<SoldItem[]> {
  const sales = [
    ...(await readHsnSales(scope, INVOICED, period)),
    ...(await readHsnSales(scope, CREDITED, period)),
  ];
  const items = sales.map(({ billedAs, description, hsn }) => ({
    hsn: billedAs,
    description,
    reportedAs: hsn,
  }));
  return groupsOf(items, keyOf)
    .map(([item]) => item)
    .sort((a, b) => keyOf(a).localeCompare(keyOf(b)));
}

/** The cursor is the last item shown. */
export async function pageOfSoldItems(
  scope: Scope,
  period: TaxPeriod,
  { q = '', limit, cursor }: PageQuery,
): Promise<Page<SoldItem>> {
  const after = cursor ? requirePosition(cursor, z.string()) : '';
  const rest = (await soldItems(scope, period)).filter(
    (item) =>
      keyOf(item).localeCompare(after) > 0 &&
      `${keyOf(item)} ${item.reportedAs}`.toLowerCase().includes(q.toLowerCase()),
  );
  const last = rest.length > limit ? rest[limit - 1] : undefined;
  return { items: rest.slice(0, limit), nextCursor: last ? toCursor(keyOf(last)) : null };
}

export async function correctHsn(scope: Scope, period: TaxPeriod, item: SoldItem): Promise<SoldItem> {
  const [filed] = await filedMonthsOf(scope, period);
  if (filed) throw refuseReport.period_filed({ month: filed.month });
  const before = found((await soldItems(scope, period)).filter((sold) => keyOf(sold) === keyOf(item)));
  const { businessId, month, hsn, description } = hsnCorrections;
  await scope.db
    .insert(hsnCorrections)
    .values(period.months.map((each) => ({ ...item, month: each })))
    .onConflictDoUpdate({
      target: [businessId, month, hsn, description],
      set: { reportedAs: item.reportedAs },
    });
  await audit(scope, {
    action: 'hsn_corrected',
    subject: `${item.description} (${period.label})`,
    before: before.reportedAs,
    after: item.reportedAs,
  });
  return item;
}
