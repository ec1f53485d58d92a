// The two places that every business keeps money in, and what can be written in their books.

/** Ids are unique only within a business, so these are the same in all. */
export const CASH_BOX = '00000000-0000-0000-0000-000000000001';
/** Takes all money that is not cash and names no other account. */
export const MAIN_BANK = '00000000-0000-0000-0000-000000000002';

export const BOOK_ENTRY_KINDS = [
  'payment',
  'reversal',
  'refund',
  'deposit',
  'handover',
  'supplier_payment',
  'expense',
  'transfer',
] as const;
export type BookEntryKind = (typeof BOOK_ENTRY_KINDS)[number];

/** The entries that can be put in another bank account afterwards. */
export const MOVABLE_KINDS = ['payment', 'refund', 'supplier_payment', 'expense'] as const;
