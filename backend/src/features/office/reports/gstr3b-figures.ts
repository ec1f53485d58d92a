// Reads the figures of a period's GSTR-3B.
import type { Gstr3bFigures } from '@pedhi/core/api/office/reports';
import { gstr3b } from '@pedhi/core/rules/gstr3b';
import { settlePeriod, table4 } from '@pedhi/core/rules/input-credit';
import type { TaxPeriod } from '@pedhi/core/rules/tax-periods';
import { inArray } from 'drizzle-orm';
import { openingCredits } from '../../../db/schema/input-credit.ts';
import type { Scope } from '../../../db/scope.ts';
import { creditLedger } from './credit-ledger.ts';
import { filedAt, filingGstin } from './filer.ts';
import { suppliesOf } from './return-figures.ts';

export type Gstr3bReturn = Gstr3bFigures & { gstin: string; period: TaxPeriod };

export async function gstr3bOf(scope: Scope, period: TaxPeriod): Promise<Gstr3bReturn> {
  const gstin = filingGstin(scope);
  const sales = gstr3b(await suppliesOf(scope, period));
  const ledger = await creditLedger(scope);
  const { parts, untaxed, writtenOffUnbilled } = await ledger.creditIn(period);
  const broughtForward = await ledger.broughtInto(period);
  const credit = table4(parts);
  return {
    gstin,
    period,
    ...sales,
    credit,
    creditParts: parts,
    untaxedPurchases: untaxed,
    writtenOffUnbilled,
    broughtForward: broughtForward.credit,
    openingGiven: (await scope.db.$count(openingCredits, inArray(openingCredits.month, period.months))) > 0,
    overpaidEarlier: broughtForward.overpaid,
    ...settlePeriod(broughtForward, sales.taxed, credit.net),
    filedAt: await filedAt(scope, period),
  };
}
