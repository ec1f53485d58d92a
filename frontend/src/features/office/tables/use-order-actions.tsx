// What can be done with the orders that are ticked in their table. Each button takes those of them that it applies to.
import { invoiceRunApi } from '@pedhi/core/api/billing/invoice-runs';
import type { BulkResult } from '@pedhi/core/api/bulk';
import type { Endpoint } from '@pedhi/core/api/endpoint';
import { type Assignment, deliveryApi } from '@pedhi/core/api/field/deliveries';
import { printRunApi } from '@pedhi/core/api/office/printing';
import type { OrderSummary } from '@pedhi/core/api/selling/orders';
import { BILLABLE_ORDER_STATUSES } from '@pedhi/core/rules/order-states';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { ConfirmDialog } from '@/src/components/confirm-dialog';
import { Dialog } from '@/src/components/dialog';
import { RefusedNotice } from '@/src/components/refused-notice';
import { PrintButton } from '@/src/components/share-document-button';
import type { TableProps } from '@/src/components/table/table-screen';
import { useToast } from '@/src/components/toast';
import { AssignmentDialog } from '@/src/features/field/deliveries/assignment-fields';
import { today } from '@/src/i18n/use-format';

type Step =
  | { name: 'invoice' | 'schedule'; orderIds: string[] }
  | ({ name: 'invoiced' | 'scheduled' } & BulkResult);

const isInvoiced = ({ invoiceStatus }: OrderSummary): boolean =>
  !!invoiceStatus && invoiceStatus !== 'cancelled';

/** Its dialogs are the table's `notice`, since acting on orders can take them out of the list and so untick them. */
export function useOrderActions(): Required<Pick<TableProps<OrderSummary>, 'actions' | 'notice'>> {
  const { t } = useTranslation(['invoices', 'deliveries', 'printing']);
  const can = useCan();
  const write = useWrite();
  const toast = useToast();
  const [step, setStep] = useState<Step>();
  const leave = (name: Step['name']) => (): void => setStep((now) => (now?.name === name ? undefined : now));

  const printBills = (orderIds: string[], compact: boolean): ReactElement | false =>
    orderIds.length > 0 && (
      <PrintButton
        compact={compact}
        document={printRunApi.printInvoices}
        input={{ orderIds }}
        label={t('printing:bills', { count: orderIds.length })}
      />
    );

  async function schedule(orderIds: string[], assignment: Assignment): Promise<void> {
    const result = await write(deliveryApi.scheduleMany, { ...assignment, orderIds });
    if (result.done.length > 0) toast(t('deliveries:scheduled', { count: result.done.length }));
    if (result.refused.length > 0) setStep({ name: 'scheduled', ...result });
  }

  function dialogOf(shown: Step): ReactElement {
    const onClose = leave(shown.name);
    switch (shown.name) {
      case 'invoice':
        return (
          <ConfirmDialog
            title={t('eachOrderQuestion')}
            message={t('neverEdited')}
            confirmLabel={t('issueMany', { count: shown.orderIds.length })}
            onConfirm={async () =>
              setStep({
                name: 'invoiced',
                ...(await write(invoiceRunApi.invoiceEachOrder, { orderIds: shown.orderIds })),
              })
            }
            onClose={onClose}
          />
        );
      case 'invoiced':
        return (
          <Dialog
            title={t('issuedMany', { count: shown.done.length })}
            onClose={onClose}
            footer={printBills(shown.done, false)}
          >
            <RefusedNotice title={t('notInvoiced')} refused={shown.refused} />
          </Dialog>
        );
      case 'schedule':
        return (
          <AssignmentDialog
            title={t('deliveries:scheduleMany', { count: shown.orderIds.length })}
            confirmLabel={t('deliveries:schedule')}
            initial={{ scheduledFor: today() }}
            onSubmit={(assignment) => schedule(shown.orderIds, assignment)}
            onClose={onClose}
          />
        );
      case 'scheduled':
        return (
          <Dialog title={t('deliveries:scheduled', { count: shown.done.length })} onClose={onClose}>
            <RefusedNotice title={t('deliveries:notScheduled')} refused={shown.refused} />
          </Dialog>
        );
    }
  }

  return {
    notice: !!step && dialogOf(step),
    actions(ticked) {
      const idsOf = (endpoint: Endpoint, fits: (order: OrderSummary) => boolean): string[] =>
        can(endpoint) ? ticked.filter(fits).map(({ id }) => id) : [];
      // Oldest first, whatever the sort, so that invoice numbers follow the orders.
      const oldestFirst = (ids: string[]): string[] =>
        [...ticked]
          .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
          .flatMap(({ id }) => (ids.includes(id) ? id : []));
      const toInvoice = oldestFirst(
        idsOf(
          invoiceRunApi.invoiceEachOrder,
          (order) => BILLABLE_ORDER_STATUSES.includes(order.status) && !isInvoiced(order),
        ),
      );
      const toSchedule = idsOf(deliveryApi.scheduleMany, ({ status }) => status === 'confirmed');
      const toPack = idsOf(
        printRunApi.printPackingSlips,
        ({ status }) => status === 'confirmed' || status === 'scheduled',
      );
      return (
        <>
          {toSchedule.length > 0 && (
            <Button
              compact
              kind="second"
              label={t('deliveries:scheduleMany', { count: toSchedule.length })}
              onPress={() => setStep({ name: 'schedule', orderIds: toSchedule })}
            />
          )}
          {toInvoice.length > 0 && (
            <Button
              compact
              label={t('issueMany', { count: toInvoice.length })}
              onPress={() => setStep({ name: 'invoice', orderIds: toInvoice })}
            />
          )}
          {printBills(idsOf(printRunApi.printInvoices, isInvoiced), true)}
          {toPack.length > 0 && (
            <PrintButton
              compact
              document={printRunApi.printPackingSlips}
              input={{ orderIds: toPack }}
              label={t('printing:slips', { count: toPack.length })}
            />
          )}
        </>
      );
    },
  };
}
