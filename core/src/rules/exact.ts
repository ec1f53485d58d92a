// Whole-number arithmetic. Products pass through BigInt because they can outgrow a double.

/** `value × numerator ÷ denominator` for non-negative whole numbers, with .5 going up. */
export function scale(value: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(value) * BigInt(numerator) + divisor) / (2n * divisor));
}

export function sumBy<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + amountOf(item), 0);
}

/** Shares an amount out by weight. Spare units go to the largest remainders, earliest first. */
export function spread(amount: number, weights: readonly number[]): number[] {
  if (amount === 0 || weights.length === 0) return weights.map(() => 0);
  const whole = BigInt(sumBy(weights, (weight) => weight));
  if (whole === 0n)
    return spread(
      amount,
      weights.map(() => 1),
    );
  const parts = weights.map((weight) => {
    const product = BigInt(amount) * BigInt(weight);
    return { share: Number(product / whole), remainder: Number(product % whole) };
  });
  const spare = amount - sumBy(parts, (part) => part.share);
  const ranked = parts.map((part, index) => ({ part, index }));
  ranked.sort((a, b) => b.part.remainder - a.part.remainder || a.index - b.index);
  for (const { part } of ranked.slice(0, spare)) part.share += 1;
  return parts.map((part) => part.share);
}
