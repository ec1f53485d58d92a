// Imports customers and their opening dues.
import { randomUUID } from 'node:crypto';
import { newCustomer, refuseCustomer } from '@pedhi/core/api/catalogue/customers';
import type { OutputOf } from '@pedhi/core/api/endpoint';
import type { importApi } from '@pedhi/core/api/office/imports';
import { sumBy } from '@pedhi/core/rules/exact';
import { may } from '@pedhi/core/rules/roles';
import { customers } from '../../../db/schema/customers.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import type { CustomerRow } from '../../catalogue/balances/balances.ts';
import { creditLimitChange } from '../../catalogue/customers/customers.ts';
import { setOpeningDues } from '../../billing/ledger/opening-dues.ts';
import { customerColumns, type CustomerFields } from './customer-columns.ts';
import { identityOf, matchCustomers } from './match-customers.ts';
import { awaitTurn, carryOut, SAMPLE_ROWS, type Step, type Upload } from './plan.ts';
import { type Entry, readEntries } from './reading.ts';
import { upsertRows } from './upsert.ts';

type CustomerStep = Step<CustomerRow, CustomerFields & { id: string; openingDues: number }> & {
  changesDues: boolean;
};

const WRITTEN = [
  'name',
  'gstin',
  'stateCode',
  'phone',
  'address',
  'town',
  'pincode',
  'lat',
  'lng',
  'creditLimit',
  'archived',
] as const;
const saveCustomers = upsertRows(customers, WRITTEN);

export async function importCustomers(
  scope: MemberScope,
  upload: Upload,
): Promise<OutputOf<typeof importApi.importCustomers>> {
  await awaitTurn(scope);
  const reading = await readEntries(upload, customerColumns(scope), scope.language);
  const matches = await matchCustomers(scope, reading);

  function stepOf(entry: Entry<CustomerFields>, before: CustomerRow | undefined): CustomerStep | undefined {
    const fields = reading.check(entry, newCustomer, before ?? { stateCode: scope.business.stateCode });
    if (!fields) return undefined;
    const { archived = before?.archived ?? false } = entry.given;
    const after = {
      ...fields,
      id: before?.id ?? fields.id ?? randomUUID(),
      openingDues: fields.openingDues ?? 0,
      archived,
    };
    const changesDues = after.openingDues !== (before?.openingDues ?? 0);
    if (changesDues && !may(scope.actor.role, 'payments.manage'))
      throw refuseCustomer.opening_dues_forbidden();
    return {
      before,
      after,
      changesDues,
      changes: !before || changesDues || WRITTEN.some((field) => before[field] !== after[field]),
    };
  }

  async function save(batch: CustomerStep[]): Promise<void> {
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
        before ? creditLimitChange(before, after.creditLimit ?? null) : [],
      ),
    );
  }

  const { steps, ...result } = await carryOut(scope, {
    kind: 'customers',
    dryRun: upload.dryRun,
    reading,
    matches,
    table: customers,
    read: (which) => scope.db.select().from(customers).where(which),
    identityOf: (customer: CustomerRow) => identityOf(customer),
    stepOf,
    save,
  });
  return {
    ...result,
    sample: steps.slice(0, SAMPLE_ROWS).map(({ after }) => ({ ...after, phone: after.phone ?? null })),
    openingDues: sumBy(steps, ({ after }) => Math.max(after.openingDues, 0)),
    openingAdvances: sumBy(steps, ({ after }) => Math.max(-after.openingDues, 0)),
  };
}
