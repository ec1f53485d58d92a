// The columns of a list of suppliers.
import type { newSupplier } from '@pedhi/core/api/buying/suppliers';
import type { z } from 'zod';
import type { SupplierRow } from '../../buying/suppliers/suppliers.ts';
import { type Column, textColumn, yesNoColumn } from './columns.ts';
import { CONTACT, NAME } from './customer-columns.ts';
import { duesColumns } from './dues-columns.ts';
import { CREDIT_DAYS, type Locality, LOCALITY, PARTY_TYPE, type Typed } from './party-columns.ts';
import type { Meant } from './since-opening.ts';

export type SupplierFields = z.output<typeof newSupplier> & Locality & Meant & Typed & { id?: string };

export const SUPPLIER_NAME = textColumn('name', 'Name', [
  /^(supplier|vendor|creditor)(s|name)?$|^name(supplier|vendor)$|^सप्लायर$/,
  ...(NAME.aliases ?? []),
]);

export const SUPPLIER_COLUMNS: Column<SupplierFields, SupplierRow>[] = [
  SUPPLIER_NAME,
  ...CONTACT,
  ...LOCALITY.map((column) => ({ ...column, write: undefined })),
  ...duesColumns('supplier'),
  CREDIT_DAYS,
  { ...yesNoColumn('composition', 'Composition'), notInTemplate: true },
  {
    field: 'composition',
    heading: 'Registration type',
    aliases: [/^gst(treatment|(registration)?type)$/],
    read: (text) => (/composit/i.test(text) ? { composition: true } : {}),
  },
  PARTY_TYPE,
  { ...textColumn('id', 'Pedhi ID'), notInTemplate: true },
];
