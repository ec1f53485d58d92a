// What a file would do, or what is wrong with it, before anything is saved.
import type { ImportResult } from '@pedhi/core/api/office/imports';
import { formatRupees, groupDigits } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { ListRow, type ListRowProps } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { localList, PagedList } from '@/src/components/paged-list';
import { Text } from '@/src/components/text';
import { Tile, Tiles } from '@/src/components/tile';
import { useCustomerRow } from '@/src/features/catalogue/customers/customer-row';
import { useFormat } from '@/src/i18n/use-format';
import type { ImportOutcome } from './use-import';

function UnreadColumns({ columns }: Pick<ImportResult, 'columns'>): ReactElement | null {
  const { t } = useTranslation('imports');
  const unread = columns.filter(({ readAs }) => !readAs).map(({ heading }) => heading);
  return unread.length > 0 ? (
    <Notice tone="warning" title={t('unreadColumns')} message={unread.join(', ')} />
  ) : null;
}

export function ImportErrors({ outcome }: { outcome: ImportOutcome }): ReactElement {
  const { t } = useTranslation('imports');
  const { errors, errorCount } = outcome;
  const title = t('errorCount', { count: errorCount, shown: groupDigits(errorCount) });
  return (
    <PagedList
      list={localList(errors)}
      keyOf={({ row, message }) => `${row} ${message}`}
      empty={{ icon: 'alert', title }}
      header={
        <>
          <Notice tone="danger" title={title} message={t('fixAndRetry')}>
            {errors.length < errorCount && (
              <Text>{t('firstErrors', { shown: groupDigits(errors.length) })}</Text>
            )}
          </Notice>
          <UnreadColumns columns={outcome.columns} />
        </>
      }
      renderRow={({ row, message }) => (
        <Card gap="xs">
          <Text type="label" ink="danger">
            {t('row', { row })}
          </Text>
          <Text>{message}</Text>
        </Card>
      )}
    />
  );
}

export function ImportCounts({ outcome }: { outcome: ImportOutcome }): ReactElement {
  const { t } = useTranslation('imports');
  const { created, updated, unchanged } = outcome;
  return (
    <Tiles>
      <Tile icon="add-circle" tone="accent" label={t('created')} value={groupDigits(created)} />
      <Tile
        icon="create"
        label={t('updated')}
        value={groupDigits(updated - unchanged)}
        caption={unchanged > 0 ? t('unchanged', { shown: groupDigits(unchanged) }) : undefined}
      />
      {'openingDues' in outcome && outcome.openingDues + outcome.openingAdvances > 0 && (
        <>
          <Tile
            icon="wallet"
            tone="warning"
            label={t('openingDues')}
            value={formatRupees(outcome.openingDues)}
          />
          <Tile icon="wallet" label={t('openingAdvances')} value={formatRupees(outcome.openingAdvances)} />
        </>
      )}
    </Tiles>
  );
}

function useSampleRows(outcome: ImportOutcome): ListRowProps[] {
  const { t } = useTranslation();
  const format = useFormat();
  const customerRow = useCustomerRow();
  if ('openingDues' in outcome)
    return outcome.sample.map((customer) =>
      customerRow({ ...customer, address: format.state(customer.stateCode), balance: customer.openingDues }),
    );
  return outcome.sample.map(({ name, sku, hsn, gstRate, priceIncludesTax, price, stock, unit }) => ({
    icon: 'cube',
    title: name,
    subtitle: `${sku} · HSN ${hsn} · ${t(priceIncludesTax ? 'inclusiveGstAt' : 'gstAt', { rate: gstRate })}`,
    amount: formatRupees(price),
    amountCaption: format.quantity(stock, unit),
  }));
}

export function ImportPreview({ outcome }: { outcome: ImportOutcome }): ReactElement {
  const { t } = useTranslation('imports');
  const sample = useSampleRows(outcome);
  const isAllKnown = outcome.created === 0 && outcome.updated === outcome.unchanged;
  return (
    <>
      <Notice tone="accent" title={t('noErrors')} message={t(isAllKnown ? 'nothingNew' : 'notSavedYet')} />
      <ImportCounts outcome={outcome} />
      {'stockKept' in outcome && outcome.stockKept > 0 && (
        <Notice
          message={t('stockKept', { count: outcome.stockKept, shown: groupDigits(outcome.stockKept) })}
        />
      )}
      <UnreadColumns columns={outcome.columns} />
      <Section title={t('firstRows')}>
        {sample.map((row, index) => (
          <ListRow key={index} {...row} />
        ))}
      </Section>
      <Section title={t('columnsRead')}>
        <Card>
          {outcome.columns.map(
            ({ heading, readAs }, index) => !!readAs && <Fact key={index} label={heading} value={readAs} />,
          )}
        </Card>
      </Section>
    </>
  );
}
