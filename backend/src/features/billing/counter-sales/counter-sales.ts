// Prices a counter sale by the rules of orders, and words it as a typed invoice. Nothing is written here.
import type { CounterSale, SaleQuote } from '@pedhi/core/api/billing/counter-sales';
import type { BlankInvoice } from '@pedhi/core/api/billing/invoices';
import { Refusal } from '@pedhi/core/api/refusals';
import { found } from '../../../db/prepared.ts';
import type { Scope } from '../../../db/scope.ts';
import type { CustomerRow } from '../../catalogue/balances/balances.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { peekAtStock, type StockBook } from '../../catalogue/stock/book.ts';
import { splitByBatchPrice } from '../../selling/orders/batch-prices.ts';
import { draftOrder } from '../../selling/orders/place-order.ts';
import { type PricedLine, productIdsOf, termsFor } from '../../selling/orders/price-order.ts';
import { pickTypedGoods, requireWithinMrp } from '../invoices/billed-stock.ts';
import { draftBlank } from '../invoices/drafts.ts';
import { requireOpenDay } from '../invoices/earlier-days.ts';

type SoldLine = PricedLine & { description: string; askedAt: number };

interface PricedCounterSale {
  typed: Omit<BlankInvoice, 'lines'> & { lines: SoldLine[] };
  book: StockBook;
}

/** Schemes are those of the invoice's date. */
export async function priceCounterSale(
  scope: Scope,
  customer: CustomerRow,
  sale: CounterSale,
): Promise<PricedCounterSale> {
  const { gifts, ...terms } = await termsFor(scope, customer, sale.lines, {
    day: sale.issuedOn ?? scope.today,
  });
  const book = await peekAtStock(scope, productIdsOf([...sale.lines, ...gifts]));
  const asked = sale.lines.map((line, askedAt) => ({ ...line, askedAt }));
  const wanted = await splitByBatchPrice(book, asked, terms.ownPrices, sale.placeId ?? undefined);
  const priceList = { ...terms, catalogue: book.products, batches: book.batches };
  const lines = draftOrder(scope, { source: 'manual', lines: wanted }, customer, priceList).lines.map(
    (line) => {
      const source =
        wanted[line.position] ?? wanted.find(({ productId }) => productId === line.earnedBy?.productId);
      return { ...line, description: line.name, askedAt: found([source]).askedAt };
    },
  );
  return { typed: { ...sale, lines, fromStock: true }, book };
}

export async function quoteCounterSale(scope: Scope, sale: CounterSale): Promise<SaleQuote> {
  const customer = await requireCustomer(scope, sale.customerId);
  const { typed, book } = await priceCounterSale(scope, customer, sale);
  let draft = await draftBlank(scope, customer, typed);
  let objection: string | null = null;
  try {
    await requireOpenDay(scope, sale.issuedOn);
    ({ draft } = await pickTypedGoods(book, draft, typed));
    requireWithinMrp(draft.lines, book.products);
  } catch (fault) {
    if (!(fault instanceof Refusal)) throw fault;
    objection = fault.reason[scope.language];
  }
  const lines = draft.lines.map((line, position) => {
    const { askedAt, earnedBy, schemeNames } = found([typed.lines[position]]);
    return { ...line, askedAt, free: !!earnedBy, schemeNames };
  });
  return { ...draft, lines, objection };
}
