// Changes an order. Its lines keep the prices that they were written at.
import { orderApi } from '@pedhi/core/api/selling/orders';
import { schemeDayOf, wantedLinesOf } from '@pedhi/core/rules/order-edits';
import { quantityByProduct } from '@pedhi/core/rules/quantity';
import { promisedOn } from '@pedhi/core/rules/scheme-grants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { NotLoaded } from '@/src/components/read-states';
import { goBack, Screen } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { OrderForm } from './order-form';
import { withProducts } from './use-order-sheet';

export function EditOrderScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('orders');
  const write = useWrite();
  const toast = useToast();
  const orderRead = useRead(orderApi.getOrder, { id }, { current: true });
  const productsRead = useRead(orderApi.listOrderProducts, { id }, { current: true });
  const order = orderRead.data;
  const lines = withProducts(order ? wantedLinesOf(order) : [], productsRead.data?.items ?? []);
  if (!order || !productsRead.data)
    return (
      <Screen title={t('edit')}>
        <NotLoaded read={order ? productsRead : orderRead} />
      </Screen>
    );

  const { customerId, billDiscountPercent, note } = order;
  const billDiscount = billDiscountPercent ? 0 : order.billDiscount;
  return (
    <OrderForm
      fixedCustomer
      title={t('editNumbered', { number: order.number })}
      start={{
        values: { customerId, billDiscount, billDiscountPercent, note: note ?? '' },
        lines,
        schemeDay: schemeDayOf(order),
        promised: promisedOn(order),
        ignoresBatchPrices: !!order.standingDay,
        held: quantityByProduct(order.status === 'draft' ? [] : [...order.lines, ...order.freeLines]),
      }}
      editing={order}
      onSave={async (values, _sheet, version) => {
        await write(orderApi.updateOrder, { ...values, id, version });
        toast(t('saved'));
        goBack();
      }}
    />
  );
}
