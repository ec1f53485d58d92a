// The tables of GSTR-1 as CSV, under the headings of GSTN's offline utility.
import type { Download } from '@pedhi/core/api/fields';
import { formatDay } from '@pedhi/core/rules/calendar';
import type { Gstr1Table, HsnRow, NilRow, Supply } from '@pedhi/core/rules/gst-returns';
import { stateName } from '@pedhi/core/rules/states';
import { type Cell, csvDownload, withRows } from '../../../spreadsheets/csv.ts';
import { portalDescription, portalQuantity, rupees } from './gstr1-json.ts';
import type { Gstr1 } from './return-figures.ts';

/** Each heading, with its fixed value or the way to read it from a row. */
type Columns<Row> = Record<string, Cell | ((row: Row) => Cell)>;

/** Where the utility's list of states is spelt otherwise than Pedhi's. */
const UTILITY_STATE_NAMES: Record<string, string> = {
  '01': 'Jammu & Kashmir',
  '26': 'Dadra & Nagar Haveli & Daman & Diu',
  '31': 'Lakshdweep',
  '35': 'Andaman & Nicobar Islands',
};

const number = (supply: Supply): Cell => supply.number;
const date = (supply: Supply): Cell => formatDay(supply.issuedOn, 'portal');
const value = (supply: Supply): Cell => rupees(supply.total);

const BUYER: Columns<Supply> = {
  'GSTIN/UIN of Recipient': (supply) => supply.buyerGstin,
  'Receiver Name': (supply) => supply.buyerName,
};
const INVOICE: Columns<Supply> = { 'Invoice Number': number, 'Invoice date': date, 'Invoice Value': value };
const NOTE: Columns<Supply> = {
  'Note Number': number,
  'Note Date': date,
  'Note Type': ({ debit }) => (debit ? 'D' : 'C'),
};
const PLACE: Columns<Supply> = {
  'Place Of Supply': ({ placeOfSupply: code }) => `${code}-${UTILITY_STATE_NAMES[code] ?? stateName(code)}`,
};
const RATE: Columns<Supply | HsnRow> = {
  Rate: (row) => row.gstRate,
  'Taxable Value': (row) => rupees(row.taxable),
};
const NO_CESS = { 'Cess Amount': 0 };
const FULL_RATE = { 'Applicable % of Tax Rate': null };
const NO_OPERATOR = { 'E-Commerce GSTIN': null };

const HSN: Columns<HsnRow> = {
  HSN: (row) => row.hsn,
  Description: (row) => portalDescription(row.description),
  UQC: (row) => row.unitCode,
  'Total Quantity': (row) => portalQuantity(row.qty),
  'Total Value': (row) => rupees(row.taxable + row.cgst + row.sgst + row.igst),
  ...RATE,
  'Integrated Tax Amount': (row) => rupees(row.igst),
  'Central Tax Amount': (row) => rupees(row.cgst),
  'State/UT Tax Amount': (row) => rupees(row.sgst),
  ...NO_CESS,
};

const NIL: Columns<NilRow> = {
  Description: (row) =>
    `${row.interState ? 'Inter' : 'Intra'}-State supplies to ${row.registered ? '' : 'un'}registered persons`,
  'Nil Rated Supplies': (row) => rupees(row.nil_rated),
  'Exempted(other than nil rated/non GST supply)': (row) => rupees(row.exempt),
  'Non-GST Supplies': (row) => rupees(row.non_gst),
};

const DOCUMENT_NAMES = {
  invoiced: 'Invoices for outward supply',
  debited: 'Debit Note',
  credited: 'Credit Note',
};

const SHEETS: { [Table in Gstr1Table]: Columns<Gstr1[Table][number]> } = {
  b2b: {
    ...BUYER,
    ...INVOICE,
    ...PLACE,
    'Reverse Charge': 'N',
    ...FULL_RATE,
    'Invoice Type': 'Regular B2B',
    ...NO_OPERATOR,
    ...RATE,
    ...NO_CESS,
  },
  b2cl: { ...INVOICE, ...PLACE, ...FULL_RATE, ...RATE, ...NO_CESS, ...NO_OPERATOR },
  b2cs: { Type: 'OE', ...PLACE, ...FULL_RATE, ...RATE, ...NO_CESS, ...NO_OPERATOR },
  cdnr: {
    ...BUYER,
    ...NOTE,
    ...PLACE,
    'Reverse Charge': 'N',
    'Note Supply Type': 'Regular B2B',
    'Note Value': value,
    ...FULL_RATE,
    ...RATE,
    ...NO_CESS,
  },
  cdnur: { 'UR Type': 'B2CL', ...NOTE, ...PLACE, 'Note Value': value, ...FULL_RATE, ...RATE, ...NO_CESS },
  nil: NIL,
  hsn_b2b: HSN,
  hsn_b2c: HSN,
  docs: {
    'Nature of Document': ({ kind }) => DOCUMENT_NAMES[kind],
    'Sr. No. From': (series) => series.first,
    'Sr. No. To': (series) => series.last,
    'Total Number': (series) => series.issued,
    Cancelled: (series) => series.cancelled,
  },
};

export function gstr1Csv<Table extends Gstr1Table>(
  gstr1: Gstr1,
  table: Table,
  name: string,
): Promise<Download> {
  const columns: Columns<Gstr1[Table][number]> = SHEETS[table];
  const readers = Object.values(columns);
  // A program reads this file, and could take a byte-order mark for part of the first heading.
  const file = csvDownload(`${name}.csv`, [Object.keys(columns)], { bom: false });
  return withRows<Gstr1[Table][number]>(file, gstr1[table], (row) =>
    readers.map((read) => (typeof read === 'function' ? read(row) : read)),
  );
}
