// Where each side's unpaid bills are kept: a customer's in the ledger, and a supplier's among the purchase bills.
import { randomUUID } from 'node:crypto';
import type { Upload } from '@pedhi/core/api/office/imports';
import { totalOf } from '@pedhi/core/rules/allocation';
import { billNumberKey, gstYearOf } from '@pedhi/core/rules/bill-numbers';
import type { Day } from '@pedhi/core/rules/calendar';
import { and, isNull, not, or, sql } from 'drizzle-orm';
import { inBatches, STATEMENT_ROWS } from '../../../batches.ts';
import { insertRows, isAmong } from '../../../db/rows.ts';
import { customers } from '../../../db/schema/customers.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { openingBills } from '../../../db/schema/opening-bills.ts';
import { purchaseBills } from '../../../db/schema/purchase-bills.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { openingBillKey, setOpeningBills } from '../../billing/ledger/opening-bills.ts';
import { saveOpeningBills } from '../../buying/purchase-bills/opening-bills.ts';
import { switchOnFeature } from '../../team/businesses/trade-features.ts';
import { findCandidates, isStorable, spelledLike } from './candidates.ts';
import type { PartyKind } from './dues-columns.ts';
import { groupedBy } from './keys.ts';
import { readSuppliers } from './parties.ts';
import type { Entry, Reading } from './reading.ts';
import { said } from './list-remarks.ts';
import { type Meant, sinceOpening } from './since-opening.ts';

export interface Party {
  id: string;
  name: string;
  phone: string | null;
  gstin: string | null;
  openingDues: number;
  balance: number;
  archived: boolean;
  /** The party is not in Pedhi yet, and is added along with its bills. */
  isNew?: true;
}

export interface Bill {
  id?: string;
  number: string;
  date: Day;
  dueOn?: Day | null;
  amount: number;
}

export interface SavedBill extends Bill {
  id: string;
  partyId: string;
  /** False for one that was entered in Pedhi itself. */
  opening: boolean;
}

/** What a party's opening dues are to be. */
export interface Account {
  party: Party;
  kept: SavedBill[];
  /** New and corrected bills. */
  changed: Bill[];
  openingDues: number;
  undated: number;
}

export interface BillBook {
  party: PartyKind;
  /** The same for two entries of one party's bill. */
  keyOf(bill: Pick<Bill, 'number' | 'date'>): string;
  /** At least those of these names or ids. Unless it is a dry run, they are locked. */
  parties(
    scope: Scope,
    upload: Upload,
    wanted: { names: (string | undefined)[]; ids: string[] },
  ): Promise<Party[]>;
  /** Whether anyone besides these has opening dues, and no bills that explain them. */
  othersHaveBareDues(scope: Scope, ids: string[]): Promise<boolean>;
  /** The parties' opening bills, and at least those of their other bills that have these numbers. */
  bills(scope: Scope, partyIds: string[], listed: Pick<Bill, 'number' | 'date'>[]): Promise<SavedBill[]>;
  save(scope: Scope, accounts: Account[]): Promise<void>;
}

export const newParty = (name: string): Party => ({
  id: randomUUID(),
  name,
  phone: null,
  gstin: null,
  openingDues: 0,
  balance: 0,
  archived: false,
  isNew: true,
});

const rowsOfNew = (
  { business }: Scope,
  accounts: Account[],
): (Pick<Party, 'id' | 'name'> & { stateCode: string; address: string })[] =>
  accounts.flatMap(({ party: { id, name, isNew } }) =>
    isNew ? { id, name, stateCode: business.stateCode, address: '' } : [],
  );

const insertCustomers = insertRows(customers);
const insertSuppliers = insertRows(suppliers);

export const CUSTOMER_BILLS: BillBook = {
  party: 'customer',
  keyOf: openingBillKey,

  parties: (scope, { dryRun }, { names, ids }) =>
    findCandidates(scope, {
      id: customers.id,
      where: and(
        or(isAmong(customers.id, ids), spelledLike(customers.nameHash, names)),
        not(customers.guest),
      ),
      read(which) {
        const read = scope.db.select().from(customers).where(which).orderBy(customers.id);
        return dryRun ? read : read.for('no key update');
      },
    }),

  othersHaveBareDues: async ({ db }, ids) =>
    (await db.$count(
      customers,
      sql`opening_dues <> 0 and not ${isAmong(customers.id, ids)}
        and id not in (select customer_id from ${openingBills} where not removed)`,
    )) > 0,

  async bills({ db }, partyIds, listed) {
    const { id, customerId, number, date, dueOn, amount } = openingBills;
    const numbers = listed.map(openingBillKey).filter(isStorable);
    const [opening, issued] = await Promise.all([
      db
        .select({ id, partyId: customerId, number, date, dueOn, amount, opening: sql<boolean>`true` })
        .from(openingBills)
        .where(and(isAmong(customerId, partyIds), not(openingBills.removed))),
      db
        .select({
          id: invoices.id,
          partyId: invoices.customerId,
          number: invoices.number,
          date: invoices.issuedOn,
          amount: invoices.total,
          opening: sql<boolean>`false`,
        })
        .from(invoices)
        .where(isAmong(invoices.number, numbers)),
    ]);
    return [...issued, ...opening];
  },

  async save(scope, accounts) {
    await insertCustomers(scope.db, rowsOfNew(scope, accounts));
    for await (const batch of inBatches(accounts, STATEMENT_ROWS / 10))
      await setOpeningBills(
        scope,
        batch.map(({ party, kept, changed, undated }) => ({
          customerId: party.id,
          bills: [...kept, ...changed],
          undated,
        })),
      );
  },
};

export const SUPPLIER_BILLS: BillBook = {
  party: 'supplier',
  keyOf: ({ number, date }) => `${gstYearOf(date)} ${billNumberKey(number, date)}`,
  parties: (scope, upload) => readSuppliers(scope, upload),

  othersHaveBareDues: async ({ db }, ids) =>
    (await db.$count(
      suppliers,
      sql`opening_dues <> 0 and not ${isAmong(suppliers.id, ids)}
        and id not in (select supplier_id from ${purchaseBills} where opening and cancelled_at is null)`,
    )) > 0,

  bills({ db }, partyIds, listed) {
    const { id, supplierId, number, date, dueOn, total, opening, numberKey, cancelledAt } = purchaseBills;
    const keys = listed.map((bill) => billNumberKey(bill.number, bill.date)).filter(isStorable);
    return db
      .select({ id, partyId: supplierId, number, date, dueOn, amount: total, opening })
      .from(purchaseBills)
      .where(and(isAmong(supplierId, partyIds), isNull(cancelledAt), or(opening, isAmong(numberKey, keys))));
  },

  async save(scope, accounts) {
    await insertSuppliers(scope.db, rowsOfNew(scope, accounts));
    const byId = new Map(accounts.map((account) => [account.party.id, account]));
    for (const supplier of await readSuppliers(scope, { dryRun: false }, [...byId.keys()])) {
      const { changed = [], openingDues = supplier.openingDues } = byId.get(supplier.id) ?? {};
      await saveOpeningBills(scope, supplier, { bills: changed, openingDues });
    }
    await switchOnFeature(scope, 'buying');
  },
};

/** A list of parties may have 0 for a balance that it knows nothing of, which must not wipe out their imported bills. */
export async function respectBills<Fields extends Meant & { openingDues?: number }>(
  scope: Scope,
  book: BillBook,
  reading: Reading<Fields>,
  matches: Map<Entry<Fields>, Party>,
): Promise<void> {
  const lowered = [...matches].flatMap(([entry, party]) => {
    const { openingDues: figure, meaning } = entry.given;
    if (figure === undefined || meaning === 'ignored') return [];
    const meant = meaning === 'today' ? figure - sinceOpening(party) : figure;
    return meant < party.openingDues ? { entry, id: party.id, figure, meant } : [];
  });
  const bills = await book.bills(
    scope,
    lowered.map(({ id }) => id),
    [],
  );
  const billsOf = await groupedBy(bills, ({ partyId }) => partyId);
  for (const { entry, id, figure, meant } of lowered) {
    const billed = totalOf(billsOf(id));
    if (billed === 0 || meant >= billed) continue;
    reading.remark(entry, figure === 0 ? said.billsStay : said.belowBills(billed));
    if (figure === 0) delete entry.given.openingDues;
  }
}
