// The list of products.
import { company as companyName, productApi } from '@pedhi/core/api/catalogue/products';
import { PRODUCTS_TABLE } from '@pedhi/core/api/office/tables/catalogue';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan, useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useTable } from '@/src/components/table/use-table';
import { useParam, useSearchParam } from '@/src/components/use-address';
import { ImportButton } from '@/src/features/office/imports/import-button';
import { useWorksFromCopy } from '@/src/sync/use-copy';
import { CompanyFilter } from './company-filter';
import { useProductRow } from './product-row';
import { ProductScreen } from './product-screen';
import { type ProductQuery, useProducts } from './use-products';

const FILTERS = {
  all: {},
  low: { stock: 'low' },
  out: { stock: 'out' },
  archived: { archived: true },
} satisfies Record<string, ProductQuery>;
type Filter = keyof typeof FILTERS;

export function ProductsScreen(): ReactElement {
  'use memo';
  const { t } = useTranslation(['products', 'common']);
  const manages = useCan()(productApi.createProduct);
  // A business that enters its suppliers' bills names the supplier, so that the bill does not stock the goods again.
  const buys = useMember().business.tradeFeatures.includes('buying');
  const rowOf = useProductRow();
  const fromCopy = useWorksFromCopy();
  const search = useSearchParam({ onPhone: fromCopy });
  const [filter = 'all', setFilter] = useParam('stock', Object.keys(FILTERS) as Filter[]);
  const [company, setCompany] = useParam('company', companyName);
  const filters: ProductQuery = { q: search.q, company, ...FILTERS[filter] };
  const { query, view } = useTable(PRODUCTS_TABLE, filters, { enabled: !fromCopy });
  const list = useProducts(query);
  const offered: Filter[] = manages ? ['all', 'low', 'out', 'archived'] : ['all', 'low', 'out'];
  const hasNone = filter === 'all' && !search.q && !list.data?.length;
  const stockButtons = (compact: boolean): ReactElement => (
    <>
      <Button
        grow={!compact}
        compact={compact}
        kind="quiet"
        icon="layers-outline"
        label={t('stock')}
        onPress={() => router.push('/stock')}
      />
      {manages && (
        <Button
          grow={!compact}
          compact={compact}
          kind="second"
          icon="download-outline"
          label={t('goodsReceived')}
          onPress={() => router.push(buys ? '/goods-receipt/new' : '/goods-received')}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title={t('title')}
      action={
        <>
          {view && !hasNone && stockButtons(true)}
          {manages && (
            <Button
              compact
              icon="add"
              label={t('common:new')}
              spokenLabel={t('new')}
              onPress={() => router.push('/product/new')}
            />
          )}
        </>
      }
      search={search}
      searchPlaceholder={t('search')}
      filters={
        <>
          <Chips
            scroll
            label={t('show')}
            options={offered.map((value) => ({ value, label: t(`filter.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          <CompanyFilter value={company} onChange={setCompany} />
        </>
      }
      list={list}
      table={view && { ...view, list }}
      empty={{
        icon: 'cube',
        title: t(`none.${filter}`),
        hint: manages ? t(`noneHint.${filter}`) : undefined,
        action: filter === 'all' && <ImportButton kind="products" />,
      }}
      detail={{ href: (id) => `/product/${id}`, Screen: ProductScreen }}
      renderRow={(product, link) => <ListRow {...rowOf(product)} {...link} />}
      footer={!hasNone && !fromCopy && <Row wrap>{stockButtons(false)}</Row>}
    />
  );
}
