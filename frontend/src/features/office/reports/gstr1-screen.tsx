// GSTR-1: what to mend first, then the files to upload.
import { type Flaw, type Gstr1Summary, reportApi } from '@pedhi/core/api/office/reports';
import type { Gstr1Table } from '@pedhi/core/rules/gst-returns';
import { formatRupees } from '@pedhi/core/rules/money';
import type { PeriodName } from '@pedhi/core/rules/tax-periods';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { Empty } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { useExport } from '@/src/api/use-export';
import { CorrectHsnButton } from './correct-hsn';
import { FiledCard } from './filed-card';
import { PeriodReportScreen } from './period-report-screen';
import { openRegister, openReturnPart } from './return-links';

export function Gstr1Screen(): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <PeriodReportScreen
      title={t('gstr1')}
      report={reportApi.getGstr1Summary}
      file={{ endpoint: reportApi.getGstr1File, label: t('exportJson'), hidden: ({ parts }) => parts > 1 }}
    >
      {({ flaws, tables, parts, filedAt }, period) => (
        <>
          {flaws.length > 0 && (
            <Section title={t('checkFirst')}>
              {flaws.map((flaw, index) => (
                <FlawRow key={index} flaw={flaw} />
              ))}
            </Section>
          )}
          {flaws.length === 0 && tables.length > 0 && <Notice tone="accent" message={t('nothingToFix')} />}
          {parts > 1 && (
            <Section title={t('exportJson')}>
              <Text ink="secondary">{t('inParts', { parts })}</Text>
              <Row wrap>
                <PartButtons period={period} parts={parts} />
              </Row>
            </Section>
          )}
          {tables.length > 0 ? (
            <Tables tables={tables} period={period} />
          ) : (
            <Empty icon="document-text" title={t('noSales')} hint={t('noSalesHint')} />
          )}
          {tables.length > 0 && !filedAt && <CorrectHsnButton period={period} />}
          <FiledCard period={period} filedAt={filedAt} />
        </>
      )}
    </PeriodReportScreen>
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
    late_credit: '/credit-notes',
    negative_rows: '/credit-notes',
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

function PartButtons({
  period,
  parts,
  table,
}: {
  period: PeriodName;
  parts: number;
  table?: Gstr1Table;
}): ReactElement {
  const { t } = useTranslation('reports');
  const exportFile = useExport();
  return (
    <>
      {Array.from({ length: parts }, (_, index) => index + 1).map((part) => (
        <Button
          key={part}
          compact
          kind="second"
          icon="share-outline"
          label={t('part', { kind: table ? 'CSV' : 'JSON', part, parts })}
          onPress={() => exportFile(reportApi.getGstr1File, { ...period, table, part })}
        />
      ))}
    </>
  );
}

function Tables({ tables, period }: Pick<Gstr1Summary, 'tables'> & { period: PeriodName }): ReactElement {
  const { t } = useTranslation('reports');
  const exportFile = useExport();
  return (
    <Section title={t('tables')}>
      {tables.map(({ table, rows, taxable, parts }) => (
        <ListRow
          key={table}
          title={t(`table.${table}`)}
          subtitle={`${t('rows', { count: rows })}${taxable === null ? '' : ` · ${formatRupees(taxable)}`}`}
          badges={
            <>
              <Button
                compact
                kind="second"
                icon="list"
                label={t('seeDocuments')}
                spokenLabel={t('documentsOf', { table: t(`table.${table}`) })}
                onPress={() =>
                  table === 'docs' ? openRegister(period, 'sales-register') : openReturnPart(period, table)
                }
              />
              {parts > 1 ? (
                <PartButtons period={period} parts={parts} table={table} />
              ) : (
                <Button
                  compact
                  kind="second"
                  icon="share-outline"
                  label="CSV"
                  spokenLabel={t('csvOf', { table: t(`table.${table}`) })}
                  onPress={() => exportFile(reportApi.getGstr1File, { ...period, table })}
                />
              )}
            </>
          }
        />
      ))}
      <Notice message={t('checkOnPortal')} />
    </Section>
  );
}
