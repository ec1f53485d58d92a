// Reads the full form of an invoice as a counter sale, so that the server prices it as it does a keyed one.
import { counterSaleTerms, soldLine } from '@pedhi/core/api/billing/counter-sales';
import { freeTextLine } from '@pedhi/core/api/billing/invoices';
import { isAtPrice, type TypedInvoice, type TypedLine } from './typed-lines';
import type { AskedSale } from './use-sale-quote';

/** The product is part of it, so that a line never shows the figures of one that was removed from its place. */
export const keyOfLine = ({ productId }: TypedLine, index: number): string => `${index} ${productId}`;

/** Lines that cannot be read yet are left out. Undefined while it has no customer or no line. */
export function saleIn({ lines, ...typed }: TypedInvoice): AskedSale<string> | undefined {
  const terms = counterSaleTerms.safeParse(typed).data;
  const keyed = lines.map((line, index) => ({ line, key: keyOfLine(line, index) }));
  const goods = keyed.flatMap(({ line, key }) => {
    const isUsual = isAtPrice(line, line.offeredPrice ?? line.listPrice);
    const { data } = soldLine.safeParse(
      isUsual ? { ...line, unitPrice: undefined, priceIncludesTax: undefined } : line,
    );
    return data ? { key, data } : [];
  });
  const others = keyed.flatMap(({ line, key }) => {
    const data = !line.productId && freeTextLine.safeParse(line).data;
    return data ? { key, data } : [];
  });
  const keys = [...goods, ...others].map(({ key }) => key);
  if (!terms || keys.length === 0) return undefined;
  return {
    keys,
    sale: { ...terms, lines: goods.map(({ data }) => data), otherLines: others.map(({ data }) => data) },
  };
}
