// GSTR-1 in the GST portal's JSON. Money is in rupees, and an empty table is left out.
import type { Day } from '@pedhi/core/rules/calendar';
import type { HsnRow, Supply } from '@pedhi/core/rules/gst-returns';
import type { TaxAmounts } from '@pedhi/core/rules/pricing';
import { toThousandths } from '@pedhi/core/rules/quantity';
import { portalPeriod } from '@pedhi/core/rules/tax-periods';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { inBatches } from '../../../batches.ts';
import type { Gstr1 } from './return-figures.ts';

const BUYERS_PER_BATCH = 200;
const DOCUMENT_CODES = { invoiced: 1, debited: 4, credited: 5 };

export const rupees = (paise: number): number => paise / 100;
export const portalQuantity = (qty: number): number => Math.round(toThousandths(qty) / 10) / 100;
/** The portal takes 30 characters, and refuses a space at either end. */
export const portalDescription = (text: string): string =>
  [...text.replace(/\s+/g, ' ')].slice(0, 30).join('').trim();
const portalDate = (day: Day): string => day.split('-').reverse().join('-');

type AtRate = TaxAmounts & { gstRate: number };

/** The items of `b2cl` and `cdnur` have no place for central or state tax. */
function interStateAmounts({ taxable, igst, gstRate }: AtRate): object {
  return { rt: gstRate, txval: rupees(taxable), iamt: rupees(igst), csamt: 0 };
}

function amounts(row: AtRate): object {
  return { ...interStateAmounts(row), camt: rupees(row.cgst), samt: rupees(row.sgst) };
}

const asInvoice = ({ number, issuedOn }: Supply): object => ({ inum: number, idt: portalDate(issuedOn) });
const asNote = ({ number, issuedOn, debit }: Supply): object => ({
  ntty: debit ? 'D' : 'C',
  nt_num: number,
  nt_dt: portalDate(issuedOn),
});
const toRegistered = ({ placeOfSupply }: Supply): object => ({
  pos: placeOfSupply,
  rchrg: 'N',
  inv_typ: 'R',
});

function documents(supplies: Supply[], headOf: (supply: Supply) => object): object[] {
  return groupsOf(supplies, ({ number, debit }) => `${number} ${debit}`).map((rates) => ({
    ...headOf(rates[0]),
    val: rupees(rates[0].total),
    itms: rates.map((rate, index) => ({
      num: index + 1,
      itm_det: rate.buyerGstin ? amounts(rate) : interStateAmounts(rate),
    })),
  }));
}

async function byBuyer(
  supplies: Supply[],
  key: 'inv' | 'nt',
  headOf: (supply: Supply) => object,
): Promise<object[]> {
  const buyers: object[] = [];
  const purchases = groupsOf(supplies, ({ buyerGstin }) => buyerGstin ?? '');
  for await (const batch of inBatches(purchases, BUYERS_PER_BATCH)) {
    for (const bought of batch)
      buyers.push({
        ctin: bought[0].buyerGstin,
        [key]: documents(bought, (supply) => ({ ...headOf(supply), ...toRegistered(supply) })),
      });
  }
  return buyers;
}

function hsnEntry(row: HsnRow, index: number): object {
  return {
    num: index + 1,
    hsn_sc: row.hsn,
    desc: portalDescription(row.description),
    uqc: row.unitCode.slice(0, 3),
    qty: portalQuantity(row.qty),
    ...amounts(row),
  };
}

function unlessEmpty(tables: Record<string, object[]>): object | undefined {
  const filled = Object.entries(tables).filter(([, rows]) => rows.length > 0);
  return filled.length > 0 ? Object.fromEntries(filled) : undefined;
}

export async function gstr1Json(
  gstr1: Gstr1,
): Promise<{ gstin: string; fp: string; [table: string]: unknown }> {
  return {
    gstin: gstr1.gstin,
    fp: portalPeriod(gstr1.period),
    version: 'GST3.0.4',
    hash: 'hash',
    ...unlessEmpty({
      b2b: await byBuyer(gstr1.b2b, 'inv', asInvoice),
      b2cl: groupsOf(gstr1.b2cl, ({ placeOfSupply }) => placeOfSupply).map((sent) => ({
        pos: sent[0].placeOfSupply,
        inv: documents(sent, asInvoice),
      })),
      b2cs: gstr1.b2cs.map((row) => ({
        sply_ty: row.taxMode === 'inter' ? 'INTER' : 'INTRA',
        pos: row.placeOfSupply,
        typ: 'OE',
        ...amounts(row),
      })),
      cdnr: await byBuyer(gstr1.cdnr, 'nt', asNote),
      cdnur: documents(gstr1.cdnur, (supply) => ({
        typ: 'B2CL',
        ...asNote(supply),
        pos: supply.placeOfSupply,
      })),
    }),
    nil: unlessEmpty({
      inv: gstr1.nil.map((row) => ({
        sply_ty: `${row.interState ? 'INTR' : 'INTRA'}${row.registered ? 'B2B' : 'B2C'}`,
        nil_amt: rupees(row.nil_rated),
        expt_amt: rupees(row.exempt),
        ngsup_amt: rupees(row.non_gst),
      })),
    }),
    hsn: unlessEmpty({ hsn_b2b: gstr1.hsn_b2b.map(hsnEntry), hsn_b2c: gstr1.hsn_b2c.map(hsnEntry) }),
    doc_issue: unlessEmpty({
      doc_det: groupsOf(gstr1.docs, ({ kind }) => kind).map((series) => ({
        doc_num: DOCUMENT_CODES[series[0].kind],
        docs: series.map(({ first, last, issued, cancelled }, index) => ({
          num: index + 1,
          from: first,
          to: last,
          totnum: issued,
          cancel: cancelled,
          net_issue: issued - cancelled,
        })),
      })),
    }),
  };
}
