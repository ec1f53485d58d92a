// Carries input credit from one return to the next, starting from a filed month or an opening figure.
import { refuseReport } from '@pedhi/core/api/office/reports';
import { addMonths, type Month, monthOf } from '@pedhi/core/rules/calendar';
import {
  type Carried,
  creditOver,
  type FiledCredit,
  type HeldBack,
  NOTHING_CARRIED,
  type PeriodCredit,
  settlePeriod,
  table4,
} from '@pedhi/core/rules/input-credit';
import { addedUp, allHeads, type ByHead, less, NO_TAX } from '@pedhi/core/rules/set-off';
import { quarterOf, type TaxPeriod, taxPeriod } from '@pedhi/core/rules/tax-periods';
import { and, eq, gte, notInArray, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { creditNotes } from '../../../db/schema/credit-notes.ts';
import { expenses } from '../../../db/schema/expenses.ts';
import { filedMonths } from '../../../db/schema/filed-months.ts';
import { openingCredits } from '../../../db/schema/input-credit.ts';
import { purchaseBills, supplierNotes } from '../../../db/schema/purchase-bills.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { documentsOfReturn, filingGstin } from './filer.ts';
import { CREDITED, INVOICED, lateNotes, type Source, total } from './lines.ts';
import { creditOfMonth } from './month-credit.ts';
import { heldBackAtEndOf } from './unpaid-bills.ts';

/** For a month that was filed with no record of purchases. */
const FILED_WITHOUT_CREDIT: FiledCredit = {
  credit: creditOver([]),
  heldBack: {},
  broughtForward: { month: NOTHING_CARRIED, quarter: NOTHING_CARRIED },
};

export interface CreditLedger {
  creditIn(period: TaxPeriod): Promise<PeriodCredit>;
  broughtInto(period: TaxPeriod): Promise<Carried>;
  heldBackAfter(month: Month): Promise<HeldBack>;
}

async function taxOnSales(scope: Scope, period: TaxPeriod): Promise<ByHead> {
  const taxOf = async (source: Source): Promise<ByHead> => {
    const { id, igst, cgst, sgst } = source.documents;
    const counts = source === CREDITED ? notInArray(id, lateNotes(period)) : source.liveDocument;
    return addedUp(
      await scope.db
        .select({ igst: total(igst), cgst: total(cgst), sgst: total(sgst) })
        .from(source.documents)
        .where(and(documentsOfReturn(scope, source, period), counts))
        .having(sql`count(*) > 0`),
    );
  };
  const [invoiced, credited] = await Promise.all([taxOf(INVOICED), taxOf(CREDITED)]);
  return less(invoiced, credited);
}

/** Nothing can be carried out of any month before this one. */
async function firstMonthOf({ db }: Scope): Promise<Month | null> {
  const { rows } = await db.execute<{ month: Month | null }>(sql`select least(
    (select min(claim_month) from ${purchaseBills}), (select min(claim_month) from ${supplierNotes}),
    (select min(claim_month) from ${expenses}), (select min(month) from ${openingCredits}),
    (select to_char(min(issued_on), 'YYYY-MM') from ${creditNotes})) as month`);
  return found(rows).month;
}

export async function creditLedger(scope: Scope): Promise<CreditLedger> {
  const [filedRows, openings, firstMonth] = await Promise.all([
    scope.db.select().from(filedMonths),
    scope.db.select().from(openingCredits).orderBy(openingCredits.month),
    firstMonthOf(scope),
  ]);
  const filed = new Map(filedRows.map(({ month, credit }) => [month, credit ?? FILED_WITHOUT_CREDIT]));
  const heldBack = new Map([...filed].map(([month, figures]) => [month, figures.heldBack]));

  async function heldBackAfter(month: Month): Promise<HeldBack> {
    const held = heldBack.get(month) ?? (await heldBackAtEndOf(scope, month));
    heldBack.set(month, held);
    return held;
  }

  async function creditIn({ months }: TaxPeriod): Promise<PeriodCredit> {
    const each: PeriodCredit[] = [];
    for (const month of months)
      each.push(
        filed.get(month)?.credit ??
          (await creditOfMonth(scope, month, {
            before: await heldBackAfter(addMonths(month, -1)),
            after: await heldBackAfter(month),
          })),
      );
    return creditOver(each);
  }

  async function broughtInto({ months, lastMonth, first }: TaxPeriod): Promise<Carried> {
    const length = months.length === 1 ? 'month' : 'quarter';
    const [asFiled] = months.flatMap((month) => filed.get(month) ?? []);
    if (asFiled) return asFiled.broughtForward[length];
    const opening = openings.find(({ month }) => months.includes(month));
    if (opening) return { credit: opening, overpaid: NO_TAX };
    if (!firstMonth || monthOf(first) <= firstMonth) return NOTHING_CARRIED;
    const before = taxPeriod({ [length]: addMonths(lastMonth, -months.length) });
    const carried = await broughtInto(before);
    // Nothing is dated in the months to come.
    if (before.first > scope.today) return carried;
    const { net } = table4((await creditIn(before)).parts);
    return settlePeriod(carried, await taxOnSales(scope, before), net).carried;
  }

  return { creditIn, broughtInto, heldBackAfter };
}

/** A month's figures as they stand, to be kept when it is marked as filed. */
export async function creditToFile(scope: Scope, month: Month): Promise<FiledCredit> {
  const ledger = await creditLedger(scope);
  const period = taxPeriod({ month });
  return {
    credit: await ledger.creditIn(period),
    heldBack: await ledger.heldBackAfter(month),
    broughtForward: {
      month: await ledger.broughtInto(period),
      quarter: await ledger.broughtInto(taxPeriod({ quarter: quarterOf(month) })),
    },
  };
}

/** Null takes the figure back, so that the credit is again what earlier months leave. */
export async function setOpeningCredit(scope: Scope, month: Month, credit: ByHead | null): Promise<void> {
  const { db } = scope;
  filingGstin(scope);
  const [filed] = await db.select().from(filedMonths).where(gte(filedMonths.month, month)).limit(1);
  if (filed) throw refuseReport.credit_filed({ month: filed.month });
  const [before] = await db.delete(openingCredits).where(eq(openingCredits.month, month)).returning();
  if (credit) await db.insert(openingCredits).values({ month, ...credit });
  await audit(scope, {
    action: 'opening_credit_changed',
    subject: month,
    before: before ? allHeads(before) : null,
    after: credit && allHeads(credit),
  });
}
