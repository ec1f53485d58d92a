// What customers owe, entry by entry.
export const LEDGER_KINDS = [
  'opening',
  'invoice',
  'invoice_cancelled',
  'credit_note',
  'payment',
  'payment_reversed',
  'refund',
] as const;
export type LedgerKind = (typeof LEDGER_KINDS)[number];
