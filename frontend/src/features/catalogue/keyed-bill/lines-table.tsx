// The lines of a keyed bill. One that cannot be saved says why.
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FollowingScroll } from '@/src/components/following-scroll';
import { Icon } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { useFormat } from '@/src/i18n/use-format';
import { radius, size, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { type Fields, percentIn, qtyIn, unfitCell } from './fields';
import type { KeyedBill, KeyedLine } from './typing';

/** What a line comes to. `remarks` are its batches, schemes and the like. */
export interface LineFigures {
  rate: string;
  amount: number;
  remarks: (string | false | null | undefined)[];
}

interface LinesTableProps {
  bill: KeyedBill;
  fields: Fields;
  /** By a line's key. */
  figures: ReadonlyMap<number, LineFigures>;
  onOpen: (line: KeyedLine) => void;
  onRemove: (line: KeyedLine) => void;
}

export function LinesTable({ bill, fields, figures, onOpen, onRemove }: LinesTableProps): ReactElement {
  const { t } = useTranslation(['keyedBill', 'common']);
  const format = useFormat();
  const { card, cardEdge, hairline, tones } = useTheme();
  const { lines, cursor, selected } = bill;
  const litKey = 'line' in cursor ? cursor.line : selected;
  const lit = lines.findIndex(({ key }) => key === litKey);

  function row(line: KeyedLine, index: number): ReactElement {
    const { key, chosen, typed, trouble, cells } = line;
    const unfit = unfitCell(fields, line);
    const problem = trouble
      ? t(`trouble.${trouble}`)
      : unfit &&
        t(cells[unfit.name] ? 'unreadCell' : 'missingCell', { label: unfit.label, typed: cells[unfit.name] });
    const own = problem ? undefined : figures.get(key);
    const remark = problem ?? own?.remarks.filter(Boolean).join(' · ');
    const name = chosen?.name ?? typed;
    const shown = [
      chosen && !problem ? format.quantity(qtyIn({ ...line, chosen }), chosen.unit) : cells.qty,
      own?.rate,
      own && !!percentIn(cells.discount) && `${percentIn(cells.discount)}%`,
      own && formatRupees(own.amount),
    ];
    return (
      <Row
        key={key}
        gap="none"
        style={[
          styles.ruled,
          { borderColor: hairline },
          index === lit && { backgroundColor: tones.accent.wash },
        ]}
      >
        <Touchable aria-current={index === lit} onPress={() => onOpen(line)} style={styles.row}>
          <Text ink="faint" style={styles.position}>
            {index + 1}
          </Text>
          <Column gap="none" grow>
            <Text type="value" ink={problem ? 'danger' : 'main'} numberOfLines={2}>
              {name}
            </Text>
            {!!remark && (
              <Text
                type="caption"
                ink={problem ? 'danger' : 'secondary'}
                role={problem ? 'alert' : undefined}
              >
                {remark}
              </Text>
            )}
          </Column>
          {shown.map((text, column) => (
            <Text key={column} type={column === 3 ? 'value' : 'body'} align="right" style={styles.figure}>
              {text}
            </Text>
          ))}
        </Touchable>
        <Touchable
          aria-label={`${t('common:remove')}: ${name}`}
          onPress={() => onRemove(line)}
          style={styles.remove}
        >
          <Icon name="close" size={16} ink="faint" />
        </Touchable>
      </Row>
    );
  }

  return (
    <View style={[styles.table, { backgroundColor: card, borderColor: cardEdge }]}>
      <Row gap="none" style={[styles.ruled, styles.head, { borderColor: cardEdge }]}>
        <View style={styles.row}>
          <View style={styles.position} />
          <Column grow>
            <Text type="label" ink="secondary">
              {t('product')}
            </Text>
          </Column>
          {[t('common:quantity'), t('rate'), t('discount'), t('common:amount')].map((label) => (
            <Text key={label} type="label" ink="secondary" align="right" style={styles.figure}>
              {label}
            </Text>
          ))}
        </View>
      </Row>
      <FollowingScroll row={lit < 0 ? lines.length - 1 : lit} count={lines.length}>
        {lines.map(row)}
        {lines.length === 0 && (
          <Text ink="secondary" align="center" style={styles.empty}>
            {t('empty')}
          </Text>
        )}
      </FollowingScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, borderRadius: radius.md, borderWidth: 1, overflow: 'hidden' },
  ruled: { borderBottomWidth: 1 },
  head: { paddingVertical: space.sm, paddingRight: size.touch },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.md },
  position: { width: 24 },
  figure: { width: '12%', flexShrink: 0, fontVariant: ['tabular-nums'] },
  remove: { alignItems: 'center', justifyContent: 'center' },
  empty: { padding: space.xxl },
});
