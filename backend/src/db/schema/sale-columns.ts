// The amounts that pricing works out, stored alike on orders, invoices and credit notes.
import { boolean, integer } from 'drizzle-orm/pg-core';
import { paise, percent, quantity } from './columns.ts';

const taxColumns = () => ({ cgst: paise().notNull(), sgst: paise().notNull(), igst: paise().notNull() });

export const totalColumns = () => ({
  subtotal: paise().notNull(),
  ...taxColumns(),
  taxTotal: paise().notNull(),
  roundOff: paise().notNull(),
  total: paise().notNull(),
});

export const pricedLineColumns = () => ({
  position: integer().notNull(),
  qty: quantity().notNull(),
  unitPrice: paise().notNull(),
  priceIncludesTax: boolean().notNull(),
  discount: paise().notNull(),
  gstRate: percent().notNull(),
  taxable: paise().notNull(),
  ...taxColumns(),
});
