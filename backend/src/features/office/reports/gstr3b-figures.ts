// Reads the figures of a period's GSTR-3B.
import { type Gstr3b, gstr3b } from '@pedhi/core/rules/gstr3b';
import type { TaxPeriod } from '@pedhi/core/rules/tax-periods';
import type { Scope } from '../../../db/scope.ts';
import { filingGstin } from './filer.ts';
import { suppliesOf } from './return-figures.ts';

export type Gstr3bReturn = Gstr3b & { gstin: string; period: TaxPeriod };

export async function gstr3bOf(scope: Scope, period: TaxPeriod): Promise<Gstr3bReturn> {
  return { gstin: filingGstin(scope), period, ...gstr3b(await suppliesOf(scope, period)) };
}
