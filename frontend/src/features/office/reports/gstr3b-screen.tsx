// GSTR-3B: sales and, for a business that records its purchases, input credit and the tax left to pay.
import { gstr2bApi } from '@pedhi/core/api/office/gstr2b';
import { reportApi } from '@pedhi/core/api/office/reports';
import { monthOf } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { type PeriodName, taxPeriod } from '@pedhi/core/rules/tax-periods';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { useFormat } from '@/src/i18n/use-format';
import { CreditTables, TaxOutcome } from './gstr3b-credit';
import { PeriodReportScreen } from './period-report-screen';
import { TaxCard } from './tax-card';
import { useReportPeriod } from './use-report-period';

function Gstr2bNotice({ period }: { period: PeriodName }): ReactElement | null {
  const { t } = useTranslation('inputCredit');
  const { month, by } = useReportPeriod();
  const matched = useRead(gstr2bApi.getGstr2b, period).data;
  if (!matched || (matched.uploaded && matched.atRisk === 0)) return null;
  return (
    <Notice
      tone={matched.uploaded ? 'warning' : 'info'}
      message={matched.uploaded ? t('riskIn2b', { amount: formatRupees(matched.atRisk) }) : t('asInBooks')}
    >
      <Button
        compact
        kind="second"
        label={t('openMatches')}
        onPress={() => router.push(`/report/gstr2b?month=${month}&by=${by}`)}
      />
    </Notice>
  );
}

export function Gstr3bScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const buys = useMember().business.tradeFeatures.includes('buying');
  return (
    <PeriodReportScreen
      title={t('gstr3b')}
      report={reportApi.getGstr3b}
      file={{ endpoint: reportApi.getGstr3bFile, label: t('exportJson') }}
    >
      {(figures, period) => {
        const { taxed, nilOrExempt, nonGst, toUnregistered } = figures;
        return (
          <>
            {buys && <TaxOutcome figures={figures} />}
            {buys && <Gstr2bNotice period={period} />}
            <Section title={t('table31')}>
              <TaxCard label={t('taxedSupplies')} amounts={taxed} />
              <Card gap="sm">
                <Fact label={t('nilOrExempt')} value={formatRupees(nilOrExempt)} />
                <Fact label={t('nonGst')} value={formatRupees(nonGst)} />
              </Card>
            </Section>
            <Section title={t('table32')}>
              {toUnregistered.length === 0 && <Text ink="secondary">{t('noneThisMonth')}</Text>}
              {toUnregistered.map(({ placeOfSupply, taxable, igst }) => (
                <ListRow
                  key={placeOfSupply}
                  title={`${format.state(placeOfSupply)} (${placeOfSupply})`}
                  amount={formatRupees(taxable)}
                  amountCaption={`IGST ${formatRupees(igst)}`}
                />
              ))}
            </Section>
            {[taxed, ...toUnregistered].some(({ taxable }) => taxable < 0) && (
              <Notice tone="warning" message={t('negative3b')} />
            )}
            {buys ? (
              <CreditTables figures={figures} firstMonth={monthOf(taxPeriod(period).first)} />
            ) : (
              <Notice message={t('salesSideOnly')} />
            )}
            <ShareDocumentButton document={reportApi.printGstr3b} input={period} label={t('sharePdf')} />
          </>
        );
      }}
    </PeriodReportScreen>
  );
}
