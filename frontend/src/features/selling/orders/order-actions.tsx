// What this member may do next with an order in its present state.
import { documentApi } from '@pedhi/core/api/office/documents';
import { type Order, orderApi } from '@pedhi/core/api/selling/orders';
import { ECOMMERCE } from '@pedhi/core/rules/apps';
import { formatRupees } from '@pedhi/core/rules/money';
import { isEditable } from '@pedhi/core/rules/order-edits';
import { BILLABLE_ORDER_STATUSES, canMoveOrder } from '@pedhi/core/rules/order-states';
import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { Button, IconButton } from '@/src/components/button';
import { FormDialog } from '@/src/components/form/form-dialog';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { useToast } from '@/src/components/toast';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { ReturnButton } from './return-button';
import { CreditWarning } from './credit-warning';
import { DraftActions } from './draft-actions';
import { liveDelivery } from './order-progress';

const STORE_WORK = { access: 'store.manage', apps: ECOMMERCE } as const;

export function isBillable({ status, replacesOrderId }: Order): boolean {
  return BILLABLE_ORDER_STATUSES.includes(status) && !replacesOrderId;
}

/** The buttons to pin under the order, the likeliest last, or null when there are none. */
export function useNextActions(order: Order | undefined): ReactElement | null {
  const { t } = useTranslation('orders');
  const can = useCan();
  if (!order) return null;
  const { id, status } = order;
  if (status === 'draft')
    return can(orderApi.confirmOrder) ? (
      <>
        <CreditWarning order={order} />
        <DraftActions order={order} />
      </>
    ) : null;

  const delivery = liveDelivery(order);
  const waiting = canMoveOrder(status, 'scheduled');
  const travelling = status === 'scheduled' || status === 'out_for_delivery';
  const links: { label: string; href: Href }[] = [];
  if (isBillable(order) && !order.invoiceId && can('invoices.manage'))
    links.push({ label: t('createInvoice'), href: `/invoice/new?orderId=${id}` });
  if (waiting && can('deliveries.manage'))
    links.push({ label: t('schedule'), href: `/delivery/new?orderId=${id}` });
  if (travelling && delivery && can('deliveries.manage'))
    links.push({ label: t('openDelivery'), href: `/delivery/${delivery.id}` });
  if ((waiting ? order.source === 'store' : travelling && !delivery) && can(STORE_WORK))
    links.push({ label: t(waiting ? 'pack' : 'openShipment'), href: `/shipment/${id}` });
  if (links.length === 0) return null;

  return (
    <Row wrap>
      {links.map(({ label, href }, index) => (
        <Button
          key={label}
          grow
          kind={index === links.length - 1 ? 'main' : 'second'}
          label={label}
          onPress={() => router.push(href)}
        />
      ))}
    </Row>
  );
}

/** A draft has its own Edit, beside Confirm. */
export function EditButton({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('orders');
  const can = useCan();
  if (order.status === 'draft' || !isEditable(order) || !can(orderApi.updateOrder)) return null;
  return (
    <IconButton
      icon="create-outline"
      label={t('edit')}
      onPress={() => router.push(`/order/${order.id}/edit`)}
    />
  );
}

function CancelDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(orderApi.cancelOrder.input, { id: order.id });
  const effects = [
    order.status !== 'draft' && t('cancelStock'),
    order.status === 'scheduled' && t(liveDelivery(order) ? 'cancelDelivery' : 'cancelParcel'),
    order.invoiceNumber
      ? t('cancelInvoice', { number: order.invoiceNumber })
      : order.paid > 0 &&
        t(order.source === 'store' ? 'cancelRefund' : 'cancelMoney', { amount: formatRupees(order.paid) }),
    t('cancelFinal'),
  ];
  return (
    <FormDialog
      danger
      title={t('cancelTitle', { number: order.number })}
      message={effects.filter(Boolean).join(' ')}
      confirmLabel={t('cancel')}
      form={form}
      onSubmit={async (values) => {
        await write(orderApi.cancelOrder, values);
        toast(t('cancelled'));
      }}
      onClose={onClose}
    >
      <TextField name="reason" label={t('common:reason')} optional />
    </FormDialog>
  );
}

export function RareActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const can = useCan();
  const [cancelling, setCancelling] = useState(false);
  const packable = canMoveOrder(order.status, 'scheduled') && order.source !== 'store';
  const wentAsParcel = !!order.deliveredAt && !liveDelivery(order);
  return (
    <>
      {(packable || wentAsParcel) && can(STORE_WORK) && (
        <Button
          kind="quiet"
          icon="paper-plane-outline"
          label={t(packable ? 'pack' : 'openShipment')}
          onPress={() => router.push(`/shipment/${order.id}`)}
        />
      )}
      {BILLABLE_ORDER_STATUSES.includes(order.status) &&
        !order.invoiceId &&
        can(documentApi.printChallan) && (
          <ShareDocumentButton
            kind="quiet"
            document={documentApi.printChallan}
            input={{ id: order.id }}
            named
            label={t('challan')}
          />
        )}
      {canMoveOrder(order.status, 'returned') && can(STORE_WORK) && <ReturnButton orderId={order.id} />}
      {canMoveOrder(order.status, 'cancelled') && can(orderApi.cancelOrder) && (
        <Button kind="danger" label={t('cancel')} onPress={() => setCancelling(true)} />
      )}
      {cancelling && <CancelDialog order={order} onClose={() => setCancelling(false)} />}
    </>
  );
}
