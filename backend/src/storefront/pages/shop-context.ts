// Hands the store and its shopper to every part of a page.
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { Shop } from '../shop.ts';

export const ShopContext = createContext<Shop | undefined>(undefined);

export function useShop(): Shop {
  return useContext(ShopContext) as Shop;
}
