// A list on a wide screen: a toolbar over its table, the open record, and what can be done with the ticked rows.
import { MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import { cellOf, columnsFor, exportOf } from '@pedhi/core/api/list-tables';
import type { Page } from '@pedhi/core/api/paging';
import { groupDigits } from '@pedhi/core/rules/money';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useExport } from '@/src/api/use-export';
import { type ListRead, useRead } from '@/src/api/use-read';
import { useMember } from '@/src/auth/use-session';
import { today, useFormat, useLanguage } from '@/src/i18n/use-format';
import { useSetParams } from '../use-address';
import { space } from '@/src/theme/tokens';
import { Button } from '../button';
import { InToolbarContext } from '../chips';
import { Column, Row } from '../layout';
import type { ListScreenProps } from '../list-screen';
import { Screen } from '../screen';
import { SearchBox } from '../search-box';
import { Text } from '../text';
import type { TableColumn, TableSort } from './columns';
import { DataTable } from './data-table';
import { RangeChip } from './range-chip';
import { RecordPane } from './record-pane';
import { onKey } from './use-row-focus';
import type { TableView } from './use-table';
import { useTicks } from './use-ticks';

/** A table leaves out the cards' `header` and `footer`, and has these in their place. */
export interface TableProps<Item> extends TableView<Item> {
  list: ListRead<Item>;
  /** Compact buttons, after the filters. */
  tools?: ReactNode;
  /** Above the table. */
  notice?: ReactNode;
  /** Compact buttons for the ticked rows, beside their export. */
  actions?: (ticked: Item[]) => ReactNode;
}

function useColumns<Item>({ declared, query, sorts }: TableView<Item>): TableColumn<Item>[] {
  const { role } = useMember().business;
  const language = useLanguage();
  const day = today();
  return columnsFor(role, declared.columns)
    .filter(({ workbookOnly }) => !workbookOnly)
    .map((column) => ({
      ...column,
      heading: column.heading[language],
      sortable: sorts.includes(column.key),
      cell: (item) => cellOf(column, item, day, language),
      ink: (item) =>
        column.kind === 'money' && declared.voided?.holds(item, query) ? 'faint' : column.tone?.(item, day),
    }));
}

const readSort = (sort: string): TableSort => ({
  key: sort.replace('-', ''),
  direction: sort.startsWith('-') ? 'desc' : 'asc',
});

export function TableScreen<Item extends { id: string }>({
  table,
  title,
  subtitle,
  action,
  onBack,
  search,
  searchPlaceholder,
  filters,
  filtered,
  empty,
  detail,
}: Omit<ListScreenProps<never>, 'list'> & { table: TableProps<Item> }): ReactElement {
  const { t } = useTranslation(['tables', 'common']);
  const language = useLanguage();
  const format = useFormat();
  const { declared, query, list, setRange } = table;
  const columns = useColumns(table);
  const { choice, ticked, gathering } = useTicks(list);
  const save = useExport();
  const { openRecord } = useLocalSearchParams<{ openRecord?: string }>();
  const setParams = useSetParams();
  const open = (id?: string): void => setParams({ openRecord: id });

  // A read of its own, so that the rows need not wait for it and a new sort does not add them up again.
  const summed = useRead(declared.list, { ...query, sort: undefined, totals: true, limit: 1 });
  const totals = (summed.data as Page<Item> | undefined)?.totals;
  const counts = totals && [
    t('rows', { count: totals.count, number: groupDigits(totals.count) }),
    totals.voided > 0 &&
      t('notAdded', { what: declared.voided?.name[language], number: groupDigits(totals.voided) }),
  ];
  const [from, to] = [query.from, query.to].map((day) => day && format.day(day));
  const dates =
    from && to
      ? [...new Set([from, to])].join(' – ')
      : from
        ? t('since', { day: from })
        : to && t('until', { day: to });
  const hasSums = !!totals && Object.keys(totals.sums).length > 0;

  const narrowed = filtered || !!(search.text.trim() || search.q || query.from || query.to);

  const tickedBar = ticked.length > 0 && (
    <Row wrap>
      <Column grow gap="none" role="status">
        <Text type="strong">{t('ticked', { number: ticked.length })}</Text>
        {ticked.length === MAX_AT_ONCE && (
          <Text type="caption" ink="secondary">
            {t('mostTicked', { number: MAX_AT_ONCE })}
          </Text>
        )}
      </Column>
      {!gathering && table.actions?.(ticked)}
      <Button
        compact
        kind="second"
        icon="download-outline"
        label={t('exportTicked')}
        busy={gathering}
        onPress={() => save(exportOf(declared), { ...query, ids: choice.ids })}
      />
      <Button compact kind="quiet" label={t('untick')} onPress={() => choice.set([])} />
    </Row>
  );

  return (
    <Screen
      broad
      scroll={false}
      title={title}
      subtitle={[subtitle, dates, ...(counts ?? [])].filter(Boolean).join(' · ') || ' '}
      onBack={onBack}
      footer={tickedBar}
      action={
        <>
          <Button
            compact
            kind="quiet"
            icon="download-outline"
            label={t('excel')}
            spokenLabel={t('export')}
            disabled={!list.data?.length}
            onPress={() => save(exportOf(declared), query)}
          />
          {action}
        </>
      }
    >
      <Row wrap style={styles.toolbar}>
        <View style={styles.search}>
          <SearchBox search={search} placeholder={searchPlaceholder} />
        </View>
        <InToolbarContext value>
          {setRange && <RangeChip value={query} onChange={setRange} />}
          {filters}
          {table.tools}
        </InToolbarContext>
      </Row>
      <Column gap="xs" grow {...onKey('Escape', () => open())}>
        {table.notice}
        <View style={styles.fill}>
          <DataTable
            label={title ?? ''}
            columns={columns}
            spare={declared.spare}
            list={list}
            keyOf={({ id }) => id}
            empty={
              narrowed
                ? {
                    icon: 'search',
                    tone: 'neutral',
                    title: t('common:noMatch'),
                    hint: t('common:noMatchHint'),
                  }
                : empty
            }
            sort={query.sort ? readSort(query.sort) : undefined}
            onSort={({ key, direction }) => table.setSort(direction === 'desc' ? `-${key}` : key)}
            totals={hasSums ? totals.sums : undefined}
            choice={choice}
            onOpen={({ id }) => open(id)}
            openKey={openRecord}
          />
          {detail && !!openRecord && (
            <RecordPane key={openRecord} onClose={() => open()}>
              <detail.Screen id={openRecord} />
            </RecordPane>
          )}
        </View>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { rowGap: space.xs, paddingBottom: space.xs },
  search: { width: 320 },
});
