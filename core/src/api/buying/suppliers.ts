// Those a business buys from: what it owes them, their statements, and the empties between them.
import { z } from 'zod';
import { AGE_BANDS } from '../../rules/ageing.ts';
import { ANY_APP, DISTRIBUTION } from '../../rules/apps.ts';
import { statementQuery } from '../billing/ledger.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageQuery, tablePageOf, tableQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';

const supplierFields = z.object({
  name: field.name,
  gstin: field.optional(field.gstin),
  stateCode: field.stateCode,
  /** A composition dealer charges no GST. */
  composition: z.boolean().optional(),
  phone: field.optional(field.phone),
  address: field.anyText(500).optional(),
  creditDays: z.int().min(0).max(365).optional(),
  /** Owed from before Pedhi; negative is an advance. */
  openingDues: field.signedPaise.optional(),
});
export const newSupplier = supplierFields.check(field.gstinMatchesState);

export const supplier = versioned(
  z.object({
    id: z.string(),
    name: z.string(),
    gstin: z.string().nullable(),
    stateCode: z.string(),
    composition: z.boolean(),
    phone: z.string().nullable(),
    address: z.string(),
    creditDays: z.number(),
    archived: z.boolean(),
    /** What the business owes; negative is an advance. Both are left out for a store manager. */
    balance: z.number().optional(),
    openingDues: z.number().optional(),
  }),
  fieldsOf(supplierFields, 'archived'),
);
export type Supplier = z.infer<typeof supplier>;

/** What every document made with a supplier gives. */
export const supplierDocument = z.object({
  id: z.string(),
  supplierId: z.string(),
  supplierName: z.string(),
  date: z.string(),
  note: z.string().nullable(),
  cancelledAt: z.string().nullable(),
  cancelReason: z.string().nullable(),
});

export const documentsQuery = pageQuery.extend({ supplierId: field.id.optional() });
export const withReason = field.byId.extend({ reason: field.reason });

const supplierDues = z.object({
  owed: z.number(),
  owedTo: z.number(),
  advances: z.number(),
  ageing: z.record(z.enum(AGE_BANDS), z.number()),
});
export type SupplierDues = z.infer<typeof supplierDues>;

export const SUPPLIER_ENTRY_KINDS = ['bill', 'return', 'credit_note', 'payment', 'refund'] as const;

const supplierStatement = z.object({
  from: z.string(),
  to: z.string(),
  opening: z.number(),
  closing: z.number(),
  lines: z.array(
    z.object({
      kind: z.enum(SUPPLIER_ENTRY_KINDS),
      id: z.string(),
      date: z.string(),
      /** A document's number, or a payment's reference. */
      reference: z.string().nullable(),
      /** Positive when the business came to owe more. */
      amount: z.number(),
      balance: z.number(),
    }),
  ),
});
export type SupplierStatement = z.infer<typeof supplierStatement>;

/** `held` is what the business has of the supplier's. Negative means that empties lie with the supplier, unfilled. */
const empties = z.object({
  items: z.array(z.object({ containerId: z.string(), name: z.string(), held: z.number() })),
});
export type SupplierEmpties = z.infer<typeof empties>;

const MOST_EMPTIES = 1_000_000;

export const supplierApi = endpoints({
  listSuppliers: {
    method: 'GET',
    path: '/suppliers',
    summary: 'List suppliers by name',
    access: 'suppliers.read',
    apps: ANY_APP,
    input: tableQuery('name', 'balance').extend({
      archived: field.flag.default(false),
      owed: field.flag.default(false),
    }),
    output: tablePageOf(supplier),
  },
  createSupplier: {
    method: 'POST',
    path: '/suppliers',
    summary: 'Add a supplier',
    access: 'goods.receive',
    apps: ANY_APP,
    input: newSupplier,
    output: supplier,
    creates: true,
  },
  getSupplier: {
    method: 'GET',
    path: '/suppliers/:id',
    summary: 'Read a supplier and what is owed to them',
    access: 'suppliers.read',
    apps: ANY_APP,
    input: field.byId,
    output: supplier,
  },
  updateSupplier: {
    method: 'PATCH',
    path: '/suppliers/:id',
    summary: 'Change, archive or restore a supplier',
    access: 'purchases.manage',
    apps: ANY_APP,
    input: supplierFields
      .extend({ archived: z.boolean() })
      .partial()
      .extend({ id: field.id, ...seenVersion })
      .check(field.gstinMatchesState),
    output: supplier,
  },
  getSupplierDues: {
    method: 'GET',
    path: '/supplier-dues',
    summary: 'What is owed to all suppliers, or to one, by age',
    access: 'costs.read',
    apps: ANY_APP,
    input: z.object({ supplierId: field.id.optional() }),
    output: supplierDues,
  },
  getSupplierStatement: {
    method: 'GET',
    path: '/suppliers/:id/statement',
    summary: "A supplier's bills, notes and payments over a period, with a running balance",
    access: 'costs.read',
    apps: ANY_APP,
    input: statementQuery,
    output: supplierStatement,
  },
  getSupplierEmpties: {
    method: 'GET',
    path: '/suppliers/:id/empties',
    summary: "How many of a supplier's cylinders or crates the business has",
    access: 'suppliers.read',
    apps: DISTRIBUTION,
    input: field.byId,
    output: empties,
  },
  recordSupplierEmpties: {
    method: 'POST',
    path: '/suppliers/:id/empties',
    summary: 'Record empties sent to a supplier, or count those held',
    access: 'goods.receive',
    apps: DISTRIBUTION,
    input: field.byId.extend({
      containerId: field.id,
      kind: z.enum(['sent', 'count']),
      count: z.int().min(0).max(MOST_EMPTIES),
    }),
    output: empties,
    creates: true,
  },
});

export const refuseSupplier = refusals({
  supplier_exists: ({ name }: { name: string }) => ({
    status: 409,
    field: 'name',
    en: `${name} is already a supplier. Look among the archived ones too.`,
    hi: `${name} पहले से सप्लायर हैं। आर्काइव किए सप्लायरों में भी देखें।`,
  }),
  supplier_archived: ({ name }: { name: string }) => ({
    status: 409,
    field: 'supplierId',
    en: `${name} is archived. Restore the supplier first.`,
    hi: `${name} आर्काइव में हैं। पहले सप्लायर को वापस लाएँ।`,
  }),
  supplier_not_settled: ({ name }: { name: string }) => ({
    status: 409,
    en: `The account with ${name} is not settled yet, so it cannot be archived.`,
    hi: `${name} का हिसाब अभी बराबर नहीं है, इसलिए उसे आर्काइव नहीं कर सकते।`,
  }),
  dated_in_future: () => ({
    status: 400,
    field: 'date',
    en: 'The date cannot be after today.',
    hi: 'तारीख आज के बाद की नहीं हो सकती।',
  }),
  document_cancelled: () => ({
    status: 409,
    en: 'This has been cancelled already.',
    hi: 'यह पहले ही रद्द हो चुका है।',
  }),
  claim_month_filed: ({ month }: { month: string }) => ({
    status: 409,
    en: `This is in the GST return of ${month}, which is marked as filed. Record a return or a credit note instead, or reopen the month in Reports.`,
    hi: `यह ${month} की GST रिटर्न में है, जो भरी जा चुकी है। इसकी जगह माल वापसी या क्रेडिट नोट दर्ज करें, या रिपोर्ट में महीना फिर खोलें।`,
  }),
});
