// The body of the order form: the catalogue, or only what is in the order, with a quantity in every row.
import { orderedLines } from '@pedhi/core/rules/free-goods';
import { companyKey } from '@pedhi/core/rules/names';
import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { Column, Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { localList, PagedList } from '@/src/components/paged-list';
import { SearchBox, useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { useCompanies } from '@/src/features/catalogue/products/company-filter';
import { useProducts } from '@/src/features/catalogue/products/use-products';
import { useFormat } from '@/src/i18n/use-format';
import { useWorksFromCopy } from '@/src/sync/use-copy';
import { LinePriceDialog } from './line-price-dialog';
import { LineRow, type RowTools } from './line-row';
import { ScanButton } from './scan-button';
import type { SheetLine } from './sheet-pricing';
import type { OrderSheet } from './use-order-sheet';

/** A company's name follows the colon. */
type Shown = 'catalogue' | 'order' | `company:${string}`;

const Catalogue = memo(function Catalogue({
  q,
  company,
  sheet,
  onPrice,
}: RowTools & { q: string | undefined; company: string | undefined }): ReactElement {
  'use memo';
  const { t } = useTranslation('orders');
  const list = useProducts({ q, company });
  const usual = q
    ? []
    : sheet.usual.products.filter(
        (product) => !company || companyKey(product.company ?? '') === companyKey(company),
      );
  const first = new Set(usual.map(({ id }) => id));
  const data = list.data && [...usual, ...list.data.filter(({ id }) => !first.has(id))];
  const format = useFormat();
  // One short line in place of the list's own notice, which would push a product out of sight.
  const savedAt = data && list.failure && list.updatedAt > 0 && new Date(list.updatedAt).toISOString();
  const action = useCan()('products.manage') && (
    <Button kind="second" icon="add" label={t('addProduct')} onPress={() => router.push('/product/new')} />
  );
  return (
    <PagedList
      typedInto
      list={{ ...list, data, failure: data ? null : list.failure }}
      header={
        savedAt && (
          <Text type="caption" ink="warning">
            {t('stockAsOf', { time: format.moment(savedAt) })}
          </Text>
        )
      }
      keyOf={({ id }) => id}
      renderRow={(product) => <LineRow sheet={sheet} onPrice={onPrice} product={product} />}
      empty={{ icon: 'cube', title: t('noProducts'), hint: action ? undefined : t('noProductsHint'), action }}
      filtered={!!q || !!company}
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
  // A search looks through every company's products.
  const shown = q ? 'catalogue' : chosen;
  const companies = useCompanies();
  const [scans, setScans] = useState(0);
  const count = useStore(cart, ({ lines }) => orderedLines(lines).length);
  const offersRepeat = count === 0 && lastLines.length > 0 && shown !== 'order';

  function show(next: Shown): void {
    if (next === 'order' && offersRepeat) changeLines(() => lastLines);
    else if (count < cart.getState().lines.length) changeLines(orderedLines);
    setText('');
    setChosen(next);
  }

  return (
    <>
      <Row>
        <Column grow>
          {/* The box holds its own text, so a scan gives it a fresh start. */}
          <SearchBox key={scans} search={search} placeholder={t('searchProducts')} />
        </Column>
        <ScanButton
          onRead={(barcode) => {
            setText(barcode);
            setScans(scans + 1);
          }}
        />
      </Row>
      <Chips<Shown>
        scroll
        label={t('show')}
        options={[
          { value: 'catalogue', label: t('allProducts') },
          { value: 'order', label: offersRepeat ? t('repeatLast') : t('inThisOrder', { count }) },
          ...companies.map((name) => ({ value: `company:${name}` as const, label: name })),
        ]}
        value={shown}
        onChange={show}
      />
      {shown === 'order' ? (
        <Ordered {...tools} remark={remark} />
      ) : (
        <Catalogue {...tools} q={q} company={companies.find((name) => shown === `company:${name}`)} />
      )}
      {pricing && <LinePriceDialog sheet={sheet} line={pricing} onClose={() => setPricing(undefined)} />}
    </>
  );
}
