// Sales at a glance: the chart of their days, the salespeople and the best products.
import { salesSummaryApi } from '@pedhi/core/api/office/sales-summaries';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Column, useWide } from '@/src/components/layout';
import { Empty, Loaded } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useSetParams } from '@/src/components/use-address';
import { DayBars, Ranking } from '@/src/features/office/reports/charts';
import { useFormat } from '@/src/i18n/use-format';
import { openLink } from './links';
import { ReportChoices } from './report-choices';
import { CsvButton, ReportDates, ReportFiles } from './report-parts';
import { useDaysInWords, useQueryInAddress } from './use-report';

const MOST_DAYS_IN_CHART = 366;
const LEADERS = 10;

export function SalesOverviewScreen(): ReactElement {
  const { t } = useTranslation('reportTables');
  const format = useFormat();
  const wide = useWide();
  const setParams = useSetParams();
  const query = useQueryInAddress('sales');
  const asked = { from: query.from, to: query.to };
  const read = useRead(salesSummaryApi.getSalesReport, asked);
  const sold = !!read.data?.products.length;
  const files = <ReportFiles query={{ ...asked, name: 'sales' }} />;
  const seeAll = (by: 'product' | 'salesperson'): ReactElement => (
    <Button
      compact
      kind="quiet"
      label={t('all')}
      spokenLabel={t(`all.${by}`)}
      onPress={() => setParams({ by })}
    />
  );

  return (
    <Screen
      title={t('sales')}
      subtitle={useDaysInWords(query)}
      onRefresh={read.refresh}
      action={
        sold && (
          <>
            <CsvButton file={salesSummaryApi.getSalesReportFile} input={asked} />
            {wide && files}
          </>
        )
      }
      footer={sold && !wide && files}
    >
      <Column gap="none">
        <ReportChoices query={query} />
        <ReportDates query={query} />
      </Column>
      <Loaded read={read}>
        {({ days, sellers, products }) =>
          products.length === 0 ? (
            <Empty icon="bar-chart" title={t('nothing')} hint={t('nothingHint')} />
          ) : (
            <>
              <Card lead>
                <Column gap="none" role="group" aria-label={t('netSales')}>
                  <Text type="label" ink="accent">
                    {t('netSales')}
                  </Text>
                  <Text type="display">{formatRupees(sumBy(days, ({ sales }) => sales))}</Text>
                </Column>
                {days.length > 1 && days.length <= MOST_DAYS_IN_CHART && <DayBars days={days} height={96} />}
              </Card>
              {sellers.some(({ channel }) => channel !== 'office') && (
                <Section title={t('bySeller')} action={seeAll('salesperson')}>
                  <Ranking
                    rows={sellers.slice(0, LEADERS).map(({ channel, name, sales, opens }) => ({
                      name: name ?? t(`channel.${channel}`),
                      amount: sales,
                      onPress: () => openLink(opens),
                    }))}
                  />
                </Section>
              )}
              <Section title={t('bestProducts')} action={seeAll('product')}>
                <Ranking
                  rows={products.map(({ name, qty, unit, sales, opens }) => ({
                    name,
                    caption: format.quantity(qty, unit),
                    amount: sales,
                    onPress: () => openLink(opens),
                  }))}
                />
              </Section>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
