// What the form of a note for an amount offers and checks: the invoice's items, and an amount for each.
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import * as field from '@pedhi/core/api/fields';
import { problem } from '@pedhi/core/api/problems';
import { likeLines } from '@pedhi/core/rules/billing';
import { amountLeft, leftToCredit } from '@pedhi/core/rules/credit';
import { scale, spread, sumBy } from '@pedhi/core/rules/exact';
import { formatRupees, MAX_PAISE } from '@pedhi/core/rules/money';
import { addQuantities, toThousandths } from '@pedhi/core/rules/quantity';
import { z } from 'zod';
import type { CreditableItem } from './credit-form';

export type NoteKind = 'credit' | 'debit';

export interface TypedAmounts {
  reason: string;
  /** Whether an amount is for each unit that the customer has kept, or for the whole item. */
  perUnit: boolean;
  withoutGst: boolean;
  /** By item id. */
  amounts: Record<string, number>;
}

const SOME_AMOUNT = { en: 'Enter an amount for at least one item.', hi: 'कम से कम एक आइटम की रकम भरें।' };

/** A debit note may also charge for goods that were billed at nothing. */
export function adjustableItems({ orders, lines }: Invoice, kind: NoteKind): CreditableItem[] {
  const open = lines.filter(
    (line) => amountLeft(line, true) > 0 || (kind === 'debit' && leftToCredit(line) > 0),
  );
  const groups = orders.length > 1 ? likeLines(open) : open.map((line): [typeof line] => [line]);
  return groups.map((like) => ({ ...like[0], lines: like, left: addQuantities(...like.map(leftToCredit)) }));
}

export function mostOff({ lines }: CreditableItem, withoutGst: boolean): number {
  return sumBy(lines, (line) => amountLeft(line, withoutGst));
}

/** An amount that cannot be read counts as nothing. */
function amountOn({ id, left }: CreditableItem, { amounts, perUnit }: TypedAmounts): number {
  const typed = Math.min(Math.max(amounts[id] || 0, 0), MAX_PAISE);
  return perUnit ? scale(typed, toThousandths(left), 1000) : typed;
}

export function amountsSchema(
  items: CreditableItem[],
  kind: NoteKind,
): z.ZodType<TypedAmounts, TypedAmounts> {
  return z
    .object({
      reason: field.reason,
      perUnit: z.boolean(),
      withoutGst: z.boolean(),
      amounts: z.object(Object.fromEntries(items.map(({ id }) => [id, field.paise]))),
    })
    .superRefine((typed, check) => {
      if (items.every((item) => amountOn(item, typed) === 0))
        check.addIssue({ code: 'custom', ...problem(SOME_AMOUNT), path: ['amounts', items[0]?.id ?? ''] });
      for (const item of kind === 'credit' ? items : []) {
        const most = mostOff(item, typed.withoutGst);
        if (amountOn(item, typed) <= most) continue;
        const tooMuch = {
          en: `That comes to more than the ${formatRupees(most)} that is left.`,
          hi: `यह बचे हुए ${formatRupees(most)} से ज़्यादा है।`,
        };
        check.addIssue({ code: 'custom', ...problem(tooMuch), path: ['amounts', item.id] });
      }
    });
}

/** By invoice line. An item that stands for many days' lines shares its amount among them. */
export function amountsByLine(
  items: CreditableItem[],
  typed: TypedAmounts,
  kind: NoteKind,
): Map<string, number> {
  const shares = items.flatMap((item) => {
    const most = kind === 'credit' ? mostOff(item, typed.withoutGst) : MAX_PAISE;
    const weights = item.lines.map((line) => amountLeft(line, typed.withoutGst));
    const parts = spread(Math.min(amountOn(item, typed), most), weights);
    return item.lines.map(({ id }, index): [string, number] => [id, parts[index] ?? 0]);
  });
  return new Map(shares.filter(([, amount]) => amount > 0));
}
