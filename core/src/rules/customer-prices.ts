// Which price a customer pays. The phone quotes by this rule, and the server charges by it.
export function priceFor(
  product: { id: string; price: number },
  ownPrices: Readonly<Record<string, number>> | undefined,
): number {
  return ownPrices?.[product.id] ?? product.price;
}
