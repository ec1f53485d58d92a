// The list of customers, with what each owes.
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { CUSTOMERS_TABLE } from '@pedhi/core/api/office/tables/catalogue';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useTable } from '@/src/components/table/use-table';
import { useParam, useSearchParam } from '@/src/components/use-address';
import { ImportButton } from '@/src/features/office/imports/import-button';
import { useWorksFromCopy } from '@/src/sync/use-copy';
import { useCustomerRow } from './customer-row';
import { CustomerScreen } from './customer-screen';
import { type CustomerQuery, useCustomers, useSeesShoppers } from './use-customers';

const FILTERS = {
  all: {},
  owing: { owing: true },
  guest: { guest: true },
  archived: { archived: true },
} satisfies Record<string, CustomerQuery>;
type Filter = keyof typeof FILTERS;
const FILTER_NAMES = Object.keys(FILTERS) as Filter[];

function FilterChips(chips: { value: Filter; onChange: (filter: Filter) => void }): ReactElement {
  const { t } = useTranslation('customers');
  const offered: Record<Filter, boolean> = {
    all: true,
    owing: true,
    guest: useSeesShoppers(),
    archived: useCan()(customerApi.updateCustomer),
  };
  const options = FILTER_NAMES.filter((value) => offered[value]).map((value) => ({
    value,
    label: t(`filter.${value}`),
  }));
  return <Chips scroll label={t('show')} options={options} {...chips} />;
}

export function CustomersScreen(): ReactElement {
  'use memo';
  const { t } = useTranslation(['customers', 'common']);
  const can = useCan();
  const manages = can(customerApi.updateCustomer);
  const rowOf = useCustomerRow();
  const fromCopy = useWorksFromCopy();
  const search = useSearchParam({ onPhone: fromCopy });
  const [filter = 'all', setFilter] = useParam('show', FILTER_NAMES);
  const filters: CustomerQuery = { q: search.q, ...FILTERS[filter] };
  const { query, view } = useTable(CUSTOMERS_TABLE, filters, { enabled: !fromCopy });
  const list = useCustomers(query);

  return (
    <ListScreen
      title={t('title')}
      action={
        can(customerApi.createCustomer) && (
          <Button
            compact
            icon="add"
            label={t('common:new')}
            spokenLabel={t('new')}
            onPress={() => router.push('/customer/new')}
          />
        )
      }
      search={search}
      searchPlaceholder={t('search')}
      filters={<FilterChips value={filter} onChange={setFilter} />}
      list={list}
      table={view && { ...view, list }}
      empty={{
        icon: 'people',
        title: t(`none.${filter}`),
        hint: filter === 'all' ? t(manages ? 'noneHint' : 'noneOnRoutes') : undefined,
        action: filter === 'all' && <ImportButton kind="customers" />,
      }}
      detail={{ href: (id) => `/customer/${id}`, Screen: CustomerScreen }}
      renderRow={(customer, link) => <ListRow {...rowOf(customer)} {...link} />}
    />
  );
}
