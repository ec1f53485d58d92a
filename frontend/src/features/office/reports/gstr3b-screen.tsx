// The sales side of GSTR-3B.
import { reportApi } from '@pedhi/core/api/office/reports';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { useFormat } from '@/src/i18n/use-format';
import { PeriodReportScreen } from './period-report-screen';
import { TaxCard } from './tax-card';

export function Gstr3bScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  return (
    <PeriodReportScreen
      title={t('gstr3b')}
      report={reportApi.getGstr3b}
      file={{ endpoint: reportApi.getGstr3bFile, label: t('exportJson') }}
    >
      {({ taxed, nilOrExempt, nonGst, toUnregistered }, period) => (
        <>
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
          <Notice message={t('salesSideOnly')} />
          <ShareDocumentButton document={reportApi.printGstr3b} input={period} label={t('sharePdf')} />
        </>
      )}
    </PeriodReportScreen>
  );
}
