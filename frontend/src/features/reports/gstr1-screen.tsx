// GSTR-1: what to mend first, then the files to upload.
import { type Flaw, type Gstr1Summary, reportApi } from '@pedhi/core/api/reports';
import type { Month } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { Empty } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { useExport } from '@/src/features/documents/use-export';
import { FiledMonthCard } from '@/src/features/invoices/filed-month-card';
import { MonthReportScreen } from './month-report-screen';

export function Gstr1Screen(): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <MonthReportScreen
      title={t('gstr1')}
      report={reportApi.getGstr1Summary}
      file={{ endpoint: reportApi.getGstr1File, label: t('exportJson') }}
    >
      {({ flaws, tables }, month) => (
        <>
          {flaws.length > 0 && (
            <Section title={t('checkFirst')}>
              {flaws.map((flaw, index) => (
                <FlawRow key={index} flaw={flaw} />
              ))}
            </Section>
          )}
          {flaws.length === 0 && tables.length > 0 && <Notice tone="accent" message={t('nothingToFix')} />}
          {tables.length > 0 ? (
            <Tables tables={tables} month={month} />
          ) : (
            <Empty icon="document-text" title={t('noSales')} hint={t('noSalesHint')} />
          )}
          <FiledMonthCard month={month} />
        </>
      )}
    </MonthReportScreen>
  );
}

function FlawRow({ flaw: { kind, count, subject, customerId } }: { flaw: Flaw }): ReactElement {
  const { t } = useTranslation('reports');
  const can = useCan();
  const ofBuyer = `/invoices?customerId=${customerId}`;
  const href = {
    own_gstin: can('business.manage') && '/settings',
    buyer_gstin: ofBuyer,
    sold_to_self: ofBuyer,
    cancel_or_credit: '/invoices?status=cancel_or_credit',
    uninvoiced: '/invoice/many',
    left_out: '/invoices',
  }[kind];
  return (
    <ListRow
      icon="warning"
      tone="warning"
      title={t(`flaw.${kind}`)}
      badges={
        <Text type="caption" ink="secondary">
          {t(`flaw.${kind}.hint`, { subject })}
        </Text>
      }
      amount={kind === 'own_gstin' ? undefined : String(count)}
      onPress={href ? () => router.push(href) : undefined}
    />
  );
}

function Tables({ tables, month }: Pick<Gstr1Summary, 'tables'> & { month: Month }): ReactElement {
  const { t } = useTranslation('reports');
  const exportFile = useExport();
  return (
    <Section title={t('tables')}>
      {tables.map(({ table, rows, taxable }) => (
        <ListRow
          key={table}
          title={t(`table.${table}`)}
          subtitle={`${t('rows', { count: rows })}${taxable === null ? '' : ` · ${formatRupees(taxable)}`}`}
          trailing={
            <Button
              compact
              kind="second"
              icon="share-outline"
              label="CSV"
              spokenLabel={t('csvOf', { table: t(`table.${table}`) })}
              onPress={() => exportFile(reportApi.getGstr1File, { month, table })}
            />
          }
        />
      ))}
      <Notice message={t('checkOnPortal')} />
    </Section>
  );
}
