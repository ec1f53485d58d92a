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

type SoldLine = BlankInvoice['lines'][number] &
  Pick<PricedLine, 'earnedBy' | 'schemeNames'> & { askedAt: number };

interface PricedCounterSale {
  typed: Omit<BlankInvoice, 'lines'> & { lines: SoldLine[] };
  book: StockBook;
}

/** Schemes are those of the invoice's date. */
export async function priceCounterSale(
  scope: Scope,
  customer: CustomerRow,
  { otherLines, fromStock = true, ...sale }: CounterSale,
): Promise<PricedCounterSale> {
  const { gifts, ...terms } = await termsFor(scope, customer, sale.lines, {
    day: sale.issuedOn ?? scope.today,
  });
  const book = await peekAtStock(scope, productIdsOf([...sale.lines, ...gifts]));
  const asked = sale.lines.map((line, askedAt) => ({ ...line, askedAt }));
  const wanted = fromStock
    ? await splitByBatchPrice(book, asked, terms.ownPrices, sale.placeId ?? undefined)
    : asked.map((line) => ({ ...line, batchId: null }));
  const priceList = { ...terms, catalogue: book.products, batches: book.batches };
  const goods = draftOrder(scope, { source: 'manual', lines: wanted }, customer, priceList).lines.map(
    (line) => {
      const source =
        wanted[line.position] ?? wanted.find(({ productId }) => productId === line.earnedBy?.productId);
      // The invoice's lines are inserted together, and other items have no `businessId`.
      return { ...line, businessId: undefined, description: line.name, askedAt: found([source]).askedAt };
    },
  );
  const others = otherLines.map((line, place) => ({
    ...line,
    askedAt: asked.length + place,
    earnedBy: null,
    schemeNames: [],
  }));
  return { typed: { ...sale, fromStock, lines: [...goods, ...others] }, book };
}

export async function quoteCounterSale(scope: Scope, sale: CounterSale): Promise<SaleQuote> {
  const customer = await requireCustomer(scope, sale.customerId);
  const { typed, book } = await priceCounterSale(scope, customer, sale);
  let draft = await draftBlank(scope, customer, typed);
  let objection: string | null = null;
  try {
    await requireOpenDay(scope, sale.issuedOn);
    if (typed.fromStock) ({ draft } = await pickTypedGoods(book, draft, typed));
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
