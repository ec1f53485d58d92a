// What a trip's own screen and its settlement both show.
import type { TripRow, VanTrip } from '@pedhi/core/api/field/van-sales';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { addQuantities, formatQuantity } from '@pedhi/core/rules/quantity';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import { Card, Section } from '@/src/components/card';
import { Column, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Text } from '@/src/components/text';
import { Tile, Tiles } from '@/src/components/tile';

export function TripBadge({ status }: Pick<VanTrip, 'status'>): ReactElement {
  const { t } = useTranslation('vans');
  return <Badge label={t(`status.${status}`)} tone={status === 'out' ? 'info' : 'accent'} />;
}

/** Words a count as "2 short" or "2 extra". Undefined when it is as expected, or not yet made. */
export function useGapWords(): (
  expected: number,
  counted: number | null | undefined,
  show?: (gap: number) => string,
) => string | undefined {
  const { t } = useTranslation('vans');
  return (expected, counted, show = formatQuantity) => {
    const gap = Number.isFinite(counted) ? addQuantities(counted ?? 0, -expected) : 0;
    return gap ? t(gap < 0 ? 'short' : 'extra', { quantity: show(Math.abs(gap)) }) : undefined;
  };
}

export function TripTiles({ trip: { sales, soldFor } }: { trip: VanTrip }): ReactElement {
  const { t } = useTranslation('vans');
  const byUpi = sumBy(
    sales.flatMap(({ parts }) => parts),
    ({ amount, method }) => (method === 'upi' ? amount : 0),
  );
  return (
    <Tiles>
      <Tile
        label={t('sold')}
        value={formatRupees(soldFor)}
        caption={t('salesCount', { count: sales.length })}
      />
      <Tile
        tone="accent"
        label={t('taken')}
        value={formatRupees(sumBy(sales, ({ collected }) => collected))}
        caption={byUpi > 0 ? t('byUpi', { amount: formatRupees(byUpi) }) : undefined}
      />
    </Tiles>
  );
}

export function WaitingReturns({ trip: { waitingReturns } }: { trip: VanTrip }): ReactElement | null {
  const { t } = useTranslation('vans');
  if (waitingReturns.length === 0) return null;
  return (
    <Section title={t('returnsFirst')}>
      {waitingReturns.map(({ id, number, customerName }) => (
        <ListRow
          key={id}
          icon="arrow-undo"
          tone="warning"
          title={customerName}
          subtitle={number}
          onPress={() => router.push(`/outlet-return/${id}`)}
        />
      ))}
    </Section>
  );
}

const FIGURES = ['loaded', 'sold', 'returned', 'other', 'expected', 'counted'] as const;

/** One product's figures in a line. `children` go below them. */
export function GoodsCard({ row, children }: { row: TripRow; children?: ReactNode }): ReactElement {
  const { t } = useTranslation(['vans', 'stock']);
  const gap = useGapWords()(row.expected, row.counted);
  const condition = row.condition !== 'saleable' && t(`stock:condition.${row.condition}`);
  return (
    <Column role="group" aria-label={[row.name, condition].filter(Boolean).join(', ')}>
      <Card gap="sm">
        <Row wrap>
          <Text type="strong">{row.name}</Text>
          {!!condition && <Badge label={condition} tone="warning" />}
          {!!gap && <Badge label={gap} tone="danger" />}
        </Row>
        <Row wrap spread align="flex-start">
          {FIGURES.map((figure) => {
            const qty = row[figure];
            return (
              qty !== null &&
              (figure !== 'other' || qty !== 0) && (
                <Column key={figure} gap="none">
                  <Text type="caption" ink="secondary">
                    {t(figure)}
                  </Text>
                  <Text type="value">{formatQuantity(qty)}</Text>
                </Column>
              )
            );
          })}
        </Row>
        {children}
      </Card>
    </Column>
  );
}
