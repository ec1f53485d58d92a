// Reads a supplier's bill from a spreadsheet, and finds each row's product. It saves nothing.
import { purchaseLineFields } from '@pedhi/core/api/buying/purchase-bills';
import type { BillFile } from '@pedhi/core/api/buying/purchase-files';
import { MAX_LINES } from '@pedhi/core/api/fields';
import type { Upload } from '@pedhi/core/api/office/imports';
import { inLanguage } from '@pedhi/core/api/problems';
import { refuse } from '@pedhi/core/api/refusals';
import type { Wording } from '@pedhi/core/rules/language';
import { fromPacks } from '@pedhi/core/rules/packs';
import { fitsUnit } from '@pedhi/core/rules/quantity';
import { inArray, or } from 'drizzle-orm';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import type { ProductRow } from '../../catalogue/stock/stock.ts';
import { spelledLike } from './candidates.ts';
import { namesUnit } from './cells.ts';
import { Flaw, flaws } from './flaws.ts';
import { keyOf } from './keys.ts';
import { layoutOf } from './preview.ts';
import { purchaseColumns, type PurchaseRow } from './purchase-columns.ts';
import { type Entry, readEntries } from './reading.ts';

type Given = Partial<PurchaseRow>;

const FLAWS = {
  tooLong: {
    en: `A bill has at most ${MAX_LINES} lines.`,
    hi: `एक बिल में अधिकतम ${MAX_LINES} पंक्तियाँ होती हैं।`,
  },
  unknown: (name: string) => ({
    en: `No product has the SKU, barcode or name "${name}". Add it in Products, or write your own SKU in this row.`,
    hi: `किसी प्रोडक्ट का SKU, बारकोड या नाम "${name}" नहीं है। उसे प्रोडक्ट में जोड़ें, या इस पंक्ति में अपना SKU लिखें।`,
  }),
  several: (name: string) => ({
    en: `More than one product is called "${name}". Give its SKU.`,
    hi: `"${name}" नाम के एक से ज़्यादा प्रोडक्ट हैं। उसका SKU लिखें।`,
  }),
  noCaseSize: (name: string) => ({
    en: `${name} has no case size. Give it one in Products, or write units and their rate.`,
    hi: `${name} की पेटी का साइज़ दर्ज नहीं है। प्रोडक्ट में उसे भरें, या नग और उनका रेट लिखें।`,
  }),
  casesOrUnits: {
    en: 'The quantity is neither the loose units beside these cases nor their total.',
    hi: 'यह मात्रा न इन पेटियों के साथ के खुले नग हैं, न उनका कुल जोड़।',
  },
  ratePerWhat: {
    en: 'The row has cases, so head the rate "Rate per case" or "Rate per unit".',
    hi: 'इस पंक्ति में पेटियाँ हैं, इसलिए रेट का शीर्षक "Rate per case" या "Rate per unit" रखें।',
  },
} satisfies Record<string, Wording | ((name: string) => Wording)>;

/** The form's names for a batch's parts, as the file's columns. */
const BATCH_COLUMNS: Record<string, string> = { number: 'batch', mrp: 'mrp', expiresOn: 'expiresOn' };

function productFor({ code, barcode, name }: Given, saved: ProductRow[]): ProductRow {
  const having = (typed: string | undefined, own: (product: ProductRow) => string | null): ProductRow[] =>
    typed ? saved.filter((product) => keyOf(own(product) ?? '') === keyOf(typed)) : [];
  const named = having(name, (product) => product.name);
  const [product, another] =
    [
      having(barcode, (each) => each.barcode),
      having(code, (each) => each.sku),
      having(code, (each) => each.barcode),
      named.filter(({ archived }) => !archived),
      named,
    ].find((matches) => matches.length > 0) ?? [];
  const typed = (name ?? code ?? barcode ?? '').slice(0, 80);
  if (!product || another) throw new Flaw(product ? FLAWS.several(typed) : FLAWS.unknown(typed));
  return product;
}

/** Beside cases, a quantity is either the loose units or the total of both. */
function measure(
  { cases, qty = 0, per }: Given,
  { name, packSize }: ProductRow,
): { qty: number; pricedPer: number } {
  if (!cases && per !== 'case') return { qty, pricedPer: 1 };
  if (!packSize) throw new Flaw(FLAWS.noCaseSize(name));
  if (!per) throw new Flaw(FLAWS.ratePerWhat);
  const pricedPer = per === 'case' ? packSize : 1;
  if (!cases) return { qty, pricedPer };
  if (qty < packSize) return { qty: fromPacks({ cases, loose: qty }, packSize), pricedPer };
  if (Math.floor(qty / packSize) !== cases) throw new Flaw(FLAWS.casesOrUnits);
  return { qty, pricedPer };
}

export async function readPurchaseLines(
  scope: Scope,
  upload: Pick<Upload, 'file' | 'choices'>,
): Promise<BillFile> {
  const { db, business, language } = scope;
  const reading = await readEntries(upload, purchaseColumns(business.gstRates), language);
  // A note or a group's heading under the list buys nothing.
  const rows = reading.entries.filter(
    ({ standsOut, flawed, given }) => !standsOut || flawed.length > 0 || given.qty,
  );
  const overflow = rows[MAX_LINES];
  if (overflow) reading.rejectRow(overflow, FLAWS.tooLong);
  const [first] = rows;
  const lacking = [
    !['name', 'code', 'barcode'].some(reading.hasColumn) && 'Product',
    !['qty', 'cases'].some(reading.hasColumn) && 'Quantity',
    !reading.hasColumn('unitPrice') && 'Rate',
  ].filter((heading) => heading !== false);
  if (first) for (const heading of lacking) reading.rejectRow(first, flaws.missingColumn(heading));
  const entries = overflow || lacking.length > 0 ? [] : rows;

  const typed = (field: 'name' | 'code' | 'barcode'): string[] =>
    entries.flatMap(({ given }) => given[field] ?? []);
  const barcodes = [...typed('barcode'), ...typed('code')].filter((code) => /^[ -~]+$/.test(code));
  const saved = await db
    .select()
    .from(products)
    .where(
      or(
        spelledLike(products.skuHash, typed('code')),
        spelledLike(products.nameHash, typed('name')),
        inArray(products.barcode, barcodes),
      ),
    );

  function lineOf(entry: Entry<PurchaseRow>): BillFile['lines'] {
    const { given } = entry;
    const product = productFor(given, saved);
    const { id: productId, name: description, unit, packSize, gstRate } = product;
    if (given.unit && !namesUnit(given.unit, unit)) throw new Flaw(flaws.otherUnit);
    const { batch: number, mrp, expiresOn } = given;
    const batch = number || expiresOn ? { number, mrp, expiresOn } : null;
    const { data, error } = purchaseLineFields.safeParse(
      { gstRate, ...given, ...measure(given, product), productId, batch },
      inLanguage(language),
    );
    for (const { path, message } of error?.issues ?? [])
      reading.reject(entry, BATCH_COLUMNS[String(path[1])] ?? String(path[0]), { en: message, hi: message });
    if (data && !(fitsUnit(data.qty, unit) && fitsUnit(data.freeQty, unit)))
      throw new Flaw(refuse.whole_quantity_needed({ name: description }).reason);
    return data ? [{ ...data, description, unit, packSize }] : [];
  }

  const lines = entries.flatMap((entry) => {
    try {
      return lineOf(entry);
    } catch (fault) {
      if (!(fault instanceof Flaw)) throw fault;
      reading.rejectRow(entry, fault.wording);
      return [];
    }
  });
  const report = reading.report();
  return { ...report, layout: layoutOf(reading), lines: report.errorCount > 0 ? [] : lines };
}
