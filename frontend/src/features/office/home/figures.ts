// Adds up and writes out the figures of Home. A count that stopped at its cap ends in a plus.
import type { Figure, Home } from '@pedhi/core/api/office/home';
import { formatRupees, groupDigits } from '@pedhi/core/rules/money';

export type FiguresProps = Pick<Home, 'figures'>;

export const countText = ({ count, more }: Figure): string => groupDigits(count) + (more ? '+' : '');

export const amountText = ({ amount }: Figure): string => formatRupees(amount);

export const addFigures = (a: Figure, b: Figure): Figure => ({
  count: a.count + b.count,
  amount: a.amount + b.amount,
  more: a.more || b.more,
});

/** The entries whose figure the server sent, each with that figure. */
export function withFigures<Entry extends { name: keyof Home['figures'] }>(
  entries: readonly Entry[],
  figures: Home['figures'],
): (Entry & { figure: Figure })[] {
  return entries.flatMap((entry) => {
    const figure = figures[entry.name];
    return figure ? [{ ...entry, figure }] : [];
  });
}
