// A business's ledgers under the names that they have in Tally.
import type { Account } from '@pedhi/core/rules/entries';
import { fullAddress } from '@pedhi/core/rules/address';
import {
  CREDITORS,
  DEBTORS,
  freeName,
  type Ledger,
  nameKey,
  rateLedger,
  SHOPPERS,
  standardLedgers,
} from '@pedhi/core/rules/tally-ledgers';
import { isNotNull, not, or, sql } from 'drizzle-orm';
import { inBatches, STATEMENT_ROWS } from '../../../batches.ts';
import { customers } from '../../../db/schema/customers.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import { tallyLedgers } from '../../../db/schema/tally-ledgers.ts';
import type { Scope } from '../../../db/scope.ts';
import { accountsOf } from '../../buying/money-accounts/accounts.ts';

export interface Chart {
  ledgers: Ledger[];
  /** Gives a shopper the ledger that shoppers share. */
  ledgerOf(account: Account): Ledger;
  /** Stores the names of these ledgers, so that they stay whatever is renamed or added later. */
  keepNames(used: Iterable<Ledger>): Promise<void>;
}

/** Names are given out one export or edit at a time, so that no two parties get the same. */
export async function lockNames({ db, business }: Scope): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`tally ${business.id}`}, 0))`);
}

async function partyLedgers({ db }: Scope): Promise<Ledger[]> {
  const { id, name, gstin, stateCode, address, town, pincode, balance, guest } = customers;
  const [buyers, sellers] = await Promise.all([
    db
      .select({ id, name, gstin, stateCode, address, town, pincode, balance })
      .from(customers)
      .where(or(not(guest), isNotNull(gstin)))
      .orderBy(id),
    db.select().from(suppliers).orderBy(suppliers.id),
  ]);
  return [
    ...buyers.map((party): Ledger => ({
      account: `customer:${party.id}`,
      name: party.name,
      group: DEBTORS,
      party: { ...party, address: fullAddress({ ...party, pincode: null }) },
    })),
    ...sellers.map((party): Ledger => ({
      account: `supplier:${party.id}`,
      name: party.name,
      group: CREDITORS,
      party: { ...party, balance: -party.balance },
    })),
  ];
}

export async function chartOf(scope: Scope): Promise<Chart> {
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

  [...standardLedgers(business.gstRates, await accountsOf(scope)), ...(await partyLedgers(scope))].forEach(
    add,
  );
  for (const account of kept.keys()) ledgerOf(account as Account);
  return {
    ledgers: [...byAccount.values()],
    ledgerOf,
    async keepNames(used) {
      const fresh = [...used].flatMap(({ account, name }) => (kept.has(account) ? [] : { account, name }));
      for await (const batch of inBatches(fresh, STATEMENT_ROWS)) await db.insert(tallyLedgers).values(batch);
    },
  };
}
