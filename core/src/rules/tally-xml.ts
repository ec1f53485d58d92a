// Ledgers and vouchers as Tally's import reads them. There a debit is negative.
import type { Day } from './calendar.ts';
import { type Account, type Entry, onAccount } from './entries.ts';
import { plainRupees } from './money.ts';
import { stateName } from './states.ts';
import { CREDITORS, DEBTORS, type Ledger } from './tally-ledgers.ts';

export interface Voucher {
  /** The same in every export, so that Tally replaces the voucher and does not add it again. */
  id: string;
  type: 'Sales' | 'Purchase' | 'Credit Note' | 'Debit Note' | 'Receipt' | 'Payment' | 'Contra' | 'Journal';
  date: Day;
  number?: string | null;
  /** The bill that it is, or that it corrects. */
  reference?: string | null;
  narration?: string | null;
  gstin?: string | null;
  placeOfSupply?: string;
  cancelled?: boolean;
  /** The party's comes first. A cancelled voucher has none. */
  entries: Entry[];
}

const BILLS: Voucher['type'][] = ['Sales', 'Purchase', 'Credit Note', 'Debit Note'];
const MARKUP: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
};
const NOT_IN_XML = /[\p{Cc}\p{Cs}\ufffe\uffff]/u;

/** The result is ASCII, so it reads the same whichever encoding Tally takes the file to have. */
function escaped(text: string): string {
  return text.replace(
    /[&<>"']|[^ -~]/gu,
    (letter) => MARKUP[letter] ?? (NOT_IN_XML.test(letter) ? ' ' : `&#${letter.codePointAt(0)};`),
  );
}

const tag = (name: string, text: string | null | undefined): string =>
  text ? `<${name}>${escaped(text)}</${name}>` : '';
const list = (name: string, ...inside: string[]): string => `<${name}.LIST>${inside.join('')}</${name}.LIST>`;
const yesOrNo = (yes: boolean | undefined): string => (yes ? 'Yes' : 'No');
const tallyDay = (day: Day): string => day.replaceAll('-', '');
const tallyAmount = (debit: number): string => plainRupees(-debit);

function billAllocations(entry: Entry): string[] {
  if (!entry.bills) return [];
  const allocation = (number: string | null, type: string, amount: number): string =>
    amount === 0
      ? ''
      : list(
          'BILLALLOCATIONS',
          tag('NAME', number),
          tag('BILLTYPE', type),
          tag('AMOUNT', tallyAmount(amount)),
        );
  return [
    ...entry.bills.map(({ number, opens, amount }) =>
      allocation(number, opens ? 'New Ref' : 'Agst Ref', amount),
    ),
    allocation(null, 'On Account', onAccount(entry)),
  ];
}

export function voucherXml(voucher: Voucher, nameOf: (account: Account) => string): string {
  const { id, type, date, entries, placeOfSupply } = voucher;
  const isBill = BILLS.includes(type);
  const view = isBill ? 'Invoice Voucher View' : 'Accounting Voucher View';
  const party = entries.find(({ bills }) => bills);
  return [
    `<TALLYMESSAGE><VOUCHER REMOTEID="${escaped(id)}" VCHTYPE="${type}" ACTION="Create" OBJVIEW="${view}">`,
    tag('GUID', id),
    tag('DATE', tallyDay(date)),
    tag('EFFECTIVEDATE', tallyDay(date)),
    tag('VOUCHERTYPENAME', type),
    tag('VOUCHERNUMBER', voucher.number),
    tag('REFERENCE', voucher.reference),
    tag('PARTYLEDGERNAME', party && nameOf(party.account)),
    tag('PARTYGSTIN', voucher.gstin),
    tag('PLACEOFSUPPLY', placeOfSupply && stateName(placeOfSupply)),
    tag('NARRATION', voucher.narration),
    tag('PERSISTEDVIEW', view),
    tag('ISINVOICE', yesOrNo(isBill)),
    tag('ISCANCELLED', yesOrNo(voucher.cancelled)),
    ...entries.map((entry) =>
      list(
        isBill ? 'LEDGERENTRIES' : 'ALLLEDGERENTRIES',
        tag('LEDGERNAME', nameOf(entry.account)),
        tag('ISDEEMEDPOSITIVE', yesOrNo(entry.amount > 0)),
        tag('AMOUNT', tallyAmount(entry.amount)),
        ...billAllocations(entry),
      ),
    ),
    '</VOUCHER></TALLYMESSAGE>\n',
  ].join('');
}

/** Tally's older releases read the plain tags, and the newer ones the dated lists. */
function partyDetails(
  { gstin, stateCode, address, pincode }: NonNullable<Ledger['party']>,
  since: Day,
): string[] {
  const state = stateName(stateCode);
  const from = tag('APPLICABLEFROM', tallyDay(since));
  const registration = tag('GSTREGISTRATIONTYPE', gstin ? 'Regular' : 'Unregistered/Consumer');
  const mailing =
    list('ADDRESS', ...address.split('\n').map((line) => tag('ADDRESS', line.trim()))) +
    tag('PINCODE', pincode);
  return [
    tag('PARTYGSTIN', gstin),
    tag('LEDSTATENAME', state),
    mailing,
    list('LEDGSTREGDETAILS', from, registration, tag('PLACEOFSUPPLY', state), tag('GSTIN', gstin)),
    list('LEDMAILINGDETAILS', from, mailing, tag('STATE', state), tag('COUNTRY', 'India')),
  ];
}

/** A ledger's opening balance, positive for a debit. Any part that its bills do not explain is on account. */
export interface Opening {
  amount: number;
  bills: { number: string; date: Day; amount: number }[];
}

function openingDetails({ amount, bills }: Opening): string[] {
  return [
    tag('OPENINGBALANCE', tallyAmount(amount)),
    ...bills.map((bill) =>
      list(
        'BILLALLOCATIONS',
        tag('NAME', bill.number),
        tag('BILLDATE', tallyDay(bill.date)),
        tag('OPENINGBALANCE', tallyAmount(bill.amount)),
      ),
    ),
  ];
}

/** Without `opening`, the file says nothing of the opening balance. */
export function ledgerXml({ name, group, dutyHead, party }: Ledger, since: Day, opening?: Opening): string {
  return [
    `<TALLYMESSAGE><LEDGER NAME="${escaped(name)}" ACTION="Create">`,
    tag('NAME', name),
    tag('PARENT', group),
    tag('ISBILLWISEON', yesOrNo(group === DEBTORS || group === CREDITORS)),
    ...(opening ? openingDetails(opening) : []),
    tag('TAXTYPE', dutyHead && 'GST'),
    tag('GSTDUTYHEAD', dutyHead),
    ...(party ? partyDetails(party, since) : []),
    '</LEDGER></TALLYMESSAGE>\n',
  ].join('');
}

/** The file, piece by piece. */
export async function* envelope(
  report: 'All Masters' | 'Vouchers',
  messages: AsyncIterable<string>,
): AsyncGenerator<string> {
  yield '<ENVELOPE><HEADER><TALLYREQUEST>Import Data</TALLYREQUEST></HEADER><BODY><IMPORTDATA>';
  yield `<REQUESTDESC><REPORTNAME>${report}</REPORTNAME></REQUESTDESC><REQUESTDATA>\n`;
  yield* messages;
  yield '</REQUESTDATA></IMPORTDATA></BODY></ENVELOPE>\n';
}
