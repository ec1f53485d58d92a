// Chance that repeats: the same seed gives the same demo.
export interface Random {
  /** A whole number; both ends can come up. */
  between(least: number, most: number): number;
  chance(share: number): boolean;
  /** Different items, in the order they were given. */
  some<Item>(items: readonly Item[], count: number): Item[];
}

const MODULUS = 2 ** 31 - 1;

export function seededRandom(seed: number): Random {
  let state = seed;
  const next = (): number => (state = (state * 48_271) % MODULUS) / MODULUS;
  return {
    between: (least, most) => least + Math.floor(next() * (most - least + 1)),
    chance: (share) => next() < share,
    some(items, count) {
      let wanted = count;
      return items.filter((_, index) => next() * (items.length - index) < wanted && wanted-- > 0);
    },
  };
}
