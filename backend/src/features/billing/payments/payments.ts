// Records a payment, and decides where its money goes.
import { randomUUID } from 'node:crypto';
import { type HandIn, type PaymentPart, refusePayment } from '@pedhi/core/api/billing/payments';
import { matchUp, totalOf } from '@pedhi/core/rules/allocation';
import type { Day, Moment } from '@pedhi/core/rules/calendar';
import type { PaymentMethod } from '@pedhi/core/rules/payment-states';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { found, prepared } from '../../../db/prepared.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { orders } from '../../../db/schema/orders.ts';
import { payments } from '../../../db/schema/payments.ts';
import { noLaterThanNow, type Scope } from '../../../db/scope.ts';
import { type Account, lockCustomer, postEntry } from '../../catalogue/balances/balances.ts';
import { holdCash } from '../cash/cash.ts';
import { invoiceIsUnpaid } from '../invoices/settlement.ts';
import { markCustomerChanged } from '../../catalogue/customers/customers.ts';
import { type Allocation, payDues } from './allocations.ts';
import { type Due, namedDue, oldestDues } from './dues.ts';
import { chosenDues, requireOwnBills } from './bills.ts';

export type PaymentRow = typeof payments.$inferSelect;

export interface NewPayment {
  id?: string;
  customerId: string;
  amount: number;
  method: PaymentMethod;
  bankAccountId?: string | null;
  /** A pending payment changes no balance until it is captured. */
  status?: 'pending' | 'captured';
  invoiceId?: string | null;
  billIds?: string[];
  orderId?: string | null;
  cheque?: boolean;
  chequeBank?: string | null;
  chequeDate?: Day | null;
  reference?: string | null;
  note?: string | null;
  /** The actor, unless given. */
  collectedBy?: string;
  /** When the money changed hands. A time later than now is read as now. */
  at?: Moment;
  reentryOf?: string;
}

type Money = Pick<PaymentRow, 'id' | 'amount' | 'method' | 'invoiceId' | 'billIds' | 'orderId' | 'at'> & {
  customerId: string;
};

/** What a payment is for. Without `dues`, the money goes to its chosen bills and the customer's oldest dues. */
interface Purpose {
  columns: Pick<PaymentRow, 'invoiceId' | 'orderId' | 'held' | 'fromStore'>;
  dues?: Due[];
  invoiceCancelled?: boolean;
}

const insertPayment = prepared<typeof payments.$inferInsert>()((db, slots) =>
  db.insert(payments).values(slots).returning(),
);

/** A shopper's money is for their one store order, such as a carrier's cash for it, unless another bill has a claim. */
async function orderPaidBy(
  { db }: Scope,
  money: Money,
  payer: Pick<Account, 'guest'>,
): Promise<string | null> {
  const { customerId, invoiceId, orderId } = money;
  if (orderId || !payer.guest) return orderId;
  const [order] = await db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.customerId, customerId),
        eq(orders.source, 'store'),
        isNull(orders.replacesOrderId),
        invoiceId
          ? and(eq(orders.invoiceId, invoiceId), ne(orders.status, 'cancelled'))
          : sql`not exists (select from ${invoices} where invoices.customer_id = orders.customer_id
              and ${invoiceIsUnpaid} and invoices.id is distinct from orders.invoice_id)`,
      ),
    );
  return order?.id ?? null;
}

async function purposeOf(scope: Scope, money: Money, payer: Pick<Account, 'guest'>): Promise<Purpose> {
  const { customerId, invoiceId } = money;
  const orderId = await orderPaidBy(scope, money, payer);
  if (!orderId) {
    const columns = { invoiceId, orderId, held: false, fromStore: false };
    if (!invoiceId) return { columns };
    const due = await namedDue(scope, customerId, invoiceId);
    return { columns, dues: [due], invoiceCancelled: due.cancelled };
  }
  const order = found(
    await scope.db
      .select({
        status: orders.status,
        source: orders.source,
        invoiceId: orders.invoiceId,
        replacesOrderId: orders.replacesOrderId,
      })
      .from(orders)
      .where(and(eq(orders.id, orderId), eq(orders.customerId, customerId))),
  );
  const billedOn = order.status === 'cancelled' ? null : order.invoiceId;
  const getsInvoice = !order.replacesOrderId && order.status !== 'cancelled' && order.status !== 'returned';
  const held = getsInvoice && !billedOn;
  return {
    columns: { invoiceId: billedOn, orderId, held, fromStore: order.source === 'store' },
    dues: billedOn ? [await namedDue(scope, customerId, billedOn)] : [],
  };
}

/** Credits the customer and works out the allocations, which the caller books once the payment's row is written. */
export async function receive(scope: Scope, money: Money): Promise<Purpose & { pairs: Allocation[] }> {
  const { id, customerId, billIds, amount, method, at } = money;
  const account = await postEntry(scope, {
    customerId,
    kind: 'payment',
    amount: -amount,
    recordId: id,
    reference: method,
    at,
  });
  const purpose = await purposeOf(scope, money, account);
  const dues =
    purpose.dues ??
    (await (billIds ? chosenDues(scope, customerId, billIds) : oldestDues(scope, account, amount)));
  return { ...purpose, pairs: matchUp([{ paymentId: id, amount }], dues) };
}

async function awaitMoney(scope: Scope, money: Money): Promise<Purpose & { pairs: Allocation[] }> {
  const payer = await lockCustomer(scope, money.customerId);
  return { ...(await purposeOf(scope, money, payer)), pairs: [] };
}

function chequeColumns(
  given: Pick<NewPayment, 'cheque' | 'chequeBank' | 'chequeDate'>,
): Pick<PaymentRow, 'chequeBank' | 'chequeDate'> {
  const { chequeBank = null, chequeDate = null } = given.cheque ? given : {};
  return { chequeBank, chequeDate };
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
    billIds: given.billIds?.length ? given.billIds : null,
    orderId: given.orderId ?? null,
    at: noLaterThanNow(scope, given.at),
  };
  if (money.billIds) await requireOwnBills(scope, customerId, money.billIds);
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
      bankAccountId: given.bankAccountId ?? null,
      cheque,
      ...chequeColumns(given),
      reference,
      note,
      collectedBy: given.collectedBy ?? scope.actor?.userId ?? null,
    }),
  );
  await payDues(scope, customerId, pairs);
  await holdCash(scope, payment, given.reentryOf);
  if (cheque) await markCustomerChanged(scope, customerId);
  return payment;
}

/** One payment for each part, of which the first has the id that was given. */
export function eachPart<Whole extends { id?: string; parts?: PaymentPart[] }>({
  parts,
  ...whole
}: Whole): Omit<Whole, 'parts'>[] {
  if (!parts) return [whole];
  const blank = { cheque: false, reference: null, chequeBank: null, chequeDate: null };
  return parts.map((part, place) => ({
    ...whole,
    ...blank,
    ...part,
    id: place === 0 ? whole.id : undefined,
  }));
}

/**
 * Saves a field payment that the server had refused, as pending. Its customer need not be known: the accountant
 * settles that.
 */
export async function handInPayment(scope: Scope, given: HandIn): Promise<PaymentRow> {
  const taken = { at: noLaterThanNow(scope, given.at), collectedBy: scope.actor?.userId };
  const handedIn = await scope.db
    .insert(payments)
    .values(
      eachPart(given).map((part) => ({
        ...part,
        ...chequeColumns(part),
        ...taken,
        status: 'pending' as const,
        handedIn: true,
        unallocated: 0,
      })),
    )
    .returning();
  for (const payment of handedIn) await holdCash(scope, payment);
  return found(handedIn);
}
