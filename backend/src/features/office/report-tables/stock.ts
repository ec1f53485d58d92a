// The stock at the end of a day, and the entries that brought a product's to that.
import { addDays, addMonths, daysOfMonth, monthOf } from '@pedhi/core/rules/calendar';
import { shareOf } from '@pedhi/core/rules/costing';
import { formatRupees } from '@pedhi/core/rules/money';
import { addQuantities, formatQuantity } from '@pedhi/core/rules/quantity';
import { and, sql } from 'drizzle-orm';
import { costEntries } from '../../../db/schema/costs.ts';
import { customers } from '../../../db/schema/customers.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { present } from '../documents/parts.tsx';
import { recost, stockAtEndOf } from '../profit/recost.ts';
import { stockValueOn } from '../profit/stock-value.ts';
import { datedRows, type RecordsIn } from './dated-rows.ts';
import { namesOfFilters } from './filter-names.ts';
import { type Asked, hasCosts, type ReportReader, type Row, toReport } from './report.ts';
import { rowsInHand } from './rows-in-hand.ts';
import type { ColumnKey } from './words.ts';

const NOTES = {
  uncosted: (count: number) => ({
    en: `${count === 1 ? '1 product has' : `${count} products have`} stock with no cost, which this total leaves out.`,
    hi: `${count} प्रोडक्ट के स्टॉक की लागत नहीं है, इसलिए वह इस जोड़ में नहीं है।`,
  }),
  unbilled: (value: string) => ({
    en: `${value} of this has gone out and is not yet invoiced.`,
    hi: `इसमें से ${value} का माल जा चुका है, पर उसका इनवॉइस बाकी है।`,
  }),
  untilInvoiced: { en: 'Goods count until they are invoiced.', hi: 'माल इनवॉइस बनने तक स्टॉक में गिना जाता है।' },
  opening: (stock: string) => ({ en: `Stock at the start: ${stock}`, hi: `शुरू में स्टॉक: ${stock}` }),
};

export const closingStock: ReportReader = async (scope, asked) => {
  await recost(scope);
  const { rows, uncostedProducts, unbilled } = await stockValueOn(scope, asked.to);
  const costed = hasCosts(scope);
  const lately = { from: daysOfMonth(addMonths(monthOf(asked.to), -2)).first, to: asked.to };
  const held = rows.map(({ productId, uncostedQty, ...cells }): Row => {
    const { qty, value } = cells;
    const averageCost =
      value !== null && qty > 0 ? shareOf(value, 1, addQuantities(qty, -uncostedQty)) : null;
    return {
      key: productId,
      cells: { ...cells, averageCost, uncostedQty: uncostedQty || null },
      opens: toReport('stock-register', lately, { productId }),
    };
  });
  const ofCosts = present<ColumnKey>([uncostedProducts > 0 && 'uncostedQty', 'averageCost', 'value']);
  const columns: ColumnKey[] = ['name', 'sku', 'company', 'qty', 'unit', ...(costed ? ofCosts : [])];
  const main = costed ? 'value' : 'qty';
  const standing = costed && unbilled ? NOTES.unbilled(formatRupees(unbilled)) : NOTES.untilInvoiced;
  return {
    columns,
    named: 'product',
    main,
    notes: present([
      costed &&
        uncostedProducts > 0 && { text: NOTES.uncosted(uncostedProducts)[scope.language], lacksCost: true },
      !(costed && unbilled === 0) && { text: standing[scope.language] },
    ]),
    rows: rowsInHand(held, columns, asked, main),
  };
};

async function openingNote(scope: Scope, productId: string, { from }: Asked): Promise<string> {
  const { rows } = await scope.db.execute<{ qty: number; value: number }>(
    sql`select * from ${stockAtEndOf(sql`${productId}`, sql`${addDays(from, -1)}`)} stock`,
  );
  const { qty = 0, value = 0 } = rows[0] ?? {};
  const worth = hasCosts(scope) ? ` (${formatRupees(value)})` : '';
  return NOTES.opening(formatQuantity(qty) + worth)[scope.language];
}

export const stockRegister: ReportReader = async (scope, asked) => {
  const { productId } = asked;
  const losses = asked.only === 'losses';
  await recost(scope);
  const ofProduct = sql`(select name from ${products} where products.id = product_id)`;
  const ofCustomer = sql`(select name from ${customers} where customers.id = customer_id)`;
  const entries: RecordsIn = ({ from, to }) => sql`
    select day as date, product_id || lpad(position::text, 9) as place, 'stock_' || kind as type, qty, value,
      qty_after as "qtyAfter", value_after as "valueAfter", ${productId ? ofCustomer : ofProduct} as name,
      coalesce(sale_id, product_id) as id,
      case when sale_id is null then 'product'
        else coalesce((select 'invoice' from ${invoices} where invoices.id = sale_id), 'order') end as opens
    from ${costEntries}
    where ${and(
      sql`day between ${from} and ${to}`,
      losses ? sql`kind in ('write_off', 'found')` : sql`kind not in ('adjustment', 'unstocked')`,
      productId ? sql`product_id = ${productId}` : undefined,
    )}`;
  const costed = hasCosts(scope);
  const columns = present<ColumnKey>([
    'date',
    'type',
    'name',
    'qty',
    costed && 'value',
    'qtyAfter',
    costed && 'valueAfter',
  ]);
  return {
    columns,
    named: productId ? 'outlet' : 'product',
    main: losses && costed ? 'value' : 'qty',
    about: await namesOfFilters(scope, { productId, only: losses ? 'losses' : undefined }),
    notes: productId ? [{ text: await openingNote(scope, productId, asked) }] : [],
    rows: datedRows(scope, asked, columns, [entries]),
  };
};
