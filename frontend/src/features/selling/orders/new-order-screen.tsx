// Takes an order. A manager's goes straight to the server; a salesperson's goes through the queue, signal or not.
import { MAX_QUOTED_PARTS, orderApi } from '@pedhi/core/api/selling/orders';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { useOnComputer } from '@/src/components/keys';
import { NotLoaded } from '@/src/components/read-states';
import { goBack, Screen } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { useFormat } from '@/src/i18n/use-format';
import { useCopiedProductLookup } from '@/src/sync/use-copy';
import { useQueuedWrite, useWriteToMend } from '@/src/sync/use-queue';
import { KeyedOrderScreen } from './keyed-order-screen';
import { OrderForm } from './order-form';
import { counted } from './sheet-pricing';
import { type OrderSheet, type OrderValues, type SheetStart, withProducts } from './use-order-sheet';

function ManagerOrder({ start: asked }: { start: SheetStart }): ReactElement {
  const { t } = useTranslation('orders');
  const write = useWrite();
  // The keyboard or phone form is chosen once, so that resizing the window keeps what was typed.
  const [start, setStart] = useState(useOnComputer() && !asked.repeat ? undefined : asked);
  if (!start) return <KeyedOrderScreen customerId={asked.values.customerId} onFullForm={setStart} />;
  return (
    <OrderForm
      title={t('new')}
      start={start}
      startsTyped={!!start.lines?.length}
      onSave={async (values) => router.replace(`/order/${(await write(orderApi.createOrder, values)).id}`)}
    />
  );
}

function FieldOrder({ start, mend }: { start: SheetStart; mend?: string }): ReactElement {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const queue = useQueuedWrite();
  const toast = useToast();
  const refused = useWriteToMend(orderApi.createOrder, mend);
  const catalogue = useCopiedProductLookup();

  async function save(values: OrderValues, sheet: OrderSheet): Promise<void> {
    const { id = randomUUID(), at = new Date().toISOString(), customerId, note } = values;
    const cart = sheet.cart.getState().lines;
    const sale = sheet.price(cart);
    const lines = counted(cart).map((line) => {
      const { unitPrice, priceIncludesTax } = sheet.usualPrice(line.product);
      const parts = sheet.partsOf(line, cart);
      const inParts = parts.some(({ batchId }) => batchId) && parts.length <= MAX_QUOTED_PARTS;
      const quotedParts = inParts
        ? parts.map((part) => ({
            qty: part.qty,
            unitPrice: part.unitPrice,
            priceIncludesTax: !!part.priceIncludesTax,
          }))
        : undefined;
      return {
        productId: line.productId,
        qty: line.qty,
        quotedPrice: unitPrice,
        priceIncludesTax,
        quotedParts,
      };
    });
    const goods = [...sale.lines, ...(sale.freeLines ?? [])].map(
      ({ qty, unit, name }) => `${format.quantity(qty, unit)} × ${name}`,
    );
    const order = await queue(
      orderApi.createOrder,
      { id, at, customerId, lines, note, quotedSchemes: sale.grants },
      {
        title: t('one'),
        subtitle: sheet.customer?.name ?? refused?.subtitle,
        amount: sale.total,
        details: [...goods, note].filter(Boolean).join('\n'),
        creates: id,
        dependsOn: [customerId],
        mendHref: '/order/new',
        replaces: mend,
        shown: sale,
      },
    );
    // The salesperson is still at the counter, and should see why the order is held or costs less.
    if (order && (order.status === 'draft' || order.notices.length > 0))
      return router.replace(`/order/${id}`);
    toast(order ? t('savedAndConfirmed', { number: order.number }) : t('savedOnPhone'));
    goBack();
  }

  if (!mend) return <OrderForm title={t('new')} start={start} onSave={save} />;
  const { data: lookUp } = catalogue;
  if (!lookUp)
    return (
      <Screen title={t('mend')}>
        <NotLoaded read={catalogue} />
      </Screen>
    );

  const { lines: asked = [], ...values } = refused?.input ?? {};
  const lines = withProducts(
    asked,
    asked.map(({ productId }) => lookUp(productId)),
  );
  const remarks = [
    refused?.problem?.message,
    lines.length < asked.length && t('leftOut', { count: asked.length - lines.length }),
  ];
  return (
    <OrderForm
      title={t('mend')}
      start={{ values, lines }}
      remark={remarks.filter(Boolean).join(' ')}
      onSave={save}
    />
  );
}

export function NewOrderScreen({
  customerId,
  repeat,
  mend,
}: {
  customerId?: string;
  repeat?: string;
  mend?: string;
}): ReactElement {
  const manages = useCan()('orders.manage');
  const start = { values: { customerId }, repeat: !!repeat };
  return manages && !mend ? <ManagerOrder start={start} /> : <FieldOrder start={start} mend={mend} />;
}
