// The logo and the signature that a business's documents bear.
import { LETTERHEAD_PICTURES } from '@pedhi/core/api/office/printing';
import { pgTable, text } from 'drizzle-orm/pg-core';
import { bytes } from './columns.ts';
import { owned, ownedBy } from './tenancy.ts';

export const letterheadPictures = pgTable(
  'letterhead_pictures',
  { ...owned(), kind: text({ enum: LETTERHEAD_PICTURES }).notNull(), webp: bytes().notNull() },
  (table) => ownedBy(table, table.kind),
);
