// GSTR-3B: sales and, for a business that records its purchases, input credit and the tax left to pay.
import { gstr2bApi } from '@pedhi/core/api/office/gstr2b';
import { reportApi } from '@pedhi/core/api/office/reports';
import { formatRupees } from '@pedhi/core/rules/money';
import type { PeriodName } from '@pedhi/core/rules/tax-periods';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { Touchable } from '@/src/components/touchable';
import { useFormat } from '@/src/i18n/use-format';
import { CreditTables, TaxOutcome } from './gstr3b-credit';
import { PeriodReportScreen } from './period-report-screen';
import { openReturnPart } from './return-links';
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
        const { taxed, toUnregistered } = figures;
        return (
          <>
            {buys && <TaxOutcome figures={figures} />}
            {buys && <Gstr2bNotice period={period} />}
            <Section title={t('table31')}>
              <Touchable onPress={() => openReturnPart(period, 'taxed')}>
                <TaxCard label={t('table.taxed')} amounts={taxed} />
              </Touchable>
              {(['nilOrExempt', 'nonGst'] as const).map((part) => (
                <ListRow
                  key={part}
                  title={t(`table.${part}`)}
                  amount={formatRupees(figures[part])}
                  onPress={() => openReturnPart(period, part)}
                />
              ))}
            </Section>
            <Section title={t('table.toUnregistered')}>
              {toUnregistered.length === 0 && <Text ink="secondary">{t('noneThisMonth')}</Text>}
              {toUnregistered.map(({ placeOfSupply, taxable, igst }) => (
                <ListRow
                  key={placeOfSupply}
                  title={`${format.state(placeOfSupply)} (${placeOfSupply})`}
                  amount={formatRupees(taxable)}
                  amountCaption={`IGST ${formatRupees(igst)}`}
                  onPress={() => openReturnPart(period, 'toUnregistered', placeOfSupply)}
                />
              ))}
            </Section>
            {[taxed, ...toUnregistered].some(({ taxable }) => taxable < 0) && (
              <Notice tone="warning" message={t('negative3b')} />
            )}
            {buys ? (
              <CreditTables figures={figures} period={period} />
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
