// Schemes, and the groups of outlets that a scheme may be kept to.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { UNITS } from '../../rules/quantity.ts';
import { SCHEME_KINDS } from '../../rules/schemes.ts';
import { company } from '../catalogue/products.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';

export const MAX_SLABS = 10;

export const schemeTerms = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(SCHEME_KINDS),
  productId: z.string().nullable(),
  company: z.string().nullable(),
  groupId: z.string().nullable(),
  from: z.string(),
  to: z.string(),
  buy: z.number().nullable(),
  free: z.number().nullable(),
  gift: z
    .object({
      id: z.string(),
      name: z.string(),
      unit: z.enum(UNITS),
      price: z.number(),
      archived: z.boolean(),
    })
    .nullable(),
  slabs: z.array(
    z.object({ from: z.number(), percent: z.number().optional(), amount: z.number().optional() }),
  ),
});

export const earnedBy = z.object({ productId: z.string(), qty: z.number(), free: z.number() }).nullable();

const slab = z.object({
  from: z.number().positive().max(1e12),
  percent: field.percent.optional(),
  amount: field.positivePaise.optional(),
});

const schemeFields = z.object({
  name: field.name,
  kind: z.enum(SCHEME_KINDS).optional(),
  productId: field.id.nullish(),
  company: field.optional(company),
  groupId: field.id.nullish(),
  /** Whether shoppers in the online store get it too. They are in no group. */
  inStore: z.boolean().optional(),
  from: field.day,
  to: field.day,
  buy: field.qty.nullish(),
  free: field.qty.nullish(),
  freeProductId: field.id.nullish(),
  slabs: z.array(slab).max(MAX_SLABS).optional(),
});

export const newScheme = schemeFields.superRefine((scheme, context) => {
  const { kind = 'free_goods', productId, company, slabs = [] } = scheme;
  const fault = (path: (string | number)[], en: string, hi: string): void =>
    context.addIssue({ code: 'custom', ...problem({ en, hi }), path });
  if (scheme.to < scheme.from)
    fault(['to'], 'The last day cannot be before the first.', 'आख़िरी दिन पहले दिन से पहले नहीं हो सकता।');
  if (productId ? company : !company && kind !== 'bill_value')
    fault(['productId'], 'Choose either a product or a company.', 'एक प्रोडक्ट या एक कंपनी चुनें।');
  if (kind === 'free_goods') {
    if (!scheme.buy) fault(['buy'], 'Enter how many must be bought.', 'लिखें कि कितना ख़रीदना होगा।');
    if (!scheme.free) fault(['free'], 'Enter how many are free.', 'लिखें कि कितना मुफ़्त मिलेगा।');
    return;
  }
  if (slabs.length === 0) fault(['slabs'], 'Add at least one slab.', 'कम से कम एक स्लैब जोड़ें।');
  for (const [index, { from, percent, amount }] of slabs.entries()) {
    const byValue = kind === 'bill_value';
    if (!(byValue ? field.paise : field.qty).safeParse(from).success)
      fault(['slabs', index, 'from'], 'Enter where the slab starts.', 'लिखें कि स्लैब कहाँ से शुरू होता है।');
    if (slabs.findIndex((other) => other.from === from) < index)
      fault(['slabs', index, 'from'], 'Two slabs start here.', 'दो स्लैब यहीं से शुरू होते हैं।');
    if (percent ? amount : !(byValue && amount))
      fault(
        ['slabs', index, 'percent'],
        'Give a percentage or, by bill value, an amount in its place.',
        'प्रतिशत लिखें, या बिल की रकम वाली स्कीम में उसकी जगह रकम।',
      );
    if (amount && amount >= from)
      fault(
        ['slabs', index, 'amount'],
        'The discount must be less than the bill.',
        'छूट बिल की रकम से कम होनी चाहिए।',
      );
  }
});

export const scheme = versioned(
  schemeTerms.extend({
    freeProductId: z.string().nullable(),
    inStore: z.boolean(),
    productName: z.string().nullable(),
    groupName: z.string().nullable(),
  }),
  fieldsOf(schemeFields),
);
export type Scheme = z.infer<typeof scheme>;

const groupFields = z.object({ name: field.text(60).overwrite((name) => name.replace(/\s+/g, ' ')) });
export const outletGroup = versioned(
  z.object({ id: z.string(), name: z.string(), outlets: z.number() }),
  fieldsOf(groupFields),
);
export type OutletGroup = z.infer<typeof outletGroup>;

const read = { access: 'products.read', apps: GOODS_APPS } as const;
const manage = { access: 'products.manage', apps: GOODS_APPS } as const;

export const schemeApi = endpoints({
  listSchemes: {
    method: 'GET',
    path: '/schemes',
    summary: 'List schemes, newest first',
    ...read,
    input: pageQuery.extend({ when: z.enum(['live', 'coming', 'ended']).optional() }),
    output: pageOf(scheme),
  },
  listLiveSchemes: {
    method: 'GET',
    path: '/live-schemes',
    summary: "Read the terms of every scheme that runs on a day, by default today's",
    ...read,
    input: z.object({ on: field.day.optional() }),
    output: z.object({ day: z.string(), items: z.array(schemeTerms) }),
  },
  getScheme: {
    method: 'GET',
    path: '/schemes/:id',
    summary: 'Read a scheme',
    ...read,
    input: field.byId,
    output: scheme,
  },
  createScheme: {
    method: 'POST',
    path: '/schemes',
    summary: 'Add a scheme: free goods unless `kind` says otherwise',
    ...manage,
    input: newScheme,
    output: scheme,
    creates: true,
  },
  updateScheme: {
    method: 'PATCH',
    path: '/schemes/:id',
    summary: 'Change a scheme. Orders already taken keep what it gave',
    ...manage,
    input: schemeFields.partial().extend({ id: field.id, ...seenVersion }),
    output: scheme,
  },
  removeScheme: {
    method: 'DELETE',
    path: '/schemes/:id',
    summary: 'Remove a scheme. Orders already taken keep what it gave',
    ...manage,
    input: field.byId,
    output: field.done,
  },
  listOutletGroups: {
    method: 'GET',
    path: '/outlet-groups',
    summary: 'List the groups of outlets',
    ...read,
    input: field.nothing,
    output: z.object({ items: z.array(outletGroup) }),
  },
  createOutletGroup: {
    method: 'POST',
    path: '/outlet-groups',
    summary: 'Add a group. A customer joins it by their `groupId`',
    ...manage,
    input: groupFields,
    output: outletGroup,
    creates: true,
  },
  updateOutletGroup: {
    method: 'PATCH',
    path: '/outlet-groups/:id',
    summary: 'Rename a group',
    ...manage,
    input: groupFields.extend({ id: field.id, ...seenVersion }),
    output: outletGroup,
  },
  removeOutletGroup: {
    method: 'DELETE',
    path: '/outlet-groups/:id',
    summary: 'Remove a group that no outlet or scheme uses',
    ...manage,
    input: field.byId,
    output: field.done,
  },
});

export const refuseScheme = refusals({
  selling_name_taken: ({ name }: { name: string }) => ({
    status: 409,
    field: 'name',
    en: `There is already one named ${name}.`,
    hi: `${name} नाम पहले से है।`,
  }),
  still_in_use: ({ name }: { name: string }) => ({
    status: 409,
    en: `${name} is still in use. Take its outlets and schemes off it first.`,
    hi: `${name} अभी इस्तेमाल में है। पहले उसकी दुकानें और स्कीमें हटाएँ।`,
  }),
});
