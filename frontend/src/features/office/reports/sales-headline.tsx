// Home's chart: the last seven days' sales beside the seven before.
import { reportApi } from '@pedhi/core/api/office/reports';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Badge } from '@/src/components/badge';
import { Card } from '@/src/components/card';
import { Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { DayBars } from './charts';

const WEEK = 7;

export function SalesHeadline(): ReactElement | null {
  const { t } = useTranslation('reports');
  const days = useRead(reportApi.getRecentSales, {}).data?.days;
  if (!days?.some(({ sales }) => sales !== 0)) return null;
  const before = sumBy(days.slice(0, WEEK), ({ sales }) => sales);
  const latest = sumBy(days.slice(WEEK), ({ sales }) => sales);
  const percent = before > 0 ? Math.round(((latest - before) / before) * 100) : 0;
  return (
    <Touchable onPress={() => router.push('/report/sales')}>
      <Card>
        <Row spread wrap align="flex-start">
          <Column gap="none">
            <Text type="label" ink="secondary">
              {t('lastWeek')}
            </Text>
            <Text type="figure">{formatRupees(latest)}</Text>
          </Column>
          {percent !== 0 && (
            <Badge
              tone={percent > 0 ? 'accent' : 'warning'}
              label={t(percent > 0 ? 'upOnWeek' : 'downOnWeek', { percent: Math.abs(percent) })}
            />
          )}
        </Row>
        <DayBars
          days={days}
          height={56}
          faintDays={WEEK}
          ends={[t('weekBefore', { amount: formatRupees(before) }), t('lastSevenDays')]}
        />
      </Card>
    </Touchable>
  );
}
