// The body of the order form: the catalogue, or only what is in the order, with a quantity in every row.
import type { WantedLine } from '@pedhi/core/api/orders';
import type { Product } from '@pedhi/core/api/products';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { Notice } from '@/src/components/notice';
import { localList, PagedList } from '@/src/components/paged-list';
import { SearchBox, useSearch } from '@/src/components/search-box';
import { useProducts } from '@/src/features/products/use-products';
import { useWorksFromCopy } from '@/src/sync/use-copy';
import { LinePriceDialog } from './line-price-dialog';
import { LineRow } from './line-row';
import type { OrderSheet } from './use-order-sheet';

type Shown = 'catalogue' | 'order';

interface LinePickerProps {
  sheet: OrderSheet;
  startsFilled: boolean;
  remark?: string;
}

export function LinePicker({ sheet, startsFilled, remark }: LinePickerProps): ReactElement {
  const { t } = useTranslation('orders');
  const can = useCan();
  const { form, productOf, lastLines, usualPrice, changeLines } = sheet;
  const lines = useWatch({ control: form.control, name: 'lines' });
  const search = useSearch();
  const catalogue = useProducts({ q: useWorksFromCopy() ? search.text : search.q });
  const [chosen, setChosen] = useState<Shown>(startsFilled ? 'order' : 'catalogue');
  const [pricing, setPricing] = useState<number>();
  const shown = search.text ? 'catalogue' : chosen;
  const count = lines.filter(({ qty }) => qty !== 0).length;
  const offersRepeat = count === 0 && lastLines.length > 0 && shown === 'catalogue';

  const setQuantity = useCallback(
    (product: Product, index: number, qty: number) =>
      changeLines(
        (current) => {
          const place = index < 0 ? current.findIndex(({ productId }) => productId === product.id) : index;
          if (place < 0) return [...current, { productId: product.id, qty }];
          return current.map((line, at) => (at === place ? { ...line, qty } : line));
        },
        [product],
      ),
    [changeLines],
  );

  function show(next: Shown): void {
    if (next === 'order' && offersRepeat) changeLines(() => lastLines);
    else if (count < lines.length) changeLines((current) => current.filter(({ qty }) => qty !== 0));
    search.setText('');
    setChosen(next);
  }

  function rowOf(product: Product, index: number): ReactElement {
    const line: WantedLine | undefined = lines[index];
    return (
      <LineRow
        product={product}
        index={index}
        qty={line?.qty ?? 0}
        unitPrice={line?.unitPrice ?? usualPrice(product)}
        discount={line?.discount ?? 0}
        onQuantity={setQuantity}
        onPrice={can('orders.manage') ? setPricing : undefined}
      />
    );
  }

  const ordered = lines.flatMap(({ productId }, index) => {
    const product = productOf(productId);
    return product ? [{ product, index }] : [];
  });
  const priced = ordered.find(({ index }) => index === pricing);
  const addProduct: ReactNode = can('products.manage') && (
    <Button kind="second" icon="add" label={t('addProduct')} onPress={() => router.push('/product/new')} />
  );

  return (
    <>
      <SearchBox search={search} placeholder={t('searchProducts')} />
      <Chips<Shown>
        scroll
        label={t('show')}
        options={[
          { value: 'catalogue', label: t('allProducts') },
          { value: 'order', label: offersRepeat ? t('repeatLast') : t('inThisOrder', { count }) },
        ]}
        value={shown}
        onChange={show}
      />
      {shown === 'catalogue' ? (
        <PagedList
          key="catalogue"
          typedInto
          list={catalogue}
          keyOf={({ id }) => id}
          renderRow={(product) =>
            rowOf(
              product,
              lines.findIndex(({ productId }) => productId === product.id),
            )
          }
          empty={{ icon: 'cube', title: t('noProducts'), hint: t('noProductsHint'), action: addProduct }}
          narrowed={search.text !== ''}
        />
      ) : (
        <PagedList
          key="order"
          typedInto
          list={localList(ordered)}
          header={!!remark && <Notice tone="warning" message={remark} />}
          keyOf={({ index }) => String(index)}
          renderRow={({ product, index }) => rowOf(product, index)}
          empty={{ icon: 'cart', title: t('noLines'), hint: t('noLinesHint') }}
        />
      )}
      {priced && <LinePriceDialog sheet={sheet} {...priced} onClose={() => setPricing(undefined)} />}
    </>
  );
}
