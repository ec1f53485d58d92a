// How every screen reads products: a salesperson from the phone's copy, anyone else from the server.
import { type Product, productApi } from '@pedhi/core/api/catalogue/products';
import { companyKey } from '@pedhi/core/rules/names';
import { stockLevelOf } from '@pedhi/core/rules/stock-level';
import { useCallback } from 'react';
import { type ListRead, type Read, useRead } from '@/src/api/use-read';
import {
  useCopiedOrListed,
  useCopiedProductLookup,
  useCopiedProducts,
  useWorksFromCopy,
} from '@/src/sync/use-copy';

const HAS_STOCK = {
  low: (product: Product) => stockLevelOf(product) !== 'in',
  out: (product: Product) => stockLevelOf(product) === 'out',
};

export interface ProductQuery {
  q?: string;
  stock?: keyof typeof HAS_STOCK;
  archived?: boolean;
  company?: string;
}

export function useProducts(query: ProductQuery): ListRead<Product> {
  const { q, stock, company } = query;
  const where = useCallback(
    (product: Product) =>
      (!stock || HAS_STOCK[stock](product)) &&
      (!company || companyKey(product.company ?? '') === companyKey(company)),
    [stock, company],
  );
  const copied = useCopiedProducts({ q, where });
  return useCopiedOrListed(copied, productApi.listProducts, query);
}

/** A product that the phone's copy lacks, such as an archived one, is fetched from the server. */
export function useProduct(id: string): Read<Product> {
  const { data: lookUp, ...copy } = useCopiedProductLookup();
  const copied = useWorksFromCopy() ? lookUp?.(id) : undefined;
  const fetched = useRead(productApi.getProduct, { id }, { enabled: !copied });
  return copied ? { ...copy, data: copied } : fetched;
}
