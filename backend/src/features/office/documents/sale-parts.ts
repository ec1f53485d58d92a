// The items, totals and tax summary that an invoice, a credit note and a challan share.
import type { DocumentLine } from '@pedhi/core/api/billing/invoices';
import { amountInWords } from '@pedhi/core/rules/amount-in-words';
import { withFreeColumn } from '@pedhi/core/rules/free-goods';
import { formatAmount } from '@pedhi/core/rules/money';
import { isAmountOnly, shownAmount } from '@pedhi/core/rules/note-amounts';
import { type TaxMode, type Totals, totalsOf } from '@pedhi/core/rules/pricing';
import { formatQuantity, type Unit } from '@pedhi/core/rules/quantity';
import { type SaleStep, stepsToSubtotal } from '@pedhi/core/rules/sale-steps';
import { stateTaxName } from '@pedhi/core/rules/states';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { UNIT_FACTS } from '@pedhi/core/rules/units';
import { batchesOf, casesOf, mrpsOf, type Packets } from './packet-parts.ts';
import { beside, boxed, fact, fixed, label, type Part, present, sized, stack, words } from './parts.tsx';
import { type Column, table } from './table.tsx';

type SoldLine = Omit<DocumentLine, 'untaxedKind'> & Packets;

export interface PrintedSale extends Totals {
  lines: SoldLine[];
  taxMode: TaxMode;
  placeOfSupply: string;
  billDiscount?: number;
  shipping?: number;
}

const STEP_NAMES: Record<SaleStep['kind'], string> = {
  items: 'Items',
  taxInPrices: 'GST included in rates',
  lineRounding: 'Rounding of lines',
  billDiscount: 'Bill discount',
  shipping: 'Shipping',
};

export const serialColumn: Column<unknown> = {
  head: '#',
  kind: 'serial',
  cell: (_row, index) => String(index + 1),
};

export function amountColumn<Row>(head: string, amountOf: (row: Row) => number | null): Column<Row> {
  return {
    head: `${head} (₹)`,
    kind: 'figures',
    cell(row) {
      const amount = amountOf(row);
      return amount === null ? '' : formatAmount(amount);
    },
  };
}

export function quantityOf({ qty, unit }: { qty: number; unit: Unit }): string {
  return `${formatQuantity(qty)} ${UNIT_FACTS[unit][qty === 1 ? 'one' : 'many']}`;
}

export function rupees(paise: number): string {
  return `₹${formatAmount(paise)}`;
}

/** The taxes that the sale bears, each with its share of the rate. */
function taxesOf(sale: PrintedSale): { name: string; key: 'cgst' | 'sgst' | 'igst'; share: number }[] {
  if (sale.lines.every(({ gstRate }) => gstRate === 0)) return [];
  if (sale.taxMode === 'inter') return [{ name: 'IGST', key: 'igst', share: 1 }];
  return [
    { name: 'CGST', key: 'cgst', share: 0.5 },
    { name: stateTaxName(sale.placeOfSupply), key: 'sgst', share: 0.5 },
  ];
}

function termsOf({ unitPrice, priceIncludesTax, gstRate, ...line }: SoldLine): string {
  if (isAmountOnly(line)) return 'Difference in value. No goods moved';
  if (unitPrice === 0) return 'Free';
  return priceIncludesTax && gstRate > 0 ? 'Rate includes GST' : '';
}

/** Amount is quantity × rate less discount. The taxable value gets a column of its own only where it differs. */
export function itemsTable(sale: PrintedSale): Part {
  const lines = withFreeColumn(sale.lines);
  const taxed = taxesOf(sale).length > 0;
  return table<(typeof lines)[number]>(lines, [
    serialColumn,
    {
      head: 'Item',
      kind: 'wide',
      cell: (line) => line.description,
      remark: (line) =>
        [...new Set([line, ...line.joined].map(batchesOf)), termsOf(line)].filter(Boolean).join(' · '),
    },
    lines.some((line) => line.hsn) && { head: 'HSN/SAC', cell: (line) => line.hsn },
    lines.some((line) => mrpsOf(line)) && { head: 'MRP (₹)', kind: 'figures', cell: mrpsOf },
    {
      head: 'Quantity',
      kind: 'figures',
      cell: (line) => (line.qty > 0 ? quantityOf(line) : ''),
      remark: casesOf,
    },
    lines.some((line) => line.freeQty > 0) && {
      head: 'Free',
      kind: 'figures',
      cell: ({ freeQty, unit }) => (freeQty > 0 ? quantityOf({ qty: freeQty, unit }) : ''),
    },
    amountColumn('Rate', (line) => (isAmountOnly(line) ? null : line.unitPrice)),
    lines.some((line) => line.discount > 0) && amountColumn('Discount', (line) => line.discount || null),
    amountColumn('Amount', shownAmount),
    taxed &&
      lines.some((line) => line.taxable !== shownAmount(line)) &&
      amountColumn('Taxable', (line) => line.taxable),
    taxed && { head: 'GST', kind: 'figures', cell: (line) => `${line.gstRate}%` },
  ]);
}

/** An amount in words, beside the same in figures with the lines that lead up to it and follow from it. */
export function totalPart(
  name: string,
  total: number,
  around: { above?: Part; below?: Part; remarks?: Part } = {},
): Part {
  const figure = boxed(stack(fact(name, rupees(total), 'large')), 'washed');
  return beside(
    stack(label('Amount in words'), words(amountInWords(total), 'strong'), fixed(6), around.remarks),
    sized(290, stack(around.above, figure, around.below)),
  );
}

export function saleTotals(
  sale: PrintedSale,
  { below, remarks }: { below?: Part; remarks?: Part } = {},
): Part {
  const { subtotal, billDiscount = 0, shipping = 0, roundOff } = sale;
  const taxes = taxesOf(sale);
  const spread = present([billDiscount > 0 && 'bill discount', shipping > 0 && 'shipping']).join(' and ');
  const above = stack(
    ...stepsToSubtotal(sale).map(({ kind, amount }) => fact(STEP_NAMES[kind], formatAmount(amount))),
    fact(taxes.length > 0 ? 'Taxable value' : 'Subtotal', formatAmount(subtotal)),
    ...taxes.map(({ name, key }) => fact(name, formatAmount(sale[key]))),
    fact('Round-off', formatAmount(roundOff)),
    fixed(6),
  );
  const explained = words(
    taxes.length > 0 && spread && `Each item's taxable value includes its share of the ${spread}.`,
    'faint',
  );
  return totalPart('Total', sale.total, { above, below, remarks: stack(explained, remarks) });
}

export function hsnSummary(sale: PrintedSale): Part {
  const taxes = taxesOf(sale);
  if (taxes.length === 0) return null;
  const rows = groupsOf(sale.lines, ({ hsn, gstRate }) => `${hsn} ${gstRate}`)
    .map((lines) => ({ hsn: lines[0].hsn, gstRate: lines[0].gstRate, ...totalsOf(lines) }))
    .sort((a, b) => a.hsn.localeCompare(b.hsn) || a.gstRate - b.gstRate);
  type Row = (typeof rows)[number];
  const columns: Column<Row>[] = [
    { head: 'HSN/SAC', kind: 'wide', cell: (row) => row.hsn },
    amountColumn('Taxable', (row) => row.subtotal),
    ...taxes.flatMap(({ name, key, share }): Column<Row>[] => [
      { head: `${name} rate`, kind: 'figures', cell: (row) => `${row.gstRate * share}%` },
      amountColumn(name, (row) => row[key]),
    ]),
    amountColumn('Total tax', (row) => row.taxTotal),
  ];
  return table(rows, columns, 'HSN summary');
}
