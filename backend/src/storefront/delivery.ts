// Tells a shopper whether the store delivers to them, before they fill in a form.
import * as field from '@pedhi/core/api/fields';
import type { Request, Response } from 'express';
import { deliversTo } from '../features/store/store/pin-codes.ts';
import { chosenPinCode } from './cookies.ts';
import { inShop, type Shop } from './shop.ts';

export interface Delivery {
  pinCode?: string;
  answer?: 'yes' | 'no' | 'unreadable';
}

export async function deliveryFor(shop: Shop, request: Request, response: Response): Promise<Delivery> {
  const typed = shop.store.limitsDelivery ? chosenPinCode(request, response) : undefined;
  if (!typed) return {};
  const { data: pinCode } = field.pincode.safeParse(typed);
  if (!pinCode) return { pinCode: typed, answer: 'unreadable' };
  const delivers = await inShop(shop, (scope) => deliversTo(scope, shop.store, pinCode));
  return { pinCode, answer: delivers ? 'yes' : 'no' };
}
