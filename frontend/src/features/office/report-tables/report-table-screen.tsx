// Any report: a table on a wide screen, and cards on a phone.
import { profitApi } from '@pedhi/core/api/office/profit';
import {
  AS_ON_REPORTS,
  reportFilters,
  type ReportName,
  type ReportRow,
} from '@pedhi/core/api/office/report-tables';
import { reportApi } from '@pedhi/core/api/office/reports';
import { AGE_BANDS } from '@pedhi/core/rules/ageing';
import { groupDigits } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/button';
import { InToolbarContext } from '@/src/components/chips';
import { Column, Row, useWide } from '@/src/components/layout';
import { PagedList } from '@/src/components/paged-list';
import type { EmptyProps } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { SearchBox } from '@/src/components/search-box';
import type { TableColumn } from '@/src/components/table/columns';
import { DataTable } from '@/src/components/table/data-table';
import { useSeesCosts } from '@/src/features/office/profit/profit-tiles';
import { useSearchParam, useSetParams } from '@/src/components/use-address';
import { space } from '@/src/theme/tokens';
import { openLink } from './links';
import { RowCard, TotalsCard } from './report-cards';
import { ReportChoices } from './report-choices';
import { CsvButton, ReportDates, ReportFiles, ReportNotes } from './report-parts';
import { type ReportRead, useReport } from './use-report';

/** A voucher's other ledgers would leave no room for its party's name. */
const ON_PAPER_ONLY = 'against';

/** So that a register fits a laptop. The other columns take the table's own widths. */
const WIDTHS: Record<string, number> = {
  type: 116,
  number: 148,
  sales: 168,
  averageCost: 148,
  method: 84,
  unit: 84,
  sku: 110,
  phone: 140,
  gstRate: 72,
  roundOff: 92,
  amount: 116,
  cgst: 124,
  sgst: 124,
  igst: 124,
  tax: 132,
  ...Object.fromEntries([...AGE_BANDS, 'owed', 'advance'].map((key) => [key, 116])),
};

function ReportTable({
  query,
  list,
  summary,
  title,
  empty,
}: ReportRead & { title: string; empty: EmptyProps }): ReactElement {
  const setParams = useSetParams();
  // The headings stay while the rows are read again in another order.
  const [headings, setHeadings] = useState(summary?.columns);
  if (summary && summary.columns !== headings) setHeadings(summary.columns);
  const columns = (headings ?? [])
    .filter(({ key }) => key !== ON_PAPER_ONLY)
    .map((column): TableColumn<ReportRow> => ({
      ...column,
      width: WIDTHS[column.key],
      cell: ({ cells }) => cells[column.key],
    }));
  return (
    <DataTable
      label={title}
      columns={columns}
      list={list}
      keyOf={({ key }) => key}
      empty={empty}
      sort={query.sort ? { key: query.sort, direction: query.direction ?? 'asc' } : undefined}
      onSort={({ key, direction }) => setParams({ sort: key, direction })}
      totals={summary && Object.keys(summary.totals).length > 0 ? summary.totals : undefined}
      onOpen={({ opens }) => opens && openLink(opens)}
    />
  );
}

export function ReportTableScreen({ name, by }: { name: ReportName; by?: string }): ReactElement {
  const { t } = useTranslation(['reportTables', 'tables', 'profit', 'common']);
  const wide = useWide();
  const search = useSearchParam();
  const asOn = AS_ON_REPORTS.includes(name);
  const searches =
    asOn || name === 'gst-documents' || (name === 'sales' && (by === 'product' || by === 'outlet'));
  const report = useReport(name, searches ? search.q : undefined);
  const { query, list, summary, subtitle } = report;
  const title = t(name);
  const empty: EmptyProps = query.q
    ? { icon: 'search', tone: 'neutral', title: t('common:noMatch'), hint: t('common:noMatchHint') }
    : { icon: 'bar-chart', title: t(asOn ? 'nothingOnDay' : 'nothing'), hint: t('nothingHint') };

  const files = !!summary?.count && <ReportFiles query={query} />;
  const valued = useSeesCosts() && name === 'stock';
  const costs = valued && (
    <Button
      compact
      kind="second"
      icon="pricetags-outline"
      label={t('profit:costs')}
      onPress={() => router.push('/costs')}
    />
  );
  const { from, to } = query;
  const csv =
    !!summary?.count &&
    (name === 'gst' ? (
      <CsvButton file={reportApi.getGstReportFile} input={{ from, to }} />
    ) : (
      valued && wide && <CsvButton file={profitApi.getStockValueFile} input={{ on: to }} />
    ));
  const narrowed = reportFilters.keyof().options.some((key) => query[key] !== undefined);
  const choices = <ReportChoices query={query} narrowed={narrowed} />;
  const searchBox = searches && <SearchBox search={search} />;
  const notes = summary && <ReportNotes notes={summary.notes} />;

  if (!wide)
    return (
      <Screen scroll={false} title={title} subtitle={subtitle} action={costs || csv} footer={files}>
        {choices}
        <ReportDates query={query} />
        {searchBox}
        <PagedList
          list={list}
          keyOf={({ key }) => key}
          header={
            !!summary?.count && (
              <>
                <TotalsCard {...summary} />
                {notes}
              </>
            )
          }
          renderRow={(row) => (summary ? <RowCard row={row} summary={summary} /> : <></>)}
          empty={empty}
          search={searches ? search : undefined}
          typedInto={searches}
        />
      </Screen>
    );

  const count = summary && t('tables:rows', { count: summary.count, number: groupDigits(summary.count) });
  return (
    <Screen
      broad
      scroll={false}
      title={title}
      subtitle={[subtitle, count].filter(Boolean).join(' · ')}
      action={
        <>
          {costs}
          {csv}
          {files}
        </>
      }
    >
      <Row wrap style={styles.toolbar}>
        {choices}
        <InToolbarContext value>
          <ReportDates query={query} />
        </InToolbarContext>
        {searchBox && <View style={styles.search}>{searchBox}</View>}
      </Row>
      <Column gap="sm" grow>
        {notes}
        <ReportTable key={`${name} ${by}`} {...report} title={title} empty={empty} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { rowGap: 0, columnGap: space.lg, paddingBottom: space.xs },
  search: { flexGrow: 1, flexBasis: 200, maxWidth: 320 },
});
