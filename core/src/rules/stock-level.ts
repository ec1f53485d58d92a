// When a product's stock is flagged.
export type StockLevel = 'in' | 'low' | 'out';

export function stockLevelOf({ stock, lowStockAt }: { stock: number; lowStockAt: number }): StockLevel {
  if (stock <= 0) return 'out';
  return stock <= lowStockAt ? 'low' : 'in';
}
