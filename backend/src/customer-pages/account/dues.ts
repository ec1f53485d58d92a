// What a customer owes, and how much of it they can pay now.
import type { UnpaidBills } from '@pedhi/core/api/billing/ledger';
import { eq } from 'drizzle-orm';
import { found } from '../../db/prepared.ts';
import { customers } from '../../db/schema/customers.ts';
import type { Scope } from '../../db/scope.ts';
import { chequesThatCanClear, unpaidBillColumns } from '../../features/billing/payments/bills.ts';
import { deliveredUnbilledValue } from '../../features/catalogue/balances/unbilled.ts';

export interface Dues extends UnpaidBills {
  balance: number;
  deliveredUnbilled: number;
  /** The balance less cheques that have yet to clear, and never below 0. */
  payable: number;
}

export async function duesOf({ db, today }: Scope, customerId: string): Promise<Dues> {
  const dues = found(
    await db
      .select({
        ...unpaidBillColumns,
        balance: customers.balance,
        chequesPending: chequesThatCanClear(today),
        deliveredUnbilled: deliveredUnbilledValue,
      })
      .from(customers)
      .where(eq(customers.id, customerId)),
  );
  return { ...dues, payable: Math.max(dues.balance - dues.chequesPending, 0) };
}
