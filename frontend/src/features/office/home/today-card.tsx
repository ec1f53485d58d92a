// Today's counts, and how far the open orders have got.
import type { Home } from '@pedhi/core/api/office/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Section } from '@/src/components/card';
import { Icon } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { ORDER_TONES } from '@/src/features/selling/orders/order-badges';
import { useFormat } from '@/src/i18n/use-format';
import { space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { addFigures, countText, withFigures } from './figures';
import { ShareBar } from './share-bar';

const STAGES = [
  { name: 'draftOrders', tone: ORDER_TONES.draft },
  { name: 'confirmedOrders', tone: ORDER_TONES.confirmed },
  { name: 'scheduledOrders', tone: ORDER_TONES.scheduled },
  { name: 'ordersOnTheWay', tone: ORDER_TONES.out_for_delivery },
] as const;

const OPEN_ORDERS = {
  name: 'openOrders',
  icon: 'cart',
  tone: 'accent',
  href: '/orders?status=open',
} as const;
const OTHER_COUNTS = [
  { name: 'deliveriesDue', icon: 'car', tone: 'info', href: '/deliveries' },
  { name: 'unpaidInvoices', icon: 'receipt', tone: 'warning', href: '/invoices?status=unpaid' },
] as const;

export function TodayCard({ day, figures }: Pick<Home, 'day' | 'figures'>): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const format = useFormat();
  const { hairline } = useTheme();
  const stages = withFigures(STAGES, figures);
  const counts = [
    ...(stages.length > 0
      ? [{ ...OPEN_ORDERS, figure: stages.map(({ figure }) => figure).reduce(addFigures) }]
      : []),
    ...withFigures(OTHER_COUNTS, figures),
  ];
  const busyStages = stages.filter(({ figure }) => figure.count > 0);
  if (counts.length === 0) return null;
  return (
    <Section
      title={t('common:today')}
      action={
        <Text type="caption" ink="secondary">
          {format.day(day, 'weekday')}
        </Text>
      }
    >
      <Card>
        <Row gap="none" align="stretch" style={styles.counts}>
          {counts.map(({ name, icon, tone, href, figure }, index) => (
            <Touchable
              key={name}
              aria-label={`${t(name)}: ${countText(figure)}`}
              onPress={() => router.push(href)}
              style={[styles.count, index > 0 && { borderLeftWidth: 1, borderColor: hairline }]}
            >
              <Icon name={icon} size={18} ink={tone} />
              <Text type="display">{countText(figure)}</Text>
              <Text type="caption" ink="secondary" align="center">
                {t(name)}
              </Text>
            </Touchable>
          ))}
        </Row>
        {busyStages.length > 0 && (
          <Column gap="sm">
            <ShareBar shares={busyStages.map(({ figure, tone }) => ({ size: figure.count, tone }))} />
            <Row wrap gap="md" style={styles.legend}>
              {busyStages.map(({ name, tone, figure }) => (
                <Row key={name} gap="xs">
                  <Icon name="ellipse" size={8} ink={tone} />
                  <Text type="caption" ink="secondary">
                    {t(`stage.${name}`, { shown: countText(figure) })}
                  </Text>
                </Row>
              ))}
            </Row>
          </Column>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  counts: { marginHorizontal: -space.md },
  count: { flex: 1, alignItems: 'center', paddingHorizontal: space.xs },
  legend: { rowGap: 0 },
});
