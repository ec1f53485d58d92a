// A table of any length, which fills the room it is given. Where that is too narrow it drops its spare columns, and then slides sideways.
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import type { ListRead } from '@/src/api/use-read';
import { useFormat } from '@/src/i18n/use-format';
import { radius, size, space } from '@/src/theme/tokens';
import { useTextScale } from '@/src/theme/use-text-scale';
import { useTheme } from '@/src/theme/use-theme';
import { Empty, type EmptyProps, NotLoaded, SavedCopyNotice } from '../read-states';
import type { Choice } from '../use-choice';
import { type CellValue, fitted, type TableColumn, type TableSort, widthOfAll, withinRoom } from './columns';
import { HeadingRow, RecordRow, SCROLL_BAR_ROOM, TotalsRow, useRowHeight } from './table-rows';
import { useRowFocus } from './use-row-focus';

export interface DataTableProps<Item> {
  /** Read out as the table's name. */
  label: string;
  columns: TableColumn<Item>[];
  /** The keys of the columns that can be done without, the least useful first. */
  spare?: string[];
  /** Rows that are already in hand go through `localList`. */
  list: ListRead<Item>;
  keyOf: (item: Item) => string;
  empty?: EmptyProps;
  /** The table only shows the order: whoever gives the rows sorts them. */
  sort?: TableSort;
  onSort?: (sort: TableSort) => void;
  /** By column key, pinned under the rows. */
  totals?: Record<string, CellValue>;
  /** From `useChoice`. It gives each row a tick box. */
  choice?: Choice;
  onOpen?: (item: Item) => void;
  /** The row whose record is open. */
  openKey?: string;
}

const ROWS_AT_FIRST = 30;
const SCROLL_BAR_WIDTH = 16;

export function DataTable<Item>({
  label,
  columns: given,
  spare,
  list,
  keyOf,
  empty,
  sort,
  onSort,
  totals,
  choice,
  onOpen,
  openKey,
}: DataTableProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { card, cardEdge } = useTheme();
  const height = useRowHeight();
  const scale = useTextScale();
  const format = useFormat();
  const rows = useMemo(() => list.data ?? [], [list.data]);
  const [room, setRoom] = useState(Infinity);
  const edges = (choice ? size.touch : 0) + SCROLL_BAR_WIDTH;
  const columns = useMemo(
    () =>
      withinRoom(
        given.map((column) => fitted(column, rows, totals?.[column.key], format)),
        (spare ?? []).filter((key) => key !== sort?.key),
        (room - edges) / scale,
      ),
    [given, rows, totals, format, spare, sort?.key, room, edges, scale],
  );
  const minWidth = edges + widthOfAll(columns) * scale;

  const scroller = useRef<FlatList<Item>>(null);
  const asked = JSON.stringify([list.asked, sort]);
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: false }), [asked]);

  const { focusOf, keys } = useRowFocus(
    openKey === undefined ? undefined : rows.findIndex((item) => keyOf(item) === openKey),
  );

  const tickAll = choice && {
    checked: choice.ids.length > 0 && (choice.ids.length >= rows.length || ('mixed' as const)),
    onPress: () => choice.set(choice.ids.length > 0 ? [] : rows.map(keyOf)),
  };

  return (
    <View style={styles.place}>
      <SavedCopyNotice read={list} />
      <View style={[styles.frame, { backgroundColor: card, borderColor: cardEdge }]}>
        <ScrollView
          horizontal
          // A screen that is covered has no width.
          onLayout={({ nativeEvent: { layout } }) => setRoom((before) => layout.width || before)}
          tabIndex={onSort || onOpen ? undefined : 0}
          keyboardShouldPersistTaps="handled"
          style={rows.length > 0 ? styles.fill : styles.headingsOnly}
          contentContainerStyle={styles.slide}
        >
          <View
            role="table"
            aria-label={label}
            aria-rowcount={list.hasMore ? -1 : rows.length + (totals ? 2 : 1)}
            {...keys}
            style={[styles.table, { width: minWidth }]}
          >
            <HeadingRow
              columns={columns}
              sort={sort}
              onSort={onSort}
              tick={rows[0] && tickAll}
              hasTicks={!!choice}
            />
            {rows.length > 0 && (
              // Unlike FlashList, it keeps its rows in order in the page, which Tab and screen readers follow.
              <FlatList<Item>
                ref={scroller}
                role="rowgroup"
                tabIndex={onOpen ? undefined : 0}
                data={rows}
                keyExtractor={keyOf}
                getItemLayout={(_rows, index) => ({ index, length: height, offset: height * index })}
                initialNumToRender={ROWS_AT_FIRST}
                windowSize={3}
                onEndReached={list.loadMore}
                onEndReachedThreshold={0.5}
                keyboardShouldPersistTaps="handled"
                style={[styles.fill, SCROLL_BAR_ROOM]}
                renderItem={({ item, index }) => (
                  <RecordRow
                    item={item}
                    index={index}
                    columns={columns}
                    selected={keyOf(item) === openKey}
                    tick={choice?.checkbox(keyOf(item))}
                    onOpen={onOpen && (() => onOpen(item))}
                    focusOf={focusOf}
                  />
                )}
              />
            )}
            {totals && rows.length > 0 && <TotalsRow columns={columns} totals={totals} hasTicks={!!choice} />}
          </View>
        </ScrollView>
        {!list.data && <NotLoaded read={list} />}
        {list.data?.length === 0 && <Empty {...(empty ?? { icon: 'list', title: t('nothingYet') })} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, gap: space.xs, paddingBottom: space.sm },
  frame: { flex: 1, borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
  fill: { flex: 1 },
  headingsOnly: { flexGrow: 0 },
  slide: { flexGrow: 1 },
  table: { flexGrow: 1 },
});
