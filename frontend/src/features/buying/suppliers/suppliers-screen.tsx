// The list of suppliers, with what is owed to each and how old it is.
import { supplierApi, type SupplierDues } from '@pedhi/core/api/buying/suppliers';
import { formatRupees } from '@pedhi/core/rules/money';
import { SUPPLIERS_TABLE } from '@pedhi/core/api/office/tables/buying';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { Chips } from '@/src/components/chips';
import { Fact } from '@/src/components/fact';
import { Column } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useTable } from '@/src/components/table/use-table';
import { AgeingButton } from '@/src/components/table/table-tools';
import { useParam, useSearchParam } from '@/src/components/use-address';
import { Text } from '@/src/components/text';
import { AgeingChart } from '@/src/features/billing/ledger/ageing-chart';
import { ImportButton } from '@/src/features/office/imports/import-button';
import { NewButton } from './document-parts';
import { useSupplierRow } from './supplier-field';
import { SupplierScreen } from './supplier-screen';

const FILTERS = ['all', 'owed', 'archived'] as const;
type Filter = (typeof FILTERS)[number];

function Totals({ dues }: { dues: SupplierDues }): ReactElement {
  const { t } = useTranslation('purchases');
  const { owed, owedTo, advances, ageing } = dues;
  return (
    <Card lead>
      <Column gap="none" role="group" aria-label={t('toPay')}>
        <Text type="label" ink="danger">
          {`${t('toPay')} · ${t('supplierCount', { count: owedTo })}`}
        </Text>
        <Text type="display">{formatRupees(owed)}</Text>
      </Column>
      {owed > 0 && <AgeingChart ageing={ageing} owed={owed} />}
      {advances > 0 && <Fact label={t('advances')} value={formatRupees(advances)} ink="accent" />}
    </Card>
  );
}

export function SuppliersScreen(): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const seesMoney = useCan()('costs.read');
  const search = useSearchParam();
  const rowOf = useSupplierRow();
  const [filter = 'all', setFilter] = useParam('show', FILTERS);
  const { query, view } = useTable(SUPPLIERS_TABLE, {
    q: search.q,
    owed: filter === 'owed',
    archived: filter === 'archived',
  });
  const list = useList(supplierApi.listSuppliers, query);
  const dues = useRead(supplierApi.getSupplierDues, {}, { enabled: seesMoney }).data;
  const filters: { value: Filter; label: string }[] = [
    { value: 'all', label: t('common:all') },
    { value: 'owed', label: t('toPay') },
    { value: 'archived', label: t('archived') },
  ];
  const totals = dues && dues.owed + dues.advances > 0 && <Totals dues={dues} />;
  return (
    <ListScreen
      title={t('suppliers')}
      action={<NewButton label={t('newSupplier')} href="/supplier/new" />}
      search={search}
      searchPlaceholder={t('searchSuppliers')}
      filters={
        seesMoney && <Chips scroll label={t('show')} options={filters} value={filter} onChange={setFilter} />
      }
      header={filter !== 'archived' && !search.q && totals}
      list={list}
      table={view && { ...view, list, tools: totals && <AgeingButton>{totals}</AgeingButton> }}
      filtered={filter !== 'all'}
      empty={{
        icon: 'business',
        title: t('noSuppliers'),
        hint: t('noSuppliersHint'),
        action: filter === 'all' && <ImportButton kind="suppliers" />,
      }}
      detail={{ href: (id) => `/supplier/${id}`, Screen: SupplierScreen }}
      renderRow={(supplier, link) => <ListRow {...rowOf(supplier)} {...link} />}
    />
  );
}
