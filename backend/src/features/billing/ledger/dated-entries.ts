// The customers' ledger as statements and reports read it: opening dues that were given by bill fall on those bills' dates.
import { type SQL, sql } from 'drizzle-orm';
import { ledgerEntries } from '../../../db/schema/ledger.ts';
import { openingBills } from '../../../db/schema/opening-bills.ts';

const startOf = (day: SQL): SQL => sql`(${day}::timestamp at time zone interval '05:30')`;

/**
 * A table named `entries`, with the columns of the ledger and the same sum for each customer. What their bills leave
 * of the opening dues stays on the day that these were first entered. `whose` is a condition on `customer_id`.
 */
export function datedEntries(whose: SQL): SQL {
  const bills = sql`${openingBills} where ${whose} and not removed`;
  return sql`(
    select customer_id, seq, kind, amount, record_id, reference, at from ${ledgerEntries}
    where ${whose} and (kind <> 'opening' or customer_id not in (select customer_id from ${bills}))
    union all
    select customer_id, 0, 'opening', amount, null, number, ${startOf(sql`date`)} from ${bills}
    union all
    select customer_id, 0, 'opening', coalesce(entered, 0) - billed, null, null, coalesce(first_at, ${startOf(sql`last_day`)})
    from (select customer_id, sum(amount)::bigint as billed, max(date) as last_day from ${bills} group by 1) by_bill
    left join (
      select customer_id, sum(amount)::bigint as entered, min(at) as first_at from ${ledgerEntries}
      where ${whose} and kind = 'opening' and exists (select from ${bills}) group by 1
    ) in_ledger using (customer_id)
    where coalesce(entered, 0) <> billed
  ) entries`;
}
