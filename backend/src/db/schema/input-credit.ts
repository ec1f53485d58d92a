// What the GST portal knows: credit brought forward, and the documents of GSTR-2B with what a person said of them.
import { NO_CREDIT_REASONS, PAPER_KINDS } from '@pedhi/core/rules/gstr2b';
import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { paise } from './columns.ts';
import { owned, ownedBy } from './tenancy.ts';

const heads = () => ({ igst: paise().notNull(), cgst: paise().notNull(), sgst: paise().notNull() });

/** The credit at the start of a month as the accountant gave it, in place of what earlier months add up to. */
export const openingCredits = pgTable(
  'opening_credits',
  { ...owned(), month: text().notNull(), ...heads() },
  (table) => ownedBy(table, table.month),
);

export const gstr2bMonths = pgTable(
  'gstr2b_months',
  { ...owned(), month: text().notNull(), generatedOn: date() },
  (table) => ownedBy(table, table.month),
);

export const gstr2bDocuments = pgTable(
  'gstr2b_documents',
  {
    ...owned(),
    month: text().notNull(),
    /** Its `reportedKey`, and that of the earlier document which it amends. */
    key: text().notNull(),
    amends: text(),
    /** The same for all that came in one file. */
    part: uuid().notNull(),
    gstin: text().notNull(),
    supplierName: text().notNull(),
    kind: text({ enum: PAPER_KINDS }).notNull(),
    number: text().notNull(),
    date: date().notNull(),
    taxable: paise().notNull(),
    ...heads(),
    noCredit: text({ enum: NO_CREDIT_REASONS }),
  },
  (table) => [
    ...ownedBy(table, table.month, table.key),
    index('gstr2b_documents_by_key').on(table.businessId, table.key),
  ],
);

/** It outlives a new upload of the month. `recordId` is a purchase bill, a supplier's note or an expense. */
export const gstr2bDecisions = pgTable(
  'gstr2b_decisions',
  { ...owned(), reportedKey: text().notNull(), recordId: uuid().notNull(), same: boolean().notNull() },
  (table) => ownedBy(table, table.reportedKey, table.recordId),
);
