// The three kinds of row in a table: its headings, a record, and its totals.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useFormat } from '@/src/i18n/use-format';
import { sharedStyle } from '@/src/theme/shared-style';
import { size, space } from '@/src/theme/tokens';
import { useTextScale } from '@/src/theme/use-text-scale';
import { useTheme } from '@/src/theme/use-theme';
import { Icon } from '../icon';
import { useWide } from '../layout';
import { Text } from '../text';
import {
  cellText,
  type CellValue,
  holdsFigures,
  roomFor,
  sortAfterPress,
  type TableColumn,
  type TableSort,
} from './columns';
import { type Control, type Focus, onKey } from './use-row-focus';

/** Rows are dense at a computer, and thumb-sized on a phone or tablet. */
export function useRowHeight(): number {
  const dense = useWide() && Platform.OS === 'web';
  return Math.max(Math.ceil(size.tableRow * useTextScale()), dense ? 0 : size.touch);
}

interface Tick {
  checked: boolean | 'mixed';
  onPress: () => void;
}

function TickBox({
  label,
  checked,
  onPress,
  ...focus
}: Tick & Partial<Focus> & { label: string }): ReactElement {
  // React Native Web presses only buttons with Space.
  const keys = onKey(' ', onPress);
  return (
    <Pressable
      {...focus}
      {...keys}
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.tick}
    >
      <Icon
        name={checked === 'mixed' ? 'remove-circle' : checked ? 'checkbox' : 'square-outline'}
        size={18}
        ink={checked ? 'accent' : 'faint'}
      />
    </Pressable>
  );
}

/** Leaves room for a browser's scroll bar, so that the headings and totals stay in line with the rows that have one. */
export const SCROLL_BAR_ROOM = { scrollbarGutter: 'stable' } as ViewStyle;

function useBand(): ViewStyle {
  const { solid, cardEdge } = useTheme();
  return sharedStyle({ minHeight: useRowHeight() + space.xs, backgroundColor: solid, borderColor: cardEdge });
}

const SORT_WORDS = { asc: 'ascending', desc: 'descending' } as const;

export function HeadingRow<Item>({
  columns,
  sort,
  onSort,
  tick,
  hasTicks,
}: {
  columns: TableColumn<Item>[];
  sort?: TableSort;
  onSort?: (sort: TableSort) => void;
  tick?: Tick;
  hasTicks: boolean;
}): ReactElement {
  const { t } = useTranslation('tables');
  const scale = useTextScale();
  return (
    <View
      role="row"
      aria-rowindex={1}
      style={[styles.row, styles.headings, useBand(), hasTicks && !tick && styles.pastTicks]}
    >
      {tick && (
        <View role="columnheader">
          <TickBox label={t('tickAll')} {...tick} />
        </View>
      )}
      {columns.map((column) => {
        const direction = sort?.key === column.key ? sort.direction : undefined;
        const look = [styles.cell, styles.heading, holdsFigures(column) && styles.figures];
        const words = (
          <Text type="label" ink={direction ? 'accent' : 'secondary'} numberOfLines={2}>
            {column.heading}
          </Text>
        );
        return (
          <View
            key={column.key}
            role="columnheader"
            aria-sort={direction && SORT_WORDS[direction]}
            style={roomFor(column, scale)}
          >
            {onSort && column.sortable ? (
              <Pressable
                role="button"
                aria-label={t('sortBy', { column: column.heading })}
                onPress={() => onSort(sortAfterPress(column, sort))}
                style={look}
              >
                {words}
                <Icon
                  name={direction ? (direction === 'asc' ? 'arrow-up' : 'arrow-down') : 'swap-vertical'}
                  size={12}
                  ink={direction ? 'accent' : 'faint'}
                />
              </Pressable>
            ) : (
              <View style={look}>{words}</View>
            )}
          </View>
        );
      })}
    </View>
  );
}

interface RecordRowProps<Item> {
  item: Item;
  index: number;
  columns: TableColumn<Item>[];
  selected: boolean;
  tick?: Tick;
  onOpen?: () => void;
  focusOf: (control: Control, index: number) => Focus;
}

export function RecordRow<Item>({
  item,
  index,
  columns,
  selected,
  tick,
  onOpen,
  focusOf,
}: RecordRowProps<Item>): ReactElement {
  'use memo';
  const { t } = useTranslation('tables');
  const format = useFormat();
  const scale = useTextScale();
  const { hairline, tones } = useTheme();
  const height = useRowHeight();
  const texts = columns.map((column) => cellText(column, column.cell(item), format));
  const name = texts.filter(Boolean).slice(0, 2).join(', ');
  const lit = selected || tick?.checked ? tones.accent.wash : undefined;
  const cells = (
    <>
      {tick && (
        <View role="cell">
          <TickBox label={t('tick', { name })} {...tick} {...focusOf('tick', index)} />
        </View>
      )}
      {columns.map((column, at) => {
        const words = (
          <Text
            type={at === 0 ? 'value' : 'body'}
            ink={column.ink?.(item)}
            align={holdsFigures(column) ? 'right' : undefined}
            numberOfLines={1}
            style={holdsFigures(column) && styles.digits}
          >
            {texts[at]}
          </Text>
        );
        return at === 0 && onOpen ? (
          <View key={column.key} role="cell" style={roomFor(column, scale)}>
            <Pressable
              {...focusOf('opener', index)}
              role="button"
              aria-label={name}
              onPress={onOpen}
              style={[styles.cell, styles.opener]}
            >
              {words}
            </Pressable>
          </View>
        ) : (
          <View key={column.key} role="cell" style={roomFor(column, scale)}>
            <View style={[styles.cell, styles.opener]}>{words}</View>
          </View>
        );
      })}
    </>
  );
  const row = { role: 'row', 'aria-rowindex': index + 2 } as const;
  const look = (backgroundColor: string | undefined): ViewStyle[] => [
    styles.row,
    sharedStyle({ height, backgroundColor, boxShadow: `inset 0 -1px 0 ${hairline}` }),
  ];
  if (!onOpen)
    return (
      <View {...row} style={look(lit)}>
        {cells}
      </View>
    );
  return (
    <Pressable
      {...row}
      accessible={false}
      tabIndex={-1}
      onPress={onOpen}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) =>
        look(lit ?? (pressed || hovered ? tones.neutral.wash : undefined))
      }
    >
      {cells}
    </Pressable>
  );
}

export function TotalsRow<Item>({
  columns,
  totals,
  hasTicks,
}: {
  columns: TableColumn<Item>[];
  totals: Record<string, CellValue>;
  hasTicks: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const scale = useTextScale();
  return (
    <View role="row" style={[styles.row, styles.totals, useBand(), hasTicks && styles.pastTicks]}>
      {columns.map((column, at) => (
        <View key={column.key} role="cell" style={roomFor(column, scale)}>
          <View style={[styles.cell, styles.opener]}>
            <Text type="value" align={holdsFigures(column) ? 'right' : undefined} style={styles.digits}>
              {cellText(column, totals[column.key] ?? (at === 0 ? t('total') : null), format)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  headings: { ...SCROLL_BAR_ROOM, overflow: 'hidden', borderBottomWidth: 1 },
  totals: { ...SCROLL_BAR_ROOM, overflow: 'hidden', borderTopWidth: 1 },
  pastTicks: { paddingLeft: size.touch },
  cell: { flexGrow: 1, paddingHorizontal: space.sm },
  opener: { justifyContent: 'center' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  figures: { justifyContent: 'flex-end' },
  digits: { fontVariant: ['tabular-nums'] },
  tick: { flexGrow: 1, width: size.touch, alignItems: 'center', justifyContent: 'center' },
});
