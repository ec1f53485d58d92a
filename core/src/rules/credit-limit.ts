// A customer's credit limit. The phone warns by this rule, and the server holds a field order by it.
export interface CreditAccount {
  creditLimit: number | null;
  balance: number;
  /** Confirmed orders with no invoice yet. They count, or many small orders would each slip under the limit. */
  unbilled: number;
}

export interface CreditExcess {
  limit: number;
  /** What the customer would owe with the order. */
  owed: number;
}

/** Null when the order stays within the limit, or there is none. */
export function creditExcess(
  { creditLimit, balance, unbilled }: CreditAccount,
  orderTotal: number,
): CreditExcess | null {
  const owed = balance + unbilled + orderTotal;
  return creditLimit !== null && orderTotal > 0 && owed > creditLimit ? { limit: creditLimit, owed } : null;
}
