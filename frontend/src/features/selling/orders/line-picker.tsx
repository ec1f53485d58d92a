// The body of the order form: the catalogue, or only what is in the order, with a quantity in every row.
import { orderedLines } from '@pedhi/core/rules/free-goods';
import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { Notice } from '@/src/components/notice';
import { localList, PagedList } from '@/src/components/paged-list';
import { SearchBox, useSearch } from '@/src/components/search-box';
import { useProducts } from '@/src/features/catalogue/products/use-products';
import { useWorksFromCopy } from '@/src/sync/use-copy';
import { LinePriceDialog } from './line-price-dialog';
import { LineRow, type RowTools } from './line-row';
import { type OrderSheet, type SheetLine } from './use-order-sheet';

type Shown = 'catalogue' | 'order';

const Catalogue = memo(function Catalogue({
  q,
  sheet,
  onPrice,
}: RowTools & { q: string | undefined }): ReactElement {
  'use memo';
  const { t } = useTranslation('orders');
  const action = useCan()('products.manage') && (
    <Button kind="second" icon="add" label={t('addProduct')} onPress={() => router.push('/product/new')} />
  );
  return (
    <PagedList
      typedInto
      list={useProducts({ q })}
      keyOf={({ id }) => id}
      renderRow={(product) => <LineRow sheet={sheet} onPrice={onPrice} product={product} />}
      empty={{ icon: 'cube', title: t('noProducts'), hint: action ? undefined : t('noProductsHint'), action }}
      filtered={!!q}
    />
  );
});

const Ordered = memo(function Ordered({
  remark,
  sheet,
  onPrice,
}: RowTools & { remark?: string }): ReactElement {
  'use memo';
  const { t } = useTranslation('orders');
  const products = useStore(
    sheet.cart,
    useShallow(({ lines }) => {
      const ordered = new Set(orderedLines(lines));
      // A cleared line keeps its row, and the goods given free with it are hidden until it has a quantity again.
      return lines.map((line) => (line.qty === 0 || ordered.has(line) ? line.product : undefined));
    }),
  );
  return (
    <PagedList
      typedInto
      list={localList(products.flatMap((product, index) => (product ? { product, index } : [])))}
      header={!!remark && <Notice tone="warning" message={remark} />}
      keyOf={({ index, product }) => `${index} ${product.id}`}
      renderRow={(row) => <LineRow sheet={sheet} onPrice={onPrice} {...row} />}
      empty={{ icon: 'cart', title: t('noLines'), hint: t('noLinesHint') }}
    />
  );
});

interface LinePickerProps {
  sheet: OrderSheet;
  startsFilled: boolean;
  remark?: string;
}

export function LinePicker({ sheet, startsFilled, remark }: LinePickerProps): ReactElement {
  'use memo';
  const { t } = useTranslation('orders');
  const { cart, lastLines, changeLines } = sheet;
  const search = useSearch({ onPhone: useWorksFromCopy() });
  const { setText } = search;
  const q = search.text ? search.q : undefined;
  const [chosen, setChosen] = useState<Shown>(startsFilled ? 'order' : 'catalogue');
  const [pricing, setPricing] = useState<SheetLine>();
  const tools = { sheet, onPrice: useCan()('orders.manage') ? setPricing : undefined };
  const shown = q ? 'catalogue' : chosen;
  const count = useStore(cart, ({ lines }) => orderedLines(lines).length);
  const offersRepeat = count === 0 && lastLines.length > 0 && shown === 'catalogue';

  function show(next: Shown): void {
    if (next === 'order' && offersRepeat) changeLines(() => lastLines);
    else if (count < cart.getState().lines.length) changeLines(orderedLines);
    setText('');
    setChosen(next);
  }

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
      {shown === 'catalogue' ? <Catalogue {...tools} q={q} /> : <Ordered {...tools} remark={remark} />}
      {pricing && <LinePriceDialog sheet={sheet} line={pricing} onClose={() => setPricing(undefined)} />}
    </>
  );
}
