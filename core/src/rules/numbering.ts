// Invoices and notes are numbered prefix/year/sequence, within the 16 characters that GST allows.
const MAX_NUMBER_LENGTH = 16;
export const DEFAULT_INVOICE_PREFIX = 'INV';
export const CREDIT_NOTE_PREFIX = 'CN';
export const VAN_CHALLAN_PREFIX = 'VAN';
/** Notes without GST have a series of their own, so that the one which GSTR-1 reports has no gaps. */
export const FINANCIAL_NOTE_PREFIX = 'FCN';

/** Debit notes are kept with invoices, so the two cannot share a prefix. */
export function debitNotePrefix(invoicePrefix: string): string {
  return invoicePrefix === 'DN' ? 'DBN' : 'DN';
}

const SEQUENCE_DIGITS = 4;

/** The e-invoice system refuses a number that begins with 0. */
export function isPrefix(text: string): boolean {
  return /^[A-Z1-9][A-Z0-9]{0,3}$/.test(text);
}

/** Null once the sequence no longer fits. */
export function documentNumber(prefix: string, financialYear: string, sequence: number): string | null {
  const number = `${prefix}/${financialYear}/${String(sequence).padStart(SEQUENCE_DIGITS, '0')}`;
  return number.length <= MAX_NUMBER_LENGTH ? number : null;
}
