// Claims on companies. What has been settled is the sum of the live credit notes that name the claim.
import { CLAIM_KINDS } from '@pedhi/core/rules/claims';
import { UNITS } from '@pedhi/core/rules/quantity';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { paise, quantity } from './columns.ts';
import { products } from './products.ts';
import { supplierDocumentColumns, suppliers } from './suppliers.ts';
import { owned, ownedBy, refersTo } from './tenancy.ts';

export const claims = pgTable(
  'claims',
  {
    ...supplierDocumentColumns(),
    number: text().notNull(),
    company: text().notNull(),
    firstDay: date().notNull(),
    lastDay: date().notNull(),
    /** Before tax. */
    total: paise().notNull(),
    /** What had been settled when the rest was given up. */
    accepted: paise(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.supplierId, suppliers),
    index('claims_newest').on(table.businessId, table.seq),
  ],
);

/** A line of nothing is not shown. It records that the period's goods made up for some that were claimed and then undone. */
export const claimLines = pgTable(
  'claim_lines',
  {
    ...owned(),
    claimId: uuid().notNull(),
    position: integer().notNull(),
    kind: text({ enum: CLAIM_KINDS }).notNull(),
    productId: uuid().notNull(),
    /** The company's product whose sale earned these free goods. On other lines it is `productId`. */
    forProductId: uuid().notNull(),
    description: text().notNull(),
    unit: text({ enum: UNITS }).notNull(),
    qty: quantity().notNull(),
    rate: paise(),
    amount: paise().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.claimId, table.position),
    refersTo(table, table.claimId, claims),
    refersTo(table, table.productId, products),
    index('claim_lines_by_product').on(table.businessId, table.forProductId),
  ],
);
