// Each try at sending an order by a carrier.
import { SHIPMENT_STATUSES } from '@pedhi/core/rules/shipment-states';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment } from './columns.ts';
import { orders } from './orders.ts';
import { owned, ownedBy, refersTo } from './tenancy.ts';

export const shipments = pgTable(
  'shipments',
  {
    ...owned(),
    seq: arrival(),
    orderId: uuid().notNull(),
    customerId: uuid().notNull(),
    status: text({ enum: SHIPMENT_STATUSES }).notNull(),
    carrier: text(),
    trackingNo: text(),
    /** What a search looks in. */
    trackingKey: text().generatedAlwaysAs(sql`lower(translate(tracking_no, ' -', ''))`),
    trackingUrl: text(),
    packedAt: moment().notNull(),
    shippedAt: moment(),
    deliveredAt: moment(),
    /** Set when the parcel was unpacked or came back, or its order was cancelled. */
    withdrawnAt: moment(),
    cameBackReason: text(),
  },
  (table) => [
    ...ownedBy(table, table.orderId, table.seq),
    refersTo(table, table.orderId, orders),
    uniqueIndex('shipments_live')
      .on(table.businessId, table.orderId)
      .where(sql`withdrawn_at is null`),
    index('shipments_by_tracking_no').on(table.businessId, table.trackingKey),
    index('shipments_by_customer').on(table.businessId, table.customerId, table.orderId),
    index('shipments_newest').on(table.businessId, table.seq),
    index('shipments_by_status')
      .on(table.businessId, table.status, table.seq)
      .where(sql`withdrawn_at is null`),
  ],
);
