// Sells from the van: the order form's rows and prices, over only what the van holds.
import { refuseInvoice } from '@pedhi/core/api/billing/invoice-refusals';
import type { Product } from '@pedhi/core/api/catalogue/products';
import { refuse } from '@pedhi/core/api/refusals';
import { formatRupees } from '@pedhi/core/rules/money';
import { fitsUnit, quantityByProduct } from '@pedhi/core/rules/quantity';
import { takeFromVan } from '@pedhi/core/rules/van-stock';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Refused } from '@/src/api/client';
import { Button } from '@/src/components/button';
import { FormScreen } from '@/src/components/form/form-screen';
import { Column, Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { localList, PagedList } from '@/src/components/paged-list';
import { Empty, ReadScreen } from '@/src/components/read-states';
import { SearchBox, useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { LineRow } from '@/src/features/selling/orders/line-row';
import type { SheetLine, SheetSale } from '@/src/features/selling/orders/sheet-pricing';
import { type OrderSheet, useOrderSheet } from '@/src/features/selling/orders/use-order-sheet';
import { useFormat, useLanguage } from '@/src/i18n/use-format';
import type { PhoneOutlet } from '@/src/sync/queued-outlets';
import { useCopiedOutlet } from '@/src/sync/use-copy';
import { goodsHandedOver, TakeMoneyDialog } from './take-money-dialog';
import { type PhoneVan, useOwnVan, useVanProducts } from './use-own-van';

interface SaleFormProps {
  outlet: PhoneOutlet;
  van: PhoneVan;
  products: Product[];
  repeat: boolean;
}

/** As much of the outlet's last order as the van has. */
function lastOrderOnBoard({ outlet, products }: SaleFormProps): { lines: SheetLine[]; whole: boolean } {
  const wanted = quantityByProduct(outlet.lastOrder?.lines ?? []);
  const lines = products.flatMap((product) => {
    const qty = Math.min(wanted.get(product.id) ?? 0, product.stock);
    return qty > 0 ? { product, productId: product.id, qty } : [];
  });
  const whole =
    lines.length === wanted.size && lines.every(({ productId, qty }) => qty === wanted.get(productId));
  return { lines, whole };
}

function Total({ sheet, onPress }: { sheet: OrderSheet; onPress: () => Promise<void> }): ReactElement {
  const { t } = useTranslation(['common', 'vans']);
  const sale = sheet.price(useStore(sheet.cart, ({ lines }) => lines));
  return (
    <Row wrap spread>
      <Column gap="none" role="group" aria-label={t('total')}>
        <Text type="figure">{formatRupees(sale.total)}</Text>
        <Text type="caption" ink="secondary">
          {t('itemCount', { count: sale.lines.length })}
        </Text>
      </Column>
      <Button label={t('vans:takeMoney')} onPress={() => onPress()} />
    </Row>
  );
}

function SaleForm(props: SaleFormProps & { onSold: (id: string) => void }): ReactElement {
  const { outlet, van, products, repeat, onSold } = props;
  const { t } = useTranslation(['vans', 'orders']);
  const format = useFormat();
  const language = useLanguage();
  const search = useSearch({ onPhone: true });
  const [last] = useState(() => lastOrderOnBoard(props));
  const sheet = useOrderSheet({
    values: { customerId: outlet.id },
    lines: repeat ? last.lines : [],
    lots: van.lots,
  });
  const [sale, setSale] = useState<SheetSale>();

  // All is checked here, because the server hears of the sale only after the goods have changed hands.
  function askForMoney(): void {
    const priced = sheet.price(sheet.cart.getState().lines);
    const goods = goodsHandedOver(priced);
    const wanted = quantityByProduct(goods);
    for (const { productId, name, unit, qty } of goods) {
      if (!fitsUnit(qty, unit))
        throw new Refused(400, refuse.whole_quantity_needed({ name }).toBody(language));
      const onBoard = van.stock.get(productId) ?? 0;
      // A gift that the van does not carry is left out of the sale.
      if (onBoard === 0 || (wanted.get(productId) ?? 0) <= onBoard) continue;
      const message = t('onlyOnBoard', { name, quantity: format.quantity(onBoard, unit) });
      throw new Refused(409, { code: 'short_stock', message });
    }
    const { aboveMrp } = takeFromVan(van.lots, goods);
    if (aboveMrp) {
      const { line, mrp } = aboveMrp;
      const refusal = refuseInvoice.above_mrp({ description: line.name, price: line.soldAt, mrp });
      throw new Refused(409, refusal.toBody(language));
    }
    const isOnBoard = ({ productId }: { productId: string }): boolean => van.stock.has(productId);
    setSale({
      ...priced,
      freeLines: priced.freeLines?.filter(isOnBoard),
      grants: priced.grants?.map((grant) => ({
        ...grant,
        free: grant.free && isOnBoard(grant.free) ? grant.free : null,
      })),
    });
  }

  const words = search.text.toLowerCase().split(/\s+/);
  const rank = ({ id }: Product): number =>
    last.lines.some(({ productId }) => productId === id) ? 0 : sheet.usual.lastQty.has(id) ? 1 : 2;
  const shown = products
    .filter(({ name, sku, barcode }) =>
      words.every((word) => `${name} ${sku} ${barcode}`.toLowerCase().includes(word)),
    )
    .sort((a, b) => rank(a) - rank(b));
  return (
    <>
      <FormScreen
        title={t('sale')}
        subtitle={outlet.name}
        scroll={false}
        form={sheet.form}
        // The form's own button would take the sale as saved, and let its lines be left without a question.
        footer={() => <Total sheet={sheet} onPress={sheet.form.handleSubmit(askForMoney)} />}
        onSubmit={askForMoney}
      >
        <SearchBox search={search} placeholder={t('orders:searchProducts')} />
        <PagedList
          typedInto
          search={search}
          list={localList(shown)}
          header={repeat && !last.whole && <Notice tone="warning" message={t('notAllOnBoard')} />}
          keyOf={({ id }) => id}
          renderRow={(product) => <LineRow sheet={sheet} product={product} />}
          empty={{ icon: 'bus', title: t('empty') }}
        />
      </FormScreen>
      {sale && (
        <TakeMoneyDialog
          sale={sale}
          outlet={outlet}
          van={van}
          onSold={onSold}
          onClose={() => setSale(undefined)}
        />
      )}
    </>
  );
}

export function VanSaleScreen({
  customerId,
  repeat,
}: {
  customerId: string;
  repeat?: string;
}): ReactElement | null {
  const { t } = useTranslation('vans');
  const outlet = useCopiedOutlet(customerId);
  const van = useOwnVan();
  const products = useVanProducts(van);
  const [soldId, setSoldId] = useState<string>();
  // The form is gone by now, so it does not ask whether to discard its lines.
  useEffect(() => {
    if (soldId) router.replace(`/van-sale/${soldId}`);
  }, [soldId]);
  if (soldId) return null;
  if (outlet.data && van && products)
    return (
      <SaleForm outlet={outlet.data} van={van} products={products} repeat={!!repeat} onSold={setSoldId} />
    );
  return (
    <ReadScreen title={t('sale')} read={outlet}>
      {() => !van && <Empty icon="bus" title={t('notOut')} hint={t('notOutHint')} />}
    </ReadScreen>
  );
}
