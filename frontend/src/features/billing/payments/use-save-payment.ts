// Saves a payment. A salesperson's goes through the offline queue, unless it is a card link.
import type { InputOf } from '@pedhi/core/api/endpoint';
import { type Payment, paymentApi } from '@pedhi/core/api/billing/payments';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { useQueuedWrite } from '@/src/sync/use-queue';
import { useMethodName, usePartsText } from './payment-row';

/** Gives null while the payment is only on this phone. `replaces` is the queue's entry that it mends. */
type SavePayment = (
  payment: InputOf<typeof paymentApi.createPayment>,
  about: { customerName: string | undefined; replaces: string | undefined },
) => Promise<Payment | null>;

export function useSavePayment(): SavePayment {
  const { t } = useTranslation('payments');
  const atTheOffice = useCan()('payments.manage');
  const write = useWrite();
  const queue = useQueuedWrite();
  const methodName = useMethodName();
  const partsText = usePartsText();
  return (payment, { customerName, replaces }) => {
    const { customerId, amount, method } = payment;
    if (atTheOffice || method === 'card_link') return write(paymentApi.createPayment, payment);
    const { id = randomUUID(), at = new Date().toISOString() } = payment;
    return queue(
      paymentApi.createPayment,
      { ...payment, id, at },
      {
        title: t('queued.title', { method: methodName(payment) }),
        subtitle: customerName,
        amount,
        details: payment.parts && partsText(payment.parts),
        money: { customerId, method },
        dependsOn: [customerId],
        mendHref: '/payment/new',
        replaces,
      },
    );
  };
}
