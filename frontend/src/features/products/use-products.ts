// How every screen reads products.
import type { InputOf } from '@pedhi/core/api/endpoint';
import { type Product, productApi } from '@pedhi/core/api/products';
import { type ListRead, type Read, useList, useRead } from '@/src/api/use-read';

export type ProductQuery = InputOf<typeof productApi.listProducts>;

export function useProducts(query: ProductQuery): ListRead<Product> {
  return useList(productApi.listProducts, query);
}

export function useProduct(id: string): Read<Product> {
  return useRead(productApi.getProduct, { id });
}
