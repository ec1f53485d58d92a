// What is owed on an order: by its customer, by a carrier who took cash for it, and by the business.
import { keptSale } from './kept-goods.ts';
import type { OrderStatus } from './order-states.ts';
import { priceSale, type SaleLine, type TaxMode } from './pricing.ts';

interface OrderInvoice {
  /** Its total less its credit notes. */
  net: number;
  paid: number;
  /** It bills other orders too. */
  shared: boolean;
}

export interface MoneyFacts {
  status: OrderStatus;
  total: number;
  /** Null unless goods were turned away or sent back. */
  goodsBack: {
    lines: (SaleLine & { refusedQty: number; returnedQty: number })[];
    billDiscount: number;
    shipping: number;
    taxMode: TaxMode;
    /** Goods turned away at the door get their credit note only then. */
    awaitsApproval: boolean;
  } | null;
  invoice: OrderInvoice | null;
  /** The payments made for this order, and the parts of them that wait for its invoice, are free, or were handed back. */
  payments: { total: number; held: number; free: number; refunded: number };
  /** The customer's balance, leaving out money that waits for an order's invoice. */
  balance: number;
  /** What unbilled deliveries ahead of this order will take of an advance. */
  claimsAhead: number;
  /** The cash that a carrier took on delivering the parcel, counting anything that was paid beforehand. */
  paidAtHandover: number;
  /** In an exchange for another size, what was paid with money not its own, such as the first order's. */
  carriedOver?: number;
}

export interface Owed {
  /** Money that has reached the business and stands against this order. */
  paid: number;
  /** What the customer has still to pay, after any advance that the invoice will take. */
  amountDue: number;
  /** What the customer owes on other bills. */
  earlierDues: number;
  /** Cash that the customer has paid to a carrier, and that has not been recorded. */
  withCarrier: number;
  /** What the customer has paid, to the business or its carrier, beyond the goods that they keep. */
  owedBack: number;
  refunded: number;
}

const atLeastZero = (paise: number): number => Math.max(0, paise);

/** What the customer pays in the end, if nothing more comes back. */
function priceOf({ status, total, goodsBack, invoice }: MoneyFacts): number {
  if (status === 'cancelled' || status === 'returned') return 0;
  const kept = goodsBack
    ? priceSale({ ...keptSale(goodsBack, goodsBack.lines), taxMode: goodsBack.taxMode }).total
    : total;
  if (!invoice) return kept;
  return invoice.shared || goodsBack?.awaitsApproval ? Math.min(kept, invoice.net) : invoice.net;
}

/**
 * What is paid of one order. On an invoice shared with other orders it is the order's own payments, and more only
 * once the other orders' part is paid.
 */
function paidOnInvoice({ invoice, payments }: MoneyFacts, price: number): number {
  if (!invoice?.shared) return invoice?.paid ?? 0;
  const own = payments.total - payments.held - payments.free - payments.refunded;
  return Math.min(price, invoice.paid, Math.max(own, price - (invoice.net - invoice.paid)));
}

export function owedOn(facts: MoneyFacts): Owed {
  const { invoice, payments, balance } = facts;
  const price = priceOf(facts);
  const onInvoice = paidOnInvoice(facts, price);
  const paid = onInvoice + payments.held + payments.free;
  // Money that an exchange has since moved to another order was received all the same.
  const received = Math.max(paid + payments.refunded, payments.total + (facts.carriedOver ?? 0));
  const withCarrier = atLeastZero(facts.paidAtHandover - received);
  const unpaid = price - paid - withCarrier;
  // An advance is spent only at invoicing. The order's own free money is part of it, and is counted already.
  const advance = invoice ? 0 : atLeastZero(-balance - facts.claimsAhead - payments.free);
  const inBalance = invoice ? (invoice.shared ? price : invoice.net) - onInvoice : 0;
  return {
    paid,
    amountDue: atLeastZero(unpaid - advance),
    earlierDues: atLeastZero(balance - inBalance),
    withCarrier,
    owedBack: atLeastZero(-unpaid),
    refunded: payments.refunded,
  };
}

type DuesAtDoor = Pick<Owed, 'amountDue' | 'earlierDues'>;

/** The part of the money taken at a door that lowers the customer's balance. The rest waits for the order's invoice. */
export function paidToAccount(stop: { amountDue: number; invoiced: boolean }, collected: number): number {
  return stop.invoiced ? collected : atLeastZero(collected - stop.amountDue);
}

/** A stop's dues once the customer has paid this much to their account at another stop. */
export function duesAfter({ amountDue, earlierDues }: DuesAtDoor, paid: number): DuesAtDoor {
  return {
    amountDue: atLeastZero(amountDue - atLeastZero(paid - earlierDues)),
    earlierDues: atLeastZero(earlierDues - paid),
  };
}
