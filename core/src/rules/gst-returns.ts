// Sorts a period's sales into the tables of GSTR-1.
import type { Day } from './calendar.ts';
import type { TaxAmounts, TaxMode, UntaxedKind } from './pricing.ts';
import { addQuantities, type Unit } from './quantity.ts';
import { groupsOf, negated, sumAmounts, summedBy } from './tax-sums.ts';
import { UNIT_FACTS } from './units.ts';

export const GSTR1_TABLES = [
  'b2b',
  'b2cl',
  'b2cs',
  'cdnr',
  'cdnur',
  'nil',
  'hsn_b2b',
  'hsn_b2c',
  'docs',
] as const;
export type Gstr1Table = (typeof GSTR1_TABLES)[number];

/** What one invoice or note holds at one rate, in positive figures. */
export interface Supply extends TaxAmounts {
  id: string;
  /** A debit note adds to sales as an invoice does, and is listed with the notes. */
  debit?: boolean;
  number: string;
  issuedOn: Day;
  total: number;
  /** A note goes where its invoice went, so this is that invoice's total. */
  invoiceTotal: number;
  buyerGstin: string | null;
  buyerName: string;
  placeOfSupply: string;
  taxMode: TaxMode;
  gstRate: number;
  /** Null on a taxed supply. */
  untaxedKind: UntaxedKind | null;
}

/** The same rows for invoices and for credit notes. */
export interface BothWays<Row> {
  invoiced: Row[];
  credited: Row[];
}

export interface NilRow extends Record<UntaxedKind, number> {
  interState: boolean;
  registered: boolean;
}

export type SupplyTables = Record<'b2b' | 'b2cl' | 'b2cs' | 'cdnr' | 'cdnur', Supply[]> & { nil: NilRow[] };

const LARGE_INVOICE_ABOVE = 1_00_000_00;

export function kindOf({
  untaxedKind,
  buyerGstin,
  taxMode,
  invoiceTotal,
}: Supply): 'nil' | 'b2b' | 'b2cl' | 'b2cs' {
  if (untaxedKind) return 'nil';
  if (buyerGstin) return 'b2b';
  return taxMode === 'inter' && invoiceTotal > LARGE_INVOICE_ABOVE ? 'b2cl' : 'b2cs';
}

export const netted = <Row extends TaxAmounts>({ invoiced, credited }: BothWays<Row>): Row[] => [
  ...invoiced,
  ...credited.map(negated),
];
const ofKind = (supplies: Supply[], kind: ReturnType<typeof kindOf>): Supply[] =>
  supplies.filter((supply) => kindOf(supply) === kind);
export const untaxedValue = (supplies: Supply[], kind: UntaxedKind): number =>
  sumAmounts(supplies.filter(({ untaxedKind }) => untaxedKind === kind)).taxable;
export const hasAmounts = ({ taxable, cgst, sgst, igst }: TaxAmounts): boolean =>
  [taxable, cgst, sgst, igst].some(Boolean);
export const byPlaceAndRate = (a: Supply, b: Supply): number =>
  Number(a.placeOfSupply) - Number(b.placeOfSupply) || a.gstRate - b.gstRate;

export function supplyTables(supplies: BothWays<Supply>): SupplyTables {
  const net = netted(supplies);
  const invoices = supplies.invoiced.filter(({ debit }) => !debit);
  const notes = [...supplies.credited, ...supplies.invoiced.filter(({ debit }) => debit)];
  return {
    b2b: ofKind(invoices, 'b2b'),
    b2cl: ofKind(invoices, 'b2cl'),
    cdnr: ofKind(notes, 'b2b'),
    cdnur: ofKind(notes, 'b2cl'),
    b2cs: summedBy(ofKind(net, 'b2cs'), (supply) => `${supply.placeOfSupply} ${supply.gstRate}`)
      .filter(hasAmounts)
      .sort(byPlaceAndRate),
    nil: groupsOf(
      ofKind(net, 'nil'),
      (supply) => `${supply.taxMode === 'inter'} ${supply.buyerGstin !== null}`,
    ).map((group) => ({
      interState: group[0].taxMode === 'inter',
      registered: group[0].buyerGstin !== null,
      exempt: untaxedValue(group, 'exempt'),
      nil_rated: untaxedValue(group, 'nil_rated'),
      non_gst: untaxedValue(group, 'non_gst'),
    })),
  };
}

export interface HsnSale extends TaxAmounts {
  registered: boolean;
  hsn: string;
  description: string;
  unit: Unit;
  gstRate: number;
  qty: number;
}

export interface HsnRow extends HsnSale {
  /** The portal's unit, such as "KGS-KILOGRAMS". */
  unitCode: string;
}

/** One row per kind of buyer, HSN, unit and rate. Services, whose codes start with 99, have no unit or quantity. */
export function hsnRows({ invoiced, credited }: BothWays<HsnSale>): HsnRow[] {
  const rows = netted({ invoiced, credited: credited.map((sale) => ({ ...sale, qty: -sale.qty })) }).map(
    (sale) =>
      sale.hsn.startsWith('99')
        ? { ...sale, unitCode: 'NA', qty: 0 }
        : { ...sale, unitCode: UNIT_FACTS[sale.unit].gstCode },
  );
  return groupsOf(rows, (row) => `${row.registered} ${row.hsn} ${row.unitCode} ${row.gstRate}`)
    .map((group) => ({
      ...group[0],
      ...sumAmounts(group),
      qty: addQuantities(...group.map(({ qty }) => qty)),
    }))
    .filter((row) => row.qty !== 0 || hasAmounts(row))
    .sort((a, b) => a.hsn.localeCompare(b.hsn) || a.gstRate - b.gstRate);
}

export const MOST_ROWS_IN_UPLOAD = 19_000;

/** Splits rows into files that the portal takes, the first of which already holds `taken`. No group is parted. */
export function intoUploads<Row>(groups: Row[][], taken = 0): Row[][] {
  let upload: Row[] = [];
  let room = MOST_ROWS_IN_UPLOAD - taken;
  const uploads = [upload];
  for (const rows of groups) {
    if (rows.length > room) {
      [upload, room] = [[], MOST_ROWS_IN_UPLOAD];
      uploads.push(upload);
    }
    upload.push(...rows);
    room -= rows.length;
  }
  return uploads;
}
