// A scheme in a few words, as the app and a customer's own pages show it.
import type { Language } from './language.ts';
import { formatRupees } from './money.ts';
import { formatQuantity } from './quantity.ts';
import type { SchemeTerms } from './schemes.ts';

/** "2", or "2 Mug" when the goods are a gift. */
export function freeGoodsText(qty: number, gift?: string | null): string {
  return `${formatQuantity(qty)}${gift ? ` ${gift}` : ''}`;
}

/** "10 + 1", or "5% off from 24". */
export function schemeText({ kind, buy, free, gift, slabs }: SchemeTerms, language: Language): string {
  if (buy && free) return `${formatQuantity(buy)} + ${freeGoodsText(free, gift?.name)}`;
  return slabs
    .map(({ from, percent, amount }) => {
      const off = amount ? formatRupees(amount) : `${percent}%`;
      const least = kind === 'bill_value' ? formatRupees(from) : formatQuantity(from);
      return language === 'hi' ? `${least} से ${off} छूट` : `${off} off from ${least}`;
    })
    .join(', ');
}
