// The list of products.
import { productApi } from '@pedhi/core/api/products';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { useFormat } from '@/src/i18n/use-format';
import { ProductScreen } from './product-screen';

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation(['products', 'common']);
  const format = useFormat();
  const can = useCan();
  const search = useSearch();
  const list = useList(productApi.listProducts, { q: search.q });
  return (
    <ListScreen
      title={t('title')}
      action={
        can(productApi.createProduct) && (
          <Button
            compact
            icon="add"
            label={t('common:new')}
            spokenLabel={t('new')}
            onPress={() => router.push('/product/new')}
          />
        )
      }
      search={search}
      searchPlaceholder={t('search')}
      list={list}
      empty={{ icon: 'cube', title: t('none'), hint: t('noneHint') }}
      detail={{ href: (id) => `/product/${id}`, Screen: ProductScreen }}
      renderRow={(product, link) => (
        <ListRow
          {...link}
          icon="cube"
          title={product.name}
          subtitle={product.sku}
          amount={formatRupees(product.price)}
          amountCaption={format.quantity(product.stock, product.unit)}
        />
      )}
    />
  );
}
