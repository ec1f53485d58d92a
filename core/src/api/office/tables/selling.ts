// The tables of orders, deliveries and shipments.
import { dayOf } from '../../../rules/calendar.ts';
import { type DeliveryStage, isOverdue, stageOf } from '../../../rules/delivery-states.ts';
import type { OrderStatus } from '../../../rules/order-states.ts';
import { DELIVERY_WORDS, METHOD_WORDS, ORDER_WORDS, SHIPMENT_WORDS } from '../../../rules/state-names.ts';
import { deliveryApi } from '../../field/deliveries.ts';
import type { ColumnTone, ListTable } from '../../list-tables.ts';
import { orderApi } from '../../selling/orders.ts';
import { shipmentApi } from '../../store/shipments.ts';
import { CANCELLED_ROWS, day, IN_WORKBOOK, money, text } from './columns.ts';

const ORDER_TONES: Partial<Record<OrderStatus, ColumnTone>> = {
  confirmed: 'warning',
  scheduled: 'violet',
  out_for_delivery: 'info',
  delivered: 'accent',
  cancelled: 'danger',
};

export const ORDERS_TABLE: ListTable<typeof orderApi.listOrders> = {
  title: 'Orders',
  list: orderApi.listOrders,
  spare: ['source', 'invoice', 'date'],
  voided: CANCELLED_ROWS,
  columns: [
    text('number', (order) => order.number, { width: 116 }),
    day('date', (order) => dayOf(order.createdAt)),
    text('customer', (order) => order.customerName),
    text(['source', ORDER_WORDS.source], (order) => ORDER_WORDS[`source.${order.source}`], {
      width: 116,
    }),
    text(
      'status',
      ({ status, failReason, notices: [notice] }) =>
        failReason
          ? { en: 'Delivery failed', hi: 'डिलीवरी नहीं हुई' }
          : ORDER_WORDS[
              notice && status === 'draft'
                ? (`notice.${notice.kind}` as const)
                : (`status.${status}` as const)
            ],
      {
        width: 150,
        tone: ({ status, failReason, notices }) =>
          failReason || (notices.length > 0 && status === 'draft') ? 'warning' : ORDER_TONES[status],
      },
    ),
    text(
      ['invoice', { en: 'Invoice', hi: 'इनवॉइस' }],
      ({ invoiceStatus }) =>
        invoiceStatus && invoiceStatus !== 'cancelled' ? ORDER_WORDS[`billing.${invoiceStatus}`] : null,
      { width: 116 },
    ),
    money('taxable', (order) => order.subtotal, IN_WORKBOOK),
    money('tax', (order) => order.taxTotal, IN_WORKBOOK),
    money('amount', (order) => order.total),
  ],
};

const DELIVERY_TONES: Partial<Record<DeliveryStage, ColumnTone>> = {
  scheduled: 'violet',
  on_the_way: 'info',
  delivered: 'accent',
  approved: 'accent',
  failed: 'danger',
};

export const DELIVERIES_TABLE: ListTable<typeof deliveryApi.listDeliveries> = {
  title: 'Deliveries',
  list: deliveryApi.listDeliveries,
  spare: ['method', 'assignee', 'due', 'date'],
  columns: [
    text('order', (stop) => stop.orderNumber, { width: 116 }),
    day('date', (stop) => stop.scheduledFor, {
      tone: (stop, today) => (isOverdue(stop, today) ? 'warning' : undefined),
    }),
    text('customer', (stop) => stop.place.name),
    text('address', (stop) => stop.place.address, IN_WORKBOOK),
    text(['assignee', { en: 'Delivered by', hi: 'कौन पहुँचाएगा' }], (stop) => stop.assigneeName, {
      width: 120,
    }),
    text('status', (stop) => DELIVERY_WORDS[`stage.${stageOf(stop)}`], {
      width: 110,
      tone: (stop) => DELIVERY_TONES[stageOf(stop)],
    }),
    text('note', (stop) => stop.failReason ?? stop.proofNote, IN_WORKBOOK),
    money('due', (stop) => (stop.status !== 'failed' && stop.amountDue) || null, { width: 100 }),
    text('method', ({ method }) => method && METHOD_WORDS[`method.${method}`], { width: 80 }),
    money(['collected', { en: 'Collected', hi: 'वसूली' }], (stop) => stop.collected || null),
  ],
};

export const SHIPMENTS_TABLE: ListTable<typeof shipmentApi.listShipments> = {
  title: 'Shipments',
  list: shipmentApi.listShipments,
  spare: ['carrier', 'tracking', 'status', 'date'],
  columns: [
    text('order', (parcel) => parcel.number, { width: 116 }),
    day('date', (parcel) => dayOf(parcel.createdAt)),
    text('customer', (parcel) => parcel.customerName),
    text('status', ({ shipment }) => SHIPMENT_WORDS[`stage.${shipment?.status ?? 'to_pack'}`], {
      width: 104,
    }),
    text(['carrier', { en: 'Carrier', hi: 'कूरियर' }], ({ shipment }) => shipment?.carrier, { width: 96 }),
    text(['tracking', { en: 'Tracking number', hi: 'ट्रैकिंग नंबर' }], ({ shipment }) => shipment?.trackingNo, {
      width: 140,
    }),
    // Red when the shopper chose to pay first, and the money has not been seen.
    money('due', (parcel) => parcel.unpaid || null, {
      width: 90,
      tone: ({ payBy, amountDue }) =>
        amountDue > 0 && (payBy === 'upi' || payBy === 'card') ? 'danger' : undefined,
    }),
    money('amount', (parcel) => parcel.total),
  ],
};
