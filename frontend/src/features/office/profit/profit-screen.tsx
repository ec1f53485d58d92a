// The profit of any range of days, how it is made up, and where the margin comes from.
import { type Profit, profitApi } from '@pedhi/core/api/office/profit';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useMember } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Column, Divider } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { Empty, Loaded } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { type Period, PeriodChips, periodNamed } from '@/src/features/billing/ledger/period-chips';
import { today, useFormat } from '@/src/i18n/use-format';
import { MarginsSection } from './margins-section';
import { NoCostNotice } from './no-cost-notice';

const PERIODS = ['today', 'thisMonth', 'lastMonth', 'year', 'custom'] as const;

/** A step from sales to profit. Only the steps that always apply show when they are nothing. */
function Step({
  label,
  amount,
  always,
}: {
  label: string;
  amount: number;
  always?: true;
}): ReactElement | null {
  return amount !== 0 || always ? <Fact label={label} value={formatRupees(amount)} /> : null;
}

function Statement({ sales, costOfGoods, profit, parts }: Profit): ReactElement {
  const { t } = useTranslation(['profit', 'expenses']);
  return (
    <Card>
      <Step always label={t('invoiced')} amount={parts.invoiced} />
      <Step label={t('credited')} amount={-parts.credited} />
      <Step always label={t('costOfSales')} amount={0 - parts.costOfSales} />
      <Step label={t('lossOnReturns')} amount={-parts.lossOnReturns} />
      <Step label={t('supplierCredits')} amount={parts.supplierCredits} />
      <Divider />
      <Fact label={t('grossProfit')} value={formatRupees(sales - costOfGoods)} />
      <Divider />
      <Step label={t(parts.writeOffs < 0 ? 'found' : 'writeOffs')} amount={-parts.writeOffs} />
      {parts.spent.length === 0 && <Step always label={t('spent')} amount={0} />}
      {parts.spent.map(({ category, amount }) => (
        <Step key={category} label={t(`expenses:category.${category}`)} amount={-amount} />
      ))}
      <Step label={t('bounceCharges')} amount={parts.bounceCharges} />
      <Divider />
      <Fact
        label={t(profit < 0 ? 'netLoss' : 'netProfit')}
        value={formatRupees(Math.abs(profit))}
        ink={profit < 0 ? 'danger' : 'accent'}
      />
    </Card>
  );
}

export function ProfitScreen({ period: named }: { period?: string }): ReactElement {
  const { t } = useTranslation('profit');
  const format = useFormat();
  const { fyStartMonth } = useMember().business;
  const [period, setPeriod] = useState<Period>(
    periodNamed(named === 'today' ? named : 'thisMonth', fyStartMonth),
  );
  const days = { from: period.from ?? '2000-01-01', to: period.to ?? today() };
  const read = useRead(profitApi.getProfit, days);
  const dates = [...new Set([days.from, days.to])].map((day) => format.day(day)).join(' – ');

  return (
    <Screen title={t('title')} onRefresh={read.refresh}>
      <PeriodChips names={PERIODS} period={period} onChange={setPeriod} />
      <Loaded read={read}>
        {(figures) => {
          const { sales, costOfGoods, expenses, profit, uncostedProducts, unstockedSales } = figures;
          if (!figures.parts.invoiced && !sales && !costOfGoods && !expenses && !uncostedProducts)
            return <Empty icon="trending-up" title={t('nothing')} hint={t('nothingHint')} />;
          return (
            <>
              <Card lead>
                <Column gap="none" role="group" aria-label={t(profit < 0 ? 'loss' : 'title')}>
                  <Text type="label" ink={profit < 0 ? 'danger' : 'accent'}>
                    {t(profit < 0 ? 'loss' : 'title')}
                  </Text>
                  <Text type="display">{formatRupees(Math.abs(profit))}</Text>
                  <Text type="caption" ink="secondary">
                    {dates}
                  </Text>
                </Column>
              </Card>
              {uncostedProducts > 0 && (
                <NoCostNotice message={t('soldWithNoCost', { count: uncostedProducts })} />
              )}
              {unstockedSales > 0 && (
                <Notice message={t('unstocked', { amount: formatRupees(unstockedSales) })} />
              )}
              <Statement {...figures} />
              <MarginsSection days={days} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
