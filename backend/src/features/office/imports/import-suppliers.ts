// Imports suppliers and what was owed to them.
import { randomUUID } from 'node:crypto';
import { newSupplier, refuseSupplier } from '@pedhi/core/api/buying/suppliers';
import type { DuesImportResult } from '@pedhi/core/api/office/imports';
import { eachInBatches } from '../../../batches.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { saveOpeningBills } from '../../buying/purchase-bills/opening-bills.ts';
import type { SupplierRow } from '../../buying/suppliers/suppliers.ts';
import { switchOnFeature } from '../../team/businesses/trade-features.ts';
import { respectBills, SUPPLIER_BILLS } from './bill-books.ts';
import { flaws } from './flaws.ts';
import { byName, groupedBy, keyOf } from './keys.ts';
import { chosenMatches } from './matches.ts';
import { duesTotals, readSuppliers } from './parties.ts';
import { leaveOutOtherParties, wholeAddress } from './party-columns.ts';
import { awaitTurn, carryOut, type Step, type Upload } from './plan.ts';
import { type Entry, readEntries, type Reading } from './reading.ts';
import { said } from './list-remarks.ts';
import { openingDuesMeant } from './since-opening.ts';
import { SUPPLIER_COLUMNS, type SupplierFields } from './supplier-columns.ts';
import { upsertRows } from './upsert.ts';

type SupplierEntry = Entry<SupplierFields>;
type SupplierStep = Step<SupplierRow, SupplierFields & { id: string; openingDues: number }>;

const WRITTEN = ['name', 'gstin', 'stateCode', 'composition', 'phone', 'address', 'creditDays'] as const;
const saveSuppliers = upsertRows(suppliers, WRITTEN);

/** As in the form, two suppliers of one name differ in their GSTIN. */
const identityOf = ({ name, gstin }: Partial<SupplierFields>): string => keyOf(`${name}|${gstin ?? ''}`);

/** By a person's word, then by Pedhi ID, then by name and GSTIN, then by name where only one of the two has a GSTIN. */
async function matchSuppliers(
  reading: Reading<SupplierFields>,
  saved: SupplierRow[],
): Promise<Map<SupplierEntry, SupplierRow>> {
  const withId = await groupedBy(saved, ({ id }) => id);
  const withIdentity = await groupedBy(saved, identityOf);
  const withGstin = await groupedBy(saved, ({ gstin }) => gstin ?? 'none');
  const namesakesOf = await byName(saved);
  const matches = chosenMatches(reading, saved);
  const rounds: ((given: SupplierEntry['given']) => SupplierRow[])[] = [
    ({ id = '' }) => withId(id.toLowerCase()),
    (given) => withIdentity(identityOf(given)),
    ({ name = '', gstin }) => namesakesOf(name).filter((supplier) => !gstin || !supplier.gstin),
  ];
  for (const candidatesOf of rounds)
    await eachInBatches(reading.entries, (entry) => {
      if (matches.all.has(entry) || entry.sameAs !== undefined) return;
      const [match, another] = matches.free(candidatesOf(entry.given));
      if (another) reading.reject(entry, 'name', said.severalParties);
      else matches.take(entry, match);
    });

  const firstRows = new Map<string, number>();
  await eachInBatches(reading.entries, (entry) => {
    const { name = '', gstin } = entry.given;
    const match = matches.all.get(entry);
    entry.like = [
      ...new Set([match ?? [], matches.free([...namesakesOf(name), ...withGstin(gstin ?? '')])].flat()),
    ];
    if (!name) return;
    const identity = identityOf({ name, gstin: gstin ?? match?.gstin });
    const firstRow = firstRows.get(identity) ?? firstRows.get(identityOf(entry.given));
    if (firstRow) reading.reject(entry, 'name', flaws.repeated(firstRow));
    else if (withIdentity(identity).some((twin) => twin !== match))
      reading.reject(entry, 'name', refuseSupplier.supplier_exists({ name }).reason);
    else firstRows.set(identity, entry.row);
  });
  return matches.all;
}

export async function importSuppliers(scope: MemberScope, upload: Upload): Promise<DuesImportResult> {
  await awaitTurn(scope);
  const reading = await readEntries(upload, SUPPLIER_COLUMNS, scope.language);
  leaveOutOtherParties(reading, 'supplier');
  for (const { given } of reading.entries) if (given.address) given.address = wholeAddress(given);
  const matches = await matchSuppliers(reading, await readSuppliers(scope, upload));
  await respectBills(scope, SUPPLIER_BILLS, reading, matches);
  const blank = { stateCode: scope.business.stateCode, composition: false, creditDays: 0, openingDues: 0 };

  function stepOf(entry: SupplierEntry, before: SupplierRow | undefined): SupplierStep | undefined {
    const fields = reading.check(
      entry,
      newSupplier,
      before ?? { ...blank, address: wholeAddress(entry.given) ?? '' },
    );
    const openingDues = fields && openingDuesMeant(reading, entry, before);
    if (!fields || openingDues === undefined) return undefined;
    const after = { ...fields, id: before?.id ?? randomUUID(), openingDues };
    const changes =
      !before || [...WRITTEN, 'openingDues' as const].some((field) => before[field] !== after[field]);
    return { before, after, changes };
  }

  async function save(batch: SupplierStep[]): Promise<void> {
    await saveSuppliers(
      scope.db,
      batch.map(({ after }) => after),
    );
    const owed = batch.filter(({ before, after }) => after.openingDues !== (before?.openingDues ?? 0));
    const dues = new Map(owed.map(({ after }) => [after.id, after.openingDues]));
    for (const supplier of await readSuppliers(scope, upload, [...dues.keys()]))
      await saveOpeningBills(scope, supplier, { bills: [], openingDues: dues.get(supplier.id) ?? 0 });
    await switchOnFeature(scope, 'buying');
  }

  const { steps, ...result } = await carryOut(scope, {
    kind: 'suppliers',
    dryRun: upload.dryRun,
    reading,
    matches,
    stepOf,
    save,
  });
  return { ...result, ...duesTotals(steps.map(({ after }) => after.openingDues)) };
}
