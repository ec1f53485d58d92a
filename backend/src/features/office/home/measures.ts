// Which rows each figure on Home counts, and who may see it. Statuses are literals, so that partial indexes apply.
import type { FigureName } from '@pedhi/core/api/office/home';
import type { TradeFeature } from '@pedhi/core/api/team/businesses';
import { ANY_APP, type AppKey, DISTRIBUTION, ECOMMERCE, GOODS_APPS } from '@pedhi/core/rules/apps';
import type { Day, Moment } from '@pedhi/core/rules/calendar';
import type { OrderStatus } from '@pedhi/core/rules/order-states';
import type { Role } from '@pedhi/core/rules/roles';
import { and, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { customers } from '../../../db/schema/customers.ts';
import { deliveries, isOpenDelivery, lateReports } from '../../../db/schema/deliveries.ts';
import { goodsReceipts } from '../../../db/schema/goods-receipts.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { awaitsInvoice, orders } from '../../../db/schema/orders.ts';
import { outletReturns } from '../../../db/schema/outlet-returns.ts';
import { vanTrips } from '../../../db/schema/van-sales.ts';
import { payments } from '../../../db/schema/payments.ts';
import { products } from '../../../db/schema/products.ts';
import { returnAwaitsDecision, returnRequests } from '../../../db/schema/returns.ts';
import { batches } from '../../../db/schema/stock.ts';
import { expiresBy, lastWarningDay } from '../../catalogue/stock/levels.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import { needsCancelOrCredit } from '../../billing/invoices/list-invoices.ts';
import { invoiceIsUnpaid } from '../../billing/invoices/settlement.ts';
import { isLowOnStock } from '../../catalogue/products/products.ts';

export interface Viewpoint {
  today: Day;
  dayStart: Moment;
  /** Given for field and delivery staff, who see only their own records. */
  userId?: string;
}

export interface Measure {
  /** Besides the Owner. */
  roles: Role[];
  apps: readonly AppKey[];
  /** Home leaves this figure out while this switch is off. */
  feature?: TradeFeature;
  /** The column whose index the rows are read along, which also names their table. */
  along: PgColumn;
  where(viewpoint: Viewpoint): SQL | undefined;
  /** The column that says whose record it is. */
  belongsTo?: PgColumn;
  sum?: PgColumn;
}

const ORDERS = {
  roles: ['store_manager', 'accountant', 'salesperson'],
  apps: GOODS_APPS,
  along: orders.seq,
  belongsTo: orders.createdBy,
} satisfies Partial<Measure>;
const MANAGER = { roles: ['store_manager'], apps: GOODS_APPS } satisfies Partial<Measure>;
const ACCOUNTANT = { roles: ['accountant'], apps: ANY_APP } satisfies Partial<Measure>;

const ordersIn = (status: OrderStatus): Measure => ({
  ...ORDERS,
  where: () => sql.raw(`status = '${status}'`),
});

export const MEASURES: Record<FigureName, Measure> = {
  toCollect: {
    ...ACCOUNTANT,
    along: customers.balance,
    where: () => sql`balance > 0`,
    sum: customers.balance,
  },
  toPay: {
    ...ACCOUNTANT,
    feature: 'buying',
    along: suppliers.balance,
    where: () => sql`balance > 0`,
    sum: suppliers.balance,
  },
  goodsAwaitingBill: {
    ...ACCOUNTANT,
    apps: GOODS_APPS,
    feature: 'buying',
    along: goodsReceipts.seq,
    where: () => sql`bill_id is null and cancelled_at is null`,
  },
  billedToday: {
    ...ACCOUNTANT,
    along: invoices.issuedOn,
    where: ({ today }) => sql`issued_on >= ${today} and status <> 'cancelled'`,
    sum: invoices.total,
  },
  collectedToday: {
    roles: ['accountant', 'salesperson', 'delivery'],
    apps: ANY_APP,
    along: payments.at,
    where: ({ dayStart }) => sql`at >= ${dayStart} and status = 'captured'`,
    belongsTo: payments.collectedBy,
    sum: payments.amount,
  },
  orderedToday: {
    ...ORDERS,
    along: orders.createdAt,
    where: ({ dayStart }) => sql`created_at >= ${dayStart} and status <> 'cancelled'`,
    sum: orders.total,
  },
  draftOrders: ordersIn('draft'),
  confirmedOrders: ordersIn('confirmed'),
  scheduledOrders: ordersIn('scheduled'),
  ordersOnTheWay: ordersIn('out_for_delivery'),
  deliveriesDue: {
    roles: ['store_manager', 'delivery'],
    apps: GOODS_APPS,
    along: deliveries.scheduledFor,
    where: ({ today }) => sql`${isOpenDelivery} and scheduled_for <= ${today}`,
    belongsTo: deliveries.assignedTo,
  },
  deliveriesToApprove: { ...MANAGER, along: deliveries.scheduledFor, where: () => sql`status = 'delivered'` },
  lateReports: { ...MANAGER, along: lateReports.seq, where: () => sql`decision is null` },
  lowStock: {
    ...MANAGER,
    along: products.searchText,
    where: () => sql`${isLowOnStock} and not archived`,
  },
  expiringBatches: { ...MANAGER, along: batches.id, where: ({ today }) => expiresBy(lastWarningDay(today)) },
  leftWithoutInvoice: {
    ...ORDERS,
    roles: ['accountant'],
    where: () => and(awaitsInvoice, sql`status in ('out_for_delivery', 'delivered')`),
  },
  cancelOrCredit: { ...ACCOUNTANT, along: invoices.id, where: () => needsCancelOrCredit },
  pendingPayments: { ...ACCOUNTANT, along: payments.seq, where: () => sql`status = 'pending'` },
  refundsDue: { ...ACCOUNTANT, along: payments.seq, where: () => sql`refund_due` },
  ordersToPack: {
    ...MANAGER,
    apps: ECOMMERCE,
    along: orders.seq,
    where: () => sql`source = 'store' and status = 'confirmed'`,
  },
  returnRequests: {
    ...MANAGER,
    apps: ECOMMERCE,
    along: returnRequests.seq,
    where: () => returnAwaitsDecision,
  },
  outletReturns: {
    ...MANAGER,
    apps: DISTRIBUTION,
    along: outletReturns.seq,
    where: () => sql`status = 'waiting'`,
  },
  vansOut: { ...MANAGER, apps: DISTRIBUTION, along: vanTrips.vanId, where: () => sql`settled_at is null` },
  unpaidInvoices: { ...ACCOUNTANT, along: invoices.seq, where: () => invoiceIsUnpaid },
  overdueInvoices: {
    ...ACCOUNTANT,
    along: invoices.seq,
    where: ({ today }) => sql`${invoiceIsUnpaid} and due_on < ${today}`,
  },
};
