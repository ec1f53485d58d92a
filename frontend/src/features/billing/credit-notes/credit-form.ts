// What the credit note form offers and checks: the invoice's items, each with how much of it is left.
import * as field from '@pedhi/core/api/fields';
import { type Restock, RESTOCK_CHOICES } from '@pedhi/core/api/billing/credit-notes';
import { type Invoice, WHOLE_UNITS } from '@pedhi/core/api/billing/invoices';
import { problem } from '@pedhi/core/api/problems';
import { SOME_QUANTITY } from '@pedhi/core/api/store/returns';
import { likeLines } from '@pedhi/core/rules/billing';
import { leftToCredit, takeFromLines } from '@pedhi/core/rules/credit';
import { addQuantities, fitsUnit } from '@pedhi/core/rules/quantity';
import { z } from 'zod';

type Line = Invoice['lines'][number];

/** On a period invoice one item stands for the lines of many days. */
export interface CreditableItem extends Line {
  lines: Line[];
  left: number;
}

export interface TypedCredit {
  reason: string;
  restock: Restock;
  /** By item id. */
  quantities: Record<string, number>;
}

export function creditableItems({ orders, lines }: Invoice): CreditableItem[] {
  const groups = orders.length > 1 ? likeLines(lines) : lines.map((line): [Line] => [line]);
  return groups
    .map((like) => ({ ...like[0], lines: like, left: addQuantities(...like.map(leftToCredit)) }))
    .filter(({ left }) => left > 0);
}

export function creditSchema(items: CreditableItem[]): z.ZodType<TypedCredit, TypedCredit> {
  const quantities = items.map(
    ({ id, left, unit }) =>
      [id, field.level.max(left).refine((qty) => fitsUnit(qty, unit), problem(WHOLE_UNITS))] as const,
  );
  return z.object({
    reason: field.reason,
    restock: z.enum(RESTOCK_CHOICES),
    quantities: z
      .object(Object.fromEntries(quantities))
      .refine((typed) => Object.values(typed).some((qty) => qty > 0), problem(SOME_QUANTITY)),
  });
}

/** By invoice line. A quantity that cannot be read counts as nothing. */
export function linesToCredit(
  items: CreditableItem[],
  quantities: TypedCredit['quantities'],
): Map<string, number> {
  return new Map(items.flatMap(({ id, lines }) => takeFromLines(lines, quantities[id] || 0)));
}
