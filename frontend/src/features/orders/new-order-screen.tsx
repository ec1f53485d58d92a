// Takes an order.
import { orderApi } from '@pedhi/core/api/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { OrderForm } from './order-form';

export function NewOrderScreen({ customerId }: { customerId?: string }): ReactElement {
  const { t } = useTranslation('orders');
  const write = useWrite();
  return (
    <OrderForm
      title={t('new')}
      start={{ customerId }}
      products={[]}
      onSave={async (values) => router.replace(`/order/${(await write(orderApi.createOrder, values)).id}`)}
    />
  );
}
