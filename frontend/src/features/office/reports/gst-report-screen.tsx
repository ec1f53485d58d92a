// A period's totals per GST rate.
import { type GstReport, reportApi } from '@pedhi/core/api/office/reports';
import { formatRupees } from '@pedhi/core/rules/money';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { sumAmounts } from '@pedhi/core/rules/tax-sums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Section } from '@/src/components/card';
import { Notice } from '@/src/components/notice';
import { Empty } from '@/src/components/read-states';
import { Tile, Tiles } from '@/src/components/tile';
import { PeriodReportScreen } from './period-report-screen';
import { TaxCard } from './tax-card';

export function GstReportScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { business } = useMember();
  return (
    <PeriodReportScreen
      title={t('gst')}
      report={reportApi.getGstReport}
      file={{ endpoint: reportApi.getGstReportFile, label: t('exportCsv') }}
    >
      {(report) => (
        <>
          {!chargesGst(business) && <Notice message={t('chargesNoGst')} />}
          {report.rows.length > 0 ? (
            <Rates report={report} />
          ) : (
            <Empty icon="calculator" title={t('noSales')} hint={t('noSalesHint')} />
          )}
        </>
      )}
    </PeriodReportScreen>
  );
}

function Rates({ report }: { report: GstReport }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const net = sumAmounts(report.rows);
  const sections = (['invoiced', 'credited'] as const).filter((section) => report[section].length > 0);
  return (
    <>
      <Tiles>
        <Tile
          tone="accent"
          label={t('taxOnSales')}
          value={formatRupees(net.cgst + net.sgst + net.igst)}
          caption={t('beforeInputCredit')}
        />
        <Tile label={t('netSales')} value={formatRupees(net.taxable)} caption={t('netOfCredits')} />
      </Tiles>
      {report.invoiced.length + report.credited.length > 1 && <TaxCard label={t('allRates')} amounts={net} />}
      {sections.map((section) => (
        <Section key={section} title={t(section)}>
          {report[section].map((row) => (
            <TaxCard
              key={row.gstRate}
              label={t('common:gstAt', { rate: row.gstRate })}
              tone={section === 'invoiced' ? 'info' : 'warning'}
              amounts={row}
            />
          ))}
        </Section>
      ))}
    </>
  );
}
