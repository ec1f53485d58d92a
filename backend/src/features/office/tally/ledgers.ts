// A business's ledgers under the names that they have in Tally.
import { refuse } from '@pedhi/core/api/refusals';
import type { Account } from '@pedhi/core/rules/entries';
import { fullAddress } from '@pedhi/core/rules/address';
import { sumBy } from '@pedhi/core/rules/exact';
import {
  CREDITORS,
  DEBTORS,
  freeName,
  type Ledger,
  nameKey,
  rateLedger,
  SHOPPERS,
  standardLedgers,
  stemOf,
} from '@pedhi/core/rules/tally-ledgers';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { isNotNull, not, or, type SQL, sql } from 'drizzle-orm';
import { inBatches, STATEMENT_ROWS } from '../../../batches.ts';
import { found } from '../../../db/prepared.ts';
import { isAmong } from '../../../db/rows.ts';
import { customers } from '../../../db/schema/customers.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import { tallyLedgers } from '../../../db/schema/tally-ledgers.ts';
import type { Scope } from '../../../db/scope.ts';
import { accountsOf } from '../../buying/money-accounts/accounts.ts';

export interface Chart {
  ledgers: Ledger[];
  /** Gives a shopper their firm's ledger, or the one that shoppers share. */
  ledgerOf(account: Account): Ledger;
  /** Stores the names of these ledgers, so that they stay whatever is renamed or added later. */
  keepNames(used: Iterable<Ledger>): Promise<void>;
}

/** Names are given out one export or edit at a time, so that no two parties get the same. */
export async function lockNames({ db, business }: Scope): Promise<void> {
  // It does not wait, since an export would then not see the names that were given out meanwhile.
  const { rows } = await db.execute<{ locked: boolean }>(
    sql`select pg_try_advisory_xact_lock(hashtextextended(${`tally ${business.id}`}, 0)) as locked`,
  );
  if (!found(rows).locked) throw refuse.busy({ seconds: 2 });
}

/** Shoppers without a GSTIN share a ledger. */
const hasOwnLedger = or(not(customers.guest), isNotNull(customers.gstin));

/** The ledgers whose names contain `name`, and the ledger of `account`. */
interface ChartPart {
  name?: string;
  account?: string;
}

/**
 * The customers that the part needs: which shop is "Ram Stores (2)" depends on all that are called "Ram Stores".
 * Reading names alone is several times as quick as working out every ledger.
 */
async function customersIn({ db }: Scope, part: ChartPart, kept: Map<string, string>): Promise<SQL> {
  const { id, name, guest } = customers;
  const all = await db.select({ id, name, guest }).from(customers).where(hasOwnLedger);
  const stem = part.name === undefined ? undefined : stemOf(part.name);
  const needed = all.filter((each) => {
    const account = `customer:${each.id}`;
    const isNamed = stem !== undefined && nameKey(kept.get(account) ?? each.name).includes(stem);
    return isNamed || each.guest || account === part.account;
  });
  return isAmong(
    id,
    needed.map((each) => each.id),
  );
}

/** Each party's ledger, with the other accounts that share it. */
async function partyLedgers(
  { db }: Scope,
  which: SQL | undefined,
): Promise<{ ledger: Ledger; sharedBy: Account[] }[]> {
  const { id, name, gstin, stateCode, address, town, pincode, balance, guest } = customers;
  const [buyers, sellers] = await Promise.all([
    db
      .select({ id, name, gstin, stateCode, address, town, pincode, balance, guest })
      .from(customers)
      .where(which)
      .orderBy(guest, id),
    db.select().from(suppliers).orderBy(suppliers.id),
  ]);
  // Every order in the store makes a new customer, so a firm that buys there is known by its GSTIN.
  const keyOf = (buyer: (typeof buyers)[number]): string => (buyer.guest && buyer.gstin) || buyer.id;
  return [
    ...groupsOf(buyers, keyOf).map((same) => {
      const [party] = same;
      const ledger: Ledger = {
        account: `customer:${keyOf(party)}`,
        name: party.name,
        group: DEBTORS,
        party: {
          ...party,
          address: fullAddress({ ...party, pincode: null }),
          balance: sumBy(same, (each) => each.balance),
        },
      };
      return { ledger, sharedBy: same.map((each): Account => `customer:${each.id}`) };
    }),
    ...sellers.map((party) => {
      const ledger: Ledger = {
        account: `supplier:${party.id}`,
        name: party.name,
        group: CREDITORS,
        party: { ...party, balance: -party.balance },
      };
      return { ledger, sharedBy: [] };
    }),
  ];
}

/** Given a `part`, it may leave out customers' ledgers that are not in it. */
export async function chartOf(scope: Scope, part?: ChartPart): Promise<Chart> {
  const { db, business } = scope;
  const kept = new Map((await db.select().from(tallyLedgers)).map(({ account, name }) => [account, name]));
  const taken = new Set([...kept.values()].map(nameKey));
  const byAccount = new Map<Account, Ledger>();

  function add(ledger: Ledger): Ledger {
    const named = {
      ...ledger,
      name: kept.get(ledger.account) ?? freeName(ledger.name, (key) => taken.has(key)),
    };
    taken.add(nameKey(named.name));
    byAccount.set(ledger.account, named);
    return named;
  }

  function ledgerOf(account: Account): Ledger {
    const known = byAccount.get(account);
    if (known) return known;
    const [kind, rate] = account.split(':');
    if (kind === 'customer') return ledgerOf(SHOPPERS);
    // A rate that the business does not sell at, or no longer does.
    if (kind === 'sales' || kind === 'purchases') return add(rateLedger(kind, Number(rate)));
    throw new Error(`There is no ledger for ${account}.`);
  }

  standardLedgers(business.gstRates, await accountsOf(scope)).forEach(add);
  const which = part ? await customersIn(scope, part, kept) : hasOwnLedger;
  for (const { ledger, sharedBy } of await partyLedgers(scope, which)) {
    const named = add(ledger);
    for (const account of sharedBy) byAccount.set(account, named);
  }
  for (const account of kept.keys()) ledgerOf(account as Account);
  return {
    ledgers: [...new Set(byAccount.values())],
    ledgerOf,
    async keepNames(used) {
      const fresh = [...used].flatMap(({ account, name }) => (kept.has(account) ? [] : { account, name }));
      for await (const batch of inBatches(fresh, STATEMENT_ROWS)) await db.insert(tallyLedgers).values(batch);
    },
  };
}

/** An export's first step. All that it reads is then of one moment, however many bills are issued while it runs. */
export async function chartToExport(scope: Scope): Promise<Chart> {
  await scope.db.execute(sql`set transaction isolation level repeatable read`);
  await lockNames(scope);
  return chartOf(scope);
}
