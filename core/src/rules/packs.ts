// A quantity as whole cases and what is left over. Stock, prices and documents always count single units.
import { parseQuantity, toThousandths } from './quantity.ts';

export interface Packs {
  cases: number;
  loose: number;
}

export function toPacks(qty: number, packSize: number): Packs {
  const [all, each] = [toThousandths(qty), toThousandths(packSize)];
  return { cases: Math.floor(all / each), loose: (all % each) / 1000 };
}

export function fromPacks({ cases, loose }: Packs, packSize: number): number {
  return (toThousandths(cases) * packSize + toThousandths(loose)) / 1000;
}

/** Takes 30, or for goods that come in cases 2c and 2c6. Anything else gives NaN. */
export function parsePacks(text: string, packSize: number | null): number {
  const [, cases, loose] = /^(\p{Nd}+)\s*c\s*([\p{Nd}.]*)$/iu.exec(text.trim()) ?? [];
  if (!cases || !packSize) return parseQuantity(text);
  return fromPacks({ cases: parseQuantity(cases), loose: loose ? parseQuantity(loose) : 0 }, packSize);
}
