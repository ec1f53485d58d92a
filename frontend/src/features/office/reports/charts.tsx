// The two charts of sales: a bar for each day, and a ranking.
import type { SalesByDay } from '@pedhi/core/api/office/reports';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card } from '@/src/components/card';
import { Beside, Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { useFormat } from '@/src/i18n/use-format';
import { size } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';

const THINNEST_BAR = 2;
const BAR_SHARE = 0.7;

interface DayBarsProps {
  days: SalesByDay;
  height: number;
  /** How many days at the start are drawn faint: the earlier period that the rest are compared with. */
  faintDays?: number;
  /** Words under the two ends, in place of the first and last day. */
  ends?: [string, string];
}

/** A day on which more was credited than sold hangs below the line. */
export function DayBars({ days, height, faintDays = 0, ends }: DayBarsProps): ReactElement {
  const { t } = useTranslation('reports');
  const { tones, action, cardEdge } = useTheme();
  const format = useFormat();
  const best = days.reduce((top, day) => (day.sales > top.sales ? day : top));
  const lowest = Math.min(0, ...days.map(({ sales }) => sales));
  const pixelsPerPaisa = (height - THINNEST_BAR) / (Math.max(best.sales, 1) - lowest);
  const zeroLine = height + lowest * pixelsPerPaisa;
  const slot = 100 / days.length;
  return (
    <Column gap="xs">
      <View aria-hidden>
        <Svg width="100%" height={height}>
          {days.map(({ day, sales }, index) => {
            const length = Math.max(Math.abs(sales) * pixelsPerPaisa, THINNEST_BAR);
            return (
              <Rect
                key={day}
                x={`${(index + (1 - BAR_SHARE) / 2) * slot}%`}
                y={sales < 0 ? zeroLine : zeroLine - length}
                width={`${slot * BAR_SHARE}%`}
                height={length}
                rx={2}
                fill={sales < 0 ? tones.danger.ink : sales === 0 ? cardEdge : action}
                opacity={index < faintDays && sales !== 0 ? 0.35 : 1}
              />
            );
          })}
        </Svg>
      </View>
      <Row spread>
        {[days[0], days[days.length - 1]].map((end, index) => (
          <Text key={index} type="caption" ink="faint">
            {ends?.[index] ?? (end && format.day(end.day, 'short'))}
          </Text>
        ))}
      </Row>
      {best.sales > 0 && faintDays === 0 && (
        <Text type="caption" ink="secondary">
          {t('bestDay', { amount: formatRupees(best.sales), day: format.day(best.day, 'short') })}
        </Text>
      )}
    </Column>
  );
}

interface Ranked {
  name: string;
  caption?: string;
  amount: number;
  onPress?: () => void;
}

export function Ranking({ rows }: { rows: Ranked[] }): ReactElement {
  const { action, hairline } = useTheme();
  const most = Math.max(1, ...rows.map(({ amount }) => amount));
  return (
    <Card gap="sm">
      {rows.map(({ name, caption, amount, onPress }, index) => {
        const bar = (
          <Column key={index} gap="xs" style={styles.ranked}>
            <Beside end={<Text type="value">{formatRupees(amount)}</Text>}>
              <Text type="value">{name}</Text>
              {!!caption && (
                <Text type="caption" ink="secondary">
                  {caption}
                </Text>
              )}
            </Beside>
            <View aria-hidden>
              <Svg width="100%" height={6}>
                <Rect width="100%" height={6} rx={3} fill={hairline} />
                <Rect width={`${(Math.max(amount, 0) / most) * 100}%`} height={6} rx={3} fill={action} />
              </Svg>
            </View>
          </Column>
        );
        return onPress ? (
          <Touchable key={index} onPress={onPress}>
            {bar}
          </Touchable>
        ) : (
          bar
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ ranked: { minHeight: size.touch, justifyContent: 'center' } });
