// Returnable containers: their kinds, what each customer holds, and the deposits against them.
import { z } from 'zod';
import { DISTRIBUTION } from '../../rules/apps.ts';
import { MAX_CONTAINERS } from '../../rules/containers.ts';
import { formatRupees } from '../../rules/money.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';

export const MAX_CONTAINER_KINDS = 50;
export const CONTAINER_ENTRY_KINDS = ['opening', 'delivery', 'returned', 'correction'] as const;
export const DEPOSIT_METHODS = ['cash', 'upi', 'bank'] as const;

export const containerCount = z.int().min(0).max(MAX_CONTAINERS);

const container = z.object({ id: z.string(), name: z.string(), deposit: z.number() });
export type Container = z.infer<typeof container>;

export const holding = z.object({
  containerId: z.string(),
  name: z.string(),
  /** Negative when more have come back than are known to have gone out. */
  held: z.number(),
  /** The customer's money that the business holds against them. */
  deposit: z.number(),
});
export type Holding = z.infer<typeof holding>;

const holder = z.object({ id: z.string(), name: z.string(), holdings: z.array(holding) });
export type Holder = z.infer<typeof holder>;

const entry = z.object({
  seq: z.number(),
  name: z.string(),
  note: z.string().nullable(),
  createdByName: z.string().nullable(),
  at: z.string(),
});

const newContainer = z.object({ name: field.name, deposit: field.paise });
export const versionedContainer = versioned(container, fieldsOf(newContainer));
const ofHolding = field.byId.extend({ containerId: field.id, note: field.note });
const inTheOffice = { access: 'customers.manage', apps: DISTRIBUTION } as const;

export const containerApi = endpoints({
  listContainers: {
    method: 'GET',
    path: '/containers',
    summary: 'List the kinds of container, with how many are out and the deposits held',
    ...inTheOffice,
    input: pageQuery,
    output: pageOf(versionedContainer.extend({ out: z.number(), depositsHeld: z.number() })),
  },
  createContainer: {
    method: 'POST',
    path: '/containers',
    summary: 'Add a kind of container, with its usual deposit',
    ...inTheOffice,
    input: newContainer,
    output: versionedContainer,
    creates: true,
  },
  updateContainer: {
    method: 'PUT',
    path: '/containers/:id',
    summary: 'Rename a kind of container or change its usual deposit',
    ...inTheOffice,
    input: field.byId.extend({ ...newContainer.shape, ...seenVersion }),
    output: versionedContainer,
  },
  listHolders: {
    method: 'GET',
    path: '/holdings',
    summary: 'List the customers with containers or a deposit, those holding most first',
    ...inTheOffice,
    input: pageQuery.extend({ containerId: field.id.optional() }),
    output: pageOf(holder),
  },
  exportHoldings: {
    method: 'GET',
    path: '/holdings/csv',
    summary: "Every customer's holding and deposit, as CSV",
    ...inTheOffice,
    input: field.nothing,
    output: field.download,
  },
  getHolder: {
    method: 'GET',
    path: '/holdings/:id',
    summary: 'Read what one customer holds',
    access: 'customers.read',
    apps: DISTRIBUTION,
    input: field.byId,
    output: holder,
  },
  listContainerEntries: {
    method: 'GET',
    path: '/holdings/:id/entries',
    summary: "List the changes to a customer's holding, newest first",
    ...inTheOffice,
    input: pageQuery.extend(field.byId.shape),
    output: pageOf(
      entry.extend({
        kind: z.enum(CONTAINER_ENTRY_KINDS),
        fulls: z.number(),
        empties: z.number(),
        heldAfter: z.number(),
      }),
    ),
  },
  setHolding: {
    method: 'POST',
    path: '/holdings/:id/counts',
    summary: "Set a customer's opening holding, or correct it to a count",
    ...inTheOffice,
    input: ofHolding.extend({ count: containerCount }),
    output: holder,
  },
  takeEmpties: {
    method: 'POST',
    path: '/holdings/:id/empties',
    summary: 'Take back empties outside a delivery',
    ...inTheOffice,
    input: ofHolding.extend({ count: containerCount.positive() }),
    output: holder,
  },
  listDeposits: {
    method: 'GET',
    path: '/holdings/:id/deposits',
    summary: "List a customer's deposits, newest first; one returned is negative",
    ...inTheOffice,
    input: pageQuery.extend(field.byId.shape),
    output: pageOf(
      entry.extend({ amount: z.number(), method: z.enum(DEPOSIT_METHODS), depositAfter: z.number() }),
    ),
  },
  recordDeposit: {
    method: 'POST',
    path: '/holdings/:id/deposits',
    summary: 'Take or return a deposit, which is neither a payment nor a sale',
    ...inTheOffice,
    input: ofHolding.extend({
      direction: z.enum(['taken', 'returned']),
      amount: field.positivePaise,
      method: z.enum(DEPOSIT_METHODS),
    }),
    output: holder,
  },
});

export const refuseContainer = refusals({
  container_name_taken: ({ name }: { name: string }) => ({
    status: 409,
    field: 'name',
    en: `There is already a container called ${name}.`,
    hi: `${name} नाम का कंटेनर पहले से है।`,
  }),
  too_many_containers: () => ({
    status: 409,
    en: `A business can have at most ${MAX_CONTAINER_KINDS} kinds of container.`,
    hi: `एक व्यापार में अधिकतम ${MAX_CONTAINER_KINDS} तरह के कंटेनर हो सकते हैं।`,
  }),
  more_than_deposited: ({ deposit }: { deposit: number }) => ({
    status: 409,
    field: 'amount',
    en: `Only ${formatRupees(deposit)} is held as this customer's deposit for this container.`,
    hi: `इस कंटेनर के लिए ग्राहक की सिर्फ़ ${formatRupees(deposit)} जमानत जमा है।`,
  }),
});
