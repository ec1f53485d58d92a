// The columns of a supplier's bill.
import type { Day } from '@pedhi/core/rules/calendar';
import { parseRate } from '@pedhi/core/rules/typed-number';
import {
  readAmount,
  readCode,
  readQuantity,
  readRate,
  unitNamed,
  untaxedKindNamed,
  withSuffix,
} from './cells.ts';
import { type Column, textColumn } from './columns.ts';
import { readExpiry } from './day-cells.ts';
import { Flaw, flaws } from './flaws.ts';

export interface PurchaseRow {
  name: string;
  code: string;
  barcode: string;
  cases: number;
  qty: number;
  /** The unit that is written after the quantity. */
  unit: string;
  freeQty: number;
  unitPrice: number;
  /** What the heading says that the price is for. */
  per: 'unit' | 'case' | undefined;
  priceIncludesTax: boolean;
  discountPercent: number;
  discount: number;
  gstRate: number;
  batch: string;
  mrp: number;
  expiresOn: Day;
}

/** Takes "10+1" for ten with one free, and "10 Nos". */
function readBought(text: string): Partial<PurchaseRow> {
  const [figures, unit] = withSuffix(text);
  const [qty = '', free, more] = figures.split('+');
  if (more !== undefined) throw new Flaw(flaws.notAQuantity);
  return { qty: readQuantity(qty, undefined), unit, ...(free && { freeQty: readQuantity(free, undefined) }) };
}

function readPercent(text: string): Partial<PurchaseRow> {
  const discountPercent = parseRate(text.normalize('NFKC'));
  if (Number.isNaN(discountPercent)) throw new Flaw(flaws.notARate);
  return { discountPercent };
}

function readPrice(text: string, _earlier: unknown, heading: string): Partial<PurchaseRow> {
  const per = /case|ctn|carton|\bcs\b/i.test(heading)
    ? 'case'
    : /unit|pc|piece/i.test(heading)
      ? 'unit'
      : undefined;
  return { unitPrice: readAmount(text), per, priceIncludesTax: /incl|with(?!out)/i.test(heading) };
}

const codeColumn = (
  field: 'code' | 'barcode' | 'batch',
  heading: string,
  aliases: RegExp[],
): Column<PurchaseRow, never> => ({
  field,
  heading,
  aliases,
  read: (text) => ({ [field]: readCode(text) }),
});

export function purchaseColumns(gstRates: number[]): Column<PurchaseRow, never>[] {
  return [
    textColumn('name', 'Product', [
      /^(item|product|material|article|sku)?name$|^name(item|product|goods)$|^नाम$/,
      /^(items?|products|particulars|आइटम|प्रोडक्ट)$|^(item|product|material)?description(goods)?$/,
    ]),
    codeColumn('code', 'SKU', [/^(item|product|part|article|material|sku)(code|no|number)$|^(code|कोड)$/]),
    {
      field: 'qty',
      heading: 'Quantity',
      aliases: [
        /^(billed|bill|invoice|total)?(qty|quantity)(pcs|units)?$|^मात्रा$/,
        /^(pcs|pieces|units|loose)(qty)?$/,
      ],
      read: readBought,
    },
    {
      field: 'unitPrice',
      heading: 'Rate',
      aliases: [
        /^(purchase|unit|basic|case|pur)?(rate|price|cost)((per)?(unit|pcs?|piece|case|cs|ctn|carton))?((incl|including|inclusive|excl|excluding|exclusive|with|without|before)(gst|tax))?$|^(दाम|भाव|रेट)$/,
      ],
      read: readPrice,
    },
    {
      field: 'gstRate',
      heading: 'GST %',
      aliases: [/^gst(tax)?(rate|slab)?(percent)?$|^जीएसटी$/, /^(tax|igst)(rate|percent|ratepercent)$/],
      read: (text) => ({ gstRate: untaxedKindNamed(text) ? 0 : readRate(text, gstRates) }),
    },
    codeColumn('barcode', 'Barcode', [/^(ean|upc|gtin)(code)?$/]),
    {
      field: 'cases',
      heading: 'Cases',
      aliases: [/^(case|cs|ctns?|cartons?|पेटी)(qty)?$/],
      read: (text) => ({ cases: readQuantity(text, 'carton') }),
    },
    {
      field: 'freeQty',
      heading: 'Free',
      aliases: [/^(free|scheme|bonus)(qty|quantity|pcs|units|goods)$|^(fqty|मुफ़्त)$/],
      read: (text, { freeQty = 0, unit = '' }) => ({
        freeQty: readQuantity(text, unitNamed(unit)) || freeQty,
      }),
    },
    {
      field: 'discountPercent',
      heading: 'Discount %',
      aliases: [/^(trade)?(dis|disc|discount)percent$/],
      read: readPercent,
    },
    {
      field: 'discount',
      heading: 'Discount',
      aliases: [/^(dis|disc|discount|छूट)(amount|amt|value)?$/],
      read: (text) => (text.includes('%') ? readPercent(text) : { discount: readAmount(text) }),
    },
    codeColumn('batch', 'Batch', [/^(batch|lot|b)(no|number|code)$|^(lot|बैच)$/]),
    { field: 'mrp', heading: 'MRP', read: (text) => (readAmount(text) > 0 ? { mrp: readAmount(text) } : {}) },
    {
      field: 'expiresOn',
      heading: 'Expiry',
      aliases: [/^(exp|expiry|expires)(date|dt|on)?$|^(bestbefore|useby|एक्सपायरी)$/],
      takesDates: true,
      read: (text) => ({ expiresOn: readExpiry(text) }),
    },
  ];
}
