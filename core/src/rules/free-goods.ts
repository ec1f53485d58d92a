// Goods given free with a line are a later line of the same product at no price, as in 10 + 1.
interface Line {
  productId: string;
  qty: number;
  unitPrice?: number;
}

/** The line of goods given free with this one. Only a product's first line has any. */
export function freeLineOf<L extends Line>(line: L, lines: readonly L[]): L | undefined {
  const [first, ...later] = lines.filter(({ productId }) => productId === line.productId);
  return first === line ? later.find(({ unitPrice }) => unitPrice === 0) : undefined;
}

/** What an order form sends: no line whose quantity is cleared, nor the goods given free with one. */
export function orderedLines<L extends Line>(lines: readonly L[]): L[] {
  const cleared = lines.filter(({ qty }) => qty === 0);
  const leftOut = new Set(cleared.flatMap((line) => [line, freeLineOf(line, lines)]));
  return lines.filter((line) => !leftOut.has(line));
}
