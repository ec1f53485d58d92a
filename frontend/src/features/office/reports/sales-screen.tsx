// A month's sales by day, salesperson and product.
import { reportApi } from '@pedhi/core/api/office/reports';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/src/components/card';
import { Column } from '@/src/components/layout';
import { Empty } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { DayBars, Ranking } from './charts';
import { PeriodReportScreen } from './period-report-screen';

export function SalesScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  return (
    <PeriodReportScreen
      monthly
      title={t('sales')}
      report={reportApi.getSalesReport}
      file={{ endpoint: reportApi.getSalesReportFile, label: t('exportCsv') }}
    >
      {({ days, products, sellers }) =>
        products.length === 0 ? (
          <Empty icon="bar-chart" title={t('noSales')} hint={t('noSalesHint')} />
        ) : (
          <>
            <Card lead>
              <Column gap="none" role="group" aria-label={t('netSales')}>
                <Text type="label" ink="accent">
                  {t('netSales')}
                </Text>
                <Text type="display">{formatRupees(sumBy(days, ({ sales }) => sales))}</Text>
              </Column>
              <DayBars days={days} height={120} />
            </Card>
            <Section title={t('bySeller')}>
              <Ranking
                rows={sellers.map(({ channel, name, sales }) => ({
                  name: name ?? t(`channel.${channel}`),
                  sales,
                }))}
              />
            </Section>
            <Section title={t('bestProducts')}>
              <Ranking
                rows={products.map((product) => ({
                  ...product,
                  caption: format.quantity(product.qty, product.unit),
                }))}
              />
            </Section>
          </>
        )
      }
    </PeriodReportScreen>
  );
}
