// How money is handed over, as a form holds it and as the server takes it.
import { chequeFields, type PaymentPart } from '@pedhi/core/api/billing/payments';
import * as field from '@pedhi/core/api/fields';
import { problem } from '@pedhi/core/api/problems';
import { totalOf } from '@pedhi/core/rules/allocation';
import type { DoorWay } from '@pedhi/core/rules/payment-parts';
import { z } from 'zod';
import { collecting as words } from '@/src/i18n/strings/collecting';

/** Of a split, what is paid neither by UPI nor by cheque is cash. */
export const wayFields = chequeFields.extend({
  byUpi: field.paise.nullish(),
  byCheque: field.paise.nullish(),
});
export type Ways = z.output<typeof wayFields> & { way: DoorWay | 'card_link' };

export function cashOf({ byUpi, byCheque }: Pick<Ways, 'byUpi' | 'byCheque'>, total: number): number {
  return total - (byUpi ?? 0) - (byCheque ?? 0);
}

/** For `.check()` on a form that has `wayFields` and their total. */
export function splitFits<Total extends string>(
  total: Total,
): z.core.$ZodCheck<Ways & Record<Total, number>> {
  return z.refine(
    (form) => form.way !== 'split' || form[total] === 0 || cashOf(form, form[total]) >= 0,
    problem(words.splitTooMuch, 'byUpi'),
  );
}

/** Empty for a card link, and when nothing is paid. */
export function toParts(ways: Ways, total: number): PaymentPart[] {
  const { way, reference, chequeBank, chequeDate } = ways;
  if (way === 'card_link' || total === 0) return [];
  const cheque = { method: 'bank', cheque: true, reference, chequeBank, chequeDate } as const;
  if (way === 'cheque') return [{ ...cheque, amount: total }];
  if (way !== 'split')
    return [{ method: way, amount: total, reference: way === 'cash' ? undefined : reference }];
  const parts: PaymentPart[] = [
    { method: 'cash', amount: cashOf(ways, total) },
    { method: 'upi', amount: ways.byUpi ?? 0 },
    { ...cheque, amount: ways.byCheque ?? 0 },
  ];
  return parts.filter(({ amount }) => amount > 0);
}

/** The form of a split that is being mended. */
export function fromParts(parts: PaymentPart[]): Ways {
  const { reference, chequeBank, chequeDate, amount } = parts.find(({ cheque }) => cheque) ?? {};
  const byUpi = totalOf(parts.filter(({ method }) => method === 'upi'));
  return { way: 'split', byUpi, byCheque: amount, reference, chequeBank, chequeDate };
}
