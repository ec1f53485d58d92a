// Records a payment, and decides where its money goes.
import { randomUUID } from 'node:crypto';
import { type HandIn, refusePayment } from '@pedhi/core/api/payments';
import { matchUp, totalOf } from '@pedhi/core/rules/allocation';
import type { Moment } from '@pedhi/core/rules/calendar';
import type { PaymentMethod } from '@pedhi/core/rules/payment-states';
import { and, eq } from 'drizzle-orm';
import { found, prepared } from '../../db/prepared.ts';
import { orders } from '../../db/schema/orders.ts';
import { payments } from '../../db/schema/payments.ts';
import { noLaterThanNow, type Scope } from '../../db/scope.ts';
import { lockCustomer, postEntry } from '../balances/balances.ts';
import { holdCash } from '../cash/cash.ts';
import { type Allocation, payDues } from './allocations.ts';
import { type Due, namedDue, oldestDues } from './dues.ts';

export type PaymentRow = typeof payments.$inferSelect;

export interface NewPayment {
  id?: string;
  customerId: string;
  amount: number;
  method: PaymentMethod;
  /** A pending payment changes no balance until it is captured. */
  status?: 'pending' | 'captured';
  invoiceId?: string | null;
  orderId?: string | null;
  cheque?: boolean;
  reference?: string | null;
  note?: string | null;
  /** The actor, unless given. */
  collectedBy?: string;
  /** When the money changed hands. A time later than now is read as now. */
  at?: Moment;
}

type Money = Pick<PaymentRow, 'id' | 'amount' | 'method' | 'invoiceId' | 'orderId' | 'at'> & {
  customerId: string;
};

/** What a payment is for. With no `dues` it names nothing, and goes to the oldest. */
interface Purpose {
  columns: Pick<PaymentRow, 'invoiceId' | 'held' | 'fromStore'>;
  dues?: Due[];
  invoiceCancelled?: boolean;
}

const findOrder = prepared<{ id: string; customerId: string }>()((db, { id, customerId }) =>
  db
    .select({
      status: orders.status,
      source: orders.source,
      invoiceId: orders.invoiceId,
      replacesOrderId: orders.replacesOrderId,
    })
    .from(orders)
    .where(and(eq(orders.id, id), eq(orders.customerId, customerId))),
);

const insertPayment = prepared<typeof payments.$inferInsert>()((db, slots) =>
  db.insert(payments).values(slots).returning(),
);

async function purposeOf(scope: Scope, { customerId, invoiceId, orderId }: Money): Promise<Purpose> {
  if (!orderId) {
    const columns = { invoiceId, held: false, fromStore: false };
    if (!invoiceId) return { columns };
    const due = await namedDue(scope, customerId, invoiceId);
    return { columns, dues: [due], invoiceCancelled: due.cancelled };
  }
  const order = found(await findOrder(scope.db, { id: orderId, customerId }));
  const billedOn = order.status === 'cancelled' ? null : order.invoiceId;
  const getsInvoice = !order.replacesOrderId && order.status !== 'cancelled' && order.status !== 'returned';
  const held = getsInvoice && !billedOn;
  return {
    columns: { invoiceId: billedOn, held, fromStore: order.source === 'store' },
    dues: billedOn ? [await namedDue(scope, customerId, billedOn)] : [],
  };
}

/** Credits the customer and works out the allocations, which the caller books once the payment's row is written. */
export async function receive(scope: Scope, money: Money): Promise<Purpose & { pairs: Allocation[] }> {
  const { id, customerId, amount, method, at } = money;
  const account = await postEntry(scope, {
    customerId,
    kind: 'payment',
    amount: -amount,
    recordId: id,
    reference: method,
    at,
  });
  const purpose = await purposeOf(scope, money);
  const dues = purpose.dues ?? (await oldestDues(scope, account, amount));
  return { ...purpose, pairs: matchUp([{ paymentId: id, amount }], dues) };
}

async function awaitMoney(scope: Scope, money: Money): Promise<Purpose & { pairs: Allocation[] }> {
  await lockCustomer(scope, money.customerId);
  return { ...(await purposeOf(scope, money)), pairs: [] };
}

export async function recordPayment(scope: Scope, given: NewPayment): Promise<PaymentRow> {
  const {
    customerId,
    amount,
    method,
    status = 'captured',
    cheque = false,
    reference = null,
    note = null,
  } = given;
  const money: Money = {
    id: given.id ?? randomUUID(),
    customerId,
    amount,
    method,
    invoiceId: given.invoiceId ?? null,
    orderId: given.orderId ?? null,
    at: noLaterThanNow(scope, given.at),
  };
  const { columns, pairs, invoiceCancelled } = await (status === 'captured' ? receive : awaitMoney)(
    scope,
    money,
  );
  if (invoiceCancelled) throw refusePayment.invoice_takes_no_payment();
  const payment = found(
    await insertPayment(scope.db, {
      ...money,
      ...columns,
      status,
      unallocated: status === 'captured' ? amount - totalOf(pairs) : 0,
      cheque,
      reference,
      note,
      collectedBy: given.collectedBy ?? scope.actor?.userId ?? null,
    }),
  );
  await payDues(scope, customerId, pairs);
  await holdCash(scope, payment);
  return payment;
}

/** Money that was taken is never dropped, so this asks nothing about whose it is. The accountant settles that. */
export async function handInPayment(scope: Scope, given: HandIn): Promise<PaymentRow> {
  const taken = { at: noLaterThanNow(scope, given.at), collectedBy: scope.actor?.userId };
  const payment = found(
    await scope.db
      .insert(payments)
      .values({ ...given, ...taken, status: 'pending', handedIn: true, unallocated: 0 })
      .returning(),
  );
  await holdCash(scope, payment);
  return payment;
}
