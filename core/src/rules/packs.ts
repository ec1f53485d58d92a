// A quantity as whole cases and what is left over. Stock, prices and documents always count single units.
import { toThousandths } from './quantity.ts';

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
