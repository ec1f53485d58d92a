// The customers with deliveries to bill between two days: one at a time after a look, or all at once.
import type { BulkResult } from '@pedhi/core/api/bulk';
import { invoiceRunApi, MAX_CUSTOMERS_AT_ONCE, type Period } from '@pedhi/core/api/billing/invoice-runs';
import { type InvoiceTerms, invoiceTerms } from '@pedhi/core/api/billing/invoices';
import { MAX_PAGE_SIZE } from '@pedhi/core/api/paging';
import { addDays, type Day, daysOfMonth, monthOf } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useList } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { DayPicker } from '@/src/components/day-picker';
import { FormDialog } from '@/src/components/form/form-dialog';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { PickerField } from '@/src/components/form/picker-fields';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { RefusedNotice } from '@/src/components/refused-notice';
import { useSearch } from '@/src/components/search-box';
import { useToast } from '@/src/components/toast';
import { today, useFormat } from '@/src/i18n/use-format';
import { space } from '@/src/theme/tokens';
import { InvoiceDateField } from './invoice-date-field';

/** In a month's first days it is the month before that is being billed. */
const BILLING_DAYS = 5;

function usualPeriod(): Period {
  const { first, last } = daysOfMonth(monthOf(addDays(today(), -BILLING_DAYS)));
  return { from: first, to: last < today() ? last : today() };
}

function DayBox({
  label,
  day,
  onPick,
}: {
  label: string;
  day: Day;
  onPick: (day: Day) => void;
}): ReactElement {
  const format = useFormat();
  return (
    <PickerField
      grow
      label={label}
      shown={format.day(day)}
      renderPicker={(close) => <DayPicker title={label} value={day} onPick={onPick} onClose={close} />}
    />
  );
}

function IssueAllButton({
  count,
  onIssue,
}: {
  count: number;
  onIssue: (terms: InvoiceTerms) => Promise<void>;
}): ReactElement {
  const { t } = useTranslation('invoices');
  const form = useSchemaForm(invoiceTerms, {});
  const [asking, setAsking] = useState(false);
  const label = t('issueMany', { count });
  return (
    <>
      <Button label={label} onPress={() => setAsking(true)} />
      {asking && (
        <FormDialog
          title={t('eachCustomerQuestion')}
          message={t('neverEdited')}
          confirmLabel={label}
          form={form}
          onSubmit={onIssue}
          onClose={() => setAsking(false)}
        >
          <InvoiceDateField />
        </FormDialog>
      )}
    </>
  );
}

export function PeriodInvoicesScreen(): ReactElement {
  const { t } = useTranslation('invoices');
  const write = useWrite();
  const toast = useToast();
  const search = useSearch();
  const [{ from, to }, setPeriod] = useState(usualPeriod);
  const [refused, setRefused] = useState<BulkResult['refused']>([]);
  const list = useList(invoiceRunApi.listUnbilledCustomers, { from, to, q: search.q, limit: MAX_PAGE_SIZE });
  const shown = list.data?.map(({ id }) => id) ?? [];

  async function issueAll({ issuedOn }: InvoiceTerms): Promise<void> {
    let count = 0;
    setRefused([]);
    for (let start = 0; start < shown.length; start += MAX_CUSTOMERS_AT_ONCE) {
      const customerIds = shown.slice(start, start + MAX_CUSTOMERS_AT_ONCE);
      const result = await write(invoiceRunApi.invoiceEachCustomer, { from, to, customerIds, issuedOn });
      setRefused((earlier) => [...earlier, ...result.refused]);
      count += result.done.length;
    }
    if (count > 0) toast(t('issuedMany', { count }));
  }

  return (
    <ListScreen
      title={t('period')}
      search={search}
      filters={
        <Row wrap gap="md" style={styles.days}>
          <DayBox
            label={t('from')}
            day={from}
            onPick={(day) => setPeriod({ from: day, to: day > to ? day : to })}
          />
          <DayBox
            label={t('to')}
            day={to}
            onPick={(day) => setPeriod({ from: day < from ? day : from, to: day })}
          />
        </Row>
      }
      header={<RefusedNotice title={t('notInvoiced')} refused={refused} />}
      list={list}
      empty={{ icon: 'calendar', title: t('nothingInPeriod'), hint: t('nothingInPeriodHint') }}
      renderRow={({ id, name, orderCount, ordered }) => (
        <ListRow
          avatar
          title={name}
          subtitle={t('deliveries', { count: orderCount })}
          amount={formatRupees(ordered)}
          amountCaption={t('asOrdered')}
          onPress={() => router.push({ pathname: '/invoice/new', params: { customerId: id, from, to } })}
        />
      )}
      footer={shown.length > 0 && <IssueAllButton count={shown.length} onIssue={issueAll} />}
    />
  );
}

const styles = StyleSheet.create({ days: { paddingTop: space.sm } });
