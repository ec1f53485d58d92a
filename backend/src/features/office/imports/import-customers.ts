// Imports customers with their opening dues, their terms and their beats.
import { randomUUID } from 'node:crypto';
import { newCustomer, refuseCustomer } from '@pedhi/core/api/catalogue/customers';
import type { OutputOf } from '@pedhi/core/api/endpoint';
import type { importApi } from '@pedhi/core/api/office/imports';
import { listName } from '@pedhi/core/api/selling/price-lists';
import { may } from '@pedhi/core/rules/roles';
import { customers } from '../../../db/schema/customers.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { audit, type Change } from '../../team/audit/audit.ts';
import type { CustomerRow } from '../../catalogue/balances/balances.ts';
import { creditLimitChange } from '../../catalogue/customers/customers.ts';
import { setOpeningDues } from '../../billing/ledger/opening-dues.ts';
import { type Move, planBeats } from './beat-plan.ts';
import { CUSTOMER_BILLS, respectBills } from './bill-books.ts';
import { customerColumns, type CustomerFields, type ListedCustomer } from './customer-columns.ts';
import { identityOf, matchCustomers } from './match-customers.ts';
import { duesTotals } from './parties.ts';
import { leaveOutOtherParties, wholeAddress } from './party-columns.ts';
import { listFinder, readLists } from './price-lists.ts';
import { awaitTurn, carryOut, SAMPLE_ROWS, type Step, type Upload } from './plan.ts';
import { type Entry, readEntries } from './reading.ts';
import { openingDuesMeant } from './since-opening.ts';
import { upsertRows } from './upsert.ts';

type CustomerStep = Step<ListedCustomer, CustomerFields & { id: string; openingDues: number }> & {
  move?: Move;
  changesDues: boolean;
};

const WRITTEN = [
  'name',
  'gstin',
  'stateCode',
  'phone',
  'email',
  'address',
  'town',
  'pincode',
  'lat',
  'lng',
  'creditDays',
  'creditLimit',
  'priceListId',
  'archived',
] as const;
const customerOnList = newCustomer.safeExtend({ priceList: listName.optional() });
const saveCustomers = upsertRows(customers, WRITTEN);

export async function importCustomers(
  scope: MemberScope,
  upload: Upload,
): Promise<OutputOf<typeof importApi.importCustomers>> {
  await awaitTurn(scope);
  const savedLists = await readLists(scope);
  const reading = await readEntries(upload, customerColumns(scope, savedLists), scope.language);
  leaveOutOtherParties(reading, 'customer');
  // An export's addresses are whole already.
  for (const { given } of reading.entries)
    if (given.address && !given.id) given.address = wholeAddress(given);
  const matches = await matchCustomers(scope, reading);
  await respectBills(scope, CUSTOMER_BILLS, reading, matches);
  const lists = listFinder(scope, savedLists, reading);
  const beats = await planBeats(scope, reading, matches);

  function stepOf(entry: Entry<CustomerFields>, saved: CustomerRow | undefined): CustomerStep | undefined {
    const { given } = entry;
    const before = saved && { ...saved, ...beats.cellsOf(saved.id) };
    const blank = { stateCode: scope.business.stateCode, address: given.id ? '' : wholeAddress(given) };
    const fields = reading.check(entry, customerOnList, before ?? blank);
    const openingDues = fields && openingDuesMeant(reading, entry, saved);
    if (!fields || openingDues === undefined) return undefined;
    const { archived = before?.archived ?? false } = given;
    const list = fields.priceList ? lists.named(fields.priceList, entry) : undefined;
    const move = beats.moveOf(entry);
    const after = {
      ...fields,
      ...move?.cells,
      priceList: list?.name,
      priceListId: list?.id ?? before?.priceListId ?? null,
      id: before?.id ?? fields.id ?? randomUUID(),
      openingDues,
      archived,
    };
    const changesDues = after.openingDues !== (before?.openingDues ?? 0);
    if (changesDues && !may(scope.actor.role, 'payments.manage')) {
      // Whoever sends choices can go on by leaving the column unread.
      if (!upload.choices) throw refuseCustomer.opening_dues_forbidden();
      reading.reject(entry, 'openingDues', refuseCustomer.opening_dues_forbidden().reason);
    }
    return {
      before,
      after,
      changesDues,
      move,
      changes: !before || !!move || changesDues || WRITTEN.some((field) => before[field] !== after[field]),
    };
  }

  const listChange = (before: CustomerRow, { name, priceList }: CustomerStep['after']): Change => {
    const earlier = savedLists.find(({ id }) => id === before.priceListId)?.name ?? null;
    return {
      action: 'customer_list_changed',
      recordId: before.id,
      subject: name,
      before: earlier,
      after: priceList ?? earlier,
    };
  };

  async function save(batch: CustomerStep[]): Promise<void> {
    await lists.use(batch.flatMap(({ after }) => after.priceListId ?? []));
    await saveCustomers(
      scope.db,
      batch.map(({ after }) => after),
    );
    await setOpeningDues(
      scope,
      batch.flatMap(({ after, changesDues }) =>
        changesDues ? { customerId: after.id, amount: after.openingDues } : [],
      ),
    );
    await audit(
      scope,
      ...batch.flatMap(({ before, after }) =>
        before ? [creditLimitChange(before, after.creditLimit ?? null), listChange(before, after)] : [],
      ),
    );
  }

  const { steps, ...result } = await carryOut(scope, {
    kind: 'customers',
    dryRun: upload.dryRun,
    reading,
    matches,
    lateLock: {
      table: customers,
      read: (which) => scope.db.select().from(customers).where(which),
      stampOf: (customer) => customer,
      identityOf: (customer: CustomerRow) => identityOf(customer),
    },
    stepOf,
    save,
    saveWhole: (all) => beats.save(all.map(({ after, move }) => ({ id: after.id, move }))),
  });
  return {
    ...result,
    sample: steps.slice(0, SAMPLE_ROWS).map(({ after }) => ({ ...after, phone: after.phone ?? null })),
    ...duesTotals(steps.map(({ after }) => after.openingDues)),
  };
}
