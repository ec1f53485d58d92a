// The sales side of GSTR-3B.
import { reportApi } from '@pedhi/core/api/reports';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { MonthReportScreen } from './month-report-screen';
import { TaxCard } from './tax-card';

export function Gstr3bScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  return (
    <MonthReportScreen title={t('gstr3b')} report={reportApi.getGstr3b}>
      {({ taxed, nilOrExempt, nonGst, toUnregistered }) => (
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
          <Notice message={t('salesSideOnly')} />
        </>
      )}
    </MonthReportScreen>
  );
}
