// The list of invoices.
import {
  INVOICE_FILTERS,
  invoiceApi,
  type InvoiceFilter,
  type InvoiceSummary,
} from '@pedhi/core/api/billing/invoices';
import { amountDue } from '@pedhi/core/rules/invoice-states';
import { formatRupees } from '@pedhi/core/rules/money';
import { INVOICES_TABLE } from '@pedhi/core/api/office/tables/billing';
import { printRunApi } from '@pedhi/core/api/office/printing';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { ListScreen, type RowLink } from '@/src/components/list-screen';
import { useTable } from '@/src/components/table/use-table';
import { PrintButton } from '@/src/components/share-document-button';
import { useParam, useSearchParam } from '@/src/components/use-address';
import { Text } from '@/src/components/text';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import { useFormat } from '@/src/i18n/use-format';
import { INVOICE_TONES, InvoiceBadges } from './invoice-badges';
import { InvoiceScreen } from './invoice-screen';
import { InvoicesMenu } from './invoices-menu';
import { PortalLinks } from '@/src/features/office/portal-files/portal-links';

const USUAL_FILTERS: InvoiceFilter[] = ['unpaid', 'overdue', 'paid', 'cancelled'];

function InvoiceRow({ invoice, link }: { invoice: InvoiceSummary; link: RowLink }): ReactElement {
  const { t } = useTranslation('invoices');
  const format = useFormat();
  const due = amountDue(invoice);
  return (
    <ListRow
      {...link}
      icon="receipt"
      tone={INVOICE_TONES[invoice.status]}
      title={invoice.buyer.name}
      subtitle={invoice.number}
      amount={formatRupees(invoice.total)}
      amountCaption={
        due > 0 && due < invoice.total ? t('amountDue', { amount: formatRupees(due) }) : undefined
      }
      badges={
        <>
          <InvoiceBadges invoice={invoice} />
          <Text type="caption" ink="faint">
            {format.day(invoice.issuedOn)}
          </Text>
        </>
      }
    />
  );
}

function PrintTicked({ invoices }: { invoices: InvoiceSummary[] }): ReactElement | null {
  const { t } = useTranslation('printing');
  const ids = invoices.filter(({ status }) => status !== 'cancelled').map(({ id }) => id);
  if (ids.length === 0) return null;
  return (
    <PrintButton
      compact
      kind="main"
      document={printRunApi.printInvoices}
      input={{ ids }}
      label={t('bills', { count: ids.length })}
    />
  );
}

export function InvoicesScreen({ customerId }: { customerId?: string }): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const hasOrders = useCan()(invoiceApi.previewInvoice);
  const search = useSearchParam();
  const [status, setStatus] = useParam('status', INVOICE_FILTERS);
  const [linked] = useState(status);
  const { query, view } = useTable(INVOICES_TABLE, { q: search.q, status, customerId });
  const list = useList(invoiceApi.listInvoices, query);
  // A filter that a link asked for comes first, where it can be seen without scrolling.
  const filters = new Set([undefined, linked, ...USUAL_FILTERS]);
  if (hasOrders) filters.add('cancel_or_credit');

  return (
    <ListScreen
      title={t('title')}
      subtitle={useCustomer(customerId).data?.name}
      action={
        <>
          <InvoicesMenu />
          <Button
            compact
            icon="add"
            label={t('common:new')}
            spokenLabel={t('new')}
            onPress={() => router.push({ pathname: '/invoice/new', params: { customerId } })}
          />
        </>
      }
      search={search}
      searchPlaceholder={t('search')}
      filters={
        <>
          <PortalLinks />
          <Chips
            scroll
            label={t('filter')}
            options={[...filters].map((value) => ({
              value,
              label: t(value ? `status.${value}` : 'common:all'),
            }))}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      list={list}
      table={view && { ...view, list, actions: (ticked) => <PrintTicked invoices={ticked} /> }}
      filtered={!!status}
      empty={{ icon: 'receipt', title: t('none'), hint: t(hasOrders ? 'noneHintWithOrders' : 'noneHint') }}
      detail={{ href: (id) => `/invoice/${id}`, Screen: InvoiceScreen }}
      renderRow={(invoice, link) => <InvoiceRow invoice={invoice} link={link} />}
    />
  );
}
