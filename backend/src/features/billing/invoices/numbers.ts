// Gives invoices and notes their numbers: one series of each for every financial year.
import { refuseInvoice } from '@pedhi/core/api/billing/invoice-refusals';
import { dayOf, financialYearOf } from '@pedhi/core/rules/calendar';
import { documentNumber } from '@pedhi/core/rules/numbering';
import type { invoices } from '../../../db/schema/invoices.ts';
import type { Scope } from '../../../db/scope.ts';

export interface Issued {
  id: string;
  number: string;
}

type Stamp = Pick<
  typeof invoices.$inferSelect,
  'number' | 'financialYear' | 'sequence' | 'issuedOn' | 'issuedAt' | 'createdBy'
>;

export function currentYear({ today, business }: Scope): string {
  return financialYearOf(today, business.fyStartMonth);
}

export function seriesOf(
  scope: Scope,
  kind: 'invoice' | 'credit_note' | 'financial_note' | 'debit_note',
): string {
  return `${kind}/${currentYear(scope)}`;
}

/** The number, date and issuer of a document that has taken `sequence` from its series. */
export function stamp(scope: Scope, prefix: string, sequence: number): Stamp {
  const financialYear = currentYear(scope);
  const number = documentNumber(prefix, financialYear, sequence);
  if (!number) throw refuseInvoice.numbers_used_up();
  // Midnight can pass while waiting for the counter, and a later number must not get an earlier date.
  const numberedAt = scope.services.clock();
  const sameYear = currentYear({ ...scope, today: dayOf(numberedAt) }) === financialYear;
  const issuedAt = sameYear ? numberedAt : scope.now;
  return {
    number,
    financialYear,
    sequence,
    issuedOn: dayOf(issuedAt),
    issuedAt,
    createdBy: scope.actor?.userId ?? null,
  };
}
